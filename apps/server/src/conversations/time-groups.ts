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

export interface Takeover {
  /** What is left of the group: the group itself, if it lost nothing. */
  rest: Copy;
  /** The external ids of the conversations that hold what it lost. */
  heirs: string[];
}

const isAnswered = (turn: Turn): boolean => answersOf(turn).length > 0;

/** Returns a function that takes from a time group the turns that `linked` conversations hold. */
export function createTakeover(linked: Copy[]): (group: Copy) => Takeover {
  const holders = new Map<string | null, string>();
  const answerers = new Map<string | null, string>();
  for (const { externalId, messages } of linked) {
    for (const turn of splitTurns(messages)) {
      const key = turnKey(turn);
      if (key) holders.set(key, externalId);
      if (key && isAnswered(turn)) answerers.set(key, externalId);
    }
  }

  return group => {
    const turns = splitTurns(group.messages);
    // A prompt shown twice is better than an answer lost.
    const heirs = turns.map(turn => (isAnswered(turn) ? answerers : holders).get(turnKey(turn)));
    const left = turns.filter((_, index) => heirs[index] === undefined);
    if (left.length === turns.length) return { rest: group, heirs: [] };
    // A group's title and date are those of its first prompt.
    const details = left[1] === turns[1] ? group : { ...group, title: null, createdAt: null };
    return {
      rest: { ...details, messages: joinTurns(left) },
      heirs: heirs.filter(heir => heir !== undefined),
    };
  };
}
