import { findHits, termsOf } from './hits';
import type { Query } from './query';

export interface ConversationText {
  title: string;
  /** The messages' text, by ordinal. */
  contents: string[];
}

export interface ConversationMatch {
  /** Whether one message, or the title, holds every term. */
  together: boolean;
  /** The first message that holds the most terms; null if no message holds any. */
  ordinal: number | null;
  /** The messages that hold every term or, if there are none, those that hold any. */
  matchCount: number;
}

/** What a query means, by reading the whole conversation. Null if it doesn't match. */
export function matchConversation(
  { title, contents }: ConversationText,
  { required, excluded }: Query
): ConversationMatch | null {
  if (required.length + excluded.length === 0) return null;
  const texts = [title, ...contents];
  const held = texts.map(text => termsOf(findHits(text, required)));
  if (!required.every((_, term) => held.some(terms => terms.has(term)))) return null;
  if (texts.some(text => findHits(text, excluded).length > 0)) return null;

  const sizes = held.slice(1).map(terms => terms.size);
  const most = sizes.reduce((a, b) => Math.max(a, b), 0);
  const enough = most > 0 && most === required.length ? most : 1;
  return {
    together: held.some(terms => terms.size === required.length),
    ordinal: most > 0 ? sizes.indexOf(most) : null,
    matchCount: sizes.filter(size => size >= enough).length,
  };
}
