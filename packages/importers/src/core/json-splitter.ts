import { CUT_SHORT, DAMAGED, DamagedExport } from './damage';
import { JsonElement } from './json-element';

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPEN_LIST = 0x5b;
const CLOSE_LIST = 0x5d;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;

// `\s` takes in the byte-order mark.
const NEXT_VALUE = /[^\s,]/g;
const SCALAR_END = /[,\]]/g;
const WRAPPER_KEY = /[{,]\s*"conversations"\s*:\s*$/;
const LOOK_BACK = 128;

function find(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex - 1 : text.length;
}

/** Whether an odd number of backslashes, none of them before `from`, comes just before `at`. */
function isEscaped(text: string, at: number, from: number): boolean {
  let start = at;
  while (start > from && text.charCodeAt(start - 1) === BACKSLASH) start--;
  return (at - start) % 2 === 1;
}

/**
 * Finds where records begin and end by brackets and quotes alone, and leaves the rest to the
 * engine's `JSON.parse`: on a phone that is several times as fast as any parser in JavaScript.
 * Each scanning method takes a position in the piece and returns the position it got to.
 */
class JsonSplitter {
  private place: 'top' | 'list' | 'wrapped-list' | 'wrapper-end' = 'top';
  private element: JsonElement | undefined;
  private finished: JsonElement[] = [];
  /** Where the element begins in the current piece: 0 if it began in an earlier one. */
  private start = 0;
  private valueStart = 0;
  private depth = 0;
  private containers = 0;
  private inString = false;
  private afterBackslash = false;
  private recentText = '';

  push(piece: string): JsonElement[] {
    this.finished = [];
    this.start = 0;
    for (let at = 0; at < piece.length;) {
      if (this.inString) at = this.scanString(piece, at);
      else if (!this.element) at = this.scanGap(piece, at);
      else if (this.depth === 0) at = this.scanScalar(piece, at, this.element);
      else at = this.scanContainer(piece, at, this.element);
    }
    this.element?.add(piece.slice(this.start));
    this.recentText = this.textBefore(piece, piece.length);
    return this.finished;
  }

  end(): void {
    if (this.element || this.place !== 'top') throw new DamagedExport(CUT_SHORT);
  }

  private scanGap(piece: string, from: number): number {
    const at = find(NEXT_VALUE, piece, from);
    if (at === piece.length) return at;
    const code = piece.charCodeAt(at);
    if (this.place === 'top') {
      if (code === OPEN_LIST) this.place = 'list';
      else if (code === OPEN_OBJECT) this.begin(at, 1);
      else throw new DamagedExport(DAMAGED);
    } else if (code !== CLOSE_LIST) {
      this.begin(at, code === OPEN_OBJECT || code === OPEN_LIST ? 1 : 0);
      this.inString = code === QUOTE;
    } else if (this.place === 'list') {
      this.place = 'top';
    } else {
      this.place = 'wrapper-end';
      this.begin(at, 1);
    }
    return at + 1;
  }

  private scanString(piece: string, at: number): number {
    const from = this.afterBackslash ? at + 1 : at;
    let quote = piece.indexOf('"', from);
    while (quote !== -1 && isEscaped(piece, quote, from)) quote = piece.indexOf('"', quote + 1);
    this.inString = quote === -1;
    this.afterBackslash = this.inString && isEscaped(piece, piece.length, from);
    return this.inString ? piece.length : quote + 1;
  }

  private scanScalar(piece: string, from: number, element: JsonElement): number {
    const end = find(SCALAR_END, piece, from);
    return end < piece.length ? this.finish(piece, end, element) : end;
  }

  private scanContainer(piece: string, from: number, element: JsonElement): number {
    const offset = element.length - this.start;
    let at = from;
    while (at < piece.length) {
      const code = piece.charCodeAt(at++);
      if (code === QUOTE) {
        at = this.scanString(piece, at);
      } else if (code === OPEN_OBJECT || code === OPEN_LIST) {
        if (this.depth === 1) {
          if (code === OPEN_LIST && this.enterWrappedList(piece, at - 1)) return at;
          this.valueStart = offset + at - 1;
        }
        element.noteStructure(++this.depth, ++this.containers);
      } else if (code === CLOSE_OBJECT || code === CLOSE_LIST) {
        if (--this.depth === 0) return this.finish(piece, at, element);
        if (this.depth === 1) element.noteValue(this.valueStart, offset + at);
      }
    }
    return at;
  }

  /** An outermost object counts as a record until it turns out to hold `"conversations": [`. */
  private enterWrappedList(piece: string, at: number): boolean {
    if (this.place !== 'top' || !WRAPPER_KEY.test(this.textBefore(piece, at))) return false;
    this.place = 'wrapped-list';
    this.element = undefined;
    return true;
  }

  private textBefore(piece: string, at: number): string {
    return (this.recentText + piece.slice(Math.max(0, at - LOOK_BACK), at)).slice(-LOOK_BACK);
  }

  private begin(at: number, depth: number): void {
    this.element = new JsonElement();
    this.start = at;
    this.depth = depth;
    this.containers = depth;
  }

  private finish(piece: string, end: number, element: JsonElement): number {
    element.add(piece.slice(this.start, end));
    if (this.place === 'wrapper-end') this.place = 'top';
    else this.finished.push(element);
    this.element = undefined;
    return end;
  }
}

/**
 * The records of a JSON list, of `{"conversations": […]}`, of JSON Lines, or a lone object.
 * Rejects with `DamagedExport` if the text is none of these or is cut short.
 */
export async function* splitJson(text: AsyncIterable<string>): AsyncGenerator<JsonElement> {
  const splitter = new JsonSplitter();
  for await (const piece of text) yield* splitter.push(piece);
  splitter.end();
}
