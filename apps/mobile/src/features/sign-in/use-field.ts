import { useState } from 'react';
import type { z } from 'zod';

export interface FieldState {
  /** For a `Field`. */
  props: { value: string; error: string | null; onChangeText(text: string): void };
  /** The tidied value, or null after showing what is wrong with it. */
  validate(): string | null;
  showError(message: string): void;
}

export function useField(schema: z.ZodType<string>, initial = ''): FieldState {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState<string | null>(null);

  function onChangeText(text: string): void {
    setValue(text);
    setError(null);
  }

  function validate(): string | null {
    const result = schema.safeParse(value);
    setError(result.error?.issues[0]?.message ?? null);
    return result.data ?? null;
  }

  return { props: { value, error, onChangeText }, validate, showError: setError };
}
