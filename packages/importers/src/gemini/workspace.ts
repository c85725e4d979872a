import type { MessageInput } from '@aforesaid/contract';
import {
  asFields,
  asFieldsList,
  asList,
  asText,
  finishConversation,
  firstText,
  IMAGE_PLACEHOLDER,
  paragraphs,
  sourceList,
  titled,
  toIsoTime,
  type Fields,
} from '../core';
import type { ReadOutcome } from '../export-plan';

/** Takeout appends `(1)` to another file of the same name. A browser's ` (1)` is the same file. */
const FILE_STEM = /conversation_\d+(?:\(\d+\))?(?=[^/]*$)/;

export function isWorkspaceChat(record: Fields): boolean {
  return Array.isArray(record.conversation_turns);
}

function blockTexts(block: Fields): string[] {
  const cards = asFieldsList(block.cards).map(card => card.content);
  return [block.preamble, block.title, block.description, block.data, ...cards].map(asText);
}

function readAnswer(turn: Fields): MessageInput[] {
  const createdAt = toIsoTime(turn.turn_last_modified);
  const thoughts = asFieldsList(turn.model_thoughts).map(
    ({ headline, description }) => titled(asText(headline), asText(description)) || asText(headline)
  );
  const sources = asFieldsList(turn.citations).map(citation => ({
    url: asText(citation.url),
    title: firstText(citation.display_text, citation.title),
  }));
  const answer = [
    ...asFieldsList(turn.text).flatMap(blockTexts),
    ...asList(turn.images).map(() => IMAGE_PLACEHOLDER),
    sourceList(sources),
  ];
  return [
    { role: 'assistant', kind: 'reasoning', content: paragraphs(thoughts), createdAt },
    { role: 'assistant', content: paragraphs(answer), createdAt },
  ];
}

function readPrompt(turn: Fields): MessageInput {
  const createdAt = toIsoTime(turn.turn_last_modified);
  return { role: 'user', content: asText(turn.prompt), createdAt };
}

/** A chat from the side panel of Docs or Gmail. Its only id is in its file's name. */
export function readWorkspaceChat(record: Fields, path: string): ReadOutcome {
  return finishConversation({
    externalId: FILE_STEM.exec(path)?.[0],
    title: asText(record.title),
    createdAt: toIsoTime(record.creation_time),
    updatedAt: toIsoTime(record.last_modification_time),
    messages: asFieldsList(record.conversation_turns).flatMap(turn => [
      readPrompt(asFields(turn.user_turn)),
      ...readAnswer(asFields(turn.system_turn)),
    ]),
  });
}
