import { text } from 'node:stream/consumers';
import type { PushRequest } from '@aforesaid/contract';
import { startLoopbackServer } from './loopback-server';

export interface RecordedPush {
  index: number;
  titles: string[];
  byteCount: number;
}

/** An HTTP status to return instead of forwarding the request, or a connection failure. */
type Fault = number | 'no-response' | 'reset-before-store' | 'reset-after-store';
type FaultInjector = (push: RecordedPush) => Fault | undefined;

/** A reverse proxy for `POST /push` that records each request and can inject faults. */
export async function startPushProxy(archiveUrl: string) {
  const pushes: RecordedPush[] = [];
  let getFault: FaultInjector = () => undefined;

  const server = await startLoopbackServer(async (request, response) => {
    const body = await text(request);
    const { conversations }: PushRequest = JSON.parse(body);
    const push = {
      index: pushes.length,
      titles: conversations.map(({ title }) => title ?? ''),
      byteCount: Buffer.byteLength(body),
    };
    pushes.push(push);

    const fault = getFault(push);
    if (fault === 'no-response') return undefined;
    if (fault === 'reset-before-store') return response.destroy();
    if (typeof fault === 'number') {
      return response.writeHead(fault, { Location: `${archiveUrl}/push` }).end();
    }
    const headers = {
      'Content-Type': 'application/json',
      Authorization: request.headers.authorization ?? '',
    };
    const upstream = await fetch(`${archiveUrl}/push`, { method: 'POST', headers, body });
    const upstreamBody = await upstream.text();
    if (fault === 'reset-after-store') return response.destroy();
    const retryAfter = upstream.headers.get('Retry-After');
    if (retryAfter) response.setHeader('Retry-After', retryAfter);
    return response.writeHead(upstream.status).end(upstreamBody);
  });

  return {
    ...server,
    pushes,
    injectFaults(injector: FaultInjector) {
      getFault = injector;
    },
  };
}
