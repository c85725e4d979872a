import { z } from 'zod';
import { LIMITS } from './limits';

const withoutSpaces = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');

export const emailSchema = z
  .string()
  .overwrite(withoutSpaces)
  .toLowerCase()
  .max(254, { error: 'That address is too long.', abort: true })
  .regex(z.regexes.html5Email, 'Enter an email address, like you@example.com.');

export const signInCodeSchema = z
  .string()
  .overwrite(typed => withoutSpaces(typed).replaceAll('-', ''))
  .regex(new RegExp(`^\\d{${LIMITS.signInCodeDigits}}$`), 'Enter the six digits from the email.');

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  /** Browsers ask for `cookie`, which keeps the refresh token away from scripts. */
  delivery: z.enum(['body', 'cookie']).default('body'),
});

/** The body of refresh and of sign-out. Without a token, the cookie's is used. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(512).optional() });

export const userSchema = z.object({ id: z.uuid(), email: z.string() });
export type User = z.infer<typeof userSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  /** Absent when it travels in the cookie. */
  refreshToken: z.string().optional(),
  /** Seconds until the access token expires. */
  expiresIn: z.int(),
  user: userSchema,
});
export type Tokens = z.infer<typeof tokensSchema>;
