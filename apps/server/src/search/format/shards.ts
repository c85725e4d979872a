import { leading } from '@aforesaid/text';

/** More shards make a look-up read fewer pages, and make imports and deletes write more rows. */
export const SHARD_COUNT = 32;
/** Words that share this many opening characters share a shard, so a prefix is one range in it. */
export const SHARD_KEY_CHARACTERS = 2;

/** FNV-1a. Stored rows depend on it. */
export function hashWord(word: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < word.length; index++) {
    hash = Math.imul(hash ^ word.charCodeAt(index), 0x01000193);
  }
  return scramble(hash);
}

/** Spreads each bit of a hash over all 30 of the result, which V8 holds without boxing. */
export function scramble(hash: number): number {
  const once = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return (twice ^ (twice >>> 16)) >>> 2;
}

export function shardOf(word: string): number {
  return hashWord(leading(word, SHARD_KEY_CHARACTERS)) % SHARD_COUNT;
}

/** A one-character prefix spans every shard, so it is stored as a word of its own: "k*". */
export function initialOf(word: string): string {
  return `${leading(word, 1)}*`;
}
