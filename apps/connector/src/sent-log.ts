import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { ConversationInput } from '@aforesaid/contract';
import { parseJson } from '@aforesaid/importers';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import { ConnectorError } from './errors';

const VERSION = 1;

const headerSchema = z.object({ version: z.number() });
const logSchema = z.object({ version: z.literal(VERSION), sent: z.record(z.string(), z.string()) });

/** What has reached one archive through one key. It holds only hashes: no key, and no chat text. */
export interface SentLog {
  /** Of the copy that was last sent. */
  fingerprintOf(externalId: string): string | undefined;
  /** Synchronous, so that concurrent batches cannot interleave their read-modify-write. */
  add(conversations: ConversationInput[]): void;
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

function readLog(path: string): Record<string, string> {
  if (!existsSync(path)) return {};
  const stored = parseJson(readFileSync(path, 'utf8'));
  const log = logSchema.safeParse(stored).data;
  if (log) return log.sent;
  throw new ConnectorError(
    (headerSchema.safeParse(stored).data?.version ?? 0) > VERSION
      ? `${path} was written by a newer connector. Download connector.mjs again.`
      : `${path} is damaged. Delete it to send every chat again, also those deleted from the archive.`
  );
}

export function openSentLog({ homeDir, tool, server, key }: SentLogOwner): SentLog {
  const path = join(homeDir, '.aforesaid', `${tool}-${digest([server, key])}.json`);
  let sent = readLog(path);
  return {
    fingerprintOf: externalId => sent[digest(externalId)],
    add(conversations) {
      // Another process may be syncing a different directory with the same key.
      sent = readLog(path);
      for (const conversation of conversations) {
        sent[digest(conversation.externalId)] = fingerprint(conversation);
      }
      mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
      writeFileAtomic.sync(path, JSON.stringify({ version: VERSION, sent }), { mode: 0o600 });
    },
  };
}
