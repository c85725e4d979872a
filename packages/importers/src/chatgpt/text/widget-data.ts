import { oneLine, parseJson } from '../../core';

const STRING = /"[^"\\]*(?:\\[\s\S][^"\\]*)*"?/g;
const SINGLE_QUOTED_STRING = /'[^'\\\n]*(?:\\.[^'\\\n]*)*'?/;
/** A string, number or word, with its colon if it is a key; or the end of an object or list. */
const TOKEN = new RegExp(
  `(${STRING.source}|${SINGLE_QUOTED_STRING.source}|-?\\d+(?:\\.\\d+)?\\b|\\w+)( ?:)?|[}\\]]`,
  'g'
);

const TECHNICAL_KEY =
  /(^|_)(ids?|type|kind|status|variant|icon|color|style|layout|size|key|placeholder)$/i;
const IDENTIFIER = /^[a-z\d]+_\w+$|^#[\da-f]{3,8}$/;

const SINGLE_QUOTED_LITERAL = /^'([^'\\]*(?:\\.[^'\\]*)*)'$/;
const TEMPLATE_LITERAL = /^`([^`\\]*(?:\\[\s\S][^`\\]*)*)`$/;

/** The value of a JavaScript string in any quotes, or undefined if `source` is something else. */
export function parseStringLiteral(source: string): string | undefined {
  if (source.startsWith('"')) {
    const value = parseJson(source);
    return typeof value === 'string' ? value : undefined;
  }
  const body = (SINGLE_QUOTED_LITERAL.exec(source) ?? TEMPLATE_LITERAL.exec(source))?.[1];
  return body?.replace(/\\([n'`\\])/g, (_, character: string) =>
    character === 'n' ? '\n' : character
  );
}

export function isReferenceId(text: string): boolean {
  return /^turn\d+[a-z_]+\d/.test(text);
}

export function stringsIn(data: string): string[] {
  return (data.match(STRING) ?? []).map(literal => parseStringLiteral(literal) ?? '');
}

function formatValue(source: string, key: string, visibleKeys?: ReadonlySet<string>): string {
  const text = oneLine(parseStringLiteral(source) ?? '');
  if (visibleKeys?.has(key)) return /^-?\d/.test(source) ? source : text;
  return TECHNICAL_KEY.test(key) || IDENTIFIER.test(text) || isReferenceId(text) ? '' : text;
}

/**
 * The strings that a widget showed, as a list with a line for each object. The data is scanned
 * and not parsed: it can be JSON, a JavaScript literal, or either of them left unfinished.
 * Numbers, ids and settings are omitted, unless their key is in `visibleKeys`.
 */
export function readableList(data: string, visibleKeys?: ReadonlySet<string>): string {
  const lines: string[][] = [[]];
  let key = '';
  for (const [, word, colon] of data.matchAll(TOKEN)) {
    if (word === undefined) {
      if (lines.at(-1)?.length) lines.push([]);
    } else if (!colon) {
      const text = formatValue(word, key, visibleKeys);
      if (text) lines.at(-1)?.push(text);
    }
    key = colon && word ? word.replaceAll('"', '') : '';
  }
  return lines.flatMap(line => (line.length > 0 ? `- ${line.join(' · ')}` : [])).join('\n');
}
