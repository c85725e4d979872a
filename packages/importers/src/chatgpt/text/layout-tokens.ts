import { codeOr } from '../../core';
import { parseStringLiteral } from './widget-data';

export interface Tag {
  type: 'open' | 'close' | 'empty';
  source: string;
  name: string;
  /** Empty for an attribute without a value, or with an expression that isn't a string literal. */
  attributes: Map<string, string>;
  /** The source between the braces of each attribute that is given as an expression. */
  expressions: Map<string, string>;
}

/** `template` is `{#each …}`, `{/each}` and the like, and any `{…}` between those two. */
export type Token = Tag | { type: 'text' | 'template'; source: string };

interface ScanResult {
  token?: Token;
  end: number;
}

const MARKUP_START = codeOr(
  /<(\/?)([A-Za-z][\w.-]*|(?=>))|\{([#@/:](?:each|if|else|body|const)\b)?/
);
const ATTRIBUTE = /\s+([\w:-]+)(?:=(?:"([^"]*)"|'([^']*)'|(\{)|([\w.%#-]+)))?/y;
const TAG_END = /\s*(\/?)>/y;
const OPENING_FENCE = /(`{3,})[\w+#.-]*\r?\n/y;
const BRACE_OR_STRING = /[{}]|"[^"\\\n]*(?:\\.[^"\\\n]*)*"?/g;

export const isTag = (token: Token): token is Tag => 'name' in token;

function matchFrom(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** The index after the brace that closes the one at `start`. */
function findExpressionEnd(text: string, start: number): number | undefined {
  let depth = 0;
  let match = matchFrom(BRACE_OR_STRING, text, start);
  for (; match; match = BRACE_OR_STRING.exec(text)) {
    if (match[0] === '{') depth++;
    if (match[0] === '}' && --depth === 0) return match.index + 1;
  }
  return undefined;
}

function scanTemplate(text: string, start: number): ScanResult {
  const end = findExpressionEnd(text, start);
  if (end === undefined) return { end: text.length };
  return { token: { type: 'template', source: text.slice(start, end) }, end };
}

/** Text that turns out not to be a tag is not scanned again, which keeps the time linear. */
function scanTag(text: string, start: number, name: string, isClosing: boolean): ScanResult {
  const attributes = new Map<string, string>();
  const expressions = new Map<string, string>();
  let index = start + name.length + (isClosing ? 2 : 1);
  for (let match; (match = matchFrom(ATTRIBUTE, text, index));) {
    const [source, key = '', doubleQuoted, singleQuoted, brace, unquoted] = match;
    attributes.set(key, doubleQuoted ?? singleQuoted ?? unquoted ?? '');
    index += source.length;
    if (brace) {
      const expressionEnd = findExpressionEnd(text, index - 1) ?? text.length;
      const expression = text.slice(index, expressionEnd - 1);
      expressions.set(key, expression);
      attributes.set(key, parseStringLiteral(expression) ?? '');
      index = expressionEnd;
    }
  }
  const tagEnd = matchFrom(TAG_END, text, index);
  if (!tagEnd) return { end: index };
  const end = index + tagEnd[0].length;
  const type = isClosing ? 'close' : tagEnd[1] ? 'empty' : 'open';
  return { token: { type, source: text.slice(start, end), name, attributes, expressions }, end };
}

/**
 * The index after the code that directly follows an opening tag, or `start` if there is none. Such
 * code is a CodeBlock's or AppBlock's content, or has its opening fence on the tag's own line.
 */
function skipLeadingCode(text: string, start: number, tagName: string): number {
  if (tagName === 'CodeBlock' || tagName === 'AppBlock') {
    const closingTagIndex = text.indexOf(`</${tagName}>`, start);
    return closingTagIndex === -1 ? text.length : closingTagIndex;
  }
  const fence = matchFrom(OPENING_FENCE, text, start)?.[1];
  if (!fence) return start;
  const closingLine = `\n${fence}`;
  const closingLineIndex = text.indexOf(closingLine, start);
  return closingLineIndex === -1 ? text.length : closingLineIndex + closingLine.length;
}

/** Splits Markdown at its JSX-like tags. Joining the tokens' sources gives `text` again. */
export function tokenizeLayout(text: string): Token[] {
  const tokens: Token[] = [];
  let textStart = 0;
  let loopDepth = 0;
  for (let index = 0, match; (match = matchFrom(MARKUP_START, text, index));) {
    const [start, code, , slash, name, keyword] = match;
    index = match.index + start.length;
    const startsTag = name !== undefined;
    if (code || !(startsTag || keyword || loopDepth > 0)) continue;

    const { token, end } = startsTag
      ? scanTag(text, match.index, name, slash === '/')
      : scanTemplate(text, match.index);
    index = token?.type === 'open' ? skipLeadingCode(text, end, token.name) : end;
    if (!token) continue;
    tokens.push({ type: 'text', source: text.slice(textStart, match.index) }, token);
    textStart = end;
    if (keyword === '#each') loopDepth++;
    if (keyword === '/each' && loopDepth > 0) loopDepth--;
  }
  tokens.push({ type: 'text', source: text.slice(textStart) });
  return tokens;
}
