import {
  fenced,
  htmlAttribute,
  IMAGE_PLACEHOLDER,
  inlineText,
  isWebAddress,
  linkTarget,
  oneLine,
} from '../../core';
import type { MarkdownWriter } from './markdown-writer';

/** What the elements of one answer share while it is converted. */
export interface Conversion {
  writer: MarkdownWriter;
  /** The text so far of an element whose content is taken as it is. */
  verbatim: string | null;
  /** The next item's number; null in a bulleted list. */
  itemNumber: number | null;
  /** The line under a table's header while that is read, empty after it, null outside tables. */
  headerRule: string | null;
}

/** Writes an element's start, and returns what to do at its end. */
type Element = (conversion: Conversion, attributes: string) => (() => void) | undefined;

const CELL_RULES = new Map([
  ['center', ' :-: |'],
  ['right', ' --: |'],
]);

function span(writer: MarkdownWriter, opening: string, closing = opening): () => void {
  writer.openSpan(opening);
  return () => writer.closeSpan(opening, closing);
}

function verbatim(conversion: Conversion, use?: (text: string) => void): () => void {
  conversion.verbatim = '';
  return () => {
    use?.(conversion.verbatim ?? '');
    conversion.verbatim = null;
  };
}

function writeBlock(writer: MarkdownWriter, block: string): undefined {
  writer.endBlock();
  writer.writeLines(block);
  writer.endBlock();
}

const heading =
  (level: number): Element =>
  ({ writer }) => {
    if (writer.isSingleLine) return span(writer, '**');
    writer.endBlock();
    writer.isSingleLine = true;
    const closeSpan = span(writer, `${'#'.repeat(level)} `, '');
    return () => {
      closeSpan();
      writer.isSingleLine = false;
      writer.endBlock();
    };
  };

const anchor: Element = ({ writer }, attributes) => {
  const url = htmlAttribute(attributes, 'href');
  return isWebAddress(url) ? span(writer, '[', `](${linkTarget(url)})`) : undefined;
};

const image: Element = ({ writer }, attributes): undefined => {
  const description = inlineText(htmlAttribute(attributes, 'alt'));
  writer.space();
  writer.write(description ? `[Image: ${description}]` : IMAGE_PLACEHOLDER);
  writer.space();
};

function formatInlineCode(text: string, isInTable: boolean): string {
  // Spaces are significant, as in a separator. Those around a line break are the page's indentation.
  const line = text.includes('\n') ? oneLine(text) : text;
  const code = isInTable ? line.replaceAll('|', '\\|') : line;
  const ticks = code.match(/`+/g)?.reduce((longest, run) => (run > longest ? run : longest));
  if (ticks) return `\`${ticks} ${code} ${ticks}\``;
  return code === '' ? '' : `\`${code}\``;
}

const inlineCode: Element = conversion =>
  verbatim(conversion, text => {
    conversion.writer.write(formatInlineCode(text, conversion.headerRule !== null));
  });

const codeBlock: Element = (conversion, attributes) =>
  conversion.writer.isSingleLine
    ? inlineCode(conversion, attributes)
    : verbatim(conversion, code => writeBlock(conversion.writer, fenced(code)));

const quote: Element = ({ writer }) => {
  writer.endBlock();
  writer.openContainer('> ', '> ');
  return () => {
    writer.closeContainer('> ');
    writer.endBlock();
  };
};

function readStartNumber(attributes: string): number {
  const start = htmlAttribute(attributes, 'start');
  return /^\d{1,9}$/.test(start) ? Number(start) : 1;
}

function list(conversion: Conversion, firstNumber: number | null): () => void {
  const { writer, itemNumber: outerNumber } = conversion;
  conversion.itemNumber = firstNumber;
  // Only a list that starts at 1 may follow a line of text directly.
  if (writer.isIndented && (firstNumber ?? 1) === 1) writer.endLine();
  else writer.endBlock();
  return () => {
    conversion.itemNumber = outerNumber;
    writer.endBlock();
  };
}

const listItem: Element = conversion => {
  const { writer } = conversion;
  const marker = conversion.itemNumber === null ? '- ' : `${conversion.itemNumber++}. `;
  writer.endLine();
  writer.openContainer(marker, ' '.repeat(marker.length));
  return () => {
    writer.closeContainer(marker);
    writer.dropBlankLine();
  };
};

const table: Element = conversion => {
  const { writer } = conversion;
  if (writer.isSingleLine) return () => writer.space();
  writer.endBlock();
  conversion.headerRule = '|';
  return () => {
    conversion.headerRule = null;
    writer.endBlock();
  };
};

const row: Element = conversion => {
  const { writer } = conversion;
  if (writer.isSingleLine) return () => writer.space();
  writer.endLine();
  writer.write('|');
  return () => {
    writer.endLine();
    writer.write(conversion.headerRule ?? '');
    conversion.headerRule &&= '';
  };
};

function readColumnSpan(attributes: string): number {
  const columnSpan = htmlAttribute(attributes, 'colspan');
  return /^[1-9]\d?$/.test(columnSpan) ? Number(columnSpan) : 1;
}

/** Markdown has no merged cells, so a cell with a `colspan` is followed by empty ones. */
const convertCell: Element = (conversion, attributes) => {
  const { writer } = conversion;
  writer.space();
  if (writer.isSingleLine) return () => writer.space();
  const columnSpan = readColumnSpan(attributes);
  if (conversion.headerRule) {
    const cellRule = CELL_RULES.get(htmlAttribute(attributes, 'align')) ?? ' --- |';
    conversion.headerRule += cellRule.repeat(columnSpan);
  }
  writer.isSingleLine = true;
  return () => {
    writer.isSingleLine = false;
    writer.space();
    writer.write(`|${' |'.repeat(columnSpan - 1)}`);
  };
};

export const ELEMENTS = new Map<string, Element>([
  ...[1, 2, 3, 4, 5, 6].map(level => [`h${level}`, heading(level)] as const),
  ['strong', ({ writer }) => span(writer, '**')],
  ['b', ({ writer }) => span(writer, '**')],
  ['em', ({ writer }) => span(writer, '*')],
  ['i', ({ writer }) => span(writer, '*')],
  ['del', ({ writer }) => span(writer, '~~')],
  ['s', ({ writer }) => span(writer, '~~')],
  ['sup', ({ writer }) => span(writer, '^(', ')')],
  ['a', anchor],
  ['img', image],
  ['code', inlineCode],
  ['pre', codeBlock],
  ['hr', ({ writer }) => writeBlock(writer, '---')],
  ['blockquote', quote],
  ['ul', conversion => list(conversion, null)],
  ['ol', (conversion, attributes) => list(conversion, readStartNumber(attributes))],
  ['li', listItem],
  ['table', table],
  ['tr', row],
  ['th', convertCell],
  ['td', convertCell],
  ['script', conversion => verbatim(conversion)],
  ['style', conversion => verbatim(conversion)],
]);
