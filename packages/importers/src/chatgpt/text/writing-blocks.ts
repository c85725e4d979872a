import { codeOr, inlineText, replaceOutsideCode } from '../../core';

const FENCE = codeOr(/^[ \t]*:::(?:(writing|contextList)\b(\{.*\})?[ \t]*|[ \t]*$)(?:\r?\n)?/);
const HEADING = /\b(?:subject|title)="([^"\\]*(?:\\.[^"\\]*)*)"/;

/** Drops the `:::` lines around drafted documents and emails, and keeps an email's subject. */
export function unwrapWritingBlocks(text: string): string {
  if (!text.includes(':::')) return text;
  let open = 0;
  return replaceOutsideCode(text, FENCE, (fence, [name, attributes = '']) => {
    if (name) {
      open++;
      const heading = HEADING.exec(attributes)?.[1]?.replaceAll('\\"', '"');
      return heading ? `**${inlineText(heading)}**\n\n` : '';
    }
    if (open === 0) return fence;
    open--;
    return '';
  });
}
