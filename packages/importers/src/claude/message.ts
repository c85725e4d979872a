import type { MessageInput } from '@aforesaid/contract';
import {
  asFieldsList,
  asText,
  attachmentNames,
  attachmentText,
  FILE_PLACEHOLDER,
  firstText,
  hasText,
  paragraphs,
  PASTED_TEXT,
  toIsoTime,
  type Fields,
} from '../core';
import { readAnswer } from './answer';
import { shownText } from './blocks';

export function isFromUser(message: Fields): boolean {
  return message.sender === 'human' || message.sender === 'user';
}

function hasContent({ type, text }: Fields): boolean {
  return type === 'text' ? hasText(text) : type !== 'token_budget';
}

/** Beside blocks, `text` is a poor copy of them, with the thinking mixed in. */
function blocksOf(message: Fields): Fields[] {
  const blocks = asFieldsList(message.content);
  return blocks.some(hasContent)
    ? blocks
    : [{ type: 'text', text: firstText(message.text, message.content) }];
}

function readPrompt(message: Fields): MessageInput[] {
  const attachments = asFieldsList(message.attachments);
  const blocks = blocksOf(message);
  const documents = blocks.filter(block => block.type === 'document');
  const files = attachments.concat(asFieldsList(message.files), documents);
  const typed = paragraphs(blocks.map(shownText));
  if (files.length === 0) return [{ role: 'user', content: typed }];

  const texts = attachments
    .filter(attachment => hasText(attachment.extracted_content))
    .map(({ file_name, extracted_content }): MessageInput => {
      const content = attachmentText(firstText(file_name, PASTED_TEXT), asText(extracted_content));
      return { role: 'user', kind: 'attachment', content };
    });
  const fileNames = files.map(file => firstText(file.file_name, file.title));
  const prompt = paragraphs([typed, attachmentNames(fileNames)]);
  const unnamed = texts.length > 0 ? `[${PASTED_TEXT}]` : FILE_PLACEHOLDER;
  return [{ role: 'user', content: prompt || unnamed }, ...texts];
}

export function readMessage(message: Fields): MessageInput[] {
  const createdAt = toIsoTime(message.created_at);
  const parts = isFromUser(message) ? readPrompt(message) : readAnswer(blocksOf(message));
  return parts.map(({ role, kind, content }) => {
    const model = role === 'assistant' ? asText(message.model) : undefined;
    return { role, kind, content, model, createdAt };
  });
}
