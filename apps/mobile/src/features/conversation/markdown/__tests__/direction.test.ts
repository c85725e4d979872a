import { expect, test } from 'vitest';
import { addDirectionMarks } from '../direction';
import { textOf } from '../spans';

test.each([
  ['Python هي لغة\nJava أيضا', true, '\u200fPython هي لغة\n\u200fJava أيضا'],
  ['שלום means peace', false, '\u200eשלום means peace'],
  ['git status\ngit log', false, 'git status\ngit log'],
])('adds the direction marks that %j needs', (text, isRtl, expected) => {
  expect(textOf(addDirectionMarks([{ text }], isRtl))).toBe(expected);
});

test('does not alter TeX', () => {
  const formula = { text: 'a\n+ b', math: 'inline' } as const;
  expect(addDirectionMarks([formula], true)).toContainEqual(formula);
});
