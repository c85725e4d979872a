import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import 'mathjax-full/js/input/tex/braket/BraketConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/color/ColorConfiguration.js';
import 'mathjax-full/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';
import { toPlainShapes } from './plain-shapes';
import { splitFormula } from './split-formula';

/** Sizes are in ems. */
export interface Drawing {
  svg: string;
  width: number;
  height: number;
  /** The part of the height that is below the baseline. */
  depth: number;
}

export interface Segment {
  tex: string;
  drawing: Drawing;
}

const UNITS_PER_EM = 1000;
/** Room for the strokes that reach past a formula's own box. */
const MARGIN = 50;
const MAX_CHARACTERS = 2000;
const MAX_EMS = 80;
/** About the line width of a 320-point screen with large system text. */
const MAX_UNBROKEN_EMS = 10;
// The first would change later formulas; with the second, a few digits ask for millions of columns.
const UNSAFE = /\\DeclareMathOperator|align(ed)?at\*?\}(?!\s*(\[\w\])?\s*\{\d\})/;

RegisterHTMLHandler(liteAdaptor());
const page = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'boldsymbol', 'braket', 'cancel', 'color', 'textmacros'],
    formatError(_input: unknown, error: unknown) {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** With `canWrap`, a wide formula becomes several segments between which a line can break. */
export function typesetSegments(
  tex: string,
  { display, canWrap }: { display: boolean; canWrap: boolean }
): Segment[] | null {
  const drawing = typeset(tex, { display });
  if (!drawing) return null;
  if (!canWrap || drawing.width <= MAX_UNBROKEN_EMS) return [{ tex, drawing }];
  const segments = splitFormula(tex).map(part => ({
    tex: part,
    drawing: typeset(part, { display }),
  }));
  const isValid = segments.every((segment): segment is Segment => segment.drawing !== null);
  return isValid ? segments : [{ tex, drawing }];
}

/** Null for TeX that is faulty, or too large to draw. */
export function typeset(tex: string, options: { display: boolean }): Drawing | null {
  if (tex.length > MAX_CHARACTERS || UNSAFE.test(tex.replace(/\\end\s*\{\w+/g, ''))) return null;
  try {
    const container: LiteElement = page.convert(withoutTags(tex), options);
    return toDrawing(container.children[0] as LiteElement);
  } catch {
    return null;
  }
}

/** A tagged equation is laid out across the page, whose width MathJax doesn't know here. */
function withoutTags(tex: string): string {
  return tex
    .replace(/\\tag\*?\{([^{}]*)\}/g, '\\qquad\\text{($1)}')
    .replace(/\\label\{[^{}]*\}/g, '');
}

function toDrawing(root: LiteElement): Drawing | null {
  const [x = 0, y = 0, across = NaN, down = NaN] = String(root.attributes.viewBox)
    .split(' ')
    .map(Number);
  const box = [x - MARGIN, y - MARGIN, across + 2 * MARGIN, down + 2 * MARGIN] as const;
  const width = box[2] / UNITS_PER_EM;
  const height = box[3] / UNITS_PER_EM;
  if (!(width <= MAX_EMS && height <= MAX_EMS)) return null;
  return {
    svg: `<svg viewBox="${box.join(' ')}" fill="currentColor">${toPlainShapes(root)}</svg>`,
    width,
    height,
    depth: (box[1] + box[3]) / UNITS_PER_EM,
  };
}
