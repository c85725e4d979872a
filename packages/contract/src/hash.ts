import type { ConversationInput } from './conversation';

// Looked up once. In the loop, V8's lookup on strings of many representations would take most of
// the time, and Hermes looks up globals slowly.
const { charCodeAt } = String.prototype;
const { imul } = Math;

const hex = (word: number): string => (word >>> 0).toString(16).padStart(8, '0');

function mix(state: number, unit: number, multiplier: number): number {
  const product = imul(state ^ unit, multiplier);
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
    const { length } = text;
    for (let index = 0; index < length; index += 2) {
      const nextUnit = index + 1 < length ? charCodeAt.call(text, index + 1) : 0;
      const pair = charCodeAt.call(text, index) | (nextUnit << 16);
      high = mix(high, pair, 0x9e3779b1);
      low = mix(low + high, pair, 0x85ebca6b);
    }
    high = mix(high + low, ~length, 0x9e3779b1);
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
