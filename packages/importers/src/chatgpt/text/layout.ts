import { paragraphs } from '../../core';
import { formatElement, isInlineElement } from './layout-elements';
import { isTag, tokenizeLayout, type Tag, type Token } from './layout-tokens';
import {
  hasLayoutSignature,
  isComponentTag,
  isSignatureTag,
  mayHaveSignature,
} from './layout-vocabulary';
import { readableList } from './widget-data';

const MAX_DEPTH = 40;

/** Collects the Markdown of one open element, or of the whole answer if `tag` is undefined. */
class Frame {
  private readonly blocks: string[] = [];
  private paragraph: string[] = [];
  private isAtLineStart = true;

  constructor(
    readonly tag: Tag | undefined,
    /** The children's indentation, which is removed because Markdown would read it as code. */
    readonly indent: number
  ) {}

  addText(text: string): void {
    this.addInline(text.replace(/\n +/g, start => `\n${start.slice(this.indent + 1)}`));
  }

  addElement(tag: Tag, blocks: string[]): void {
    const text = formatElement(tag, blocks);
    if (tag.name.endsWith('Cite') && text === '') this.removeTrailingSpace();
    else if (isInlineElement(tag)) this.addInline(text);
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

/** Excludes words in angle brackets, as in "put <text> here" or `List<String>`. */
function findElementTags(tokens: Token[]): Tag[] {
  const tags = tokens.filter(isTag);
  const closedNames = new Set(tags.filter(tag => tag.type === 'close').map(tag => tag.name));
  return tags.filter(
    tag =>
      tag.type !== 'open' ||
      closedNames.has(tag.name) ||
      // A stopped answer leaves its components unclosed.
      (tag.source.includes('=') && isComponentTag(tag))
  );
}

/** Whether `tag` is markup. A WritingBlock holds a document, whose own tags are text. */
function isMarkup(tag: Tag, parentTag: Tag | undefined): boolean {
  if (!parentTag) return isComponentTag(tag);
  return parentTag.name !== 'WritingBlock' || isSignatureTag(tag);
}

function getChildIndent(tag: Tag, followingText: string, parent: Frame): number {
  if (tag.name.endsWith('Block')) return parent.indent;
  return /^[\r\n]+( *)/.exec(followingText)?.[1]?.length ?? parent.indent;
}

/** Templates aren't evaluated: the strings in a loop's data or in a constant are listed. */
function formatTemplate(source: string): string {
  const declaresData = /^\{(#each|@)/.test(source) && !source.includes('useState(');
  return declaresData ? readableList(source) : '';
}

function renderLayout(tokens: Token[], elementTags: Set<Token>): string {
  const parents: Frame[] = [];
  let frame = new Frame(undefined, 0);

  const closeFrames = (remainingDepth: number): void => {
    for (const parent of parents.splice(remainingDepth).reverse()) {
      if (frame.tag) parent.addElement(frame.tag, frame.getBlocks());
      frame = parent;
    }
  };

  tokens.forEach((token, index) => {
    if (token.type === 'template') {
      const list = formatTemplate(token.source);
      if (list) frame.addBlock(list);
    } else if (token.type === 'close') {
      const depth = [...parents, frame].findLastIndex(open => open.tag?.name === token.name);
      if (depth > 0) closeFrames(depth - 1);
      else if (!isMarkup(token, frame.tag)) frame.addText(token.source);
    } else if (!isTag(token) || !elementTags.has(token) || !isMarkup(token, frame.tag)) {
      frame.addText(token.source);
    } else if (token.type === 'empty') {
      frame.addElement(token, []);
    } else if (parents.length < MAX_DEPTH) {
      parents.push(frame);
      frame = new Frame(token, getChildIndent(token, tokens[index + 1]?.source ?? '', frame));
    }
  });
  closeFrames(0);
  return paragraphs(frame.getBlocks());
}

/**
 * Converts the JSX-like components of answers from 2026 on to Markdown. An answer without a tag
 * that identifies that markup is returned unchanged, whatever other tags it has.
 */
export function flattenLayout(text: string): string {
  if (!mayHaveSignature(text)) return text;
  const tokens = tokenizeLayout(text);
  const elementTags = findElementTags(tokens);
  return hasLayoutSignature(elementTags) ? renderLayout(tokens, new Set(elementTags)) : text;
}
