import { createTransport } from 'nodemailer';
import { describe, expect, it, onTestFinished } from 'vitest';
import { signInThrough } from '../../__tests__/support/http';
import { startSmtpListener } from '../../__tests__/support/smtp-listener';
import { startTestServer } from '../../__tests__/support/test-server';
import { createLogger } from '../../log';
import { createSmtpMailer, transportOptions } from '../smtp-mailer';

const from = 'Aforesaid <archive@example.com>';

async function listener(options = {}) {
  const smtp = await startSmtpListener(options);
  onTestFinished(smtp.close);
  return smtp;
}

describe('the SMTP mailer', () => {
  it("logs in with the address's password and delivers", async () => {
    const smtp = await listener({
      authOptional: false,
      onAuth: ({ username, password }, _session, done) =>
        password === 'p@ss/word' ? done(null, { user: username }) : done(new Error('Refused')),
    });
    const smtpUrl = smtp.url.replace('//', '//archive:p%40ss%2Fword@');

    await createSmtpMailer({ smtpUrl, from }).send({
      to: "o'neil+chats@example.com",
      subject: 'Hello',
      text: 'Text',
    });

    expect(smtp.mails).toMatchObject([
      { to: "o'neil+chats@example.com", text: expect.stringContaining(`From: ${from}`) },
    ]);
  });

  it.each([
    ['offers no TLS', { disabledCommands: ['STARTTLS'] }, /STARTTLS/],
    ['has no valid certificate', {}, /certificate/],
  ])('refuses another host that %s', async (_, options, reason) => {
    const { url } = await listener(options);
    const asIfRemote = createTransport({ ...transportOptions('smtp://mail.example.com'), url });

    await expect(asIfRemote.verify()).rejects.toThrow(reason);
    await expect(createTransport(transportOptions(url)).verify()).resolves.toBe(true);
  });

  it('tells everyone alike while the mail server is down, and works once it is back', async () => {
    const stopped = await startSmtpListener();
    await stopped.close();
    const server = await startTestServer({
      env: { ALLOWED_EMAILS: 'ann@example.com' },
      mailer: createSmtpMailer({ smtpUrl: stopped.url, from }),
      log: createLogger('silent'),
    });
    onTestFinished(server.close);

    // More often than the limit allows: a try that could send nothing isn't counted.
    for (const email of ['eve@example.com', ...Array(6).fill('ann@example.com')]) {
      expect(await server.request('POST', '/auth/code', { email })).toMatchObject({
        status: 503,
        body: { error: { code: 'mail_unavailable' } },
      });
    }

    const smtp = await listener({ port: stopped.port });
    const { user } = await signInThrough(server.url, 'ann@example.com', smtp.nextCode);
    expect(user.email).toBe('ann@example.com');
  });
});
