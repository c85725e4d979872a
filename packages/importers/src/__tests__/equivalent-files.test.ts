import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { IMPORTER_IDS } from '..';
import { conversationsOf, outcomesOf } from './support/read';
import {
  createSampleFile,
  JSON_SAMPLE_EXPORTS,
  SAMPLE_EXPORTS,
  serializeSample,
  type SampleExport,
} from './support/sample-exports';

async function expectSameOutcomes(sample: SampleExport, text: string, chunkLengths?: number[]) {
  const expected = await outcomesOf(sample.importerId, createSampleFile(sample));
  const file = createSampleFile(sample, text, chunkLengths);
  expect(await outcomesOf(sample.importerId, file)).toEqual(expected);
}

function reverseKeys(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(reverseKeys);
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).map(([key, child]) => [key, reverseKeys(child)]);
  return Object.fromEntries(entries.reverse());
}

it('has a sample for every registered importer', () => {
  expect(new Set(SAMPLE_EXPORTS.map(sample => sample.importerId))).toEqual(new Set(IMPORTER_IDS));
});

describe.each(SAMPLE_EXPORTS)('$name', sample => {
  it('reads every conversation of the sample', async () => {
    const conversations = await conversationsOf(sample.importerId, createSampleFile(sample));
    expect(conversations).toHaveLength(sample.conversationCount);
  });

  it('gives the same outcomes for any chunk boundaries', async () => {
    const chunkLengths = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 });
    const property = fc.asyncProperty(chunkLengths, lengths =>
      expectSameOutcomes(sample, serializeSample(sample), lengths)
    );
    await fc.assert(property, { seed: 4, numRuns: 25, examples: [[[1]], [[0, 2]]] });
  });

  it('ignores a byte-order mark', async () => {
    await expectSameOutcomes(sample, `\ufeff${serializeSample(sample)}`);
  });

  it('ignores CRLF line endings', async () => {
    const text = serializeSample(sample, sample.content, '  ');
    await expectSameOutcomes(sample, text.replaceAll('\n', '\r\n'));
  });
});

describe.each(JSON_SAMPLE_EXPORTS)('$name', sample => {
  it.each(['    ', '\t'])('ignores indentation by %j', async indent => {
    await expectSameOutcomes(sample, serializeSample(sample, sample.content, indent));
  });

  it('ignores key order', async () => {
    await expectSameOutcomes(
      sample,
      serializeSample(sample, reverseKeys(sample.content) as object)
    );
  });
});
