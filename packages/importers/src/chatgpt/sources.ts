import { asFields, asFieldsList, asText, isFields, type Fields, type SourceLink } from '../core';

const MARKDOWN_LINK = /^\(?\[([^\]]*)\]\((https?:\S+?)\)\)?\s*$/;

/** Added to only some copies of a URL, so keeping it would list a page twice. */
const TRACKING_PARAMETER = /[?&]utm_source=chatgpt\.com(?=#|$)/;

function toLink({ url, title }: Fields): SourceLink {
  return { url: asText(url).replace(TRACKING_PARAMETER, ''), title: asText(title) };
}

function extractLinks(reference: Fields): SourceLink[] {
  if (asText(reference.type).startsWith('image')) return [];
  const links = [reference]
    .concat(
      asFieldsList(reference.items),
      asFieldsList(reference.sources),
      asFieldsList(reference.fallback_items)
    )
    .flatMap(page => [page].concat(asFieldsList(page.supporting_websites)))
    .map(toLink)
    .filter(({ url }) => url);
  if (links.length > 0) return links;
  // Slim exports leave some addresses only in the reference's Markdown form.
  const [, title, url] = MARKDOWN_LINK.exec(asText(reference.alt)) ?? [];
  return url ? [toLink({ url, title })] : [];
}

/** The pages of `<Cite>` tags are in the components' results, not in `content_references`. */
function extractComponentLinks(metadata: Fields): SourceLink[] {
  if (!isFields(metadata.model_dil_v2)) return [];
  const { opGenui } = asFields(metadata.model_dil_v2.appData);
  const resultsById = asFields(asFields(opGenui).componentResults);
  const idsInTextOrder = asFieldsList(metadata.genui_components).map(component =>
    asText(component.component_resolution_id)
  );
  // Sorted, so that the file's key order doesn't affect the result.
  const ids = new Set(idsInTextOrder.concat(Object.keys(resultsById).sort()));
  return Array.from(ids)
    .flatMap(id => asFieldsList(asFields(asFields(resultsById[id]).state).items))
    .map(toLink);
}

/** The pages that an answer cites. Their offsets go unused, because slim exports have none. */
export function findCitedSources(metadata: Fields): SourceLink[] {
  return extractComponentLinks(metadata).concat(
    asFieldsList(metadata.content_references).flatMap(extractLinks),
    asFieldsList(metadata.citations).map(citation => toLink(asFields(citation.metadata)))
  );
}
