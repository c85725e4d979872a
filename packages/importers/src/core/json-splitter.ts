import { CUT_SHORT, DAMAGED, DamagedExport } from './damage';
import { findMatchEnd } from './find-match-end';
import { JsonElement } from './json-element';

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPEN_ARRAY = 0x5b;
const CLOSE_ARRAY = 0x5d;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;

// These three patterns also match the empty string. `\s` includes the byte-order mark.
const SEPARATORS = /[\s,]*/y;
const SCALAR = /[^,\]]*/y;
/**
 * Everything before the next bracket, or before the next string that is escaped or cut by the
 * chunk's end. The group's repetition is bounded to limit the regex engine's backtracking stack.
 */
const PLAIN_TOKENS = /[^"{}[\]]*(?:"[^"\\]*"[^"{}[\]]*){0,100}/y;
const WRAPPER_KEY = /[{,]\s*"conversations"\s*:\s*$/;
const LOOKBEHIND_LENGTH = 128;

/** Whether an odd number of backslashes, none of them before `minIndex`, precedes `index`. */
function isEscaped(text: string, index: number, minIndex: number): boolean {
  let runStart = index;
  while (runStart > minIndex && text.charCodeAt(runStart - 1) === BACKSLASH) runStart--;
  return (index - runStart) % 2 === 1;
}

/**
 * Finds record boundaries by brackets and quotes alone, and leaves parsing to the engine's
 * `JSON.parse`: on a phone that is several times as fast as any parser in JavaScript.
 * Each scan method takes an index into the chunk and returns the index to continue from.
 */
class JsonSplitter {
  private scope: 'root' | 'array' | 'wrapped-array' | 'wrapper-end' = 'root';
  private element: JsonElement | undefined;
  private completedElements: JsonElement[] = [];
  /** The file offset of the current chunk. */
  private chunkOffset = 0;
  /** The file offset of the element's top-level value that is being scanned. */
  private valueOffset = 0;
  private depth = 0;
  private containerCount = 0;
  private isInString = false;
  private isAfterBackslash = false;
  private previousText = '';

  /** Returns the elements that end in `chunk`. */
  scanChunk(chunk: string): JsonElement[] {
    this.completedElements = [];
    for (let index = 0; index < chunk.length;) {
      if (this.isInString) index = this.scanString(chunk, index);
      else if (!this.element) index = this.scanSeparators(chunk, index);
      else if (this.depth === 0) index = this.scanScalar(chunk, index, this.element);
      else index = this.scanContainer(chunk, index, this.element);
    }
    if (this.element) this.appendToElement(chunk, chunk.length, this.element);
    this.previousText = this.getTextBefore(chunk, chunk.length);
    this.chunkOffset += chunk.length;
    return this.completedElements;
  }

  checkEnd(): void {
    if (this.element || this.scope !== 'root') throw new DamagedExport(CUT_SHORT);
  }

  private scanSeparators(chunk: string, start: number): number {
    const index = findMatchEnd(SEPARATORS, chunk, start);
    if (index === chunk.length) return index;
    const code = chunk.charCodeAt(index);
    if (this.scope === 'root') {
      if (code === OPEN_ARRAY) this.scope = 'array';
      else if (code === OPEN_OBJECT) this.startElement(index, 1);
      else throw new DamagedExport(DAMAGED);
    } else if (code !== CLOSE_ARRAY) {
      this.startElement(index, code === OPEN_OBJECT || code === OPEN_ARRAY ? 1 : 0);
      this.isInString = code === QUOTE;
    } else if (this.scope === 'array') {
      this.scope = 'root';
    } else {
      this.scope = 'wrapper-end';
      this.startElement(index, 1);
    }
    return index + 1;
  }

  private scanString(chunk: string, index: number): number {
    const start = this.isAfterBackslash ? index + 1 : index;
    let quote = chunk.indexOf('"', start);
    while (quote !== -1 && isEscaped(chunk, quote, start)) quote = chunk.indexOf('"', quote + 1);
    this.isInString = quote === -1;
    this.isAfterBackslash = this.isInString && isEscaped(chunk, chunk.length, start);
    return this.isInString ? chunk.length : quote + 1;
  }

  private scanScalar(chunk: string, start: number, element: JsonElement): number {
    const end = findMatchEnd(SCALAR, chunk, start);
    return end < chunk.length ? this.completeElement(chunk, end, element) : end;
  }

  private scanContainer(chunk: string, start: number, element: JsonElement): number {
    let index = findMatchEnd(PLAIN_TOKENS, chunk, start);
    while (index < chunk.length) {
      const code = chunk.charCodeAt(index++);
      if (code === QUOTE) {
        index = this.scanString(chunk, index);
      } else if (code === CLOSE_OBJECT || code === CLOSE_ARRAY) {
        if (--this.depth === 0) return this.completeElement(chunk, index, element);
        if (this.depth === 1) {
          element.markContainerValue(this.valueOffset, this.chunkOffset + index);
        }
      } else {
        if (this.depth === 1) {
          if (code === OPEN_ARRAY && this.enterWrappedArray(chunk, index - 1)) return index;
          this.valueOffset = this.chunkOffset + index - 1;
        }
        element.checkStructure(++this.depth, ++this.containerCount);
      }
      index = findMatchEnd(PLAIN_TOKENS, chunk, index);
    }
    return index;
  }

  /** A root object is treated as a record until it turns out to hold `"conversations": [`. */
  private enterWrappedArray(chunk: string, index: number): boolean {
    if (this.scope !== 'root' || !WRAPPER_KEY.test(this.getTextBefore(chunk, index))) return false;
    this.scope = 'wrapped-array';
    this.element = undefined;
    return true;
  }

  private getTextBefore(chunk: string, index: number): string {
    const text = this.previousText + chunk.slice(Math.max(0, index - LOOKBEHIND_LENGTH), index);
    return text.slice(-LOOKBEHIND_LENGTH);
  }

  private startElement(index: number, depth: number): void {
    this.element = new JsonElement(this.chunkOffset + index);
    this.depth = depth;
    this.containerCount = depth;
  }

  private appendToElement(chunk: string, end: number, element: JsonElement): void {
    element.appendText(chunk.slice(Math.max(0, element.offset - this.chunkOffset), end));
  }

  private completeElement(chunk: string, end: number, element: JsonElement): number {
    this.appendToElement(chunk, end, element);
    if (this.scope === 'wrapper-end') this.scope = 'root';
    else this.completedElements.push(element);
    this.element = undefined;
    return end;
  }
}

/** Like `splitJson`, but yields the records that end in one chunk as one array. */
export async function* splitJsonByChunk(
  chunks: AsyncIterable<string>
): AsyncGenerator<JsonElement[]> {
  const splitter = new JsonSplitter();
  for await (const chunk of chunks) yield splitter.scanChunk(chunk);
  splitter.checkEnd();
}

/**
 * Yields the records of a JSON array, of `{"conversations": […]}`, of JSON Lines, or a lone object.
 * Rejects with `DamagedExport` if the text is none of these or is truncated.
 */
export async function* splitJson(chunks: AsyncIterable<string>): AsyncGenerator<JsonElement> {
  for await (const elements of splitJsonByChunk(chunks)) yield* elements;
}
