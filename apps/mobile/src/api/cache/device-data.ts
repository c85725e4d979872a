import type { z } from 'zod';
import type { KeyValueStore, Locks } from '../../platform/platform';
import { parseJson } from '../parse-json';

export type Writer = Pick<KeyValueStore, 'set' | 'remove'>;

/**
 * One user's corner of the device's storage. It holds only copies and conveniences, so storage
 * that is full or damaged reads as empty and fails nothing. Keys name their format's version.
 */
export interface UserStorage {
  read<T>(key: string, schema: z.ZodType<T>): Promise<T | null>;
  /** Runs one change at a time across all tabs, and none once the user has left. */
  change(work: (writer: Writer) => Promise<void>): Promise<void>;
}

export interface DeviceData {
  of(userId: string): UserStorage;
  /** Erases what everyone else left on this device; with null, what anyone left. */
  keepOnly(userId: string | null): Promise<void>;
}

const ROOT = 'user/';
const folderOf = (userId: string): string => `${ROOT}${userId}/`;

export function createDeviceData(storage: KeyValueStore, locks: Pick<Locks, 'hold'>): DeviceData {
  let ownerId: string | null = null;

  const exclusively = (work: () => Promise<void>): Promise<void> =>
    locks.hold('user-data', work).catch(() => undefined);

  return {
    of(userId) {
      const inFolder = (key: string): string => folderOf(userId) + key;
      const writer: Writer = {
        set: (key, value) => storage.set(inFolder(key), value),
        remove: keys => storage.remove(keys.map(inFolder)),
      };
      return {
        read: async (key, schema) =>
          parseJson(await storage.get(inFolder(key)).catch(() => null), schema),
        change: work =>
          exclusively(async () => {
            if (ownerId === userId) await work(writer);
          }),
      };
    },

    keepOnly(userId) {
      ownerId = userId;
      const isOthers = (key: string): boolean =>
        key.startsWith(ROOT) && !(userId && key.startsWith(folderOf(userId)));
      return exclusively(async () => storage.remove((await storage.keys()).filter(isOthers)));
    },
  };
}
