import { ApiError, type User } from '@aforesaid/contract';
import { onlyRow, type Database, type Transaction } from '../db/database';
import type { Services } from '../services';
import { isEmailAllowed } from './allowed-emails';
import { hashSecret, isSameSecret, keyedHash, randomSecret } from './secrets';

/** How long a device stays signed in without being used. */
export const SESSION_SECONDS = 180 * 24 * 60 * 60;
/** Requests with the same token that come this close together, as from two tabs, get one answer. */
const RACE_SECONDS = 30;

export interface Session {
  /** `sessions.family_hash`, from which no refresh token can be derived. */
  id: string;
  user: User;
  refreshToken: string;
}

/** A refresh token names its family and its place in it, so one row knows all the old ones. */
interface RefreshToken {
  family: string;
  serial: number;
}

function writeToken(secret: string, { family, serial }: RefreshToken): string {
  const claim = `${family}.${serial}`;
  return `${claim}.${keyedHash(secret, 'refresh', claim)}`;
}

function readToken(secret: string, text: string): RefreshToken | null {
  const [family = '', serial] = text.split('.');
  const token = { family, serial: Number(serial) };
  return isSameSecret(text, writeToken(secret, token)) ? token : null;
}

/** Runs `work` as the session's user. Returns null if the session does not exist. */
function runAsSessionUser<T>(
  db: Database,
  familyHash: string,
  work: (tx: Transaction) => Promise<T>
): Promise<T | null> {
  return db.asVisitor([familyHash], async tx => {
    const found = await tx.query('SELECT act_as(user_id) FROM sessions WHERE family_hash = $1', [
      familyHash,
    ]);
    return found.rowCount === 1 ? work(tx) : null;
  });
}

/**
 * The serial to issue next, if the token is good: the newest, or the one traded for it, whose
 * holder may never have got the reply. A late retry voids that reply, so that a thief and the owner
 * can't both go on.
 */
async function rotate(tx: Transaction, token: RefreshToken): Promise<number | undefined> {
  const isRace = `traded_serial = $2 AND rotated_at > now() - make_interval(secs => $3)`;
  const { rows } = await tx.query<{ serial: number }>(
    `UPDATE sessions SET
       newest_serial = CASE WHEN ${isRace} THEN newest_serial ELSE newest_serial + 1 END,
       rotated_at = CASE WHEN ${isRace} THEN rotated_at ELSE now() END,
       traded_serial = $2,
       expires_at = now() + make_interval(secs => $4)
     WHERE family_hash = $1 AND $2 IN (newest_serial, traded_serial) AND expires_at > now()
     RETURNING newest_serial AS serial`,
    [hashSecret(token.family), token.serial, RACE_SECONDS, SESSION_SECONDS]
  );
  return rows[0]?.serial;
}

async function deleteFamily(tx: Transaction, familyHash: string): Promise<null> {
  await tx.query('DELETE FROM sessions WHERE family_hash = $1', [familyHash]);
  return null;
}

export async function startSession({ config, db }: Services, user: User): Promise<Session> {
  const family = randomSecret();
  const id = hashSecret(family);
  const created = await db.asUser(user.id, tx =>
    tx.query<{ serial: number }>(
      `INSERT INTO sessions (user_id, family_hash, expires_at)
       VALUES (current_subject(), $1, now() + make_interval(secs => $2))
       RETURNING newest_serial AS serial`,
      [id, SESSION_SECONDS]
    )
  );
  return { id, user, refreshToken: writeToken(config.authSecret, { family, ...onlyRow(created) }) };
}

function rotateSession({ config, db }: Services, token: RefreshToken): Promise<Session | null> {
  const id = hashSecret(token.family);
  return runAsSessionUser(db, id, async tx => {
    const [serial, users] = await Promise.all([
      rotate(tx, token),
      tx.query<User>('SELECT id, email FROM users WHERE id = current_subject()'),
    ]);
    const [user] = users.rows;
    if (!serial || !user || !isEmailAllowed(config.allowedEmails, user.email)) {
      return deleteFamily(tx, id);
    }
    return { id, user, refreshToken: writeToken(config.authSecret, { ...token, serial }) };
  });
}

/** Trades a refresh token for the next. An older token has been copied, and ends its family. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Session> {
  const token = readToken(services.config.authSecret, refreshToken);
  const session = token && (await rotateSession(services, token));
  if (!session) throw new ApiError(401, 'session_ended', 'Your session has ended. Sign in again.');
  return session;
}

export async function endSession({ db }: Services, sessionId: string): Promise<void> {
  await runAsSessionUser(db, sessionId, tx => deleteFamily(tx, sessionId));
}

export async function revokeRefreshToken(services: Services, refreshToken: string): Promise<void> {
  const token = readToken(services.config.authSecret, refreshToken);
  if (token) await endSession(services, hashSecret(token.family));
}
