import { decodeJwt, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LRUCache } from 'lru-cache';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

const ALGORITHM = 'HS256';
const AUDIENCE = 'aforesaid';

/** By token. Verifying a signature takes a round trip to the thread pool. */
const verifiedTokens = new LRUCache<string, { secret: string; payload: JWTPayload }>({ max: 1000 });

export function signAccessToken(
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
    .sign(Buffer.from(secret));
}

/** The token's user, or undefined if it is forged, damaged or expired. */
export async function readAccessToken(secret: string, token: string): Promise<string | undefined> {
  const cached = verifiedTokens.get(token);
  if (cached?.secret === secret && Date.now() < 1000 * (cached.payload.exp ?? 0)) {
    return cached.payload.sub;
  }
  try {
    const { payload } = await jwtVerify(token, Buffer.from(secret), {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
    });
    verifiedTokens.set(token, { secret, payload });
    return payload.sub;
  } catch {
    return undefined;
  }
}

/** The id of the session that issued `token`, or undefined if `token` is not valid. */
export async function readSessionId(secret: string, token: string): Promise<string | undefined> {
  return (await readAccessToken(secret, token)) && decodeJwt<{ sid?: string }>(token).sid;
}
