const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?)?$/i;

/**
 * Expands an ISO 8601 time to the one form that every JavaScript engine parses alike, in UTC if it
 * has no offset. Returns undefined for other text. The fields' ranges are not checked.
 */
export function expandIsoTime(text: string): string | undefined {
  const match = ISO_TIME.exec(text);
  if (!match) return undefined;
  const [, date, time = '00:00', seconds = '00', fraction = '', offsetHours, offsetMinutes] = match;
  const offset = offsetHours ? `${offsetHours}:${offsetMinutes ?? '00'}` : 'Z';
  return `${date}T${time}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}${offset}`;
}
