import { ApiError, LIMITS, type PushProblem } from '@aforesaid/contract';
import { z } from 'zod';
import { toCopy, type Copy } from '../conversations/copy';
import { hashMessages } from '../conversations/hash';
import { pushedDetailsSchema, pushedMessageSchema } from './push-schemas';

// Keeps a refusal from growing far larger than its request.
const PROBLEMS_LISTED = 10_000;

const messageListSchema = z.object({
  messages: z.array(z.unknown(), 'A conversation needs a list of messages.'),
});

export function createPushError(problems: PushProblem[]): ApiError {
  const [first] = problems;
  const others = problems.length > 1 ? ' The details list the other problems.' : '';
  const message = `Nothing was stored. ${first?.path}: ${first?.reason}${others}`;
  return new ApiError(422, 'invalid_request', message, problems);
}

function listBlankMessages(conversation: number, messageCount: number): PushProblem[] {
  return Array.from({ length: messageCount }, (_, message) => ({
    conversation,
    message,
    path: `conversations[${conversation}].messages[${message}].content`,
    reason: 'Every message is blank. At least one needs content.',
  }));
}

/** Validates and normalizes a push. Throws one ApiError that lists every invalid index. */
export function readPush(conversations: unknown[]): Copy[] {
  if (conversations.length > LIMITS.pushConversations) {
    const message = `Push ${LIMITS.pushConversations} conversations at a time, or fewer.`;
    throw new ApiError(413, 'too_large', message);
  }

  const problems: PushProblem[] = [];
  const copies = conversations.map((value, conversation) => {
    const check = <T>(schema: z.ZodType<T>, item: unknown, message?: number): T | undefined => {
      if (problems.length >= PROBLEMS_LISTED) return undefined;
      const { data, error } = schema.safeParse(item);
      for (const issue of error?.issues ?? []) {
        const within = message === undefined ? [] : ['messages', message];
        const path = z.core.toDotPath(['conversations', conversation, ...within, ...issue.path]);
        if (path === problems.at(-1)?.path) continue;
        problems.push({ conversation, message: message ?? null, path, reason: issue.message });
      }
      return data;
    };

    const earlierProblemCount = problems.length;
    const details = check(pushedDetailsSchema, value);
    const items = check(messageListSchema, value)?.messages ?? [];
    const messages = items.flatMap((item, index) => check(pushedMessageSchema, item, index) ?? []);
    const copy = toCopy({ ...details, externalId: details?.externalId ?? '', messages });
    if (copy.messages.length === 0 && problems.length === earlierProblemCount) {
      const listedCount = Math.min(items.length, PROBLEMS_LISTED - problems.length);
      problems.push(...listBlankMessages(conversation, listedCount));
    }
    if (copy.externalId.trim()) return copy;
    return { ...copy, externalId: `sha256:${hashMessages(copy.messages)}` };
  });

  if (problems.length > 0) throw createPushError(problems);
  return copies;
}
