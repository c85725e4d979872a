import type { ConversationInput } from './conversation';

const hex = (word: number): string => (word >>> 0).toString(16).padStart(8, '0');

function mix(state: number, unit: number, multiplier: number): number {
  const product = Math.imul(state ^ unit, multiplier);
  return product ^ (product >>> 15);
}

/**
 * Sixteen hex digits that stand for these texts. Not cryptographic: SHA-256 in JavaScript would
 * take most of an import's time on a phone. Stored ids are made of it, so it must never change.
 */
export function hashTexts(texts: Iterable<string>): string {
  let high = 0x243f6a88;
  let low = 0x13198a2e;
  for (const text of texts) {
    for (let at = 0; at < text.length; at += 2) {
      // Past the end, charCodeAt gives NaN, which shifts to 0.
      const pair = text.charCodeAt(at) | (text.charCodeAt(at + 1) << 16);
      high = mix(high, pair, 0x9e3779b1);
      low = mix(low + high, pair, 0x85ebca6b);
    }
    high = mix(high + low, ~text.length, 0x9e3779b1);
    low = mix(low, high, 0x85ebca6b);
  }
  return hex(high) + hex(low);
}

/** The `contentHash` of a conversation. The server stores it, and the app compares against it. */
export function hashConversation(conversation: ConversationInput): string {
  const { title, model, createdAt, updatedAt, messages } = conversation;
  const texts = [title ?? '', model ?? '', createdAt ?? '', updatedAt ?? ''];
  for (const message of messages) {
    const { role, kind = 'text', content } = message;
    texts.push(role, kind, message.model ?? '', message.createdAt ?? '', content);
  }
  return hashTexts(texts);
}
