/** The index after the match of the sticky `pattern` at `startIndex`, or -1 if there is none. */
export function findMatchEnd(pattern: RegExp, text: string, startIndex: number): number {
  pattern.lastIndex = startIndex;
  return pattern.test(text) ? pattern.lastIndex : -1;
}
