import type { ConversationInput } from '@aforesaid/contract';

/** A conversation of one user message. */
export function buildConversation(
  title: string,
  content: string,
  overrides = {}
): ConversationInput {
  return {
    externalId: title,
    title,
    createdAt: '2025-03-12T10:00:00Z',
    messages: [{ role: 'user', content }],
    ...overrides,
  };
}
