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

const computeRepeatBonus = (textCount: number): number =>
  textCount > 0 ? Math.round(REPEAT_BONUS * Math.log2(textCount)) : 0;

/** By text count. A logarithm for every candidate would be a large part of ranking. */
const REPEAT_BONUSES = Uint8Array.from({ length: 1024 }, (_, count) => computeRepeatBonus(count));

/** `bestScore` is the highest among the document's `textCount` matching texts. */
export function scoreDocument(bestScore: number, titleScore: number, textCount: number): number {
  const repeatBonus = REPEAT_BONUSES[textCount] ?? computeRepeatBonus(textCount);
  return Math.max(bestScore, titleScore > 0 ? titleScore + TITLE_BONUS : 0) + repeatBonus;
}

/** The score of the best text that contains every term, or 0 if none does. */
export function scoreTogether(
  { textStart, textEnd }: SegmentDocument,
  terms: TextScores[]
): number {
  const firstTerm = terms[0];
  if (!firstTerm) return 0;
  let bestScore = 0;
  let textCount = 0;
  for (let textIndex = textStart; textIndex < textEnd; textIndex++) {
    if (firstTerm[textIndex] === 0) continue;
    const score = scoreText(terms, textIndex);
    if (score === 0) continue;
    textCount++;
    bestScore = Math.max(bestScore, score);
  }
  return scoreDocument(bestScore, scoreText(terms, textStart), textCount);
}

export interface BestMessage {
  ordinal: number | null;
  matchCount: number;
}

interface MessageScore {
  ordinal: number;
  termCount: number;
  /** The sum, over its terms, of how many of the conversation's messages contain the term. */
  frequency: number;
  score: number;
}

/** The message with the most terms comes first; then the one with rarer terms; then by score. */
function compareMessages(a: MessageScore, b: MessageScore): number {
  return b.termCount - a.termCount || a.frequency - b.frequency || b.score - a.score;
}

function countScored(scores: TextScores, start: number, end: number): number {
  let count = 0;
  for (let index = start; index < end; index++) if (scores[index]) count++;
  return count;
}

export function pickMessage(
  { textStart, textEnd }: SegmentDocument,
  terms: TextScores[]
): BestMessage {
  const messages: MessageScore[] = [];
  const frequencies = terms.map(scores => countScored(scores, textStart + 1, textEnd));
  for (let textIndex = textStart + 1; textIndex < textEnd; textIndex++) {
    const message = { ordinal: textIndex - textStart - 1, termCount: 0, frequency: 0, score: 0 };
    for (let termIndex = 0; termIndex < terms.length; termIndex++) {
      const score = terms[termIndex]?.[textIndex];
      if (!score) continue;
      message.termCount++;
      message.frequency += frequencies[termIndex] ?? 0;
      message.score += score;
    }
    if (message.termCount > 0) messages.push(message);
  }
  if (messages.length === 0) return { ordinal: null, matchCount: 0 };

  const best = messages.reduce((a, b) => (compareMessages(a, b) <= 0 ? a : b));
  const completeCount = messages.filter(({ termCount }) => termCount === terms.length).length;
  return { ordinal: best.ordinal, matchCount: completeCount || messages.length };
}
