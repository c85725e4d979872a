import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { conversationRoutes } from './conversations/routes';
import { exportRoutes } from './export/routes';
import { handleError } from './http/error-handler';
import { notFound } from './http/errors';
import { logRequests } from './http/request-log';
import { createRouter, type Router } from './http/router';
import { noStoreByDefault, securityHeaders } from './http/security-headers';
import { serviceRoutes } from './http/service-routes';
import { siteRoutes, type SiteFiles } from './http/site';
import { importRoutes } from './imports/routes';
import { insightRoutes } from './insights/routes';
import { keyRoutes } from './keys/routes';
import { pushRoutes } from './push/routes';
import { searchRoutes } from './search/routes';
import type { Services } from './services';

const FEATURES = [
  authRoutes,
  searchRoutes,
  conversationRoutes,
  importRoutes,
  insightRoutes,
  keyRoutes,
  pushRoutes,
  accountRoutes,
  exportRoutes,
];

export function createApp(services: Services, site: SiteFiles = {}): Router {
  const app = createRouter();
  app.use(logRequests(services.log), securityHeaders(services.config.publicUrl), noStoreByDefault);
  app.use((c, next) => {
    c.set('services', services);
    return next();
  });

  for (const routes of FEATURES) app.route('/', routes(services));
  app.route('/', serviceRoutes(services, app));
  app.route('/', siteRoutes(site));

  app.notFound(c => handleError(notFound('route'), c));
  app.onError(handleError);
  return app;
}
