import type { Query } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { findCandidates, isPhrase, type Candidate } from './candidates';
import type { Filters } from './filters';
import { verifyPhrases } from './phrases';
import {
  compareRanks,
  pickMessage,
  scoreApart,
  scoreTogether,
  type BestMessage,
  type Rank,
} from './ranking';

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

/** A candidate's rank, provided that verifying its phrases confirms `together`. */
interface RankedCandidate extends Rank {
  candidate: Candidate;
}

const MAX_BATCH_SIZE = 2000;

function rankCandidates(candidates: Candidate[], query: Query): RankedCandidate[] {
  // A message can contain all the words without the phrase, which may then be in another message.
  const needsBothRanks = query.required.length > 1 && query.required.some(isPhrase);
  const ranked: RankedCandidate[] = [];
  for (const candidate of candidates) {
    const { document, required } = candidate;
    const { id, createdAt } = document;
    const score = scoreTogether(document, required);
    if (score > 0) ranked.push({ together: true, score, createdAt, id, candidate });
    if (score === 0 || needsBothRanks) {
      ranked.push({
        together: false,
        score: scoreApart(document, required),
        createdAt,
        id,
        candidate,
      });
    }
  }
  return ranked;
}

/** The first `count` entries past `after`, in order, without sorting all the others. */
function selectNext(
  ranked: RankedCandidate[],
  after: Rank | undefined,
  count: number
): RankedCandidate[] {
  let selected: RankedCandidate[] = [];
  let cutoff: Rank | undefined;
  for (const entry of ranked) {
    if (cutoff && compareRanks(entry, cutoff) > 0) continue;
    if (after && compareRanks(entry, after) <= 0) continue;
    if (selected.push(entry) < 2 * count) continue;
    selected = selected.sort(compareRanks).slice(0, count);
    cutoff = selected.at(-1);
  }
  return selected.sort(compareRanks).slice(0, count);
}

/** Ranks every candidate, then verifies phrases in that order until there are `limit` matches. */
export async function findMatches(
  tx: Transaction,
  query: Query,
  { filters, after, limit }: PageOptions
): Promise<Matches> {
  const candidates = await findCandidates(tx, query, filters);
  const ranked = rankCandidates(candidates, query);

  const matches: Match[] = [];
  let lastVerified = after;
  for (let size = limit; matches.length < limit; size = Math.min(2 * size, MAX_BATCH_SIZE)) {
    const batch = selectNext(ranked, lastVerified, size);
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
