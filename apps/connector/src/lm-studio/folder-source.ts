import { readFile } from 'node:fs/promises';
import { basename, relative } from 'node:path';
import {
  asFields,
  failure,
  parseJson,
  readLmStudioChat,
  type ReadOutcome,
} from '@aforesaid/importers';
import type { ChatSource } from '../chat-source';
import { errorCode } from '../errors';
import type { Host } from '../host';
import { listChatFiles, type ChatFile } from './list-chat-files';

const WATCH_SECONDS = 3;
const RETRY_SECONDS = [1, 2];
/** A broken file that is older than this isn't being written, so waiting won't mend it. */
const FRESH_MS = 30_000;
const HALF_WRITTEN = 'It is half-written or damaged, and will be tried again next time.';

const stampOf = ({ path, size, modifiedMs }: ChatFile): string => `${size} ${modifiedMs} ${path}`;

export function folderSource(root: string, host: Pick<Host, 'wait'>): ChatSource {
  let settled = new Set<string>();
  let listed = new Set<string>();

  const failed = (path: string, reason: string): ReadOutcome =>
    failure(relative(root, path), reason);
  const closed = (path: string, code: string): ReadOutcome =>
    failed(path, `It can't be opened (${code}).`);

  /** Undefined while it is no whole JSON: LM Studio rewrites the file all through a reply. */
  async function readChat({ path, modifiedMs }: ChatFile): Promise<ReadOutcome | undefined> {
    let record: unknown;
    try {
      record = parseJson(new TextDecoder().decode(await readFile(path)));
    } catch (error) {
      return closed(path, errorCode(error));
    }
    if (record === undefined) return undefined;
    const outcome = readLmStudioChat(asFields(record), basename(path));
    if (outcome?.type === 'conversation') {
      outcome.conversation.createdAt ??= new Date(modifiedMs).toISOString();
    }
    return outcome ?? failed(path, "It isn't an LM Studio chat in any known form.");
  }

  /** Returns the files that were half-written. */
  async function* readChats(files: ChatFile[]): AsyncGenerator<ReadOutcome, ChatFile[]> {
    const halfWritten: ChatFile[] = [];
    for (const file of files) {
      const outcome = await readChat(file);
      if (!outcome || outcome.type === 'failed') listed.delete(stampOf(file));
      if (outcome) yield outcome;
      else halfWritten.push(file);
    }
    return halfWritten;
  }

  async function* read(): AsyncGenerator<ReadOutcome> {
    const listing = await listChatFiles(root);
    listed = new Set(listing.files.map(stampOf));
    for (const { path, code } of listing.closed) yield closed(path, code);

    let halfWritten = yield* readChats(listing.files.filter(file => !settled.has(stampOf(file))));
    for (const seconds of RETRY_SECONDS) {
      if (!halfWritten.some(file => Date.now() - file.modifiedMs < FRESH_MS)) break;
      await host.wait(seconds);
      halfWritten = yield* readChats(halfWritten);
    }
    for (const { path } of halfWritten) yield failed(path, HALF_WRITTEN);
  }

  return { place: root, watchSeconds: WATCH_SECONDS, read, settle: () => (settled = listed) };
}
