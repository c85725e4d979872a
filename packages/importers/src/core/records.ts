import { shortenTitle } from '@aforesaid/contract';
import { cleanText } from '@aforesaid/text';
import type { ExportFile } from '../export-file';
import type { ReadOutcome } from '../export-plan';
import { DamagedExport, unlessDamaged } from './damage';
import { asFields, firstText, isFields, type Fields } from './fields';
import { detectSyntax } from './files';
import type { JsonElement } from './json-element';
import { splitJson } from './json-splitter';

const RECORDS_SAMPLED = 50;

export type Failure = Extract<ReadOutcome, { type: 'failed' }>;

/** Turns one record into an outcome. Undefined means that it isn't of the expected shape. */
export type ConvertRecord = (record: Fields) => ReadOutcome | undefined;

export function failure(title: string, reason: string): Failure {
  return { type: 'failed', title: cleanText(shortenTitle(title)) || 'Untitled', reason };
}

/**
 * Whether one of the file's first records passes `test`; false too for a file that isn't JSON.
 * Rejects with `DamagedExport` for JSON that is too broken to tell.
 */
export async function holdsRecords(
  file: ExportFile,
  test: (record: Fields) => boolean
): Promise<boolean> {
  if ((await detectSyntax(file)) !== 'json') return false;
  const faults: string[] = [];
  let sampled = 0;
  for await (const element of splitJson(file.readText())) {
    const record = element.parse();
    if (isFields(record) && test(record)) return true;
    if (record === undefined) faults.push(unreadable(element).reason);
    if (++sampled === RECORDS_SAMPLED) break;
  }
  if (sampled > 0 && faults.length === sampled) {
    throw new DamagedExport(`Its first conversation can't be read. ${faults[0]}`);
  }
  return false;
}

/** The object that a small file such as a manifest holds. Empty if it holds none, or is damaged. */
export async function readObject(file: ExportFile): Promise<Fields> {
  const elements = splitJson(file.readText());
  const first = await unlessDamaged(elements.next());
  await elements.return(undefined);
  return asFields(first?.done === false && first.value.parse());
}

/** The failure for an element that can't be parsed. */
export function unreadable(element: JsonElement): Failure {
  return failure(element.guessTitle(), element.fault ?? "It isn't valid JSON.");
}

/** Never throws: a record that `convert` rejects or throws on is one failed conversation. */
export function convertRecord(record: unknown, convert: ConvertRecord): ReadOutcome {
  const { title, name } = asFields(record);
  try {
    const outcome = isFields(record) ? convert(record) : undefined;
    return outcome ?? failure(firstText(title, name), "It isn't a conversation in any known form.");
  } catch {
    return failure(firstText(title, name), "It couldn't be read.");
  }
}

/** Parses `element` and converts it. Never throws. */
export function readRecord(element: JsonElement, convert: ConvertRecord): ReadOutcome {
  const record = element.parse();
  return record === undefined ? unreadable(element) : convertRecord(record, convert);
}
