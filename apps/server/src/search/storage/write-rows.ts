import { TOKENIZER_VERSION } from '@aforesaid/text';
import { v7 as createId } from 'uuid';
import { encodeArray } from '../../db/binary-array';
import type { Transaction } from '../../db/database';
import { choosePartition } from '../format/partitions';
import { getTextLength, type BuiltSegment } from '../indexer';
import type { BlockRow } from '../indexing/blocks';
import type { DocumentAttributes } from './segment-cache';

/** Each column is sent as lines of text, which costs both sides less than an array literal. */
function joinColumns<Row>(rows: Row[], columns: (keyof Row)[]): string[] {
  return columns.map(column => rows.map(row => row[column]).join('\n'));
}

const SPLIT_COLUMNS_SQL = `unnest(${[1, 2, 3, 4, 5].map(n => `string_to_array($${n}, E'\\n')`).join()})`;

const INSERT_SEGMENT_SQL = `
  INSERT INTO search_segments
    (user_id, id, import_id, tokenizer_version, text_length, conversation_ids, attributes, partition)
  VALUES (current_subject(), $1, $2, $3, $4, $5, $6, $7)`;

const INSERT_BLOCKS_SQL = `
  INSERT INTO search_blocks
    (user_id, segment_id, partition, shard, first_word, last_word,
     words, offsets, postings, successors)
  SELECT (SELECT current_subject()), $6, $7, shard::smallint,
         split_part(words, ' ', 1), split_part(words, ' ', -1), string_to_array(words, ' '),
         offsets::integer[], decode(postings, 'base64'), decode(successors, 'base64')
  FROM ${SPLIT_COLUMNS_SQL} AS line (shard, words, offsets, postings, successors)`;

const INSERT_PASSAGES_SQL = `
  INSERT INTO search_passages (user_id, conversation_id, ordinal, part, start, search_vector)
  SELECT (SELECT current_subject()), *
  FROM unnest($1::uuid[], $2::integer[], $3::integer[], $4::integer[], $5::tsvector[])`;

export interface SegmentRecord {
  importId: string;
  tokenizerVersion: number;
  conversationIds: string[];
  attributes: DocumentAttributes[];
}

export async function insertSegmentRows(
  tx: Transaction,
  { importId, tokenizerVersion, conversationIds, attributes }: SegmentRecord,
  blocks: BlockRow[]
): Promise<void> {
  const segmentId = createId();
  const partition = choosePartition();
  const textLength = attributes.reduce((sum, [, , , , length]) => sum + length, 0);
  await Promise.all([
    tx.query(INSERT_SEGMENT_SQL, [
      segmentId,
      importId,
      tokenizerVersion,
      textLength,
      conversationIds,
      JSON.stringify(attributes),
      partition,
    ]),
    tx.query(INSERT_BLOCKS_SQL, [
      ...joinColumns(blocks, ['shard', 'words', 'offsets', 'postings', 'successors']),
      segmentId,
      partition,
    ]),
  ]);
}

function toSegmentRecord(
  { importId, conversations }: BuiltSegment,
  tokenizerVersion: number
): SegmentRecord {
  return {
    importId,
    tokenizerVersion,
    conversationIds: conversations.map(({ id }) => id),
    attributes: conversations.map(conversation => [
      Date.parse(conversation.createdAt),
      conversation.source,
      conversation.model,
      conversation.messages.length + 1,
      getTextLength(conversation),
    ]),
  };
}

export async function insertSegments(
  tx: Transaction,
  segments: BuiltSegment[],
  tokenizerVersion = TOKENIZER_VERSION
): Promise<void> {
  await Promise.all(
    segments.map(segment =>
      insertSegmentRows(tx, toSegmentRecord(segment, tokenizerVersion), segment.blocks)
    )
  );
}

function listConversationIds(segments: BuiltSegment[]): string[] {
  return segments.flatMap(({ conversations }) => conversations.map(({ id }) => id));
}

export async function replacePassages(tx: Transaction, segments: BuiltSegment[]): Promise<void> {
  const passages = segments.flatMap(segment => segment.passages);
  await Promise.all([
    tx.query('DELETE FROM search_passages WHERE conversation_id = ANY ($1)', [
      listConversationIds(segments),
    ]),
    tx.query(INSERT_PASSAGES_SQL, [
      passages.map(({ conversationId }) => conversationId),
      passages.map(({ ordinal }) => ordinal),
      passages.map(({ part }) => part),
      passages.map(({ start }) => start),
      encodeArray(
        'TSVECTOR',
        passages.map(({ vector }) => vector)
      ),
    ]),
  ]);
}

export async function updateMessageVectors(
  tx: Transaction,
  segments: BuiltSegment[]
): Promise<void> {
  const updates = segments.flatMap(segment => [...segment.vectors]);
  await Promise.all(
    updates.map(([conversationId, vectors]) =>
      tx.query(
        `UPDATE messages SET search_vector = vector
         FROM unnest($2::tsvector[]) WITH ORDINALITY AS updated (vector, position)
         WHERE conversation_id = $1 AND ordinal = position - 1`,
        [conversationId, encodeArray('TSVECTOR', vectors)]
      )
    )
  );
}
