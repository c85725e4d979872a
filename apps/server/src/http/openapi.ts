import { z } from 'zod';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function jsonBody<Schema extends z.ZodType>(
  schema: Schema
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function jsonReply<Schema extends z.ZodType>(
  schema: Schema,
  description: string
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

export const idParams = z.object({ id: z.uuid() });

export const errorReply = jsonReply(
  z
    .object({
      error: z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() }),
    })
    .meta({ id: 'Error' }),
  'A refusal. The message is fit to show to the user.'
);
