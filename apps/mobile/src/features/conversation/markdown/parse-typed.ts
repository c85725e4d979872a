import type { Block } from './blocks';
import { splitAtFences } from './fences';
import type { Marker } from './marker';
import type { Span } from './spans';

const CODE_OR_ADDRESS = /(`[^`\n]+`|\bhttps?:\/\/[\w.~:/?#@!$&*+,;=%-]*[\w/=#-])/;

/**
 * Reads text that a person typed or pasted. Only backticks and addresses mean anything: as
 * Markdown, a pasted `__init__` would turn bold and a `# comment` into a heading.
 */
export function parseTyped(source: string, marker: Marker): Block[] {
  return splitAtFences(source).flatMap(({ source, fenced }): Block | Block[] => {
    if (fenced) return marker.code({ ...fenced, start: 0, end: fenced.code.length });
    const text = source.replace(/^\n+/, '').trimEnd();
    return text ? marker.text(text.split(CODE_OR_ADDRESS).map(toSpan)) : [];
  });
}

function toSpan(text: string, index: number): Span {
  if (index % 2 === 0) return { text };
  return text.startsWith('`') ? { text: text.slice(1, -1), isCode: true } : { text, href: text };
}
