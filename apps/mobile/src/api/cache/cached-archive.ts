import {
  UnreachableError,
  type ArchiveApi,
  type Conversation,
  type SearchPage,
  type SearchRequest,
} from '@aforesaid/contract';
import type { Connection } from '../connection';
import { hasStatus } from '../has-status';
import type { OfflineCache } from './offline-cache';

// Serializing a long conversation for the cache would delay its first paint.
const LONG_MESSAGE_COUNT = 100;
const LONG_WRITE_DELAY_MS = 500;

export interface ResultPage extends SearchPage {
  /** The words that these results answer. */
  query: string;
  /** `last-saved` stands in, offline, for a search that the device has no copy of. */
  origin: 'server' | 'saved' | 'last-saved';
}

/** Reads from the server and keeps a copy, which answers when the server can't. */
export interface CachedArchive {
  search(request: SearchRequest, signal?: AbortSignal): Promise<ResultPage>;
  getConversation(id: string, signal?: AbortSignal): Promise<Conversation>;
  forgetConversation(id: string): Promise<void>;
  forgetImport(importId: string): Promise<void>;
  /** Forgets every saved conversation that the server doesn't confirm it still has. */
  forgetMissing(): Promise<void>;
}

export function createCachedArchive(
  api: Pick<ArchiveApi, 'search' | 'getConversation'>,
  cache: OfflineCache,
  connection: Omit<Connection, 'watch'>
): CachedArchive {
  async function liveOrSaved<T>(
    live: () => Promise<T>,
    saved: () => Promise<T | null>
  ): Promise<T> {
    try {
      if (connection.isOnline.get()) return await live();
    } catch (error) {
      if (!(error instanceof UnreachableError)) throw error;
    }
    connection.check();
    const copy = await saved();
    if (copy === null) throw new UnreachableError();
    return copy;
  }

  async function fetchPage(request: SearchRequest, signal?: AbortSignal): Promise<ResultPage> {
    const page = await api.search(request, signal);
    // A deletion aborts the reads that began before it, whose replies may hold what it removed.
    if (!signal?.aborted) void cache.saveSearchPage(request, page);
    return { ...page, query: request.q ?? '', origin: 'server' };
  }

  async function findSavedPage(request: SearchRequest): Promise<ResultPage | null> {
    if (request.cursor) return null;
    const exact = await cache.findSearch(request);
    const saved = exact ?? (await cache.findLastSearch());
    const origin = exact ? 'saved' : 'last-saved';
    return saved && { ...saved, nextCursor: null, suggestion: null, origin };
  }

  async function fetchConversation(id: string, signal?: AbortSignal): Promise<Conversation> {
    try {
      const conversation = await api.getConversation(id, signal);
      const delayMs = conversation.messageCount > LONG_MESSAGE_COUNT ? LONG_WRITE_DELAY_MS : 0;
      if (!signal?.aborted) void cache.conversations.put(id, conversation, delayMs);
      return conversation;
    } catch (error) {
      if (hasStatus(error, 404)) await cache.forgetConversation(id);
      throw error;
    }
  }

  return {
    search: (request, signal) =>
      liveOrSaved(
        () => fetchPage(request, signal),
        () => findSavedPage(request)
      ),

    getConversation: (id, signal) =>
      liveOrSaved(
        () => fetchConversation(id, signal),
        () => cache.conversations.get(id)
      ),

    forgetConversation: id => cache.forgetConversation(id),

    async forgetImport(importId) {
      // Results don't name their import, so no saved search can be trusted.
      await cache.forgetSearches();
      for (const id of await cache.conversations.keys()) {
        const saved = await cache.conversations.get(id);
        if (saved?.importId === importId) await cache.forgetConversation(id);
      }
    },

    async forgetMissing() {
      for (const id of await cache.conversations.keys()) {
        await api.getConversation(id).catch(() => cache.forgetConversation(id));
      }
    },
  };
}
