/*
 * A segment numbers its texts from 0: each conversation's title, then its messages. A posting is
 * the gap from the previous text index, as a varint, and one byte of impact. A zero byte ends a
 * word's list. A posting's successor filter is at the same offset of a parallel buffer.
 */
export const LIST_TERMINATOR_BYTES = 1;

/** Impacts are logarithms: this many points make a match twice as good, and adding multiplies. */
export const DOUBLING = 16;

const SATURATION = 1.2;
const LENGTH_BIAS = 0.75;
const TYPICAL_WORD_COUNT = 125;
/** Ranks "cart" above "cartography" for the query "cart". */
const COMPLETION_PENALTY = DOUBLING;

/** BM25's term-frequency factor, from 1 to 255. It depends on nothing outside the one text. */
export function computeImpact(occurrences: number, wordCount: number): number {
  const damping = SATURATION * (1 - LENGTH_BIAS + (LENGTH_BIAS * wordCount) / TYPICAL_WORD_COUNT);
  return Math.max(1, Math.round(255 + DOUBLING * Math.log2(occurrences / (occurrences + damping))));
}

export interface Posting {
  gap: number;
  impact: number;
  successorFilter: number;
}

export interface PostingBuffers {
  postings: Buffer;
  successors: Buffer;
}

export function getPostingByteLength(gap: number): number {
  return Math.ceil((32 - Math.clz32(gap)) / 7) + 1;
}

/** Returns the offset after the posting. */
export function writePosting(buffers: PostingBuffers, offset: number, posting: Posting): number {
  const { postings, successors } = buffers;
  successors.writeUInt16LE(posting.successorFilter, offset);
  let end = offset;
  let remainder = posting.gap;
  for (; remainder > 0x7f; remainder >>>= 7) postings[end++] = (remainder & 0x7f) | 0x80;
  postings[end++] = remainder;
  postings[end++] = posting.impact;
  return end;
}

/** The posting lists of one block's matching words, as a range of `bytes`. */
export interface PostingRange {
  bytes: Buffer;
  start: number;
  /** The successor filters, if they were fetched, start here. */
  end: number;
  /** Whether the first list is the query word's own. All others are of its completions. */
  startsWithExactWord: boolean;
}

/** A score for each text of a segment. Zero means no match. */
export type TextScores = Uint16Array;

/** Visits each posting, with its offset in `range.bytes`. Several lists may have the same text. */
export function readPostings(
  range: PostingRange,
  visit: (textIndex: number, score: number, offset: number) => void
): void {
  const { bytes, start, end } = range;
  let penalty = range.startsWithExactWord ? 0 : COMPLETION_PENALTY;
  let textIndex = -1;
  for (let offset = start; offset < end;) {
    if (bytes[offset] === 0) {
      offset += LIST_TERMINATOR_BYTES;
      penalty = COMPLETION_PENALTY;
      textIndex = -1;
      continue;
    }
    const postingOffset = offset;
    for (let shift = 0, byte = 0x80; byte > 0x7f; shift += 7) {
      byte = bytes[offset++] ?? 0;
      textIndex += (byte & 0x7f) << shift;
    }
    const score = (bytes[offset++] ?? 0) - penalty;
    visit(textIndex, Math.max(score, 1), postingOffset);
  }
}
