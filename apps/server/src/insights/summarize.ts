import type { Insights, ModelCount, Source } from '@aforesaid/contract';
import { DateTime } from 'luxon';

/** The conversations that share a source and a model. */
export interface Group {
  source: Source;
  model: string | null;
  conversations: number;
  messages: number;
}

export interface Month {
  /** YYYY-MM. */
  month: string;
  start: Date;
  /** The next month's start. */
  end: Date;
}

const MONTHS_SHOWN = 12;
const MODELS_SHOWN = 10;

/** If a DST change repeats midnight on the 1st, the month starts at the earlier instant. */
function getMonthStart(time: DateTime): Date {
  const instants = time.startOf('month').getPossibleOffsets();
  return new Date(Math.min(...instants.map(instant => instant.toMillis())));
}

/** Oldest first, ending with the month that contains `now` in `timeZone`. */
export function listRecentMonths(timeZone: string, now: Date): Month[] {
  const current = DateTime.fromJSDate(now, { zone: timeZone });
  return Array.from({ length: MONTHS_SHOWN }, (_, monthsAgo) => {
    const time = current.minus({ months: monthsAgo });
    return {
      month: time.toFormat('yyyy-MM', { locale: 'en' }),
      start: getMonthStart(time),
      end: getMonthStart(time.plus({ months: 1 })),
    };
  }).reverse();
}

/** Largest first, then by name, with the nameless last. */
function rank<T extends string | null>(
  groups: Group[],
  nameOf: (group: Group) => T
): [T, number][] {
  const counts = new Map<T, number>();
  for (const group of groups) {
    counts.set(nameOf(group), (counts.get(nameOf(group)) ?? 0) + group.conversations);
  }
  const byName = (a: T, b: T): number => (b === null || (a !== null && a < b) ? -1 : 1);
  return [...counts].sort(([a, aCount], [b, bCount]) => bCount - aCount || byName(a, b));
}

export function rankModels(groups: Group[]): ModelCount[] {
  return rank(groups, ({ model }) => model).map(([model, count]) => ({ model, count }));
}

export function summarize(groups: Group[], months: Insights['months']): Insights {
  return {
    totals: {
      conversations: groups.reduce((sum, group) => sum + group.conversations, 0),
      messages: groups.reduce((sum, group) => sum + group.messages, 0),
    },
    months,
    sources: rank(groups, ({ source }) => source).map(([source, count]) => ({ source, count })),
    models: rankModels(groups).slice(0, MODELS_SHOWN),
  };
}
