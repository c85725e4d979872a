import { tokensSchema, type Tokens, type User } from '@aforesaid/contract';
import type { Locks } from '../../platform/platform';
import { hasStatus } from '../has-status';
import type { Credentials } from './credentials';
import { noReply, send } from './send';

const SIGN_OUT_TIMEOUT_MS = 3_000;

/**
 * Every call that makes, spends or ends the refresh token. They run one at a time across all tabs,
 * because the server takes a second use of a spent token for theft.
 */
export interface TokenExchange {
  signIn(server: string, email: string, code: string): Promise<Tokens>;
  /** Null if that user's session on this device is over. */
  refresh(server: string, user: User): Promise<Tokens | null>;
  /** Tells the server of a recorded sign-out. Only the server can remove its cookie. */
  finishSignOut(server: string): Promise<void>;
}

export function createTokenExchange(
  credentials: Credentials,
  locks: Pick<Locks, 'hold'>
): TokenExchange {
  const exclusively = <T>(work: () => Promise<T>): Promise<T> => locks.hold('session', work);

  const requestTokens = (server: string, path: string, body: object): Promise<Tokens> =>
    send(server, { method: 'POST', path, body, reply: tokensSchema });

  async function rotate(server: string): Promise<Tokens | null> {
    const proof = await credentials.proofFor(server);
    try {
      return proof && (await requestTokens(server, '/auth/refresh', proof));
    } catch (error) {
      // Any other failure keeps the token: the server accepts it again if its reply was lost.
      if (hasStatus(error, 401)) return null;
      throw error;
    }
  }

  async function revoke(server: string): Promise<void> {
    const record = await credentials.readRecord();
    if (record?.server !== server || record.user) return;
    const body = await credentials.proofFor(server).finally(credentials.dropToken);
    const call = { path: '/auth/sign-out', body, reply: noReply, timeoutMs: SIGN_OUT_TIMEOUT_MS };
    if (body) await send(server, { method: 'POST', ...call });
    await credentials.writeRecord(null);
  }

  return {
    signIn: (server, email, code) =>
      exclusively(async () => {
        const { delivery } = credentials;
        const tokens = await requestTokens(server, '/auth/verify', { email, code, delivery });
        await credentials.keepToken(server, tokens);
        await credentials.writeRecord({ server, user: tokens.user });
        return tokens;
      }),

    refresh: (server, user) =>
      exclusively(async () => {
        const record = await credentials.readRecord();
        if (record?.user?.id !== user.id) return null;

        const tokens = await rotate(server);
        if (tokens?.user.id !== user.id) {
          await Promise.all([credentials.writeRecord(null), credentials.dropToken()]);
          return null;
        }
        await credentials.keepToken(server, tokens);
        return tokens;
      }),

    // After a failure the record still says signed out, so the next call tries again.
    finishSignOut: server => exclusively(() => revoke(server)).catch(() => undefined),
  };
}
