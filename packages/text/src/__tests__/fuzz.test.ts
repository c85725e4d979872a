import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cleanText, cutSnippet, findMarks, parseQuery, tokenize } from '..';

const SETTINGS = { seed: 20270107, numRuns: 1500 };
const PIECES = [
  ...'"“”-  \n\0\'\\:*&|!()<>[]`#+_.aAzZ09éßİ数据ラｶﾞ한ข้ำาकिعَש𠮷🙂½ﷺ',
  ...['\ud800', '\u0301', '\u200d', '<->', ':*', '```', '**', 'useEffect', "'; DROP TABLE x; --"],
];
const anyText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 300, size: 'max' }),
  fc.string({ unit: 'binary', maxLength: 60 }),
  fc.string({ unit: 'grapheme', maxLength: 60 })
);

function wordsOf(text) {
  const words = [];
  tokenize(text, (word, position) => (words[position] ??= word));
  return words;
}

const areOrdered = (marks, text) =>
  [-1, ...marks.flat(), text.length + 1].every((edge, i, edges) => i === 0 || edge > edges[i - 1]);

describe('any text', () => {
  it('parses as a query whose words hold nothing that SQL or tsquery would read as syntax', () => {
    fc.assert(
      fc.property(anyText, typed => {
        const { required, excluded } = parseQuery(typed);
        const words = [...required, ...excluded].flat().map(word => word.text);
        expect(words.filter(word => !/^[\p{L}\p{N}\p{M}+#⁄]{1,40}$/u.test(word))).toEqual([]);
      }),
      SETTINGS
    );
  });

  it('is found by itself, pasted as a query', () => {
    fc.assert(
      fc.property(anyText, text => {
        for (const term of parseQuery(text).required.slice(0, 3)) {
          expect(findMarks(text, { required: [term], excluded: [] })).not.toEqual([]);
        }
      }),
      SETTINGS
    );
  });

  it('has a highlight over every token that is searched for', () => {
    const asciiWords = fc.string({ unit: fc.constantFrom(...'aAbB1 \n.+#’—🙂'), size: 'medium' });
    fc.assert(
      fc.property(asciiWords, text => {
        tokenize(text, (token, _position, start) => {
          const marks = findMarks(text, parseQuery(`"${token}"`));
          const wordStart = text.slice(0, start).search(/\w*$/);
          expect(marks.some(mark => mark[0] <= start && mark[1] > wordStart)).toBe(true);
        });
      }),
      { ...SETTINGS, numRuns: 300 }
    );
  });

  it('has the same words composed and decomposed', () => {
    fc.assert(
      fc.property(anyText, text => {
        expect(wordsOf(text.normalize('NFD'))).toEqual(wordsOf(text.normalize('NFC')));
      }),
      SETTINGS
    );
  });

  it('gives a short, well-formed snippet with its marks inside it', () => {
    fc.assert(
      fc.property(anyText, fc.nat(300), (text, from) => {
        const snippet = cutSnippet(cleanText(text), parseQuery(text.slice(from, from + 8)));
        expect(snippet.text.length).toBeLessThan(240);
        expect(snippet.text.isWellFormed()).toBe(true);
        expect(areOrdered(snippet.marks, snippet.text)).toBe(true);
      }),
      SETTINGS
    );
  });
});

it.each(['[', '[a](', '*a ', ' _a', '`', '> ', '|', '\u0301', 'aB', ' ', '**`'])(
  'cuts a snippet from half a million of %j',
  piece => {
    const { text, marks } = cutSnippet(`${piece.repeat(500_000)} needle`, parseQuery('needle'));
    expect(marks.map(mark => text.slice(...mark))).toEqual(['needle']);
  }
);
