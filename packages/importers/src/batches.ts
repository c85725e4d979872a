import { LIMITS, megabytes, type ConversationInput } from '@aforesaid/contract';
import { failure } from './core/records';
import type { ReadOutcome } from './export-plan';

/** Room for what a request puts around its conversations. */
const ENVELOPE_BYTES = 100;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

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
  | { type: 'batch'; conversations: ConversationInput[]; conversationsJson: string }
  | Exclude<ReadOutcome, { type: 'conversation' }>;

// Every engine we run on has it, but React Native's types don't say so.
declare const TextEncoder: new () => {
  encodeInto(text: string, destination: Uint8Array): { written: number };
};

/** Counts UTF-8 bytes in a reused buffer, which is several times as fast as `encode`. */
function createByteCounter(): (text: string) => number {
  const encoder = new TextEncoder();
  let buffer = new Uint8Array(0);
  return text => {
    const maxBytes = text.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (buffer.length < maxBytes) buffer = new Uint8Array(maxBytes);
    return encoder.encodeInto(text, buffer).written;
  };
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
  const countBytes = createByteCounter();
  let conversations: ConversationInput[] = [];
  let itemsJson = '';
  let bytes = ENVELOPE_BYTES;
  const takeBatch = (): BatchStep => {
    const batch: BatchStep = { type: 'batch', conversations, conversationsJson: `[${itemsJson}]` };
    conversations = [];
    itemsJson = '';
    bytes = ENVELOPE_BYTES;
    return batch;
  };

  for await (const outcome of outcomes) {
    if (outcome.type !== 'conversation') {
      yield outcome;
      continue;
    }
    const json = JSON.stringify(outcome.conversation);
    const size = countBytes(json);
    if (size > (limits.bytesAlone ?? limits.bytes - ENVELOPE_BYTES)) {
      yield tooLarge(outcome.conversation, limits);
      continue;
    }
    if (conversations.length > 0 && bytes + size > limits.bytes) yield takeBatch();
    itemsJson += conversations.length > 0 ? `,${json}` : json;
    conversations.push(outcome.conversation);
    bytes += size + ','.length;
    if (conversations.length === limits.conversations || bytes >= limits.bytes) yield takeBatch();
  }
  if (conversations.length > 0) yield takeBatch();
}
