import { expandIsoTime } from '@aforesaid/contract';
import memoizeOne from 'memoize-one';

const UTC_TIME_WITH_FRACTION = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3,}Z$/;
const MILLISECONDS_END = '2000-01-01T00:00:00.000'.length;
const HOUR_END = '2000-01-01T00'.length;
const HOUR_MS = 3_600_000;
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

/** `toISOString` is slow, and consecutive messages tend to share their hour. */
const formatHour = memoizeOne((epochHour: number): string =>
  new Date(epochHour * HOUR_MS).toISOString().slice(0, HOUR_END)
);

function padDigits(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

function formatIsoTime(millis: number): string {
  const hour = formatHour(Math.floor(millis / HOUR_MS));
  const minute = padDigits(Math.floor(millis / 60_000) % 60, 2);
  const second = padDigits(Math.floor(millis / 1000) % 60, 2);
  // `join` gives a flat string. V8's fast JSON.stringify gives up on a concatenated one.
  return [hour, minute, `${second}.${padDigits(millis % 1000, 3)}Z`].join(':');
}

/** What `toMillis` reads, in one form whose text order is time order. */
export function toIsoTime(value: unknown): string | undefined {
  const millis = toMillis(value);
  return millis === undefined ? undefined : formatIsoTime(millis);
}
