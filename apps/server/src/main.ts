import { existsSync } from 'node:fs';
import dotenv from 'dotenv';
import { parseConfigWithMail } from './config';
import { createLogger } from './log';
import { createSmtpMailer } from './mail/smtp-mailer';
import { BUILT_CONNECTOR_FILE, BUILT_WEB_DIR } from './paths';
import { startServer } from './server';
import { SetupError } from './setup-error';

const log = createLogger();

async function main(): Promise<void> {
  dotenv.config({ quiet: true });
  const config = parseConfigWithMail(process.env);
  const site = { webDir: BUILT_WEB_DIR, connectorFile: BUILT_CONNECTOR_FILE };
  const missing = Object.values(site).find(path => !existsSync(path));
  if (missing) throw new SetupError(`${missing} is missing. Run: npm run build`);

  const mailer = createSmtpMailer(config);
  const server = await startServer({ config, mailer, log, site });

  // Node's own report would print the error's message, which may quote a user's text.
  process.on('uncaughtException', err => {
    log.fatal({ err }, 'crashed');
    process.exit(1);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // The process ends by itself once mail that is on its way has gone out.
    process.on(signal, () => {
      void server.close();
      log.info({ signal }, 'stopping');
    });
  }
  log.info({ url: server.url, publicUrl: config.publicUrl }, 'listening');
}

main().catch((error: unknown) => {
  if (!(error instanceof SetupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});
