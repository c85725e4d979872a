import { TIME_GROUP_ID_PREFIX } from '@aforesaid/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createConversation } from '../../__tests__/support/conversations';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';
import { toCopy } from '../copy';
import { lockGeminiBatch } from '../gemini-locks';

const LOCK_NOT_AVAILABLE = { code: '55P03' };

const linkedChat = toCopy(createConversation('a'));
const timeGroup = toCopy(createConversation(`${TIME_GROUP_ID_PREFIX}1`));
const BATCHES = { linked: [linkedChat], grouped: [timeGroup], mixed: [linkedChat, timeGroup] };

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function lockConcurrently(firstKind: string, secondKind: string) {
  const { user } = await server.signIn();
  return server.db.asUser(user.id, async firstTx => {
    await lockGeminiBatch(firstTx, BATCHES[firstKind]);
    return server.db.asUser(user.id, async secondTx => {
      await secondTx.query('SET LOCAL lock_timeout = 10');
      return lockGeminiBatch(secondTx, BATCHES[secondKind]);
    });
  });
}

it.each(['linked', 'grouped'])('lets two %s batches run concurrently', async kind => {
  await expect(lockConcurrently(kind, kind)).resolves.toBeUndefined();
});

it.each([
  ['linked', 'grouped'],
  ['linked', 'mixed'],
  ['grouped', 'linked'],
  ['grouped', 'mixed'],
  ['mixed', 'mixed'],
])('makes a %s batch block a %s batch', async (firstKind, secondKind) => {
  await expect(lockConcurrently(firstKind, secondKind)).rejects.toMatchObject(LOCK_NOT_AVAILABLE);
});
