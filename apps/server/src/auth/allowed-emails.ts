import { emailSchema } from '@aforesaid/contract';
import { z } from 'zod';

const EVERYONE = '*';

function isEntry(entry: string): boolean {
  return entry === EVERYONE || emailSchema.safeParse(entry.replace(/^@/, 'anyone@')).success;
}

export const allowedEmailsSchema = z
  .string()
  .transform(list =>
    list
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean)
  )
  .refine(
    entries => entries.length > 0 && entries.every(isEntry),
    'List addresses and @domains with commas between them, or use * for everyone.'
  );

export function isEmailAllowed(allowed: string[], email: string): boolean {
  const domain = email.slice(email.lastIndexOf('@'));
  return allowed.some(entry => entry === EVERYONE || entry === email || entry === domain);
}
