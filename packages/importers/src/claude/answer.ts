import type { MessageInput } from '@aforesaid/contract';
import {
  asFields,
  asFieldsList,
  firstText,
  hasText,
  paragraphs,
  sourceList,
  type Fields,
  type SourceLink,
} from '../core';
import { convertInlineArtifacts } from './artifacts';
import { shownText, thinkingText } from './blocks';
import { joinTexts, type TextPart } from './join-texts';
import { formatToolCall, formatWidget } from './tool-calls';
import { toolResultText } from './tool-results';

/** Neighbouring blocks that make one message. */
interface Run {
  sort: 'text' | 'reasoning' | 'tool';
  parts: TextPart[];
  citations: Fields[];
}

const UNSUPPORTED_NOTICE =
  /\n?```\r?\n(?:This block is not supported|Viewing artifacts created via)[^\n`]*\n```/g;

function readBlock(block: Fields): [Run['sort'], string] {
  if (block.type === 'thinking') return ['reasoning', thinkingText(block)];
  if (block.type === 'tool_result') return ['tool', toolResultText(block)];
  if (block.type !== 'tool_use') return ['text', shownText(block)];
  const widget = formatWidget(block);
  return widget ? ['text', `\n\n${widget}\n\n`] : ['tool', formatToolCall(block)];
}

function toRuns(blocks: Fields[]): Run[] {
  const runs: Run[] = [];
  let isPreviousCited = false;
  let isAfterDroppedBlock = false;
  for (const block of blocks) {
    const [sort, text] = readBlock(block);
    const citations = asFieldsList(block.citations);
    const isCited = citations.length > 0;
    let run = runs.at(-1);
    if ((!text && !isCited) || (run?.sort !== sort && !hasText(text))) {
      isAfterDroppedBlock ||= sort !== 'text';
      continue;
    }
    if (run?.sort !== sort || (sort === 'tool' && block.type === 'tool_use')) {
      run = { sort, parts: [], citations: [] };
      runs.push(run);
    }
    const isAtCitationBoundary = (isCited || isPreviousCited) && !isAfterDroppedBlock;
    if (text) run.parts.push({ text, isAtCitationBoundary });
    for (const citation of citations) run.citations.push(citation);
    isPreviousCited = isCited;
    isAfterDroppedBlock = false;
  }
  return runs;
}

/** A citation may have only an address. The search result that it came from has the title. */
function pageTitles(blocks: Fields[]): Map<unknown, unknown> {
  const pages = blocks.flatMap(block => asFieldsList(block.content));
  return new Map(pages.map(page => [page.url, page.title]));
}

function toLink(citation: Fields, titles: Map<unknown, unknown> | undefined): SourceLink {
  const url = firstText(asFields(citation.details).url, citation.url);
  return { url, title: firstText(citation.title, titles?.get(url)) };
}

/** One answer as its text, its reasoning and its uses of tools, in the order that they came. */
export function readAnswer(blocks: Fields[]): MessageInput[] {
  const runs = toRuns(blocks);
  const titles = runs.some(run => run.citations.length > 0) ? pageTitles(blocks) : undefined;
  return runs.map(({ sort, parts, citations }) => {
    if (sort !== 'text') {
      const content = paragraphs(parts.map(part => part.text));
      return sort === 'tool'
        ? { role: 'tool', content }
        : { role: 'assistant', kind: sort, content };
    }
    const answer = convertInlineArtifacts(joinTexts(parts).replace(UNSUPPORTED_NOTICE, ''));
    const sources = sourceList(citations.map(citation => toLink(citation, titles)));
    return { role: 'assistant', content: paragraphs([answer, sources]) };
  });
}
