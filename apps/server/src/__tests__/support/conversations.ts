import type { ConversationInput, MessageInput } from '@aforesaid/contract';

/** An ISO timestamp, `minutes` after 2026-03-01T10:00Z. */
export function getTimestamp(minutes: number) {
  return new Date(Date.UTC(2026, 2, 1, 10) + minutes * 60_000).toISOString();
}

function defineMessage(fields: Pick<MessageInput, 'role' | 'kind'>) {
  return (content: string, minutes?: number): MessageInput => ({
    ...fields,
    content,
    createdAt: minutes === undefined ? undefined : getTimestamp(minutes),
  });
}

export const createPrompt = defineMessage({ role: 'user' });
export const createAnswer = defineMessage({ role: 'assistant' });
export const createReasoning = defineMessage({ role: 'assistant', kind: 'reasoning' });
export const createAttachment = defineMessage({ role: 'user', kind: 'attachment' });
export const createToolOutput = defineMessage({ role: 'tool' });

/** For each number N, the messages "prompt N" and "answer N", both at minute N. */
export function createTurns(...turnNumbers: number[]) {
  return turnNumbers.flatMap(number => [
    createPrompt(`prompt ${number}`, number),
    createAnswer(`answer ${number}`, number),
  ]);
}

export function createConversation(
  externalId: string,
  overrides: Partial<ConversationInput> = {}
): ConversationInput {
  return {
    externalId,
    title: `Title ${externalId}`,
    createdAt: getTimestamp(0),
    updatedAt: getTimestamp(100),
    messages: createTurns(1),
    ...overrides,
  };
}

export function createConversations(count: number, overrides: Partial<ConversationInput> = {}) {
  return Array.from({ length: count }, (_, index) => createConversation(`id${index}`, overrides));
}

export function getContents(messages: { content: string }[] = []) {
  return messages.map(({ content }) => content);
}
