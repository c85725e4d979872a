import pLimit, { type LimitFunction } from 'p-limit';

export interface Shares {
  perUser: number;
  total: number;
}

export type FairQueue = <T>(userId: string, task: () => Promise<T>) => Promise<T>;

/** Runs tasks a few at a time. A user's backlog waits in a line of its own, not ahead of others. */
export function createFairQueue({ perUser, total }: Shares): FairQueue {
  const limitTotal = pLimit(total);
  const lines = new Map<string, { limit: LimitFunction; tasks: number }>();

  return async (userId, task) => {
    const line = lines.get(userId) ?? { limit: pLimit(perUser), tasks: 0 };
    lines.set(userId, line);
    line.tasks += 1;
    try {
      return await line.limit(() => limitTotal(task));
    } finally {
      line.tasks -= 1;
      if (line.tasks === 0) lines.delete(userId);
    }
  };
}
