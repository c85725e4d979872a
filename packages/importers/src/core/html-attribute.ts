import { decodeHTMLAttribute } from 'entities/decode';

const ATTRIBUTE = /\s([\w-]+)=(?:"([^"]*)"|'([^']*)'|(\S*))/g;

/** One attribute's value, from the part of a tag that follows its name. Empty if it isn't there. */
export function htmlAttribute(attributes: string, name: string): string {
  for (const [, key, double, single, bare] of attributes.matchAll(ATTRIBUTE)) {
    if (key === name) return decodeHTMLAttribute(double ?? single ?? bare ?? '');
  }
  return '';
}
