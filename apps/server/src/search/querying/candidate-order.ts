import type { Query } from '@aforesaid/text';
import { isPhrase, type Candidate } from './candidates';
import { compareRanks, scoreTogether, type Rank } from './ranking';

/** A candidate's rank, provided that verifying its phrases confirms `together`. */
export interface RankedCandidate extends Rank {
  candidate: Candidate;
}

/** Returns the first `count` candidates past `after`, in order, without sorting all the others. */
export type CandidateSelector = (after: Rank | undefined, count: number) => RankedCandidate[];

/** Each candidate's score among the results that have this value of `together`. */
interface Tier {
  together: boolean;
  scores: Int32Array;
}

const NOT_IN_TIER = -1;

function scoreTiers(candidates: Candidate[], query: Query): Tier[] {
  // A message can contain all the words without the phrase, which may then be in another message.
  const needsBothTiers = query.required.length > 1 && query.required.some(isPhrase);
  const togetherScores = new Int32Array(candidates.length).fill(NOT_IN_TIER);
  const apartScores = togetherScores.slice();
  candidates.forEach(({ document, required, scoreApart }, index) => {
    const score = required.length === 1 ? scoreApart : scoreTogether(document, required);
    if (score > 0) togetherScores[index] = score;
    if (score === 0 || needsBothTiers) apartScores[index] = scoreApart;
  });
  return [
    { together: true, scores: togetherScores },
    { together: false, scores: apartScores },
  ];
}

function selectFromTier(
  candidates: Candidate[],
  { together, scores }: Tier,
  after: Rank | undefined,
  count: number
): RankedCandidate[] {
  let selected: RankedCandidate[] = [];
  let cutoff: Rank | undefined;
  for (let index = 0; index < scores.length; index++) {
    const score = scores[index] ?? NOT_IN_TIER;
    const candidate = candidates[index];
    if (!candidate || score < (cutoff?.score ?? 0)) continue;

    const { createdAt, id } = candidate.document;
    const entry = { together, score, createdAt, id, candidate };
    if (cutoff && compareRanks(entry, cutoff) > 0) continue;
    if (after && compareRanks(entry, after) <= 0) continue;
    if (selected.push(entry) < 2 * count) continue;
    selected = selected.sort(compareRanks).slice(0, count);
    cutoff = selected.at(-1);
  }
  return selected.sort(compareRanks).slice(0, count);
}

/** Scores every candidate now, so that verifying phrases later does not change their order. */
export function rankCandidates(candidates: Candidate[], query: Query): CandidateSelector {
  const tiers = scoreTiers(candidates, query);
  return (after, count) => {
    const selected: RankedCandidate[] = [];
    for (const tier of tiers) {
      if (selected.length === count) break;
      selected.push(...selectFromTier(candidates, tier, after, count - selected.length));
    }
    return selected;
  };
}
