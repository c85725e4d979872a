import { onlyRow, type Transaction } from '../../db/database';
import { remapBlock, REMOVED_TEXT, type StoredBlock } from '../indexing/remap-block';
import { parseSegment, type SegmentRow } from './segment-cache';
import { insertSegmentRows, type SegmentRecord } from './write-rows';

const SELECT_SEGMENT_SQL = `
  SELECT id, import_id AS "importId", tokenizer_version AS "tokenizerVersion",
         conversation_ids AS "conversationIds", attributes
  FROM search_segments WHERE id = $1`;

// Both arrays are converted, because array literals are slow to parse.
const SELECT_BLOCKS_SQL = `
  SELECT shard, array_to_string(words, ' ') AS words, to_json(offsets) AS offsets,
         postings || successors AS bytes
  FROM search_blocks WHERE segment_id = $1`;

/** Replaces a segment with a copy that lacks the conversations in `removedIds`. */
export async function shrinkSegment(
  tx: Transaction,
  segmentId: string,
  removedIds: Set<string>
): Promise<void> {
  const row = onlyRow(await tx.query<SegmentRow & SegmentRecord>(SELECT_SEGMENT_SQL, [segmentId]));
  const { documents, documentIndexes } = parseSegment(row);
  const keptDocuments = documents.filter(({ id }) => !removedIds.has(id));
  const [storedBlocks] = await Promise.all([
    keptDocuments.length > 0 ? tx.query<StoredBlock>(SELECT_BLOCKS_SQL, [segmentId]) : undefined,
    tx.query('DELETE FROM search_segments WHERE id = $1', [segmentId]),
  ]);
  if (!storedBlocks) return;

  const newTextIndexes = new Int32Array(documentIndexes.length).fill(REMOVED_TEXT);
  let textCount = 0;
  for (const { textStart, textEnd } of keptDocuments) {
    for (let index = textStart; index < textEnd; index++) newTextIndexes[index] = textCount++;
  }

  const keptIndexes = new Set(keptDocuments.map(({ index }) => index));
  const record = {
    ...row,
    conversationIds: keptDocuments.map(({ id }) => id),
    attributes: row.attributes.filter((_, index) => keptIndexes.has(index)),
  };
  const blocks = storedBlocks.rows.flatMap(block => remapBlock(block, newTextIndexes) ?? []);
  await insertSegmentRows(tx, record, blocks);
}
