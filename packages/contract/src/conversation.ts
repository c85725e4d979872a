import { z } from 'zod';
import { expandIsoTime } from './iso-time';
import { LIMITS } from './limits';
import { SOURCES } from './source';

export const sourceSchema = z.enum(SOURCES);
export const timeSchema = z.iso.datetime({ offset: true });

const inputTimeSchema = z.union(
  [
    timeSchema,
    z
      .string()
      .overwrite(text => expandIsoTime(text) ?? text)
      .pipe(timeSchema),
  ],
  'Use an ISO 8601 time, such as 2026-03-01T10:00:00Z.'
);

export const roleSchema = z.enum(['user', 'assistant', 'system', 'tool']);
export type Role = z.infer<typeof roleSchema>;

export const messageKindSchema = z.enum(['text', 'reasoning', 'attachment']);
export type MessageKind = z.infer<typeof messageKindSchema>;

const modelNameSchema = z.string().max(LIMITS.modelCharacters);

export const messageInputSchema = z.object({
  role: roleSchema,
  content: z.string(),
  kind: messageKindSchema.optional(),
  model: modelNameSchema.nullish(),
  createdAt: inputTimeSchema.nullish(),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

/** A conversation on its way in: what importers produce and batches carry. */
export const conversationInputSchema = z.object({
  externalId: z.string().min(1).max(LIMITS.externalIdCharacters),
  title: z.string().nullish(),
  model: modelNameSchema.nullish(),
  createdAt: inputTimeSchema.nullish(),
  updatedAt: inputTimeSchema.nullish(),
  messages: z.array(messageInputSchema),
});
export type ConversationInput = z.infer<typeof conversationInputSchema>;

export const messageSchema = z.object({
  /** The message's place in its conversation, from 0. */
  ordinal: z.int(),
  role: roleSchema,
  kind: messageKindSchema,
  content: z.string(),
  model: z.string().nullable(),
  createdAt: timeSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/** A stored conversation, as `GET /conversations/:id` returns it. */
export const conversationSchema = z.object({
  id: z.uuid(),
  source: sourceSchema,
  externalId: z.string(),
  importId: z.uuid().nullable(),
  title: z.string(),
  model: z.string().nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  messageCount: z.int(),
  messages: z.array(messageSchema),
});
export type Conversation = z.infer<typeof conversationSchema>;
