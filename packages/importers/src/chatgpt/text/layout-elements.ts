import { decodeHTMLAttribute } from 'entities/decode';
import {
  asFields,
  asFieldsList,
  asText,
  fenced,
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
import { readableList } from './widget-data';
import { formatChart, formatMath, formatTableCell } from './widgets';

const INLINE_COMPONENTS = new Set(
  'bold cite entity filecite highlight icon italic link math memorycite'.split(' ')
);

/** An inline element continues its sentence. Any other that starts a line is a paragraph. */
export function isInlineElement(tag: Tag): boolean {
  if (tag.attributes.has('block')) return false;
  return tag.attributes.has('inline') || INLINE_COMPONENTS.has(getComponentName(tag));
}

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

function formatOptions(optionsJson: string | undefined): string {
  if (optionsJson === undefined) return '';
  return asFieldsList(parseJson(optionsJson))
    .map(option => `- ${oneLine(asText(option.label))}`)
    .join('\n');
}

/** An element as Markdown. `blocks` are the paragraphs inside it. */
export function formatElement(tag: Tag, blocks: string[]): string {
  const getAttribute = (key: string): string => decodeHTMLAttribute(tag.attributes.get(key) ?? '');
  const children = paragraphs(blocks);
  const text = children || getAttribute('label') || getAttribute('value');
  switch (getComponentName(tag)) {
    case 'link':
      return link({ url: getAttribute('url'), title: text || getAttribute('title') });
    case 'asyncimage':
    case 'asyncimagegroup':
      return IMAGE_PLACEHOLDER;
    case 'svg':
      return paragraphs([IMAGE_PLACEHOLDER, children.replaceAll('\n\n', ' · ')]);
    case 'writingblock':
      return titled(getAttribute('subject') || getAttribute('title'), children);
    case 'codeblock':
      return text.startsWith('```') ? text : fenced(text, getAttribute('language'));
    case 'math':
      return formatMath(unescapeFormula(text), tag.attributes.has('block'));
    case 'chart': {
      const content = tag.expressions.get('content') ?? '';
      return formatChart(asFields(parseJson(content))) || readableList(content);
    }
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
    default:
      return formatOptions(tag.expressions.get('options')) || text;
  }
}
