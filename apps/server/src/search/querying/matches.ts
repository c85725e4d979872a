import type { Query } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { rankCandidates } from './candidate-order';
import { findCandidates, isPhrase } from './candidates';
import type { Filters } from './filters';
import { verifyPhrases } from './phrases';
import { pickMessage, scoreTogether, type BestMessage, type Rank } from './ranking';

export interface Match extends Rank, BestMessage {}

export interface PageOptions {
  filters: Filters;
  after: Rank | undefined;
  limit: number;
}

export interface Matches {
  matches: Match[];
  total: number | null;
}

const MAX_BATCH_SIZE = 2000;

/** Ranks every candidate, then verifies phrases in that order until there are `limit` matches. */
export async function findMatches(
  tx: Transaction,
  query: Query,
  { filters, after, limit }: PageOptions
): Promise<Matches> {
  const candidates = await findCandidates(tx, query, filters);
  const selectNext = rankCandidates(candidates, query);

  const matches: Match[] = [];
  let lastVerified = after;
  for (let size = limit; matches.length < limit; size = Math.min(2 * size, MAX_BATCH_SIZE)) {
    const batch = selectNext(lastVerified, size);
    if (batch.length === 0) break;
    const verified = await verifyPhrases(
      tx,
      batch.map(({ candidate }) => candidate),
      query
    );
    for (const { candidate, together, score, createdAt, id } of batch) {
      const { document, required } = candidate;
      const isTogether = scoreTogether(document, required) > 0;
      if (verified.has(candidate) && together === isTogether && matches.length < limit) {
        matches.push({ together, score, createdAt, id, ...pickMessage(document, required) });
      }
    }
    lastVerified = batch.at(-1);
  }

  if (![...query.required, ...query.excluded].some(isPhrase)) {
    return { matches, total: candidates.length };
  }
  return { matches, total: !after && matches.length < limit ? matches.length : null };
}
