import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  SOURCES,
  type SearchPage,
  type SearchRequest,
  type SearchResult,
  type Snippet,
  type Source,
} from '@aforesaid/contract';
import type { Reply, TestServer, TestUser } from '../../__tests__/support/test-server';

export interface TestConversation {
  /** Defaults to the title, so saving a title again updates that conversation. */
  externalId?: string;
  title: string;
  contents: string[];
  source?: Source;
  model?: string | null;
  createdAt?: string;
}

/** A new user's archive, written and searched over HTTP. */
export class TestArchive {
  private revision = 0;

  private constructor(readonly owner: TestUser) {}

  static async create(
    server: TestServer,
    conversations: TestConversation[] = []
  ): Promise<TestArchive> {
    const archive = new TestArchive(await server.signIn());
    await archive.saveConversations(conversations);
    return archive;
  }

  async saveConversations(
    conversations: TestConversation[],
    batchSize: number = LIMITS.batchConversations
  ): Promise<void> {
    const updatedAt = new Date(Date.UTC(2026, 11, 1, 0, 0, ++this.revision)).toISOString();
    for (const source of SOURCES) {
      const inputs = conversations
        .filter(conversation => (conversation.source ?? 'chatgpt') === source)
        .map(({ externalId, title, contents, model, createdAt = '2026-03-01T12:00:00Z' }) => ({
          externalId: externalId ?? title,
          title,
          model,
          createdAt,
          updatedAt,
          messages: contents.map((content, ordinal) => ({
            role: ordinal % 2 === 0 ? 'user' : 'assistant',
            content,
          })),
        }));
      if (inputs.length === 0) continue;
      const id = randomUUID();
      await this.sendRequest('POST', '/imports', { id, source, fileName: 'export.zip' });
      while (inputs.length > 0) {
        await this.sendRequest('POST', `/imports/${id}/batches`, {
          batchId: randomUUID(),
          conversations: inputs.splice(0, batchSize),
        });
      }
    }
  }

  async deleteConversation(conversationId: string | undefined): Promise<void> {
    await this.sendRequest('DELETE', `/conversations/${conversationId}`);
  }

  fetchPage(request: SearchRequest): Promise<SearchPage> {
    const parameters = Object.entries(request).flatMap(([name, values]) =>
      [values ?? []].flat().map((value): [string, string] => [name, value])
    );
    return this.sendRequest('GET', `/search?${new URLSearchParams(parameters)}`);
  }

  async fetchAllPages(request: SearchRequest): Promise<SearchPage[]> {
    const page = await this.fetchPage(request);
    const cursor = page.nextCursor;
    return cursor ? [page, ...(await this.fetchAllPages({ ...request, cursor }))] : [page];
  }

  async findTitles(q: string, filters: SearchRequest = {}): Promise<string[]> {
    const pages = await this.fetchAllPages({ q, ...filters });
    return pages.flatMap(({ results }) => results.map(({ title }) => title));
  }

  async findFirstResult(q: string): Promise<SearchResult> {
    const [result] = (await this.fetchPage({ q })).results;
    if (!result) throw new Error(`Expected a result for q=${JSON.stringify(q)}.`);
    return result;
  }

  private async sendRequest(method: string, path: string, body?: unknown): Promise<Reply['body']> {
    const reply = await this.owner.request(method, path, body);
    if (reply.status >= 400) {
      throw new Error(`${method} ${path} returned ${reply.status}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body;
  }
}

export function getMarkedTexts({ text, marks }: Snippet): string[] {
  return marks.map(([start, end]) => text.slice(start, end));
}
