import { EventEmitter, once } from 'node:events';
import type { Mail } from '../../mail/mailer';

/** A mailer that keeps what it is given. */
export function createInbox() {
  const mails: Mail[] = [];
  const unread = new Map<string, Mail>();
  const arrivals = new EventEmitter();

  return {
    mails,
    async send(mail: Mail) {
      mails.push(mail);
      unread.set(mail.to, mail);
      arrivals.emit(mail.to);
    },
    /** The code in the address's newest unread mail, waiting for one if need be. */
    async nextCode(email: string): Promise<string> {
      if (!unread.has(email)) await once(arrivals, email);
      const { text } = unread.get(email)!;
      unread.delete(email);
      return /code is (\d{6})/.exec(text)![1]!;
    },
  };
}
