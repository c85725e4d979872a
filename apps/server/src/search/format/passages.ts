import type { Term } from '@aforesaid/text';

/** Well within what a tsvector holds, and little to read through for a snippet. */
export const PASSAGE_CHARACTERS = 8000;

/** Tokens hold no quote or backslash, so quoting them takes no escapes. */
const toLexeme = (word: string): string => `'${word}'`;

export function toTsquery(term: Term): string {
  return term.map(word => toLexeme(word.text) + (word.prefix ? ':*' : '')).join(' <-> ');
}

export const TITLE_ORDINAL = -1;
