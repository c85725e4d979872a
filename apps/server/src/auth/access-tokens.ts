import { webcrypto } from 'node:crypto';
import { decodeJwt, jwtVerify, SignJWT } from 'jose';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

const ALGORITHM = 'HS256';
const AUDIENCE = 'aforesaid';

const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

/** Given the secret as bytes, jose would import the key again for every request. */
function getKey(secret: string): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(secret) ??
    webcrypto.subtle.importKey(
      'raw',
      Buffer.from(secret),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify']
    );
  keysBySecret.set(secret, key);
  return key;
}

export async function signAccessToken(
  secret: string,
  userId: string,
  sessionId?: string
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(AUDIENCE)
    .setSubject(userId)
    .setIssuedAt()
    .setExpirationTime(`${ACCESS_TOKEN_SECONDS} seconds`)
    .sign(await getKey(secret));
}

/** The token's user, or undefined if it is forged, damaged or expired. */
export async function readAccessToken(secret: string, token: string): Promise<string | undefined> {
  return jwtVerify(token, await getKey(secret), {
    algorithms: [ALGORITHM],
    audience: AUDIENCE,
  }).then(
    ({ payload }) => payload.sub,
    () => undefined
  );
}

/** The id of the session that issued `token`, or undefined if `token` is not valid. */
export async function readSessionId(secret: string, token: string): Promise<string | undefined> {
  return (await readAccessToken(secret, token)) && decodeJwt<{ sid?: string }>(token).sid;
}
