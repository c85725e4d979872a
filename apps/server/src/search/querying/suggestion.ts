import { LIMITS } from '@aforesaid/contract';
import { isUnspaced, parseQuery, tokenize, type QueryWord } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { NO_FILTERS, type Filters } from './filters';
import { findMatches } from './matches';
import { findNearWords } from './near-words';
import { loadResults } from './results';
import { findCandidates } from './candidates';

const MOST_SUSPECTS = 3;
const MOST_ATTEMPTS = 4;
/** A word that this many conversations hold is taken to be spelled as meant. */
const WELL_KNOWN = 5;

interface Correction {
  word: QueryWord;
  spelling: string;
}

const isCorrectable = ({ text }: QueryWord): boolean =>
  text.length >= 3 && /\p{L}/u.test(text) && !isUnspaced(text);

async function countConversations(tx: Transaction, word: QueryWord): Promise<number> {
  return (await findCandidates(tx, { required: [[word]], excluded: [] }, NO_FILTERS)).length;
}

/** Sets of words to respell: those that nothing holds, or else each rare one in turn. */
async function findSuspects(tx: Transaction, words: QueryWord[]): Promise<QueryWord[][]> {
  const unknown: QueryWord[] = [];
  const rare: QueryWord[] = [];
  for (const word of words.filter(isCorrectable)) {
    const count = await countConversations(tx, word);
    if (count === 0) unknown.push(word);
    else if (count < WELL_KNOWN) rare.push(word);
    if (unknown.length > MOST_SUSPECTS) return [];
  }
  return unknown.length > 0 ? [unknown] : rare.slice(-MOST_SUSPECTS).map(word => [word]);
}

/** Ways to correct the query, the likeliest first. */
async function* listCorrections(
  tx: Transaction,
  typed: string,
  filters: Filters
): AsyncGenerator<Correction[]> {
  for (const suspects of await findSuspects(tx, parseQuery(typed).required.flat())) {
    let ways: Correction[][] = [[]];
    for (const word of suspects) {
      if (ways.length === 0) break;
      const spellings = await findNearWords(tx, word.text);
      ways = spellings
        .flatMap(spelling => ways.map(way => [...way, { word, spelling }]))
        .slice(0, MOST_ATTEMPTS);
    }
    yield* ways;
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
function asWrittenIn(text: string, { word, spelling }: Correction): Correction {
  let written = spelling;
  tokenize(text, (token, _position, start, end) => {
    if (token === spelling) written = text.slice(start, end).toLowerCase();
  });
  return { word, spelling: written };
}

/** A near spelling, from the user's own words, of a query that matches nothing. It has matches. */
export async function suggest(
  tx: Transaction,
  typed: string,
  filters: Filters
): Promise<string | null> {
  for await (const corrections of listCorrections(tx, typed, filters)) {
    const query = parseQuery(applyCorrections(typed, corrections));
    const { matches } = await findMatches(tx, query, { filters, after: undefined, limit: 1 });
    const [result] = await loadResults(tx, matches, query);
    if (!result) continue;

    const shown = `${result.title} ${result.snippet.text}`;
    const suggestion = applyCorrections(
      typed,
      corrections.map(one => asWrittenIn(shown, one))
    );
    if ([...suggestion].length <= LIMITS.queryCharacters) return suggestion;
  }
  return null;
}
