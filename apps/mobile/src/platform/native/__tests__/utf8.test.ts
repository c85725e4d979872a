import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeUtf8 } from '../utf8';
import { textOf } from './support/text-of';

const EDGE_BYTES = [
  0x25, 0x80, 0x8f, 0x90, 0x9f, 0xa0, 0xbf, 0xc0, 0xc2, 0xe0, 0xed, 0xf0, 0xf4, 0xf5,
];

const part = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 4 }).map(text => Buffer.from(text)),
  fc.constantFrom('\ufeff', '%41', '+').map(text => Buffer.from(text)),
  fc.array(fc.constantFrom(...EDGE_BYTES), { maxLength: 4 }).map(bytes => Buffer.from(bytes))
);

async function* inChunks(bytes: Buffer, length: number) {
  for (let at = 0; at < bytes.length; at += length) yield bytes.toString('latin1', at, at + length);
}

it('decodes any bytes, cut anywhere, exactly as TextDecoder does', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(part), fc.integer({ min: 1, max: 12 }), async (parts, length) => {
      const bytes = Buffer.concat(parts);
      expect(await textOf(decodeUtf8(inChunks(bytes, length)))).toBe(
        new TextDecoder().decode(bytes)
      );
    }),
    { seed: 8, numRuns: 3000 }
  );
});
