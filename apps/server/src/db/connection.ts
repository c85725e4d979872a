import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { isLoopbackHost } from '@aforesaid/contract';
import pg from 'pg';
import { parse, toClientConfig, type ConnectionOptions } from 'pg-connection-string';
import { z } from 'zod';
import { SetupError } from '../setup-error';

const SOCKET_DIRS = ['/var/run/postgresql', '/tmp'];
const SSL_MODES = ['verify-full', 'verify-ca', 'require', 'disable'];

function localSocketDir(port: string): string | undefined {
  return SOCKET_DIRS.find(dir => existsSync(`${dir}/.s.PGSQL.${port}`));
}

/** Reads an address as psql does: by default, the local socket and the system user. */
function parseAddress(url: string): ConnectionOptions & { host: string } {
  const options = parse(url, { useLibpqCompat: true });
  const port = options.port || process.env.PGPORT || '5432';
  return {
    ...options,
    port,
    host: options.host || process.env.PGHOST || localSocketDir(port) || 'localhost',
    user: options.user || process.env.PGUSER || userInfo().username,
  };
}

export function connectionConfig(url: string): pg.ClientConfig {
  return {
    fallback_application_name: 'aforesaid',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    ...toClientConfig(parseAddress(url)),
  };
}

/** One connection with the address's own privileges, for set-up. Requests use `Database`. */
export async function withConnection<T>(
  url: string,
  work: (client: pg.Client) => Promise<T>
): Promise<T> {
  const client = new pg.Client(connectionConfig(url));
  // A lost connection also rejects the query that was using it.
  client.on('error', () => {});
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new SetupError(`Can't connect to PostgreSQL (${reason}). Check DATABASE_URL.`, { cause });
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

function findProblem(url: string): string | null {
  try {
    const { host, sslmode } = parseAddress(url);
    const isLocal = host.startsWith('/') || isLoopbackHost(host);
    return isLocal || SSL_MODES.includes(String(sslmode))
      ? null
      : `A database on another host needs ?sslmode= with one of: ${SSL_MODES.join(', ')}.`;
  } catch (error) {
    return `Can't be read: ${(error as Error).message}`;
  }
}

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, {
    error: 'Use an address like postgres://user:password@localhost/aforesaid.',
    abort: true,
  })
  .superRefine((url, context) => {
    const message = findProblem(url);
    if (message) context.addIssue({ code: 'custom', message });
  });
