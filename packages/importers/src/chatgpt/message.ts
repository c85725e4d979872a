import type { MessageInput } from '@aforesaid/contract';
import {
  asFields,
  asText,
  attachmentText,
  firstText,
  formatQuote,
  hasText,
  isFields,
  paragraphs,
  parseJson,
  PASTED_TEXT,
  sourceList,
  titled,
  toIsoTime,
  type Fields,
} from '../core';
import { contentText, promptText, thoughtsText } from './content';
import { findPastes, type PasteTexts } from './pastes';
import { findCitedSources } from './sources';
import { cleanAnswer, resolveMarkers } from './text';
import { formatToolOutput, toolCallText } from './tools';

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

/** The answer's text keeps the model's draft of a document. The user's edit is in the metadata. */
function formatEditedDocuments(writingBlocks: unknown): string {
  if (!isFields(writingBlocks)) return '';
  const editedBlocks = Object.keys(writingBlocks)
    .sort()
    .map(id => asFields(writingBlocks[id]))
    .filter(block => block.edited === true);
  return paragraphs(editedBlocks.map(block => titled('Edited version', asText(block.content))));
}

function formatAnswer(message: Fields): string {
  const metadata = asFields(message.metadata);
  const answer = cleanAnswer(contentText(message.content));
  const edits = resolveMarkers(formatEditedDocuments(metadata.writing_blocks));
  const sources = sourceList(findCitedSources(metadata));
  return edits || sources ? paragraphs([answer, edits, sources]) : answer;
}

/** `targeted_reply` is the passage of an earlier answer that the user selected to ask about. */
function formatPrompt(message: Fields): string {
  const quote = formatQuote(asText(asFields(message.metadata).targeted_reply));
  const prompt = promptText(message);
  return resolveMarkers(quote ? paragraphs([quote, prompt]) : prompt);
}

function reasoning(text: string): MessageInput {
  return { role: 'assistant', kind: 'reasoning', content: cleanAnswer(text) };
}

function readBody(message: Fields): MessageInput {
  const { role, name } = asFields(message.author);
  const content = asFields(message.content);
  if (role === 'user' || role === 'system') {
    return { role, content: formatPrompt(message) };
  }
  if (role === 'tool') {
    if (name === REASONING_TOOL) return reasoning(contentText(content));
    return { role, content: resolveMarkers(formatToolOutput(asText(name), content)) };
  }
  if (hasText(message.recipient) && message.recipient !== 'all') {
    return { role: 'tool', content: resolveMarkers(toolCallText(message.recipient, content)) };
  }
  if (content.content_type === 'thoughts') return reasoning(thoughtsText(content));
  return { role: 'assistant', content: formatAnswer(message) };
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
  return [withDetails({ role: 'assistant', content: formatAnswer(report) }, report)];
}

function readPasteMessages(message: Fields, pasteTexts: PasteTexts): MessageInput[] {
  if (pasteTexts.size === 0) return [];
  return findPastes(message).map(({ id, name }) => {
    const content = attachmentText(firstText(name, PASTED_TEXT), pasteTexts.get(asText(id)) ?? '');
    return withDetails({ role: 'user', kind: 'attachment', content }, message);
  });
}

export function readMessage(message: Fields, pasteTexts: PasteTexts): MessageInput[] {
  const metadata = asFields(message.metadata);
  // The user saw the report even where the message that carries it is hidden.
  const report = readReport(asFields(metadata.chatgpt_sdk).widget_state);
  const isHidden =
    metadata.is_visually_hidden_from_conversation === true ||
    metadata.is_user_system_message === true ||
    UNSEEN_CONTENT.has(asText(asFields(message.content).content_type));
  if (isHidden) return report;
  const body = withDetails(readBody(message), message);
  return [body, ...readPasteMessages(message, pasteTexts), ...report];
}
