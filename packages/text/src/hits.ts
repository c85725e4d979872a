import { clusterEnd, isUnspaced } from './characters';
import { fold } from './fold';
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
  if (!mayHoldAny(text, terms)) return [];

  const seen = terms.map(term => term.map(word => ({ word, at: new Map<number, Range>() })));
  const sought = seen.flat();
  tokenize(text, (token, position, start, end) => {
    for (const { word, at } of sought) {
      if (!isMatch(token, word) || at.has(position)) continue;
      const isHalfOfPair = token !== word.text && isUnspaced(token);
      at.set(position, [start, isHalfOfPair ? clusterEnd(text, start) : end]);
    }
  });

  const hits: Hit[] = [];
  seen.forEach((words, term) => {
    for (const [position, [start]] of words[0]?.at ?? []) {
      const last = words.at(-1)?.at.get(position + words.length - 1);
      if (last && words.every(({ at }, offset) => at.has(position + offset))) {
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

/** Rules most texts out with native calls, which on a phone cost far less than tokenizing. */
function mayHoldAny(text: string, terms: Term[]): boolean {
  if (terms.length === 0) return false;
  const letters = lettersOf(text);
  return terms.some(term =>
    term.every(word => letters.includes(lettersOf(word.text.replace(/[+#]/g, ''))))
  );
}

function lettersOf(text: string): string {
  return /[\u0080-\uffff]/.test(text) ? fold(text).replace(/\p{M}/gu, '') : text.toLowerCase();
}
