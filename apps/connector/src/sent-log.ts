import { createHash } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ConversationInput } from '@aforesaid/contract';
import { parseJson } from '@aforesaid/importers';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import { ConnectorError, unlessMissing } from './errors';

const VERSION = 1;

const headerSchema = z.object({ version: z.number() });
const logSchema = z.object({ version: z.literal(VERSION), sent: z.record(z.string(), z.string()) });

/** What has reached one archive through one key. It holds only hashes: no key, and no chat text. */
export interface SentLog {
  /** Of the copy that was last sent. */
  fingerprintOf(externalId: string): string | undefined;
  add(conversations: ConversationInput[]): Promise<void>;
}

export interface SentLogOwner {
  homeDir: string;
  tool: string;
  server: string;
  key: string;
}

function digest(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 24);
}

/** Leaves out the chat's own times: pinning a chat moves them, and shouldn't bring a deleted one back. */
export function fingerprint({ title, messages }: ConversationInput): string {
  return digest([
    title,
    messages.map(({ role, kind, model, content }) => [role, kind, model, content]),
  ]);
}

async function readLog(path: string): Promise<Record<string, string>> {
  const text = await unlessMissing(readFile(path, 'utf8'));
  if (text === undefined) return {};
  const stored = parseJson(text);
  const log = logSchema.safeParse(stored).data;
  if (log) return log.sent;
  throw new ConnectorError(
    (headerSchema.safeParse(stored).data?.version ?? 0) > VERSION
      ? `${path} was written by a newer connector. Download connector.mjs again.`
      : `${path} is damaged. Delete it to send every chat again, also those deleted from the archive.`
  );
}

export async function openSentLog({ homeDir, tool, server, key }: SentLogOwner): Promise<SentLog> {
  const path = join(homeDir, '.aforesaid', `${tool}-${digest([server, key])}.json`);
  let sent = await readLog(path);
  return {
    fingerprintOf: externalId => sent[digest(externalId)],
    async add(conversations) {
      // Read afresh, since another connector may be watching another folder with the same key.
      sent = await readLog(path);
      for (const each of conversations) sent[digest(each.externalId)] = fingerprint(each);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFileAtomic(path, JSON.stringify({ version: VERSION, sent }), { mode: 0o600 });
    },
  };
}
