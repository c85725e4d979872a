import { LIMITS } from '@aforesaid/contract';
import { isUnspaced, parseQuery, tokenize, type QueryWord } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { isFiltered, NO_FILTERS, type Filters } from './filters';
import { findMatches } from './matches';
import { findNearWords } from './near-words';
import { loadResults } from './results';
import { findCandidates } from './candidates';

const MAX_CORRECTED_WORDS = 3;
const MAX_ALTERNATIVES = 4;
/** A word that occurs in this many conversations is assumed to be spelled correctly. */
const MIN_COMMON_WORD_COUNT = 5;

interface Correction {
  word: QueryWord;
  spelling: string;
}

const isCorrectable = ({ text }: QueryWord): boolean =>
  text.length >= 3 && /\p{L}/u.test(text) && !isUnspaced(text);

async function countConversations(tx: Transaction, word: QueryWord): Promise<number> {
  return (await findCandidates(tx, { required: [[word]], excluded: [] }, NO_FILTERS)).length;
}

/** Sets of words to correct: those that are not in the index, or else each rare one in turn. */
async function findPossibleTypos(tx: Transaction, words: QueryWord[]): Promise<QueryWord[][]> {
  const unknown: QueryWord[] = [];
  const rare: QueryWord[] = [];
  for (const word of words.filter(isCorrectable)) {
    const count = await countConversations(tx, word);
    if (count === 0) unknown.push(word);
    else if (count < MIN_COMMON_WORD_COUNT) rare.push(word);
    if (unknown.length > MAX_CORRECTED_WORDS) return [];
  }
  return unknown.length > 0 ? [unknown] : rare.slice(-MAX_CORRECTED_WORDS).map(word => [word]);
}

/** Alternative sets of corrections, the likeliest first. */
async function* listCorrections(tx: Transaction, typed: string): AsyncGenerator<Correction[]> {
  for (const typos of await findPossibleTypos(tx, parseQuery(typed).required.flat())) {
    let alternatives: Correction[][] = [[]];
    for (const word of typos) {
      if (alternatives.length === 0) break;
      const spellings = await findNearWords(tx, word.text);
      alternatives = spellings
        .flatMap(spelling => alternatives.map(alternative => [...alternative, { word, spelling }]))
        .slice(0, MAX_ALTERNATIVES);
    }
    yield* alternatives;
  }
}

function applyCorrections(typed: string, corrections: Correction[]): string {
  return corrections
    .toSorted((a, b) => b.word.range[0] - a.word.range[0])
    .reduce(
      (text, { word: { range }, spelling }) =>
        text.slice(0, range[0]) + spelling + text.slice(range[1]),
      typed
    );
}

/** The index knows "zurich", and a match shows that the archive has it as "zürich". */
function restoreAccents(text: string, { word, spelling }: Correction): Correction {
  let written = spelling;
  tokenize(text, (token, _position, start, end) => {
    if (token === spelling) written = text.slice(start, end).toLowerCase();
  });
  return { word, spelling: written };
}

/** If so, the filters are why nothing matches, and not the spelling. */
async function hasUnfilteredMatch(tx: Transaction, typed: string): Promise<boolean> {
  const options = { filters: NO_FILTERS, after: undefined, limit: 1 };
  return (await findMatches(tx, parseQuery(typed), options)).matches.length > 0;
}

/** A near spelling, from the user's own words, of a query that matches nothing. It has matches. */
export async function suggest(
  tx: Transaction,
  typed: string,
  filters: Filters
): Promise<string | null> {
  if (isFiltered(filters) && (await hasUnfilteredMatch(tx, typed))) return null;

  for await (const corrections of listCorrections(tx, typed)) {
    const query = parseQuery(applyCorrections(typed, corrections));
    const { matches } = await findMatches(tx, query, { filters, after: undefined, limit: 1 });
    const [result] = await loadResults(tx, matches, query);
    if (!result) continue;

    const shown = `${result.title} ${result.snippet.text}`;
    const suggestion = applyCorrections(
      typed,
      corrections.map(correction => restoreAccents(shown, correction))
    );
    if ([...suggestion].length <= LIMITS.queryCharacters) return suggestion;
  }
  return null;
}
