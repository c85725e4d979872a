import { createApp } from './app';
import type { Config } from './config';
import { openDatabase, type Database } from './db/database';
import { sweepExpired } from './db/sweep';
import { listen } from './http/listener';
import type { Router } from './http/router';
import type { SiteFiles } from './http/site';
import { createLogger, type Logger } from './log';
import type { Mailer } from './mail/mailer';

export interface ServerOptions {
  config: Config;
  mailer: Mailer;
  /** By default, warnings and errors go to standard output. */
  log?: Logger;
  site?: SiteFiles;
}

export interface RunningServer {
  /** Where it listens, which behind a proxy is not `config.publicUrl`. */
  url: string;
  app: Router;
  db: Database;
  /** Finishes the requests under way, then lets go of the port and the database. */
  close(): Promise<void>;
}

const SWEEP_INTERVAL_MS = 10 * 60_000;

/** Migrates the database and serves the app. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, mailer, site, log = createLogger('warn') } = options;
  const db = await openDatabase(config.databaseUrl, log);
  const app = createApp({ config, db, mailer, log }, site);
  const listener = await listen(app, config).catch(async (error: unknown) => {
    await db.close();
    throw error;
  });

  const sweeper = setInterval(() => {
    sweepExpired(db).catch((err: unknown) => log.warn({ err }, 'expired rows not cleared'));
  }, SWEEP_INTERVAL_MS);

  async function shutDown(): Promise<void> {
    clearInterval(sweeper);
    await listener.close();
    await db.close();
  }

  let closing: Promise<void> | undefined;
  return { url: listener.url, app, db, close: () => (closing ??= shutDown()) };
}
