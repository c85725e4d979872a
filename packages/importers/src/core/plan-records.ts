import { shortenTitle, type Source } from '@aforesaid/contract';
import type { ExportFile } from '../export-file';
import type { ExportPart, ExportPlan, ReadOutcome } from '../export-plan';
import type { Fields } from './fields';
import {
  indexRecords,
  NO_OWNER,
  readIndexedRecords,
  type Ownership,
  type RecordIndex,
} from './record-index';
import { readRecord } from './records';

/** A source whose files hold one JSON record per conversation. */
export interface RecordFormat {
  source: Source;
  /** Returning undefined, or throwing, makes that one record a failed conversation. */
  convert(record: Fields, file: ExportFile): ReadOutcome | undefined;
  /** For files that can hold several people's chats. Large values are null in `outline`. */
  ownership?(outline: Fields): Ownership;
}

function indexFormat(files: ExportFile[], format: RecordFormat): Promise<RecordIndex> {
  // Local chats are pushed, and pushes have no total limit.
  const hasImportLimit = format.source !== 'local';
  return indexRecords(files, { hasImportLimit, getOwnership: format.ownership });
}

function createPart(index: RecordIndex, format: RecordFormat, ownerIds?: string[]): ExportPart {
  const total = ownerIds
    ? ownerIds.reduce((sum, id) => sum + (index.owners.get(id)?.recordCount ?? 0), 0)
    : index.recordCount;

  async function* readOutcomes(): AsyncGenerator<ReadOutcome> {
    for await (const { file, element } of readIndexedRecords(index, ownerIds)) {
      yield readRecord(element, record => format.convert(record, file));
    }
  }
  return { source: format.source, total, read: readOutcomes };
}

/** Counts the records without parsing them, as one part, whoever owns them. */
export async function planPart(files: ExportFile[], format: RecordFormat): Promise<ExportPart> {
  return createPart(await indexFormat(files, format), format);
}

/** Like `planPart`, but asks whose chats to import if the records have several owners. */
export async function planRecords(files: ExportFile[], format: RecordFormat): Promise<ExportPlan> {
  const index = await indexFormat(files, format);
  const owners = Array.from(index.owners)
    .filter(([id]) => id !== NO_OWNER)
    .sort(([, a], [, b]) => b.recordCount - a.recordCount);
  if (owners.length <= 1) return { type: 'ready', parts: [createPart(index, format)] };

  return {
    type: 'choose-owner',
    owners: owners.map(([id, { newestRecords }]) => ({
      id,
      sampleTitles: newestRecords.map(({ title }) => shortenTitle(title)),
      // A record without an owner goes with whoever is chosen, so that none is dropped silently.
      part: createPart(index, format, [id, NO_OWNER]),
    })),
  };
}
