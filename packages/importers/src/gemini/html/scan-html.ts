import { decodeHTML } from 'entities/decode';

const MARKUP = /<(?:(\/?)([a-z][a-z\d-]{0,31})([^<>"]*(?:"[^"]*"[^<>"]*){0,64})|![^<>]*)>/gi;

export interface HtmlHandler {
  open(name: string, attributes: string): void;
  close(name: string): void;
  text(text: string): void;
}

/**
 * Reports tags and decoded text in order. Google writes its pages from sanitised trees, so this is
 * enough, and a full HTML parser takes several times as long as all the rest of an import.
 */
export function scanHtml(html: string, handler: HtmlHandler): void {
  let at = 0;
  while (at < html.length) {
    MARKUP.lastIndex = at;
    const tag = MARKUP.exec(html);
    const textEnd = tag?.index ?? html.length;
    if (textEnd > at) handler.text(decodeHTML(html.slice(at, textEnd)));
    if (!tag) return;
    at = textEnd + tag[0].length;
    const name = tag[2]?.toLowerCase();
    if (name && tag[1]) handler.close(name);
    else if (name) handler.open(name, tag[3] ?? '');
  }
}

/** The text alone, with its spacing as written. */
export function htmlToText(html: string): string {
  return decodeHTML(html.replace(MARKUP, ''));
}
