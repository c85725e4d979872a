import type { CleanMessage } from './copy';

/** A prompt, its attachments and all that answers it. What precedes the first prompt has none. */
export interface Turn {
  prompt: CleanMessage | null;
  messages: CleanMessage[];
}

export function isPrompt({ role, kind }: CleanMessage): boolean {
  return role === 'user' && kind === 'text';
}

export function answersOf(turn: Turn): CleanMessage[] {
  return turn.messages.filter(({ role, kind }) => role === 'assistant' && kind === 'text');
}

/** Removes the uploads that end a turn, unless they follow its prompt and so belong to it. */
function takeTrailingUploads({ prompt, messages }: Turn): CleanMessage[] {
  const last = messages.findLastIndex(message => message.role !== 'user' || message === prompt);
  return prompt && messages[last] === prompt ? [] : messages.splice(last + 1);
}

/** The first turn is always the one without a prompt, though it is usually empty. */
export function splitTurns(messages: CleanMessage[]): Turn[] {
  let turn: Turn = { prompt: null, messages: [] };
  const turns = [turn];
  for (const message of messages) {
    if (isPrompt(message)) {
      turn = { prompt: message, messages: takeTrailingUploads(turn) };
      turns.push(turn);
    }
    turn.messages.push(message);
  }
  return turns;
}

export function joinTurns(turns: Turn[]): CleanMessage[] {
  return turns.flatMap(turn => turn.messages);
}

/** When a prompt was sent, to the second: Gemini's HTML export is no finer. */
export function promptSecond({ prompt }: Turn): number | null {
  return prompt?.createdAt ? Math.floor(Date.parse(prompt.createdAt) / 1000) : null;
}
