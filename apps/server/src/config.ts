import { isLoopbackHost, serverAddressSchema } from '@aforesaid/contract';
import { z } from 'zod';
import { allowedEmailsSchema } from './auth/allowed-emails';
import { databaseUrlSchema } from './db/connection';
import { SetupError } from './setup-error';

export interface Config {
  databaseUrl: string;
  authSecret: string;
  allowedEmails: string[];
  publicUrl: string;
  host: string;
  port: number;
  tls: { certFile: string; keyFile: string } | null;
  /** How many proxies stand between the clients and the server. */
  trustedProxies: number;
}

export interface MailConfig {
  smtpUrl: string;
  from: string;
}

type Environment = Record<string, string | undefined>;

const proxyCountSchema = z.union(
  [z.stringbool().transform(Number), z.string().regex(/^\d$/).transform(Number)],
  'Use true, false, or the number of proxies in front of the server.'
);

const PORT_RULE = 'Use a number from 0 to 65535.';

const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  AUTH_SECRET: z.string().min(32, 'Use 32 characters or more: openssl rand -hex 32'),
  ALLOWED_EMAILS: allowedEmailsSchema,
  PUBLIC_URL: serverAddressSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0).max(65535).default(8787),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: proxyCountSchema.default(0),
});

function checkTransport(env: z.infer<typeof settingsSchema>, context: z.RefinementCtx): void {
  const refuse = (name: keyof typeof env, message: string): void =>
    context.addIssue({ code: 'custom', path: [name], message });
  const isExposed = !isLoopbackHost(env.HOST);

  if (env.TLS_CERT_FILE && !env.TLS_KEY_FILE) refuse('TLS_KEY_FILE', 'TLS_CERT_FILE needs it.');
  if (env.TLS_KEY_FILE && !env.TLS_CERT_FILE) refuse('TLS_CERT_FILE', 'TLS_KEY_FILE needs it.');
  if (isExposed && !env.TLS_CERT_FILE && !env.TRUST_PROXY) {
    refuse('HOST', 'Beyond loopback, set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY.');
  }
  if ((isExposed || env.TRUST_PROXY || env.TLS_CERT_FILE) && !env.PUBLIC_URL) {
    refuse('PUBLIC_URL', 'Set the https address that people will open.');
  }
}

const serverSchema = settingsSchema.superRefine(checkTransport).transform((env): Config => ({
  databaseUrl: env.DATABASE_URL,
  authSecret: env.AUTH_SECRET,
  allowedEmails: env.ALLOWED_EMAILS,
  publicUrl: env.PUBLIC_URL ?? `http://localhost:${env.PORT}`,
  host: env.HOST,
  port: env.PORT,
  tls:
    env.TLS_CERT_FILE && env.TLS_KEY_FILE
      ? { certFile: env.TLS_CERT_FILE, keyFile: env.TLS_KEY_FILE }
      : null,
  trustedProxies: env.TRUST_PROXY,
}));

const mailSchema = z
  .object({
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'Use an address like smtps://user:password@mail.example.com.',
    }),
    MAIL_FROM: z.string().includes('@', 'Use a sender like "Aforesaid <archive@example.com>".'),
  })
  .transform((env): MailConfig => ({ smtpUrl: env.SMTP_URL, from: env.MAIL_FROM }));

function parseSettings<T>(schema: z.ZodType<T>, env: Environment): T {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ code, path, message }) => {
    const name = String(path[0]);
    const isMissing = !given[name] && code === 'invalid_type';
    return `  ${name}: ${isMissing ? 'Required.' : message}`;
  });
  throw new SetupError(
    ['Check these settings (see .env.example):', ...new Set(problems)].join('\n')
  );
}

/** The settings of a server that is handed its mailer. Throws an error naming every bad one. */
export function parseConfig(env: Environment): Config {
  return parseSettings(serverSchema, env);
}

/** As `parseConfig`, for a server that sends its mail by SMTP. */
export function parseConfigWithMail(env: Environment): Config & MailConfig {
  return parseSettings(z.intersection(serverSchema, mailSchema), env);
}
