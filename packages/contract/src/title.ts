import type { MessageInput } from './conversation';

const TITLE_CHARACTERS = 80;
const OPENING = /^.{0,2000}/su;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const PLACEHOLDER_LINE = /^\[(?:File|Image|Pasted text)\b.*\]$/gm;

function getOpening(text = ''): string {
  return OPENING.exec(text.trimStart())?.[0] ?? '';
}

/** Returns one line of at most TITLE_CHARACTERS, truncated at a word boundary if there is one. */
export function shortenTitle(text: string): string {
  const title = getOpening(text).replace(IRREGULAR_WHITESPACE, ' ').trim();
  // A character is at most two code units, so a longer title's slice still exceeds the limit.
  const characters = Array.from(title.slice(0, 2 * TITLE_CHARACTERS + 1));
  if (characters.length <= TITLE_CHARACTERS) return title;
  const truncated = characters.slice(0, TITLE_CHARACTERS - 1).join('');
  return `${truncated.replace(/ \S{0,20}$/, '')}…`;
}

/** The default title: the first prompt's text, else its attachment's text, else its file names. */
export function deriveTitle(messages: MessageInput[]): string {
  const userMessages = messages.filter(({ role }) => role === 'user');
  const promptIndex = userMessages.findIndex(({ kind }) => kind !== 'attachment');
  const [prompt = messages[0], next] = userMessages.slice(Math.max(promptIndex, 0));
  const opening = getOpening(prompt?.content);
  const fallback =
    next?.kind === 'attachment' ? getOpening(next.content).replace('\n\n', ': ') : opening;
  return shortenTitle(opening.replace(PLACEHOLDER_LINE, '')) || shortenTitle(fallback);
}
