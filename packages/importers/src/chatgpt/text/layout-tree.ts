import { isTag, type Tag, type Token } from './layout-tokens';
import { isComponentTag } from './layout-vocabulary';

/** Deeper tags stay text, which bounds recursion. */
const MAX_DEPTH = 40;

export interface LayoutElement {
  type: 'element';
  tag: Tag;
  /** The closing tag. Empty if `tag` is self-closing or was never closed. */
  closingSource: string;
  /** The text between the previous tag or template and `tag`. */
  precedingText: string;
  children: LayoutNode[];
}

export type LayoutNode = LayoutElement | Exclude<Token, Tag>;

export const isElement = (node: LayoutNode): node is LayoutElement => node.type === 'element';

/** Whether `precedingText` ends with words on the same line and in the same table cell. */
export function endsInSentence(precedingText: string): boolean {
  const start = Math.max(precedingText.lastIndexOf('\n'), precedingText.lastIndexOf('|')) + 1;
  return /\p{L}/u.test(precedingText.slice(start));
}

function findClosedTags(tokens: Token[]): Set<Tag> {
  const closedTags = new Set<Tag>();
  const openTagsByName = new Map<string, Tag[]>();
  for (const tag of tokens.filter(isTag)) {
    const openTags = openTagsByName.get(tag.name) ?? [];
    openTagsByName.set(tag.name, openTags);
    if (tag.type === 'open') openTags.push(tag);
    const closedTag = tag.type === 'close' && openTags.pop();
    if (closedTag) closedTags.add(closedTag);
  }
  return closedTags;
}

/** Tells a component that a stopped answer left open from "put <text> here" or `List<String>`. */
function isUnfinishedComponent(
  { tag, precedingText }: LayoutElement,
  followingText: string,
  isNested: boolean
): boolean {
  if (!isComponentTag(tag) || endsInSentence(precedingText)) return false;
  if (isNested) return true;
  return tag.attributes.size > 0 && (tag.name.endsWith('Block') || !/^ *\S/.test(followingText));
}

/** Nests `tokens`. A closing tag without an opening one becomes an element without children. */
export function parseLayout(tokens: Token[]): LayoutNode[] {
  const closedTags = findClosedTags(tokens);
  const roots: LayoutNode[] = [];
  const ancestors: LayoutElement[] = [];

  for (const [index, token] of tokens.entries()) {
    const siblings = ancestors.at(-1)?.children ?? roots;
    if (!isTag(token)) {
      siblings.push(token);
      continue;
    }

    const closedElement =
      token.type === 'close' && ancestors.findLast(({ tag }) => tag.name === token.name);
    if (closedElement) {
      closedElement.closingSource = token.source;
      ancestors.length = ancestors.lastIndexOf(closedElement);
      continue;
    }

    const element: LayoutElement = {
      type: 'element',
      tag: token,
      closingSource: '',
      precedingText: tokens[index - 1]?.source ?? '',
      children: [],
    };
    if (token.type !== 'open') {
      siblings.push(element);
      continue;
    }

    const followingText = tokens[index + 1]?.source ?? '';
    const opensElement =
      ancestors.length < MAX_DEPTH &&
      (closedTags.has(token) ||
        isUnfinishedComponent(element, followingText, ancestors.length > 0));
    siblings.push(opensElement ? element : { type: 'text', source: token.source });
    if (opensElement) ancestors.push(element);
  }
  return roots;
}
