import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { collect, fileInPieces } from '../../__tests__/support/read';
import { CUT_SHORT, DAMAGED, splitJson } from '..';

const elementsOf = (text: string, lengths = [65_536]) =>
  collect(splitJson(fileInPieces('file', text, lengths).readText()));
const valuesOf = async (text: string, lengths?: number[]) =>
  (await elementsOf(text, lengths)).map(element => element.parse());

const awkwardText = fc.string({ unit: fc.constantFrom(...'"\\{}[],: \na😀'), maxLength: 12 });
const { value, record } = fc.letrec(tie => ({
  value: fc.oneof(
    { maxDepth: 3 },
    awkwardText,
    fc.integer(),
    fc.constantFrom(null, true),
    fc.array(tie('value'), { maxLength: 3 }),
    tie('record')
  ),
  record: fc.dictionary(awkwardText, tie('value'), { maxKeys: 3 }),
}));
const pieceLengths = fc.array(fc.nat(20), { maxLength: 5 }).map(lengths => [...lengths, 1]);

describe('splitJson', () => {
  it('agrees with JSON.parse on any list, wherever the text is cut', async () => {
    const property = fc.asyncProperty(
      fc.array(value),
      fc.constantFrom(0, 2),
      fc.boolean(),
      pieceLengths,
      async (list, indent, isWrapped, lengths) => {
        const whole = isWrapped ? { before: [1], conversations: list, after: { a: [']'] } } : list;
        expect(await valuesOf(JSON.stringify(whole, null, indent), lengths)).toEqual(list);
      }
    );
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('reads JSON Lines, and so a lone object', async () => {
    const property = fc.asyncProperty(fc.array(record), pieceLengths, async (records, lengths) => {
      const text = `\ufeff${records.map(each => JSON.stringify(each)).join('\r\n')}\r\n`;
      expect(await valuesOf(text, lengths)).toEqual(records);
    });
    await fc.assert(property, { seed: 2, numRuns: 200 });
  });

  it('unwraps only an outermost "conversations" list', async () => {
    const nested = { folder: { conversations: [1] }, 'my "conversations': [2] };
    expect(await valuesOf(JSON.stringify(nested))).toEqual([nested]);
    expect(await valuesOf('[{"conversations":[1]}]')).toEqual([{ conversations: [1] }]);
  });

  it('notices a file that is cut short at any point', async () => {
    const text = '{"conversations":[{"a":"x\\"y"},12,"z",[3]],"b":1}';
    for (let length = 1; length < text.length; length++) {
      await expect(valuesOf(text.slice(0, length))).rejects.toThrow(CUT_SHORT);
    }
  });

  it('refuses text that is no JSON, before or after the records', async () => {
    await expect(valuesOf('<html>')).rejects.toThrow(DAMAGED);
    await expect(valuesOf('[{}]]')).rejects.toThrow(DAMAGED);
  });

  it('goes on after a broken record, and can still name it', async () => {
    const [broken, next] = await elementsOf('[{"title":"Caf\\u00e9","time":NaN},{"a":1}]');
    expect([broken!.parse(), broken!.guessTitle()]).toEqual([undefined, 'Café']);
    expect(next!.parse()).toEqual({ a: 1 });
  });

  it('parses an outline with null for each large value', async () => {
    const bulk = Array(200).fill({ name: 'inner' });
    const text = JSON.stringify([
      0,
      { first: bulk, account: { id: 7 }, last: { bulk }, name: 'n' },
    ]);
    for (const length of [1, 7, 100_000]) {
      const [, element] = await elementsOf(text, [length]);
      expect(element!.parseOutline()).toEqual({
        first: null,
        account: { id: 7 },
        last: null,
        name: 'n',
      });
    }
  });
});
