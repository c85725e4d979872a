import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { addAbortSignal } from 'node:stream';
import { getRequestListener } from '@hono/node-server';
import type { Config } from '../config';
import { SetupError } from '../setup-error';
import type { Router } from './router';

export interface Listener {
  url: string;
  /** Takes no more requests, and gives those under way some time to finish. */
  close(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 25_000;
const DISCARD_TIMEOUT_MS = 120_000;
/** Longer than proxies keep an idle connection, so that they never reuse one that is closing. */
const KEEP_ALIVE_MS = 65_000;
/** Ends a download that nobody is reading. Longer than any route's own time limit. */
const SILENCE_MS = 330_000;

function createServer(tls: Config['tls']): http.Server {
  if (!tls) return http.createServer();
  try {
    return https.createServer({ cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) });
  } catch (error) {
    throw new SetupError(`Check TLS_CERT_FILE and TLS_KEY_FILE: ${(error as Error).message}`);
  }
}

/**
 * Browsers send the whole body before they read the response. The adapter's cleanup closes the
 * socket after 500 ms, which on a slow link would turn a 401, 413 or 429 into a network error.
 */
function discardRefusedUpload(request: http.IncomingMessage, response: http.ServerResponse): void {
  response.once('finish', () => {
    if (request.readableEnded) return;
    request.removeAllListeners('data').resume();
    if (!request.complete) addAbortSignal(AbortSignal.timeout(DISCARD_TIMEOUT_MS), request);
  });
}

async function drain(server: http.Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

export async function listen(
  app: Router,
  { host, port, tls }: Pick<Config, 'host' | 'port' | 'tls'>
): Promise<Listener> {
  const server = createServer(tls);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  server.timeout = SILENCE_MS;
  server.on('request', discardRefusedUpload);
  server.on('request', getRequestListener(app.fetch, { autoCleanupIncoming: false }));
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new SetupError(`Check HOST and PORT: ${error.message}`);
  });

  const bound = server.address() as AddressInfo;
  const hostname = bound.family === 'IPv6' ? `[${bound.address}]` : bound.address;
  return {
    url: `${tls ? 'https' : 'http'}://${hostname}:${bound.port}`,
    close: () => drain(server),
  };
}
