import type { LiteElement, LiteNode } from 'mathjax-full/js/adaptors/lite/Element.js';

const GEOMETRY = 'd points x y x1 y1 x2 y2 width height font-size font-style'.split(' ');
const SHAPES = new Set(['path', 'rect', 'line', 'polygon', 'text']);
/** MathJax leaves the width of a table's rules to its style sheet. */
const RULE_WIDTH = 70;

/**
 * Rewrites MathJax's drawing as a flat list of shapes. Its own output needs a style sheet and
 * nested `<svg>` viewports, and react-native-svg on a phone has neither.
 */
export function toPlainShapes(parent: LiteElement, inherited = ''): string {
  return parent.children
    .filter(isElement)
    .map(element => {
      const transform = `${inherited} ${element.attributes.transform ?? ''}`.trim();
      if (element.kind === 'svg') return toClippedGroup(element, transform);
      return SHAPES.has(element.kind)
        ? toShape(element, transform)
        : toPlainShapes(element, transform);
    })
    .join('');
}

function isElement(node: LiteNode): node is LiteElement {
  return 'children' in node;
}

function toShape({ kind, attributes, children }: LiteElement, transform: string): string {
  if (attributes['data-bgcolor'] || attributes.d === '') return '';
  const settings = GEOMETRY.filter(name => name in attributes).map(
    name => `${name}="${attributes[name]}"`
  );
  if (transform) settings.push(`transform="${transform}"`);
  if (kind === 'line' || attributes.fill === 'none' || attributes['data-frame']) {
    const width = Number(attributes['stroke-width']) || RULE_WIDTH;
    settings.push(`fill="none" stroke="currentColor" stroke-width="${width}"`);
  }
  // Only characters that TeX's fonts lack are set as text, and those are never markup.
  const text = children.map(node => (isElement(node) ? '' : node.value.replace(/[<>&]/g, '')));
  return `<${kind} ${settings.join(' ')}>${text.join('')}</${kind}>`;
}

/** The middle of a tall bracket or a long arrow is a stretched glyph, cropped by its viewport. */
function toClippedGroup(viewport: LiteElement, transform: string): string {
  const { x = 0, y = 0, viewBox } = viewport.attributes;
  const box = String(viewBox).split(' ').map(Number);
  const [left = 0, top = 0, width, height] = box;
  const id = `crop${box.join('_')}`;
  return (
    `<defs><clipPath id="${id}"><rect x="${left}" y="${top}" width="${width}" height="${height}"/></clipPath></defs>` +
    `<g transform="${transform} translate(${Number(x) - left},${Number(y) - top})">` +
    `<g clip-path="url(#${id})">${toPlainShapes(viewport)}</g></g>`
  );
}
