import { deriveTitle, type Source } from '@aforesaid/contract';
import { toArchiveLine, withDefaults, type Archived } from './archived';
import type { Copy } from './copy';
import { findExpiredTurns, restoreExpiredTurns } from './expired-turns';
import { mergeTurn } from './merge-turn';
import { pairTurns } from './pairing';
import { isBlanked, onlyOmitsMessages } from './stale';
import { answersOf, joinTurns, splitTurns, type Turn } from './turns';

export interface MergeContext {
  source: Source;
  /** The default for missing times. */
  now: string;
}

/** Answers that precede the first prompt are gone if `incoming` has no message there. */
function isRemoved(stored: Turn, incoming: Turn): boolean {
  return incoming.messages.length === 0 && answersOf(stored).length > 0;
}

/** The copy, plus whatever only the archive still has. */
function addKeptMessages(stored: Archived, copy: Copy, source: Source): Copy {
  const storedTurns = splitTurns(stored.messages);
  const turns = splitTurns(copy.messages);
  const expired = source === 'gemini' ? findExpiredTurns(storedTurns, turns) : [];
  const pairs = pairTurns(storedTurns.slice(expired.length), turns);
  const messages = turns.flatMap(turn => {
    const counterpart = pairs.get(turn);
    if (!counterpart || isRemoved(counterpart, turn)) return turn.messages;
    return mergeTurn(counterpart, turn);
  });
  if (expired.length === 0) return { ...copy, messages };
  // The copy takes its title and date from what it believes is the first turn.
  return { ...copy, title: null, createdAt: null, messages: joinTurns(expired).concat(messages) };
}

/**
 * Returns the conversation to store, or null if nothing changes. `copy` replaces `stored`, except
 * that an older, blanked or slimmed `copy` never removes stored text.
 */
export function mergeCopy(
  stored: Archived | undefined,
  copy: Copy,
  { source, now }: MergeContext
): Archived | null {
  if (copy.messages.length === 0) return null;
  if (!stored) return withDefaults(copy, now);
  if (isBlanked(stored.messages, copy.messages)) return null;

  // The two can be ordered only if both have an explicit updatedAt.
  const updatedAt = (stored.isUpdatedAtStated ? copy.updatedAt : null) ?? stored.updatedAt;
  if (updatedAt < stored.updatedAt) {
    return source === 'gemini' ? restoreExpiredTurns(stored, copy) : null;
  }

  if (updatedAt === stored.updatedAt && onlyOmitsMessages(stored.messages, copy.messages)) {
    // A Gemini title is derived from the first prompt, so a different one is not a rename.
    const title = (source === 'gemini' ? null : copy.title) ?? stored.title;
    return title === stored.title ? null : { ...stored, title };
  }

  const { title, model, createdAt, messages } = addKeptMessages(stored, copy, source);
  const hasOwnTitle = stored.title !== deriveTitle(stored.messages);
  const merged: Archived = {
    ...stored,
    title: title ?? (hasOwnTitle ? stored.title : deriveTitle(messages)),
    model: model ?? stored.model,
    createdAt: createdAt ?? stored.createdAt,
    messages,
    ...(copy.updatedAt && { updatedAt: copy.updatedAt, isUpdatedAtStated: true }),
  };
  if (toArchiveLine(merged) === toArchiveLine(stored)) return null;
  return copy.updatedAt ? merged : { ...merged, updatedAt: now, isUpdatedAtStated: false };
}
