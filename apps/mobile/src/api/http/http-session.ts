import { ApiError, type AuthApi, type Tokens, type User } from '@aforesaid/contract';
import type { KeyValueStore, Locks, ServerAddress } from '../../platform/platform';
import { hasStatus } from '../has-status';
import { createCredentials, type RefreshTokenStore } from './credentials';
import { noReply, send, type Call } from './send';
import { createTokenExchange } from './token-exchange';

/** Tells the app's other browser tabs that someone signed in or out. */
export interface TabChannel {
  announce(): void;
  listen(listener: () => void): void;
}

export interface HttpOptions {
  server: ServerAddress;
  storage: KeyValueStore;
  locks: Pick<Locks, 'hold'>;
  refreshTokens: RefreshTokenStore | 'cookie';
  otherTabs?: TabChannel;
}

export interface HttpSession {
  auth: AuthApi;
  /** Sends a call as the signed-in user, refreshing the access token when it is due. */
  sendAsUser<T>(call: Call<T>): Promise<T>;
  checkHealth(): Promise<void>;
}

/** A call keeps to the sign-in it began under, so it never runs as whoever signs in next. */
interface SignIn {
  server: string;
  user: User;
  access?: { token: string; renewAt: number };
  refreshing?: Promise<string>;
}

const HEALTH_TIMEOUT_MS = 5_000;
const RENEW_AT_SHARE_OF_LIFETIME = 0.9;

const toAccess = ({ accessToken, expiresIn }: Tokens): SignIn['access'] => ({
  token: accessToken,
  renewAt: Date.now() + expiresIn * 1000 * RENEW_AT_SHARE_OF_LIFETIME,
});

const sessionEnded = (): ApiError =>
  new ApiError(401, 'session_ended', 'Your session has ended. Sign in again.');

export function createHttpSession(options: HttpOptions): HttpSession {
  const { server, otherTabs } = options;
  const credentials = createCredentials(options.storage, options.refreshTokens);
  const exchange = createTokenExchange(credentials, options.locks);
  const listeners = new Set<(user: User | null) => void>();
  let current: SignIn | null = null;

  async function restoreUser(): Promise<User | null> {
    const record = await credentials.readRecord();
    const user = record?.server === server.get() ? record.user : null;
    if (user?.id !== current?.user.id) current = user && { server: server.get(), user };
    return user;
  }

  async function followOutsideChange(): Promise<void> {
    const before = current?.user.id;
    const user = await restoreUser();
    if (user?.id !== before) listeners.forEach(listener => listener(user));
  }
  otherTabs?.listen(() => void followOutsideChange());

  async function refresh(signIn: SignIn): Promise<string> {
    const tokens = await exchange.refresh(signIn.server, signIn.user);
    if (!tokens) {
      await followOutsideChange();
      otherTabs?.announce();
      throw sessionEnded();
    }
    signIn.access = toAccess(tokens);
    return tokens.accessToken;
  }

  async function accessToken(signIn: SignIn, refused?: string): Promise<string> {
    const { access } = signIn;
    if (access && access.token !== refused && Date.now() < access.renewAt) return access.token;
    signIn.refreshing ??= refresh(signIn).finally(() => (signIn.refreshing = undefined));
    return signIn.refreshing;
  }

  const auth: AuthApi = {
    async restoreUser() {
      const user = await restoreUser();
      if (!user) void exchange.finishSignOut(server.get());
      return user;
    },

    requestCode: email =>
      send(server.get(), { method: 'POST', path: '/auth/code', body: { email }, reply: noReply }),

    async verifyCode(email, code) {
      const address = server.get();
      await exchange.finishSignOut(address);
      const tokens = await exchange.signIn(address, email, code);
      current = { server: address, user: tokens.user, access: toAccess(tokens) };
      otherTabs?.announce();
      return tokens.user;
    },

    async signOut() {
      const address = current?.server ?? server.get();
      current = null;
      // Recorded first, so that it holds even if the app closes while waiting for the server.
      await credentials.writeRecord({ server: address, user: null });
      otherTabs?.announce();
      await exchange.finishSignOut(address);
    },

    onUserChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    auth,

    async sendAsUser(call) {
      const signIn = current;
      if (!signIn) throw sessionEnded();
      const token = await accessToken(signIn);
      try {
        return await send(signIn.server, call, token);
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
        return send(signIn.server, call, await accessToken(signIn, token));
      }
    },

    async checkHealth() {
      const call = { path: '/health', reply: noReply, timeoutMs: HEALTH_TIMEOUT_MS };
      await send(server.get(), { method: 'GET', ...call });
      if (!current) await exchange.finishSignOut(server.get());
    },
  };
}
