import type { Source } from '@aforesaid/contract';
import type { ExportFile } from '../export-file';
import type { ExportPart, ExportPlan, ReadOutcome } from '../export-plan';
import { hasText, type Fields } from './fields';
import type { JsonElement } from './json-element';
import { splitJson } from './json-splitter';
import { checkCount } from './limits';
import { readRecord } from './records';

const SAMPLE_TITLES = 3;

export interface Ownership {
  /** Empty if the record doesn't say. */
  ownerId: string;
  title: string;
  time: number | undefined;
}

/** A source whose files hold one JSON record per conversation. */
export interface RecordFormat {
  source: Source;
  /** Undefined, or an error thrown, makes that one record a failed conversation. */
  convert(record: Fields, file: ExportFile): ReadOutcome | undefined;
  /** For files that can hold several people's chats. It gets the record without its bulky fields. */
  ownership?(outline: Fields): Ownership;
}

interface Tally {
  total: number;
  recent: Ownership[];
}

function count(tally: Tally, ownership: Ownership | undefined): void {
  tally.total++;
  if (!ownership || !hasText(ownership.title)) return;
  tally.recent = [...tally.recent, ownership]
    .sort((a, b) => (b.time ?? 0) - (a.time ?? 0))
    .slice(0, SAMPLE_TITLES);
}

async function countByOwner(
  files: ExportFile[],
  format: RecordFormat
): Promise<Map<string, Tally>> {
  const tallies = new Map<string, Tally>();
  for (const file of files) {
    for await (const element of splitJson(file.readText())) {
      const ownership = format.ownership?.(element.outline());
      const ownerId = ownership?.ownerId ?? '';
      const tally = tallies.get(ownerId) ?? { total: 0, recent: [] };
      tallies.set(ownerId, tally);
      count(tally, ownership);
      // Local chats are pushed, which has no such limit. Others stop here, not at the file's end.
      if (format.source !== 'local') checkCount(Math.max(tally.total, tallies.size));
    }
  }
  return tallies;
}

async function* readOutcomes(
  files: ExportFile[],
  format: RecordFormat,
  isWanted: (element: JsonElement) => boolean
): AsyncGenerator<ReadOutcome> {
  for (const file of files) {
    for await (const element of splitJson(file.readText())) {
      if (isWanted(element)) yield readRecord(element, record => format.convert(record, file));
    }
  }
}

function partOf(
  files: ExportFile[],
  format: RecordFormat,
  total: number,
  isWanted: (element: JsonElement) => boolean = () => true
): ExportPart {
  return { source: format.source, total, read: () => readOutcomes(files, format, isWanted) };
}

function totalOf(tallies: Map<string, Tally>): number {
  return Array.from(tallies.values()).reduce((sum, tally) => sum + tally.total, 0);
}

/** Counts the records without parsing them, as one part, whoever owns them. */
export async function planPart(files: ExportFile[], format: RecordFormat): Promise<ExportPart> {
  return partOf(files, format, totalOf(await countByOwner(files, format)));
}

/** Like `planPart`, but asks whose chats to import if the records have several owners. */
export async function planRecords(files: ExportFile[], format: RecordFormat): Promise<ExportPlan> {
  const tallies = await countByOwner(files, format);
  const owners = Array.from(tallies)
    .filter(([id]) => id !== '')
    .sort(([, a], [, b]) => b.total - a.total);
  if (owners.length <= 1)
    return { type: 'ready', parts: [partOf(files, format, totalOf(tallies))] };

  // A record that names no owner goes with whoever is chosen, so that none is dropped unseen.
  const unowned = tallies.get('')?.total ?? 0;
  const ownerOf = (element: JsonElement): string =>
    format.ownership?.(element.outline()).ownerId ?? '';
  return {
    type: 'choose-owner',
    owners: owners.map(([id, { total, recent }]) => ({
      id,
      sampleTitles: recent.map(({ title }) => title),
      part: partOf(files, format, total + unowned, element => [id, ''].includes(ownerOf(element))),
    })),
  };
}
