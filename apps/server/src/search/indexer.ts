import { availableParallelism } from 'node:os';
import type { ConversationText } from '@aforesaid/text';
import { Piscina } from 'piscina';
import type { ConversationIndex } from './indexing/index-conversations';

export type { ConversationIndex };

// Threads start when there is work, and idle ones don't keep the process alive.
const pool = new Piscina<ConversationText[], ConversationIndex[]>({
  filename: new URL('./index-worker.js', import.meta.url).href,
  minThreads: 0,
  // At least two, so that one huge conversation doesn't hold up everyone's imports.
  maxThreads: Math.max(2, Math.floor(availableParallelism() / 2)),
  idleTimeout: 60_000,
});

/** Tokenizes conversations away from the event loop, where it would stall other requests. */
export async function buildIndexes(texts: ConversationText[]): Promise<ConversationIndex[]> {
  return texts.length === 0 ? [] : pool.run(texts);
}
