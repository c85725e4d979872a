import { textOf, type Span } from './spans';

const RIGHT_TO_LEFT_WORD = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+/g;
const WORD = /[\p{L}\p{M}]+/gu;
const LEFT_TO_RIGHT_MARK = '\u200e';
export const RIGHT_TO_LEFT_MARK = '\u200f';

/** Goes by most of the words, since an Arabic sentence often opens with a name like "Python". */
export function isRightToLeft(text: string): boolean {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const rightToLeft = count(RIGHT_TO_LEFT_WORD);
  return rightToLeft > 0 && rightToLeft * 2 >= count(WORD);
}

/** Starts each line with a Unicode direction mark, unless the text is purely left-to-right. */
export function addDirectionMarks(spans: Span[], isRtl: boolean): Span[] {
  if (!isRtl && textOf(spans).search(RIGHT_TO_LEFT_WORD) < 0) return spans;
  const mark = isRtl ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
  return [
    { text: mark },
    ...spans.map(span =>
      span.math ? span : { ...span, text: span.text.replaceAll('\n', `\n${mark}`) }
    ),
  ];
}
