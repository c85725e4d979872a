import type { Source } from '@aforesaid/contract';
import { LRUCache } from 'lru-cache';
import type { Transaction } from '../../db/database';

/** An element of `search_segments.attributes`. */
export type DocumentAttributes = [
  createdAt: number,
  source: Source,
  model: string | null,
  textCount: number,
  textLength: number,
];

/** What filtering and ranking need to know of a conversation. */
export interface SegmentDocument {
  id: string;
  /** Its index in the segment. */
  index: number;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  model: string | null;
  /** The text index of its title. Its messages follow, up to `textEnd` (exclusive). */
  textStart: number;
  textEnd: number;
}

export interface Segment {
  /** A UUID without its dashes. */
  id: string;
  /** That of its import, and so of all its documents. */
  source: Source | undefined;
  documents: SegmentDocument[];
  /** Each document's `createdAt`, stored contiguously for date filters. */
  creationTimes: Float64Array;
  /** The index in `documents` of each text. */
  documentIndexes: Uint8Array;
}

export interface SegmentRow {
  id: string;
  conversationIds: string[];
  attributes: DocumentAttributes[];
}

export const SEGMENT_ID_SQL = `replace(id::text, '-', '') AS id`;

const MAX_CACHED_DOCUMENTS = 200_000;

// A segment's documents never change and its id is never reused, so no entry is ever stale.
const cache = new LRUCache<string, Segment>({
  maxSize: MAX_CACHED_DOCUMENTS,
  sizeCalculation: segment => segment.documents.length,
});

export function parseSegment({ id, conversationIds, attributes }: SegmentRow): Segment {
  let textCount = 0;
  const documents = attributes.map(([createdAt, , model, documentTextCount], index) => {
    const textStart = textCount;
    textCount += documentTextCount;
    return {
      id: conversationIds[index] ?? '',
      index,
      createdAt,
      model,
      textStart,
      textEnd: textCount,
    };
  });
  const documentIndexes = new Uint8Array(textCount);
  for (const { index, textStart, textEnd } of documents)
    documentIndexes.fill(index, textStart, textEnd);
  const [, source] = attributes[0] ?? [];
  const creationTimes = Float64Array.from(documents, ({ createdAt }) => createdAt);
  return { id, source, documents, creationTimes, documentIndexes };
}

/** `ids` must come from rows that `tx` has read, which is what authorizes a cache hit. */
export async function loadSegments(tx: Transaction, ids: Iterable<string>): Promise<Segment[]> {
  const segments: Segment[] = [];
  const uncachedIds: string[] = [];
  for (const id of ids) {
    const segment = cache.get(id);
    if (segment) segments.push(segment);
    else uncachedIds.push(id);
  }
  if (uncachedIds.length === 0) return segments;

  const { rows } = await tx.query<SegmentRow>(
    `SELECT ${SEGMENT_ID_SQL}, to_json(conversation_ids) AS "conversationIds", attributes
     FROM search_segments WHERE id = ANY ($1)`,
    [uncachedIds]
  );
  for (const segment of rows.map(parseSegment)) {
    cache.set(segment.id, segment);
    segments.push(segment);
  }
  return segments;
}
