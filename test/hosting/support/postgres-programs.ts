import { exec, type ExecOptions } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { withConnection } from '../../../apps/server/src/db/connection';
import { databaseUrlOf } from '../../../dev/database';

// PostgreSQL refuses to run as root, so root runs it as nobody.
const NOBODY = 65534;
const clusterUser = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;

/** Runs a command with the test server's own programs first on PATH, where Debian leaves some off. */
export async function shell(command: string, options: ExecOptions = {}) {
  const { rows } = await withConnection(databaseUrlOf('postgres'), client =>
    client.query(`SELECT setting FROM pg_config WHERE name = 'BINDIR'`)
  );
  const env = { ...process.env, PATH: `${rows[0].setting}:${process.env.PATH}`, ...options.env };
  const { stdout } = await promisify(exec)(command, { maxBuffer: Infinity, ...options, env });
  return String(stdout);
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** A new cluster that listens only on a socket of its own. Its superuser is postgres. */
export async function startCluster() {
  // Not os.tmpdir(), which on macOS leaves little of a socket path's 103 characters.
  const dir = await mkdtemp('/tmp/aforesaid-cluster-');
  if (clusterUser) await chown(dir, clusterUser.uid, clusterUser.gid);
  const options = { ...clusterUser, cwd: dir, env: { LC_ALL: 'C', PGDATA: `${dir}/data` } };
  const urlOf = (role: string, database: string) =>
    `postgres:///${database}?host=${dir}&port=5432&user=${role}`;

  await shell('initdb --username postgres --auth trust --encoding UTF8 --no-sync', options);
  await shell(`pg_ctl start --log server.log -o "-F -p 5432 -k ${dir} -h ''"`, options);

  return {
    dir,
    urlOf,
    administer: (sql: string) =>
      withConnection(urlOf('postgres', 'postgres'), client => client.query(sql)),
    async stop() {
      await shell('pg_ctl stop --mode immediate', options);
      await rm(dir, { recursive: true });
    },
  };
}
