import type { Conversation } from '@aforesaid/contract';
import type { Query } from '@aforesaid/text';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { MessageRows } from '../messages/rows';
import {
  findInitialMatch,
  findMatchingRows,
  neighbourOf,
  positionOf,
  totalOf,
  type Match,
} from './find-matches';

interface MatchOptions {
  conversation: Conversation;
  messages: MessageRows[];
  query: Query;
  /** The ordinal of the message to open at. */
  at: number | undefined;
}

export interface Matches {
  current: Match | null;
  position: number | null;
  /** Null until all are counted. */
  total: number | null;
  step(direction: 1 | -1): void;
}

export function useMatches({ conversation, messages, query, at }: MatchOptions): Matches {
  const initialMatch = useMemo(() => {
    const message = messages.find(({ ordinal }) => ordinal === at);
    return findInitialMatch(message?.pieces ?? [], query);
  }, [messages, query, at]);

  const { data: rows } = useQuery({
    queryKey: ['matches', conversation.id, conversation.updatedAt, messages.length, query],
    queryFn: ({ signal }) =>
      findMatchingRows(
        messages.flatMap(({ pieces }) => pieces),
        query,
        signal
      ),
    enabled: query.required.length > 0,
    staleTime: Infinity,
    gcTime: 0,
  });

  const [stepped, setStepped] = useState<{ query: Query; at?: number; match: Match | null }>();
  const hasStepped = stepped?.query === query && Object.is(stepped.at, at);
  const current = hasStepped ? stepped.match : initialMatch;

  return {
    current,
    position: positionOf(rows ?? [], current),
    total: rows ? totalOf(rows) : null,
    step: direction =>
      setStepped({ query, at, match: neighbourOf(rows ?? [], current, direction) }),
  };
}
