import { PHRASE_WORDS } from '@aforesaid/text';
import { PASSAGE_CHARACTERS } from '../format/passages';
import type { TsvectorBuilder } from './tsvector-builder';
import type { Word } from './vocabulary';

export interface Passage {
  /** How many characters come before it, as PostgreSQL counts them. */
  start: number;
  /** A tsvector in PostgreSQL's binary format. */
  vector: Uint8Array;
}

/** Turns each text into tsvectors that overlap by the longest phrase, so that none falls between. */
export class PassageWriter {
  private passages: Passage[] = [];
  /** In UTF-16 code units. */
  private start = 0;
  /** The text's position that is position 1 of the open passage. */
  private firstPosition = 0;
  private lastPosition = 0;

  constructor(private readonly builder: TsvectorBuilder) {}

  addToken(word: Word, position: number, start: number): void {
    const isFull = this.builder.isFull || start - this.start >= PASSAGE_CHARACTERS;
    if (isFull && position > this.lastPosition) this.startNextPassage(position, start);
    this.builder.addToken(word, position - this.firstPosition + 1);
    this.lastPosition = position;
  }

  /** The text's passages: always at least one. */
  endText(text: string): Passage[] {
    this.closePassage();
    const passages = convertStartsToCodePoints(this.passages, text);
    this.passages = [];
    this.start = this.firstPosition = this.lastPosition = 0;
    return passages;
  }

  private startNextPassage(position: number, start: number): void {
    const shift = Math.max(0, position - PHRASE_WORDS + 1 - this.firstPosition);
    const overlap = this.builder.listTokensAfter(shift);
    this.closePassage();
    this.start = start;
    this.firstPosition += shift;
    for (const token of overlap) this.builder.addToken(token.word, token.position - shift);
  }

  private closePassage(): void {
    this.passages.push({ start: this.start, vector: this.builder.takeVector() });
  }
}

function convertStartsToCodePoints(passages: Passage[], text: string): Passage[] {
  let previousStart = 0;
  let pairCount = 0;
  return passages.map(({ start, vector }) => {
    pairCount += text.slice(previousStart, start).match(/[\udc00-\udfff]/g)?.length ?? 0;
    previousStart = start;
    return { start: start - pairCount, vector };
  });
}
