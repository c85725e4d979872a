import { readFileSync } from 'node:fs';
import dotenv from 'dotenv';
import { describe, expect, it } from 'vitest';
import { parseConfigWithMail } from '../config';

const GOOD = {
  DATABASE_URL: 'postgres://app:secret@localhost/aforesaid',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Aforesaid <archive@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
  ALLOWED_EMAILS: '*',
};
const PUBLIC_URL = 'https://chats.example.com';

function namedSettings(env: Record<string, string>) {
  try {
    parseConfigWithMail(env);
    return [];
  } catch (error) {
    return [...(error as Error).message.matchAll(/^ {2}(\w+):/gm)].map(match => match[1]);
  }
}

describe('settings', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(parseConfigWithMail(GOOD)).toMatchObject({
      host: '127.0.0.1',
      port: 8787,
      publicUrl: 'http://localhost:8787',
      tls: null,
      trustedProxies: 0,
    });
  });

  it('names every missing one at once', () => {
    expect(namedSettings({}).sort()).toEqual(Object.keys(GOOD).sort());
  });

  it("won't start on the example file until it has a secret and a guest list", () => {
    const example = readFileSync(new URL('../../../../.env.example', import.meta.url));
    expect(namedSettings(dotenv.parse(example))).toEqual(['AUTH_SECRET', 'ALLOWED_EMAILS']);
  });

  it.each([
    ['AUTH_SECRET', { AUTH_SECRET: 'short' }],
    ['ALLOWED_EMAILS', { ALLOWED_EMAILS: 'example.com' }],
    ['ALLOWED_EMAILS', { ALLOWED_EMAILS: ' , ' }],
    ['DATABASE_URL', { DATABASE_URL: 'localhost' }],
    ['DATABASE_URL', { DATABASE_URL: 'postgres://app@localhost:port/x' }],
    ['DATABASE_URL', { DATABASE_URL: 'postgres://db.example.com/x' }],
    ['DATABASE_URL', { DATABASE_URL: 'postgres:///x?host=db.example.com' }],
    ['SMTP_URL', { SMTP_URL: 'mail.example.com:25' }],
    ['MAIL_FROM', { MAIL_FROM: 'Aforesaid' }],
    ['PORT', { PORT: 'eighty' }],
    ['PORT', { PORT: '70000' }],
    ['PUBLIC_URL', { PUBLIC_URL: 'http://chats.example.com' }],
    ['PUBLIC_URL', { TRUST_PROXY: 'true' }],
    ['HOST', { HOST: '0.0.0.0', PUBLIC_URL }],
    ['HOST', { HOST: '0.0.0.0', PUBLIC_URL, TRUST_PROXY: 'false' }],
    ['TLS_KEY_FILE', { TLS_CERT_FILE: 'cert.pem', PUBLIC_URL }],
    ['TRUST_PROXY', { TRUST_PROXY: 'nginx', PUBLIC_URL }],
  ])('names %s in %j', (name, change) => {
    expect(namedSettings({ ...GOOD, ...change })).toEqual([name]);
  });

  it.each([
    [
      { PORT: '', HOST: ' ' },
      { port: 8787, host: '127.0.0.1' },
    ],
    [
      { HOST: '::', PUBLIC_URL: `${PUBLIC_URL}/`, TRUST_PROXY: 'True' },
      { publicUrl: PUBLIC_URL, trustedProxies: 1 },
    ],
    [{ PUBLIC_URL, TRUST_PROXY: '2' }, { trustedProxies: 2 }],
    [
      { ALLOWED_EMAILS: 'Ann@Example.com, *@Team.example,' },
      { allowedEmails: ['ann@example.com', '@team.example'] },
    ],
  ])('reads %j', (change, expected) => {
    expect(parseConfigWithMail({ ...GOOD, ...change })).toMatchObject(expected);
  });

  it.each([
    'postgres:///aforesaid',
    'postgresql://app@/aforesaid?host=/var/run/postgresql',
    'postgres://[::1]/aforesaid',
    'postgres://db.example.com/aforesaid?sslmode=verify-full',
    'postgres://db.example.com/aforesaid?sslmode=disable',
  ])('accepts the database %s', DATABASE_URL => {
    expect(namedSettings({ ...GOOD, DATABASE_URL })).toEqual([]);
  });
});
