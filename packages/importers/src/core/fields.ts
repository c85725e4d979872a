import { roleSchema, type Role } from '@aforesaid/contract';

/** A JSON object from an export. Any field may be absent or of any type. */
export type Fields = Readonly<Record<string, unknown>>;

const NO_FIELDS: Fields = {};

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function asFields(value: unknown): Fields {
  return isFields(value) ? value : NO_FIELDS;
}

export function asList(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : [];
}

/** The objects of a list, without whatever else it holds. */
export function asFieldsList(value: unknown): Fields[] {
  return asList(value).filter(isFields);
}

export function asText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

/** An id, which some tools write as a number. Empty if there is none. */
export function asId(value: unknown): string {
  return typeof value === 'number' ? String(value) : asText(value);
}

export function asRole(value: unknown): Role | undefined {
  return roleSchema.options.find(role => role === value);
}

export function hasText(value: unknown): value is string {
  return typeof value === 'string' && /\S/.test(value);
}

/** The first value that is more than white space, else the empty string. */
export function firstText(...values: unknown[]): string {
  return values.find(hasText) ?? '';
}

/** Undefined if the text is no JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
