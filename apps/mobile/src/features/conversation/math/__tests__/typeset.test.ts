import fc from 'fast-check';
import { expect, test } from 'vitest';
import { typeset, typesetSegments } from '../typeset';

const draw = (tex: string) => typeset(tex, { display: true });
const tagsOf = (svg: string) => Array.from(svg.matchAll(/<(\w+)/g), ([, tag]) => tag);

test('tells how far a formula hangs below the baseline', () => {
  expect(draw('x')!.depth).toBeLessThan(0.1);
  expect(draw('\\frac{a}{b}')!.depth).toBeGreaterThan(0.6);
});

test.each([
  'E = mc^2 \\tag{1} \\label{a}',
  '\\begin{align} a &= b \\\\ c &= d \\end{align}',
  '\\begin{alignat}{2} a &= b \\end{alignat}',
  '\\boxed{\\textcolor{red}{x}} \\text{ 50\\% 中文}',
])('draws %s, and again', tex => {
  expect(draw(tex)!.width).toBeGreaterThan(1);
  expect(draw(tex)).not.toBeNull();
});

test.each([
  ['x_1 + x_2 = 3', true, 1],
  ['abcdefghij + klmnopqrst = uvw', true, 3],
  ['abcdefghij + klmnopqrst = uvw', false, 1],
])('%s with canWrap=%s has %i segments', (tex, canWrap, expectedCount) => {
  expect(typesetSegments(tex, { display: false, canWrap })).toHaveLength(expectedCount);
});

test('crops a tall bracket without a nested viewport', () => {
  const tags = tagsOf(draw('\\begin{pmatrix} 1 \\\\ 2 \\\\ 3 \\\\ 4 \\end{pmatrix}')!.svg);
  expect(tags.filter(tag => tag === 'svg')).toHaveLength(1);
  expect(tags.filter(tag => tag === 'clipPath')).toHaveLength(2);
});

test.each([
  '\\frac{a',
  '\\href{https://a.test}{x}',
  '\\def\\a{\\a\\a}\\a',
  '\\DeclareMathOperator{\\sin}{cos}',
  '\\rule{9999em}{9999em}',
  '\\begin{alignat}{999999999} a \\end{alignat}',
  '\\begin{alignedat} {999999999} a \\end{alignedat}',
])('declines %s', tex => {
  expect(draw(tex)).toBeNull();
});

test('any TeX gives plain shapes or nothing', () => {
  const unit = fc.constantFrom(
    ...'x ^2 _ { } & < " 中 \\\\ \\frac \\sqrt \\left( \\right) \\text{<a>} \\cancel \\overbrace \\color{"><image>} \\hspace{-9em}'.split(
      ' '
    )
  );
  fc.assert(
    fc.property(fc.array(unit), units => {
      const { svg = '', width = 1 } = draw(units.join(' ')) ?? {};
      expect(tagsOf(svg).join(' ')).toMatch(/^(svg( (path|rect|line|text|defs|clipPath|g))*)?$/);
      expect(svg).not.toMatch(/NaN|undefined|(width|height)="-/);
      expect(width).toBeGreaterThan(0);
    }),
    { seed: 20270107, numRuns: 300 }
  );
});
