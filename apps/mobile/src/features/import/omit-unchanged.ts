import { hashConversation, type ContentHash, type ConversationInput } from '@aforesaid/contract';
import type { ReadOutcome } from '@aforesaid/importers';

/**
 * Omits the conversations that the server would skip as unchanged, and calls `onOmit` for each.
 * A newer export is mostly such conversations, and uploading is a phone's slowest step.
 */
export async function* omitUnchanged(
  outcomes: AsyncIterable<ReadOutcome>,
  storedHashes: ContentHash[],
  onOmit: () => void
): AsyncGenerator<ReadOutcome> {
  const hashById = new Map(storedHashes.map(stored => [stored.externalId, stored.contentHash]));

  function checkUnchanged(conversation: ConversationInput): boolean {
    const storedHash = hashById.get(conversation.externalId);
    if (storedHash && storedHash === hashConversation(conversation)) return true;
    // This upload outdates the stored hash for any later record with the same id.
    hashById.delete(conversation.externalId);
    return false;
  }

  for await (const outcome of outcomes) {
    if (outcome.type === 'conversation' && checkUnchanged(outcome.conversation)) onOmit();
    else yield outcome;
  }
}
