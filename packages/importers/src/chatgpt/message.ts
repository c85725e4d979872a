import type { MessageInput } from '@aforesaid/contract';
import {
  asFields,
  asText,
  hasText,
  paragraphs,
  parseJson,
  sourceList,
  toIsoTime,
  type Fields,
} from '../core';
import { contentText, promptText, thoughtsText } from './content';
import { citedSources } from './sources';
import { cleanAnswer, resolveMarkers } from './text';
import { toolCallText, toolOutputText } from './tools';

/** Writes o1's reasoning summary. */
const REASONING_TOOL = 'a8km123';

/** Instructions, memory, fetched pages and status labels: none was part of the chat on screen. */
const UNSEEN_CONTENT = new Set([
  'computer_output',
  'model_editable_context',
  'reasoning_recap',
  'sonic_webpage',
  'system_error',
  'tether_browsing_code',
  'tether_browsing_display',
  'tether_quote',
  'user_editable_context',
]);

export function namedModel(...slugs: unknown[]): string | undefined {
  return slugs.filter(hasText).find(slug => slug !== 'auto');
}

function answerText(message: Fields): string {
  const answer = cleanAnswer(contentText(message.content));
  const sources = sourceList(citedSources(asFields(message.metadata)));
  return sources ? paragraphs([answer, sources]) : answer;
}

function reasoning(text: string): MessageInput {
  return { role: 'assistant', kind: 'reasoning', content: cleanAnswer(text) };
}

function readBody(message: Fields): MessageInput {
  const { role, name } = asFields(message.author);
  const content = asFields(message.content);
  if (role === 'user' || role === 'system') {
    return { role, content: resolveMarkers(promptText(message)) };
  }
  if (role === 'tool') {
    if (name === REASONING_TOOL) return reasoning(contentText(content));
    return { role, content: resolveMarkers(toolOutputText(asText(name), content)) };
  }
  if (hasText(message.recipient) && message.recipient !== 'all') {
    return { role: 'tool', content: resolveMarkers(toolCallText(message.recipient, content)) };
  }
  if (content.content_type === 'thoughts') return reasoning(thoughtsText(content));
  return { role: 'assistant', content: answerText(message) };
}

function withDetails({ role, kind, content }: MessageInput, message: Fields): MessageInput {
  const { model_slug, resolved_model_slug, default_model_slug } = asFields(message.metadata);
  const model =
    role === 'assistant'
      ? namedModel(model_slug, resolved_model_slug, default_model_slug)
      : undefined;
  return { role, kind, content, model, createdAt: toIsoTime(message.create_time) };
}

/** The research report in a widget's state, which is an object or its JSON. */
export function readReport(widgetState: unknown): MessageInput[] {
  if (!widgetState) return [];
  const state = asFields(typeof widgetState === 'string' ? parseJson(widgetState) : widgetState);
  const report = asFields(state.report_message);
  return [withDetails({ role: 'assistant', content: answerText(report) }, report)];
}

export function readMessage(message: Fields): MessageInput[] {
  const metadata = asFields(message.metadata);
  // The user saw the report even where the message that carries it is hidden.
  const report = readReport(asFields(metadata.chatgpt_sdk).widget_state);
  const isUnseen =
    metadata.is_visually_hidden_from_conversation === true ||
    metadata.is_user_system_message === true ||
    UNSEEN_CONTENT.has(asText(asFields(message.content).content_type));
  return isUnseen ? report : [withDetails(readBody(message), message), ...report];
}
