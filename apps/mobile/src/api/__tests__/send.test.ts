import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { UnreachableError } from '@aforesaid/contract';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { noReply, send } from '../http/send';

async function listen(answer: RequestListener) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

const answering = (status: number, body: string) =>
  listen((_, response) => response.writeHead(status).end(body));
const refusal = (code: string) => JSON.stringify({ error: { code, message: 'No.', details: [1] } });
const call = { method: 'GET', path: '/', reply: noReply } as const;

test.each([
  ["a captive portal's page", 200, '<html>Hotel Wi-Fi</html>'],
  ["a captive portal's login demand", 401, '<html>Log in</html>'],
  ['an empty 200', 200, ''],
  ["a proxy's 502", 502, 'Bad Gateway'],
  ["a proxy's 504 in its own JSON", 504, '{"message":"timed out"}'],
  ['our server without its database', 503, refusal('unavailable')],
])('%s counts as unreachable', async (_, status, body) => {
  await expect(send(await answering(status, body), call)).rejects.toThrow(UnreachableError);
});

test.each([
  [422, 'invalid_request'],
  [503, 'mail_unavailable'],
])("the server's own %i keeps its explanation", async (status, code) => {
  await expect(send(await answering(status, refusal(code)), call)).rejects.toMatchObject({
    name: 'ApiError',
    status,
    code,
    message: 'No.',
    details: [1],
  });
});

test("a proxy's size limit is named, not taken for an outage", async () => {
  const server = await answering(413, '<html>Request Entity Too Large</html>');
  await expect(send(server, call)).rejects.toMatchObject({ status: 413, code: 'too_large' });
});

test('a reply of another shape never reaches a screen', async () => {
  const server = await answering(200, '{"results":null}');
  const reply = z.object({ results: z.array(z.string()) });
  await expect(send(server, { ...call, reply })).rejects.toMatchObject({
    code: 'unexpected_reply',
  });
});

test('a reply that stalls halfway times out', async () => {
  const server = await listen((_, response) => response.writeHead(200).write('{"results":'));
  await expect(send(server, { ...call, timeoutMs: 50 })).rejects.toThrow(UnreachableError);
});

test('a call that its caller gave up on is not an outage', async () => {
  const controller = new AbortController();
  const server = await listen(() => controller.abort());
  await expect(send(server, { ...call, signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
});
