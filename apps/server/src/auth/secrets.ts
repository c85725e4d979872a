import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

/** 256 random bits, safe in an address, a header or a shell command. */
export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** What is stored in place of a secret that is too long to guess. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** What is stored in place of a guessable value, so that a copy of the database can't be tried. */
export function keyedHash(key: string, purpose: string, value: string): string {
  return createHmac('sha256', key).update(`${purpose}:${value}`).digest('hex');
}

export function isSameSecret(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(first)), Buffer.from(hashSecret(second)));
}
