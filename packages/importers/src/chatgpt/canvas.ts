import { asFields, asFieldsList, asText, fenced, paragraphs, parseJson, titled } from '../core';
import { cleanMarkers } from './text';

/** An update doesn't say what kind of document it belongs to. Prose has no such lines. */
const LOOKS_LIKE_CODE = /[;{}]$|^(?: {2}|\t)[ \t]*[^\s*+\d>-]/m;

function documentText(content: string, type: string): string {
  return type.startsWith('code')
    ? fenced(content, type.slice('code/'.length))
    : cleanMarkers(content);
}

function updateText(replacement: string): string {
  const isCode = !replacement.includes('```') && LOOKS_LIKE_CODE.test(replacement);
  return isCode ? fenced(replacement) : cleanMarkers(replacement);
}

/** What a call to the canvas wrote. Its JSON stays unfinished when the answer was stopped. */
export function canvasText(call: string): string {
  const { name, type, content, updates, comments } = asFields(parseJson(call));
  const replacements = asFieldsList(updates).map(update => updateText(asText(update.replacement)));
  const written = paragraphs([
    titled(asText(name), documentText(asText(content), asText(type))),
    titled('Canvas edit', paragraphs(replacements)),
    titled('Canvas comments', paragraphs(asFieldsList(comments).map(each => asText(each.comment)))),
  ]);
  return written || fenced(withEscapesRead(call));
}

/** Left as `\n`, a line break would join the next word and hide it from search. */
function withEscapesRead(json: string): string {
  return json.replace(/\\(?:u[\da-fA-F]{4}|["\\/nrt])/g, escape =>
    asText(parseJson(`"${escape}"`))
  );
}
