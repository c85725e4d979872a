import {
  conversationSchema,
  searchPageSchema,
  type Conversation,
  type SearchPage,
  type SearchRequest,
} from '@aforesaid/contract';
import { z } from 'zod';
import type { UserStorage } from './device-data';
import { createRecentStore, type Bounds, type RecentStore } from './recent-store';

// Android's AsyncStorage can be limited to 6 MB in all, and can't read back a value over 2 MB.
const SEARCH_BOUNDS: Bounds = { entries: 50, totalBytes: 1_200_000, entryBytes: 300_000 };
export const CONVERSATION_BOUNDS: Bounds = {
  entries: 50,
  totalBytes: 3_800_000,
  entryBytes: 1_900_000,
};
const RESULTS_PER_SEARCH = 50;

const savedSearchSchema = searchPageSchema
  .pick({ results: true, total: true })
  .extend({ query: z.string() });
export type SavedSearch = z.infer<typeof savedSearchSchema>;

/** The latest searches and opened conversations, kept on the device. */
export interface OfflineCache {
  conversations: RecentStore<Conversation>;
  saveSearchPage(request: SearchRequest, page: SearchPage): Promise<void>;
  findSearch(request: SearchRequest): Promise<SavedSearch | null>;
  /** The most recent search that found something. */
  findLastSearch(): Promise<SavedSearch | null>;
  forgetSearches(): Promise<void>;
  /** Removes the conversation and every result that quotes it. */
  forgetConversation(id: string): Promise<void>;
}

function searchKey({ q = '', source = [], model = [], from, to }: SearchRequest): string {
  return JSON.stringify([q.toLowerCase(), [...source].sort(), [...model].sort(), from, to]);
}

export function withoutConversation<Page extends Pick<SearchPage, 'results' | 'total'>>(
  page: Page,
  id: string
): Page {
  const results = page.results.filter(result => result.conversationId !== id);
  if (results.length === page.results.length) return page;
  return { ...page, results, total: page.total && page.total - 1 };
}

function withNextPage(saved: SavedSearch, page: SearchPage): SavedSearch {
  if (saved.results.length >= RESULTS_PER_SEARCH) return saved;
  const known = new Set(saved.results.map(result => result.conversationId));
  const added = page.results.filter(result => !known.has(result.conversationId));
  return { ...saved, results: saved.results.concat(added).slice(0, RESULTS_PER_SEARCH) };
}

export function createOfflineCache(storage: UserStorage): OfflineCache {
  const searches = createRecentStore(storage, 'searches.v1', savedSearchSchema, SEARCH_BOUNDS);
  const conversations = createRecentStore(
    storage,
    'conversations.v1',
    conversationSchema,
    CONVERSATION_BOUNDS
  );

  return {
    conversations,

    saveSearchPage(request, page) {
      const key = searchKey(request);
      const { results, total } = page;
      if (!request.cursor) return searches.put(key, { query: request.q ?? '', results, total });
      return searches.update(
        saved => withNextPage(saved, page),
        other => other === key
      );
    },

    findSearch: request => searches.get(searchKey(request)),

    async findLastSearch() {
      for (const key of await searches.keys()) {
        const saved = await searches.get(key);
        if (saved?.results.length) return saved;
      }
      return null;
    },

    forgetSearches: () => searches.remove(() => true),

    async forgetConversation(id) {
      await conversations.remove(key => key === id);
      await searches.update(saved => withoutConversation(saved, id));
    },
  };
}
