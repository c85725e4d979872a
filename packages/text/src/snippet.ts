import { classAt, MARK } from './characters';
import { findHits, termsOf, toMarks, type Hit } from './hits';
import { toOneLine, toPlainText } from './plain-text';
import type { Query, Range } from './query';

const SNIPPET_CHARACTERS = 200;
/** Short, so that the first match shows in a phone's two or three lines. */
const LEAD_CHARACTERS = 40;
/** How far a cut moves to fall between words. */
const CUT_SLACK = 15;

export interface Snippet {
  text: string;
  marks: Range[];
}

/** The stretch of a message where the terms lie closest together, or else its opening. */
export function cutSnippet(markdown: string, query: Query): Snippet {
  const { text, hits } = findReadableHits(markdown, query);
  const [first, last] = tightestSpan(hits);
  const spare = SNIPPET_CHARACTERS - (last - first);
  const lead = spare < 0 ? LEAD_CHARACTERS : Math.min(spare, LEAD_CHARACTERS);
  const from = Math.max(0, first - lead);
  const start = cutNear(text, from, -1);
  const end = cutNear(text, from + SNIPPET_CHARACTERS, 1);

  const opening = start > 0 ? '…' : '';
  const shown = opening + text.slice(start, end).trimEnd();
  const place = (index: number): number =>
    Math.min(Math.max(index - start, 0) + opening.length, shown.length);
  return {
    text: end < text.length ? `${shown}…` : shown,
    marks: toMarks(hits.filter(hit => hit.end > start && hit.start < end)).map(mark => [
      place(mark[0]),
      place(mark[1]),
    ]),
  };
}

/** The most readable rendering of `markdown` that shows every term it contains. */
function findReadableHits(markdown: string, { required }: Query): { text: string; hits: Hit[] } {
  function searchText(text: string): { text: string; hits: Hit[]; termCount: number } {
    const hits = findHits(text, required);
    return { text, hits, termCount: termsOf(hits).size };
  }

  const plain = searchText(toPlainText(markdown));
  if (plain.termCount === required.length) return plain;
  const source = searchText(toOneLine(markdown));
  if (source.termCount <= plain.termCount) return plain;
  const withMetadata = searchText(toPlainText(markdown, { includeMetadata: true }));
  return withMetadata.termCount < source.termCount ? source : withMetadata;
}

/** The first of the shortest ranges that hold every term that has a hit. */
function tightestSpan(hits: Hit[]): Range {
  const termCount = termsOf(hits).size;
  const latestStarts = new Map<number, number>();
  let best: Range | undefined;
  for (const hit of hits) {
    latestStarts.set(hit.term, hit.start);
    if (latestStarts.size < termCount) continue;
    const start = Math.min(...latestStarts.values());
    if (!best || hit.end - start < best[1] - best[0]) best = [start, hit.end];
  }
  return best ?? [0, 0];
}

/** The nearest start of a word in one direction or, failing that, of a character. */
function cutNear(text: string, index: number, step: 1 | -1): number {
  let betweenCharacters: number | undefined;
  for (let cut = index; Math.abs(cut - index) <= CUT_SLACK; cut += step) {
    if (cut >= text.length) return text.length;
    if (cut === 0 || text[cut - 1] === ' ') return cut;
    if (!splitsPair(text, cut) && classAt(text, cut) !== MARK) betweenCharacters ??= cut;
  }
  return betweenCharacters ?? (splitsPair(text, index) ? index + step : index);
}

function splitsPair(text: string, index: number): boolean {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff;
}
