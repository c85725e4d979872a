import type { Locks } from '../platform';

/** A phone runs one copy of the app, so its locks can live and die with the process. */
export function createProcessLocks(): Locks {
  const lastInLine = new Map<string, Promise<unknown>>();
  return {
    async hold(name, work) {
      const turn = Promise.allSettled([lastInLine.get(name)]).then(() => work());
      lastInLine.set(name, turn);
      try {
        return await turn;
      } finally {
        if (lastInLine.get(name) === turn) lastInLine.delete(name);
      }
    },
    isHeld: async name => lastInLine.has(name),
  };
}
