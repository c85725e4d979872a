import type { SearchResult } from '@aforesaid/contract';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import type { ResultPage } from '../../api/cache/cached-archive';
import { queryKeys } from '../../api/query-client';
import { useUserScope } from '../../api/user-provider';
import { deviceTimeZone } from '../../lib/format';
import type { SearchParams } from '../../navigation/routes';

export interface Found extends ResultPage {
  /** Differs from one search to the next. */
  key: string;
}

export interface SearchResults {
  /** All pages so far. While another search loads, these are still the previous one's. */
  found: Found | undefined;
  isSearching: boolean;
  isFetching: boolean;
  error: Error | null;
  failedToLoadMore: boolean;
  loadMore(): void;
  /** Runs the search again from its first page. */
  rerun(): Promise<unknown>;
  /** Brings the loaded pages up to date in place. */
  update(): void;
}

function joinPages({ pages }: InfiniteData<Found>): Found {
  // An import can move a conversation from one page to the next between two requests.
  const byId = new Map<string, SearchResult>();
  for (const result of pages.flatMap(page => page.results)) byId.set(result.conversationId, result);
  const joined = pages.reduce((first, { nextCursor }) => ({ ...first, nextCursor }));
  return { ...joined, results: [...byId.values()] };
}

export function useSearchResults(params: SearchParams, enabled: boolean): SearchResults {
  const { archive } = useUserScope();
  const queries = useQueryClient();
  const queryKey = queryKeys.search(params);

  const query = useInfiniteQuery({
    queryKey,
    enabled,
    queryFn: async ({ pageParam: cursor, signal }): Promise<Found> => ({
      ...(await archive.search({ ...params, tz: deviceTimeZone(), cursor }, signal)),
      key: hashKey(queryKey),
    }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
    // Coming back to an earlier search would otherwise reload every page that it had reached.
    gcTime: 0,
  });

  return {
    found: query.data,
    isSearching: query.isPlaceholderData,
    isFetching: query.isFetching,
    error: query.error,
    failedToLoadMore: query.isFetchNextPageError,

    loadMore() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });
    },

    rerun() {
      queries.setQueryData<InfiniteData<Found>>(
        queryKey,
        data => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      );
      return query.refetch();
    },

    update() {
      if (enabled) void query.refetch({ cancelRefetch: false });
    },
  };
}
