import { leading, type QueryWord } from '@aforesaid/text';

const SHARD_COUNT = 32;
/** Words that share this many leading characters share a shard, so a prefix is one range in it. */
export const SHARD_KEY_LENGTH = 2;
const MAX_CHARACTER = '\u{10ffff}';

/**
 * Hashes the first `length` code points of `text` to 30 bits, by FNV-1a and MurmurHash3's
 * finalizer. Stored rows depend on it.
 */
export function hashPrefix(text: string, length: number): number {
  let hash = 0x811c9dc5;
  for (let index = 0, count = 0; index < text.length && count < length; count++) {
    const codePoint = text.codePointAt(index) ?? 0;
    hash = Math.imul(hash ^ codePoint, 0x01000193);
    index += codePoint > 0xffff ? 2 : 1;
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 2;
}

export function getShard(word: string): number {
  return hashPrefix(word, SHARD_KEY_LENGTH) % SHARD_COUNT;
}

/** A one-character prefix spans every shard, so it has a dictionary entry of its own: "k*". */
export function getInitialEntry(word: string): string {
  return `${leading(word, 1)}*`;
}

export type WordRange = [shard: number, exclusiveStart: string, inclusiveEnd: string];

/** The range of dictionary entries that match `word`. */
export function getWordRange(word: Pick<QueryWord, 'text' | 'prefix'>): WordRange {
  const isInitial = word.prefix && word.text === leading(word.text, 1);
  const text = isInitial ? getInitialEntry(word.text) : word.text;
  const predecessor = text.replace(/.$/u, last =>
    String.fromCodePoint((last.codePointAt(0) ?? 1) - 1)
  );
  return [getShard(text), predecessor + MAX_CHARACTER, word.prefix ? text + MAX_CHARACTER : text];
}
