import { createHash } from 'node:crypto';
import type { CleanMessage, Copy } from './copy';

// Hashes are stored, and some serve as ids, so what goes into them must never change.
function hashOf(details: unknown[], messages: CleanMessage[]): string {
  const hash = createHash('sha256').update(JSON.stringify(details));
  for (const { role, kind, model, createdAt, content } of messages) {
    hash.update(JSON.stringify([role, kind, model, createdAt, content.length])).update(content);
  }
  return hash.digest('base64url');
}

export function hashMessages(messages: CleanMessage[]): string {
  return hashOf([], messages);
}

export function hashCopy({ title, model, createdAt, updatedAt, messages }: Copy): string {
  return hashOf([title, model, createdAt, updatedAt], messages);
}
