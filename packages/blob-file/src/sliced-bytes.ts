import { Reader } from '@zip.js/zip.js/lib/zip-core-native.js';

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

  constructor(bytes: SlicedBytes) {
    super(bytes);
    this.bytes = bytes;
    this.size = bytes.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const slice = this.bytes.slice(
      Math.min(offset, this.size),
      Math.min(offset + length, this.size)
    );
    return new Uint8Array(await slice.arrayBuffer());
  }
}
