import { TIME_GROUP_ID_PREFIX } from '@aforesaid/contract';
import type { Copy } from './copy';
import { answersOf, joinTurns, promptSecond, splitTurns, type Turn } from './turns';

/** Older Gemini exports have no chat links, so their turns arrive grouped by time instead. */
export function isTimeGroup({ externalId }: Copy): boolean {
  return externalId.startsWith(TIME_GROUP_ID_PREFIX);
}

export function promptSeconds({ messages }: Copy): number[] {
  return [...new Set(splitTurns(messages).flatMap(turn => promptSecond(turn) ?? []))];
}

function turnKey(turn: Turn): string | null {
  const second = promptSecond(turn);
  return second === null ? null : `${second} ${turn.prompt?.content.trim()}`;
}

/**
 * Returns a function that takes from a time group the turns that `linked` conversations hold.
 * A group that loses nothing is returned as it is.
 */
export function createTakeover(linked: Copy[]): (group: Copy) => Copy {
  const isAnswered = new Map<string | null, boolean>();
  for (const turn of linked.flatMap(({ messages }) => splitTurns(messages))) {
    const key = turnKey(turn);
    if (key && !isAnswered.get(key)) isAnswered.set(key, answersOf(turn).length > 0);
  }

  const isTaken = (turn: Turn): boolean => {
    const hasAnswerThere = isAnswered.get(turnKey(turn));
    // A prompt shown twice is better than an answer lost.
    return hasAnswerThere !== undefined && (hasAnswerThere || answersOf(turn).length === 0);
  };

  return group => {
    const turns = splitTurns(group.messages);
    const left = turns.filter(turn => !isTaken(turn));
    if (left.length === turns.length) return group;
    const rest = { ...group, messages: joinTurns(left) };
    return left[1] === turns[1] ? rest : { ...rest, title: null, createdAt: null };
  };
}
