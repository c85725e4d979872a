import { isLoopbackHost } from '@aforesaid/contract';
import { createTransport, type SMTPTransportOptions } from 'nodemailer';
import type { MailConfig } from '../config';
import type { Mailer } from './mailer';

// Short enough that someone signing in hears of a dead mail server before the request times out.
const TIMEOUTS = {
  dnsTimeout: 5_000,
  connectionTimeout: 5_000,
  greetingTimeout: 8_000,
  socketTimeout: 30_000,
};

/**
 * Mail to another host needs TLS with a valid certificate. A relay on this machine often has a
 * self-signed one or none, and there is no network between it and us.
 */
export function transportOptions(url: string): SMTPTransportOptions {
  const isRemote = !isLoopbackHost(new URL(url).hostname);
  return { url, requireTLS: isRemote, tls: { rejectUnauthorized: isRemote }, ...TIMEOUTS };
}

export function createSmtpMailer({ smtpUrl, from }: MailConfig): Mailer {
  const transport = createTransport(transportOptions(smtpUrl), { from });
  return {
    async checkReady() {
      await transport.verify();
    },
    async send({ to, subject, text }) {
      // As an object, the address is taken as it is instead of being parsed as a list.
      await transport.sendMail({ to: { name: '', address: to }, subject, text });
    },
  };
}
