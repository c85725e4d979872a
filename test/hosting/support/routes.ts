import type { Router } from '../../../apps/server/src/http/router';
import { chatAbout, type Owner } from './owner';

export interface SampleRequest {
  route: string;
  caller: 'anyone' | 'user' | 'key';
  id?: string;
  query?: Record<string, string>;
  body?: object;
}

/** Every route that the app really serves, as "GET /keys". */
export function servedRoutes(app: Router) {
  const routes = app.routes.map(({ method, path }) => `${method} ${path}`);
  return [...new Set(routes)].filter(route => route !== 'ALL /*').sort();
}

/** The method and path to send. */
export function target({ route, id = '', query }: SampleRequest): [string, string] {
  const [method, path] = route.split(' ');
  return [
    method!,
    path!.replace(':id', () => id) + (query ? `?${new URLSearchParams(query)}` : ''),
  ];
}

/** A well-formed request for each route, about `owner`'s things. Those that destroy come last. */
export function sampleRequests(owner: Owner): SampleRequest[] {
  const { importId, conversationId, keyId, refreshToken } = owner;
  const conversations = [chatAbout('sample', 'first')];
  const filters = {
    source: 'gemini',
    model: `${owner.word}-7b`,
    from: '2026-01-01',
    to: '2026-12-31',
  };
  const report = { tally: { read: 2, skipped: 0 }, failures: [{ title: 'One', reason: 'Broken' }] };
  const by = (caller: SampleRequest['caller'], requests: Omit<SampleRequest, 'caller'>[]) =>
    requests.map(request => ({ ...request, caller }));

  return [
    ...by('anyone', [
      { route: 'GET /' },
      { route: 'GET /app' },
      { route: 'GET /health' },
      { route: 'GET /openapi.json' },
      { route: 'POST /auth/code', body: { email: 'someone@example.com' } },
      {
        route: 'POST /auth/verify',
        body: { email: 'nobody@example.com', code: '123456', delivery: 'body' },
      },
      { route: 'POST /auth/refresh', body: { refreshToken } },
      { route: 'POST /auth/sign-out', body: { refreshToken } },
    ]),
    ...by('key', [{ route: 'POST /push', body: { conversations } }]),
    ...by('user', [
      { route: 'GET /search', query: { q: owner.word, ...filters, tz: 'Europe/Zurich' } },
      { route: 'GET /models' },
      { route: 'GET /insights', query: { tz: 'Europe/Zurich' } },
      { route: 'GET /conversations/:id', id: conversationId },
      { route: 'GET /imports' },
      { route: 'GET /content-hashes', query: { source: 'gemini' } },
      { route: 'GET /keys' },
      { route: 'GET /account' },
      { route: 'GET /account/export' },
      { route: 'POST /account/export-link' },
      {
        route: 'POST /imports/:id/batches',
        id: importId,
        body: { batchId: 'first', conversations },
      },
      {
        route: 'PATCH /imports/:id',
        id: importId,
        body: { status: 'uploading', error: 'None', ...report },
      },
      { route: 'POST /keys', body: { label: 'Laptop' } },
      { route: 'POST /keys/:id/revoke', id: keyId },
      { route: 'DELETE /conversations/:id', id: conversationId },
      { route: 'DELETE /imports/:id', id: importId },
      { route: 'POST /imports', body: { id: importId, source: 'claude', fileName: 'chats.zip' } },
      { route: 'DELETE /account' },
    ]),
  ];
}
