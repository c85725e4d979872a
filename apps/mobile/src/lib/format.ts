import { UNKNOWN_MODEL } from '@aforesaid/contract';
import { DateTime, Info } from 'luxon';

// The interface is in English, and luxon formats English without the Intl parts that Hermes lacks.
export const LOCALE = 'en-US';

const counts = new Intl.NumberFormat(LOCALE);
const MONTH_NAMES = Info.months('short', { locale: LOCALE });
const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

/** "1,204" */
export function formatCount(count: number): string {
  return counts.format(count);
}

/** "1 match", "3 matches" */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** "48.2 MB" */
export function formatBytes(bytes: number): string {
  if (bytes < 1024) return countOf(bytes, 'byte');
  const power = Math.floor(Math.log2(bytes) / 10);
  return `${(bytes / 1024 ** power).toFixed(1)} ${BYTE_UNITS[power - 1]}`;
}

/** "Mar 12, 2026", in the device's time zone. */
export function formatDate(iso: string): string {
  return DateTime.fromISO(iso, { locale: LOCALE }).toFormat('LLL d, y');
}

/** "Mar 12" in the current year, otherwise "Mar 12, 2026". */
export function formatShortDate(isoTimestamp: string): string {
  // Every search result calls this, and luxon's parser and formatter would take half of a card's render time.
  const date = new Date(isoTimestamp);
  const isCurrentYear = date.getFullYear() === new Date().getFullYear();
  const monthAndDay = `${MONTH_NAMES[date.getMonth()]} ${date.getDate()}`;
  return isCurrentYear ? monthAndDay : `${monthAndDay}, ${date.getFullYear()}`;
}

export function formatModel(model: string | null): string {
  return model ?? UNKNOWN_MODEL;
}

/** The device's IANA time zone. */
export function deviceTimeZone(): string {
  return DateTime.now().zoneName;
}
