/** A run of text with one look. Spans never nest, so a match can cross any inline markup. */
export interface Span {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isStruck?: boolean;
  isCode?: boolean;
  /** The text is TeX. */
  math?: 'inline' | 'display';
  href?: string;
  color?: string;
  /** Which of its row's matches the span belongs to. */
  mark?: number;
}

/** Adds a look to the characters from `start` up to `end`. */
export interface Overlay {
  start: number;
  end: number;
  look: Pick<Span, 'color' | 'mark'>;
}

export function textOf(spans: Span[]): string {
  return spans.map(span => span.text).join('');
}

/** Cuts spans, formulas aside, at the edges of overlays that are in order and don't overlap. */
export function overlay(spans: Span[], overlays: Overlay[]): Span[] {
  const result: Span[] = [];
  let next = 0;
  let position = 0;
  for (const span of spans) {
    const start = position;
    const end = start + span.text.length;
    while (position < end) {
      while ((overlays[next]?.end ?? Infinity) <= position) next++;
      const nearest = overlays[next] ?? { start: Infinity, end: Infinity, look: {} };
      const isCovered = span.math ? nearest.start < end : nearest.start <= position;
      const cut = span.math ? end : Math.min(end, isCovered ? nearest.end : nearest.start);
      const text = span.text.slice(position - start, cut - start);
      result.push({ ...span, ...(isCovered && nearest.look), text });
      position = cut;
    }
  }
  return result;
}
