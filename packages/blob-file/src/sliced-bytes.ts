import { Reader } from '@zip.js/zip.js/lib/zip-core-native.js';

/**
 * Each slice of a `File` costs a round trip to the browser's main process, and zip.js makes several
 * short reads for each entry. One block serves all the reads of a small entry.
 */
const MIN_BLOCK_BYTES = 128 * 1024;

interface Block {
  start: number;
  end: number;
  buffer: Promise<ArrayBuffer>;
}

/** The part of `Blob` that is used. Node 20's file blobs end at 4 GB; this lets it go further. */
export interface SlicedBytes {
  readonly size: number;
  slice(start: number, end: number): { arrayBuffer(): Promise<ArrayBuffer> };
}

/** A window on other bytes, with nothing copied. */
export function bytesWithin(bytes: SlicedBytes, offset: number, size: number): SlicedBytes {
  return { size, slice: (start, end) => bytes.slice(offset + start, offset + end) };
}

/** Reads slice by slice, and only when asked: `Blob.stream` runs far ahead of a slow consumer. */
export class SliceReader extends Reader<SlicedBytes> {
  private readonly bytes: SlicedBytes;
  private lastBlock: Block | undefined;

  constructor(bytes: SlicedBytes) {
    super(bytes);
    this.bytes = bytes;
    this.size = bytes.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const start = Math.min(offset, this.size);
    const end = Math.min(offset + length, this.size);
    const block = this.getBlock(start, end);
    return new Uint8Array(await block.buffer, start - block.start, end - start);
  }

  private getBlock(start: number, end: number): Block {
    const { lastBlock } = this;
    if (lastBlock && lastBlock.start <= start && end <= lastBlock.end) return lastBlock;
    const blockEnd = Math.max(end, Math.min(start + MIN_BLOCK_BYTES, this.size));
    const buffer = this.bytes.slice(start, blockEnd).arrayBuffer();
    this.lastBlock = { start, end: blockEnd, buffer };
    return this.lastBlock;
  }
}
