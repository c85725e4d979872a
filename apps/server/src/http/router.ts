import { ApiError } from '@aforesaid/contract';
import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { timeout } from 'hono/timeout';
import type { z } from 'zod';
import { requireUser } from '../auth/require-user';
import { requireKey } from '../keys/require-key';
import { limitBody } from './body-limit';
import type { AppEnv } from './env';
import { errorReply } from './openapi';

export type Router = OpenAPIHono<AppEnv>;

export interface RouteLimits {
  bodyBytes?: number;
  /** Until the reply starts, the upload included. */
  timeoutMs?: number;
}

type DefineRoute = <Path extends string, Route extends Omit<RouteConfig, 'path'> & { path: Path }>(
  route: Route,
  limits?: RouteLimits
) => Route;

const DEFAULT_LIMITS = { bodyBytes: 16 * 1024, timeoutMs: 15_000 };
const ISSUES_LISTED = 20;

function invalidRequest(status: number, error: z.core.$ZodError): ApiError {
  const issues = error.issues
    .slice(0, ISSUES_LISTED)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const { path = '', message = 'Invalid input' } = issues[0] ?? {};
  // Our own messages are whole sentences, written for users. zod's need the field's name.
  const summary = message.endsWith('.') ? message : `${path || 'body'}: ${message}.`;
  return new ApiError(status, 'invalid_request', summary, { issues });
}

export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: result => {
      if (!result.success) throw invalidRequest(result.target === 'json' ? 422 : 400, result.error);
    },
  });
}

function routeKind(security: RouteConfig['security'], guards: MiddlewareHandler[]): DefineRoute {
  return (route, limits) => {
    const { bodyBytes, timeoutMs } = { ...DEFAULT_LIMITS, ...limits };
    // The Node adapter never reads the body of a GET.
    const bodyChecks = route.method === 'get' ? [] : limitBody(bodyBytes);
    return {
      ...route,
      security,
      // The guards come first, so that a stranger's body is never read.
      middleware: [timeout(timeoutMs), guards, route.middleware ?? [], bodyChecks].flat(),
      responses: { ...route.responses, default: errorReply },
      'x-limits': { bodyBytes, timeoutMs },
    };
  };
}

/** A route for the signed-in user, who is then `c.var.userId`. */
export const userRoute = routeKind([{ accessToken: [] }], [requireUser]);
/** A route for a local tool's key, which is then `c.var.apiKey`. */
export const keyRoute = routeKind([{ apiKey: [] }], [requireKey]);
export const publicRoute = routeKind([], []);
