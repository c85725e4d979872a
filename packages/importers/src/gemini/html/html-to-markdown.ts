import { ELEMENTS, type Conversion } from './elements';
import { escapeProse } from './escape-prose';
import { MarkdownWriter } from './markdown-writer';
import { scanHtml, type HtmlHandler } from './scan-html';

/** Deeper elements keep their text and lose their form, which bounds the indentation. */
const MAX_DEPTH = 32;
const SPACE = 0x20;

const PARAGRAPHS = new Set('p div section details summary figure figcaption dt dd'.split(' '));
const ENDED_BY_THE_NEXT = new Set(['li', 'tr', 'td', 'th']);
const SPECIAL_SEQUENCE = /[\n\r\t*_`~\\&|]| {2}/;
const BLOCK_MARKER_START = /^ ?[-+=#>\d]/;

/** A bare line feed was in the answer. One with spaces around it came from indenting the page. */
function collapseSpace(text: string): string {
  return text.replaceAll('\r\n', '\n').replace(/[ \t\r\n]{2,}|[\t\r]/g, ' ');
}

class Converter implements Conversion, HtmlHandler {
  readonly writer = new MarkdownWriter();
  verbatim: string | null = null;
  itemNumber: number | null = null;
  headerRule: string | null = null;
  private readonly openNames: string[] = [];
  private readonly endings: (() => void)[] = [];

  onOpenTag(name: string, attributes: string): void {
    if (name === 'br') return this.lineBreak();
    if (this.verbatim !== null) return;
    if (PARAGRAPHS.has(name)) return this.writer.endBlock();
    if (name === this.openNames.at(-1) && ENDED_BY_THE_NEXT.has(name)) this.onCloseTag(name);
    if (this.openNames.length === MAX_DEPTH) return this.writer.space();

    const ending = ELEMENTS.get(name)?.(this, attributes);
    if (!ending) return;
    this.openNames.push(name);
    this.endings.push(ending);
  }

  onCloseTag(name: string): void {
    const depth = this.openNames.lastIndexOf(name);
    if (depth !== -1) this.closeDownTo(depth);
    else if (PARAGRAPHS.has(name)) this.writer.endBlock();
  }

  closeDownTo(depth: number): void {
    while (this.endings.length > depth) {
      this.openNames.pop();
      this.endings.pop()?.();
    }
  }

  onText(text: string): void {
    if (this.verbatim !== null) this.verbatim += text;
    else if (text === '\n') this.writer.endLine();
    else if (this.needsEscaping(text)) this.writeEscaped(text);
    else this.writeWords(text);
  }

  private lineBreak(): void {
    if (this.verbatim !== null) this.verbatim += '\n';
    else if (this.writer.isAtLineStart) this.writer.endBlock();
    else this.writer.endLine();
  }

  /** A fast check that lets most text skip `collapseSpace` and `escapeProse`. */
  private needsEscaping(text: string): boolean {
    if (SPECIAL_SEQUENCE.test(text)) return true;
    return this.writer.isAtLineStart && BLOCK_MARKER_START.test(text);
  }

  private writeEscaped(rawText: string): void {
    const text = collapseSpace(rawText);
    const escaped = escapeProse(this.writer.isAtLineStart ? text.replace(/^\s?/, '\n') : text);
    const lines = (this.headerRule === null ? escaped : escaped.replaceAll('|', '\\|')).split('\n');
    lines.forEach((line, index) => {
      if (index > 0) this.writer.endLine();
      if (line) this.writeWords(line);
    });
  }

  private writeWords(text: string): void {
    const start = text.charCodeAt(0) === SPACE ? 1 : 0;
    const end = text.charCodeAt(text.length - 1) === SPACE ? text.length - 1 : text.length;
    if (start > 0) this.writer.space();
    this.writer.write(text.slice(start, end));
    if (end < text.length) this.writer.space();
  }
}

export function htmlToMarkdown(html: string): string {
  const converter = new Converter();
  scanHtml(html, converter);
  converter.closeDownTo(0);
  return converter.writer.output;
}
