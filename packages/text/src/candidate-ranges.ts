import { fold } from './fold';
import type { Range, Term } from './query';

const NON_ASCII = /[\u0080-\uffff]/;
/** Without these, folding a word is lower-casing it, which keeps every index. */
const NEEDS_FOLDING = /(?![\0-\x7f])[\p{L}\p{N}\p{M}\p{Cf}]/u;

function foldLetters(text: string): string {
  return NON_ASCII.test(text) ? fold(text).replace(/\p{M}/gu, '') : text.toLowerCase();
}

/** The space-delimited chunks of `text` that contain `substring`. */
function findChunks(text: string, substring: string): Range[] {
  const chunks: Range[] = [];
  for (let index = text.indexOf(substring); index >= 0;) {
    const nextSpace = text.indexOf(' ', index);
    const end = nextSpace < 0 ? text.length : nextSpace;
    chunks.push([text.lastIndexOf(' ', index) + 1, end]);
    index = text.indexOf(substring, end);
  }
  return chunks;
}

/**
 * Disjoint, ordered ranges of `text` outside which no term occurs. Finding them with native string
 * search costs far less than tokenizing the whole text, above all on a phone.
 */
export function findCandidateRanges(text: string, terms: Term[]): Range[] {
  if (terms.length === 0) return [];
  const stems = terms.map(term => term.map(word => word.text.replace(/[+#]/g, '')));

  const needsFolding = NON_ASCII.test(text) && NEEDS_FOLDING.test(text);
  if (needsFolding || terms.some(term => term.length > 1)) {
    const letters = needsFolding ? foldLetters(text) : text.toLowerCase();
    const mayMatch = stems.some(words => words.every(word => letters.includes(foldLetters(word))));
    return mayMatch ? [[0, text.length]] : [];
  }

  const lowerCased = text.toLowerCase();
  const endsByStart = new Map(stems.flat().flatMap(stem => findChunks(lowerCased, stem)));
  return [...endsByStart].sort((a, b) => a[0] - b[0]);
}
