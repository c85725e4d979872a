import type { CleanMessage } from './copy';
import { answersOf, type Turn } from './turns';

/** What two items must share to be paired, or null if the item lacks it. */
type Likeness<T> = (item: T) => unknown[] | null;

/** Gives incoming items their stored counterparts, in order, by the first likeness that fits. */
function pair<T>(stored: T[], incoming: T[], likenesses: Likeness<T>[]): Map<T, T> {
  const pairs = new Map<T, T>();
  const unpaired = new Set(stored.toReversed());
  for (const likeness of likenesses) {
    const waiting = new Map<string, T[]>();
    const alike = (item: T): T[] => {
      const values = likeness(item);
      if (!values) return [];
      const key = JSON.stringify(values);
      const items = waiting.get(key) ?? [];
      waiting.set(key, items);
      return items;
    };
    for (const item of unpaired) alike(item).push(item);
    for (const item of incoming) {
      const counterpart = pairs.has(item) ? undefined : alike(item).pop();
      if (counterpart === undefined) continue;
      pairs.set(item, counterpart);
      unpaired.delete(counterpart);
    }
  }
  return pairs;
}

const lastAnswer = (turn: Turn): string | undefined => answersOf(turn).at(-1)?.content;

// People repeat prompts ("continue"), and a slim export words some differently.
const TURN_LIKENESSES: Likeness<Turn>[] = [
  ({ prompt }) => (prompt?.createdAt ? [prompt.content, prompt.createdAt] : null),
  turn => [turn.prompt?.content, lastAnswer(turn)],
  turn => (turn.prompt?.createdAt ? [turn.prompt.createdAt, lastAnswer(turn)] : null),
  ({ prompt }) => [prompt?.content],
];

export function pairTurns(stored: Turn[], incoming: Turn[]): Map<Turn, Turn> {
  return pair(stored, incoming, TURN_LIKENESSES);
}

export function pairMessages(
  stored: CleanMessage[],
  incoming: CleanMessage[]
): Map<CleanMessage, CleanMessage> {
  return pair(stored, incoming, [({ role, kind, content }) => [role, kind, content]]);
}
