import { DateTime } from 'luxon';
import { LOCALE } from '../../lib/format';

export interface Month {
  /** "March 2026" */
  name: string;
  /** "Mar 2026" */
  shortName: string;
  days: { from: string; to: string };
}

/** Reads a YYYY-MM month. */
export function describeMonth(month: string): Month {
  const start = DateTime.fromISO(month, { locale: LOCALE, zone: 'utc' });
  return {
    name: start.toFormat('LLLL y'),
    shortName: start.toFormat('LLL y'),
    days: { from: `${month}-01`, to: `${month}-${start.daysInMonth}` },
  };
}
