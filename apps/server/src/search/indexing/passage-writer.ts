import { PHRASE_WORDS } from '@aforesaid/text';
import { PASSAGE_CHARACTERS, toLexeme } from '../format/passages';
import type { Word } from './vocabulary';

/** Past either of these, a tsvector silently drops positions. */
const POSITIONS_PER_WORD = 255;
const POSITIONS = 16_383;

export interface Passage {
  /** How many characters come before it, as PostgreSQL counts them. */
  start: number;
  /** A tsvector literal. */
  vector: string;
}

interface Token {
  word: Word;
  position: number;
}

/** Turns each text into tsvectors that overlap by the longest phrase, so that none falls between. */
export class PassageWriter {
  private passages: Passage[] = [];
  private tokens: Token[] = [];
  /** In UTF-16 code units. */
  private start = 0;
  private firstPosition = 0;
  private lastPosition = 0;
  private isFull = false;
  /** The open passage's distinct words, and the positions of each by its id. */
  private words: Word[] = [];
  private readonly positions: string[] = [];
  private readonly counts: number[] = [];

  add(word: Word, position: number, start: number): void {
    if (position > this.lastPosition && (this.isFull || start - this.start >= PASSAGE_CHARACTERS)) {
      const overlap = this.tokens.filter(token => token.position > position - PHRASE_WORDS);
      this.closePassage();
      this.start = start;
      this.firstPosition = overlap[0]?.position ?? position;
      for (const token of overlap) this.append(token);
    }
    this.append({ word, position });
  }

  /** The text's passages: always at least one. */
  endText(text: string): Passage[] {
    this.closePassage();
    const passages = countingCodePoints(this.passages, text);
    this.passages = [];
    this.start = this.firstPosition = this.lastPosition = 0;
    return passages;
  }

  private append(token: Token): void {
    const { id } = token.word;
    const place = token.position - this.firstPosition + 1;
    while (this.counts.length <= id) {
      this.counts.push(0);
      this.positions.push('');
    }
    const count = (this.counts[id] = (this.counts[id] ?? 0) + 1);
    if (count === 1) this.words.push(token.word);
    this.positions[id] = count === 1 ? `${place}` : `${this.positions[id]},${place}`;
    this.tokens.push(token);
    this.lastPosition = token.position;
    this.isFull ||= count === POSITIONS_PER_WORD || place === POSITIONS;
  }

  private closePassage(): void {
    const lexemes = this.words.map(({ id, text }) => `${toLexeme(text)}:${this.positions[id]}`);
    for (const { id } of this.words) this.counts[id] = 0;
    // Never empty, because PostgreSQL splits an empty list of lines into no line at all.
    const vector = lexemes.join(' ') || ' ';
    this.passages.push({ start: this.start, vector });
    this.words = [];
    this.tokens = [];
    this.isFull = false;
  }
}

function countingCodePoints(passages: Passage[], text: string): Passage[] {
  let counted = 0;
  let pairs = 0;
  return passages.map(({ start, vector }) => {
    pairs += text.slice(counted, start).match(/[\udc00-\udfff]/g)?.length ?? 0;
    counted = start;
    return { start: start - pairs, vector };
  });
}
