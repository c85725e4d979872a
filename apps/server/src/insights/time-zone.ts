import { IANAZone } from 'luxon';
import { z } from 'zod';

/** The `tz` parameter. */
export const timeZoneSchema = z
  .string()
  .overwrite(name => name.trim() || 'UTC')
  .refine(name => IANAZone.isValidZone(name), 'tz must be a time zone, like Europe/Paris.')
  .default('UTC');
