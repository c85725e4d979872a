import type { SearchResult } from '@aforesaid/contract';
import { cutSnippet, type Query } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { PASSAGE_CHARACTERS, toTsquery } from '../format/passages';
import type { Match } from './matches';

/** Text on both sides of a passage, for a match at its edge. */
const MARGIN = 600;
const PREVIEW_CHARACTERS = 1200;
/** PostgreSQL reads the next chunk of results while the snippets of one are being cut. */
const CHUNK_SIZE = 10;

interface Row extends Omit<SearchResult, 'createdAt' | 'snippet'> {
  createdAt: Date;
  excerpt: string;
}

const MAX_RANKED_PASSAGES = 50;

// Of a long message, only one passage is read: the one where the terms ($4) are closest together
// or, if none contains them all, the first with any ($5).
const PASSAGE_START_SQL = `
  WITH passage AS NOT MATERIALIZED (
    SELECT 0 AS start, message.search_vector
    UNION ALL
    (SELECT start, search_vector FROM search_passages
     WHERE conversation_id = target.id AND ordinal = target.ordinal ORDER BY part)
  )
  SELECT coalesce(
    (SELECT start
     FROM (SELECT * FROM passage WHERE search_vector @@ $4::tsquery LIMIT $6) AS complete
     ORDER BY ts_rank_cd(search_vector, $4) DESC, start LIMIT 1),
    (SELECT start FROM passage WHERE search_vector @@ $5::tsquery LIMIT 1),
    0)`;

const MATCH_EXCERPT_SQL = `
  SELECT CASE WHEN octet_length(content) <= ${PASSAGE_CHARACTERS} THEN content
              ELSE substr(content, (${PASSAGE_START_SQL}) - ${MARGIN}, ${PASSAGE_CHARACTERS + 2 * MARGIN})
         END
  FROM messages AS message WHERE conversation_id = target.id AND ordinal = target.ordinal`;

const buildPreviewSql = (condition: string): string => `
  SELECT left(content, ${PREVIEW_CHARACTERS}) FROM messages
  WHERE conversation_id = target.id AND ${condition} ORDER BY messages.ordinal LIMIT 1`;

const RESULTS_SQL = `
  SELECT target.id AS "conversationId", title, source, model, created_at AS "createdAt",
         target.ordinal, match_count AS "matchCount",
         coalesce((${MATCH_EXCERPT_SQL}), (${buildPreviewSql(`role = 'user' AND kind = 'text'`)}),
                  (${buildPreviewSql('true')}), '') AS excerpt
  FROM unnest($1::uuid[], $2::integer[], $3::integer[])
         WITH ORDINALITY AS target (id, ordinal, match_count, position),
       LATERAL (SELECT * FROM conversations WHERE id = target.id LIMIT 1) AS conversation
  ORDER BY position`;

async function loadChunk(tx: Transaction, matches: Match[], query: Query): Promise<SearchResult[]> {
  const terms = query.required.map(toTsquery);
  const { rows } = await tx.query<Row>({
    name: 'search-results',
    text: RESULTS_SQL,
    values: [
      matches.map(({ id }) => id),
      matches.map(({ ordinal }) => ordinal),
      matches.map(({ matchCount }) => matchCount),
      terms.join(' & ') || null,
      terms.join(' | ') || null,
      terms.length > 1 ? MAX_RANKED_PASSAGES : 1,
    ],
  });
  return rows.map(row => ({
    conversationId: row.conversationId,
    title: row.title,
    source: row.source,
    model: row.model,
    createdAt: row.createdAt.toISOString(),
    ordinal: row.ordinal,
    matchCount: row.matchCount,
    snippet: cutSnippet(row.excerpt, query),
  }));
}

export async function loadResults(
  tx: Transaction,
  matches: Match[],
  query: Query
): Promise<SearchResult[]> {
  const chunks: Promise<SearchResult[]>[] = [];
  for (let start = 0; start < matches.length; start += CHUNK_SIZE) {
    chunks.push(loadChunk(tx, matches.slice(start, start + CHUNK_SIZE), query));
  }
  return (await Promise.all(chunks)).flat();
}
