import type { MessageInput } from '@aforesaid/contract';

/** A sample conversation, dated relative to whenever the archive is made. */
export interface Script {
  title: string;
  model?: string;
  daysAgo: number;
  messages: MessageInput[];
}

type Speaker = (...paragraphs: string[]) => MessageInput;

function speaker(fields: Omit<MessageInput, 'content'>): Speaker {
  return (...paragraphs) => ({ ...fields, content: paragraphs.join('\n\n') });
}

export const user = speaker({ role: 'user' });
export const assistant = speaker({ role: 'assistant' });
export const system = speaker({ role: 'system' });
export const tool = speaker({ role: 'tool' });
export const reasoning = speaker({ role: 'assistant', kind: 'reasoning' });
export const attachment = speaker({ role: 'user', kind: 'attachment' });

export function lines(...rows: string[]): string {
  return rows.join('\n');
}

export function code(language: string, ...rows: string[]): string {
  return lines('```' + language, ...rows, '```');
}
