import { randomUUID } from 'node:crypto';
import { UnreachableError } from '@aforesaid/contract';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../../server/src/__tests__/support/test-server';
import { createHttpServices } from '../http-services';
import { createDevice } from './support/device';

const server = await startTestServer();
const realFetch = fetch;
afterAll(() => server.close());
afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

/** One run of the app. Runs on the same device are its restarts, or its tabs. */
function launch(device = createDevice(), address = { get: () => server.url }) {
  const { api, auth } = createHttpServices({ ...device, server: address });
  const onUserChange = vi.fn();
  auth.onUserChange(onUserChange);

  async function signIn(email = `${randomUUID()}@example.com`) {
    await auth.requestCode(email);
    return auth.verifyCode(email, await server.nextCode(email));
  }
  return { api, auth, device, onUserChange, signIn };
}

async function relaunchSignedIn() {
  const first = launch();
  const user = await first.signIn();
  const app = launch(first.device);
  await app.auth.restoreUser();
  return { ...app, user };
}

/** Lists the paths requested from now on. `meddle` stands between the app and the server. */
function watchNetwork(meddle = (_path: string, pass: () => Promise<Response>) => pass()) {
  const paths: string[] = [];
  vi.stubGlobal('fetch', async (url: string, init: RequestInit) => {
    const path = url.replace(server.url, '');
    paths.push(path);
    if (path === url) throw new TypeError('Not the test server');
    return meddle(path, () => realFetch(url, init));
  });
  return paths;
}

const noNetwork = () => Promise.reject(new TypeError('Network request failed'));

test('the session outlives a restart, with its token in the keychain alone', async () => {
  const { api, device, user } = await relaunchSignedIn();
  expect(await api.getAccount()).toMatchObject(user);
  expect([...device.stored.values()]).toEqual([JSON.stringify({ server: server.url, user })]);
});

test('many waiting requests share one refresh', async () => {
  const { api } = await relaunchSignedIn();
  const paths = watchNetwork();
  await Promise.all([api.listKeys(), api.listKeys(), api.listKeys()]);
  expect(paths).toEqual(['/auth/refresh', '/keys', '/keys', '/keys']);
});

test('an access token is renewed when its time is up, without a refused request', async () => {
  const { api, signIn } = launch();
  await signIn();
  vi.setSystemTime(Date.now() + 24 * 3600_000);
  const paths = watchNetwork();
  await api.listKeys();
  expect(paths).toEqual(['/auth/refresh', '/keys']);
});

test('requests whose access token is refused refresh once and go again', async () => {
  const { api, signIn } = launch();
  await signIn();
  const refusal = { error: { code: 'unauthorized', message: 'Sign in.' } };
  const paths = watchNetwork(async (_, pass) =>
    paths.includes('/auth/refresh') ? pass() : Response.json(refusal, { status: 401 })
  );
  expect(await Promise.all([api.listKeys(), api.listKeys()])).toEqual([[], []]);
  expect(paths).toEqual(['/keys', '/keys', '/auth/refresh', '/keys', '/keys']);
});

test('a refresh whose reply is lost signs nobody out', async () => {
  const { api, user, onUserChange } = await relaunchSignedIn();
  watchNetwork((_, pass) => pass().then(noNetwork));
  await expect(api.getAccount()).rejects.toThrow(UnreachableError);

  watchNetwork();
  expect(await api.getAccount()).toMatchObject(user);
  expect(onUserChange).not.toHaveBeenCalled();
});

test.each([
  ["a captive portal's 401", () => new Response('<html>Log in</html>', { status: 401 })],
  ['a fault', () => Response.json({ error: { code: 'internal', message: '' } }, { status: 500 })],
])('%s in answer to a refresh signs nobody out', async (_, answer) => {
  const { api, auth, user } = await relaunchSignedIn();
  watchNetwork(async () => answer());
  await expect(api.getAccount()).rejects.toThrow();
  expect(await auth.restoreUser()).toEqual(user);
});

test('tabs that refresh at the same moment each spend the newest token', async () => {
  const { device, user } = await relaunchSignedIn();
  const tabs = [launch(device), launch(device), launch(device)];
  await Promise.all(tabs.map(tab => tab.auth.restoreUser()));
  const written = vi.spyOn(device.refreshTokens, 'write');

  const accounts = await Promise.all(tabs.map(tab => tab.api.getAccount()));
  expect(accounts).toMatchObject([user, user, user]);
  expect(new Set(written.mock.calls.map(([{ token }]) => token)).size).toBe(3);
});

test('a refused refresh ends the session, and says so once', async () => {
  const { api, device, user, onUserChange } = await relaunchSignedIn();
  await server.sql('DELETE FROM sessions WHERE user_id = $1', [user.id]);

  const outcomes = await Promise.allSettled([api.listKeys(), api.getAccount()]);
  expect(outcomes).toMatchObject([{ reason: { status: 401 } }, { reason: { status: 401 } }]);
  expect(onUserChange.mock.calls).toEqual([[null]]);
  expect(await device.refreshTokens.read()).toBeNull();
  expect(await launch(device).auth.restoreUser()).toBeNull();
});

test('signing out ends the token on the server and leaves nothing on the device', async () => {
  const { auth, device } = await relaunchSignedIn();
  const refreshToken = (await device.refreshTokens.read())!.token;
  await auth.signOut();

  expect((await server.request('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
  expect(await device.refreshTokens.read()).toBeNull();
  expect(device.stored.size).toBe(0);
});

test('signing out offline holds when the network returns', async () => {
  const { api, auth, device } = await relaunchSignedIn();
  watchNetwork(noNetwork);
  await auth.signOut();
  expect(await device.refreshTokens.read()).toBeNull();

  watchNetwork();
  await expect(api.getAccount()).rejects.toMatchObject({ status: 401 });
  expect(await launch(device).auth.restoreUser()).toBeNull();
});

test("a tab that missed a change of user never writes to the new user's archive", async () => {
  const stale = await relaunchSignedIn();
  const other = launch(stale.device);
  const newcomer = await other.signIn();

  await expect(stale.api.createKey('Laptop')).rejects.toMatchObject({ status: 401 });
  expect(stale.onUserChange.mock.calls).toEqual([[newcomer]]);
  expect(await other.api.listKeys()).toEqual([]);
});

test('tokens go only to the server that issued them', async () => {
  let address = server.url;
  const app = launch(createDevice(), { get: () => address });
  await app.signIn();
  address = 'https://elsewhere.invalid';
  const paths = watchNetwork();

  const restarted = launch(app.device, { get: () => address });
  expect(await restarted.auth.restoreUser()).toBeNull();
  await expect(restarted.api.listKeys()).rejects.toMatchObject({ status: 401 });
  await app.api.listKeys();
  await restarted.auth.signOut();
  expect(paths).toEqual(['/keys']);
});

test('queries and ids stay text in the address', async () => {
  const { api, signIn } = launch();
  await signIn();
  const paths = watchNetwork();
  await api.search({ q: 'c++ & c#', source: ['claude', 'local'], model: ['a/b,c'], tz: 'UTC' });
  await expect(api.getConversation('../account')).rejects.toMatchObject({ name: 'ApiError' });
  expect(paths).toEqual([
    '/search?q=c%2B%2B+%26+c%23&source=claude&source=local&model=a%2Fb%2Cc&tz=UTC',
    '/conversations/..%2Faccount',
  ]);
});
