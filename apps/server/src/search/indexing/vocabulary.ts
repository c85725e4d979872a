import { buildPairFilter, hashHead, pairEntry } from '../format/pair-filter';
import { appendPosting, impactOf } from '../format/postings';
import { hashWord, initialOf, SHARD_COUNT, shardOf } from '../format/shards';

/** A row of `search_shards`, each column as text without line breaks. */
export interface ShardRow {
  shard: number;
  /** Separated by spaces. */
  words: string;
  /** An array literal. */
  offsets: string;
  /** Base64, as `pairs` is. */
  postings: string;
  pairs: string;
}

interface Shard {
  words: Word[];
  pairEntries: number[];
}

export interface Word {
  /** Counts from 0 within the conversation. */
  id: number;
  text: string;
  hash: number;
  headHash: number;
  shard: Shard;
  initial: Word | undefined;
  /** In the text being read. */
  occurrences: number;
  postings: number[];
}

/** Collects one conversation's words, a text at a time. */
export class Vocabulary {
  private readonly words = new Map<string, Word>();
  private readonly shards: Shard[] = new Array(SHARD_COUNT);
  private inText: Word[] = [];
  private position = -1;
  /** The words at the latest position and the one before: several, where an identifier has parts. */
  private latest: Word[] = [];
  private previous: Word[] = [];

  /** Returns nothing if the word is already at this position, as in "getGet". */
  add(text: string, position: number): Word | undefined {
    const word = this.words.get(text) ?? this.create(text);
    if (position !== this.position) {
      this.position = position;
      this.previous = this.latest;
      this.latest = [word];
    } else if (this.latest.includes(word)) {
      return undefined;
    } else {
      this.latest.push(word);
    }

    this.count(word);
    if (word.initial) this.count(word.initial);
    for (const { hash, shard } of this.previous) {
      shard.pairEntries.push(pairEntry(hash, word.hash), pairEntry(hash, word.headHash));
    }
    return word;
  }

  endText(slot: number): void {
    for (const word of this.inText) {
      appendPosting(word.postings, slot, impactOf(word.occurrences, this.position + 1));
      word.occurrences = 0;
    }
    this.inText = [];
    this.latest = [];
    this.position = -1;
  }

  toRows(): ShardRow[] {
    return this.shards.flatMap(toRow);
  }

  private count(word: Word): void {
    if (word.occurrences++ === 0) this.inText.push(word);
  }

  private create(text: string): Word {
    const initialText = initialOf(text);
    const initial =
      text === initialText ? undefined : (this.words.get(initialText) ?? this.create(initialText));
    const word: Word = {
      id: this.words.size,
      text,
      hash: hashWord(text),
      headHash: hashHead(text),
      shard: (this.shards[shardOf(text)] ??= { words: [], pairEntries: [] }),
      initial,
      occurrences: 0,
      postings: [],
    };
    this.words.set(text, word);
    word.shard.words.push(word);
    return word;
  }
}

function toRow({ words, pairEntries }: Shard, shard: number): ShardRow {
  words.sort((a, b) => compareCodePoints(a.text, b.text));
  let length = 0;
  const offsets = [0, ...words.map(word => (length += word.postings.length))];
  const postings = Buffer.allocUnsafe(length);
  words.forEach((word, index) => postings.set(word.postings, offsets[index]));
  return {
    shard,
    words: words.map(word => word.text).join(' '),
    offsets: `{${offsets.join()}}`,
    postings: postings.toString('base64'),
    pairs: buildPairFilter(pairEntries).toString('base64'),
  };
}

/** The order of PostgreSQL's "C" collation. JavaScript's own differs for surrogate pairs. */
function compareCodePoints(a: string, b: string): number {
  const shared = Math.min(a.length, b.length);
  for (let index = 0; index < shared; index++) {
    const difference = (a.codePointAt(index) ?? 0) - (b.codePointAt(index) ?? 0);
    if (difference !== 0) return difference;
  }
  return a.length - b.length;
}
