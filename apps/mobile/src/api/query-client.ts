import { UnreachableError, type SearchRequest } from '@aforesaid/contract';
import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Connection } from './connection';

/** The queries that hold chat text, which a deletion has to reach. */
export const queryKeys = {
  searches: ['search'],
  search: (request: SearchRequest): QueryKey => ['search', request],
  conversations: ['conversation'],
  conversation: (id: string): QueryKey => ['conversation', id],
};

export function createQueryClient(connection: Connection): QueryClient {
  function onError(error: Error): void {
    if (error instanceof UnreachableError) connection.check();
  }

  // Nothing waits for a network: screens show their offline state instead of an endless spinner,
  // and no deletion is queued to go off later.
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: () => connection.isOnline.get(),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
