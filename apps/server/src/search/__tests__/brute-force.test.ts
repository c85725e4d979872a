import { UNKNOWN_MODEL, type SearchRequest, type Source } from '@aforesaid/contract';
import { matchConversation, parseQuery, type ConversationMatch } from '@aforesaid/text';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';
import { TestArchive, type TestConversation } from './test-archive';

type StoredConversation = Required<TestConversation>;

const CONVERSATION_COUNT = 80;
const SOURCES: Source[] = ['chatgpt', 'claude', 'local'];
const WORDS =
  'a an ant the then them café use useEffect effect c++ c# np.array 数据库 数据 库 ข้าว привет 42'.split(
    ' '
  );

const arbitraryWords = (maxLength: number) =>
  fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength }).map(words => words.join(' '));
const arbitraryContent = fc.record({
  title: arbitraryWords(2),
  contents: fc.array(arbitraryWords(8), { minLength: 1, maxLength: 5 }),
  model: fc.constantFrom('gpt-5', 'opus', null),
});
const arbitraryChange = fc.record({
  index: fc.nat(CONVERSATION_COUNT + 10),
  /** Null deletes the conversation. */
  content: fc.option(arbitraryContent, { freq: 3 }),
});
const arbitraryTerm = fc.oneof(
  { weight: 4, arbitrary: arbitraryWords(1) },
  fc
    .tuple(arbitraryWords(1), fc.integer({ min: 1, max: 3 }))
    .map(([word, length]) => word.slice(0, length)),
  arbitraryWords(3).map(words => `"${words}"`),
  arbitraryWords(2).map(words => `-"${words}"`)
);
const arbitraryFilters = fc.record(
  {
    source: fc.subarray(SOURCES, { minLength: 1 }),
    model: fc.subarray(['gpt-5', 'opus', UNKNOWN_MODEL], { minLength: 1 }),
    from: fc.constantFrom('2026-03-01', '2026-03-02'),
    to: fc.constantFrom('2026-03-02', '2026-03-04'),
    tz: fc.constantFrom('Asia/Kolkata', 'Pacific/Honolulu'),
  },
  { requiredKeys: [] }
);
const arbitraryRequest = fc
  .tuple(
    fc.array(arbitraryTerm, { minLength: 1, maxLength: 3 }),
    fc.option(arbitraryFilters, { freq: 2 })
  )
  .map(([terms, filters]): SearchRequest => ({ q: terms.join(' '), ...filters }));
const arbitraryRound = fc.record({
  changes: fc.array(arbitraryChange, { minLength: 4, maxLength: 8 }),
  requests: fc.array(arbitraryRequest, { minLength: 15, maxLength: 20 }),
});

/** The index determines the fields that an update cannot change, and makes the title unique. */
function buildConversation(
  { title, ...content }: Pick<StoredConversation, 'title' | 'contents' | 'model'>,
  index: number
): StoredConversation {
  return {
    ...content,
    externalId: String(index),
    title: `${title} ${index}`,
    source: SOURCES[index % SOURCES.length] ?? 'chatgpt',
    createdAt: new Date(Date.UTC(2026, 2, 1, (index % 20) * 5)).toISOString(),
  };
}

function passesFilters(conversation: StoredConversation, request: SearchRequest): boolean {
  const { source, model, from, to, tz = 'UTC' } = request;
  // The Swedish locale formats dates as YYYY-MM-DD.
  const day = new Date(conversation.createdAt).toLocaleDateString('sv', { timeZone: tz });
  return (
    (!source || source.includes(conversation.source)) &&
    (!model || model.includes(conversation.model ?? UNKNOWN_MODEL)) &&
    (!from || day >= from) &&
    (!to || day <= to)
  );
}

/** The expected matches by title. */
function scanConversations(conversations: Iterable<StoredConversation>, request: SearchRequest) {
  const matches = new Map<string, ConversationMatch>();
  for (const conversation of conversations) {
    const match = matchConversation(conversation, parseQuery(request.q ?? ''));
    if (match && passesFilters(conversation, request)) matches.set(conversation.title, match);
  }
  return matches;
}

async function expectMatches(
  archive: TestArchive,
  request: SearchRequest,
  expected: Map<string, ConversationMatch>
): Promise<void> {
  const pages = await archive.fetchAllPages(request);
  const results = pages.flatMap(page => page.results);
  const label = JSON.stringify(request);

  expect(results.map(({ title, matchCount }) => [title, matchCount]).sort(), label).toEqual(
    [...expected].map(([title, { matchCount }]) => [title, matchCount]).sort()
  );
  const tiers = results.map(({ title }) => (expected.get(title)?.together ? 1 : 2));
  expect(tiers, label).toEqual(tiers.toSorted());
  for (const { total } of pages) expect(total, label).toBeOneOf([expected.size, null]);
}

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

// Batches of one conversation, as pushes are, make the index merge its segments.
it.each([50, 1])(
  'equals a brute-force scan across updates and deletes (batch size %i)',
  async batchSize => {
    const property = fc.asyncProperty(
      fc.array(arbitraryContent, { minLength: CONVERSATION_COUNT, maxLength: CONVERSATION_COUNT }),
      fc.array(arbitraryRound, { minLength: 3, maxLength: 3 }),
      async (contents, rounds) => {
        const stored = new Map(contents.map(buildConversation).entries());
        const archive = await TestArchive.create(server);
        await archive.saveConversations([...stored.values()], batchSize);

        for (const { changes, requests } of rounds) {
          for (const { index, content } of changes) {
            const previous = stored.get(index);
            if (content) {
              // An update without a model keeps the stored one.
              const model = content.model ?? previous?.model ?? null;
              const conversation = buildConversation({ ...content, model }, index);
              await archive.saveConversations([conversation]);
              stored.set(index, conversation);
            } else if (previous) {
              const listed = (await archive.fetchAllPages({})).flatMap(page => page.results);
              const result = listed.find(({ title }) => title === previous.title);
              await archive.deleteConversation(result?.conversationId);
              stored.delete(index);
            }
          }
          for (const request of requests) {
            await expectMatches(archive, request, scanConversations(stored.values(), request));
          }
        }
      }
    );
    // Shrinking would import an archive per step; the assertion label names the failing request.
    await fc.assert(property, { seed: 20270108, numRuns: 2, endOnFailure: true });
  }
);
