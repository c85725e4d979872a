import { asText, oneLine, parseJson } from '../../core';

const STRING = /"[^"\\]*(?:\\[\s\S][^"\\]*)*"?/g;
/** A string or a bare word, with its colon if it is a key; or the end of an object or list. */
const TOKEN = new RegExp(`(${STRING.source}|\\w+)( ?:)?|[}\\]]`, 'g');

const TECHNICAL_KEY = /(^|_)(ids?|type|kind|status|variant|icon|color|style|layout|size|key)$/i;
const IDENTIFIER = /^[a-z\d]+_\w+$|^#[\da-f]{3,8}$/;

const unquoted = (literal: string): string => asText(parseJson(literal));

export function isReferenceId(text: string): boolean {
  return /^turn\d+[a-z_]+\d/.test(text);
}

export function stringsIn(data: string): string[] {
  return (data.match(STRING) ?? []).map(unquoted);
}

/**
 * The strings that a widget showed, as a list with a line for each object. The data is scanned
 * and not parsed: it can be JSON, a JavaScript literal, or either of them left unfinished.
 */
export function readableList(data: string): string {
  const lines: string[][] = [[]];
  let key = '';
  for (const [, word, colon] of data.matchAll(TOKEN)) {
    if (word === undefined) {
      if (lines.at(-1)?.length) lines.push([]);
    } else if (!colon && word.startsWith('"') && !TECHNICAL_KEY.test(key)) {
      const text = oneLine(unquoted(word));
      if (text && !IDENTIFIER.test(text) && !isReferenceId(text)) lines.at(-1)?.push(text);
    }
    key = colon && word ? word.replaceAll('"', '') : '';
  }
  return lines.flatMap(line => (line.length > 0 ? `- ${line.join(' · ')}` : [])).join('\n');
}
