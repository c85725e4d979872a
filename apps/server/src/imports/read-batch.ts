import {
  conversationInputSchema,
  LIMITS,
  megabytes,
  messageInputSchema,
  type BatchResult,
  type MessageInput,
  type StoreOutcome,
} from '@aforesaid/contract';
import { z } from 'zod';
import { toCopy, type Copy } from '../conversations/copy';
import { countOutcomes } from '../conversations/plan';

/**
 * Described in the OpenAPI document but checked afterwards, one by one, so that a bad
 * conversation doesn't fail its batch.
 */
export const uncheckedConversationSchema = z.unknown().meta({
  ...z.toJSONSchema(conversationInputSchema, { io: 'input' }),
  id: 'ConversationInput',
});

export const batchSchema = z.object({
  batchId: z.string().regex(/^[ -~]{1,128}$/, 'Use 1 to 128 ASCII characters, such as a UUID.'),
  conversations: z
    .array(uncheckedConversationSchema)
    .max(LIMITS.batchConversations, `A batch holds ${LIMITS.batchConversations} at most.`),
});

export interface ReadBatch {
  accepted: { index: number; copy: Copy }[];
  refused: BatchResult['failures'];
}

const TOO_LARGE = `It is larger than ${megabytes(LIMITS.conversationBytes)}.`;

const outlineSchema = conversationInputSchema.extend({ messages: z.array(z.unknown()) });

function describe({ issues: [issue] }: z.ZodError, within: PropertyKey[]): string {
  const path = z.core.toDotPath([...within, ...(issue?.path ?? [])]);
  return `${path || 'conversation'}: ${issue?.message}`;
}

/** Stops at the first fault, since listing those of a million messages would exhaust memory. */
function readConversation(value: unknown): { copy: Copy } | { reason: string } {
  const outline = outlineSchema.safeParse(value);
  if (!outline.success) return { reason: describe(outline.error, []) };
  const messages: MessageInput[] = [];
  for (const [index, item] of outline.data.messages.entries()) {
    const message = messageInputSchema.safeParse(item);
    if (!message.success) return { reason: describe(message.error, ['messages', index]) };
    messages.push(message.data);
  }
  return { copy: toCopy({ ...outline.data, messages }) };
}

export function readBatch(conversations: unknown[]): ReadBatch {
  const batch: ReadBatch = { accepted: [], refused: [] };
  for (const [index, value] of conversations.entries()) {
    const read = readConversation(value);
    if ('copy' in read) batch.accepted.push({ index, ...read });
    else batch.refused.push({ index, ...read });
  }
  return batch;
}

/** `outcomes` are those of the accepted conversations, in their order. */
export function toBatchResult(batch: ReadBatch, outcomes: StoreOutcome[]): BatchResult {
  const failures = batch.accepted
    .filter((_, at) => outcomes[at] === 'failed')
    .map(({ index }) => ({ index, reason: TOO_LARGE }))
    .concat(batch.refused)
    .sort((a, b) => a.index - b.index);
  return { counts: { ...countOutcomes(outcomes), failed: failures.length }, failures };
}
