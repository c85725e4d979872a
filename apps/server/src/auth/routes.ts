import {
  codeRequestSchema,
  refreshRequestSchema,
  tokensSchema,
  verifyRequestSchema,
  type Tokens,
} from '@aforesaid/contract';
import type { Context } from 'hono';
import { bearerToken } from '../http/bearer';
import { clientNetwork } from '../http/client-address';
import type { AppEnv } from '../http/env';
import { unauthorized } from '../http/errors';
import { jsonBody, jsonReply } from '../http/openapi';
import { createRouter, publicRoute, type Router } from '../http/router';
import type { Services } from '../services';
import { ACCESS_TOKEN_SECONDS, readSessionId, signAccessToken } from './access-tokens';
import { clearRefreshCookie, readRefreshCookie, writeRefreshCookie } from './refresh-cookie';
import {
  endSession,
  refreshSession,
  revokeRefreshToken,
  startSession,
  type Session,
} from './sessions';
import { requestCode, verifyCode } from './sign-in';

const refreshTokenBody = { ...jsonBody(refreshRequestSchema), required: false };

const code = publicRoute({
  method: 'post',
  path: '/auth/code',
  summary: 'Email a sign-in code',
  request: { body: jsonBody(codeRequestSchema) },
  responses: { 204: { description: 'A code is on its way, if the address may sign in.' } },
});

const verify = publicRoute({
  method: 'post',
  path: '/auth/verify',
  summary: 'Trade a sign-in code for tokens',
  request: { body: jsonBody(verifyRequestSchema) },
  responses: { 200: jsonReply(tokensSchema, 'Signed in. The first sign-in makes the account.') },
});

const refresh = publicRoute({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Trade a refresh token for new tokens',
  request: { body: refreshTokenBody },
  responses: {
    200: jsonReply(tokensSchema, 'The new refresh token goes the way the old one came.'),
  },
});

const signOut = publicRoute({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'End the session of a refresh token or, without one, of the access token',
  request: { body: refreshTokenBody },
  responses: { 204: { description: 'The session is over, or already was.' } },
});

async function deliverTokens(
  c: Context<AppEnv>,
  { id, user, refreshToken }: Session,
  delivery: 'body' | 'cookie'
): Promise<Tokens> {
  const accessToken = await signAccessToken(c.var.services.config.authSecret, user.id, id);
  const tokens = { accessToken, expiresIn: ACCESS_TOKEN_SECONDS, user };
  if (delivery === 'body') return { ...tokens, refreshToken };
  writeRefreshCookie(c, refreshToken);
  return tokens;
}

export function authRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(code, async c => {
    await requestCode(services, { email: c.req.valid('json').email, client: clientNetwork(c) });
    return c.body(null, 204);
  });

  router.openapi(verify, async c => {
    const { email, code, delivery } = c.req.valid('json');
    const user = await verifyCode(services, { email, client: clientNetwork(c) }, code);
    return c.json(await deliverTokens(c, await startSession(services, user), delivery), 200);
  });

  router.openapi(refresh, async c => {
    const { refreshToken } = c.req.valid('json');
    const session = await refreshSession(services, refreshToken || readRefreshCookie(c));
    return c.json(await deliverTokens(c, session, refreshToken ? 'body' : 'cookie'), 200);
  });

  router.openapi(signOut, async c => {
    const { refreshToken } = c.req.valid('json');
    const presentedRefreshToken = refreshToken || readRefreshCookie(c);
    const accessToken = bearerToken(c);
    if (presentedRefreshToken) {
      await revokeRefreshToken(services, presentedRefreshToken);
    } else if (accessToken) {
      const sessionId = await readSessionId(services.config.authSecret, accessToken);
      if (!sessionId) throw unauthorized();
      await endSession(services, sessionId);
    }
    if (!refreshToken) clearRefreshCookie(c);
    return c.body(null, 204);
  });

  return router;
}
