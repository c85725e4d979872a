/**
 * A word's postings say which texts of a conversation hold it, and how prominently. Each is a
 * slot, as a varint, and then one byte of impact. Slot 0 is the title, and slot n + 1 is message n.
 */
export const TITLE_SLOT = 0;

export const slotOf = (ordinal: number): number => ordinal + 1;
export const ordinalOf = (slot: number): number => slot - 1;

/** Impacts are logarithms: this many points make a match twice as good, and adding multiplies. */
export const DOUBLING = 16;

const SATURATION = 1.2;
const LENGTH_BIAS = 0.75;
const TYPICAL_WORDS = 125;

/** BM25's term-frequency factor, from 1 to 255. It depends on nothing outside the one text. */
export function impactOf(occurrences: number, textWords: number): number {
  const damping = SATURATION * (1 - LENGTH_BIAS + (LENGTH_BIAS * textWords) / TYPICAL_WORDS);
  return Math.max(1, Math.round(255 + DOUBLING * Math.log2(occurrences / (occurrences + damping))));
}

export function appendPosting(bytes: number[], slot: number, impact: number): void {
  let rest = slot;
  for (; rest > 0x7f; rest >>>= 7) bytes.push((rest & 0x7f) | 0x80);
  bytes.push(rest, impact);
}

/** One conversation's postings for a query word: the word's own, then those of its completions. */
export interface PostingList {
  bytes: Uint8Array;
  start: number;
  completionsStart: number;
  end: number;
}

/** A score for each slot of a conversation. Zero, or the end of the array, means no match. */
export type SlotScores = number[];

/** So that "java" ranks Java above JavaScript. */
const COMPLETION_PENALTY = DOUBLING;

export function readPostings({ bytes, start, completionsStart, end }: PostingList): SlotScores {
  const scores: SlotScores = [];
  for (let at = start; at < end;) {
    const penalty = at < completionsStart ? 0 : COMPLETION_PENALTY;
    let slot = 0;
    for (let shift = 0, byte = 0x80; byte > 0x7f; shift += 7) {
      byte = bytes[at++] ?? 0;
      slot |= (byte & 0x7f) << shift;
    }
    while (scores.length <= slot) scores.push(0);
    scores[slot] = Math.max(scores[slot] ?? 0, (bytes[at++] ?? 0) - penalty, 1);
  }
  return scores;
}
