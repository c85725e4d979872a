import { findCandidateRanges } from './candidate-ranges';
import { clusterEnd, isUnspaced } from './characters';
import type { Query, QueryWord, Range, Term } from './query';
import { tokenize } from './tokenize';

/** One occurrence of a term. */
export interface Hit {
  /** The term's index. */
  term: number;
  start: number;
  end: number;
}

/** Every occurrence of each term, in the order of their starts. */
export function findHits(text: string, terms: Term[]): Hit[] {
  const occurrences = terms.map(term =>
    term.map(word => ({ word, ranges: new Map<number, Range>() }))
  );
  const allOccurrences = occurrences.flat();
  let lastPosition = -1;
  for (const [offset, rangeEnd] of findCandidateRanges(text, terms)) {
    const firstPosition = lastPosition + 1;
    tokenize(text.slice(offset, rangeEnd), (token, position, start, end) => {
      lastPosition = firstPosition + position;
      for (const { word, ranges } of allOccurrences) {
        if (!isMatch(token, word) || ranges.has(lastPosition)) continue;
        const isHalfOfPair = token !== word.text && isUnspaced(token);
        ranges.set(lastPosition, [
          offset + start,
          isHalfOfPair ? clusterEnd(text, offset + start) : offset + end,
        ]);
      }
    });
  }

  const hits: Hit[] = [];
  occurrences.forEach((words, term) => {
    for (const [position, [start]] of words[0]?.ranges ?? []) {
      const last = words.at(-1)?.ranges.get(position + words.length - 1);
      if (last && words.every(({ ranges }, offset) => ranges.has(position + offset))) {
        hits.push({ term, start, end: last[1] });
      }
    }
  });
  return hits.sort((a, b) => a.start - b.start);
}

/** The ranges of `text` to highlight: in order, and none touching another. */
export function findMarks(text: string, query: Query): Range[] {
  return toMarks(findHits(text, query.required));
}

export function toMarks(hits: Hit[]): Range[] {
  const marks: Range[] = [];
  for (const { start, end } of hits) {
    const last = marks.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else marks.push([start, end]);
  }
  return marks;
}

/** Which terms the hits are of. */
export function termsOf(hits: Hit[]): Set<number> {
  return new Set(hits.map(hit => hit.term));
}

function isMatch(token: string, word: QueryWord): boolean {
  return word.prefix ? token.startsWith(word.text) : token === word.text;
}
