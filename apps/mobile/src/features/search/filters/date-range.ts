import { DateTime } from 'luxon';
import { formatDate, LOCALE } from '../../../lib/format';
import type { Filters } from '../search-params';

export type DateRange = Pick<Filters, 'from' | 'to'>;

export interface DatePreset extends DateRange {
  label: string;
}

export const toDay = (time: DateTime): string => time.setLocale(LOCALE).toFormat('yyyy-MM-dd');

export function datePresets(today: DateTime): DatePreset[] {
  const lastDays = (days: number): DatePreset => ({
    label: `${days} days`,
    from: toDay(today.minus({ days: days - 1 })),
    to: toDay(today),
  });
  return [
    lastDays(7),
    lastDays(30),
    { label: 'This year', from: toDay(today.startOf('year')), to: toDay(today.endOf('year')) },
  ];
}

/** Sets one end. If that passes the other end, the other is cleared. */
export function withEnd(range: DateRange, end: keyof DateRange, day?: string): DateRange {
  const { from, to }: DateRange = { ...range, [end]: day };
  return from && to && from > to ? { from: undefined, to: undefined, [end]: day } : { from, to };
}

/** As short as it can be said: "Mar 2026", "Jan – Dec 2026", "Mar 3 – 9, 2026". */
export function describeDateRange({ from, to }: DateRange): string | null {
  if (!from) return to ? `Until ${formatDate(to)}` : null;
  if (!to) return `Since ${formatDate(from)}`;
  if (from === to) return formatDate(from);

  const start = DateTime.fromISO(from, { locale: LOCALE });
  const end = DateTime.fromISO(to, { locale: LOCALE });
  const span = (first: string, last: string): string =>
    `${start.toFormat(first)} – ${end.toFormat(last)}`;
  const isOneYear = start.year === end.year;
  const isOneMonth = isOneYear && start.month === end.month;

  if (start.day === 1 && end.day === end.daysInMonth) {
    return isOneMonth ? end.toFormat('LLL y') : span(isOneYear ? 'LLL' : 'LLL y', 'LLL y');
  }
  return span(isOneYear ? 'LLL d' : 'LLL d, y', isOneMonth ? 'd, y' : 'LLL d, y');
}
