import {
  timeZoneSchema,
  type Account,
  type ArchiveApi,
  type AuthApi,
  type Insights,
} from '@aforesaid/contract';
import { toConversation, type Stored } from '@aforesaid/server/conversations/read';
import {
  rankModels,
  listRecentMonths,
  summarize,
  type Group,
} from '@aforesaid/server/insights/summarize';
import { prepareDownload } from './download';
import { importCalls } from './imports';
import { keyCalls } from './keys';
import { checked, emptyArchive, find } from './memory-archive';
import { DEMO_USER } from './open-auth';
import { searchAll } from './search';

function toGroup({ source, model, messages }: Stored): Group {
  return { source, model, conversations: 1, messages: messages.length };
}

function computeInsights(conversations: Stored[], timeZone: string): Insights {
  const times = conversations.map(({ createdAt }) => new Date(createdAt));
  const months = listRecentMonths(timeZone, new Date()).map(({ month, start, end }) => ({
    month,
    count: times.filter(time => time >= start && time < end).length,
  }));
  return summarize(conversations.map(toGroup), months);
}

function storageOf(conversations: Stored[]): Account['storage'] {
  const texts = conversations.flatMap(({ messages }) => messages.map(({ content }) => content));
  return {
    conversations: conversations.length,
    messages: texts.length,
    textBytes: new Blob(texts).size,
  };
}

/**
 * One user's archive, in memory. It runs in a browser too, on the server's own pure functions.
 * Given `auth`, the account shows the address that signed in.
 */
export function createMemoryApi(auth?: AuthApi): ArchiveApi {
  const archive = emptyArchive();
  const { conversations } = archive;
  const all = (): Stored[] => [...conversations.values()];
  const createdAt = new Date().toISOString();

  return {
    checkHealth: async () => {},

    search: async request => searchAll(all(), request),
    listModels: async () => rankModels(all().map(toGroup)),
    getInsights: async timeZone => computeInsights(all(), checked(timeZoneSchema, timeZone, 400)),

    async getConversation(id) {
      const { contentHash, ...stored } = find(conversations, id, 'conversation');
      return toConversation(stored);
    },
    async deleteConversation(id) {
      conversations.delete(find(conversations, id, 'conversation').id);
    },

    ...importCalls(archive),
    ...keyCalls(archive),

    async getAccount() {
      const user = (await auth?.restoreUser()) ?? DEMO_USER;
      return { ...user, createdAt, storage: storageOf(all()) };
    },
    prepareDownload: () => prepareDownload(all()),
    async deleteAccount() {
      for (const rows of [conversations, archive.imports, archive.keys]) rows.clear();
    },
  };
}
