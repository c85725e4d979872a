import { asFieldsList, asText, firstText, paragraphs, titled, type Fields } from '../core';

/** Memory and date notes that the user never saw. Kept, they would make every chat match. */
const UNSEEN_BLOCKS = new Set(['injected_prompt_block', 'token_budget']);

/** The text of a block of any type, known or not. */
export function shownText(block: Fields): string {
  if (UNSEEN_BLOCKS.has(asText(block.type))) return '';
  const text = asText(block.text);
  return block.type === 'voice_note' ? titled(asText(block.title), text) : text;
}

/** Of hidden thinking, only the summaries are exported. */
export function thinkingText(block: Fields): string {
  return (
    firstText(block.thinking, block.text) ||
    paragraphs(asFieldsList(block.summaries).map(({ summary }) => asText(summary)))
  );
}
