import { randomInt } from 'node:crypto';
import { ApiError, LIMITS, type User } from '@aforesaid/contract';
import { onlyRow, type Transaction } from '../db/database';
import type { Mail } from '../mail/mailer';
import type { Services } from '../services';
import { isEmailAllowed } from './allowed-emails';
import { hashSecret, keyedHash } from './secrets';
import { countStep, refundStep, type Visitor } from './sign-in-limits';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

export interface SignInAttempt {
  email: string;
  /** The network that the request came from. */
  client: string;
}

/** Stands for an address in the tables that hold strangers' attempts too. */
function addressHash(secret: string, email: string): string {
  return keyedHash(secret, 'address', email);
}

function toVisitor(secret: string, { email, client }: SignInAttempt): Visitor {
  return { address: addressHash(secret, email), client: keyedHash(secret, 'client', client) };
}

function codeHash(secret: string, email: string, code: string): string {
  return keyedHash(secret, 'code', `${code}:${email}`);
}

function randomCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(LIMITS.signInCodeDigits, '0');
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Aforesaid sign-in code',
    text:
      `Your sign-in code is ${code}\n\n` +
      `It works once, for the next ${CODE_MINUTES} minutes.\n` +
      "If you didn't ask for it, you can ignore this message.\n",
  };
}

async function requireMailer({ db, mailer }: Services, visitor: Visitor): Promise<void> {
  try {
    await mailer.checkReady?.();
  } catch (cause) {
    await db.asVisitor(Object.values(visitor), tx => refundStep(tx, 'request', visitor));
    const message = "The server can't send email just now. Try again in a moment.";
    throw Object.assign(new ApiError(503, 'mail_unavailable', message), { cause });
  }
}

/**
 * Every address takes the same steps, so neither the answer nor its timing tells who may sign in.
 * The one difference, whether the mail goes out, comes after the answer.
 */
export async function requestCode(services: Services, attempt: SignInAttempt): Promise<void> {
  const { config, db, mailer, log } = services;
  const visitor = toVisitor(config.authSecret, attempt);
  await db.asVisitor(Object.values(visitor), tx => countStep(tx, 'request', visitor));
  await requireMailer(services, visitor);

  const code = randomCode();
  await db.asVisitor([visitor.address], tx =>
    tx.query(
      `INSERT INTO sign_in_codes (address_hash, code_hash, expires_at)
       VALUES ($1, $2, now() + make_interval(mins => $3))
       ON CONFLICT (address_hash) DO UPDATE
         SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`,
      [visitor.address, codeHash(config.authSecret, attempt.email, code), CODE_MINUTES]
    )
  );

  setImmediate(() => {
    if (!isEmailAllowed(config.allowedEmails, attempt.email)) return;
    mailer
      .send(codeMail(attempt.email, code))
      .catch((err: unknown) => log.error({ err }, 'sign-in code not sent'));
  });
}

async function spendCode(tx: Transaction, address: string, hash: string): Promise<boolean> {
  const [, spent] = await Promise.all([
    tx.query('UPDATE sign_in_codes SET tries = tries + 1 WHERE address_hash = $1', [address]),
    tx.query(
      `DELETE FROM sign_in_codes
       WHERE address_hash = $1 AND code_hash = $2 AND tries <= $3 AND expires_at > now()`,
      [address, hash, TRIES_PER_CODE]
    ),
  ]);
  return spent.rowCount === 1;
}

async function findOrCreateUser(tx: Transaction, subject: string, email: string): Promise<User> {
  const [, found] = await Promise.all([
    tx.query('INSERT INTO users (auth_subject, email) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
      subject,
      email,
    ]),
    tx.query<User>('SELECT id, email FROM users WHERE auth_subject = $1', [subject]),
  ]);
  return onlyRow(found);
}

/** The address's user, made at the first sign-in. One that succeeds counts towards no limit. */
export async function verifyCode(
  { config, db }: Services,
  attempt: SignInAttempt,
  code: string
): Promise<User> {
  const { email } = attempt;
  const visitor = toVisitor(config.authSecret, attempt);
  // Not keyed, so that accounts outlive a change of AUTH_SECRET.
  const subject = hashSecret(email);

  // A wrong code is refused only after the commit, which is what counts the try.
  const user = await db.asVisitor([...Object.values(visitor), subject], async tx => {
    await countStep(tx, 'guess', visitor);
    const isRight = await spendCode(tx, visitor.address, codeHash(config.authSecret, email, code));
    if (!isRight || !isEmailAllowed(config.allowedEmails, email)) return null;
    await Promise.all([refundStep(tx, 'guess', visitor), refundStep(tx, 'request', visitor)]);
    return findOrCreateUser(tx, subject, email);
  });
  if (user) return user;
  throw new ApiError(
    400,
    'wrong_code',
    "That code isn't right, or it has expired. Check it, or ask for a new one."
  );
}

/** Removes an address's code and counts, inside the transaction that deletes its account. */
export async function forgetAddress(tx: Transaction, secret: string, email: string): Promise<void> {
  const address = addressHash(secret, email);
  await Promise.all([
    tx.query(`SELECT set_config('aforesaid.presented', $1, true)`, [address]),
    tx.query('DELETE FROM rate_counts WHERE subject = $1', [address]),
    tx.query('DELETE FROM sign_in_codes WHERE address_hash = $1', [address]),
  ]);
}
