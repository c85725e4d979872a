import { endsInSentence, isElement, type LayoutElement, type LayoutNode } from './layout-tree';
import {
  getComponentName,
  isComponentTag,
  isExclusiveTag,
  isHtmlTag,
  isInlineTag,
  isSignatureTag,
  isSourceCodeTag,
} from './layout-vocabulary';

/** What surrounds an element. `document` is a WritingBlock, or an element that isn't markup. */
type Context = 'answer' | 'component' | 'diagram' | 'document' | 'code';

/** The end of `return `, `const a = `, `() => ` or `render(` and a line break, or a code indent. */
const CODE_PREFIX = /(?:(?:\breturn|=>|\w =) \(?|\(\r?\n\s*|\n\r?\n(?: {4}|\t)[ \t]*)$/;
const MAX_CODE_PREFIX_LENGTH = 64;

const getChildElements = ({ children }: LayoutElement): LayoutElement[] =>
  children.filter(isElement);

/** The tags inside these components are their content, and say nothing about the component. */
function holdsForeignTags({ tag }: LayoutElement): boolean {
  return tag.name === 'svg' || tag.name === 'WritingBlock';
}

function hasSignature(element: LayoutElement): boolean {
  if (isSignatureTag(element.tag)) return true;
  if (!isComponentTag(element.tag) || holdsForeignTags(element)) return false;
  return getChildElements(element).some(hasSignature);
}

function hasOnlyComponents(element: LayoutElement): boolean {
  if (!isComponentTag(element.tag)) return false;
  return holdsForeignTags(element) || getChildElements(element).every(hasOnlyComponents);
}

/** Ignores a tag that a sentence inside `element` only mentions. */
function hasSourceCodeTag(element: LayoutElement): boolean {
  if (isSourceCodeTag(element.tag)) return true;
  if (holdsForeignTags(element)) return false;
  return getChildElements(element).some(
    child => !endsInSentence(child.precedingText) && hasSourceCodeTag(child)
  );
}

function isSourceCode(element: LayoutElement): boolean {
  const prefix = element.precedingText.slice(-MAX_CODE_PREFIX_LENGTH);
  return CODE_PREFIX.test(prefix) || hasSourceCodeTag(element);
}

/** A container in the middle of a sentence is the sentence's topic, not its layout. */
function isMention({ tag, precedingText }: LayoutElement): boolean {
  const canBeInline = isInlineTag(tag) || ['badge', 'text'].includes(getComponentName(tag));
  return !canBeInline && endsInSentence(precedingText);
}

/** Whether `element` is ChatGPT's markup on its own evidence. */
function isCertainMarkup(element: LayoutElement): boolean {
  const { tag } = element;
  if (isExclusiveTag(tag)) return true;
  if (isMention(element) || isSourceCode(element)) return false;
  return hasSignature(element) || (tag.source === '<box>' && hasOnlyComponents(element));
}

/** An empty tag without attributes after a bullet or in a table cell is that line's topic. */
function isListedName({ tag, precedingText }: LayoutElement): boolean {
  const linePrefix = precedingText.slice(precedingText.lastIndexOf('\n') + 1);
  return /^<\w+ ?\/>$/.test(tag.source) && /\S/.test(linePrefix);
}

/** Whether `element` is markup, given that the same answer has certain markup. */
function isLikelyMarkup(element: LayoutElement): boolean {
  const { tag } = element;
  const isDiagram = tag.name === 'svg' && tag.type === 'open' && !tag.attributes.has('xmlns');
  const isPlainHtml = isHtmlTag(tag) && tag.expressions.size === 0 && !isDiagram;
  if (isPlainHtml || isMention(element) || isListedName(element)) return false;
  return !isSourceCode(element) && hasOnlyComponents(element);
}

/** Inside a component, an unknown tag that starts a line is taken for a newer component. */
function isNestedMarkup({ tag, precedingText }: LayoutElement): boolean {
  if (isExclusiveTag(tag) || tag.name === 'br') return true;
  if (isSourceCodeTag(tag)) return false;
  if (!endsInSentence(precedingText)) return isComponentTag(tag) || !isHtmlTag(tag);
  return isComponentTag(tag) && (!isHtmlTag(tag) || tag.name === 'code' || isSignatureTag(tag));
}

function getChildContext(element: LayoutElement, context: Context, isMarkup: boolean): Context {
  if (!isMarkup) return context === 'code' || isSourceCode(element) ? 'code' : 'document';
  if (context === 'diagram' || element.tag.name === 'svg') return 'diagram';
  return element.tag.name === 'WritingBlock' ? 'document' : 'component';
}

/**
 * The elements that ChatGPT drew as components. The others are HTML, JSX or XML that the answer
 * shows without a code fence.
 */
export function findMarkupElements(nodes: LayoutNode[]): Set<LayoutElement> {
  const roots = nodes.filter(isElement);
  const hasLayout = roots.some(isCertainMarkup);
  const markupElements = new Set<LayoutElement>();

  function isMarkup(element: LayoutElement, context: Context): boolean {
    if (context === 'diagram') return true;
    if (context === 'component') return isNestedMarkup(element);
    if (context === 'code' || !hasLayout) return isExclusiveTag(element.tag);
    return isCertainMarkup(element) || (context === 'answer' && isLikelyMarkup(element));
  }

  function visitElement(element: LayoutElement, context: Context): void {
    if (isMarkup(element, context)) markupElements.add(element);
    const childContext = getChildContext(element, context, markupElements.has(element));
    for (const child of getChildElements(element)) visitElement(child, childContext);
  }

  for (const root of roots) visitElement(root, 'answer');
  return markupElements;
}
