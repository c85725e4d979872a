import { randomInt } from 'node:crypto';

const INITIAL_CAPACITY = 1 << 12;
const MAX_BYTES_PER_CODE_UNIT = 3;
/** Random, so that nobody can prepare words that collide. */
const HASH_SEED = randomInt(2 ** 30);
const EMPTY_SLOT = -1;

/**
 * Assigns consecutive ids to words and stores them as UTF-8 in one buffer. Hashing, sorting and
 * garbage-collecting the same words as the string keys of a Map would dominate indexing.
 */
export class WordTable {
  private bytes = Buffer.alloc(INITIAL_CAPACITY);
  /** Word `id` is `bytes` from `starts[id]` up to `starts[id + 1]`. */
  private readonly starts = [0];
  /** Word ids by hash, with linear probing. At most half of the slots are occupied. */
  private slots = new Int32Array(INITIAL_CAPACITY).fill(EMPTY_SLOT);

  /** Returns the id of `text`. A new word gets the next id, counting from 0. */
  internWord(text: string): number {
    const nextId = this.starts.length - 1;
    const start = this.getStart(nextId);
    const end = this.writeText(text, start);
    const slot = this.findSlot(start, end);
    const id = this.slots[slot] ?? EMPTY_SLOT;
    if (id !== EMPTY_SLOT) return id;

    this.slots[slot] = nextId;
    if (2 * this.starts.push(end) > this.slots.length) this.growSlots();
    return nextId;
  }

  getByteLength(id: number): number {
    return this.getStart(id + 1) - this.getStart(id);
  }

  /** Returns the offset in `target` after the word. */
  copyWord(id: number, target: Buffer, offset: number): number {
    const end = this.getStart(id + 1);
    let targetOffset = offset;
    for (let index = this.getStart(id); index < end; index++) {
      target[targetOffset++] = this.bytes[index] ?? 0;
    }
    return targetOffset;
  }

  /** The order of PostgreSQL's "C" collation. */
  compareWords(id: number, otherId: number): number {
    return this.compareToRange(id, this.getStart(otherId), this.getStart(otherId + 1));
  }

  /** The word's first 30 bits, which decide most comparisons without `compareWords`. */
  getSortKey(id: number): number {
    const start = this.getStart(id);
    const byteLength = this.getByteLength(id);
    let key = 0;
    for (let index = 0; index < 4; index++) {
      key = (key << 8) | (index < byteLength ? (this.bytes[start + index] ?? 0) : 0);
    }
    return key >>> 2;
  }

  private getStart(id: number): number {
    return this.starts[id] ?? 0;
  }

  private compareToRange(id: number, start: number, end: number): number {
    const { bytes } = this;
    const wordStart = this.getStart(id);
    const wordLength = this.getByteLength(id);
    const sharedLength = Math.min(wordLength, end - start);
    for (let index = 0; index < sharedLength; index++) {
      const difference = (bytes[wordStart + index] ?? 0) - (bytes[start + index] ?? 0);
      if (difference !== 0) return difference;
    }
    return wordLength - (end - start);
  }

  /** Returns the offset after `text`. For short ASCII text, a loop is faster than `Buffer.write`. */
  private writeText(text: string, offset: number): number {
    const { length } = text;
    const maxEnd = offset + MAX_BYTES_PER_CODE_UNIT * length;
    if (maxEnd > this.bytes.length) this.bytes = Buffer.concat([this.bytes], 2 * maxEnd);
    const { bytes } = this;
    for (let index = 0; index < length; index++) {
      // Tokens have many string representations in V8, which makes `text.charCodeAt` a slow lookup.
      const code = String.prototype.charCodeAt.call(text, index);
      if (code > 0x7f) return offset + bytes.write(text, offset);
      bytes[offset + index] = code;
    }
    return offset + length;
  }

  /** The slot of the word that equals this range of `bytes`, or else the empty slot for it. */
  private findSlot(start: number, end: number): number {
    const { bytes, slots } = this;
    let hash = HASH_SEED;
    for (let index = start; index < end; index++) {
      hash = Math.imul(hash ^ (bytes[index] ?? 0), 0x5bd1e995);
      hash ^= hash >>> 15;
    }
    const mask = slots.length - 1;
    for (let slot = hash & mask; ; slot = (slot + 1) & mask) {
      const id = slots[slot] ?? EMPTY_SLOT;
      if (id === EMPTY_SLOT || this.compareToRange(id, start, end) === 0) return slot;
    }
  }

  private growSlots(): void {
    this.slots = new Int32Array(4 * this.slots.length).fill(EMPTY_SLOT);
    for (let id = 0; id < this.starts.length - 1; id++) {
      this.slots[this.findSlot(this.getStart(id), this.getStart(id + 1))] = id;
    }
  }
}
