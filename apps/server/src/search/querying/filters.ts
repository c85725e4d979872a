import { UNKNOWN_MODEL, type CheckedSearchRequest } from '@aforesaid/contract';
import { cleanText } from '@aforesaid/text';
import { DateTime } from 'luxon';
import type { Segment, SegmentDocument } from '../storage/segment-cache';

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

/** The equivalent of `FILTERS_SQL` for the documents of a segment. */
export function filterDocuments(
  { source, documents, creationTimes }: Segment,
  [sources, models, from, before]: Filters
): SegmentDocument[] {
  if (sources && !sources.some(expected => expected === source)) return [];
  if (!models && !from && !before) return documents;

  const start = from?.getTime() ?? -Infinity;
  const end = before?.getTime() ?? Infinity;
  return documents.filter((document, index) => {
    const time = creationTimes[index] ?? 0;
    return (
      time >= start && time < end && (!models || models.includes(document.model ?? UNKNOWN_MODEL))
    );
  });
}
