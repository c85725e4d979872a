import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { startTestServer, type Reply, type TestServer } from '../../__tests__/support/test-server';
import { signAccessToken } from '../access-tokens';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    owner: 'plain',
    env: { PUBLIC_URL: 'https://chats.example.com' },
  });
});
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const refresh = (refreshToken: string) => server.request('POST', '/auth/refresh', { refreshToken });
const statusWith = async (token: string) =>
  (await server.requestWith(token)('GET', '/keys')).status;
const aDayPasses = () => server.sql(`UPDATE sessions SET rotated_at = now() - interval '1 day'`);

async function trade(refreshToken: string): Promise<string> {
  const { status, body } = await refresh(refreshToken);
  expect(status).toBe(200);
  return body.refreshToken;
}

async function expectEnded(refreshToken: string) {
  expect(await refresh(refreshToken)).toMatchObject({
    status: 401,
    body: { error: { code: 'session_ended' } },
  });
}

describe('an access token', () => {
  it('lasts fifteen minutes', async () => {
    const { accessToken } = await server.signIn();
    expect(await statusWith(accessToken)).toBe(200);
    vi.setSystemTime(Date.now() + 15 * 60_000);
    expect(await statusWith(accessToken)).toBe(401);
  });

  it("can't be replaced by another server's, an unsigned one or a refresh token", async () => {
    const { user, accessToken, refreshToken } = await server.signIn();
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
    for (const token of [await signAccessToken('y'.repeat(32), user.id), unsigned, refreshToken]) {
      expect(await statusWith(token)).toBe(401);
    }
  });
});

describe('a refresh token', () => {
  it('is traded for a new one and a working access token, and never stored', async () => {
    const { refreshToken, user } = await server.signIn();
    const { body } = await refresh(refreshToken);

    expect(body.user).toEqual(user);
    expect(body.refreshToken).not.toBe(refreshToken);
    expect(await statusWith(body.accessToken)).toBe(200);
    const stored = JSON.stringify(await server.sql('SELECT * FROM sessions'));
    expect(stored).not.toContain(refreshToken.slice(0, 20));
  });

  it("ends its family when it is used again later, and no other device's", async () => {
    const { refreshToken: first, user } = await server.signIn();
    const otherDevice = await server.signIn(user.email);
    const third = await trade(await trade(first));

    await expectEnded(first);
    await expectEnded(third);
    await trade(otherDevice.refreshToken);
  });

  it('can be retried after lost replies, however late', async () => {
    const { refreshToken } = await server.signIn();
    await trade(refreshToken);
    await trade(refreshToken);
    await aDayPasses();
    await trade(await trade(await trade(refreshToken)));
  });

  it('gives two tabs that race the same successor', async () => {
    const { refreshToken } = await server.signIn();
    const [one, other] = await Promise.all([trade(refreshToken), trade(refreshToken)]);
    expect(one).toBe(other);
    await trade(one);
  });

  it("doesn't let a copy go on beside the original", async () => {
    const { refreshToken } = await server.signIn();
    const original = await trade(refreshToken);
    await aDayPasses();
    const stolen = await trade(refreshToken);

    await expectEnded(original);
    await expectEnded(stolen);
  });

  it("can't be renumbered, and the attempt harms nobody", async () => {
    const { refreshToken } = await server.signIn();
    const second = await trade(refreshToken);
    await expectEnded(refreshToken.replace('.1.', '.2.'));
    await trade(second);
  });

  it('ends at sign-out, which may be repeated', async () => {
    const { refreshToken } = await server.signIn();
    for (let time = 0; time < 2; time++) {
      expect((await server.request('POST', '/auth/sign-out', { refreshToken })).status).toBe(204);
    }
    await expectEnded(refreshToken);
  });

  it('ends after 180 days without use', async () => {
    const { refreshToken } = await server.signIn();
    await server.sql(`UPDATE sessions SET expires_at = expires_at - 180 * interval '24 hours'`);
    await expectEnded(refreshToken);
  });
});

describe('sign-out with only an access token', () => {
  const signOut = (accessToken: string) =>
    server.requestWith(accessToken)('POST', '/auth/sign-out');

  it('ends the session that issued it', async () => {
    const { accessToken, refreshToken } = (await refresh((await server.signIn()).refreshToken))
      .body;
    await signOut(accessToken);
    await expectEnded(refreshToken);
  });

  it("keeps the user's other sessions", async () => {
    const { user, accessToken } = await server.signIn();
    const otherSession = await server.signIn(user.email);

    expect((await signOut(accessToken)).status).toBe(204);
    expect((await refresh(otherSession.refreshToken)).status).toBe(200);
  });

  it('returns 401 if the token is not valid', async () => {
    const { accessToken } = await server.signIn();
    expect((await signOut(`${accessToken}x`)).status).toBe(401);
  });
});

describe('in a browser', () => {
  const cookieOf = (reply: Reply) => ({ Cookie: reply.headers.get('Set-Cookie')!.split(';')[0]! });

  async function signInWithCookie() {
    const email = 'browser@example.com';
    await server.request('POST', '/auth/code', { email });
    const code = await server.nextCode(email);
    return server.request('POST', '/auth/verify', { email, code, delivery: 'cookie' });
  }

  it('the refresh token travels only in a cookie that scripts and other sites lack', async () => {
    const signedIn = await signInWithCookie();
    const asking = { delivery: 'body', refreshToken: '' };
    const refreshed = await server.request('POST', '/auth/refresh', asking, cookieOf(signedIn));

    for (const { headers, body } of [signedIn, refreshed]) {
      expect(Object.keys(body)).toEqual(['accessToken', 'expiresIn', 'user']);
      expect(headers.get('Set-Cookie')).toMatch(/^__Host-.*; HttpOnly; Secure; SameSite=Strict$/);
    }
    expect(cookieOf(refreshed)).not.toEqual(cookieOf(signedIn));
  });

  it('sign-out ends the session and clears the cookie', async () => {
    const cookie = cookieOf(await signInWithCookie());
    const signedOut = await server.request('POST', '/auth/sign-out', undefined, cookie);
    expect(signedOut.headers.get('Set-Cookie')).toContain('Max-Age=0');
    expect((await server.request('POST', '/auth/refresh', {}, cookie)).status).toBe(401);
  });

  it("a page on a neighbouring subdomain can't sign the user out", async () => {
    const cookie = cookieOf(await signInWithCookie());
    const neighbour = { ...cookie, 'Sec-Fetch-Site': 'same-site' };
    const attempt = await server.request('POST', '/auth/sign-out', undefined, neighbour);
    expect(attempt.headers.has('Set-Cookie')).toBe(false);
    expect((await server.request('POST', '/auth/refresh', {}, cookie)).status).toBe(200);
  });
});
