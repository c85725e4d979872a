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

/** A condition on `conversations` or `search_shards`, which takes a query's first four values. */
export const FILTERS_SQL = `
  ($1::text[] IS NULL OR source = ANY ($1))
  AND ($2::text[] IS NULL OR coalesce(model, '${UNKNOWN_MODEL}') = ANY ($2))
  AND ($3::timestamptz IS NULL OR created_at >= $3)
  AND ($4::timestamptz IS NULL OR created_at < $4)`;

export function toFilters({ source, model, from, to, tz }: CheckedSearchRequest): Filters {
  const startOfDay = (day: string, days: number): Date =>
    DateTime.fromISO(day, { zone: tz }).plus({ days }).startOf('day').toJSDate();
  return [
    source.length > 0 ? source : null,
    model.length > 0 ? model.map(cleanText) : null,
    from ? startOfDay(from, 0) : null,
    to ? startOfDay(to, 1) : null,
  ];
}
