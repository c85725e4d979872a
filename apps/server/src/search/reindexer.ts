import { setTimeout as delay } from 'node:timers/promises';
import { ApiError } from '@aforesaid/contract';
import type { Services } from '../services';
import { rebuildOutdatedSegments } from './storage/segments';

const WAIT_TIMEOUT_MS = 8000;
const STEP_OPTIONS = { access: 'exclusive', lane: 'import', timeoutMs: 120_000 } as const;

export class OutdatedIndexError extends ApiError {
  constructor() {
    super(503, 'reindexing', 'Search is being updated for this archive. Try again in a minute.');
  }
}

/** Starts or joins the user's re-index. After `WAIT_TIMEOUT_MS` it continues in the background. */
export type Reindexer = (userId: string) => Promise<void>;

/** Row-level security keeps the server from listing users, so each is re-indexed on first search. */
export function createReindexer({ db, log }: Services): Reindexer {
  const jobs = new Map<string, Promise<void>>();

  async function runJob(userId: string): Promise<void> {
    try {
      let rebuiltCount: number;
      do {
        rebuiltCount = await db.asUser(userId, rebuildOutdatedSegments, STEP_OPTIONS);
      } while (rebuiltCount > 0);
    } catch (err) {
      log.warn({ err }, 're-index interrupted; the next search resumes it');
    } finally {
      jobs.delete(userId);
    }
  }

  return userId => {
    const job = jobs.get(userId) ?? runJob(userId);
    jobs.set(userId, job);
    return Promise.race([job, delay(WAIT_TIMEOUT_MS, undefined, { ref: false })]);
  };
}
