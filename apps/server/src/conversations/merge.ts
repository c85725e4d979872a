import type { Source } from '@aforesaid/contract';
import { titleFromPrompt, toArchiveLine, withDefaults, type Archived } from './archived';
import type { Copy } from './copy';
import { mergeTurn } from './merge-turn';
import { pairTurns } from './pairing';
import { isBlanked, onlyOmitsMessages } from './stale';
import { joinTurns, promptSecond, splitTurns, type Turn } from './turns';

export interface MergeContext {
  source: Source;
  /** The default for missing times. */
  now: string;
}

/** The stored turns from before the copy's first prompt, which Google has since expired. */
function expiredTurns(stored: Turn[], incoming: Turn[]): Turn[] {
  const first = incoming[1];
  if (!first) return [];
  const start = promptSecond(first);
  const counterpart = pairTurns(stored, incoming).get(first);
  const end = stored.findIndex(turn => {
    const second = promptSecond(turn);
    return start === null || second === null ? turn === counterpart : second >= start;
  });
  const expired = end < 0 ? stored : stored.slice(0, end);
  // An export whose time zone was misread holds the same turns, only later.
  const isRepeated = expired.every(
    ({ prompt }, index) => prompt?.content === incoming[index]?.prompt?.content
  );
  return isRepeated ? [] : expired;
}

/** The copy, plus whatever only the archive still has. */
function withKeptMessages(stored: Archived, copy: Copy, source: Source): Copy {
  const storedTurns = splitTurns(stored.messages);
  const turns = splitTurns(copy.messages);
  const expired = source === 'gemini' ? expiredTurns(storedTurns, turns) : [];
  const pairs = pairTurns(storedTurns.slice(expired.length), turns);
  const messages = turns.flatMap(turn => {
    const counterpart = pairs.get(turn);
    return counterpart ? mergeTurn(counterpart, turn) : turn.messages;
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
  if (updatedAt < stored.updatedAt) return null;

  if (updatedAt === stored.updatedAt && onlyOmitsMessages(stored.messages, copy.messages)) {
    // A Gemini title is derived from the first prompt, so a different one is not a rename.
    const title = (source === 'gemini' ? null : copy.title) ?? stored.title;
    return title === stored.title ? null : { ...stored, title };
  }

  const { title, model, createdAt, messages } = withKeptMessages(stored, copy, source);
  const hasOwnTitle = stored.title !== titleFromPrompt(stored.messages);
  const merged: Archived = {
    ...stored,
    title: title ?? (hasOwnTitle ? stored.title : titleFromPrompt(messages)),
    model: model ?? stored.model,
    createdAt: createdAt ?? stored.createdAt,
    messages,
    ...(copy.updatedAt && { updatedAt: copy.updatedAt, isUpdatedAtStated: true }),
  };
  if (toArchiveLine(merged) === toArchiveLine(stored)) return null;
  return copy.updatedAt ? merged : { ...merged, updatedAt: now, isUpdatedAtStated: false };
}
