import { randomUUID } from 'node:crypto';
import type {
  BatchResult,
  Conversation,
  ImportCounts,
  ImportRecord,
  SearchResult,
  Source,
} from '@aforesaid/contract';
import type { TestUser } from './http';

export type ArchiveClient = ReturnType<typeof createArchiveClient>;

/** All four counts, with zero for those not given. */
export function createCounts(counts: Partial<ImportCounts>): ImportCounts {
  return { new: 0, updated: 0, skipped: 0, failed: 0, ...counts };
}

/** One user's routes. Every method but `request` throws on an error status. */
export function createArchiveClient(user: TestUser) {
  async function fetchJson(method: string, path: string, body?: unknown) {
    const response = await user.request(method, path, body);
    if (response.status < 400) return response.body;
    throw new Error(`${method} ${path} returned ${response.status}: ${response.body.error.code}`);
  }

  async function startImport(source: Source = 'chatgpt') {
    const id = randomUUID();
    await fetchJson('POST', '/imports', { id, source, fileName: 'export.zip' });
    return id;
  }

  function uploadBatch(
    importId: string,
    conversations: unknown[],
    batchId: string = randomUUID()
  ): Promise<BatchResult> {
    return fetchJson('POST', `/imports/${importId}/batches`, { batchId, conversations });
  }

  /** Runs an import of one batch and ends it with `status`. */
  async function runImport(
    conversations: unknown[],
    { source, status = 'done' }: Partial<Pick<ImportRecord, 'source' | 'status'>> = {}
  ): Promise<ImportRecord> {
    const importId = await startImport(source);
    await uploadBatch(importId, conversations);
    return fetchJson('PATCH', `/imports/${importId}`, { status });
  }

  async function listImports(): Promise<ImportRecord[]> {
    return (await fetchJson('GET', '/imports')).imports;
  }

  async function searchArchive(query = ''): Promise<SearchResult[]> {
    return (await fetchJson('GET', `/search?q=${encodeURIComponent(query)}`)).results;
  }

  /** The first page of recent conversations, with messages, ordered by `externalId`. */
  async function listConversations(): Promise<Conversation[]> {
    const results = await searchArchive();
    const conversations = await Promise.all(
      results.map(({ conversationId }) => fetchJson('GET', `/conversations/${conversationId}`))
    );
    return conversations.sort((a, b) => a.externalId.localeCompare(b.externalId));
  }

  return {
    ...user,
    fetchJson,
    startImport,
    uploadBatch,
    runImport,
    listImports,
    searchArchive,
    listConversations,
  };
}
