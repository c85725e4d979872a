import type { Plugin } from 'vite';

const SELF_REMOVING_WORKER = `
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', async () => {
  await self.registration.unregister();
  for (const client of await self.clients.matchAll()) client.navigate(client.url);
});
`;

/**
 * `npm start` uses the same origin by default, and its service worker would keep serving the
 * production build there. This plugin updates that worker to one that unregisters itself.
 */
export function removeServiceWorker(): Plugin {
  return {
    name: 'remove-service-worker',
    configureServer(server) {
      server.middlewares.use(`${server.config.base}sw.js`, (_request, response) => {
        response.writeHead(200, { 'Content-Type': 'text/javascript' }).end(SELF_REMOVING_WORKER);
      });
    },
  };
}
