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
  // Buffer's own 16-bit methods validate their arguments, which costs more than all the rest.
  successors[offset] = posting.successorFilter & 0xff;
  successors[offset + 1] = posting.successorFilter >>> 8;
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
  end: number;
  /** The offset of the first posting's successor filter, if the filters were fetched. */
  successorsStart: number;
  /** Whether the first list is the query word's own. All others are of its completions. */
  startsWithExactWord: boolean;
}

/** A score for each text of a segment. Zero means no match. */
export type TextScores = Uint16Array;

/** A cursor over the postings of a range. Several of its lists may have the same text. */
export class PostingReader {
  textIndex = -1;
  score = 0;
  private postingOffset = 0;
  private nextOffset = 0;
  private penalty = COMPLETION_PENALTY;

  constructor(private readonly range: PostingRange) {
    this.nextOffset = range.start;
    if (range.startsWithExactWord) this.penalty = 0;
  }

  /** Sets `textIndex` and `score` to those of the next posting. Returns false if there is none. */
  readNext(): boolean {
    const { bytes, end } = this.range;
    let offset = this.nextOffset;
    if (offset < end && bytes[offset] === 0) {
      offset += LIST_TERMINATOR_BYTES;
      this.penalty = COMPLETION_PENALTY;
      this.textIndex = -1;
    }
    if (offset >= end) return false;

    this.postingOffset = offset;
    let byte = bytes[offset++] ?? 0;
    let gap = byte & 0x7f;
    for (let shift = 7; byte > 0x7f; shift += 7) {
      byte = bytes[offset++] ?? 0;
      gap |= (byte & 0x7f) << shift;
    }
    this.textIndex += gap;
    this.score = Math.max((bytes[offset++] ?? 0) - this.penalty, 1);
    this.nextOffset = offset;
    return true;
  }

  /** Requires a range that was fetched with its successor filters. */
  readSuccessorFilter(): number {
    const { bytes, start, successorsStart } = this.range;
    const offset = successorsStart + this.postingOffset - start;
    return (bytes[offset] ?? 0) | ((bytes[offset + 1] ?? 0) << 8);
  }
}
