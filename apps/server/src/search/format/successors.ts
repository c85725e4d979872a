import type { QueryWord } from '@aforesaid/text';
import { hashPrefix } from './dictionary';

/*
 * Each posting has a 16-bit Bloom filter of the words that follow its word in that text. It rules
 * most texts out of a phrase search before any message is read.
 */
const FILTER_BITS = 16;
const HEAD_LENGTH = 3;

function getPrefixBit(word: string, length: number): number {
  return 1 << ((hashPrefix(word, length) >>> (4 * length)) % FILTER_BITS);
}

/** The bits that `word` sets in the filter of the word before it. */
export function getSuccessorMask({ text, prefix }: Pick<QueryWord, 'text' | 'prefix'>): number {
  const isHeadKnown = !prefix || [...text].length >= HEAD_LENGTH;
  return getPrefixBit(text, 1) | (isHeadKnown ? getPrefixBit(text, HEAD_LENGTH) : 0);
}
