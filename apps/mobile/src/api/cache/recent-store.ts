import { z } from 'zod';
import type { UserStorage, Writer } from './device-data';

export interface Bounds {
  entries: number;
  totalBytes: number;
  entryBytes: number;
}

/** Keeps the most recently saved values that fit its bounds. */
export interface RecentStore<T> {
  /** Newest first. */
  keys(): Promise<string[]>;
  get(key: string): Promise<T | null>;
  /** Waits `delayMs` before serializing `value`. Later changes still apply after it. */
  put(key: string, value: T, delayMs?: number): Promise<void>;
  /** Replaces values, keeping their order. Returning the same value writes nothing. */
  update(change: (value: T) => T, isConcerned?: (key: string) => boolean): Promise<void>;
  remove(isUnwanted: (key: string) => boolean): Promise<void>;
}

const indexSchema = z.array(z.object({ key: z.string(), bytes: z.int() }));
type Index = z.infer<typeof indexSchema>;

// Hermes has this, but React Native's types leave it out.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };
const byteLength = (text: string): number => new TextEncoder().encode(text).length;

function newestWithin(bounds: Bounds, index: Index): Index {
  let totalBytes = 0;
  return index
    .filter(entry => entry.bytes <= bounds.entryBytes)
    .slice(0, bounds.entries)
    .filter(entry => (totalBytes += entry.bytes) <= bounds.totalBytes);
}

export function createRecentStore<T>(
  storage: UserStorage,
  name: string,
  schema: z.ZodType<T>,
  bounds: Bounds
): RecentStore<T> {
  const slotOf = (key: string): string => `${name}/${key}`;
  const readIndex = async (): Promise<Index> => (await storage.read(name, indexSchema)) ?? [];
  const get = (key: string): Promise<T | null> => storage.read(slotOf(key), schema);

  // Values go before the index drops them and come after it lists them, so a crash orphans none.
  async function writeIndex(writer: Writer, before: Index, after: Index): Promise<void> {
    const dropped = before.filter(({ key }) => !after.some(entry => entry.key === key));
    if (dropped.length > 0) await writer.remove(dropped.map(({ key }) => slotOf(key)));
    await writer.set(name, JSON.stringify(after));
  }

  async function write(writer: Writer, key: string, value: T, position: number): Promise<void> {
    const json = JSON.stringify(value);
    const before = await readIndex();
    const wanted = before.filter(entry => entry.key !== key);
    wanted.splice(position, 0, { key, bytes: byteLength(json) });
    const after = newestWithin(bounds, wanted);
    await writeIndex(writer, before, after);
    if (after.some(entry => entry.key === key)) await writer.set(slotOf(key), json);
  }

  return {
    keys: async () => (await readIndex()).map(entry => entry.key),
    get,

    put(key, value, delayMs = 0) {
      const delay = new Promise<void>(resolve => setTimeout(resolve, delayMs));
      return storage.change(async writer => {
        await delay;
        await write(writer, key, value, 0);
      });
    },

    update: (change, isConcerned = () => true) =>
      storage.change(async writer => {
        for (const [position, { key }] of (await readIndex()).entries()) {
          const value = isConcerned(key) ? await get(key) : null;
          if (value === null) continue;
          const changed = change(value);
          if (changed !== value) await write(writer, key, changed, position);
        }
      }),

    remove: isUnwanted =>
      storage.change(async writer => {
        const before = await readIndex();
        const after = before.filter(entry => !isUnwanted(entry.key));
        await writeIndex(writer, before, after);
      }),
  };
}
