import type { Mailer } from '@aforesaid/server/mail/mailer';

/** Prints each mail's first line, which holds the sign-in code, instead of sending it. */
export const printingMailer: Mailer = {
  async send({ to, text }) {
    console.log(`Mail to ${to}: ${text.split('\n')[0]}`);
  },
};
