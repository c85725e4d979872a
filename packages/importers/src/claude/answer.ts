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
import { formatToolCall, formatWidget } from './tool-calls';
import { toolResultText } from './tool-results';

/** Neighbouring blocks that make one message. */
interface Run {
  sort: 'text' | 'reasoning' | 'tool';
  texts: string[];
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
  for (const block of blocks) {
    const [sort, text] = readBlock(block);
    let run = runs.at(-1);
    if (!text || (run?.sort !== sort && !hasText(text))) continue;
    if (run?.sort !== sort || (sort === 'tool' && block.type === 'tool_use')) {
      run = { sort, texts: [], citations: [] };
      runs.push(run);
    }
    run.texts.push(text);
    for (const citation of asFieldsList(block.citations)) run.citations.push(citation);
  }
  return runs;
}

/**
 * A citation can split a sentence into several blocks, which are joined directly. Other blocks are
 * separated by one blank line.
 */
function joinTexts(texts: string[]): string {
  return texts
    .map((text, index) => {
      const previous = texts[index - 1];
      if (previous === undefined) return text;
      if (previous.endsWith('\n\n')) return text.replace(/^\n\n/, '');
      const continuesSentence =
        /[\s(“，、（「]/.test(previous.slice(-1)) || /^[\s.,;:!?)”。，、]/.test(text);
      return continuesSentence ? text : `\n\n${text}`;
    })
    .join('');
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
  return runs.map(({ sort, texts, citations }) => {
    if (sort === 'tool') return { role: 'tool', content: paragraphs(texts) };
    if (sort === 'reasoning') return { role: 'assistant', kind: sort, content: paragraphs(texts) };
    const answer = convertInlineArtifacts(joinTexts(texts).replace(UNSUPPORTED_NOTICE, ''));
    const sources = sourceList(citations.map(citation => toLink(citation, titles)));
    return { role: 'assistant', content: paragraphs([answer, sources]) };
  });
}
