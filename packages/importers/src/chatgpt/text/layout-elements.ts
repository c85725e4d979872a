import { decodeHTMLAttribute } from 'entities/decode';
import { fenced, IMAGE_PLACEHOLDER, link, oneLine, paragraphs, titled } from '../../core';
import type { Tag } from './layout-tokens';

/** These stand inside a sentence. Any other element that starts a line is a paragraph. */
export const INLINE_ELEMENTS = new Set([
  'Cite',
  'Entity',
  'FileCite',
  'Link',
  'MemoryCite',
  'icon',
]);

const isTableLine = (block: string): boolean => block.startsWith('|');

function tableText(blocks: string[]): string {
  const [header, ...rows] = blocks.filter(isTableLine);
  const rule = `${'| --- '.repeat(header?.match(/(^| )\|(?!$)/g)?.length ?? 0)}|`;
  const table = header ? [header, rule].concat(rows).join('\n') : '';
  return paragraphs([table].concat(blocks.filter(block => !isTableLine(block))));
}

/** An element as Markdown, given the paragraphs inside it. */
export function elementText({ name, attributes }: Tag, blocks: string[]): string {
  const attribute = (key: string): string => decodeHTMLAttribute(attributes.get(key) ?? '');
  const inside = paragraphs(blocks);
  switch (name) {
    case 'Entity':
      return inside || attribute('value');
    case 'Link':
      return link({ url: attribute('url'), title: inside || attribute('title') });
    case 'AsyncImage':
      return IMAGE_PLACEHOLDER;
    case 'WritingBlock':
      return titled(attribute('subject') || attribute('title'), inside);
    case 'CodeBlock':
      return inside.startsWith('```') ? inside : fenced(inside, attribute('language'));
    case 'title':
      return inside === '' || inside.includes('**') ? inside : `**${oneLine(inside)}**`;
    case 'list-item':
      return `- ${inside.replaceAll('\n', '\n  ')}`;
    case 'table-cell':
      return `| ${oneLine(inside).replaceAll('|', '\\|')}`;
    case 'table-row':
      return /[^\s|*]/.test(inside) ? `${oneLine(inside)} |` : '';
    case 'table':
      return tableText(blocks);
    default:
      return inside || attribute('label');
  }
}
