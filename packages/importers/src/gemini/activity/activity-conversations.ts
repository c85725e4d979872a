import type { MessageInput } from '@aforesaid/contract';
import {
  attachmentNames,
  finishConversation,
  isWebAddress,
  paragraphs,
  toIsoTime,
} from '../../core';
import type { ReadOutcome } from '../../export-plan';
import { htmlToMarkdown } from '../html/html-to-markdown';
import type { ActivityRecord } from './activity-record';
import { classifyRecords, type Canvas, type Turn } from './classify-records';
import { groupCanvases, groupTurns } from './group-activity';

/** For a recording or picture that no note names. */
function wordlessPrompt({ storedFiles, answerHtml }: ActivityRecord): string {
  const uploads = storedFiles.filter(name => !answerHtml.includes(name));
  return attachmentNames(uploads) || '[Attachment]';
}

function promptText({ prompt, record }: Turn): string {
  const uploads = record.notes.filter(({ url }) => url && !isWebAddress(url));
  const names = attachmentNames(uploads.map(({ text }) => text.replace(/^\s*-\s/, '')));
  return paragraphs([prompt, names]) || wordlessPrompt(record);
}

function chatOf(externalId: string, turns: Turn[]): ReadOutcome {
  const messages: MessageInput[] = [];
  for (const turn of turns) {
    const createdAt = toIsoTime(turn.record.second);
    messages.push(
      { role: 'user', content: promptText(turn), createdAt },
      { role: 'assistant', content: htmlToMarkdown(turn.record.answerHtml), createdAt }
    );
  }
  return finishConversation({ externalId, messages });
}

function documentOf(externalId: string, versions: Canvas[]): ReadOutcome {
  return finishConversation({
    externalId,
    title: versions[0]?.title,
    messages: versions.map(({ record, title, document }) => ({
      role: 'assistant',
      content: document || title,
      createdAt: toIsoTime(record.second),
    })),
  });
}

/** One function for each conversation in the log. Answers are converted only when it is called. */
export function activityConversations(records: ActivityRecord[]): (() => ReadOutcome)[] {
  const { turns, canvases } = classifyRecords(records);
  return [
    ...Array.from(
      groupTurns(turns),
      ([id, chat]) =>
        () =>
          chatOf(id, chat)
    ),
    ...Array.from(
      groupCanvases(canvases),
      ([id, versions]) =>
        () =>
          documentOf(id, versions)
    ),
  ];
}
