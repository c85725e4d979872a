import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { notFound } from './errors';

export interface SiteFiles {
  /** The built browser app, served under /app/. */
  webDir?: string;
  /** The bundled connector, served as /connector.mjs. */
  connectorFile?: string;
}

const HASHED = 'public, max-age=31536000, immutable';
const CHANGES_WITH_RELEASES = 'no-cache';
// `/` is outside the service worker's scope, so offline it works only from the HTTP cache.
const REDIRECT_CACHE_CONTROL = 'max-age=2592000';

function serveFiles(where: { root?: string; path?: string }, caching: string): MiddlewareHandler {
  return serveStatic({
    ...where,
    precompressed: true,
    rewriteRequestPath: path => path.slice('/app'.length),
    onFound: (_path, c) => {
      c.header('Cache-Control', caching);
      c.header('Vary', 'Accept-Encoding');
    },
  });
}

export function siteRoutes({ webDir: root, connectorFile }: SiteFiles): Hono {
  const site = new Hono();
  site.on('GET', ['/', '/app'], c => {
    c.header('Cache-Control', REDIRECT_CACHE_CONTROL);
    return c.redirect('/app/');
  });
  if (root) {
    site.get('/app/assets/*', serveFiles({ root }, HASHED), () => {
      throw notFound('file');
    });
    site.get(
      '/app/*',
      serveFiles({ root }, CHANGES_WITH_RELEASES),
      // Any other address is one of the app's screens.
      serveFiles({ root, path: 'index.html' }, CHANGES_WITH_RELEASES)
    );
  }
  if (connectorFile) {
    site.get('/connector.mjs', serveFiles({ path: connectorFile }, CHANGES_WITH_RELEASES));
  }
  return site;
}
