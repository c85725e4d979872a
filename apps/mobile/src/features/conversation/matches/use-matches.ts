import type { Conversation } from '@aforesaid/contract';
import type { Query } from '@aforesaid/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { MessageRows } from '../messages/rows';
import {
  findLanding,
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
  /** The ordinal of the message to land on. */
  at: number | undefined;
  /** Counting reads the whole conversation, so it waits until the landing is on screen. */
  canCount: boolean;
}

export interface Matches {
  isLanding: boolean;
  current: Match | null;
  position: number | null;
  /** Null until all are counted. */
  total: number | null;
  step(direction: 1 | -1): void;
}

export function useMatches({ conversation, messages, query, at, canCount }: MatchOptions): Matches {
  const subject = [conversation.id, conversation.updatedAt, messages.length, query];
  const target = messages.find(({ ordinal }) => ordinal === at);

  const landing = useQuery({
    queryKey: ['landing', subject, at],
    queryFn: ({ signal }) => findLanding(target?.pieces ?? [], query, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const { data: rows } = useQuery({
    queryKey: ['matches', subject],
    queryFn: ({ signal }) =>
      findMatchingRows(
        messages.flatMap(({ pieces }) => pieces),
        query,
        signal
      ),
    enabled: canCount && query.required.length > 0,
    staleTime: Infinity,
    gcTime: 0,
  });

  const [stepped, setStepped] = useState<{ query: Query; at?: number; match: Match | null }>();
  const hasStepped = stepped?.query === query && Object.is(stepped.at, at);
  const current = hasStepped ? stepped.match : (landing.data ?? null);

  return {
    isLanding: landing.isPending,
    current,
    position: positionOf(rows ?? [], current),
    total: rows ? totalOf(rows) : null,
    step: direction =>
      setStepped({ query, at, match: neighbourOf(rows ?? [], current, direction) }),
  };
}
