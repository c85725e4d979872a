import { z } from 'zod';
import { userSchema } from './auth';
import { timeSchema } from './conversation';

export const accountSchema = userSchema.extend({
  createdAt: timeSchema,
  storage: z.object({ conversations: z.int(), messages: z.int(), textBytes: z.int() }),
});
export type Account = z.infer<typeof accountSchema>;

/** A short-lived, single-use address of `GET /account/export` that needs no header. */
export const exportLinkSchema = z.object({
  /** Relative to the server's address. */
  path: z.string(),
  fileName: z.string(),
});
