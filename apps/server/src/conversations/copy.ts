import {
  UNKNOWN_MODEL,
  type ConversationInput,
  type Message,
  type MessageInput,
} from '@aforesaid/contract';
import { cleanText, leading } from '@aforesaid/text';

export type CleanMessage = Omit<Message, 'ordinal'>;

/** A conversation as one export or push tells it, cleaned. Null is what it doesn't say. */
export interface Copy {
  externalId: string;
  title: string | null;
  model: string | null;
  createdAt: string | null;
  updatedAt: string | null;
  messages: CleanMessage[];
}

const TITLE_CHARACTERS = 1000;
const LATEST_TIME = Date.UTC(2200, 0);
const NORMALIZED_TIME = /\.\d{3}Z$/;

export function shorten(text: string, characters: number): string {
  return leading(text, characters) === text ? text : `${leading(text, characters - 1).trimEnd()}…`;
}

/**
 * Normalizes to UTC with milliseconds, so that timestamps compare as strings. Returns null for the
 * epoch, which many programs write for "unknown", and from LATEST_TIME on, which would make every
 * later copy look stale.
 */
function cleanTime(time: string | null | undefined): string | null {
  if (!time) return null;
  const milliseconds = Date.parse(time);
  const isPlausible = milliseconds > 0 && milliseconds < LATEST_TIME;
  if (!isPlausible) return null;
  return NORMALIZED_TIME.test(time) ? time : new Date(milliseconds).toISOString();
}

function cleanModel(model: string | null | undefined): string | null {
  const name = cleanText(model ?? '').trim();
  return name && name.toLowerCase() !== UNKNOWN_MODEL.toLowerCase() ? name : null;
}

function cleanMessage(message: MessageInput): CleanMessage {
  return {
    role: message.role,
    kind: message.kind ?? 'text',
    content: cleanText(message.content),
    model: cleanModel(message.model),
    createdAt: cleanTime(message.createdAt),
  };
}

function cleanMessages(messages: MessageInput[]): CleanMessage[] {
  return messages.map(cleanMessage).filter(({ content }) => /\S/.test(content));
}

export function toCopy(input: ConversationInput): Copy {
  const messages = cleanMessages(input.messages);
  return {
    // Stripping NUL could leave an id empty, or equal to another.
    externalId: input.externalId.replaceAll('\0', '\uFFFD').toWellFormed(),
    title: shorten(cleanText(input.title ?? '').trim(), TITLE_CHARACTERS) || null,
    model: cleanModel(input.model) ?? messages.findLast(({ model }) => model)?.model ?? null,
    createdAt: cleanTime(input.createdAt),
    updatedAt: cleanTime(input.updatedAt),
    messages,
  };
}
