import { LIMITS, megabytes } from '@aforesaid/contract';
import { asFields, asText, parseJson, type Fields } from './fields';

/** Records carry much that is never kept, such as fetched pages, so they get more room. */
const MAX_LENGTH = 2 * LIMITS.conversationBytes;
/** Parsed, an empty `{}` takes thirty times its length, so length alone doesn't bound memory. */
const MAX_CONTAINERS = 1_500_000;
const MAX_DEPTH = 200;
const BULKY_LENGTH = 500;
const HEAD_LENGTH = 2000;
const TITLE_FIELD = /"(?:title|name)"\s*:\s*("(?:[^"\\]|\\.)*")/;

const TOO_LARGE = `It takes up more than ${megabytes(MAX_LENGTH)} in the file.`;
const TOO_INTRICATE = 'It is nested too deeply, or has too many parts, to be read.';

/** One record of a JSON file, as text: counting and sorting records needs no parsing. */
export class JsonElement {
  /** Why its text was let go, if it passed a limit. */
  fault: string | undefined;
  /** How much of it has been added so far. */
  length = 0;
  private pieces: string[] = [];
  private head = '';
  private readonly bulkyValues: [start: number, end: number][] = [];

  add(piece: string): void {
    if (this.length < HEAD_LENGTH) this.head += piece.slice(0, HEAD_LENGTH - this.length);
    this.length += piece.length;
    if (this.length > MAX_LENGTH) this.letGo(TOO_LARGE);
    if (!this.fault) this.pieces.push(piece);
  }

  /** Notes where one of its own fields has an object or a list for a value. */
  noteValue(start: number, end: number): void {
    if (end - start > BULKY_LENGTH && !this.fault) this.bulkyValues.push([start, end]);
  }

  noteStructure(depth: number, containers: number): void {
    if (depth > MAX_DEPTH || containers > MAX_CONTAINERS) this.letGo(TOO_INTRICATE);
  }

  /** Undefined if it is broken or passed a limit. */
  parse(): unknown {
    return parseJson(this.pieces.join(''));
  }

  /** Its small fields only, with null for the bulky ones, at a fraction of the cost of `parse`. */
  outline(): Fields {
    const text = this.pieces.join('');
    let outline = '';
    let from = 0;
    for (const [start, end] of this.bulkyValues) {
      outline += `${text.slice(from, start)}null`;
      from = end;
    }
    return asFields(parseJson(outline + text.slice(from)));
  }

  /** The first title in its text, to name it by even when it can't be parsed. */
  guessTitle(): string {
    return asText(parseJson(TITLE_FIELD.exec(this.head)?.[1] ?? '""'));
  }

  private letGo(fault: string): void {
    if (this.fault) return;
    this.fault = fault;
    this.pieces = [];
  }
}
