export const JSON_LIMITS = { depth: 64, values: 1_000_000 };

/** The index after the quote that closes the string starting at `start`. */
function endOfString(json: string, start: number): number {
  for (let quote = json.indexOf('"', start); quote !== -1; quote = json.indexOf('"', quote + 1)) {
    let backslashes = 0;
    while (json[quote - backslashes - 1] === '\\') backslashes += 1;
    if (backslashes % 2 === 0) return quote + 1;
  }
  return json.length;
}

/**
 * Parsed, a few megabytes of brackets and commas take gigabytes and seconds. This finds such a body
 * beforehand, in one pass that skips the strings.
 */
export function exceededJsonLimit(json: string): keyof typeof JSON_LIMITS | null {
  let depth = 0;
  let values = 0;
  for (let index = 0; index < json.length;) {
    const character = json[index++];
    if (character === '"') index = endOfString(json, index);
    else if (character === ',') values += 1;
    else if (character === ']' || character === '}') depth -= 1;
    else if (character === '[' || character === '{') {
      depth += 1;
      values += 1;
    }
    if (depth > JSON_LIMITS.depth) return 'depth';
    if (values > JSON_LIMITS.values) return 'values';
  }
  return null;
}
