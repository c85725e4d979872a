import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

/** A loopback HTTP proxy whose URL survives a server restart, and which can drop responses. */
export async function startFaultProxy(getUpstreamUrl: () => Promise<string>) {
  const droppedRequests = new Set<string>();
  let isDropping = false;

  const server = http.createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await text(request);
    const requestKey = `${method} ${url} ${body}`;
    http
      .request((await getUpstreamUrl()) + url, { method, headers, agent: false }, upstream => {
        if (isDropping && !droppedRequests.has(requestKey)) {
          droppedRequests.add(requestKey);
          upstream.destroy();
          response.destroy();
        } else {
          upstream.pipe(response.writeHead(upstream.statusCode!, upstream.headers));
        }
      })
      .on('error', () => response.destroy())
      .end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Drops the first response to each distinct request during `work`. Returns the drop count. */
    async dropFirstResponses(work: () => Promise<unknown>) {
      isDropping = true;
      await work().finally(() => (isDropping = false));
      return droppedRequests.size;
    },
    close: () => server.close().closeAllConnections(),
  };
}
