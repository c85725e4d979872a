import { getInitialEntry } from '../format/dictionary';
import { computeImpact, getPostingByteLength, LIST_TERMINATOR_BYTES } from '../format/postings';
import { getSuccessorMask } from '../format/successors';
import { PostingLog } from './posting-log';

export interface Word {
  /** Counts from 0 within the segment. */
  id: number;
  text: string;
  successorMask: number;
  initialEntry: Word | undefined;
  /** The size of its posting list so far. */
  byteLength: number;
  lastTextIndex: number;
  /** In the current text, as is `successorFilter`. */
  occurrences: number;
  successorFilter: number;
}

/** Collects one segment's words and postings, a text at a time. */
export class Vocabulary {
  readonly words = new Map<string, Word>();
  readonly postings = new PostingLog();
  private textIndex = 0;
  private textWords: Word[] = [];
  private position = -1;
  /** The words at `position` and at the one before: several, where an identifier has parts. */
  private currentWords: Word[] = [];
  private previousWords: Word[] = [];

  /** Returns undefined if the word is already at this position, as in "getGet". */
  addToken(text: string, position: number): Word | undefined {
    const word = this.internWord(text);
    if (position !== this.position) {
      this.position = position;
      this.previousWords = this.currentWords;
      this.currentWords = [word];
    } else if (this.currentWords.includes(word)) {
      return undefined;
    } else {
      this.currentWords.push(word);
    }

    this.countOccurrence(word);
    if (word.initialEntry) this.countOccurrence(word.initialEntry);
    for (const previous of this.previousWords) previous.successorFilter |= word.successorMask;
    return word;
  }

  endText(): void {
    for (const word of this.textWords) {
      const gap = this.textIndex - word.lastTextIndex;
      const impact = computeImpact(word.occurrences, this.position + 1);
      this.postings.append(word.id, { gap, impact, successorFilter: word.successorFilter });
      word.byteLength += getPostingByteLength(gap);
      word.lastTextIndex = this.textIndex;
      word.occurrences = 0;
      word.successorFilter = 0;
    }
    this.textIndex++;
    this.textWords = [];
    this.currentWords = [];
    this.position = -1;
  }

  private countOccurrence(word: Word): void {
    if (word.occurrences++ === 0) this.textWords.push(word);
  }

  private internWord(text: string): Word {
    return this.words.get(text) ?? this.createWord(text);
  }

  private createWord(text: string): Word {
    const initialText = getInitialEntry(text);
    const initialEntry = text === initialText ? undefined : this.internWord(initialText);
    const word: Word = {
      id: this.words.size,
      text,
      successorMask: getSuccessorMask({ text, prefix: false }),
      initialEntry,
      byteLength: LIST_TERMINATOR_BYTES,
      lastTextIndex: -1,
      occurrences: 0,
      successorFilter: 0,
    };
    this.words.set(text, word);
    return word;
  }
}
