import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { SetupError } from '@aforesaid/server/setup-error';
import { createServer as createVite, type ServerOptions } from 'vite';
import { removeServiceWorker } from './remove-service-worker';
import type { OnStop } from './run-until-stopped';

const WEB_APP = path.resolve(import.meta.dirname, '../apps/web');
const HOST = '127.0.0.1';

interface AppOptions extends Pick<ServerOptions, 'proxy'> {
  /** The directory that holds index.html. Defaults to apps/web. */
  root?: string;
}

export interface WebServer {
  url: string;
  /** Serves the browser app from its source, with hot reload. Until then the status is 503. */
  serveApp(options: AppOptions): Promise<void>;
}

async function listen(server: Server): Promise<number> {
  const port = process.env.PORT?.trim() || '8787';
  try {
    await once(server.listen(Number(port), HOST), 'listening');
    return (server.address() as AddressInfo).port;
  } catch (error) {
    const isTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw new SetupError(
      isTaken
        ? `Port ${port} is in use. Stop what is using it, or set PORT to a free one.`
        : `Can't listen on port ${port}. Set PORT to a number from 1024 to 65535.`
    );
  }
}

const respondUnavailable: RequestListener = (_request, response) => {
  response.writeHead(503, { Refresh: '1' }).end('Aforesaid is starting.');
};

/** Binds PORT. Call it first, so that a port in use is reported before any other work. */
export async function startWebServer(onStop: OnStop): Promise<WebServer> {
  const server = createServer(respondUnavailable);
  return {
    url: `http://${HOST}:${await listen(server)}`,

    async serveApp({ root = WEB_APP, proxy }) {
      const vite = await createVite({
        configFile: path.join(WEB_APP, 'vite.config.ts'),
        root,
        publicDir: path.join(WEB_APP, 'public'),
        logLevel: 'warn',
        clearScreen: false,
        plugins: [removeServiceWorker()],
        server: { middlewareMode: true, hmr: { server }, cors: false, proxy },
      });
      onStop(() => vite.close());
      server.off('request', respondUnavailable).on('request', vite.middlewares);
    },
  };
}
