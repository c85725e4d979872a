import { randomBytes } from 'node:crypto';
import {
  connectionConfig,
  databaseUrlSchema,
  withConnection,
} from '@aforesaid/server/db/connection';
import { migrate } from '@aforesaid/server/db/migrate';
import { SetupError } from '@aforesaid/server/setup-error';

const DEV_DATABASE = 'aforesaid_dev';
const LOCAL_SERVER = 'postgres:///postgres';
const SET_ADDRESS = 'export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/postgres';

const NOT_LISTENING = ['ECONNREFUSED', 'ENOENT'];
const NO_SUCH_ROLE = '28000';
const NO_SUCH_DATABASE = '3D000';
const NOT_PERMITTED = '42501';
const ALREADY_EXISTS = '42P04';

export type Owner = 'superuser' | 'plain';

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

function serverUrl(): string {
  const { data, error } = databaseUrlSchema.safeParse(
    process.env.DATABASE_URL?.trim() || LOCAL_SERVER
  );
  if (data) return data;
  throw new SetupError(`DATABASE_URL: ${error?.issues[0]?.message}\n\n  ${SET_ADDRESS}\n`);
}

const causeOf = (error: unknown) => ((error as Error).cause ?? error) as NodeJS.ErrnoException;
const codeOf = (error: unknown): string | undefined => causeOf(error).code;

/** The address of another database on the same server. `URL` refuses some that psql accepts. */
export function databaseUrlOf(database: string, role?: string): string {
  const [, origin, query] = /^(\w+:\/\/[^/?]*)[^?]*(.*)$/.exec(serverUrl()) ?? [];
  const parameters = new URLSearchParams(query);
  if (role) parameters.set('options', `--role=${role}`);
  return `${origin}/${database}${parameters.size > 0 ? `?${parameters}` : ''}`;
}

function remedyFor(error: unknown): string {
  const { user } = connectionConfig(serverUrl());
  const isLinux = process.platform === 'linux';
  const asAdmin = (program: string): string =>
    isLinux ? `sudo -u postgres ${program}` : `${program} -U postgres`;

  if (codeOf(error) === NOT_PERMITTED)
    return `${asAdmin('psql')} -c 'ALTER ROLE "${user}" SUPERUSER'`;
  if (serverUrl() !== LOCAL_SERVER) return SET_ADDRESS;
  if (codeOf(error) === NO_SUCH_ROLE) return `${asAdmin('createuser')} -s ${user}`;
  if (!NOT_LISTENING.includes(codeOf(error) ?? '')) return SET_ADDRESS;
  return isLinux ? 'sudo service postgresql start' : 'brew services start postgresql';
}

/** Runs a statement that makes or drops a database or role. One that already exists will do. */
async function administer(sql: string): Promise<void> {
  const runOn = (url: string): Promise<unknown> => withConnection(url, client => client.query(sql));
  try {
    await runOn(serverUrl()).catch((error: unknown) => {
      if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
      return runOn(databaseUrlOf('postgres'));
    });
  } catch (error) {
    if (codeOf(error) === ALREADY_EXISTS) return;
    const reason = causeOf(error).message || codeOf(error);
    throw new SetupError(
      `Can't use PostgreSQL (${reason}). Run this, then try again:\n\n  ${remedyFor(error)}\n`
    );
  }
}

async function createDatabase(name: string, owner?: string): Promise<string> {
  const ownership = owner ? `OWNER ${owner}` : '';
  await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' ${ownership}`);
  return databaseUrlOf(name, owner);
}

/** Makes and migrates the development database, beside the one that DATABASE_URL names. */
export async function prepareDevDatabase(): Promise<string> {
  const url = await createDatabase(DEV_DATABASE);
  await migrate(url);
  return url;
}

/**
 * An empty database for one test or benchmark. A plain owner's address takes on that role as it
 * connects, which needs no entry in pg_hba.conf.
 */
export async function createThrowawayDatabase({
  owner = 'superuser',
  purpose = 'test',
}: { owner?: Owner; purpose?: string } = {}): Promise<ThrowawayDatabase> {
  const name = `aforesaid_${purpose}_${randomBytes(6).toString('hex')}`;
  const role = owner === 'plain' ? name : undefined;
  if (role) await administer(`CREATE ROLE ${role}`);
  return {
    url: await createDatabase(name, role),
    async drop() {
      await administer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
      if (role) await administer(`DROP ROLE IF EXISTS ${role}`);
    },
  };
}
