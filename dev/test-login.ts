import type { Mailer } from '@aforesaid/server/mail/mailer';
import { signInThrough } from '../apps/server/src/__tests__/support/http';
import { createInbox } from '../apps/server/src/__tests__/support/inbox';
import { printingMailer } from './printing-mailer';
import { sampleArchive } from './sample-archive';
import { importCallsOver, uploadImports } from './upload-imports';

export const TEST_EMAIL = 'dev@example.com';

export interface TestLogin {
  /** Prints every sign-in code but the one that `fillArchive` asks for. */
  mailer: Mailer;
  /** Imports the sample archive as the test user, unless they already have imports. */
  fillArchive(serverUrl: string): Promise<void>;
}

export function createTestLogin(): TestLogin {
  const inbox = createInbox();
  let recipient: Mailer = inbox;

  return {
    mailer: { send: mail => recipient.send(mail) },

    async fillArchive(serverUrl) {
      const { request, refreshToken } = await signInThrough(serverUrl, TEST_EMAIL, inbox.nextCode);
      recipient = printingMailer;

      const { imports } = (await request('GET', '/imports')).body;
      if (imports.length === 0) {
        await uploadImports(importCallsOver(request), sampleArchive(new Date()));
      }
      await request('POST', '/auth/sign-out', { refreshToken });
    },
  };
}
