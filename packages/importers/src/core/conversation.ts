import { deriveTitle, hashTexts, LIMITS, type MessageInput } from '@aforesaid/contract';
import { cleanText } from '@aforesaid/text';
import type { ReadOutcome } from '../export-plan';
import { oneLine, trimBlock } from './markdown';

/** What an adapter found. Anything may be blank or absent; times come from `toIsoTime`. */
export interface ConversationDraft {
  externalId?: string;
  title?: string;
  /** Used when no message names a model. */
  fallbackModel?: string;
  createdAt?: string;
  updatedAt?: string;
  messages: MessageInput[];
}

function modelName(model: string | null | undefined): string | undefined {
  return (model && cleanText(model.slice(0, LIMITS.modelCharacters)).trim()) || undefined;
}

function tidyMessage({ role, kind, content, model, createdAt }: MessageInput): MessageInput {
  return {
    role,
    kind: kind === 'text' ? undefined : kind,
    content: trimBlock(cleanText(content)),
    model: modelName(model),
    createdAt: createdAt ?? undefined,
  };
}

/** Trimmed and fit to store, without the blank ones. */
export function tidyMessages(messages: MessageInput[]): MessageInput[] {
  return messages.map(tidyMessage).filter(message => message.content !== '');
}

function externalIdOf(ownId: string, messages: MessageInput[]): string {
  if (ownId.length > LIMITS.externalIdCharacters) return `hash:${hashTexts([ownId])}`;
  return ownId || `hash:${hashTexts(messages.flatMap(({ role, content }) => [role, content]))}`;
}

/** Drops blank messages and fills in what the export left out. No time is ever made up. */
export function finishConversation(draft: ConversationDraft): ReadOutcome {
  const messages = tidyMessages(draft.messages);
  if (messages.every(message => message.role === 'system')) return { type: 'blank' };

  const isDated = draft.createdAt !== undefined && draft.updatedAt !== undefined;
  const times = isDated ? [] : messages.flatMap(message => message.createdAt ?? []).sort();
  const model = messages.findLast(message => message.model)?.model;
  return {
    type: 'conversation',
    conversation: {
      externalId: externalIdOf(cleanText(draft.externalId ?? '').trim(), messages),
      title: oneLine(cleanText(draft.title ?? '')) || deriveTitle(messages),
      model: model ?? modelName(draft.fallbackModel) ?? null,
      createdAt: draft.createdAt ?? times[0] ?? draft.updatedAt,
      updatedAt: draft.updatedAt ?? times.at(-1),
      messages,
    },
  };
}
