import type { SearchResult } from '@aforesaid/contract';
import { CommonActions, useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import { usePrefetchConversation } from '../../api/use-conversation';
import type {
  ConversationParams,
  SearchParams,
  SearchStackScreenProps,
} from '../../navigation/routes';
import { searchParamsSchema } from './search-params';

export interface SearchRoute {
  params: SearchParams;
  /** The conversation that is open above or beside the results. */
  openId: string | undefined;
  change(changes: SearchParams): void;
  /** `query` is what the result answers, which offline may not be what is typed. */
  open(result: SearchResult, query: string): void;
}

/** The search lives in the route, and so in the address, where reload and Back find it. */
export function useSearchRoute({
  navigation,
  route,
}: SearchStackScreenProps<'Search'>): SearchRoute {
  const params = useMemo(() => searchParamsSchema.parse(route.params ?? {}), [route.params]);
  const conversation = useNavigationState(state =>
    state.routes.findLast(({ name }) => name === 'Conversation')
  );

  function change(changes: SearchParams): void {
    navigation.setParams(changes);
    if (!conversation) return;
    // Side by side, the address is the conversation's. Its old match means nothing to a new query.
    const carried = 'q' in changes ? { ...changes, at: undefined } : changes;
    navigation.dispatch({ ...CommonActions.setParams(carried), source: conversation.key });
  }

  // Read through a ref, so that a new query doesn't re-render every result card through `open`.
  const paramsRef = useRef(params);
  useEffect(() => {
    paramsRef.current = params;
  }, [params]);

  const prefetchConversation = usePrefetchConversation();
  const open = useCallback(
    ({ conversationId, ordinal }: SearchResult, query: string) => {
      prefetchConversation(conversationId);
      Keyboard.dismiss();
      navigation.navigate('Conversation', {
        ...paramsRef.current,
        q: query || undefined,
        id: conversationId,
        at: ordinal ?? undefined,
      });
    },
    [navigation, prefetchConversation]
  );

  const openId = (conversation?.params as ConversationParams | undefined)?.id;
  return { params, openId, change, open };
}
