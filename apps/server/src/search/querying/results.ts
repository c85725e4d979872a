import type { SearchResult } from '@aforesaid/contract';
import { cutSnippet, type Query } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { PASSAGE_CHARACTERS, toTsquery } from '../format/passages';
import type { Match } from './matches';

/** Text on both sides of a passage, for a match at its edge. */
const MARGIN = 600;
const PREVIEW_CHARACTERS = 1200;

interface Row extends Omit<SearchResult, 'createdAt' | 'snippet'> {
  createdAt: Date;
  excerpt: string;
}

// Of a long message, only the first passage with every term ($4) is read, or else with any ($5).
const MATCHED_EXCERPT = `
  SELECT substr(content, coalesce((
    SELECT start FROM search_passages AS passage
    WHERE NOT message.search_vector @@ $4
      AND passage.conversation_id = wanted.id AND passage.ordinal = wanted.ordinal
      AND passage.search_vector @@ CASE WHEN message.search_vector @@ $5 THEN $4 ELSE $5 END
    ORDER BY passage.search_vector @@ $4 DESC, part LIMIT 1
  ), 0) - ${MARGIN}, ${PASSAGE_CHARACTERS + 2 * MARGIN})
  FROM messages AS message
  WHERE message.conversation_id = wanted.id AND message.ordinal = wanted.ordinal`;

const opening = (condition: string): string => `
  SELECT left(content, ${PREVIEW_CHARACTERS}) FROM messages
  WHERE conversation_id = wanted.id AND ${condition} ORDER BY messages.ordinal LIMIT 1`;

const RESULTS_SQL = `
  SELECT wanted.id AS "conversationId", title, source, model, created_at AS "createdAt",
         wanted.ordinal, match_count AS "matchCount",
         coalesce((${MATCHED_EXCERPT}), (${opening(`role = 'user' AND kind = 'text'`)}),
                  (${opening('true')}), '') AS excerpt
  FROM unnest($1::uuid[], $2::integer[], $3::integer[])
         WITH ORDINALITY AS wanted (id, ordinal, match_count, place),
       LATERAL (SELECT * FROM conversations WHERE id = wanted.id LIMIT 1) AS conversation
  ORDER BY place`;

export async function loadResults(
  tx: Transaction,
  matches: Match[],
  query: Query
): Promise<SearchResult[]> {
  if (matches.length === 0) return [];
  const terms = query.required.map(toTsquery);
  const { rows } = await tx.query<Row>(RESULTS_SQL, [
    matches.map(({ id }) => id),
    matches.map(({ ordinal }) => ordinal),
    matches.map(({ matchCount }) => matchCount),
    terms.join(' & ') || null,
    terms.join(' | ') || null,
  ]);
  return rows.map(({ excerpt, createdAt, ...result }) => ({
    ...result,
    createdAt: createdAt.toISOString(),
    snippet: cutSnippet(excerpt, query),
  }));
}
