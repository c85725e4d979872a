import type { Word } from './vocabulary';
import type { WordTable } from './word-table';

/** Past either of these, a tsvector cannot hold a position. */
const MAX_POSITIONS_PER_WORD = 255;
const MAX_POSITION = 16_383;

const HEADER_BYTES = 4;
const TERMINATOR_BYTES = 1;
const UINT16_BYTES = 2;

interface Token {
  word: Word;
  position: number;
}

/** Like `writeUInt16BE`, without its argument validation. */
function writeUint16(buffer: Buffer, value: number, offset: number): number {
  buffer[offset] = value >>> 8;
  buffer[offset + 1] = value;
  return offset + UINT16_BYTES;
}

/**
 * Builds tsvectors in PostgreSQL's binary format, which costs both sides far less than a literal:
 * the word count, then for each word its NUL-terminated text, position count and positions.
 */
export class TsvectorBuilder {
  isFull = false;
  private byteLength = HEADER_BYTES;
  private distinctWords: Word[] = [];
  /** These parallel arrays are reused for every vector. Only `tokenCount` elements are current. */
  private readonly tokenWords: Word[] = [];
  private readonly tokenPositions: number[] = [];
  private tokenCount = 0;

  constructor(private readonly table: WordTable) {}

  /** `position` counts from 1 and must increase for the same `word`. */
  addToken(word: Word, position: number): void {
    if (word.positionCount++ === 0) {
      this.distinctWords.push(word);
      this.byteLength += this.table.getByteLength(word.id) + TERMINATOR_BYTES + UINT16_BYTES;
    }
    this.byteLength += UINT16_BYTES;
    this.tokenWords[this.tokenCount] = word;
    this.tokenPositions[this.tokenCount++] = position;
    this.isFull ||= word.positionCount === MAX_POSITIONS_PER_WORD || position === MAX_POSITION;
  }

  listTokensAfter(exclusivePosition: number): Token[] {
    const tokens: Token[] = [];
    this.forEachToken((word, position) => {
      if (position > exclusivePosition) tokens.push({ word, position });
    });
    return tokens;
  }

  /** Encodes the tokens added so far, and resets the builder. */
  takeVector(): Uint8Array {
    const buffer = Buffer.allocUnsafe(this.byteLength);
    let offset = buffer.writeInt32BE(this.distinctWords.length);
    for (const word of this.distinctWords) {
      offset = this.table.copyWord(word.id, buffer, offset);
      buffer[offset++] = 0;
      word.positionOffset = writeUint16(buffer, word.positionCount, offset);
      offset = word.positionOffset + UINT16_BYTES * word.positionCount;
      word.positionCount = 0;
    }
    this.forEachToken((word, position) => {
      word.positionOffset = writeUint16(buffer, position, word.positionOffset);
    });

    this.isFull = false;
    this.byteLength = HEADER_BYTES;
    this.distinctWords = [];
    this.tokenCount = 0;
    return buffer;
  }

  private forEachToken(visit: (word: Word, position: number) => void): void {
    for (let index = 0; index < this.tokenCount; index++) {
      const word = this.tokenWords[index];
      if (word) visit(word, this.tokenPositions[index] ?? 0);
    }
  }
}
