import type { Term } from '@aforesaid/text';
import { DOUBLING, ordinalOf, readPostings, TITLE_SLOT, type SlotScores } from '../format/postings';
import type { Candidate } from './candidates';

const TITLE_BONUS = DOUBLING;
/** For each doubling of the number of texts that hold every term. */
const REPEAT_BONUS = 2;

/** A place in the order of results. It depends on the one conversation alone, so it never drifts. */
export interface Rank {
  /** Whether one message, or the title, holds every term. */
  together: boolean;
  score: number;
  createdAt: number;
  id: string;
}

/** Negative if `a` comes first. */
export function compareRanks(a: Rank, b: Rank): number {
  if (a.together !== b.together) return a.together ? -1 : 1;
  return b.score - a.score || b.createdAt - a.createdAt || (a.id > b.id ? -1 : Number(a.id < b.id));
}

function inBoth(a: SlotScores, b: SlotScores): SlotScores {
  return a.map((score, slot) => {
    const other = b[slot] ?? 0;
    return score > 0 && other > 0 ? score + other : 0;
  });
}

const inAll = (all: SlotScores[]): SlotScores => (all.length > 0 ? all.reduce(inBoth) : []);

/** The slots that hold all of a term's words, in any order. */
export function slotsOf({ postings }: Candidate, term: Term): SlotScores {
  const lists = postings.filter(posting => posting.term === term);
  return lists.length === term.length ? inAll(lists.map(({ list }) => readPostings(list))) : [];
}

/** The score of the best text that holds every term, or 0 if none does. */
export function scoreTogether(terms: SlotScores[]): number {
  let best = 0;
  let count = 0;
  inAll(terms).forEach((score, slot) => {
    if (score === 0) return;
    count++;
    best = Math.max(best, slot === TITLE_SLOT ? score + TITLE_BONUS : score);
  });
  return count > 0 ? best + Math.round(REPEAT_BONUS * Math.log2(count)) : 0;
}

export function scoreApart(terms: SlotScores[]): number {
  return terms.reduce((sum, slots) => sum + scoreTogether([slots]), 0);
}

export interface BestMessage {
  ordinal: number | null;
  matchCount: number;
}

/** The message with the most terms; of those, with the ones rarest here; then the best scored. */
export function pickMessage(terms: SlotScores[]): BestMessage {
  const bySlot = new Map<number, { slot: number; held: number; spread: number; score: number }>();
  for (const slots of terms) {
    const spread = slots.filter(score => score > 0).length;
    slots.forEach((score, slot) => {
      if (score === 0 || slot === TITLE_SLOT) return;
      const message = bySlot.get(slot) ?? { slot, held: 0, spread: 0, score: 0 };
      message.held++;
      message.spread += spread;
      message.score += score;
      bySlot.set(slot, message);
    });
  }
  const messages = [...bySlot.values()].sort(
    (a, b) => b.held - a.held || a.spread - b.spread || b.score - a.score || a.slot - b.slot
  );
  return {
    ordinal: messages[0] ? ordinalOf(messages[0].slot) : null,
    matchCount: messages.filter(({ held }) => held === terms.length).length || messages.length,
  };
}
