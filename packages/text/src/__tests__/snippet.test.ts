import { describe, expect, it } from 'vitest';
import { cutSnippet, findMarks, parseQuery } from '..';

const bracket = ({ text, marks }) =>
  marks.reduceRight(
    (shown, [start, end]) =>
      `${shown.slice(0, start)}[${shown.slice(start, end)}]${shown.slice(end)}`,
    text
  );
const snippet = (markdown, typed = '') => bracket(cutSnippet(markdown, parseQuery(typed)));

describe('findMarks', () => {
  it.each([
    ['🙂 Café or cafeteria', 'cafe', '🙂 [Café] or [cafeteria]'],
    ['useEffect, useState', 'effect', 'use[Effect], useState'],
    ['a b, b a, a-b', '"a b"', '[a b], b a, [a-b]'],
    ['学习数据库索引', '数据库', '学习[数据库]索引'],
    ['学习数据库索引', '库', '学习数据[库]索引'],
    ['C++ and C#', 'c++ -"and"', '[C++] and C#'],
    ['one two three', '"one two" "two three"', '[one two three]'],
  ])('marks %s for %s', (text, typed, expected) => {
    expect(bracket({ text, marks: findMarks(text, parseQuery(typed)) })).toBe(expected);
  });
});

describe('cutSnippet', () => {
  const filler = 'and so on '.repeat(60);

  it('shows where the words lie closest together', () => {
    const shown = snippet(
      `regex ${filler} lookahead ${filler} a regex lookahead ${filler}`,
      'lookahead regex'
    );
    expect(shown).toMatch(/^…(and|so|on) .{20,55} a \[regex\] \[lookahead\] .* (and|so|on)…$/);
  });

  it('gives the opening when nothing is sought', () => {
    expect(snippet(`Hello\n\nthere ${filler}`)).toMatch(/^Hello there and .{180,200}…$/);
  });

  it.each([
    ['## Steps\n\n- **Boil** the *water*\n> and _wait_\n\n---', 'Steps Boil the water and wait'],
    ['See [the guide](https://a.dev/x_(y)) and **`run()`**', 'See the guide and run()'],
    ['| a | b |\n|---|:-:|\n| 1 | 2 |', 'a · b 1 · 2'],
    ['```py\n# note\nf(*a, **b)\n```\n`*x*` is 2*3*4', '# note f(*a, **b) *x* is 2*3*4'],
    ['It costs $O(n^2)$ or \\(n\\):\n$$\nx = 1\n$$', 'It costs O(n^2) or n: x = 1'],
    ['From $5 to $10, in $HOME/$USER', 'From $5 to $10, in $HOME/$USER'],
    ['__init__ and snake_case_name', '__init__ and snake_case_name'],
  ])('drops the markup of %j', (markdown, expected) => {
    expect(snippet(markdown)).toBe(expected);
  });

  it("keeps a link's address, without markup, when the match is in it", () => {
    expect(snippet('**See** [this](https://example.com)', 'example')).toBe(
      'See this (https://[example].com)'
    );
  });

  it("keeps a code fence's language, without the fence, when it is the match", () => {
    expect(snippet('Run:\n```python\nprint(1)\n```', 'python')).toBe('Run: [python] print(1)');
  });
});
