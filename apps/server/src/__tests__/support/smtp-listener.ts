import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { selfSignedPem } from './certificate';
import { createInbox } from './inbox';

/** A real SMTP server on loopback. Each mail's `text` is the whole message, headers included. */
export async function startSmtpListener(options: SMTPServerOptions & { port?: number } = {}) {
  const inbox = createInbox();
  const server = new SMTPServer({
    key: selfSignedPem(),
    cert: selfSignedPem(),
    authOptional: true,
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      for (const { address } of envelope.rcptTo) {
        await inbox.send({ to: address, subject: '', text: message });
      }
      done();
    },
    ...options,
  });
  // A client that rejects the certificate hangs up mid-handshake.
  server.on('error', () => {});
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;

  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    mails: inbox.mails,
    nextCode: inbox.nextCode,
    close: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
