import type { MessageInput } from '@aforesaid/contract';
import {
  attachmentNames,
  finishConversation,
  isWebAddress,
  paragraphs,
  toIsoTime,
  type Pace,
} from '../../core';
import type { ReadOutcome } from '../../export-plan';
import { htmlToMarkdown } from '../html/html-to-markdown';
import type { ActivityRecord } from './activity-record';
import type { Canvas, Turn } from './classify-records';

/** For a recording or picture that no note names. */
function wordlessPrompt({ storedFiles, answerHtml }: ActivityRecord): string {
  const uploads = storedFiles.filter(name => !answerHtml.includes(name));
  return attachmentNames(uploads) || '[Attachment]';
}

function formatPrompt({ prompt, record }: Turn): string {
  const uploads = record.notes.filter(({ url }) => url && !isWebAddress(url));
  if (uploads.length === 0) return prompt || wordlessPrompt(record);
  const names = attachmentNames(uploads.map(({ text }) => text.replace(/^\s*-\s/, '')));
  return paragraphs([prompt, names]) || wordlessPrompt(record);
}

/** Awaits `pace` for each turn, because converting a long chat's HTML would block the UI thread. */
export async function convertChat(
  externalId: string,
  turns: Turn[],
  pace: Pace
): Promise<ReadOutcome> {
  const messages: MessageInput[] = [];
  for (const turn of turns) {
    await pace();
    const createdAt = toIsoTime(turn.record.second);
    messages.push(
      { role: 'user', content: formatPrompt(turn), createdAt },
      { role: 'assistant', content: htmlToMarkdown(turn.record.answerHtml), createdAt }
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
