import { userSchema } from '@aforesaid/contract';
import { z } from 'zod';
import type { KeyValueStore } from '../../platform/platform';
import { parseJson } from '../parse-json';

export interface IssuedToken {
  /** The only address that the token may be sent to. */
  server: string;
  token: string;
}

/** The phone's keychain. */
export interface RefreshTokenStore {
  read(): Promise<IssuedToken | null>;
  write(issued: IssuedToken): Promise<void>;
  clear(): Promise<void>;
}

const RECORD_KEY = 'session.v1';

const recordSchema = z.object({
  server: z.string(),
  /** Null from a sign-out until the server has heard of it. */
  user: userSchema.nullable(),
});
export type SessionRecord = z.infer<typeof recordSchema>;

/** The body of refresh and sign-out. Empty when the browser sends the token as a cookie. */
export interface Proof {
  refreshToken?: string;
}

/** The part of a session that outlives a restart and is shared by every tab. */
export interface Credentials {
  delivery: 'body' | 'cookie';
  readRecord(): Promise<SessionRecord | null>;
  writeRecord(record: SessionRecord | null): Promise<void>;
  /** Null if this device holds no token from that server. */
  proofFor(server: string): Promise<Proof | null>;
  keepToken(server: string, proof: Proof): Promise<void>;
  dropToken(): Promise<void>;
}

export function createCredentials(
  storage: KeyValueStore,
  refreshTokens: RefreshTokenStore | 'cookie'
): Credentials {
  const keychain = refreshTokens === 'cookie' ? null : refreshTokens;

  return {
    delivery: keychain ? 'body' : 'cookie',

    readRecord: async () => parseJson(await storage.get(RECORD_KEY), recordSchema),

    writeRecord: record =>
      record ? storage.set(RECORD_KEY, JSON.stringify(record)) : storage.remove([RECORD_KEY]),

    async proofFor(server) {
      if (!keychain) return {};
      const issued = await keychain.read();
      return issued?.server === server ? { refreshToken: issued.token } : null;
    },

    async keepToken(server, { refreshToken }) {
      if (refreshToken) await keychain?.write({ server, token: refreshToken });
    },

    dropToken: async () => keychain?.clear(),
  };
}
