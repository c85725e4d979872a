import {
  accountSchema,
  apiKeySchema,
  batchResultSchema,
  contentHashListSchema,
  conversationSchema,
  createdKeySchema,
  exportLinkSchema,
  importListSchema,
  importRecordSchema,
  insightsSchema,
  keyListSchema,
  modelListSchema,
  searchPageSchema,
  type ArchiveApi,
  type AuthApi,
} from '@aforesaid/contract';
import type { z } from 'zod';
import { createHttpSession, type HttpOptions } from './http/http-session';
import { noReply, type Call } from './http/send';

export type { IssuedToken, RefreshTokenStore } from './http/credentials';
export type { HttpOptions, TabChannel } from './http/http-session';

/** For calls whose work grows with the archive. */
const SLOW = { timeoutMs: 150_000 };

function withQuery(path: string, query: Record<string, string | string[] | undefined>): string {
  const params = new URLSearchParams();
  for (const [name, values] of Object.entries(query)) {
    for (const value of [values].flat()) if (value) params.append(name, value);
  }
  return `${path}?${params.toString()}`;
}

/** Ids come from the address bar too, so they must not be able to name another route. */
const item = (list: string, id: string): string => `${list}/${encodeURIComponent(id)}`;

/** The real server, as the app's two interfaces. */
export function createHttpServices(options: HttpOptions): { api: ArchiveApi; auth: AuthApi } {
  const { auth, sendAsUser, checkHealth } = createHttpSession(options);

  const call = <T>(
    method: Call<T>['method'],
    path: string,
    reply: z.ZodType<T>,
    rest?: Pick<Call<T>, 'body' | 'bodyJson' | 'signal' | 'timeoutMs'>
  ): Promise<T> => sendAsUser({ method, path, reply, ...rest });

  const api: ArchiveApi = {
    checkHealth,

    search: (request, signal) =>
      call('GET', withQuery('/search', { ...request }), searchPageSchema, { signal }),
    listModels: async () => (await call('GET', '/models', modelListSchema)).models,
    getInsights: tz => call('GET', withQuery('/insights', { tz }), insightsSchema),

    getConversation: (id, signal) =>
      call('GET', item('/conversations', id), conversationSchema, { signal, ...SLOW }),
    deleteConversation: id => call('DELETE', item('/conversations', id), noReply),

    listImports: async () => (await call('GET', '/imports', importListSchema)).imports,
    createImport: body => call('POST', '/imports', importRecordSchema, { body }),
    async listContentHashes(source) {
      const path = withQuery('/content-hashes', { source });
      return (await call('GET', path, contentHashListSchema, SLOW)).hashes;
    },
    uploadBatch: (id, { batchId, conversationsJson }) =>
      call('POST', `${item('/imports', id)}/batches`, batchResultSchema, {
        bodyJson: `{"batchId":${JSON.stringify(batchId)},"conversations":${conversationsJson}}`,
        ...SLOW,
      }),
    updateImport: (id, body) => call('PATCH', item('/imports', id), importRecordSchema, { body }),
    deleteImport: id => call('DELETE', item('/imports', id), noReply, SLOW),

    listKeys: async () => (await call('GET', '/keys', keyListSchema)).keys,
    createKey: label => call('POST', '/keys', createdKeySchema, { body: { label } }),
    revokeKey: id => call('POST', `${item('/keys', id)}/revoke`, apiKeySchema),

    getAccount: () => call('GET', '/account', accountSchema),
    deleteAccount: () => call('DELETE', '/account', noReply, SLOW),
    async prepareDownload() {
      const server = options.server.get();
      const { path, fileName } = await call('POST', '/account/export-link', exportLinkSchema);
      return { url: server + path, fileName };
    },
  };

  return { api, auth };
}
