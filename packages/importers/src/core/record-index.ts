import type { ExportFile } from '../export-file';
import { hasText, type Fields } from './fields';
import type { JsonElement, JsonSpan } from './json-element';
import { readJsonSpans } from './json-spans';
import { splitJson } from './json-splitter';
import { checkCount } from './limits';
import { readTexts } from './prefetch';

const SAMPLE_TITLE_COUNT = 3;
/** Bounds the index's memory for the files that may exceed one import: a team's, or a local one. */
const MAX_INDEXED_RECORDS = 200_000;

export const NO_OWNER = '';

export interface Ownership {
  /** NO_OWNER if the record doesn't name one. */
  ownerId: string;
  title: string;
  time: number | undefined;
}

export interface IndexOptions {
  /** Whether each owner's records must fit in one import. */
  hasImportLimit: boolean;
  /** Receives the result of `JsonElement.parseOutline`. */
  getOwnership?(outline: Fields): Ownership;
}

export interface OwnerSummary {
  recordCount: number;
  newestRecords: Ownership[];
}

/** The result of the counting pass. */
export interface RecordIndex {
  recordCount: number;
  owners: Map<string, OwnerSummary>;
  recordsByFile: Map<ExportFile, { span: JsonSpan; ownerId: string }[]>;
}

function addToSummary(summary: OwnerSummary, ownership: Ownership | undefined): void {
  summary.recordCount++;
  if (!ownership || !hasText(ownership.title)) return;
  summary.newestRecords = [...summary.newestRecords, ownership]
    .sort((a, b) => (b.time ?? 0) - (a.time ?? 0))
    .slice(0, SAMPLE_TITLE_COUNT);
}

/** Locates and counts the records of `files`. It stops as soon as a count exceeds its limit. */
export async function indexRecords(
  files: ExportFile[],
  { hasImportLimit, getOwnership }: IndexOptions
): Promise<RecordIndex> {
  const index: RecordIndex = { recordCount: 0, owners: new Map(), recordsByFile: new Map() };
  for await (const { file, chunks } of readTexts(files)) {
    const records = [];
    for await (const element of splitJson(chunks)) {
      const ownership = getOwnership?.(element.parseOutline());
      const ownerId = ownership?.ownerId ?? NO_OWNER;
      const summary = index.owners.get(ownerId) ?? { recordCount: 0, newestRecords: [] };
      index.owners.set(ownerId, summary);
      addToSummary(summary, ownership);
      records.push({ span: element.getSpan(), ownerId });
      if (hasImportLimit) checkCount(Math.max(summary.recordCount, index.owners.size));
      checkCount(++index.recordCount, MAX_INDEXED_RECORDS);
    }
    index.recordsByFile.set(file, records);
  }
  return index;
}

/** Reads the indexed records in file order: all of them, or those whose owner is in `ownerIds`. */
export async function* readIndexedRecords(
  index: RecordIndex,
  ownerIds?: string[]
): AsyncGenerator<{ file: ExportFile; element: JsonElement }> {
  for await (const { file, chunks } of readTexts([...index.recordsByFile.keys()])) {
    const spans = (index.recordsByFile.get(file) ?? [])
      .filter(({ ownerId }) => !ownerIds || ownerIds.includes(ownerId))
      .map(({ span }) => span);
    for await (const element of readJsonSpans(chunks, spans)) yield { file, element };
  }
}
