import type { Query } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { findCandidates, type Candidate } from './candidates';
import type { Filters } from './filters';
import { confirm, isPhrase } from './phrases';
import {
  compareRanks,
  pickMessage,
  scoreApart,
  scoreTogether,
  slotsOf,
  type BestMessage,
  type Rank,
} from './ranking';

export interface Match extends Rank, BestMessage {}

export interface Stretch {
  filters: Filters;
  after: Rank | undefined;
  limit: number;
}

export interface Matches {
  matches: Match[];
  total: number | null;
}

/** Where a candidate belongs, if its phrases bear that out. */
interface Claim extends Rank {
  candidate: Candidate;
}

const LARGEST_ROUND = 2000;

function stakeClaims(candidates: Candidate[], { required }: Query): Claim[] {
  // A message can hold all the words without the phrase, which may then be in another message.
  const mayComeApart = required.length > 1 && required.some(isPhrase);
  const claims: Claim[] = [];
  for (const candidate of candidates) {
    const { id, createdAt } = candidate;
    const terms = required.map(term => slotsOf(candidate, term));
    const score = scoreTogether(terms);
    if (score > 0) claims.push({ together: true, score, createdAt, id, candidate });
    if (score === 0 || mayComeApart) {
      claims.push({ together: false, score: scoreApart(terms), createdAt, id, candidate });
    }
  }
  return claims;
}

/** The first `count` claims past `after`, in order, without sorting all the others. */
function nextClaims(claims: Claim[], after: Rank | undefined, count: number): Claim[] {
  let kept: Claim[] = [];
  let worst: Claim | undefined;
  for (const claim of claims) {
    if (after && compareRanks(claim, after) <= 0) continue;
    if (worst && compareRanks(claim, worst) > 0) continue;
    if (kept.push(claim) < 2 * count) continue;
    kept = kept.sort(compareRanks).slice(0, count);
    worst = kept.at(-1);
  }
  return kept.sort(compareRanks).slice(0, count);
}

/** Ranks every candidate, then checks phrases down that order until there are enough matches. */
export async function findMatches(
  tx: Transaction,
  query: Query,
  { filters, after, limit }: Stretch
): Promise<Matches> {
  const candidates = await findCandidates(tx, query, filters);
  const claims = stakeClaims(candidates, query);

  const matches: Match[] = [];
  let reached = after;
  for (let size = limit; matches.length < limit; size = Math.min(2 * size, LARGEST_ROUND)) {
    const round = nextClaims(claims, reached, size);
    if (round.length === 0) break;
    const confirmed = await confirm(
      tx,
      round.map(({ candidate }) => candidate),
      query
    );
    round.forEach(({ candidate, ...rank }, index) => {
      const terms = confirmed[index];
      if (!terms || matches.length === limit) return;
      if (rank.together === scoreTogether(terms) > 0)
        matches.push({ ...rank, ...pickMessage(terms) });
    });
    reached = round.at(-1);
  }

  if (![...query.required, ...query.excluded].some(isPhrase)) {
    return { matches, total: candidates.length };
  }
  return { matches, total: !after && matches.length < limit ? matches.length : null };
}
