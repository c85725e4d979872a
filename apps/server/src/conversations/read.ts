import type { Conversation, Source } from '@aforesaid/contract';
import type { Transaction } from '../db/database';
import type { Archived } from './archived';
import type { CleanMessage } from './copy';

/** An archived conversation and where it is filed. */
export interface Stored extends Archived {
  id: string;
  source: Source;
  importId: string;
}

interface ConversationRow extends Omit<Stored, 'createdAt' | 'updatedAt' | 'messages'> {
  createdAt: Date;
  updatedAt: Date;
}

interface MessageRow extends Omit<CleanMessage, 'createdAt'> {
  conversationId: string;
  createdAt: Date | null;
}

/** Whole conversations, by source and then oldest first. Ids that name none are left out. */
export async function readConversations(tx: Transaction, ids: string[]): Promise<Stored[]> {
  if (ids.length === 0) return [];
  const [conversations, messages] = await Promise.all([
    tx.query<ConversationRow>(
      `SELECT id, source, import_id AS "importId", external_id AS "externalId", title, model,
              created_at AS "createdAt", updated_at AS "updatedAt",
              is_updated_at_stated AS "isUpdatedAtStated"
       FROM conversations WHERE id = ANY ($1) ORDER BY source, created_at, id`,
      [ids]
    ),
    tx.query<MessageRow>(
      `SELECT conversation_id AS "conversationId", role, kind, content, model,
              created_at AS "createdAt"
       FROM messages WHERE conversation_id = ANY ($1) ORDER BY conversation_id, ordinal`,
      [ids]
    ),
  ]);

  const byId = new Map<string, Stored>();
  for (const { createdAt, updatedAt, ...row } of conversations.rows) {
    const times = { createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString() };
    byId.set(row.id, { ...row, ...times, messages: [] });
  }
  // No object spread: V8 would allocate a hidden class per message, which inflates a download.
  for (const { conversationId, role, kind, content, model, createdAt } of messages.rows) {
    const message = { role, kind, content, model, createdAt: createdAt?.toISOString() ?? null };
    byId.get(conversationId)?.messages.push(message);
  }
  return [...byId.values()];
}

export function toConversation(stored: Stored): Conversation {
  const { isUpdatedAtStated, messages, ...details } = stored;
  return {
    ...details,
    messageCount: messages.length,
    messages: messages.map((message, ordinal) => ({ ordinal, ...message })),
  };
}
