import { LIMITS, sourceSchema } from '@aforesaid/contract';
import { z } from 'zod';
import type { SearchParams } from '../../navigation/routes';

export type Filters = Omit<SearchParams, 'q'>;

/** Names every filter, so that merging it into other parameters clears them. */
export const NO_FILTERS: Filters = {
  source: undefined,
  model: undefined,
  from: undefined,
  to: undefined,
};

const orUnset = <T>(schema: z.ZodType<T>): z.ZodCatch<z.ZodOptional<z.ZodType<T>>> =>
  schema.optional().catch(undefined);

export const filtersSchema = z.object({
  source: orUnset(z.array(sourceSchema).min(1)),
  model: orUnset(z.array(z.string().min(1).max(LIMITS.modelCharacters)).min(1)),
  from: orUnset(z.iso.date()),
  to: orUnset(z.iso.date()),
});

/** An address can be edited by hand, so an empty or invalid value counts as not set. */
export const searchParamsSchema = filtersSchema.extend({ q: orUnset(z.string().trim().min(1)) });

export function hasFilters({ source, model, from, to }: Filters): boolean {
  return Boolean(source?.length || model?.length || from || to);
}
