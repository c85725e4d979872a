import type { MessageInput } from '@aforesaid/contract';
import { leading } from '@aforesaid/text';
import { oneLine } from './markdown';

const TITLE_CHARACTERS = 80;
const OPENING_CHARACTERS = 2000;
const PLACEHOLDER_LINE = /^\[(?:File|Image|Pasted text)\b.*\]$/gm;

function opening(message: MessageInput | undefined): string {
  return leading(message?.content.trimStart() ?? '', OPENING_CHARACTERS);
}

/** One line that fits a list, cut between words where there are any. */
export function shortTitle(text: string): string {
  const title = oneLine(leading(text, OPENING_CHARACTERS));
  if (leading(title, TITLE_CHARACTERS) === title) return title;
  return `${leading(title, TITLE_CHARACTERS - 1).replace(/ \S{0,20}$/, '')}…`;
}

/** The first prompt's words; without any, the text that came with it, or the names of its files. */
export function titleFromPrompt(messages: MessageInput[]): string {
  const [prompt = messages[0], next] = messages.filter(({ role }) => role === 'user');
  return (
    shortTitle(opening(prompt).replace(PLACEHOLDER_LINE, '')) ||
    shortTitle(next?.kind === 'attachment' ? opening(next).replace('\n\n', ': ') : opening(prompt))
  );
}
