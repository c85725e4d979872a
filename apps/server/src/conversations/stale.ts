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

function selectDialogue(messages: CleanMessage[]): CleanMessage[] {
  return messages.filter(message => message.role !== 'system' && !isUpload(message));
}

/**
 * Claude blanks a deleted chat and advances its `updatedAt`, but can leave uploads or prompts.
 * True if, uploads and system messages aside, `incoming` has only prompts and only omits messages.
 */
export function isBlanked(stored: CleanMessage[], incoming: CleanMessage[]): boolean {
  const dialogue = selectDialogue(incoming);
  return (
    dialogue.every(({ role }) => role === 'user') &&
    onlyOmitsMessages(selectDialogue(stored), dialogue)
  );
}
