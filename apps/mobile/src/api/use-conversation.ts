import type { Conversation } from '@aforesaid/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from './query-client';
import { useUserScope } from './user-provider';

/** Offline, this gives the device's copy, or fails with `UnreachableError` if there is none. */
export function useConversation(id: string): UseQueryResult<Conversation> {
  const { archive } = useUserScope();
  return useQuery({
    queryKey: queryKeys.conversation(id),
    queryFn: ({ signal }) => archive.getConversation(id, signal),
  });
}
