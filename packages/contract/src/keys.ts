import { z } from 'zod';
import { timeSchema } from './conversation';
import { LIMITS } from './limits';

export const keyLabelSchema = z
  .string()
  // One line of storable text, whatever was pasted.
  .overwrite(typed => typed.toWellFormed().replace(/[\s\p{Cc}]+/gu, ' '))
  .trim()
  .min(1, 'Give the key a label.')
  .max(LIMITS.keyLabelCharacters, `Use ${LIMITS.keyLabelCharacters} characters or fewer.`);

export const newKeySchema = z.object({ label: keyLabelSchema });

export const apiKeySchema = z.object({
  id: z.uuid(),
  label: z.string(),
  prefix: z.string(),
  status: z.enum(['active', 'revoked']),
  createdAt: timeSchema,
  lastUsedAt: timeSchema.nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const keyListSchema = z.object({ keys: z.array(apiKeySchema) });

/** The only reply that ever holds the whole key. */
export const createdKeySchema = apiKeySchema.extend({ key: z.string() });
export type CreatedKey = z.infer<typeof createdKeySchema>;
