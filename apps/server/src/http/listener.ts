import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { addAbortSignal } from 'node:stream';
import { finished } from 'node:stream/promises';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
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

/** Resolves when the rest of the body has arrived, or after DISCARD_TIMEOUT_MS. Never rejects. */
async function discardBody(request: http.IncomingMessage): Promise<void> {
  if (request.readableEnded) return;
  request.removeAllListeners('data').resume();
  if (request.complete) return;
  addAbortSignal(AbortSignal.timeout(DISCARD_TIMEOUT_MS), request);
  await finished(request).catch(() => {});
}

/**
 * Most clients send the whole body before they read the response, so closing the socket earlier
 * turns a 401, 413 or 429 into a network error. The adapter's own cleanup closes it after 500 ms.
 */
function createRequestListener(app: Router): http.RequestListener {
  return getRequestListener(
    async (request, bindings) => {
      const { incoming, outgoing } = bindings as HttpBindings;
      outgoing.once('finish', () => void discardBody(incoming));
      const response = await app.fetch(request, bindings);
      // With "Connection: close", Node closes the socket as soon as the response is written.
      if (!outgoing.shouldKeepAlive) await discardBody(incoming);
      return response;
    },
    { autoCleanupIncoming: false }
  );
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
  server.on('request', createRequestListener(app));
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
