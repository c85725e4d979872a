import { afterAll, beforeAll, expect, it } from 'vitest';
import { createArchiveClient, type ArchiveClient } from '../../__tests__/support/archive-client';
import { createConversations } from '../../__tests__/support/conversations';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';

let server: TestServer;
let client: ArchiveClient;

beforeAll(async () => {
  server = await startTestServer();
  client = createArchiveClient(await server.signIn());
  await client.runImport(createConversations(1), { source: 'gemini' });
});
afterAll(() => server.close());

/** Returns the plans of per-conversation foreign key lookups that don't use a primary key. */
async function findSlowPlans() {
  const lookups = await server.sql(
    `SELECT 'conversations' AS table, 'id' AS column UNION ALL
     SELECT conrelid::regclass::text, 'conversation_id' FROM pg_constraint
     WHERE confrelid = 'conversations'::regclass`
  );
  const { id } = client.user;
  const plans = [];
  for (const { table, column } of lookups) {
    const { rows } = await server.db.asUser(id, tx =>
      tx.query(`EXPLAIN SELECT * FROM ${table} WHERE ${column} = $1`, [id])
    );
    plans.push(rows.map(row => row['QUERY PLAN']).join('\n'));
  }
  return plans.filter(plan => !plan.includes('_pkey'));
}

it('foreign key lookups use the primary key without statistics', async () => {
  expect(await findSlowPlans()).toEqual([]);
});

it('foreign key lookups use the primary key with the statistics of a small archive', async () => {
  await server.sql('ANALYZE');
  expect(await findSlowPlans()).toEqual([]);
});
