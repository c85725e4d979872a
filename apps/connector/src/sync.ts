import type { ConversationInput } from '@aforesaid/contract';
import {
  failure,
  inBatches,
  PUSH_BATCHES,
  type BatchStep,
  type ReadOutcome,
} from '@aforesaid/importers';
import type { ChatSource } from './chat-source';
import { push, type Archive } from './push';
import { fingerprint, type SentLog } from './sent-log';
import type { Tally } from './tally';
import { counted, type Terminal } from './terminal';

/** Overlaps reading the next batch with the server's indexing and its database writes. */
const PUSH_CONCURRENCY = 3;

export interface Sync {
  source: ChatSource;
  archive: Archive;
  sentLog: SentLog;
  terminal: Terminal;
  isDryRun: boolean;
}

async function* changedChats({ source, sentLog }: Sync, tally: Tally): AsyncGenerator<ReadOutcome> {
  const met = new Map<string, string>();
  for await (const outcome of source.read()) {
    if (outcome.type !== 'conversation') {
      yield outcome;
      continue;
    }
    const { externalId, title } = outcome.conversation;
    const print = fingerprint(outcome.conversation);
    const twin = met.get(externalId);
    if (twin) {
      if (twin !== print) yield failure(title ?? '', `A different chat has its id, ${externalId}.`);
      continue;
    }
    met.set(externalId, print);
    if (sentLog.fingerprintOf(externalId) === print) tally.note(externalId, 'unchanged');
    else yield outcome;
  }
}

async function sendBatch(sync: Sync, tally: Tally, batch: ConversationInput[]): Promise<void> {
  const stored: ConversationInput[] = [];
  for (const delivery of await push(sync.archive, batch)) {
    const { conversation } = delivery;
    if (delivery.status === 'failed') {
      tally.fail(conversation.title ?? '', delivery.reason);
    } else {
      tally.note(conversation.externalId, delivery.status);
      stored.push(conversation);
    }
  }
  sync.sentLog.add(stored);
  sync.terminal.progress(`${counted(tally.changed, 'chat')} sent so far…`);
}

function previewBatch({ terminal }: Sync, tally: Tally, batch: ConversationInput[]): void {
  for (const { externalId, title, messages } of batch) {
    tally.note(externalId, 'to-send');
    terminal.say(`  ${title} (${counted(messages.length, 'message')})`);
  }
}

async function processSteps(
  sync: Sync,
  tally: Tally,
  steps: AsyncIterable<BatchStep>
): Promise<void> {
  for await (const step of steps) {
    if (step.type === 'failed') tally.fail(step.title, step.reason);
    if (step.type !== 'batch') continue;
    if (sync.isDryRun) previewBatch(sync, tally, step.conversations);
    else await sendBatch(sync, tally, step.conversations);
  }
}

/** Sends the changed chats. Each stored batch is recorded at once, so an interrupted run resumes. */
export async function syncChanges(sync: Sync, tally: Tally): Promise<void> {
  tally.problems = [];
  // The workers share one generator. A worker that throws closes it, which stops the others.
  const steps = inBatches(changedChats(sync, tally), PUSH_BATCHES);
  const workers = Array.from({ length: PUSH_CONCURRENCY }, () => processSteps(sync, tally, steps));
  // Requests in flight must be recorded before an error is rethrown, or a retry would repeat them.
  for (const result of await Promise.allSettled(workers)) {
    if (result.status === 'rejected') throw result.reason;
  }
  sync.source.settle();
}
