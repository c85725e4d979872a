import {
  asFields,
  asId,
  asText,
  currentBranch,
  finishConversation,
  isFields,
  toIsoTime,
  toMillis,
  type Fields,
} from '../core';
import type { ReadOutcome } from '../export-plan';
import { namedModel, readMessage } from './message';
import type { PasteTexts } from './pastes';

/** DeepSeek's export has the same file name and the same tree, with other messages in it. */
export function isDeepSeekRecord(record: Fields): boolean {
  const nodes = Object.values(asFields(record.mapping));
  const { message } = asFields(nodes.find(node => isFields(asFields(node).message)));
  return isFields(message) && 'fragments' in message && !('author' in message);
}

export function isChatGptRecord(record: Fields): boolean {
  return isFields(record.mapping) && !isDeepSeekRecord(record);
}

/** The messages of the current branch, from the root. */
export function findBranchMessages(record: Fields): Fields[] {
  const mapping = asFields(record.mapping);
  const currentId = asId(record.current_node);
  const ids = Object.keys(mapping);
  // Without a current node the order of `ids` breaks ties, so it must not be the file's key order.
  if (!ids.includes(currentId)) ids.sort();
  const nodes = new Map<string, Fields>();
  for (const id of ids) nodes.set(id, asFields(mapping[id]));

  const branch = currentBranch(
    {
      nodes,
      parentOf: node => asId(node.parent),
      timeOf: node => toMillis(asFields(node.message).create_time),
    },
    [currentId]
  );
  return branch.map(node => node.message).filter(isFields);
}

/** `messages` is the result of `findBranchMessages(record)`. */
export function readConversation(
  record: Fields,
  messages: Fields[],
  pasteTexts: PasteTexts
): ReadOutcome | undefined {
  // Real shards can have `{}` in place of a conversation.
  if (!isFields(record.mapping)) {
    return Object.keys(record).length === 0 ? { type: 'blank' } : undefined;
  }
  return finishConversation({
    externalId: asId(record.conversation_id) || asId(record.id),
    title: asText(record.title),
    fallbackModel: namedModel(record.default_model_slug),
    createdAt: toIsoTime(record.create_time),
    updatedAt: toIsoTime(record.update_time),
    messages: messages.flatMap(message => readMessage(message, pasteTexts)),
  });
}
