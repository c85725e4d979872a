import { decodeJwt, jwtVerify, SignJWT } from 'jose';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

const ALGORITHM = 'HS256';
const AUDIENCE = 'aforesaid';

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
export function readAccessToken(secret: string, token: string): Promise<string | undefined> {
  return jwtVerify(token, Buffer.from(secret), {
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
