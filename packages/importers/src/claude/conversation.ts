import { asFieldsList, asId, asText, finishConversation, toIsoTime, type Fields } from '../core';
import type { ReadOutcome } from '../export-plan';
import { readMessage } from './message';
import { selectVisibleMessages } from './order';

export function isClaudeRecord(record: Fields): boolean {
  return Array.isArray(record.chat_messages);
}

export function readConversation(record: Fields): ReadOutcome | undefined {
  if (!isClaudeRecord(record)) return undefined;
  const messages = asFieldsList(record.chat_messages);
  return finishConversation({
    externalId: asId(record.uuid),
    title: asText(record.name),
    fallbackModel: asText(record.model),
    createdAt: toIsoTime(record.created_at),
    updatedAt: toIsoTime(record.updated_at),
    messages: selectVisibleMessages(messages, asId(record.current_leaf_message_uuid)).flatMap(
      readMessage
    ),
  });
}
