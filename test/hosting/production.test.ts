import { once } from 'node:events';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { selfSignedPem } from '../../apps/server/src/__tests__/support/certificate';
import { requester, signInThrough } from '../../apps/server/src/__tests__/support/http';
import { startSmtpListener } from '../../apps/server/src/__tests__/support/smtp-listener';
import { createThrowawayDatabase } from '../../dev/database';
import { bodyOf, fillArchive, type Owner } from './support/owner';
import { install, launch, type Installation, type ServerProcess } from './support/production';

const MB = 1024 * 1024;

const cleanUps: (() => unknown)[] = [];
let installation: Installation;
let settings: Record<string, string>;
let server: ServerProcess;
let url: string;
let ann: Owner;

beforeAll(async () => {
  installation = await install();
  const database = await createThrowawayDatabase();
  const smtp = await startSmtpListener();
  settings = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'archive@example.com',
    AUTH_SECRET: 'x'.repeat(32),
    ALLOWED_EMAILS: '@example.com',
    PORT: '0',
  };
  server = launch(installation, settings);
  cleanUps.push(() => server.child.kill('SIGKILL'), smtp.close, database.drop, installation.remove);
  ({ url } = await server.logged('listening'));
  ann = await fillArchive(
    url,
    await signInThrough(url, 'ann@example.com', smtp.nextCode),
    'quokka'
  );
});
afterAll(() => Promise.all(cleanUps.map(cleanUp => cleanUp())));

const get = (address: string) => requester(url)('GET', address);

describe('the production build', () => {
  it('of the server is made of nothing from dev/ or the tests', async () => {
    const dist = installation.at('apps/server/dist');
    const sources: string[] = [];
    for (const file of await readdir(dist, { recursive: true })) {
      if (!file.endsWith('.js.map')) continue;
      sources.push(...JSON.parse(await readFile(path.join(dist, file), 'utf8')).sources);
    }
    const ours = sources.filter(
      source => /\.tsx?$/.test(source) && !source.includes('node_modules')
    );
    const shipped = /\/(apps|packages)\/[\w-]+\/src\/(?!.*__tests__)/;

    expect(ours.length).toBeGreaterThan(50);
    expect(ours.filter(source => !shipped.test(source))).toEqual([]);
  });

  it('finds what was imported, after a sign-in by a code from a real mail server', async () => {
    const { results } = await bodyOf(ann.request('GET', '/search?q=quokka+rare'));
    expect(results).toMatchObject([{ ordinal: 1 }, { ordinal: 1 }]);
  });

  it("serves the browser app at every screen's address, under a strict policy", async () => {
    expect((await get('/')).headers.get('Location')).toBe('/app/');
    const { body, headers } = await get('/app/import/local-sources');

    expect(body).toContain('<div id="root"');
    expect(headers.get('Cache-Control')).toBe('no-cache');
    expect(headers.get('Content-Security-Policy')).toMatch(
      /^default-src 'none'; script-src 'self';/
    );
    expect(headers.get('Referrer-Policy')).toBe('no-referrer');
  });

  it('serves the connector', async () => {
    expect((await get('/connector.mjs')).body).toContain('AFORESAID_KEY');
  });

  it.each([
    ['nested lists', () => '['.repeat(16 * MB) + ']'.repeat(16 * MB), 400],
    ['empty objects', () => `[${'{},'.repeat(10 * MB)}{}]`, 413],
    ['bad messages', () => `[{"externalId":"a","messages":[${'0,'.repeat(990_000)}0]}]`, 200],
  ])('survives megabytes of %s', async (_, conversations, status) => {
    const batch = `{"batchId":"huge","conversations":${conversations()}}`;
    expect((await ann.request('POST', `/imports/${ann.importId}/batches`, batch)).status).toBe(
      status
    );
  });

  it('survives the longest lists of bad values that a push or a report can hold', async () => {
    const push = `{"conversations":[{"messages":[${'0,'.repeat(990_000)}0]}]}`;
    const parts = `{"conversations":[{"messages":[{"role":"user","content":[${'0,'.repeat(990_000)}0]}]}]}`;
    const report = `{"status":"done","failures":[${'{},'.repeat(340_000)}{}]}`;
    expect((await requester(url, ann.key)('POST', '/push', push)).status).toBe(422);
    expect((await requester(url, ann.key)('POST', '/push', parts)).status).toBe(422);
    expect((await ann.request('PATCH', `/imports/${ann.importId}`, report)).status).toBeOneOf([
      413, 422,
    ]);
  });

  it('logs JSON with no text, query, address, id or token in it', async () => {
    await bodyOf(get(ann.exportLink));
    await bodyOf(ann.request('GET', '/search?q=quokka'));
    await bodyOf(ann.request('GET', `/conversations/${ann.conversationId}`));

    await server.logged('/conversations/:id');
    const requests = server.lines.map(line => JSON.parse(line)).filter(line => line.route);
    expect(new Set(requests.flatMap(Object.keys))).toEqual(
      new Set('level time pid hostname method route status ms msg'.split(' '))
    );
    const { word, user, accessToken, refreshToken, key, conversationId, exportLink } = ann;
    const secrets = [
      word,
      user.email,
      user.id,
      accessToken,
      refreshToken,
      key,
      conversationId,
      exportLink.slice(-20),
    ];
    expect(secrets.filter(secret => server.lines.join().includes(secret))).toEqual([]);
  });

  it('serves TLS itself, with HSTS, from settings in .env', async () => {
    await writeFile(installation.at('tls.pem'), selfSignedPem());
    await writeFile(
      installation.at('.env'),
      '\ufeffPUBLIC_URL=https://localhost\r\nTLS_CERT_FILE=tls.pem\r\nTLS_KEY_FILE="tls.pem"\r\n'
    );
    const secure = launch(installation, settings);
    onTestFinished(async () => {
      secure.child.kill();
      await rm(installation.at('.env'));
    });

    const address = `${(await secure.logged('listening')).url}/health`;
    const [response] = await once(
      https.get(address, { ca: selfSignedPem(), servername: 'localhost' }),
      'response'
    );

    expect(response.resume().statusCode).toBe(200);
    expect(response.headers['strict-transport-security']).toBe('max-age=63072000');
  });

  it('says what to put right, with no stack trace, when it cannot start', async () => {
    const { exitCode, lines } = launch(installation, { ...settings, PORT: new URL(url).port });
    expect(await exitCode).toBe(1);
    expect(lines).toEqual([expect.stringMatching(/^Check HOST and PORT: .*already in use/)]);
  });

  it('finishes the request under way when it is told to stop, and takes no more', async () => {
    const slow = http.request(`${url}/keys`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${ann.accessToken}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(slow, 'continue');

    server.child.kill('SIGTERM');
    await server.logged('stopping');
    await expect(get('/health')).rejects.toThrow();
    const [response] = await once(slow.end('{"label":"Late"}'), 'response');

    expect(response.resume().statusCode).toBe(201);
    expect(await server.exitCode).toBe(0);
  });
});
