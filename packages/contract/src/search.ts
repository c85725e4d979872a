import { z } from 'zod';
import { sourceSchema, timeSchema } from './conversation';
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
  /** How many messages match. */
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
