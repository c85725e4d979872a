import type { ConversationInput } from '@aforesaid/contract';
import { failure, inBatches, PUSH_BATCHES, type ReadOutcome } from '@aforesaid/importers';
import type { ChatSource } from './chat-source';
import { push, type Archive } from './push';
import { fingerprint, type SentLog } from './sent-log';
import type { Tally } from './tally';
import { counted, type Terminal } from './terminal';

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

async function send(sync: Sync, tally: Tally, batch: ConversationInput[]): Promise<void> {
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
  await sync.sentLog.add(stored);
  sync.terminal.progress(`${counted(tally.changed, 'chat')} sent so far…`);
}

function preview({ terminal }: Sync, tally: Tally, batch: ConversationInput[]): void {
  for (const { externalId, title, messages } of batch) {
    tally.note(externalId, 'to-send');
    terminal.say(`  ${title} (${counted(messages.length, 'message')})`);
  }
}

/** Sends what has changed. Each batch is logged as it arrives, so a broken-off pass resumes. */
export async function syncOnce(sync: Sync, tally: Tally): Promise<void> {
  tally.problems = [];
  for await (const step of inBatches(changedChats(sync, tally), PUSH_BATCHES)) {
    if (step.type === 'failed') tally.fail(step.title, step.reason);
    if (step.type !== 'batch') continue;
    if (sync.isDryRun) preview(sync, tally, step.conversations);
    else await send(sync, tally, step.conversations);
  }
  sync.source.settle();
}
