import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';

const CHAT = { conversations: [{ messages: [{ role: 'user', content: 'Hello' }] }] };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('an API key', () => {
  it('is shown whole once, and only its prefix and hash are kept', async () => {
    const { request } = await server.signIn();
    await request('POST', '/keys', { label: 'Older' });
    const { status, body } = await request('POST', '/keys', { label: 'Laptop' });
    const { key, ...listed } = body;

    expect(status).toBe(201);
    expect(key).toMatch(/^af_[A-Za-z\d]{43}$/);
    expect(listed).toMatchObject({ prefix: key.slice(0, 8), status: 'active', lastUsedAt: null });
    expect((await request('GET', '/keys')).body.keys).toEqual([
      listed,
      expect.objectContaining({ label: 'Older' }),
    ]);
    expect(JSON.stringify(await server.sql('SELECT * FROM api_keys'))).not.toContain(key.slice(8));
  });

  it('records its use, and stops working when it is revoked', async () => {
    const { request } = await server.signIn();
    const { id, key } = (await request('POST', '/keys', { label: 'Laptop' })).body;
    const push = () => server.requestWith(key)('POST', '/push', CHAT);
    expect((await push()).status).toBe(201);

    const revoked = await request('POST', `/keys/${id}/revoke`);

    expect(revoked.body).toMatchObject({ status: 'revoked', lastUsedAt: expect.any(String) });
    expect(await push()).toMatchObject({ status: 401, body: { error: { code: 'invalid_key' } } });
    expect((await request('POST', `/keys/${id}/revoke`)).body).toEqual(revoked.body);
  });

  it.each([
    ['  Studio\tMac\r\n', 'Studio Mac'],
    ['a\0b\ud800', 'a b\ufffd'],
  ])('takes the label %j as %j', async (label, stored) => {
    const { request } = await server.signIn();
    expect((await request('POST', '/keys', { label })).body.label).toBe(stored);
  });

  it.each([
    [' \0 ', 'Give the key a label.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
    [7, 'label: Invalid input: expected string, received number.'],
  ])('refuses the label %j', async (label, message) => {
    const { request } = await server.signIn();
    expect(await request('POST', '/keys', { label })).toMatchObject({
      status: 422,
      body: { error: { code: 'invalid_request', message } },
    });
  });
});
