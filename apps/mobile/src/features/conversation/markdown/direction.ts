const RIGHT_TO_LEFT_WORD = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+/g;
const WORD = /[\p{L}\p{M}]+/gu;

/** Goes by most of the words, since an Arabic sentence often opens with a name like "Python". */
export function isRightToLeft(text: string): boolean {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const rightToLeft = count(RIGHT_TO_LEFT_WORD);
  return rightToLeft > 0 && rightToLeft * 2 >= count(WORD);
}
