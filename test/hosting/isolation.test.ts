import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  startTestServer,
  type TestServer,
} from '../../apps/server/src/__tests__/support/test-server';
import type { Work } from '../../apps/server/src/db/transaction';
import { fillArchive, type Owner } from './support/owner';
import { sampleRequests, servedRoutes, target } from './support/routes';

const REFUSED_BY_POLICY = { code: '42501', message: expect.stringContaining('row-level security') };

describe.each(['superuser', 'plain'] as const)('with a %s owner', owner => {
  let server: TestServer;
  let ann: Owner;
  let tables: { name: string; isForced: boolean }[];

  beforeAll(async () => {
    server = await startTestServer({ owner });
    ann = await fillArchive(server.url, await server.signIn('quokka@example.com'), 'quokka');
    await server.request('POST', '/auth/code', { email: ann.user.email });
    tables = await server.sql(
      `SELECT relname AS name, relrowsecurity AND relforcerowsecurity AS "isForced" FROM pg_class
       WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
         AND relname <> 'schema_migrations'`
    );
  });
  afterAll(() => server.close());

  /** A table's rows that are Ann's or nobody's, as JSON texts. */
  async function foreignRows(table: string): Promise<string[]> {
    const rows = await server.sql(
      `SELECT row::text FROM ${table} AS t, to_jsonb(t) AS row
       WHERE coalesce(row ->> 'user_id', row ->> 'id', $1) = $1 ORDER BY 1`,
      [ann.user.id]
    );
    return rows.map(({ row }) => row);
  }

  describe('the schema', () => {
    it('forces row-level security on every table, and has no way round it', async () => {
      expect(tables.filter(table => !table.isForced)).toEqual([]);
      expect(
        await server.sql(
          `SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace AND prosecdef`
        )
      ).toEqual([]);
    });

    it("starts every foreign key with user_id, so that none can point at another's row", async () => {
      const firstColumns = await server.sql(
        `SELECT DISTINCT attname FROM pg_constraint
         JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1] WHERE contype = 'f'`
      );
      expect(firstColumns).toEqual([{ attname: 'user_id' }]);
    });

    it.each(['another user', 'nobody'])('lets %s read and write none of her rows', async who => {
      for (const { name } of tables) {
        const intruder = who === 'nobody' ? null : (await server.signIn()).user.id;
        const run = (sql: string, values?: unknown[]) => {
          const work: Work<unknown[]> = async tx => (await tx.query(sql, values)).rows;
          return intruder ? server.db.asUser(intruder, work) : server.db.asVisitor([], work);
        };
        const before = await foreignRows(name);
        expect(before, `fillArchive must put a row in ${name}`).not.toEqual([]);
        const columns = Object.keys(JSON.parse(before[0]!))
          .map(column => `"${column}"`)
          .join();
        const hers = `SELECT ${columns} FROM jsonb_populate_record(NULL::${name}, $1)`;

        expect(
          await run(`SELECT FROM ${name} AS t WHERE to_jsonb(t)::text = ANY ($1)`, [before]),
          name
        ).toEqual([]);
        await expect(
          run(`INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE ${hers}`, [before[0]]),
          name
        ).rejects.toMatchObject(REFUSED_BY_POLICY);
        // With no WHERE, these are held back by the policies for writing alone.
        await run(`UPDATE ${name} SET (${columns}) = (${hers})`, [before[0]]).catch(error =>
          expect(error, name).toMatchObject(REFUSED_BY_POLICY)
        );
        await run(`DELETE FROM ${name}`);

        expect(await foreignRows(name), name).toEqual(before);
      }
    });
  });

  describe('every route', () => {
    const guarded = () => sampleRequests(ann).filter(sample => sample.caller !== 'anyone');
    const annsRows = async () => {
      const rows = [];
      for (const { name } of tables) rows.push(...(await foreignRows(name)));
      return rows.filter(row => row.includes(ann.user.id));
    };

    it('has a sample request, which says who may call it', () => {
      expect(
        sampleRequests(ann)
          .map(sample => sample.route)
          .sort()
      ).toEqual(servedRoutes(server.app));
    });

    it('refuses a caller with no credential, or with the wrong kind', async () => {
      for (const sample of guarded()) {
        const wrongKind = sample.caller === 'key' ? ann.accessToken : ann.key;
        for (const request of [server.request, server.requestWith(wrongKind)]) {
          expect((await request(...target(sample), sample.body)).status, sample.route).toBe(401);
        }
      }
    });

    it("shows and changes nothing when it is given another user's ids", async () => {
      const bob = await fillArchive(server.url, await server.signIn(), 'wombat');
      const before = await annsRows();

      for (const sample of guarded()) {
        const request = server.requestWith(sample.caller === 'key' ? bob.key : bob.accessToken);
        const body = sample.body && { ...sample.body, userId: ann.user.id };
        const reply = await request(...target(sample), body);

        expect(reply.status, sample.route).toBeOneOf(sample.id ? [404] : [200, 201, 204]);
        expect(JSON.stringify(reply.body), sample.route).not.toContain(ann.word);
      }
      expect(await annsRows()).toEqual(before);
    });

    it('does the same requests for their owner', async () => {
      for (const sample of guarded()) {
        const request = server.requestWith(sample.caller === 'key' ? ann.key : ann.accessToken);
        const reply = await request(...target(sample), sample.body);

        expect(reply.status, sample.route).toBeLessThan(300);
        expect(reply.headers.get('Cache-Control'), sample.route).toBe('no-store');
      }
    });
  });
});
