import type { MessageInput } from '@aforesaid/contract';
import {
  attachmentNames,
  finishConversation,
  isWebAddress,
  paragraphs,
  toIsoTime,
} from '../../core';
import type { ReadOutcome } from '../../export-plan';
import type { Canvas, Turn } from './classify-records';

function formatPrompt({ prompt, record }: Turn): string {
  const displayNames = record.notes
    .filter(({ url }) => url && !isWebAddress(url))
    .map(({ text }) => text.replace(/^\s*-\s/, ''));
  const text =
    displayNames.length > 0 ? paragraphs([prompt, attachmentNames(displayNames)]) : prompt;
  // A voice or image prompt can have neither text nor a subtitle that names its file.
  return text || attachmentNames(record.uploadNames) || '[Attachment]';
}

export function convertChat(externalId: string, turns: Turn[]): ReadOutcome {
  const messages: MessageInput[] = [];
  for (const turn of turns) {
    const createdAt = toIsoTime(turn.record.second);
    messages.push(
      { role: 'user', content: formatPrompt(turn), createdAt },
      { role: 'assistant', content: turn.record.answer, createdAt }
    );
  }
  return finishConversation({ externalId, messages });
}

export function convertCanvas(externalId: string, versions: Canvas[]): ReadOutcome {
  // An untitled conversation is normally named by its first words, which is useless for code.
  const defaultTitle = versions[0]?.document.startsWith('```') ? 'Untitled Canvas' : undefined;
  return finishConversation({
    externalId,
    title: versions[0]?.title || defaultTitle,
    messages: versions.map(({ record, title, document }) => ({
      role: 'assistant',
      content: document || title,
      createdAt: toIsoTime(record.second),
    })),
  });
}
