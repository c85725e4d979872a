import { tokenize, type ConversationText } from '@aforesaid/text';
import { TITLE_ORDINAL } from '../format/passages';
import { buildBlocks, type BlockRow } from './blocks';
import { PassageWriter, type Passage } from './passage-writer';
import { TsvectorBuilder } from './tsvector-builder';
import { Vocabulary } from './vocabulary';

export interface IdentifiedText extends ConversationText {
  id: string;
}

export interface PassageRow extends Passage {
  conversationId: string;
  ordinal: number;
  part: number;
}

export interface SegmentIndex {
  blocks: BlockRow[];
  passages: PassageRow[];
  /** Each message's `search_vector`, by conversation id and ordinal. */
  vectors: Map<string, Uint8Array[]>;
}

/** Indexes the conversations of one segment. This is the task of the indexer's worker threads. */
export default function indexConversations(conversations: IdentifiedText[]): SegmentIndex {
  const vocabulary = new Vocabulary();
  const writer = new PassageWriter(new TsvectorBuilder(vocabulary.table));
  const passages: PassageRow[] = [];
  const vectors = new Map<string, Uint8Array[]>();

  for (const { id, title, contents } of conversations) {
    const messageVectors: Uint8Array[] = [];
    [title, ...contents].forEach((text, index) => {
      const ordinal = TITLE_ORDINAL + index;
      tokenize(text, (token, position, start) => {
        const word = vocabulary.addToken(token, position);
        if (word) writer.addToken(word, position, start);
      });
      vocabulary.endText();
      writer.endText(text).forEach((passage, part) => {
        if (ordinal !== TITLE_ORDINAL && part === 0) messageVectors.push(passage.vector);
        else passages.push({ ...passage, conversationId: id, ordinal, part });
      });
    });
    vectors.set(id, messageVectors);
  }
  return { blocks: buildBlocks(vocabulary), passages, vectors };
}
