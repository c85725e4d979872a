import type { Query, QueryWord, Term } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { pairProbes } from '../format/pair-filter';
import type { PostingList } from '../format/postings';
import { FILTERS_SQL, type Filters } from './filters';
import { scanWord, type Holder } from './scan';

/** A conversation that holds every required word. Whether they form the phrases is still open. */
export interface Candidate {
  id: string;
  createdAt: number;
  /** For each word that has been looked up. */
  postings: TermPostings[];
}

export interface TermPostings {
  term: Term;
  list: PostingList;
}

interface Lookup {
  term: Term;
  word: QueryWord;
  probes: number[];
}

/** Up to this many conversations are quicker to fetch one by one than a whole shard is to read. */
const FETCH_BY_ID = 1500;

/** The likely rarest first, so that few conversations are left to look in for the others. */
function planLookups(terms: Term[]): Lookup[] {
  const selectivity = ({ word, probes }: Lookup): number =>
    word.text.length + probes.length - Number(word.prefix);
  return terms
    .flatMap(term =>
      term.map((word, index) => {
        const next = term[index + 1];
        return { term, word, probes: next ? pairProbes(word, next) : [] };
      })
    )
    .sort((a, b) => selectivity(b) - selectivity(a));
}

function narrow(candidates: Candidate[] | undefined, holders: Holder[], term: Term): Candidate[] {
  if (!candidates) {
    return holders.map(list => ({
      id: list.id,
      createdAt: list.createdAt,
      postings: [{ term, list }],
    }));
  }
  const byId = new Map<string, Candidate>();
  for (const candidate of candidates) byId.set(candidate.id, candidate);
  const kept: Candidate[] = [];
  for (const list of holders) {
    const candidate = byId.get(list.id);
    if (!candidate) continue;
    candidate.postings.push({ term, list });
    kept.push(candidate);
  }
  return kept;
}

/** Those that hold every word of the terms, `among` some or else in the whole archive. */
async function holdingAll(
  tx: Transaction,
  terms: Term[],
  filters: Filters,
  among?: Candidate[]
): Promise<Candidate[]> {
  let candidates = among;
  for (const { term, word, probes } of planLookups(terms)) {
    if (candidates?.length === 0) break;
    const within =
      candidates && candidates.length <= FETCH_BY_ID ? candidates.map(({ id }) => id) : undefined;
    candidates = narrow(candidates, await scanWord(tx, { word, probes, filters, within }), term);
  }
  return candidates ?? everyConversation(tx, filters);
}

async function everyConversation(tx: Transaction, filters: Filters): Promise<Candidate[]> {
  const { rows } = await tx.query<Omit<Candidate, 'postings'>>(
    `SELECT replace(id::text, '-', '') AS id,
            round(date_part('epoch', created_at) * 1000) AS "createdAt"
     FROM conversations WHERE ${FILTERS_SQL}`,
    filters
  );
  return rows.map(({ id, createdAt }) => ({ id, createdAt, postings: [] }));
}

/** Every match, and some conversations that only a check of their phrases can rule out. */
export async function findCandidates(
  tx: Transaction,
  { required, excluded }: Query,
  filters: Filters
): Promise<Candidate[]> {
  if (required.length + excluded.length === 0) return [];
  let candidates = await holdingAll(tx, required, filters);
  for (const term of excluded) {
    // Those that may hold an excluded phrase stay, with the postings that say where to check.
    const holding = new Set(await holdingAll(tx, [term], filters, candidates));
    if (term.length === 1) candidates = candidates.filter(candidate => !holding.has(candidate));
  }
  return candidates;
}
