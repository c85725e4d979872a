import type { Config } from './config';
import type { Database } from './db/database';
import type { Logger } from './log';
import type { Mailer } from './mail/mailer';

/** What an entry point hands to the app. */
export interface Services {
  config: Config;
  db: Database;
  mailer: Mailer;
  log: Logger;
}
