import type { CleanMessage } from './copy';
import { pairMessages } from './pairing';
import { onlyOmitsMessages } from './stale';
import { answersOf, type Turn } from './turns';

type AuxiliaryType = 'tool' | 'reasoning' | 'attachment';

function getAuxiliaryType({ role, kind }: CleanMessage): AuxiliaryType | null {
  if (role === 'tool') return 'tool';
  return kind === 'text' ? null : kind;
}

/** Requires timestamps, because a slim export can also reword an unchanged answer. */
function isRegenerated(stored: Turn, incoming: Turn): boolean {
  const before = answersOf(stored).at(-1);
  const after = answersOf(incoming)[0] ?? incoming.prompt;
  if (!before?.createdAt || !after?.createdAt) return false;
  return after.createdAt > before.createdAt && after.content !== before.content;
}

/** Fills a null `model` or `createdAt` in `messages` from the same message in `fallback`. */
function fillMetadata(messages: CleanMessage[], fallback: CleanMessage[]): CleanMessage[] {
  const pairs = pairMessages(fallback, messages);
  return messages.map(message => ({
    ...message,
    model: message.model ?? pairs.get(message)?.model ?? null,
    createdAt: message.createdAt ?? pairs.get(message)?.createdAt ?? null,
  }));
}

/**
 * Returns the messages of `incoming` plus the stored messages of each auxiliary type that it
 * lacks. Types are checked separately, because ChatGPT's slim export keeps reasoning but not
 * tools. If `incoming` only omits messages, the stored turn is kept whole.
 */
export function mergeTurn(stored: Turn, incoming: Turn): CleanMessage[] {
  const isSameAnswer = !isRegenerated(stored, incoming);
  if (isSameAnswer && onlyOmitsMessages(stored.messages, incoming.messages)) {
    return fillMetadata(stored.messages, incoming.messages);
  }

  const incomingTypes = new Set(incoming.messages.map(getAuxiliaryType));
  const isKept = (message: CleanMessage): boolean => {
    const type = getAuxiliaryType(message);
    return type !== null && !incomingTypes.has(type) && (isSameAnswer || message.role === 'user');
  };

  const pending = fillMetadata(incoming.messages, stored.messages).reverse();
  const merged = stored.messages.flatMap(message =>
    isKept(message) ? message : (pending.pop() ?? [])
  );
  return merged.concat(pending.reverse());
}
