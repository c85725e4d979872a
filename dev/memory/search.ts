import {
  ApiError,
  LIMITS,
  UNKNOWN_MODEL,
  type SearchPage,
  type SearchRequest,
  type SearchResult,
} from '@aforesaid/contract';
import type { Stored } from '@aforesaid/server/conversations/read';
import { isPrompt } from '@aforesaid/server/conversations/turns';
import {
  cutSnippet,
  matchConversation,
  parseQuery,
  type ConversationMatch,
  type Query,
} from '@aforesaid/text';
import { DateTime } from 'luxon';

interface Found extends ConversationMatch {
  conversation: Stored;
}

const UNSEARCHED: ConversationMatch = { together: true, ordinal: null, matchCount: 0 };

function passesFilters(conversation: Stored, request: SearchRequest): boolean {
  const { source = [], model = [], from, to, tz } = request;
  const day = DateTime.fromISO(conversation.createdAt, { zone: tz || 'UTC' }).toISODate() ?? '';
  return (
    (source.length === 0 || source.includes(conversation.source)) &&
    (model.length === 0 || model.includes(conversation.model ?? UNKNOWN_MODEL)) &&
    (!from || day >= from) &&
    (!to || day <= to)
  );
}

function byRank(a: Found, b: Found): number {
  return (
    Number(b.together) - Number(a.together) ||
    b.matchCount - a.matchCount ||
    Date.parse(b.conversation.createdAt) - Date.parse(a.conversation.createdAt)
  );
}

function toResult({ conversation, ordinal, matchCount }: Found, query: Query): SearchResult {
  const { id, title, source, model, createdAt, messages } = conversation;
  const shown = ordinal === null ? (messages.find(isPrompt) ?? messages[0]) : messages[ordinal];
  const snippet = cutSnippet(shown?.content ?? '', query);
  return { conversationId: id, title, source, model, createdAt, ordinal, snippet, matchCount };
}

/** Finds what the server would by reading everything, and ranks more simply. */
export function searchAll(conversations: Stored[], request: SearchRequest): SearchPage {
  const q = request.q?.trim() ?? '';
  const start = Number(request.cursor ?? 0);
  if ([...q].length > LIMITS.queryCharacters || !(start >= 0)) {
    throw new ApiError(400, 'invalid_request', 'The query is too long, or the cursor is wrong.');
  }

  const query = parseQuery(q);
  const found = conversations
    .filter(conversation => passesFilters(conversation, request))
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
