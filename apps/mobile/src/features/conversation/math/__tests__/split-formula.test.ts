import { expect, test } from 'vitest';
import { splitFormula } from '../split-formula';

test('splits after top-level operators', () => {
  expect(splitFormula('\\frac{a+b}{c} \\approx x_1 x_2 + 3')).toEqual([
    '\\frac{a+b}{c} \\approx{}',
    ' x_1 x_2 +{}',
    ' 3',
  ]);
});

test.each([
  '\\left( alpha + beta \\right)',
  '\\begin{matrix} a + b & c \\end{matrix}',
  '\\mathrm{Na}^+ x',
  'alpha + beta \\over gamma + delta',
  '\\sqrt[n + 1]{x}',
  'alpha beta \\, gamma',
])('does not split %s', tex => {
  expect(splitFormula(tex)).toEqual([tex]);
});
