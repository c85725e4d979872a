import {
  asFields,
  asFieldsList,
  asText,
  baseName,
  finishConversation,
  firstText,
  toIsoTime,
  type Fields,
} from '../core';
import type { ReadOutcome } from '../export-plan';
import { readTurn, stepTimes } from './turn';

export const LM_STUDIO_SUFFIX = '.conversation.json';

/** The files carry no format version, so they are known by their shape. */
export function isLmStudioChat(record: Fields, path: string): boolean {
  if (!Array.isArray(record.messages)) return false;
  return (
    path.endsWith(LM_STUDIO_SUFFIX) || asFieldsList(record.messages).some(turn => turn.versions)
  );
}

function systemPrompt(record: Fields): string {
  const settings = asFieldsList(asFields(record.perChatPredictionConfig).fields);
  const setting = settings.find(({ key }) => key === 'llm.prediction.systemPrompt');
  return firstText(setting?.value, record.systemPrompt);
}

/** A chat has no id but its file's name. Its folder is left out, because moving it changes that. */
export function readLmStudioChat(record: Fields, path: string): ReadOutcome | undefined {
  if (!isLmStudioChat(record, path)) return undefined;
  const stem = baseName(path).replace(/(\.conversation)?\.json$/i, '');
  const turns = asFieldsList(record.messages);
  const createdAt = toIsoTime(record.createdAt) ?? toIsoTime(stem);
  const times = [
    createdAt,
    toIsoTime(record.userLastMessagedAt),
    toIsoTime(record.assistantLastMessagedAt),
    ...turns.flatMap(stepTimes),
  ];
  return finishConversation({
    externalId: `lmstudio:${stem}`,
    title: firstText(record.name, record.title),
    fallbackModel: asText(asFields(record.lastUsedModel).identifier),
    createdAt,
    updatedAt: times.filter(Boolean).sort().at(-1),
    messages: [{ role: 'system', content: systemPrompt(record) }, ...turns.flatMap(readTurn)],
  });
}
