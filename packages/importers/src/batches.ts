import { LIMITS, megabytes, type ConversationInput } from '@aforesaid/contract';
import { failure } from './core/records';
import type { ReadOutcome } from './export-plan';

export interface BatchLimits {
  conversations: number;
  /** The size of a request's whole body. */
  bytes: number;
  /** The same, for a conversation that is too large to share a request. */
  bytesAlone: number;
}

export const IMPORT_BATCHES: BatchLimits = {
  conversations: LIMITS.batchConversations,
  bytes: LIMITS.batchBytes,
  bytesAlone: LIMITS.conversationBytes,
};

export const PUSH_BATCHES: BatchLimits = {
  conversations: LIMITS.pushConversations,
  bytes: LIMITS.pushBytes,
  bytesAlone: LIMITS.pushBytes,
};

/** A batch to send, or one conversation that won't be sent. */
export type BatchStep =
  | { type: 'batch'; conversations: ConversationInput[] }
  | Exclude<ReadOutcome, { type: 'conversation' }>;

/** Room for what a request puts around its conversations. */
const ENVELOPE_BYTES = 100;

// Every engine we run on has it, but React Native's types don't say so.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** With the comma that follows it in a list. */
function bytesAsJson(conversation: ConversationInput): number {
  return new TextEncoder().encode(JSON.stringify(conversation)).length + 1;
}

/**
 * Gathers conversations into requests, in order. Blank and failed outcomes pass through, and a
 * conversation too large for any request becomes a failed one.
 */
export async function* inBatches(
  outcomes: AsyncIterable<ReadOutcome> | Iterable<ReadOutcome>,
  limits: BatchLimits
): AsyncGenerator<BatchStep> {
  let conversations: ConversationInput[] = [];
  let bytes = ENVELOPE_BYTES;
  const takeBatch = (): BatchStep => {
    const batch: BatchStep = { type: 'batch', conversations };
    conversations = [];
    bytes = ENVELOPE_BYTES;
    return batch;
  };

  for await (const outcome of outcomes) {
    if (outcome.type !== 'conversation') {
      yield outcome;
      continue;
    }
    const size = bytesAsJson(outcome.conversation);
    if (ENVELOPE_BYTES + size > limits.bytesAlone) {
      const reason = `It is larger than the ${megabytes(limits.bytesAlone)} limit for one conversation.`;
      yield failure(outcome.conversation.title ?? '', reason);
      continue;
    }
    if (conversations.length > 0 && bytes + size > limits.bytes) yield takeBatch();
    conversations.push(outcome.conversation);
    bytes += size;
    if (conversations.length === limits.conversations || bytes >= limits.bytes) yield takeBatch();
  }
  if (conversations.length > 0) yield takeBatch();
}
