import type { z } from 'zod';

/** Null unless the text is JSON of the schema's shape. */
export function parseJson<T>(text: string | null, schema: z.ZodType<T>): T | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
