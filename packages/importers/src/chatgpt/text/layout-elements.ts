import { decodeHTMLAttribute } from 'entities/decode';
import {
  asFields,
  asFieldsList,
  asList,
  asText,
  fenced,
  firstText,
  formatQuote,
  IMAGE_PLACEHOLDER,
  link,
  oneLine,
  paragraphs,
  parseJson,
  titled,
} from '../../core';
import type { Tag } from './layout-tokens';
import { getComponentName } from './layout-vocabulary';
import { parseStringLiteral, readableList } from './widget-data';
import { formatChart, formatMath, formatTableCell } from './widgets';

const isTableRow = (block: string): boolean => block.startsWith('|');

function formatTable(blocks: string[]): string {
  const [header, ...rows] = blocks.filter(isTableRow);
  const delimiterRow = `${'| --- '.repeat(header?.match(/(^| )\|(?!$)/g)?.length ?? 0)}|`;
  const table = header ? [header, delimiterRow].concat(rows).join('\n') : '';
  return paragraphs([table].concat(blocks.filter(block => !isTableRow(block))));
}

function formatEmphasis(text: string, delimiter: '*' | '**'): string {
  return text === '' || text.includes('*') ? text : `${delimiter}${oneLine(text)}${delimiter}`;
}

/** Some answers double every backslash of a formula, as a string literal would. */
function unescapeFormula(tex: string): string {
  const hasSingleBackslash = tex.replaceAll('\\\\', '').includes('\\');
  return !hasSingleBackslash && /\\[a-z]{2}/i.test(tex) ? tex.replaceAll('\\\\', '\\') : tex;
}

function formatOptions(options: unknown): string {
  return asList(options)
    .map(option => `- ${oneLine(firstText(asFields(option).label, option))}`)
    .join('\n');
}

function formatQuestions(questions: unknown): string {
  return paragraphs(
    asFieldsList(questions).flatMap(({ question, options }) => [
      asText(question),
      formatOptions(options),
    ])
  );
}

/** Formats `expression` with `formatJson`, or lists its strings if it has another shape. */
function formatData(expression: string | undefined, formatJson: (data: unknown) => string): string {
  if (expression === undefined) return '';
  return formatJson(parseJson(expression)) || readableList(expression);
}

/** Text with special characters is written as an expression: `<text>{"a < b"}</text>`. */
function unwrapStringExpression(text: string): string {
  const isExpression = text.startsWith('{') && text.endsWith('}');
  return (isExpression ? parseStringLiteral(text.slice(1, -1)) : undefined) ?? text;
}

/** An element as Markdown. `blocks` are the paragraphs inside it. */
export function formatElement(tag: Tag, blocks: string[]): string {
  const getAttribute = (key: string): string => decodeHTMLAttribute(tag.attributes.get(key) ?? '');
  const body = paragraphs(blocks);
  const children = tag.name.endsWith('Block') ? body : unwrapStringExpression(body);
  const text = children || getAttribute('label') || getAttribute('value');
  switch (getComponentName(tag)) {
    case 'link':
      return link({ url: getAttribute('url'), title: text || getAttribute('title') });
    case 'linkcard':
      return paragraphs([
        link({ url: getAttribute('url'), title: getAttribute('title') }),
        getAttribute('snippet'),
        children,
      ]);
    case 'asyncimage':
    case 'asyncimagegroup':
      return paragraphs([IMAGE_PLACEHOLDER, children]);
    case 'svg':
      return paragraphs([IMAGE_PLACEHOLDER, children.replaceAll('\n\n', ' · ')]);
    case 'writingblock':
      return titled(getAttribute('subject') || getAttribute('title'), children);
    case 'codeblock':
      if (text.startsWith('```')) return text;
      return fenced(text || getAttribute('content'), getAttribute('language')) || tag.source;
    case 'appblock':
      return titled(getAttribute('title'), fenced(children, 'html'));
    case 'code':
      return text === '' || text.includes('`') ? text : `\`${text}\``;
    case 'br':
      return ' ';
    case 'math':
      return formatMath(unescapeFormula(text), tag.attributes.has('block'));
    case 'chart':
      return (
        formatData(tag.expressions.get('content'), data => formatChart(asFields(data))) ||
        tag.source
      );
    case 'stockchart':
      return getAttribute('ticker');
    case 'mapwidgetv2':
      return paragraphs([getAttribute('title'), readableList(tag.expressions.get('points') ?? '')]);
    case 'askuserdetails':
      return paragraphs([
        getAttribute('invitation'),
        formatData(tag.expressions.get('questions'), formatQuestions),
      ]);
    case 'text':
      return tag.attributes.has('preserveWhitespace') && text.includes('\n') ? fenced(text) : text;
    case 'entity':
      return text;
    case 'title':
    case 'bold':
    case 'highlight':
      return formatEmphasis(text, '**');
    case 'italic':
      return formatEmphasis(text, '*');
    case 'blockquote':
      return formatQuote(text);
    case 'listitem':
    case 'radio':
      return text && `- ${text.replaceAll('\n', '\n  ')}`;
    case 'tablecell':
      return formatTableCell(text);
    case 'tablerow':
      return /[^\s|*]/.test(children) ? `${oneLine(children)} |` : '';
    case 'table':
      return formatTable(blocks);
    default: {
      const captions = ['title', 'label', 'description'].map(getAttribute);
      const options = formatData(tag.expressions.get('options'), formatOptions);
      return paragraphs([...captions, options, children]) || text;
    }
  }
}
