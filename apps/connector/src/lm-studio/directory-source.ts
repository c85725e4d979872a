import { readFile, stat } from 'node:fs/promises';
import { basename, relative } from 'node:path';
import {
  asFields,
  failure,
  parseJson,
  readLmStudioChat,
  type ReadOutcome,
} from '@aforesaid/importers';
import type { ChatSource } from '../chat-source';
import { ConnectorError, errorCode, Outage, unlessMissing } from '../errors';
import type { Host } from '../host';
import { listChatFiles, type ChatFile } from './list-chat-files';

const POLL_INTERVAL_SECONDS = 3;
const RETRY_DELAYS_SECONDS = [1, 2];
/** An unparseable file with an older mtime is no longer being written, so it is not retried. */
const ACTIVE_WRITE_WINDOW_MS = 30_000;

const getFileVersion = ({ path, size, modifiedMs }: ChatFile): string =>
  `${size} ${modifiedMs} ${path}`;

/** Includes files that share a changed file's name, so that their id conflict is detected. */
function selectChangedFiles(files: ChatFile[], syncedVersions: Set<string>): ChatFile[] {
  const changedFiles = files.filter(file => !syncedVersions.has(getFileVersion(file)));
  const changedNames = new Set(changedFiles.map(file => basename(file.path)));
  return files.filter(file => changedNames.has(basename(file.path)));
}

export function createDirectorySource(directory: string, host: Pick<Host, 'wait'>): ChatSource {
  /** Undefined until the first sync completes. */
  let syncedVersions: Set<string> | undefined;
  let pendingVersions = new Set<string>();

  const createFailure = (path: string, reason: string): ReadOutcome =>
    failure(relative(directory, path), reason);
  const createOpenFailure = (path: string, code: string): ReadOutcome =>
    createFailure(path, `It can't be opened (${code}).`);

  async function checkDirectoryExists(): Promise<void> {
    if ((await unlessMissing(stat(directory)))?.isDirectory()) return;
    const message = `There is no folder at ${directory}.`;
    // A directory that disappears during --watch is usually on a drive that will be remounted.
    if (syncedVersions) throw new Outage(message);
    throw new ConnectorError(`${message} Give LM Studio's chat folder with --dir.`);
  }

  /** Returns undefined for invalid JSON: LM Studio rewrites the file repeatedly during a reply. */
  async function readChat({ path, modifiedMs }: ChatFile): Promise<ReadOutcome | undefined> {
    let record: unknown;
    try {
      record = parseJson(new TextDecoder().decode(await readFile(path)));
    } catch (error) {
      return createOpenFailure(path, errorCode(error));
    }
    if (record === undefined) return undefined;
    const outcome = readLmStudioChat(asFields(record), basename(path));
    if (outcome?.type === 'conversation') {
      outcome.conversation.createdAt ??= new Date(modifiedMs).toISOString();
    }
    return outcome ?? createFailure(path, "It isn't an LM Studio chat in any known form.");
  }

  /** Yields an outcome for each parseable file, and returns the unparseable ones. */
  async function* readChats(files: ChatFile[]): AsyncGenerator<ReadOutcome, ChatFile[]> {
    const unparseableFiles: ChatFile[] = [];
    for (const file of files) {
      const outcome = await readChat(file);
      if (!outcome || outcome.type === 'failed') pendingVersions.delete(getFileVersion(file));
      if (outcome) yield outcome;
      else unparseableFiles.push(file);
    }
    return unparseableFiles;
  }

  async function* readChangedChats(): AsyncGenerator<ReadOutcome> {
    await checkDirectoryExists();
    const { files, errors } = await listChatFiles(directory);
    pendingVersions = new Set(files.map(getFileVersion));
    for (const { path, code } of errors) yield createOpenFailure(path, code);

    let unparseableFiles = yield* readChats(selectChangedFiles(files, syncedVersions ?? new Set()));
    for (const seconds of RETRY_DELAYS_SECONDS) {
      const windowStartMs = Date.now() - ACTIVE_WRITE_WINDOW_MS;
      if (!unparseableFiles.some(file => file.modifiedMs > windowStartMs)) break;
      await host.wait(seconds);
      unparseableFiles = yield* readChats(unparseableFiles);
    }
    for (const { path } of unparseableFiles) {
      yield createFailure(
        path,
        'It is half-written or damaged, and will be tried again next time.'
      );
    }
  }

  return {
    place: directory,
    watchSeconds: POLL_INTERVAL_SECONDS,
    read: readChangedChats,
    settle: () => (syncedVersions = pendingVersions),
  };
}
