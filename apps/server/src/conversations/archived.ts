import { deriveTitle, LIMITS, type ConversationInput } from '@aforesaid/contract';
import { exceededJsonLimit } from '../http/json-shape';
import type { Copy } from './copy';

/** A conversation as the archive holds it: a copy with its gaps filled. */
export interface Archived extends Copy {
  title: string;
  createdAt: string;
  updatedAt: string;
  /** False where `updatedAt` is only a default, which says nothing about how new the copy is. */
  isUpdatedAtStated: boolean;
}

/** JSON escapes a control character as \u0000. */
const MAX_JSON_BYTES_PER_CHARACTER = 6;
/** Upper bounds on the characters that keys and metadata add to the message content. */
const MAX_OVERHEAD_CHARACTERS = { conversation: 4000, message: LIMITS.modelCharacters + 100 };

export function withDefaults(copy: Copy, now: string): Archived {
  const times = copy.messages.flatMap(({ createdAt }) => createdAt ?? []).sort();
  return {
    ...copy,
    title: copy.title ?? deriveTitle(copy.messages),
    createdAt: copy.createdAt ?? times[0] ?? copy.updatedAt ?? now,
    updatedAt: copy.updatedAt ?? times.at(-1) ?? copy.createdAt ?? now,
    isUpdatedAtStated: copy.updatedAt !== null,
  };
}

/** The conversation as one line of a download, which imports as the same conversation. */
export function toArchiveLine(conversation: Archived): string {
  const { externalId, title, model, createdAt, updatedAt } = conversation;
  const messages = conversation.messages.map(message => ({
    role: message.role,
    kind: message.kind === 'text' ? undefined : message.kind,
    model: message.model ?? undefined,
    createdAt: message.createdAt ?? undefined,
    content: message.content,
  }));
  const line: ConversationInput = { externalId, title, model, createdAt, updatedAt, messages };
  return `${JSON.stringify(line)}\n`;
}

/** True if a restore of the archive line would exceed LIMITS.conversationBytes or JSON_LIMITS. */
export function exceedsSizeLimit(conversation: Archived): boolean {
  const maxCharacters = conversation.messages.reduce(
    (sum, { content }) => sum + content.length + MAX_OVERHEAD_CHARACTERS.message,
    MAX_OVERHEAD_CHARACTERS.conversation
  );
  // The bound avoids serializing all but the largest conversations.
  if (maxCharacters * MAX_JSON_BYTES_PER_CHARACTER <= LIMITS.conversationBytes) return false;
  const line = toArchiveLine(conversation);
  const batchBody = `{"batchId":"","conversations":[${line}]}`;
  return (
    new TextEncoder().encode(line).length > LIMITS.conversationBytes ||
    exceededJsonLimit(batchBody) !== null
  );
}
