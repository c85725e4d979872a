import type { MessageInput } from '@aforesaid/contract';
import { parseJson } from './fields';
import { fenced, inlineText, titled } from './markdown';

const THINKING_START = /^\s*<think(?:ing)?>/;
const THINKING_END = /<\/think(?:ing)?>/;
const JSON_STRING_OR_WHITESPACE = /"[^"\\]*(?:\\.[^"\\]*)*"|\s+/g;

function endsInsideCodeBlock(markdown: string): boolean {
  const fenceCount = markdown.match(/^ *```/gm)?.length ?? 0;
  return fenceCount % 2 === 1;
}

/**
 * A local model's reply, with reasoning that it wrote between `<think>` tags set apart. The opening
 * tag can be missing, where the prompt template supplied it, and so can the closing one.
 */
export function splitThinking(reply: string): MessageInput[] {
  const start = THINKING_START.exec(reply)?.[0] ?? '';
  const end = THINKING_END.exec(reply);
  const thinking = reply.slice(start.length, end?.index);
  const wasOpenedByTemplate =
    end !== null &&
    thinking.endsWith('\n') &&
    !thinking.includes('<think') &&
    !endsInsideCodeBlock(thinking);
  if (!start && !wasOpenedByTemplate) return [{ role: 'assistant', content: reply }];
  return [
    { role: 'assistant', kind: 'reasoning', content: thinking },
    { role: 'assistant', content: end ? reply.slice(end.index + end[0].length) : '' },
  ];
}

/**
 * Removes whitespace and `\u` escapes, which would hide words from search. It rewrites the source
 * of `json` because parsing it would round integers above 2^53.
 */
function compactJson(json: string): string {
  return json.replace(JSON_STRING_OR_WHITESPACE, token =>
    token.startsWith('"') ? JSON.stringify(JSON.parse(token)) : ''
  );
}

function formatPayload(payload: unknown): string {
  if (payload == null) return '';
  if (typeof payload !== 'string') return fenced(JSON.stringify(payload), 'json');
  const value = /^\s*["[{]/.test(payload) ? parseJson(payload) : undefined;
  if (value === undefined) return fenced(payload);
  return typeof value === 'string' ? fenced(value) : fenced(compactJson(payload), 'json');
}

/** A tool's arguments or result under its name. `payload` is plain text, JSON or a parsed value. */
export function createToolMessage(name: string, payload: unknown): MessageInput {
  return { role: 'tool', content: titled(name, formatPayload(payload)) || inlineText(name) };
}
