import { isUnspaced, leading } from './characters';
import { tokenize } from './tokenize';

/** Only unspaced scripts fit more tokens in a query. Such a phrase is matched by its start. */
export const PHRASE_WORDS = 100;

/** A range of a text in UTF-16 code units, the end excluded. */
export type Range = [start: number, end: number];

export interface QueryWord {
  /** Folded, as the tokenizer gives it. */
  text: string;
  /** Whether any word that starts like this will do. Only ever true of a term's last word. */
  prefix: boolean;
  /** Where it was typed. */
  range: Range;
}

/** One word, or a phrase: words that must follow each other. */
export type Term = QueryWord[];

export interface Query {
  required: Term[];
  excluded: Term[];
}

const QUOTES = '"“”„‟«»＂「」';
const GAPS = '\\s，、。；';
// After a digit or a Hebrew letter, a quote is an inch sign or part of an abbreviation.
const CHUNK = `(?:[^${GAPS}${QUOTES}]|(?<=[\\d\\u05d0-\\u05ea])[${QUOTES}])+`;
const QUOTED = `((?<![^${GAPS}])-)?[${QUOTES}][^${QUOTES}]*([${QUOTES}])?`;
const PIECES = new RegExp(`${QUOTED}|${CHUNK}`, 'g');

/** Reads what the user typed. Nothing is a syntax error: what isn't understood is just text. */
export function parseQuery(typed: string): Query {
  const required: Term[] = [];
  const excluded: Term[] = [];
  let unfinished: QueryWord | undefined;
  for (const piece of typed.matchAll(PIECES)) {
    const [text, dash, closingQuote] = piece;
    const term = readTerm(text, piece.index);
    if (term.length === 0) continue;
    (dash ? excluded : required).push(term);
    if (!dash) unfinished = closingQuote ? undefined : term.at(-1);
  }
  if (unfinished && !isUnspaced(unfinished.text)) unfinished.prefix = true;
  return { required: distinct(required), excluded: distinct(excluded) };
}

function readTerm(text: string, offset: number): Term {
  const words: Term = [];
  tokenize(text, (word, position, start, end) => {
    words[position] ??= { text: word, prefix: false, range: [offset + start, offset + end] };
  });

  // The run may go on in the text, and then its last character starts a pair there.
  const [last, beforeLast] = [words.at(-1), words.at(-2)];
  if (last && isUnspaced(last.text) && last.text === leading(last.text, 1)) {
    if (beforeLast && beforeLast.range[1] > last.range[0]) words.pop();
    else last.prefix = true;
  }
  return words.slice(0, PHRASE_WORDS);
}

function distinct(terms: Term[]): Term[] {
  const spell = (term: Term): string => term.map(word => `${word.text} ${word.prefix}`).join();
  return [...new Map(terms.map(term => [spell(term), term])).values()];
}
