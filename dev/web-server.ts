import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { SetupError } from '@aforesaid/server/setup-error';
import { createServer as createVite, type ServerOptions } from 'vite';
import type { OnStop } from './run-until-stopped';

const WEB_APP = path.resolve(import.meta.dirname, '../apps/web');
const HOST = '127.0.0.1';

interface WebServerOptions extends Pick<ServerOptions, 'proxy'> {
  /** The folder with the page to serve, if not the product's own. */
  root?: string;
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

/** Serves the browser app from its source, with hot reload, and returns the address. */
export async function startWebServer(options: WebServerOptions, onStop: OnStop): Promise<string> {
  const server = createServer();
  const vite = await createVite({
    configFile: path.join(WEB_APP, 'vite.config.ts'),
    root: options.root ?? WEB_APP,
    publicDir: path.join(WEB_APP, 'public'),
    logLevel: 'warn',
    clearScreen: false,
    server: { middlewareMode: true, hmr: { server }, cors: false, proxy: options.proxy },
  });
  onStop(() => vite.close());

  server.on('request', vite.middlewares);
  return `http://${HOST}:${await listen(server)}`;
}
