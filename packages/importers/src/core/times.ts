import { expandIsoTime } from '@aforesaid/contract';

const UTC_TIME_WITH_FRACTION = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3,}Z$/;
const MILLISECONDS_END = '2000-01-01T00:00:00.000'.length;
const EPOCH_NUMBER = /^\d{9,19}(\.\d+)?$/;

/** As seconds this is the year 5138; as milliseconds, 1973. */
const FIRST_MILLISECONDS = 1e11;
const LAST_MILLISECONDS = FIRST_MILLISECONDS * 1000;

function fromEpoch(epoch: number): number {
  if (!Number.isFinite(epoch)) return NaN;
  let millis = epoch < FIRST_MILLISECONDS ? epoch * 1000 : epoch;
  while (millis >= LAST_MILLISECONDS) millis /= 1000;
  return Math.round(millis);
}

function parseTimeText(text: string): number {
  // Nearly every exported time takes this branch, which is several times as fast as the last.
  if (UTC_TIME_WITH_FRACTION.test(text)) return Date.parse(`${text.slice(0, MILLISECONDS_END)}Z`);
  if (EPOCH_NUMBER.test(text)) return fromEpoch(Number(text));
  return Date.parse(expandIsoTime(text) ?? '');
}

/** Reads ISO 8601 (UTC unless it says otherwise) and epoch seconds down to nanoseconds. */
export function toMillis(value: unknown): number | undefined {
  if (typeof value !== 'number' && typeof value !== 'string') return undefined;
  const millis = typeof value === 'number' ? fromEpoch(value) : parseTimeText(value.trim());
  return millis > 0 && millis < LAST_MILLISECONDS ? millis : undefined;
}

/** What `toMillis` reads, in one form whose text order is time order. */
export function toIsoTime(value: unknown): string | undefined {
  const millis = toMillis(value);
  return millis === undefined ? undefined : new Date(millis).toISOString();
}
