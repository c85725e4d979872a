import type { CleanMessage } from './copy';
import { pairMessages } from './pairing';
import { answersOf, type Turn } from './turns';

type Extra = 'tool' | 'reasoning' | 'attachment';

function extraOf({ role, kind }: CleanMessage): Extra | null {
  if (role === 'tool') return 'tool';
  return kind === 'text' ? null : kind;
}

/** Only times can prove this, since a slim export may also reword the same answer. */
function isAnsweredAnew(stored: Turn, incoming: Turn): boolean {
  const before = answersOf(stored).at(-1);
  const [after] = answersOf(incoming);
  if (!before?.createdAt || !after?.createdAt) return false;
  return after.createdAt > before.createdAt && after.content !== before.content;
}

function withStoredDetails(stored: CleanMessage[], incoming: CleanMessage[]): CleanMessage[] {
  const pairs = pairMessages(stored, incoming);
  return incoming.map(message => ({
    ...message,
    model: message.model ?? pairs.get(message)?.model ?? null,
    createdAt: message.createdAt ?? pairs.get(message)?.createdAt ?? null,
  }));
}

/**
 * The incoming turn's messages, with the stored tool, reasoning and attachment messages back in
 * their places if it has none of that sort. Each sort counts apart: ChatGPT's slim export keeps
 * reasoning but not tools.
 */
export function mergeTurn(stored: Turn, incoming: Turn): CleanMessage[] {
  const extras = new Set(incoming.messages.map(extraOf));
  const isSameAnswer = !isAnsweredAnew(stored, incoming);
  const isKept = (message: CleanMessage): boolean => {
    const extra = extraOf(message);
    return extra !== null && !extras.has(extra) && (isSameAnswer || message.role === 'user');
  };

  const pending = withStoredDetails(stored.messages, incoming.messages).reverse();
  const placed = stored.messages.flatMap(message =>
    isKept(message) ? message : (pending.pop() ?? [])
  );
  return placed.concat(pending.reverse());
}
