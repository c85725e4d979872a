import { leading, type QueryWord } from '@aforesaid/text';
import { onlyRow, type Transaction } from '../../db/database';
import type { PostingList } from '../format/postings';
import { initialOf, shardOf } from '../format/shards';
import { FILTERS_SQL, type Filters } from './filters';

/** A conversation that holds a word. */
export interface Holder extends PostingList {
  /** A UUID without its dashes. */
  id: string;
  /** Milliseconds since 1970. */
  createdAt: number;
}

export interface Scan {
  word: QueryWord;
  /** Bits that the pair filter must have set. */
  probes: number[];
  filters: Filters;
  /** The only conversations to look in. */
  within?: string[];
}

const LAST_CHARACTER = '\u{10ffff}';

/** A shard, and the stretch of its sorted words that match: after one bound, up to the other. */
export function rangeOf(
  word: Pick<QueryWord, 'text' | 'prefix'>
): [shard: number, after: string, through: string] {
  const isInitial = word.prefix && word.text === leading(word.text, 1);
  const text = isInitial ? initialOf(word.text) : word.text;
  const before = text.replace(/.$/u, last => String.fromCodePoint((last.codePointAt(0) ?? 1) - 1));
  return [shardOf(text), before + LAST_CHARACTER, word.prefix ? text + LAST_CHARACTER : text];
}

/** Lets a query use the index by shard: see the migration. */
export const BY_SHARD_SQL = 'tokenizer_version > 0';

// width_bucket is a binary search that counts the words up to a bound. The answer is one value,
// because a row for each conversation would cost more to send than to find.
function scanSql({ probes, within }: Scan): string {
  const pairChecks = probes.map(bit => `AND get_bit(pairs, ${bit} % (8 * length(pairs))) = 1`);
  return `
    SELECT string_agg(
      uuid_send(conversation_id) || timestamptz_send(created_at)
        || int4send(completions - start) || int4send(finish - start)
        || substr(postings, start + 1, finish - start), '') AS packed
    FROM (
      SELECT conversation_id, created_at, postings, offsets[first] AS start,
             offsets[first + (words[first] = $8)::integer] AS completions,
             offsets[width_bucket($7, words) + 1] AS finish
      FROM (
        SELECT *, width_bucket($6, words) + 1 AS first FROM search_shards
        WHERE shard = $5 AND ${within ? 'conversation_id = ANY ($9)' : BY_SHARD_SQL}
          AND ${FILTERS_SQL} ${pairChecks.join(' ')}
        OFFSET 0
      ) AS shard
      WHERE words[first] <= $7
      OFFSET 0
    ) AS holder`;
}

const HEADER_BYTES = 32;
const POSTGRES_EPOCH = Date.UTC(2000, 0);

function unpack(bytes: Buffer): Holder[] {
  const holders: Holder[] = [];
  for (let at = 0; at < bytes.length;) {
    const microseconds = bytes.readInt32BE(at + 16) * 2 ** 32 + bytes.readUInt32BE(at + 20);
    const start = at + HEADER_BYTES;
    const end = start + bytes.readInt32BE(at + 28);
    holders.push({
      id: bytes.toString('hex', at, at + 16),
      createdAt: POSTGRES_EPOCH + Math.round(microseconds / 1000),
      bytes,
      start,
      completionsStart: start + bytes.readInt32BE(at + 24),
      end,
    });
    at = end;
  }
  return holders;
}

/** Finds every conversation that holds a word, by reading one shard. */
export async function scanWord(tx: Transaction, scan: Scan): Promise<Holder[]> {
  const { word, filters, within } = scan;
  const values = [...filters, ...rangeOf(word), word.text, ...(within ? [within] : [])];
  const { packed } = onlyRow(await tx.query<{ packed: Buffer | null }>(scanSql(scan), values));
  return packed ? unpack(packed) : [];
}
