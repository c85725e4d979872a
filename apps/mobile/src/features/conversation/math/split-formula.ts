const TOKEN = /\\[a-zA-Z]+|\\.|[_^]\s*[^\\{\s]|./gs;
const GROUP_OPENERS = new Set(['{', '\\left', '\\begin']);
const GROUP_CLOSERS = new Set(['}', '\\right', '\\end']);
const BREAKABLE_OPERATOR =
  /^([-+=<>,]|\\(approx|cdot|equiv|geq?|iff|implies|leq?|neq?|[Rr]ightarrow|times|to))$/;
/** These apply to the rest of their group, which splitting would end early. */
const GROUP_SCOPED_COMMAND = /\\(over|choose|atop|color|displaystyle|bf|rm|it|cal)\b|\\sqrt\s*\[/;
const MIN_SEGMENT_LENGTH = 8;

/** Splits TeX after its top-level operators, where TeX itself allows a line break. */
export function splitFormula(tex: string): string[] {
  if (GROUP_SCOPED_COMMAND.test(tex)) return [tex];
  const segments: string[] = [];
  let segment = '';
  let depth = 0;
  for (const [token] of tex.matchAll(TOKEN)) {
    segment += token;
    if (GROUP_OPENERS.has(token)) depth++;
    if (GROUP_CLOSERS.has(token)) depth--;
    if (depth === 0 && segment.length >= MIN_SEGMENT_LENGTH && BREAKABLE_OPERATOR.test(token)) {
      // The empty group is a right operand, which preserves the operator's spacing.
      segments.push(`${segment}{}`);
      segment = '';
    }
  }
  return segment ? [...segments, segment] : segments;
}
