import { emailSchema } from '@aforesaid/contract';
import { z } from 'zod';

const EVERYONE = '*';

function toEntries(list: string): string[] {
  const entries = list.toLowerCase().match(/[^\s,]+/g) ?? [];
  return entries.map(entry => entry.replace(/^\*@/, '@'));
}

function isEntry(entry: string): boolean {
  return entry === EVERYONE || emailSchema.safeParse(entry.replace(/^@/, 'anyone@')).success;
}

export const allowedEmailsSchema = z
  .string()
  .transform(toEntries)
  .refine(
    entries => entries.length > 0 && entries.every(isEntry),
    'List addresses and @domains with commas between them, or use * for everyone.'
  );

export function isEmailAllowed(allowed: string[], email: string): boolean {
  const domain = email.slice(email.lastIndexOf('@'));
  return allowed.some(entry => entry === EVERYONE || entry === email || entry === domain);
}
