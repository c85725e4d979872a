import {
  conversationInputSchema,
  expandIsoTime,
  LIMITS,
  messageKindSchema,
  roleSchema,
  type MessageInput,
} from '@aforesaid/contract';
import { DateTime } from 'luxon';
import { z } from 'zod';

// As seconds this is the year 5138, and as milliseconds 1973.
const FIRST_MILLISECONDS = 1e11;
const TIME_ADVICE = 'Use an ISO 8601 time, or Unix seconds or milliseconds.';

function parseTime(time: string | number): DateTime {
  const text = String(time).trim();
  const utc = { zone: 'utc' };
  if (typeof time === 'string' && !/^\d{9,}(\.\d+)?$/.test(text)) {
    return DateTime.fromISO(expandIsoTime(text) ?? '', utc);
  }
  const count = Number(text);
  return DateTime.fromMillis(Math.round(count < FIRST_MILLISECONDS ? count * 1000 : count), utc);
}

const timeSchema = z
  .union([z.string().max(64, TIME_ADVICE), z.number()], TIME_ADVICE)
  .transform((time, context) => {
    if (time === '') return null;
    const parsed = parseTime(time);
    if (!parsed.isValid || parsed.year > 9999) context.addIssue(TIME_ADVICE);
    return parsed.toISO();
  })
  .nullish();

const OPENAI_ROLES = new Map([
  ['developer', 'system'],
  ['function', 'tool'],
]);
const ROLE_ADVICE = `The role must be one of ${roleSchema.options.join(', ')}.`;

const looseRoleSchema = z
  .string(ROLE_ADVICE)
  .trim()
  .toLowerCase()
  .overwrite(role => OPENAI_ROLES.get(role) ?? role)
  .pipe(z.enum(roleSchema.options, ROLE_ADVICE));

const CONTENT_ADVICE = 'The content must be a string, or a list of parts with text.';

/** A part's text, a note in place of a picture or other file, or null if it is no part. */
function partText(part: unknown): string | null {
  if (typeof part === 'string') return part;
  const { type, text } = Object(part) as { type?: unknown; text?: unknown };
  if (typeof text === 'string') return text;
  if (typeof type !== 'string') return null;
  if (type.includes('image')) return '[Image]';
  return /audio|file|video/.test(type) ? '[File]' : null;
}

const contentSchema = z
  .union([z.string(), z.array(z.unknown())], CONTENT_ADVICE)
  .transform((content, context) => {
    const texts = [content].flat().map(partText);
    if (texts.includes(null)) context.addIssue(CONTENT_ADVICE);
    return texts.join('\n');
  });

// OpenAI serializes the arguments as a string; Ollama sends an object.
const toolArgumentsSchema = z.union([
  z.string(),
  z.record(z.string(), z.unknown()).transform(value => JSON.stringify(value)),
]);

const toolCallSchema = z
  .object({ function: z.object({ name: z.string(), arguments: toolArgumentsSchema }) })
  .transform(call => `${call.function.name}(${call.function.arguments})`);

// LM Studio sends `reasoning` and Ollama `thinking`. Other tools use these keys for settings.
const reasoningAliasSchema = z.string().nullish().catch(null);

export const pushedMessageSchema = z
  .object({
    role: looseRoleSchema,
    content: contentSchema.nullish(),
    kind: messageKindSchema.nullish(),
    model: conversationInputSchema.shape.model,
    createdAt: timeSchema,
    reasoning_content: z.string().nullish(),
    reasoning: reasoningAliasSchema,
    thinking: reasoningAliasSchema,
    tool_calls: z.array(z.unknown()).max(1000).pipe(z.array(toolCallSchema)).nullish(),
  })
  .refine(message => message.content != null || message.tool_calls?.length, {
    path: ['content'],
    error: CONTENT_ADVICE,
  })
  .transform(({ role, content, kind, model, createdAt, ...extras }): MessageInput[] => {
    const reasoning = extras.reasoning_content || extras.reasoning || extras.thinking;
    // `toCopy` drops the blank ones.
    return [
      { role, kind: 'reasoning', content: reasoning ?? '', model, createdAt },
      { role, kind: kind ?? 'text', content: content ?? '', model, createdAt },
      { role: 'tool', content: extras.tool_calls?.join('\n') ?? '', createdAt },
    ];
  });

/** Everything but the messages, which are checked one by one. */
export const pushedDetailsSchema = conversationInputSchema
  .pick({ title: true, model: true })
  .extend({
    externalId: z
      .union([z.string().max(LIMITS.externalIdCharacters), z.int()], 'The id must be a string.')
      .transform(String)
      .nullish(),
    createdAt: timeSchema,
    updatedAt: timeSchema,
  });
