import { paragraphs } from '../../core';
import { elementText, INLINE_ELEMENTS } from './layout-elements';
import { layoutTokens, type Tag, type Token } from './layout-tokens';
import { readableList } from './widget-data';

/** Not HTML's names, so one of them shows that an answer is written as a layout. */
const OWN_NAMES =
  'WritingBlock|CodeBlock|AsyncImage|Entity|Link|(?:File|Memory)?Cite|' +
  'box|row|grid|text|icon|badge|divider|table-row|list-item';
const OWN_TAG = new RegExp(`<(?:${OWN_NAMES})[\\s/>]`);
const OWN_NAME = new RegExp(`^(?:${OWN_NAMES})$`);
const SHARED_NAME = /^(?:table|title|caption|list|card|col|button|carousel)$/;
const MAX_DEPTH = 40;

/** An element that is being read, or the whole answer. */
class Frame {
  private readonly blocks: string[] = [];
  private paragraph: string[] = [];
  private isAtLineStart = true;

  constructor(
    readonly tag: Tag | undefined,
    /** Children are indented, which Markdown would take for code. */
    readonly indent: number
  ) {}

  addText(text: string): void {
    this.addInline(text.replace(/\n +/g, start => `\n${start.slice(this.indent + 1)}`));
  }

  addElement(tag: Tag, blocks: string[]): void {
    const text = elementText(tag, blocks);
    const isBlock = this.isAtLineStart || text.includes('\n');
    if (isBlock && !INLINE_ELEMENTS.has(tag.name)) this.addBlock(text);
    else if (tag.name.endsWith('Cite'))
      this.addInline(this.paragraph.pop()?.replace(/ $/, '') ?? '');
    else this.addInline(text);
  }

  addBlock(block: string): void {
    this.blocks.push(this.paragraph.join(''), block);
    this.paragraph = [];
    this.isAtLineStart = true;
  }

  end(): string[] {
    return this.blocks.concat(this.paragraph.join(''));
  }

  private addInline(text: string): void {
    this.paragraph.push(text);
    const lineStart = text.lastIndexOf('\n') + 1;
    const isLineBlank = text.slice(lineStart).trim() === '';
    this.isAtLineStart = isLineBlank && (lineStart > 0 || this.isAtLineStart);
  }
}

const isTag = (token: Token): token is Tag => 'name' in token;

/** Tells elements from words in angle brackets, as in "put <text> here" or `List<String>`. */
function elementTest(tokens: Token[]): (tag: Tag) => boolean {
  const closed = new Set(tokens.flatMap(token => (token.type === 'close' ? token.name : [])));
  return tag => tag.type !== 'open' || closed.has(tag.name) || tag.source.includes('=');
}

function indentInside(tag: Tag, textAfter: string, parent: Frame): number {
  if (tag.name.endsWith('Block')) return parent.indent;
  return /^[\r\n]+( *)/.exec(textAfter)?.[1]?.length ?? parent.indent;
}

function render(tokens: Token[], isElement: (tag: Tag) => boolean): string {
  const parents: Frame[] = [];
  let frame = new Frame(undefined, 0);

  const closeDownTo = (depth: number): void => {
    for (const parent of parents.splice(depth).reverse()) {
      if (frame.tag) parent.addElement(frame.tag, frame.end());
      frame = parent;
    }
  };
  const isLayout = (tag: Tag): boolean => {
    const isInLayout = frame.tag !== undefined && frame.tag.name !== 'WritingBlock';
    return isElement(tag) && (isInLayout || OWN_NAME.test(tag.name) || SHARED_NAME.test(tag.name));
  };

  tokens.forEach((token, index) => {
    if (token.type === 'template') {
      // Loops aren't run: the strings that they would have shown are listed.
      if (/^\{(#each|@)/.test(token.source)) frame.addBlock(readableList(token.source));
    } else if (!isTag(token) || !isLayout(token)) {
      frame.addText(token.source);
    } else if (token.type === 'empty') {
      frame.addElement(token, []);
    } else if (token.type === 'close') {
      const depth = [...parents, frame].findLastIndex(open => open.tag?.name === token.name);
      if (depth > 0) closeDownTo(depth - 1);
    } else if (parents.length < MAX_DEPTH) {
      parents.push(frame);
      frame = new Frame(token, indentInside(token, tokens[index + 1]?.source ?? '', frame));
    }
  });
  closeDownTo(0);
  return paragraphs(frame.end());
}

/** Since October 2026, answers can be written as cards and rows. This keeps what they said. */
export function flattenLayout(text: string): string {
  if (!text.includes('<') || !OWN_TAG.test(text)) return text;
  const tokens = layoutTokens(text);
  const isElement = elementTest(tokens);
  const isLayout = tokens.filter(isTag).some(tag => OWN_NAME.test(tag.name) && isElement(tag));
  return isLayout ? render(tokens, isElement) : text;
}
