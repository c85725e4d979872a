import { once } from 'node:events';
import http from 'node:http';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { requester } from '../../__tests__/support/http';
import { handleError } from '../error-handler';
import { listen, type Listener } from '../listener';
import { jsonBody } from '../openapi';
import { createRouter, publicRoute } from '../router';

const MB = 1024 * 1024;
const responses = { 204: { description: 'Done.' } };
const request = { body: jsonBody(z.unknown()) };

let listener: Listener;
beforeAll(async () => {
  const app = createRouter();
  app.onError(handleError);
  app.openapi(
    publicRoute({ method: 'post', path: '/upload', request, responses }, { bodyBytes: MB }),
    c => c.body(null, 204)
  );
  app.openapi(
    publicRoute({ method: 'get', path: '/stuck', responses }, { timeoutMs: 20 }),
    () => new Promise(() => {})
  );
  app.openapi(publicRoute({ method: 'get', path: '/broken', responses }), () => {
    throw new Error('private words');
  });
  listener = await listen(app, { host: '127.0.0.1', port: 0, tls: null });
});
afterAll(() => listener.close());

const send = (method: string, path: string, body?: string) =>
  requester(listener.url)(method, path, body);

function startUpload(headers: http.OutgoingHttpHeaders) {
  return http.request(`${listener.url}/upload`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

describe('a route', () => {
  it('gives up at its time limit', async () => {
    expect(await send('GET', '/stuck')).toMatchObject({
      status: 503,
      body: { error: { code: 'timeout' } },
    });
  });

  it("keeps an unexpected error's message to itself", async () => {
    expect((await send('GET', '/broken')).body).toEqual({
      error: { code: 'internal', message: 'Something went wrong on the server. Try again.' },
    });
  });

  it('takes a body of exactly its limit', async () => {
    expect((await send('POST', '/upload', '0'.padEnd(MB))).status).toBe(204);
    expect((await send('POST', '/upload', '0'.padEnd(MB + 1))).body.error.message).toBe(
      'The request is larger than 1 MB.'
    );
  });

  it.each([{ 'Content-Length': 32 * MB }, { 'Transfer-Encoding': 'chunked' }])(
    'refuses an upload at once, yet lets its sender finish (%j)',
    async headers => {
      const upload = startUpload(headers);
      upload.write(Buffer.alloc(2 * MB));
      const [response] = await once(upload, 'response');

      await once(upload.end(Buffer.alloc(30 * MB)), 'finish');
      expect(response.resume().statusCode).toBe(413);
    }
  );

  it('lets a "Connection: close" client finish an oversized upload before the 413', async () => {
    const upload = startUpload({ 'Content-Length': 32 * MB, Connection: 'close' });

    const [[response]] = await Promise.all([
      once(upload, 'response'),
      promisify(upload.write.bind(upload, Buffer.alloc(32 * MB), 'binary'))(),
    ]);

    expect(response.resume().statusCode).toBe(413);
  });

  it("frees an abandoned upload's turn", async () => {
    const headers = { 'Content-Length': MB, Expect: '100-continue' };
    const uploads = Array.from({ length: 10 }, () => startUpload(headers));
    await Promise.all(uploads.map(upload => once(upload, 'continue')));

    for (const upload of uploads.reverse()) upload.on('error', () => {}).destroy();

    expect((await send('POST', '/upload', '{}')).status).toBe(204);
  });
});
