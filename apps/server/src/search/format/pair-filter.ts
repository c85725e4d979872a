import { leading, type QueryWord } from '@aforesaid/text';
import { hashWord, scramble } from './shards';

/**
 * A Bloom filter of adjacent words, which rules most conversations out of a phrase search before
 * any message is read. Each pair enters twice: whole, and with only the head of its second word,
 * for phrases that end in a prefix.
 */
const HEAD_CHARACTERS = 3;
const BITS_PER_ENTRY = 6;
const PROBES_PER_ENTRY = 3;

export const hashHead = (word: string): number => hashWord(`${leading(word, HEAD_CHARACTERS)}*`);

/** The filter entry for a word followed by another, or by a head, from their hashes. */
export const pairEntry = (first: number, second: number): number =>
  scramble(Math.imul(first, 31) + second);

const probe = (entry: number, turn: number): number => scramble(entry + turn);

export function buildPairFilter(entries: number[]): Buffer {
  const filter = Buffer.alloc(Math.ceil((entries.length * BITS_PER_ENTRY + 1) / 8));
  for (const entry of entries) {
    for (let turn = 0; turn < PROBES_PER_ENTRY; turn++) {
      const bit = probe(entry, turn) % (filter.length * 8);
      filter[bit >>> 3] = (filter[bit >>> 3] ?? 0) | (1 << (bit & 7));
    }
  }
  return filter;
}

/** The bits, modulo a filter's size, that are all set if `next` ever follows `word`. */
export function pairProbes(word: QueryWord, next: QueryWord): number[] {
  const knowsHead = !next.prefix || [...next.text].length >= HEAD_CHARACTERS;
  const seconds = [
    ...(next.prefix ? [] : [hashWord(next.text)]),
    ...(knowsHead ? [hashHead(next.text)] : []),
  ];
  return seconds
    .map(second => pairEntry(hashWord(word.text), second))
    .flatMap(entry => Array.from({ length: PROBES_PER_ENTRY }, (_, turn) => probe(entry, turn)));
}
