import { expect, it } from 'vitest';
import { WordTable } from '../indexing/word-table';

it("keeps every word's id as the table grows", () => {
  const table = new WordTable();
  const words = Array.from({ length: 20_000 }, (_, index) => `${index % 2 ? 'w' : '库'}${index}`);
  for (const word of words) table.internWord(word);
  expect(words.map(word => table.internWord(word))).toEqual([...words.keys()]);
});

it('orders words by code point, as PostgreSQL does', () => {
  const table = new WordTable();
  const expected = ['a', 'ab', 'b', 'é', '﨑', '𠮷'];
  const sorted = expected
    .toReversed()
    .sort((a, b) => table.compareWords(table.internWord(a), table.internWord(b)));
  expect(sorted).toEqual(expected);
});

it('gives sort keys that never contradict the order of the words', () => {
  const table = new WordTable();
  const sortedWords = ['a', 'ab', 'abcd', 'abce', 'abcz', 'b', 'é', '﨑', '𠮷'];
  const keys = sortedWords.map(word => table.getSortKey(table.internWord(word)));
  expect(keys).toEqual(keys.toSorted((a, b) => a - b));
});
