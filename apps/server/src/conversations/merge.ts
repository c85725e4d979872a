import type { Source } from '@aforesaid/contract';
import { titleFromPrompt, toArchiveLine, withDefaults, type Archived } from './archived';
import type { CleanMessage, Copy } from './copy';
import { mergeTurn } from './merge-turn';
import { pairTurns } from './pairing';
import { joinTurns, promptSecond, splitTurns, type Turn } from './turns';

export interface MergeContext {
  source: Source;
  /** The default for missing times. */
  now: string;
}

function isSameText(a: CleanMessage, b: CleanMessage | undefined): boolean {
  return a.role === b?.role && a.kind === b.kind && a.content === b.content;
}

function isSubsequence(part: CleanMessage[], whole: CleanMessage[]): boolean {
  let found = 0;
  for (const message of whole) {
    if (isSameText(message, part[found])) found += 1;
  }
  return found === part.length;
}

/** Claude blanks the text of a deleted chat, but may leave its uploads and their "[File: …]". */
function isOnlyUploads(messages: CleanMessage[]): boolean {
  return messages.every(
    ({ role, kind, content }) =>
      role === 'user' && (kind === 'attachment' || /^\[.*\]$/s.test(content))
  );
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
 * What the archive should hold after meeting another copy of a conversation, or null if nothing
 * changes. The copy replaces the stored one, but an older, blank or slimmer copy erases nothing.
 */
export function mergeCopy(
  stored: Archived | undefined,
  copy: Copy,
  { source, now }: MergeContext
): Archived | null {
  if (copy.messages.length === 0) return null;
  if (!stored) return withDefaults(copy, now);
  if (isOnlyUploads(copy.messages) && !isOnlyUploads(stored.messages)) return null;

  // Unless both state a time, neither is known to be newer.
  const updatedAt = (stored.isUpdatedAtStated ? copy.updatedAt : null) ?? stored.updatedAt;
  if (updatedAt < stored.updatedAt) return null;

  const isShorter = copy.messages.length < stored.messages.length;
  if (
    updatedAt === stored.updatedAt &&
    isShorter &&
    isSubsequence(copy.messages, stored.messages)
  ) {
    // Gemini's titles are only first prompts, so there a new one is no renaming.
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
