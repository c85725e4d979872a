import type { CleanMessage } from './copy';

const FILE_PLACEHOLDER = /^\[.*\]$/s;

function isSameText(a: CleanMessage, b: CleanMessage | undefined): boolean {
  return a.role === b?.role && a.kind === b.kind && a.content === b.content;
}

/** True if `incoming` is a strict subsequence of `stored`, ignoring models and timestamps. */
export function onlyOmitsMessages(stored: CleanMessage[], incoming: CleanMessage[]): boolean {
  let matchCount = 0;
  for (const message of stored) {
    if (isSameText(message, incoming[matchCount])) matchCount += 1;
  }
  return matchCount === incoming.length && incoming.length < stored.length;
}

function isUpload({ role, kind, content }: CleanMessage): boolean {
  return role === 'user' && (kind === 'attachment' || FILE_PLACEHOLDER.test(content));
}

/**
 * Claude blanks a deleted chat and advances its `updatedAt`, but can leave uploads or prompts.
 * True if `incoming` has only user messages and, uploads aside, only omits stored messages.
 */
export function isBlanked(stored: CleanMessage[], incoming: CleanMessage[]): boolean {
  const excludeUploads = (messages: CleanMessage[]): CleanMessage[] =>
    messages.filter(message => !isUpload(message));
  return (
    incoming.every(({ role }) => role === 'user') &&
    onlyOmitsMessages(excludeUploads(stored), excludeUploads(incoming))
  );
}
