import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';

const ANN = 'ann@example.com';
const STRANGER = 'eve@example.com';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { ALLOWED_EMAILS: `${ANN}, @team.example` } });
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.sql('DELETE FROM rate_counts; DELETE FROM sign_in_codes');
});

const ask = (email: string, headers = {}, via = server) =>
  via.request('POST', '/auth/code', { email }, headers);
const verify = (email: string, code: string) =>
  server.request('POST', '/auth/verify', { email, code });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function codeFor(email: string) {
  expect((await ask(email)).status).toBe(204);
  return server.nextCode(email);
}

/** How many of `count` requests, sent at once, got each status. */
async function tally(count: number, send: (index: number) => Promise<{ status: number }>) {
  const counts: Record<number, number> = {};
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

describe('a code', () => {
  it('makes the account once, however the address and the code are typed', async () => {
    const first = await server.signIn(ANN);
    await ask(' Ann@Example.COM\n');
    const code = await server.nextCode(ANN);
    const second = await verify('ANN@example.com ', ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(second.body.user).toEqual({ id: first.user.id, email: ANN });
  });

  it('works once, even when sent several times at once', async () => {
    const code = await codeFor(ANN);
    expect(await tally(4, () => verify(ANN, code))).toEqual({ 200: 1, 400: 3 });
  });

  it('works only for its own address', async () => {
    expect((await verify('bob@team.example', await codeFor(ANN))).status).toBe(400);
  });

  it('lasts ten minutes', async () => {
    const age = (time: string) =>
      server.sql('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [time]);
    const first = await codeFor(ANN);
    await age('9 minutes');
    expect((await verify(ANN, first)).status).toBe(200);
    const second = await codeFor(ANN);
    await age('10 minutes');
    expect((await verify(ANN, second)).body.error.code).toBe('wrong_code');
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries gets %i', async (tries, status) => {
    const code = await codeFor(ANN);
    await tally(tries, () => verify(ANN, otherThan(code)));
    expect((await verify(ANN, code)).status).toBe(status);
  });

  it('is stored as a hash, and so is its address', async () => {
    await codeFor(ANN);
    const hash = expect.stringMatching(/^[\da-f]{64}$/);
    expect(await server.sql('SELECT * FROM sign_in_codes')).toEqual([
      { address_hash: hash, code_hash: hash, tries: 0, expires_at: expect.any(Date) },
    ]);
  });
});

describe('limits', () => {
  it('send an address five codes, then say how long to wait', async () => {
    expect(await tally(7, () => ask(STRANGER))).toEqual({ 204: 5, 429: 2 });
    const { headers, body } = await ask(STRANGER);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(14 * 60);
    expect(body.error.message).toBe('Too many codes were requested. Try again in 15 minutes.');
  });

  it("on guesses aren't reset by a new code", async () => {
    for (let round = 0; round < 2; round++) {
      const code = await codeFor(ANN);
      await tally(5, () => verify(ANN, otherThan(code)));
    }
    expect((await verify(ANN, await codeFor(ANN))).status).toBe(429);
  });

  it('hold for one client across addresses, whatever it says it forwards', async () => {
    const from = (index: number) => ({ 'X-Forwarded-For': `192.0.2.${index}` });
    expect(await tally(32, n => ask(`${n}@example.com`, from(n)))).toEqual({ 204: 30, 429: 2 });
    expect(await tally(52, n => verify(`${n}@example.com`, '123456'))).toEqual({ 400: 50, 429: 2 });
  });

  it("behind a proxy go by the proxy's own entry, and by the network for IPv6", async () => {
    const proxied = await startTestServer({
      databaseUrl: server.databaseUrl,
      env: { TRUST_PROXY: 'true', PUBLIC_URL: 'https://chats.example.com' },
    });
    const askFrom = (n: number, client: string) =>
      ask(`${n}@example.com`, { 'X-Forwarded-For': `192.0.2.${n}, ${client}` }, proxied);

    expect(await tally(31, n => askFrom(n, `2001:db8::${n}`))).toEqual({ 204: 30, 429: 1 });
    expect(await tally(31, n => askFrom(n, `198.51.100.${n}:4711`))).toEqual({ 204: 31 });
    await proxied.close();
  });

  it("don't count sign-ins that succeed", async () => {
    for (let time = 0; time < 12; time++) {
      expect((await verify(ANN, await codeFor(ANN))).status).toBe(200);
    }
  });
});

describe('ALLOWED_EMAILS', () => {
  it('mails listed addresses and domains only', async () => {
    server.mails.length = 0;
    for (const email of [STRANGER, 'eve@notteam.example', 'eve@sub.team.example']) await ask(email);
    await server.signIn('bob@team.example');
    expect(server.mails.map(mail => mail.to)).toEqual(['bob@team.example']);
  });

  it('answers a stranger as it answers a member, without waiting for the mail', async () => {
    const slowMail = await startTestServer({
      databaseUrl: server.databaseUrl,
      env: { ALLOWED_EMAILS: ANN },
      mailer: { send: () => new Promise(() => {}) },
    });
    async function answersTo(email: string) {
      const replies = [await verify(email, '123456')];
      for (let time = 0; time < 6; time++) replies.push(await ask(email, {}, slowMail));
      return replies.map(({ status, body }) => [status, body.error?.message]);
    }

    expect(await answersTo(STRANGER)).toEqual(await answersTo(ANN));
    await slowMail.close();
  });

  it('shuts out an address that was taken off the list', async () => {
    const { refreshToken } = await server.signIn(ANN);
    const code = await codeFor(ANN);
    const { request, close } = await startTestServer({
      databaseUrl: server.databaseUrl,
      env: { ALLOWED_EMAILS: '@team.example' },
    });

    expect((await request('POST', '/auth/verify', { email: ANN, code })).status).toBe(400);
    expect((await request('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
    await close();
  });
});
