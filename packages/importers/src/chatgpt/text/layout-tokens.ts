import { codeOr } from '../../core';

export interface Tag {
  type: 'open' | 'close' | 'empty';
  source: string;
  name: string;
  /** Those given as an expression, or with no value, are empty. */
  attributes: Map<string, string>;
}

/** `template` is `{#each …}`, `{/each}` and the like, and any `{…}` between those two. */
export type Token = Tag | { type: 'text' | 'template'; source: string };

interface Scanned {
  token?: Token;
  end: number;
}

const MARKUP_START = codeOr(/<(\/?)([A-Za-z][\w-]*)|\{([#@/:](?:each|if|else|body|const)\b)?/);
const ATTRIBUTE = /\s+([\w:-]+)(?:=(?:"([^"]*)"|'([^']*)'|(\{)|[\w.%#-]+))?/y;
const TAG_END = /\s*(\/?)>/y;
const BRACE_OR_STRING = /[{}]|"[^"\\\n]*(?:\\.[^"\\\n]*)*"?/g;

function matchFrom(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** Just past the brace that closes the one at `start`. */
function expressionEnd(text: string, start: number): number | undefined {
  let depth = 0;
  let match = matchFrom(BRACE_OR_STRING, text, start);
  for (; match; match = BRACE_OR_STRING.exec(text)) {
    if (match[0] === '{') depth++;
    if (match[0] === '}' && --depth === 0) return match.index + 1;
  }
  return undefined;
}

function scanTemplate(text: string, start: number): Scanned {
  const end = expressionEnd(text, start);
  if (end === undefined) return { end: text.length };
  return { token: { type: 'template', source: text.slice(start, end) }, end };
}

/** What turns out to be no tag is not scanned again, which keeps the time linear. */
function scanTag(text: string, start: number, name: string, isClosing: boolean): Scanned {
  const attributes = new Map<string, string>();
  let at = start + name.length + (isClosing ? 2 : 1);
  for (let match; (match = matchFrom(ATTRIBUTE, text, at));) {
    const [source, key = '', doubleQuoted, singleQuoted, brace] = match;
    attributes.set(key, doubleQuoted ?? singleQuoted ?? '');
    at += source.length;
    if (brace) at = expressionEnd(text, at - 1) ?? text.length;
  }
  const tagEnd = matchFrom(TAG_END, text, at);
  if (!tagEnd) return { end: at };
  const end = at + tagEnd[0].length;
  const type = isClosing ? 'close' : tagEnd[1] ? 'empty' : 'open';
  return { token: { type, source: text.slice(start, end), name, attributes }, end };
}

function codeBlockEnd(text: string, from: number): number {
  const end = text.indexOf('</CodeBlock>', from);
  return end === -1 ? text.length : end;
}

/** Cuts Markdown at its JSX-like tags. The tokens' sources, joined, are the text again. */
export function layoutTokens(text: string): Token[] {
  const tokens: Token[] = [];
  let textStart = 0;
  let loops = 0;
  for (let at = 0, match; (match = matchFrom(MARKUP_START, text, at));) {
    const [start, code, , slash, name, keyword] = match;
    at = match.index + start.length;
    if (code || !(name || keyword || loops > 0)) continue;

    const { token, end } = name
      ? scanTag(text, match.index, name, slash === '/')
      : scanTemplate(text, match.index);
    at = token?.type === 'open' && name === 'CodeBlock' ? codeBlockEnd(text, end) : end;
    if (!token) continue;
    tokens.push({ type: 'text', source: text.slice(textStart, match.index) }, token);
    textStart = end;
    if (keyword === '#each') loops++;
    if (keyword === '/each' && loops > 0) loops--;
  }
  tokens.push({ type: 'text', source: text.slice(textStart) });
  return tokens;
}
