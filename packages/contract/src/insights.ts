import { z } from 'zod';
import { sourceSchema } from './conversation';

export const modelCountSchema = z.object({ model: z.string().nullable(), count: z.int() });
export type ModelCount = z.infer<typeof modelCountSchema>;

/** Most conversations first. */
export const modelListSchema = z.object({ models: z.array(modelCountSchema) });

export const insightsSchema = z.object({
  totals: z.object({ conversations: z.int(), messages: z.int() }),
  /** The last twelve months (YYYY-MM) in the asked time zone, oldest first, empty ones too. */
  months: z.array(z.object({ month: z.string(), count: z.int() })),
  /** Sources that have conversations, largest first. */
  sources: z.array(z.object({ source: sourceSchema, count: z.int() })),
  /** The top ten. */
  models: z.array(modelCountSchema),
});
export type Insights = z.infer<typeof insightsSchema>;
