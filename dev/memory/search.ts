import {
  LIMITS,
  searchRequestSchema,
  UNKNOWN_MODEL,
  type SearchPage,
  type SearchRequest,
  type SearchResult,
} from '@aforesaid/contract';
import type { Stored } from '@aforesaid/server/conversations/read';
import { isPrompt } from '@aforesaid/server/conversations/turns';
import { toFilters, type Filters } from '@aforesaid/server/search/querying/filters';
import {
  cutSnippet,
  matchConversation,
  parseQuery,
  type ConversationMatch,
  type Query,
} from '@aforesaid/text';
import { z } from 'zod';
import { checked } from './memory-archive';

interface Found extends ConversationMatch {
  conversation: Stored;
}

const UNSEARCHED: ConversationMatch = { together: true, ordinal: null, matchCount: 0 };

const cursorSchema = z.coerce.number().int().min(0).default(0);

function byRank(a: Found, b: Found): number {
  return (
    Number(b.together) - Number(a.together) ||
    b.matchCount - a.matchCount ||
    Date.parse(b.conversation.createdAt) - Date.parse(a.conversation.createdAt)
  );
}

function matchesFilters(conversation: Stored, [sources, models, from, before]: Filters): boolean {
  const createdAt = new Date(conversation.createdAt);
  return (
    (!sources || sources.includes(conversation.source)) &&
    (!models || models.includes(conversation.model ?? UNKNOWN_MODEL)) &&
    (!from || createdAt >= from) &&
    (!before || createdAt < before)
  );
}

function toResult({ conversation, ordinal, matchCount }: Found, query: Query): SearchResult {
  const { id, title, source, model, createdAt, messages } = conversation;
  const shown = ordinal === null ? (messages.find(isPrompt) ?? messages[0]) : messages[ordinal];
  const snippet = cutSnippet(shown?.content ?? '', query);
  return { conversationId: id, title, source, model, createdAt, ordinal, snippet, matchCount };
}

/** Returns the same matches as the server, by a full scan and with a simpler ranking. */
export function searchAll(conversations: Stored[], request: SearchRequest): SearchPage {
  const search = checked(searchRequestSchema, request, 400);
  const start = checked(cursorSchema, search.cursor, 400);
  const filters = toFilters(search);
  const { q } = search;
  const query = parseQuery(q);
  const found = conversations
    .filter(conversation => matchesFilters(conversation, filters))
    .flatMap(conversation => {
      const contents = conversation.messages.map(({ content }) => content);
      const match = q ? matchConversation({ ...conversation, contents }, query) : UNSEARCHED;
      return match ? { ...match, conversation } : [];
    })
    .sort(byRank);

  const end = start + LIMITS.searchPageSize;
  return {
    results: found.slice(start, end).map(result => toResult(result, query)),
    nextCursor: end < found.length ? String(end) : null,
    total: found.length,
    suggestion: null,
  };
}
