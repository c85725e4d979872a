import {
  classAt,
  clusterEnd,
  leading,
  LOWER,
  MARK,
  nextIndex,
  SEPARATOR,
  UNSPACED,
  UPPER,
} from './characters';
import { fold } from './fold';

/** Stored with the index. Raise it whenever the same text would give other tokens. */
export const TOKENIZER_VERSION = 1;

const WORD_CHARACTERS = 40;
/** A longer run of mixed case is encoded data, whose "parts" nobody looks for. */
const IDENTIFIER_CHARACTERS = 80;
/** Ideographs, kana and Korean syllables that folding would leave as they are. */
const ALREADY_FOLDED = /^[\u4e00-\u9fff\u3041-\u3096\u30a1-\u30fc\uac00-\ud7a3]$/;

/**
 * Receives each token: its folded form, its place among the text's words (from 0), and its range
 * in the text. The parts of an identifier follow the whole, at the same position.
 */
export type TokenVisitor = (word: string, position: number, start: number, end: number) => void;

/** Splits text into the tokens that indexing, queries and highlights all share. */
export function tokenize(text: string, visit: TokenVisitor): void {
  const reader = new TokenReader(text, visit);
  for (let index = 0; index < text.length;) {
    const kind = classAt(text, index);
    if (kind === SEPARATOR || kind === MARK) index++;
    else if (kind === UNSPACED) index = reader.readUnspacedRun(index);
    else index = reader.readWord(index);
  }
}

/** Each `read` method takes where its tokens start, and returns where they end. */
class TokenReader {
  private position = 0;

  constructor(
    private readonly text: string,
    private readonly visit: TokenVisitor
  ) {}

  readWord(start: number): number {
    const { text } = this;
    let end = start;
    let isAscii = true;
    let lastCapital = -1;
    while (end < text.length) {
      const code = text.charCodeAt(end);
      if (code >= 0x61 && code <= 0x7a) {
        end++;
        continue;
      }
      const kind = classAt(text, end);
      if (kind === SEPARATOR || kind === UNSPACED) break;
      if (kind === UPPER) lastCapital = end;
      if (code > 0x7f) isAscii = false;
      end = nextIndex(text, end);
    }

    let stem = text.slice(start, end);
    if (!isAscii) stem = fold(stem);
    else if (lastCapital >= 0) stem = stem.toLowerCase();
    if (stem === '') return end;

    const suffix = suffixAt(text, end);
    this.emit(stem + suffix, start, end + suffix.length);
    // `count++` is about `count`, while C++ is not C.
    if (suffix !== '' && stem.length > 1) this.emit(stem, start, end);
    if (lastCapital > start && end - start <= IDENTIFIER_CHARACTERS) this.emitParts(start, end);
    this.position++;
    return end + suffix.length;
  }

  /** Overlapping pairs and then the last character, so that every character starts a token. */
  readUnspacedRun(start: number): number {
    const { text } = this;
    let previous = '';
    let previousStart = start;
    let end = start;
    while (classAt(text, end) === UNSPACED) {
      const clusterStart = end;
      end = clusterEnd(text, end);
      const cluster = text.slice(clusterStart, end);
      for (const character of ALREADY_FOLDED.test(cluster) ? cluster : fold(cluster).normalize()) {
        if (previous !== '') this.visit(previous + character, this.position++, previousStart, end);
        previous = character;
        previousStart = clusterStart;
      }
    }
    if (previous !== '') this.visit(previous, this.position++, previousStart, end);
    return end;
  }

  private emitParts(start: number, end: number): void {
    let partStart = start;
    for (let index = start + 1; index <= end; index++) {
      if (index === end ? partStart > start : startsPart(this.text, index)) {
        const part = fold(this.text.slice(partStart, index));
        if (part !== '') this.emit(part, partStart, index);
        partStart = index;
      }
    }
  }

  private emit(word: string, start: number, end: number): void {
    this.visit(leading(word, WORD_CHARACTERS), this.position, start, end);
  }
}

/** use|Effect and XML|Http|Request, but not UR|Ls. */
function startsPart(text: string, index: number): boolean {
  if (classAt(text, index) !== UPPER) return false;
  let before = index - 1;
  while (classAt(text, before) === MARK) before--;
  if (classAt(text, before) === SEPARATOR) return false;
  if (classAt(text, before) !== UPPER) return true;
  return classAt(text, index + 1) === LOWER && classAt(text, index + 2) === LOWER;
}

function suffixAt(text: string, index: number): string {
  const sign = text.charAt(index);
  if (sign === '#' || sign === '＃') return '#';
  return (sign === '+' || sign === '＋') && text.charAt(index + 1) === sign ? '++' : '';
}
