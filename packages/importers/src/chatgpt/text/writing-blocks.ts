import { codeOr, inlineText, replaceOutsideCode } from '../../core';

const FENCE = codeOr(
  /^[ \t]*:::(?:(writing|contextList)\b(\{[^"}\n]*(?:"[^"\\\n]*(?:\\.[^"\\\n]*)*"[^"}\n]*)*\}|\{.*\})?[ \t]*|[ \t]*$)(?:\r?\n)?/
);
const HEADING = /\b(?:subject|title)="([^"\\]*(?:\\.[^"\\]*)*)"/;

/** Drops the `:::` lines around drafted documents and emails, and keeps an email's subject. */
export function unwrapWritingBlocks(text: string): string {
  if (!text.includes(':::')) return text;
  // Not a count of open blocks, because the model sometimes closes one twice.
  let hasBlock = false;
  return replaceOutsideCode(text, FENCE, (fence, [name, attributes = '']) => {
    if (!name) return hasBlock ? '' : fence;
    hasBlock = true;
    const heading = HEADING.exec(attributes)?.[1]?.replaceAll('\\"', '"');
    return heading ? `**${inlineText(heading)}**\n\n` : '';
  });
}
