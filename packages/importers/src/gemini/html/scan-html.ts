import { decodeHTML } from 'entities/decode';
import { findMatchEnd } from '../../core';

const SLASH = 0x2f;
const GREATER_THAN = 0x3e;

/** Matching these directly avoids a regex call and two new strings for most tags of an answer. */
const FREQUENT_NAME_BY_INITIAL = new Map(
  ['p', 'li', 'strong', 'code', 'td', 'ul', 'em', 'br'].map(name => [name.charCodeAt(0), name])
);
const TAG_NAME = /[a-z][a-z\d-]*/iy;
/** From the end of a tag's name through its `>`. The bound on quoted values keeps scans linear. */
const TAG_REMAINDER = /[\s/][^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*){0,64}>/y;
const COMMENT_OR_DOCTYPE = /<!(?:--[^]*?(?:-->|$)|[^<>]*>)/y;

export interface HtmlHandler {
  /** `attributes` is the unparsed text after the lower-case `name`. */
  onOpenTag(name: string, attributes: string): void;
  onCloseTag(name: string): void;
  onText(text: string): void;
}

function isBareTag(html: string, nameStart: number, name: string): boolean {
  const nextCode = html.charCodeAt(nameStart + name.length);
  return nextCode === GREATER_THAN && html.startsWith(name, nameStart);
}

/** Returns the lower-case name at `nameStart`, or an empty string if there is none. */
function readTagName(html: string, nameStart: number): string {
  const frequentName = FREQUENT_NAME_BY_INITIAL.get(html.charCodeAt(nameStart));
  if (frequentName && isBareTag(html, nameStart, frequentName)) return frequentName;
  const nameEnd = findMatchEnd(TAG_NAME, html, nameStart);
  return nameEnd === -1 ? '' : html.slice(nameStart, nameEnd).toLowerCase();
}

function findTagEnd(html: string, nameEnd: number): number {
  if (html.charCodeAt(nameEnd) === GREATER_THAN) return nameEnd + 1;
  return findMatchEnd(TAG_REMAINDER, html, nameEnd);
}

function decodeEntities(text: string): string {
  return text.includes('&') ? decodeHTML(text) : text;
}

/**
 * Reports tags and decoded text in document order. Takeout serializes sanitized trees, so no error
 * recovery is needed, and htmlparser2 alone would take longer than `JSON.parse` of the whole export.
 * A differential test compares the two.
 */
export function scanHtml(html: string, handler: HtmlHandler): void {
  let textStart = 0;
  let tagStart = html.indexOf('<');
  while (tagStart !== -1) {
    const isCloseTag = html.charCodeAt(tagStart + 1) === SLASH;
    const nameStart = tagStart + (isCloseTag ? 2 : 1);
    const name = readTagName(html, nameStart);
    const nameEnd = nameStart + name.length;
    const tagEnd = name
      ? findTagEnd(html, nameEnd)
      : findMatchEnd(COMMENT_OR_DOCTYPE, html, tagStart);
    if (tagEnd === -1) {
      tagStart = html.indexOf('<', tagStart + 1);
      continue;
    }

    if (tagStart > textStart) handler.onText(decodeEntities(html.slice(textStart, tagStart)));
    if (name) {
      if (isCloseTag) handler.onCloseTag(name);
      else handler.onOpenTag(name, html.slice(nameEnd, tagEnd - 1));
    }
    textStart = tagEnd;
    tagStart = html.indexOf('<', tagEnd);
  }
  if (textStart < html.length) handler.onText(decodeEntities(html.slice(textStart)));
}

/** The decoded text of `html`, with its whitespace unchanged. */
export function htmlToText(html: string): string {
  let result = '';
  scanHtml(html, { onOpenTag() {}, onCloseTag() {}, onText: text => (result += text) });
  return result;
}
