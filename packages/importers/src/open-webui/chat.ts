import {
  asFields,
  asFieldsList,
  asId,
  asList,
  currentBranch,
  finishConversation,
  firstText,
  isFields,
  toIsoTime,
  toMillis,
  type Fields,
} from '../core';
import type { ReadOutcome } from '../export-plan';
import { readMessage } from './message';

const DEFAULT_TITLE = 'New Chat';
/** Shared by all temporary chats of a browser session, so it identifies none of them. */
const TEMPORARY_CHAT_ID = /^local(:|$)/;

/** In the oldest exports a record is the chat itself. */
const chatOf = (record: Fields): Fields => (isFields(record.chat) ? record.chat : record);

export function isOpenWebUiChat(record: Fields): boolean {
  if (isFields(record.chat) || isFields(asFields(record.history).messages)) return true;
  return Array.isArray(record.messages) && Array.isArray(record.models);
}

/** `chat.messages` can be empty or a stub, so it counts only where there is no history. */
function visibleMessages(record: Fields, chat: Fields): Fields[] {
  const history = asFields(chat.history);
  const nodes = new Map<string, Fields>();
  for (const [id, node] of Object.entries(asFields(history.messages))) {
    // A late write to a deleted message leaves a node with none of these, and can point at it.
    if (isFields(node) && (node.role || node.parentId)) nodes.set(id, node);
  }
  if (nodes.size === 0) return asFieldsList(chat.messages);
  return currentBranch(
    { nodes, parentOf: node => asId(node.parentId), timeOf: node => toMillis(node.timestamp) },
    [asId(record.current_message_id), asId(history.currentId)]
  );
}

/** One record of an export or of the API, which share their shape. */
export function readOpenWebUiChat(record: Fields): ReadOutcome | undefined {
  if (!isOpenWebUiChat(record)) return undefined;
  const chat = chatOf(record);
  const id = asId(record.id) || asId(chat.id);
  return finishConversation({
    externalId: id && !TEMPORARY_CHAT_ID.test(id) ? `openwebui:${id}` : undefined,
    title: firstText(...[record.title, chat.title].filter(title => title !== DEFAULT_TITLE)),
    fallbackModel: firstText(asList(chat.models)[0]),
    createdAt: toIsoTime(record.created_at ?? record.timestamp ?? chat.timestamp),
    updatedAt: toIsoTime(record.updated_at),
    messages: [
      { role: 'system', content: firstText(asFields(chat.params).system, chat.system) },
      ...visibleMessages(record, chat).flatMap(readMessage),
    ],
  });
}
