import type { IssuedToken } from '../../http-services';

/** A phone's storage, locks and keychain, in memory. */
export function createDevice() {
  const stored = new Map<string, string>();
  const queues = new Map<string, Promise<unknown>>();
  let issued: IssuedToken | null = null;

  return {
    stored,
    storage: {
      get: async (key: string) => stored.get(key) ?? null,
      set: async (key: string, value: string) => void stored.set(key, value),
      remove: async (keys: string[]) => keys.forEach(key => stored.delete(key)),
      keys: async () => [...stored.keys()],
    },
    locks: {
      hold<T>(name: string, work: () => Promise<T>) {
        const turn = (queues.get(name) ?? Promise.resolve()).then(work, work);
        queues.set(name, turn);
        return turn;
      },
    },
    refreshTokens: {
      read: async () => issued,
      write: async (next: IssuedToken) => void (issued = next),
      clear: async () => void (issued = null),
    },
    /** Resolves when the writes that were left to run in the background are done. */
    settled: () => Promise.allSettled(queues.values()),
  };
}
