import { z } from 'zod';
import { sourceSchema, timeSchema } from './conversation';
import { LIMITS } from './limits';
import type { Source } from './source';

/** The parameters of `GET /search`. Without `q` it lists the most recent conversations. */
export interface SearchRequest {
  q?: string;
  source?: Source[];
  /** Model names, with `UNKNOWN_MODEL` for conversations that have none. */
  model?: string[];
  /** Calendar days (YYYY-MM-DD) in the IANA zone `tz`, both included. */
  from?: string;
  to?: string;
  tz?: string;
  cursor?: string;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Forms and scripts send a parameter with no value to mean that it isn't set. */
const blankAsUnset = (value: unknown): unknown =>
  typeof value === 'string' ? value.trim() || undefined : value;

const asList = (value: unknown): unknown[] => [value ?? []].flat().filter(item => item !== '');

export const timeZoneSchema = z.preprocess(
  blankAsUnset,
  z.string().refine(isTimeZone, 'Name a time zone like Europe/Berlin.').default('UTC')
);

const daySchema = z.preprocess(
  blankAsUnset,
  z.iso.date('Write dates as YYYY-MM-DD, like 2026-03-31.').optional()
);

/** Checks a `SearchRequest`, or the same as query parameters. */
export const searchRequestSchema = z
  .object({
    q: z
      .string()
      .trim()
      .refine(
        typed => [...typed].length <= LIMITS.queryCharacters,
        `Search for ${LIMITS.queryCharacters} characters or fewer.`
      )
      .default(''),
    source: z.preprocess(asList, z.array(sourceSchema)).default([]),
    model: z.preprocess(asList, z.array(z.string())).default([]),
    from: daySchema,
    to: daySchema,
    tz: timeZoneSchema,
    cursor: z.preprocess(blankAsUnset, z.string().optional()),
  })
  .refine(({ from, to }) => !from || !to || from <= to, 'The date range ends before it starts.');
export type CheckedSearchRequest = z.infer<typeof searchRequestSchema>;

export const snippetSchema = z.object({
  text: z.string(),
  /** Ranges of `text` to highlight, in UTF-16 code units, the end excluded. */
  marks: z.array(z.tuple([z.int(), z.int()])),
});
export type Snippet = z.infer<typeof snippetSchema>;

export const searchResultSchema = z.object({
  conversationId: z.uuid(),
  title: z.string(),
  source: sourceSchema,
  model: z.string().nullable(),
  createdAt: timeSchema,
  /** The best message; null without a query, or when only the title matches. */
  ordinal: z.int().nullable(),
  snippet: snippetSchema,
  /** The messages that hold every term or, if there are none, those that hold any. */
  matchCount: z.int(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchPageSchema = z.object({
  results: z.array(searchResultSchema),
  nextCursor: z.string().nullable(),
  /** Null where an exact count would be slow. */
  total: z.int().nullable(),
  /** A near spelling of the whole query that has matches, offered when the query has none. */
  suggestion: z.string().nullable(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;
