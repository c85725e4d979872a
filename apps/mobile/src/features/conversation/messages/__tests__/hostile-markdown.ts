import fc from 'fast-check';

const FRAGMENTS = [
  ...'*_`~[]()<>!|#$\\&-=:{}^ \n\t\r',
  ...[
    '**',
    '~~',
    '```',
    '\n\n',
    '> ',
    '- ',
    '1. ',
    '- [ ] ',
    '    ',
    '|-|',
    '](',
    '![',
    '<a ',
    '<!--',
  ],
  ...[
    '$$',
    '\\(',
    '\\)',
    '\\[',
    '\\]',
    '\\frac',
    '\\sqrt{',
    '\\left(',
    '&#',
    '[a]: ',
    'a@',
    'www.',
  ],
  ...[
    'https://a.test/',
    '[__proto__]',
    '```js\n',
    '```constructor\n',
    'fox',
    ' fox ',
    'x',
    '中',
    'ع',
    '😀',
  ],
];

const phrase = (maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), minLength: 1, maxLength, size: 'max' });

/** Jumbled syntax, and short runs of it repeated, which is what makes a parser slow or deep. */
export const hostileMarkdown = fc.oneof(
  phrase(200),
  fc
    .tuple(phrase(3), phrase(6), phrase(3), fc.constantFrom(30, 300, 2000))
    .map(
      ([opening, middle, closing, times]) => opening.repeat(times) + middle + closing.repeat(times)
    )
);

export const KNOWN_HOSTILE = [
  `${'>'.repeat(20_000)} fox`,
  `${'- '.repeat(10_000)}fox`,
  `${'> 1. '.repeat(5000)}fox`,
  `${'*a **a '.repeat(280)}fox${' a** a*'.repeat(280)}`,
  `${'*'.repeat(1990)}fox${'*'.repeat(1990)}`,
  `${'!['.repeat(600)}fox${'](a)'.repeat(600)}`,
  `${'|a'.repeat(900)}\n${'|-'.repeat(900)}\n${'fox\n'.repeat(70)}`,
  `$${'{'.repeat(900)}x^2${'}'.repeat(900)}$ fox`,
  Array.from({ length: 300 }, (_, depth) => `${'  '.repeat(depth)}- fox`).join('\n'),
];
