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

/** DeepSeek's export has the same file name and the same tree, with other messages in it. */
export function isDeepSeekRecord(record: Fields): boolean {
  const nodes = Object.values(asFields(record.mapping));
  const { message } = asFields(nodes.find(node => isFields(asFields(node).message)));
  return isFields(message) && 'fragments' in message && !('author' in message);
}

export function isChatGptRecord(record: Fields): boolean {
  return isFields(record.mapping) && !isDeepSeekRecord(record);
}

export function readConversation(record: Fields): ReadOutcome | undefined {
  const { mapping } = record;
  if (!isFields(mapping)) return undefined;
  const nodes = new Map<string, Fields>();
  for (const id of Object.keys(mapping)) nodes.set(id, asFields(mapping[id]));

  const branch = currentBranch(
    {
      nodes,
      parentOf: node => asId(node.parent),
      timeOf: node => toMillis(asFields(node.message).create_time),
    },
    [asId(record.current_node)]
  );
  return finishConversation({
    externalId: asId(record.conversation_id) || asId(record.id),
    title: asText(record.title),
    fallbackModel: namedModel(record.default_model_slug),
    createdAt: toIsoTime(record.create_time),
    updatedAt: toIsoTime(record.update_time),
    messages: branch.flatMap(node => readMessage(asFields(node.message))),
  });
}
