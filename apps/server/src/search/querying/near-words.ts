import { leading } from '@aforesaid/text';
import { onlyRow, type Transaction } from '../../db/database';
import { SHARD_KEY_CHARACTERS } from '../format/shards';
import { editDistance } from './edit-distance';
import { FILTERS_SQL, type Filters } from './filters';
import { BY_SHARD_SQL, rangeOf } from './scan';

const TWO_SLIPS_FROM_LENGTH = 7;
/** A slip in a word's opening moves it to any shard, and all shards are too much to read. */
const CONVERSATIONS_READ_WHOLE = 150;

const WORDS_SQL = `
  SELECT coalesce(string_agg(word, ' ' ORDER BY uses DESC, word), '') AS words FROM (
    SELECT word, count(*) AS uses FROM (
      SELECT unnest(words[width_bucket($6, words) + 1:width_bucket($7, words)]) AS word
      FROM search_shards WHERE shard = $5 AND ${BY_SHARD_SQL} AND ${FILTERS_SQL}
      UNION ALL
      SELECT unnest(words)
      FROM (SELECT id FROM conversations WHERE ${FILTERS_SQL}
            ORDER BY created_at DESC LIMIT ${CONVERSATIONS_READ_WHOLE}) AS recent,
           LATERAL (SELECT words FROM search_shards WHERE conversation_id = id OFFSET 0) AS shard
    ) AS used GROUP BY word OFFSET 0
  ) AS counted
  WHERE abs(length(word) - length($8)) <= $9`;

/** The archive's words that `typed` may be a slip for: the nearest first, then the most used. */
export async function findNearWords(
  tx: Transaction,
  typed: string,
  filters: Filters
): Promise<string[]> {
  const slips = typed.length >= TWO_SLIPS_FROM_LENGTH ? 2 : 1;
  const sameOpening = rangeOf({ text: leading(typed, SHARD_KEY_CHARACTERS), prefix: true });
  const found = await tx.query<{ words: string }>(WORDS_SQL, [
    ...filters,
    ...sameOpening,
    typed,
    slips,
  ]);
  const letters = new Set(typed);
  return onlyRow(found)
    .words.split(' ')
    .filter(
      word => word !== typed && [...word].filter(letter => !letters.has(letter)).length <= slips
    )
    .map(word => ({ word, distance: editDistance(typed, word) }))
    .filter(({ distance }) => distance <= slips)
    .sort((a, b) => a.distance - b.distance)
    .map(({ word }) => word);
}
