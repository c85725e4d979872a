import { hash } from 'node:crypto';
import { ApiError, type CheckedSearchRequest } from '@aforesaid/contract';
import { z } from 'zod';
import type { Rank } from './ranking';

// A little beyond the four-digit years that a conversation can have, and within PostgreSQL's.
const timeSchema = z.int().min(Date.UTC(-1, 0)).max(Date.UTC(10_001, 0));
const cursorSchema = z.tuple([z.string(), z.boolean(), z.int(), timeSchema, z.uuid()]);

function fingerprint({ q, source, model, from, to }: CheckedSearchRequest): string {
  const search = JSON.stringify([q, source.toSorted(), model.toSorted(), from, to]);
  return hash('sha256', search, 'base64url').slice(0, 8);
}

export function writeCursor(request: CheckedSearchRequest, last: Rank): string {
  const { together, score, createdAt, id } = last;
  const fields = [fingerprint(request), together, score, createdAt, id];
  return Buffer.from(JSON.stringify(fields)).toString('base64url');
}

function decode(cursor: string): z.infer<typeof cursorSchema> | undefined {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return undefined;
  }
}

/** The rank of the previous page's last result. */
export function readCursor(request: CheckedSearchRequest): Rank | undefined {
  if (!request.cursor) return undefined;
  const fields = decode(request.cursor);
  if (fields?.[0] !== fingerprint(request)) {
    const message = "That cursor isn't from this search. Start again from the first page.";
    throw new ApiError(400, 'invalid_request', message);
  }
  const [, together, score, createdAt, id] = fields;
  return { together, score, createdAt, id };
}
