import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ExportRefusal, IMPORTER_IDS, type ExportFile, type ImporterId } from '..';
import { MARKUP_FRAGMENTS } from './support/markup-fragments';
import { outcomesOf, zipFile, type TestFile } from './support/read';
import {
  createSampleFile,
  JSON_SAMPLE_EXPORTS,
  SAMPLE_EXPORTS,
  serializeSample,
} from './support/sample-exports';

const SETTINGS = { seed: 7, numRuns: 150 };
/** The reason that `convertRecord` gives when an adapter throws. */
const EXCEPTION_REASON = "It couldn't be read.";

const markup = fc.string({ unit: fc.constantFrom(...MARKUP_FRAGMENTS), maxLength: 12 });
const replacementValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  markup,
  fc.constantFrom(undefined, '__proto__', 'constructor', 'n1', 'm1', -1, 1e308, { toString: 1 })
);
const position = fc.noBias(fc.nat(1_000_000));

/** `outcomesOf` itself asserts that the count matches the plan and that the schema accepts each. */
async function expectRefusalOrOutcomes(importerId: ImporterId, file: ExportFile | TestFile) {
  const outcomes = await outcomesOf(importerId, file).catch(error => {
    if (error instanceof ExportRefusal) return [];
    throw error;
  });
  expect(outcomes).not.toContainEqual(expect.objectContaining({ reason: EXCEPTION_REASON }));
}

function listProperties(value: unknown): [parent: Record<string, unknown>, key: string][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [[value, key], ...listProperties(child)]);
}

describe.each(JSON_SAMPLE_EXPORTS)('$name', sample => {
  it('refuses or reads a file whose values are replaced or removed', async () => {
    const edits = fc.array(fc.tuple(position, replacementValue), { minLength: 1, maxLength: 8 });
    const property = fc.asyncProperty(edits, replacements => {
      const content = JSON.parse(JSON.stringify(sample.content));
      const properties = listProperties(content);
      for (const [index, value] of replacements) {
        const [parent, key] = properties[index % properties.length]!;
        parent[key] = value;
      }
      const file = createSampleFile(sample, serializeSample(sample, content));
      return expectRefusalOrOutcomes(sample.importerId, file);
    });
    await fc.assert(property, SETTINGS);
  });
});

describe.each(SAMPLE_EXPORTS)('$name', sample => {
  const text = serializeSample(sample);

  it('refuses or reads a file with a range of text replaced', async () => {
    const property = fc.asyncProperty(position, fc.nat(300), markup, (index, length, inserted) => {
      const start = index % text.length;
      const edited = text.slice(0, start) + inserted + text.slice(start + length);
      return expectRefusalOrOutcomes(sample.importerId, createSampleFile(sample, edited));
    });
    await fc.assert(property, SETTINGS);
  });

  it('refuses or reads a zip with one corrupted byte', async () => {
    const zip = await zipFile('export.zip', { ...sample.siblings, [sample.path]: text });
    const property = fc.asyncProperty(position, fc.nat(255), (index, byte) => {
      const buffer = Buffer.from(zip.buffer);
      buffer[index % buffer.length] = byte;
      return expectRefusalOrOutcomes(sample.importerId, { ...zip, buffer });
    });
    await fc.assert(property, { ...SETTINGS, numRuns: 20 });
  });

  it.each(IMPORTER_IDS.filter(id => id !== sample.importerId))(
    'is refused by the %s importer',
    async importerId => {
      await expect(outcomesOf(importerId, createSampleFile(sample))).rejects.toThrow(ExportRefusal);
    }
  );
});

describe.each(JSON_SAMPLE_EXPORTS.filter(sample => sample.conversationCount === 3))(
  '$name',
  sample => {
    it('counts a record of invalid JSON as failed, and reads the other two', async () => {
      const records = (sample.content as unknown[]).with(1, { broken: true });
      const text = serializeSample(sample, records).replace('"broken":true', '"broken":tru');
      const outcomes = await outcomesOf(sample.importerId, createSampleFile(sample, text));
      const types = outcomes.map(outcome => outcome.type);
      expect(types.sort()).toEqual(['conversation', 'conversation', 'failed']);
    });
  }
);
