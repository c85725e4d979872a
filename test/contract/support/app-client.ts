import { randomUUID } from 'node:crypto';
import { blobFile } from '@aforesaid/blob-file';
import type { ArchiveApi, Conversation, SearchRequest, SearchResult } from '@aforesaid/contract';
import { createDevice } from '../../../apps/mobile/src/api/__tests__/support/device';
import { createHttpServices } from '../../../apps/mobile/src/api/http-services';
import { createImportJournal } from '../../../apps/mobile/src/features/import/import-journal';
import { runImport, type FileKind } from '../../../apps/mobile/src/features/import/run-import';
import { createProcessLocks } from '../../../apps/mobile/src/platform/native/process-locks';

interface SignInTarget {
  url: string;
  nextCode(email: string): Promise<string>;
}

/** The app's HTTP client, on in-memory device storage. */
export function createAppClient(url: string) {
  return createHttpServices({ ...createDevice(), server: { get: () => url } });
}

export async function signInAppClient(server: SignInTarget, email = `${randomUUID()}@example.com`) {
  const { api, auth } = createAppClient(server.url);
  await auth.requestCode(email);
  await auth.verifyCode(email, await server.nextCode(email));
  return api;
}

/** Runs the Import screen's pipeline: counting pass, parsing, batches and retries. */
export function importFile(api: ArchiveApi, kind: FileKind, content: Blob) {
  const platform = { storage: createDevice().storage, locks: createProcessLocks() };
  const journal = createImportJournal(platform, api, 'user');
  return runImport({ api, journal, kind, file: blobFile('export.zip', content) });
}

export async function downloadArchive(api: ArchiveApi) {
  const response = await fetch((await api.prepareDownload()).url);
  return response.blob();
}

export async function searchAllPages(api: ArchiveApi, request: SearchRequest = {}) {
  const results: SearchResult[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.search({ ...request, cursor });
    results.push(...page.results);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return results;
}

/** Every conversation without its generated ids, keyed by source and externalId. */
export async function readArchive(api: ArchiveApi) {
  const archive: Record<string, Omit<Conversation, 'id' | 'importId'>> = {};
  for (const { conversationId } of await searchAllPages(api)) {
    const { id, importId, ...conversation } = await api.getConversation(conversationId);
    archive[`${conversation.source}:${conversation.externalId}`] = conversation;
  }
  return archive;
}
