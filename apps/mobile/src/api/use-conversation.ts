import type { Conversation } from '@aforesaid/contract';
import {
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { CachedArchive } from './cache/cached-archive';
import { queryKeys } from './query-client';
import { useUserScope } from './user-provider';

/** Long enough that the screen doesn't repeat a prefetch that finished before it mounted. */
const STALE_TIME_MS = 2000;

function getQueryOptions(archive: CachedArchive, id: string): FetchQueryOptions<Conversation> {
  return {
    queryKey: queryKeys.conversation(id),
    queryFn: ({ signal }) => archive.getConversation(id, signal),
    staleTime: STALE_TIME_MS,
  };
}

/** Offline, this returns the cached copy, or fails with `UnreachableError` if there is none. */
export function useConversation(id: string): UseQueryResult<Conversation> {
  const { archive } = useUserScope();
  return useQuery(getQueryOptions(archive, id));
}

/** Returns a function that starts the request, so that it overlaps the navigation. */
export function usePrefetchConversation(): (id: string) => void {
  const { archive } = useUserScope();
  const queryClient = useQueryClient();
  return useCallback(
    id => void queryClient.prefetchQuery(getQueryOptions(archive, id)),
    [archive, queryClient]
  );
}
