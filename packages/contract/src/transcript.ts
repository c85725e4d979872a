import type { Conversation, Message, MessageKind, Role } from './conversation';
import { SOURCE_LABELS, UNKNOWN_MODEL } from './source';

export interface Transcribable extends Pick<
  Conversation,
  'title' | 'source' | 'model' | 'createdAt'
> {
  messages: Omit<Message, 'ordinal'>[];
}

const SPEAKERS: Record<Role, string> = {
  user: 'You',
  assistant: 'Assistant',
  system: 'System',
  tool: 'Tool',
};
const KIND_NOTES: Record<MessageKind, string> = {
  text: '',
  reasoning: ' (reasoning)',
  attachment: ' (attachment)',
};

// At four bytes each, 50 characters leave room for a date and a number within 255 bytes.
const NAME_CHARACTERS = 50;
// What file systems or file:// addresses give a meaning to, and what can't be seen.
const UNSAFE_IN_NAME = /[\s<>:"/\\|?*%#\p{C}]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

function readableTime(time: string): string {
  return `${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}

function oneLine(parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ').replace(/\s+/g, ' ');
}

/** An answer that was cut off inside a code block would swallow every message after it. */
function withFenceClosed(content: string): string {
  let open = '';
  for (const [, fence = '', rest = ''] of content.matchAll(/^ {0,3}(`{3,}|~{3,})(.*)/gm)) {
    if (!open) open = rest.includes('`') ? '' : fence;
    else if (fence.startsWith(open) && !rest.trim()) open = '';
  }
  return open ? `${content}\n${open}` : content;
}

/** A conversation as Markdown that also reads well as plain text. */
export function toTranscript(conversation: Transcribable): string {
  const { title, source, model, createdAt, messages } = conversation;
  const blocks = [
    `# ${oneLine([title])}`,
    oneLine([SOURCE_LABELS[source], model ?? `${UNKNOWN_MODEL} model`, readableTime(createdAt)]),
  ];
  for (const message of messages) {
    const speaker = SPEAKERS[message.role] + KIND_NOTES[message.kind];
    const time = message.createdAt && readableTime(message.createdAt);
    blocks.push(`## ${oneLine([speaker, message.model, time])}`, withFenceClosed(message.content));
  }
  return `${blocks.join('\n\n')}\n`;
}

/** A title as a file name, without extension, that every common system accepts. */
export function safeFileName(title: string): string {
  const words = title
    .normalize('NFC')
    .replace(UNSAFE_IN_NAME, ' ')
    .replace(/\.{2,}/g, '.')
    .replace(/^[ .-]+/, '');
  const name = Array.from(words)
    .slice(0, NAME_CHARACTERS)
    .join('')
    .replace(/[ .]+$/, '');
  if (!name) return 'Conversation';
  return WINDOWS_DEVICE.test(name) ? `_${name}` : name;
}
