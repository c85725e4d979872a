import { paragraphs } from '../../core';
import { findMarkupElements } from './layout-detection';
import { formatElement } from './layout-elements';
import { tokenizeLayout, type Tag, type Token } from './layout-tokens';
import { parseLayout, type LayoutElement } from './layout-tree';
import { isInlineTag, mayHaveSignature } from './layout-vocabulary';
import { readableList } from './widget-data';

interface Layout {
  markupElements: Set<LayoutElement>;
  /** The properties of loop data that the answer shows, as `price` in `{item.price}`. */
  visibleKeys: Set<string>;
}

/** Collects the Markdown of one element, or of the whole answer. */
class Frame {
  private readonly blocks: string[] = [];
  private paragraph: string[] = [];
  isAtLineStart = true;

  constructor(
    /** The children's indentation, which is removed because Markdown would read it as code. */
    readonly indent: number
  ) {}

  addText(text: string): void {
    this.addInline(text.replace(/\n +/g, start => `\n${start.slice(this.indent + 1)}`));
  }

  addElement(tag: Tag, blocks: string[]): void {
    const text = formatElement(tag, blocks);
    if (tag.name.endsWith('Cite') && text === '') this.removeTrailingSpace();
    else if (isInlineTag(tag)) this.addInline(text);
    else if (this.isAtLineStart || text.includes('\n')) this.addBlock(text);
    else this.addInline(text);
  }

  addBlock(block: string): void {
    this.blocks.push(this.paragraph.join(''), block);
    this.paragraph = [];
    this.isAtLineStart = true;
  }

  getBlocks(): string[] {
    return this.blocks.concat(this.paragraph.join(''));
  }

  private removeTrailingSpace(): void {
    this.addInline(this.paragraph.pop()?.replace(/ $/, '') ?? '');
  }

  private addInline(text: string): void {
    this.paragraph.push(text);
    const lineStart = text.lastIndexOf('\n') + 1;
    const isLineBlank = text.slice(lineStart).trim() === '';
    this.isAtLineStart = isLineBlank && (lineStart > 0 || this.isAtLineStart);
  }
}

function getChildIndent({ tag, children: [firstChild] }: LayoutElement, parent: Frame): number {
  if (tag.name.endsWith('Block') || firstChild?.type !== 'text') return parent.indent;
  return /^[\r\n]+( *)/.exec(firstChild.source)?.[1]?.length ?? parent.indent;
}

function findVisibleKeys(tokens: Token[]): Set<string> {
  const templates = tokens.filter(token => token.type === 'template');
  return new Set(templates.flatMap(({ source }) => /^\{\w+\.(\w+)/.exec(source)?.[1] ?? []));
}

/** Templates aren't evaluated: the values in a loop's data or in a constant are listed. */
function renderTemplate(source: string, frame: Frame, { visibleKeys }: Layout): void {
  const declaresData = /^\{(#each|@)/.test(source) && !source.includes('useState(');
  const list = declaresData ? readableList(source, visibleKeys) : '';
  if (list) frame.addBlock(list);
}

function renderElement(element: LayoutElement, frame: Frame, layout: Layout): void {
  const { tag, children, closingSource } = element;
  const isMarkup = layout.markupElements.has(element);
  const childFrame = isMarkup ? new Frame(getChildIndent(element, frame)) : frame;
  const hasTemplates = isMarkup && tag.name !== 'WritingBlock';

  if (!isMarkup) frame.addText(tag.source);
  for (const child of children) {
    if (child.type === 'element') renderElement(child, childFrame, layout);
    else if (child.type === 'text' || !hasTemplates) childFrame.addText(child.source);
    else renderTemplate(child.source, childFrame, layout);
  }
  if (isMarkup) frame.addElement(tag, childFrame.getBlocks());
  else frame.addText(closingSource);
}

/**
 * Converts the JSX-like components of answers from 2026 on to Markdown. Other tags stay as they
 * were written.
 */
export function flattenLayout(text: string): string {
  if (!mayHaveSignature(text)) return text;
  const tokens = tokenizeLayout(text);
  const nodes = parseLayout(tokens);
  const markupElements = findMarkupElements(nodes);
  if (markupElements.size === 0) return text;

  const layout: Layout = { markupElements, visibleKeys: findVisibleKeys(tokens) };
  const frame = new Frame(0);
  for (const node of nodes) {
    if (node.type === 'element') renderElement(node, frame, layout);
    else if (node.type === 'text' || !frame.isAtLineStart) frame.addText(node.source);
    else renderTemplate(node.source, frame, layout);
  }
  return paragraphs(frame.getBlocks());
}
