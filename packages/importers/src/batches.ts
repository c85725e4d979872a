import { LIMITS, megabytes, type ConversationInput } from '@aforesaid/contract';
import { failure } from './core/records';
import type { ReadOutcome } from './export-plan';

/** Room for what a request puts around its conversations. */
const ENVELOPE_BYTES = 100;

export interface BatchLimits {
  conversations: number;
  /** The size of a request's whole body. */
  bytes: number;
  /** The size of the largest conversation, if one that passes `bytes` may travel alone. */
  bytesAlone?: number;
}

export const IMPORT_BATCHES: BatchLimits = {
  conversations: LIMITS.batchConversations,
  bytes: LIMITS.batchBytes,
  bytesAlone: LIMITS.conversationBytes,
};

export const PUSH_BATCHES: BatchLimits = {
  conversations: LIMITS.pushConversations,
  bytes: LIMITS.pushBytes,
};

/** A batch to send, or one conversation that won't be sent. */
export type BatchStep =
  | { type: 'batch'; conversations: ConversationInput[] }
  | Exclude<ReadOutcome, { type: 'conversation' }>;

// Every engine we run on has it, but React Native's types don't say so.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

function bytesAsJson(conversation: ConversationInput): number {
  return new TextEncoder().encode(JSON.stringify(conversation)).length;
}

function tooLarge({ title }: ConversationInput, limits: BatchLimits): BatchStep {
  const limit = megabytes(limits.bytesAlone ?? limits.bytes);
  return failure(title ?? '', `It is larger than the ${limit} limit for one conversation.`);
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
    if (size > (limits.bytesAlone ?? limits.bytes - ENVELOPE_BYTES)) {
      yield tooLarge(outcome.conversation, limits);
      continue;
    }
    if (conversations.length > 0 && bytes + size > limits.bytes) yield takeBatch();
    conversations.push(outcome.conversation);
    bytes += size + ','.length;
    if (conversations.length === limits.conversations || bytes >= limits.bytes) yield takeBatch();
  }
  if (conversations.length > 0) yield takeBatch();
}
