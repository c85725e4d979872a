const FENCE_START = '^[ \\t>*+\\d.-]*(`{3,}|~{3,})(?![`~])[^\\n\\r\\u2028\\u2029`]*$';
const FENCE_END = '^[ \\t>]*\\2[`~]*';
const FENCED_CODE = `${FENCE_START}[\\s\\S]*?(?:${FENCE_END}|(?![\\s\\S]))`;
const INLINE_CODE = '``.*?``|`[^`\\n]*`';

/**
 * A pattern for a vendor's markup that leaves code samples alone. It matches either a whole piece
 * of Markdown code, as group 1, or `markup`, whose groups count from 3. `^` and `$` mean a line's ends.
 */
export function codeOr(markup: RegExp): RegExp {
  return new RegExp(`(${FENCED_CODE}|${INLINE_CODE})|${markup.source}`, 'gm');
}

/** `pattern` comes from `codeOr`. `replace` gets the markup's own groups. */
export function replaceOutsideCode(
  text: string,
  pattern: RegExp,
  replace: (match: string, groups: (string | undefined)[]) => string
): string {
  return text.replace(pattern, (match, ...groups: (string | undefined)[]) =>
    groups[0] === undefined ? replace(match, groups.slice(2)) : match
  );
}
