import { readdir, readFile } from 'node:fs/promises';
import { runner, type MigrationBuilder } from 'node-pg-migrate';
import type pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import { SetupError } from '../setup-error';
import { withConnection } from './connection';
import { LOCK_CLASS } from './locks';
import { prepareRequestRole } from './request-role';

const MIGRATIONS_TABLE = 'schema_migrations';
const OLDEST_POSTGRES = 15;

export interface MigratedDatabase {
  /** The migrations that this call ran. */
  applied: string[];
  /** The role that requests must switch to, if the address's own ignores row-level policies. */
  requestRole: string | null;
}

const alterProtectedTables = (action: 'FORCE' | 'NO FORCE'): string => `
  DO $$
  DECLARE target regclass;
  BEGIN
    FOR target IN
      SELECT oid FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relrowsecurity
    LOOP
      EXECUTE format('ALTER TABLE %s ${action} ROW LEVEL SECURITY', target);
    END LOOP;
  END $$`;

/** The owner is exempt from the policies inside the migration's transaction, and only there. */
async function loadSeeingEveryRow(file: string) {
  const sql = await readFile(file, 'utf8');
  const up = (migration: MigrationBuilder): void => {
    migration.sql(alterProtectedTables('NO FORCE'));
    migration.sql(sql);
    migration.sql(alterProtectedTables('FORCE'));
  };
  return { id: file, filePaths: [file], actions: { up } };
}

async function checkServer(client: pg.Client): Promise<void> {
  const { rows } = await client.query(
    `SELECT WHERE current_setting('server_version_num')::int >= $1
              AND current_setting('server_encoding') = 'UTF8'`,
    [OLDEST_POSTGRES * 10_000]
  );
  if (rows.length === 0) {
    throw new SetupError(
      `DATABASE_URL must name a UTF-8 database on PostgreSQL ${OLDEST_POSTGRES} or newer: ` +
        'createdb --template template0 --encoding UTF8 aforesaid'
    );
  }
}

async function refuseNewerSchema(client: pg.Client, dir: string): Promise<void> {
  const table = await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [MIGRATIONS_TABLE]);
  if (table.rowCount === 0) return;

  const { rows } = await client.query<{ name: string }>(
    `SELECT name FROM ${MIGRATIONS_TABLE} WHERE name || '.sql' <> ALL ($1) ORDER BY id`,
    [await readdir(dir)]
  );
  if (rows.length > 0) {
    throw new SetupError(
      `The database has a newer schema than this release knows (${rows.map(row => row.name).join(', ')}). ` +
        'Upgrade Aforesaid, or restore a backup from before the upgrade.'
    );
  }
}

/** Brings a database up to date. Copies that start together take turns. */
export function migrate(url: string, dir = MIGRATIONS_DIR): Promise<MigratedDatabase> {
  return withConnection(url, async client => {
    await checkServer(client);
    await client.query('SELECT pg_advisory_lock($1, 0)', [LOCK_CLASS.migration]);
    await refuseNewerSchema(client, dir);
    const applied = await runner({
      dbClient: client,
      dir,
      direction: 'up',
      migrationsTable: MIGRATIONS_TABLE,
      migrationLoaderStrategies: [
        { extensions: ['.sql'], loader: files => Promise.all(files.map(loadSeeingEveryRow)) },
      ],
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    return {
      applied: applied.map(migration => migration.name),
      requestRole: await prepareRequestRole(client),
    };
  });
}
