import { createHash } from 'node:crypto';
import type { CleanMessage } from './copy';

/** The id of a pushed conversation that has none. Ids are stored, so the input must never change. */
export function hashMessages(messages: CleanMessage[]): string {
  const hash = createHash('sha256');
  for (const { role, kind, model, createdAt, content } of messages) {
    hash.update(JSON.stringify([role, kind, model, createdAt, content.length])).update(content);
  }
  return hash.digest('base64url');
}
