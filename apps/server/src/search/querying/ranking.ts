import { DOUBLING, type TextScores } from '../format/postings';
import type { SegmentDocument } from '../storage/segment-cache';

const TITLE_BONUS = DOUBLING;
/** For each doubling of the number of texts that contain every term. */
const REPEAT_BONUS = 2;

/** A result's sort key. It depends on the one conversation alone, so imports never change it. */
export interface Rank {
  /** Whether one message, or the title, contains every term. */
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

/** The sum of the terms' scores in one text, or 0 if it lacks any term. */
function scoreText(terms: TextScores[], textIndex: number): number {
  let sum = 0;
  for (let termIndex = 0; termIndex < terms.length; termIndex++) {
    const score = terms[termIndex]?.[textIndex];
    if (!score) return 0;
    sum += score;
  }
  return sum;
}

/** The score of the best text that contains every term, or 0 if none does. */
export function scoreTogether(
  { textStart, textEnd }: SegmentDocument,
  terms: TextScores[]
): number {
  const firstTerm = terms[0];
  if (!firstTerm) return 0;
  let best = 0;
  let count = 0;
  for (let textIndex = textStart; textIndex < textEnd; textIndex++) {
    if (firstTerm[textIndex] === 0) continue;
    const score = scoreText(terms, textIndex);
    if (score === 0) continue;
    count++;
    best = Math.max(best, textIndex === textStart ? score + TITLE_BONUS : score);
  }
  return count > 0 ? best + Math.round(REPEAT_BONUS * Math.log2(count)) : 0;
}

export function scoreApart(document: SegmentDocument, terms: TextScores[]): number {
  return terms.reduce((sum, scores) => sum + scoreTogether(document, [scores]), 0);
}

export interface BestMessage {
  ordinal: number | null;
  matchCount: number;
}

/** The message with the most terms; of those, with the terms rarest here; then the best scored. */
export function pickMessage(
  { textStart, textEnd }: SegmentDocument,
  terms: TextScores[]
): BestMessage {
  const byOrdinal = new Map<
    number,
    { ordinal: number; termCount: number; frequency: number; score: number }
  >();
  for (const scores of terms) {
    const messageScores = scores.subarray(textStart + 1, textEnd);
    const frequency = messageScores.reduce((count, score) => count + Number(score > 0), 0);
    messageScores.forEach((score, ordinal) => {
      if (score === 0) return;
      const message = byOrdinal.get(ordinal) ?? { ordinal, termCount: 0, frequency: 0, score: 0 };
      message.termCount++;
      message.frequency += frequency;
      message.score += score;
      byOrdinal.set(ordinal, message);
    });
  }
  const messages = [...byOrdinal.values()].sort(
    (a, b) =>
      b.termCount - a.termCount ||
      a.frequency - b.frequency ||
      b.score - a.score ||
      a.ordinal - b.ordinal
  );
  const completeCount = messages.filter(({ termCount }) => termCount === terms.length).length;
  return { ordinal: messages[0]?.ordinal ?? null, matchCount: completeCount || messages.length };
}
