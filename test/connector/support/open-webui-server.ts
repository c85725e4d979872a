import type { ServerResponse } from 'node:http';
import type { OpenWebUiRecord } from '../../../packages/importers/src/open-webui/__tests__/support/builders';
import { startLoopbackServer } from './loopback-server';

export const OPEN_WEBUI_KEY = `sk-${'0123456789abcdef'.repeat(2)}`;

const CHATS_PATH = '/api/v1/chats';
const PAGE_SIZE = 60;

export interface OpenWebUiState {
  version: string;
  records: OpenWebUiRecord[];
  /** If set, every chat route answers 403 with this `detail`. */
  forbiddenDetail?: string;
  /** Ids that the lists still return although `/{id}` no longer finds them. */
  deletedIds?: string[];
  /** Replaces the result of `/all`, to imitate offset paging during a concurrent write. */
  bulkRecords?: OpenWebUiRecord[];
  /** Cuts the body of `/all` short by this many characters. */
  truncatedCharacters?: number;
}

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function selectRows(records: OpenWebUiRecord[], page: string | null) {
  const rows = records
    .toSorted((a, b) => b.updated_at - a.updated_at)
    .map(({ id, title, created_at, updated_at }) => ({ id, title, created_at, updated_at }));
  return page === null
    ? rows
    : rows.slice((Number(page) - 1) * PAGE_SIZE, Number(page) * PAGE_SIZE);
}

/** A stand-in for the read-only part of Open WebUI's REST API. Tests may mutate `state`. */
export async function startOpenWebUiServer(state: OpenWebUiState) {
  const requestLines: string[] = [];
  const isAtLeastVersion = (version: string) =>
    state.version.localeCompare(version, 'en', { numeric: true }) >= 0;

  function sendAllRecords(response: ServerResponse) {
    const records = state.bulkRecords ?? state.records;
    const isNdjson = isAtLeastVersion('0.9.3');
    const body = isNdjson
      ? records.map(record => `${JSON.stringify(record)}\n`).join('')
      : JSON.stringify(records);
    response
      .writeHead(200, { 'Content-Type': isNdjson ? 'application/x-ndjson' : 'application/json' })
      .end(body.slice(0, body.length - (state.truncatedCharacters ?? 0)));
  }

  function listUnarchivedRows(query: URLSearchParams) {
    const includesFolders = isAtLeastVersion('0.6.31') && query.get('include_folders') === 'true';
    const includesPinned = isAtLeastVersion('0.6.34') && query.get('include_pinned') === 'true';
    const records = state.records
      .filter(record => !record.archived)
      .filter(record => includesFolders || !record.folder_id)
      .filter(record => includesPinned || !record.pinned);
    return selectRows(records, query.get('page'));
  }

  function handleChatRoute(route: string, query: URLSearchParams, response: ServerResponse) {
    if (route === '/all') return sendAllRecords(response);
    if (route === '/list') return sendJson(response, 200, listUnarchivedRows(query));
    if (route === '/archived') {
      const archived = state.records.filter(record => record.archived);
      return sendJson(response, 200, selectRows(archived, query.get('page') ?? '1'));
    }
    const record = state.records.find(({ id }) => route === `/${id}`);
    if (record && !state.deletedIds?.includes(record.id)) return sendJson(response, 200, record);
    return sendJson(response, 401, { detail: "We could not find what you're looking for :/" });
  }

  const server = await startLoopbackServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url!, `http://${request.headers.host}`);
    requestLines.push(`${request.method} ${pathname}`);
    if (pathname === '/api/version') return sendJson(response, 200, { version: state.version });
    if (!pathname.startsWith(CHATS_PATH)) {
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end('<!doctype html>');
    }
    if (state.forbiddenDetail) return sendJson(response, 403, { detail: state.forbiddenDetail });
    if (request.headers.authorization !== `Bearer ${OPEN_WEBUI_KEY}`) {
      return sendJson(response, 401, { detail: 'Your session has expired.' });
    }
    return handleChatRoute(pathname.slice(CHATS_PATH.length), searchParams, response);
  });
  return { ...server, state, requestLines };
}
