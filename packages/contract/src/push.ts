import { z } from 'zod';
import type { ConversationInput } from './conversation';
import { importCountsSchema } from './imports';

/** The body of `POST /push` as the connector sends it. The server also reads looser forms. */
export interface PushRequest {
  conversations: ConversationInput[];
}

export const storeOutcomeSchema = importCountsSchema.keyof();
export type StoreOutcome = z.infer<typeof storeOutcomeSchema>;

export const pushResultSchema = z.object({
  counts: importCountsSchema,
  /** One for each conversation sent, in the same order. */
  results: z.array(
    z.object({
      index: z.int(),
      externalId: z.string(),
      /** Null for an empty conversation that the archive doesn't hold. */
      id: z.uuid().nullable(),
      status: storeOutcomeSchema,
    })
  ),
});
export type PushResult = z.infer<typeof pushResultSchema>;

/** The `details` of a push's 422 are a list of these. Indexes count from 0. */
export const pushProblemSchema = z.object({
  /** Null where the fault is in the body as a whole. */
  conversation: z.int().nullable(),
  /** Null where the fault is in no one message. */
  message: z.int().nullable(),
  /** The way to the value, such as `conversations[2].messages[0].role`. */
  path: z.string(),
  reason: z.string(),
});
export type PushProblem = z.infer<typeof pushProblemSchema>;
