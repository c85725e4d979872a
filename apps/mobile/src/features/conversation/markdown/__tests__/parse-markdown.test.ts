import { parseQuery } from '@aforesaid/text';
import { describe, expect, test } from 'vitest';
import { Marker } from '../marker';
import { parseMarkdown } from '../parse-markdown';
import { parseTyped } from '../parse-typed';
import { outline } from './outline';

const parse = (source: string, query = '') => parseMarkdown(source, new Marker(parseQuery(query)));
const read = (source: string, query = '') => outline(parse(source, query));

test.each([
  ['## A *b*\n\nc\nd\n\n---', [{ h2: 'A ‹italic|b›' }, 'c\nd', 'rule']],
  ['Title\n=====', [{ h1: 'Title' }]],
  [
    '3. a\n   - b\n4. c',
    [
      [
        ['3.', 'a', [['◦', 'b']]],
        ['4.', 'c'],
      ],
    ],
  ],
  [
    '- [x] a\n- [ ] b',
    [
      [
        [true, 'a'],
        [false, 'b'],
      ],
    ],
  ],
  [
    '- [x] a\n\n- [ ] b',
    [
      [
        [true, 'a'],
        [false, 'b'],
      ],
    ],
  ],
  ['> **a `b`**', [{ quote: ['‹bold|a ›‹bold code|b›'] }]],
  ['```js title=a.js\nb &amp; c\n```', [{ js: 'b &amp; c' }]],
  ['|a|\n|-|\n|b<br>c|', [{ table: [['‹bold|a›'], ['b\nc']] }]],
  ['R&amp;D &#38;lt; \\* a&b', ['R&D &lt; * a&b']],
  ['3~5 and 7~9, ~~no~~', ['3~5 and 7~9, ‹struck|no›']],
  ['**注意：**这个', ['‹bold|注意：›这个']],
  ['[note]: kept', ['[note]: kept']],
])('reads %j', (source, expected) => {
  expect(read(source)).toEqual(expected);
});

describe('untrusted markup', () => {
  test('HTML stays text, and the Markdown inside it is still read', () => {
    expect(read('<script>\n**a**\n</script> <img src=x>')).toEqual([
      '<script>\n‹bold|a›\n</script> <img src=x>',
    ]);
  });

  test.each(['https://a.test/b?c=1&d', 'HTTP://a.test', 'mailto:a@b.test'])(
    '%s is a link',
    href => {
      expect(read(`[a](${href})`)).toEqual([`‹${href}|a›`]);
    }
  );

  test.each([
    'javascript:alert(1)',
    '&#106;avascript:a',
    'data:text/html,a',
    'file:///a',
    '/app',
    '//a.test',
    'sandbox:/a.csv',
  ])('%s is not', href => {
    expect(read(`[a](${href})`)).toEqual(['a']);
  });

  test('an image is only named', () => {
    expect(read('![cat](https://a.test/c.png)')).toEqual(['‹https://a.test/c.png|[Image: cat]›']);
  });
});

describe('maths', () => {
  test.each([
    ['so $x_1 * y_1 * z$.', ['so ‹inline|x_1 * y_1 * z›.']],
    [
      '$a$, $2xy$, $dx$, $n + 1$ and $5$',
      ['‹inline|a›, ‹inline|2xy›, ‹inline|dx›, ‹inline|n + 1› and ‹inline|5›'],
    ],
    ['let $ x $ be $ \\pi $', ['let ‹inline|x› be ‹inline|\\pi›']],
    ['the $n$th, H$_2$O', ['the ‹inline|n›th, H‹inline|_2›O']],
    ['$[0, 1)$ or $(0, 1]$', ['‹inline|[0, 1)› or ‹inline|(0, 1]›']],
    ['设$x$为', ['设‹inline|x›为']],
    ['\\( f(x) \\) and \\[y = 1\\]', ['‹inline|f(x)› and ‹display|y = 1›']],
    ['*see $a^*$ here*', ['‹italic|see ›‹italic inline|a^*›‹italic| here›']],
    ['$5 buys $x$ of them', ['$5 buys ‹inline|x› of them']],
    ['$c = \\$5$', ['‹inline|c = \\$5›']],
    ['Then:\n\\[\na\n=\n- b\n\\]\nDone', ['Then:', { math: 'a\n=\n- b' }, 'Done']],
    ['$$\na \\\\[2pt]\n\nb\n$$', [{ math: 'a \\\\[2pt]\n\nb' }]],
    ['$$ax + by$$', [{ math: 'ax + by' }]],
    ['1. So\n   $$x^2$$', [[['1.', 'So', { math: 'x^2' }]]]],
  ])('finds it in %j', (source, expected) => {
    expect(read(source)).toEqual(expected);
  });

  test.each([
    'from $5 to $10',
    '$5-$10, or $5/$10',
    '5$ or 10$, 5$/10$',
    '$5 (in US$)',
    '$5 in US$.',
    '$20k (A$)',
    'US$5 and A$ 7',
    'x = $5 + y = $6',
    '$20,000, and 30$ more',
    '价格是$5，另一个是6$。',
    'rated $$ to $$$, or $ or $$',
    'set $HOME/$USER and ${a}/${b}',
    '$user_id=$other_id',
  ])('leaves %j alone', source => {
    expect(read(source)).toEqual([source]);
  });

  test('leaves code, bold prices and escaped brackets alone', () => {
    expect(read('`$a$` **$5** or **6$** \\[1\\] \\[my\\_file\\]')).toEqual([
      '‹code|$a$› ‹bold|$5› or ‹bold|6$› [1] [my_file]',
    ]);
  });
});

describe('matches', () => {
  test('are numbered in reading order through every kind of block', () => {
    expect(
      read('# fox\n- fox\n\n```\nfox()\n```\n|a|\n|-|\n|fox|\n\n$\\text{fox}^2$', 'fox')
    ).toEqual([
      { h1: '‹mark0|fox›' },
      [['•', '‹mark1|fox›']],
      { code: '‹mark2|fox›()' },
      { table: [['‹bold|a›'], ['‹mark3|fox›']] },
      '‹inline mark4|\\text{fox}^2›',
    ]);
  });

  test('are merged when query words are adjacent', () => {
    expect(read('red fox, fox', 'red fox')).toEqual(['‹mark0|red fox›, ‹mark1|fox›']);
  });

  test('cross inline markup', () => {
    expect(read('a **red** `fox` ran', '"red fox"')).toEqual([
      'a ‹bold mark0|red›‹mark0| ›‹code mark0|fox› ran',
    ]);
  });

  test('count once in a formula, which is highlighted whole', () => {
    expect(read('$x + x$ and x', 'x')).toEqual(['‹inline mark0|x + x› and ‹mark1|x›']);
  });
});

test.each([
  ['Python هي لغة سهلة', true],
  ['- שלום עולם', true],
  ['The word שלום means peace', false],
])('tells the direction of %j', (source, isRtl) => {
  expect(parse(source)).toMatchObject([{ isRtl }]);
});

test('typed text keeps its characters, apart from backticks', () => {
  const typed = '# a __b__ `c` (https://a.test/d).\n  *e*\n```py\nf\n```\n';
  expect(outline(parseTyped(typed, new Marker(parseQuery(''))))).toEqual([
    '# a __b__ ‹code|c› (‹https://a.test/d|https://a.test/d›).\n  *e*',
    { py: 'f' },
  ]);
});
