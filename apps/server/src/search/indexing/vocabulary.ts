import { getInitialEntry, getShard } from '../format/dictionary';
import { computeImpact, getPostingByteLength, LIST_TERMINATOR_BYTES } from '../format/postings';
import { getSuccessorMask } from '../format/successors';
import { PostingLog } from './posting-log';
import { WordTable } from './word-table';

export interface Word {
  /** Its id in the segment's `WordTable`. */
  id: number;
  sortKey: number;
  shard: number;
  successorMask: number;
  initialEntry: Word | undefined;
  /** The size of its posting list so far. */
  byteLength: number;
  lastTextIndex: number;
  /** In the current text, as is `successorFilter`. */
  occurrences: number;
  successorFilter: number;
  /** In the tsvector being built: how many positions it has, and where the next is written. */
  positionCount: number;
  positionOffset: number;
}

/** Collects one segment's words and postings, a text at a time. */
export class Vocabulary {
  readonly table = new WordTable();
  /** By id. */
  readonly words: Word[] = [];
  readonly postings = new PostingLog();
  /** By the code point that their words start with. */
  private readonly initialEntries = new Map<number | undefined, Word>();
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

    word.initialEntry ??= this.internInitialEntry(text);
    this.countOccurrences(word, 1);
    for (const previous of this.previousWords) previous.successorFilter |= word.successorMask;
    return word;
  }

  endText(): void {
    for (const { initialEntry, occurrences } of this.textWords) {
      // This appends the initial entries, which have none of their own, to `textWords`.
      if (initialEntry) this.countOccurrences(initialEntry, occurrences);
    }
    const wordCount = this.position + 1;
    const singleImpact = computeImpact(1, wordCount);
    for (const word of this.textWords) {
      const gap = this.textIndex - word.lastTextIndex;
      const impact =
        word.occurrences === 1 ? singleImpact : computeImpact(word.occurrences, wordCount);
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

  private countOccurrences(word: Word, count: number): void {
    if (word.occurrences === 0) this.textWords.push(word);
    word.occurrences += count;
  }

  private internInitialEntry(text: string): Word {
    const codePoint = text.codePointAt(0);
    const entry = this.initialEntries.get(codePoint) ?? this.internWord(getInitialEntry(text));
    this.initialEntries.set(codePoint, entry);
    return entry;
  }

  private internWord(text: string): Word {
    const id = this.table.internWord(text);
    return this.words[id] ?? this.createWord(id, text);
  }

  private createWord(id: number, text: string): Word {
    const word: Word = {
      id,
      sortKey: this.table.getSortKey(id),
      shard: getShard(text),
      successorMask: getSuccessorMask({ text, prefix: false }),
      initialEntry: undefined,
      byteLength: LIST_TERMINATOR_BYTES,
      lastTextIndex: -1,
      occurrences: 0,
      successorFilter: 0,
      positionCount: 0,
      positionOffset: 0,
    };
    this.words.push(word);
    return word;
  }
}
