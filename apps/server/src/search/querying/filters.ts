import { UNKNOWN_MODEL, type CheckedSearchRequest } from '@aforesaid/contract';
import { cleanText } from '@aforesaid/text';
import { DateTime } from 'luxon';

/** The values of `FILTERS_SQL`. Null leaves a filter off. */
export type Filters = [
  sources: string[] | null,
  models: string[] | null,
  from: Date | null,
  before: Date | null,
];

export const NO_FILTERS: Filters = [null, null, null, null];

export const isFiltered = (filters: Filters): boolean => filters.some(filter => filter !== null);

/** A condition on `conversations`, which takes a query's first four values. */
export const FILTERS_SQL = `
  ($1::text[] IS NULL OR source = ANY ($1))
  AND ($2::text[] IS NULL OR coalesce(model, '${UNKNOWN_MODEL}') = ANY ($2))
  AND ($3::timestamptz IS NULL OR created_at >= $3)
  AND ($4::timestamptz IS NULL OR created_at < $4)`;

/** The first instant, in `zone`, of the day that is `dayOffset` days after `day`. */
function getDayStart(day: string, dayOffset: number, zone: string): Date {
  const midnight = DateTime.fromISO(day, { zone: 'UTC' })
    .plus({ days: dayOffset })
    .setZone(zone, { keepLocalTime: true });
  // Where daylight saving time ends at 01:00, midnight occurs twice.
  return new Date(Math.min(...midnight.getPossibleOffsets().map(time => time.toMillis())));
}

export function toFilters({ source, model, from, to, tz }: CheckedSearchRequest): Filters {
  return [
    source.length > 0 ? source : null,
    model.length > 0 ? model.map(cleanText) : null,
    from ? getDayStart(from, 0, tz) : null,
    to ? getDayStart(to, 1, tz) : null,
  ];
}

interface Filterable {
  source: string;
  model: string | null;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
}

/** The equivalent of `FILTERS_SQL` for conversations in memory. */
export function createFilterPredicate([sources, models, from, before]: Filters): (
  conversation: Filterable
) => boolean {
  const start = from?.getTime() ?? -Infinity;
  const end = before?.getTime() ?? Infinity;
  return ({ source, model, createdAt }) =>
    createdAt >= start &&
    createdAt < end &&
    (!sources || sources.includes(source)) &&
    (!models || models.includes(model ?? UNKNOWN_MODEL));
}
