import type { MessageInput } from '@aforesaid/contract';
import { parseJson } from './fields';
import { fenced, inlineText, titled } from './markdown';

const THINKING_START = /^\s*<think(?:ing)?>/;
const THINKING_END = /<\/think(?:ing)?>/;

/**
 * A local model's reply, with reasoning that it wrote between `<think>` tags set apart. The opening
 * tag can be missing, where the prompt template supplied it, and so can the closing one.
 */
export function splitThinking(reply: string): MessageInput[] {
  const start = THINKING_START.exec(reply)?.[0] ?? '';
  const end = THINKING_END.exec(reply);
  const thinking = reply.slice(start.length, end?.index);
  const wasOpenedByTemplate =
    end !== null && thinking.endsWith('\n') && !thinking.includes('<think');
  if (!start && !wasOpenedByTemplate) return [{ role: 'assistant', content: reply }];
  return [
    { role: 'assistant', kind: 'reasoning', content: thinking },
    { role: 'assistant', content: end ? reply.slice(end.index + end[0].length) : '' },
  ];
}

/** A tool's arguments or result under its name. JSON is written afresh, so escaped text is found. */
export function toolMessage(name: string, payload: unknown): MessageInput {
  const value =
    typeof payload === 'string' && /^\s*["[{]/.test(payload)
      ? (parseJson(payload) ?? payload)
      : payload;
  const body =
    typeof value === 'string' || value == null
      ? fenced(value ?? '')
      : fenced(JSON.stringify(value), 'json');
  return { role: 'tool', content: titled(name, body) || inlineText(name) };
}
