import { tokenize, type ConversationText } from '@aforesaid/text';
import { ordinalOf, TITLE_SLOT } from '../format/postings';
import { PassageWriter, type Passage } from './passage-writer';
import { Vocabulary, type ShardRow } from './vocabulary';

export interface PassageRow extends Passage {
  ordinal: number;
  part: number;
}

export interface ConversationIndex {
  /** Each message's `search_vector`, by ordinal. None holds a line break. */
  vectors: string[];
  passages: PassageRow[];
  shards: ShardRow[];
}

function indexConversation({ title, contents }: ConversationText): ConversationIndex {
  const vocabulary = new Vocabulary();
  const writer = new PassageWriter();
  const vectors: string[] = [];
  const passages: PassageRow[] = [];

  [title, ...contents].forEach((text, slot) => {
    tokenize(text, (token, position, start) => {
      const word = vocabulary.add(token, position);
      if (word) writer.add(word, position, start);
    });
    vocabulary.endText(slot);
    writer.endText(text).forEach((passage, part) => {
      if (slot !== TITLE_SLOT && part === 0) vectors.push(passage.vector);
      else passages.push({ ...passage, ordinal: ordinalOf(slot), part });
    });
  });
  return { vectors, passages, shards: vocabulary.toRows() };
}

/** The task of the indexer's worker threads. */
export default function indexConversations(texts: ConversationText[]): ConversationIndex[] {
  return texts.map(indexConversation);
}
