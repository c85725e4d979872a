import { LIMITS, megabytes } from '@aforesaid/contract';
import { asFields, asText, parseJson, type Fields } from './fields';

/** Twice the stored limit, because records hold data that is discarded, such as fetched pages. */
const MAX_LENGTH = 2 * LIMITS.conversationBytes;
/** Parsed, an empty `{}` takes thirty times its length, so length alone doesn't bound memory. */
const MAX_CONTAINERS = 1_500_000;
const MAX_DEPTH = 200;
const MAX_OUTLINE_VALUE_LENGTH = 500;
const PREFIX_LENGTH = 2000;
const TITLE_FIELD = /"(?:title|name)"\s*:\s*("(?:[^"\\]|\\.)*")/;

const TOO_LARGE = `It takes up more than ${megabytes(MAX_LENGTH)} in the file.`;
const TOO_COMPLEX = 'It is nested too deeply, or has too many parts, to be read.';

/** Where a record is in its file, in UTF-16 code units. It holds none of the record's text. */
export interface JsonSpan {
  offset: number;
  length: number;
  /** The user-facing reason, if the record exceeded a limit. */
  fault: string | undefined;
}

/** One record of a JSON file, as unparsed text. The text is discarded if it exceeds a limit. */
export class JsonElement {
  /** The number of code units appended so far. */
  length = 0;
  private text = '';
  /** The first chunks, which outlive `discardText`. */
  private prefix = '';
  private readonly largeValues: [start: number, end: number][] = [];

  constructor(
    readonly offset: number,
    public fault?: string
  ) {}

  appendText(chunk: string): void {
    if (this.length < PREFIX_LENGTH) this.prefix += chunk;
    this.length += chunk.length;
    if (this.length > MAX_LENGTH) this.discardText(TOO_LARGE);
    if (!this.fault) this.text += chunk;
  }

  /** Records the file offsets of a top-level field's value that is an object or an array. */
  markContainerValue(start: number, end: number): void {
    if (end - start <= MAX_OUTLINE_VALUE_LENGTH || this.fault) return;
    this.largeValues.push([start - this.offset, end - this.offset]);
  }

  checkStructure(depth: number, containerCount: number): void {
    if (depth > MAX_DEPTH || containerCount > MAX_CONTAINERS) this.discardText(TOO_COMPLEX);
  }

  getSpan(): JsonSpan {
    return { offset: this.offset, length: this.length, fault: this.fault };
  }

  /** Returns undefined if the text is invalid JSON or was discarded. */
  parse(): unknown {
    return parseJson(this.text);
  }

  /** Parses the record with null for its large values, at a fraction of the cost of `parse`. */
  parseOutline(): Fields {
    const { text } = this;
    let outline = '';
    let index = 0;
    for (const [start, end] of this.largeValues) {
      outline += `${text.slice(index, start)}null`;
      index = end;
    }
    return asFields(parseJson(outline + text.slice(index)));
  }

  /** The first title in the text, to identify a record that can't be parsed. */
  guessTitle(): string {
    return asText(parseJson(TITLE_FIELD.exec(this.prefix.slice(0, PREFIX_LENGTH))?.[1] ?? '""'));
  }

  private discardText(fault: string): void {
    if (this.fault) return;
    this.fault = fault;
    this.text = '';
  }
}
