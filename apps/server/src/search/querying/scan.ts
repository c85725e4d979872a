import type { QueryWord } from '@aforesaid/text';
import { onlyRow, type Transaction } from '../../db/database';
import { getWordRange } from '../format/dictionary';
import type { PostingRange } from '../format/postings';

export interface ScanOptions {
  includeSuccessors: boolean;
  partition: number;
  /** The only segments to read. The default is all of the user's in `partition`. */
  segmentIds?: string[];
}

/** The predicate of the partial index `search_blocks_by_word`. */
export const BY_WORD_SQL = 'first_word <= last_word';

const buildSliceSql = (column: string): string =>
  `substr(${column}, offsets[start] + 1, offsets[stop] - offsets[start])`;

// width_bucket is a binary search that counts the words up to a bound. The result is one value,
// because a row for each block would cost more to send and parse than to find.
const buildScanSql = (condition: string): string => `
  SELECT string_agg(
    uuid_send(segment_id) || boolsend(words[start] = $4) || int4send(offsets[stop] - offsets[start])
      || ${buildSliceSql('postings')}
      || CASE WHEN $5 THEN ${buildSliceSql('successors')} ELSE '' END, '') AS packed
  FROM (
    SELECT segment_id, words, offsets, postings, successors,
           width_bucket($2, words) + 1 AS start, width_bucket($3, words) + 1 AS stop
    FROM search_blocks
    WHERE shard = $1 AND last_word > $2 AND first_word <= $3 AND ${condition}
    OFFSET 0
  ) AS block
  WHERE start < stop`;

const SCAN_ALL = {
  name: 'search-scan-all',
  text: buildScanSql(`partition = $6 AND ${BY_WORD_SQL}`),
};
const SCAN_SOME = { name: 'search-scan-some', text: buildScanSql('segment_id = ANY ($6)') };

const HEADER = { isExactOffset: 16, lengthOffset: 17, byteLength: 21 };

function unpackRanges(bytes: Buffer, includeSuccessors: boolean): Map<string, PostingRange[]> {
  const rangesBySegment = new Map<string, PostingRange[]>();
  for (let offset = 0; offset < bytes.length;) {
    const segmentId = bytes.toString('hex', offset, offset + HEADER.isExactOffset);
    const startsWithExactWord = bytes[offset + HEADER.isExactOffset] === 1;
    const length = bytes.readInt32BE(offset + HEADER.lengthOffset);
    const start = offset + HEADER.byteLength;
    const ranges = rangesBySegment.get(segmentId) ?? [];
    const end = start + length;
    ranges.push({ bytes, start, end, successorsStart: end, startsWithExactWord });
    rangesBySegment.set(segmentId, ranges);
    offset = includeSuccessors ? end + length : end;
  }
  return rangesBySegment;
}

/** Fetches the postings of `word`, by segment id. */
export async function scanWord(
  tx: Transaction,
  word: QueryWord,
  { includeSuccessors, partition, segmentIds }: ScanOptions
): Promise<Map<string, PostingRange[]>> {
  const values = [...getWordRange(word), word.text, includeSuccessors];
  const result = await tx.query<{ packed: Buffer | null }>(
    segmentIds
      ? { ...SCAN_SOME, values: [...values, segmentIds] }
      : { ...SCAN_ALL, values: [...values, partition] }
  );
  return unpackRanges(onlyRow(result).packed ?? Buffer.alloc(0), includeSuccessors);
}
