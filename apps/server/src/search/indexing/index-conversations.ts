import { tokenize, type ConversationText } from '@aforesaid/text';
import { TITLE_ORDINAL } from '../format/passages';
import { buildBlocks, type BlockRow } from './blocks';
import { PassageWriter, type Passage } from './passage-writer';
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
  /** Each message's `search_vector`, by conversation id and ordinal. None has a line break. */
  vectors: Map<string, string[]>;
}

/** Indexes the conversations of one segment. This is the task of the indexer's worker threads. */
export default function indexConversations(conversations: IdentifiedText[]): SegmentIndex {
  const vocabulary = new Vocabulary();
  const writer = new PassageWriter();
  const passages: PassageRow[] = [];
  const vectors = new Map<string, string[]>();

  for (const { id, title, contents } of conversations) {
    const messageVectors: string[] = [];
    [title, ...contents].forEach((text, index) => {
      const ordinal = TITLE_ORDINAL + index;
      tokenize(text, (token, position, start) => {
        const word = vocabulary.addToken(token, position);
        if (word) writer.add(word, position, start);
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
