import { blobFile } from '@aforesaid/blob-file';
import { conversationInputSchema } from '@aforesaid/contract';
import { expect } from 'vitest';
import type { TestFile } from '../../../../../test/fixtures';
import { ExportRefusal, planImport } from '../..';
import type { ExportFile, ExportPart, ImporterId } from '../..';

export * from '../../../../../test/fixtures';

type Input = TestFile | ExportFile;

export function toExportFile(input: Input): ExportFile {
  return 'buffer' in input ? blobFile(input.name, new Blob([input.buffer])) : input;
}

/** A loose file that arrives in pieces of these lengths, taken round and round. */
export function fileInPieces(name: string, text: string, lengths: number[]): ExportFile {
  const size = Buffer.byteLength(text);
  return {
    path: name,
    size,
    storedSize: size,
    async *readText() {
      for (let at = 0, turn = 0; at < text.length; turn++) {
        yield text.slice(at, (at += lengths[turn % lengths.length]!));
      }
    },
    listZip: () => Promise.reject(new Error('Not a zip')),
  };
}

export async function collect<T>(items: AsyncIterable<T>): Promise<T[]> {
  const all = [];
  for await (const item of items) all.push(item);
  return all;
}

/** Also holds the part to its promises: the exact total, and conversations the server accepts. */
export async function readPart(part: ExportPart) {
  const outcomes = await collect(part.read());
  expect(outcomes).toHaveLength(part.total);
  for (const outcome of outcomes) {
    if (outcome.type === 'conversation') conversationInputSchema.parse(outcome.conversation);
  }
  return outcomes;
}

export async function partsOf(importerId: ImporterId, input: Input) {
  const plan = await planImport(importerId, toExportFile(input));
  return plan.type === 'ready' ? plan.parts : plan.owners.map(owner => owner.part);
}

export async function outcomesOf(importerId: ImporterId, input: Input) {
  const outcomes = [];
  for (const part of await partsOf(importerId, input)) outcomes.push(await readPart(part));
  return outcomes.flat();
}

export async function conversationsOf(importerId: ImporterId, input: Input) {
  const outcomes = await outcomesOf(importerId, input);
  return outcomes.flatMap(outcome => (outcome.type === 'conversation' ? outcome.conversation : []));
}

export async function refusalOf(importerId: ImporterId, input: Input) {
  const result = await planImport(importerId, toExportFile(input)).catch(error => error);
  expect(result).toBeInstanceOf(ExportRefusal);
  return { message: result.message as string, advice: result.advice as string | undefined };
}
