import { hashConversation, type ContentHash, type ConversationInput } from '@aforesaid/contract';
import type { ExportPart, ReadOutcome } from '@aforesaid/importers';

interface OmitOptions {
  listStoredHashes(): Promise<ContentHash[]>;
  /** Called with 1 for each omitted conversation, and with -1 if it is yielded after all. */
  onOmittedCountChange(delta: 1 | -1): void;
}

async function fetchHashesById(options: OmitOptions): Promise<Map<string, string>> {
  const hashes = await options.listStoredHashes();
  return new Map(hashes.map(({ externalId, contentHash }) => [externalId, contentHash]));
}

/**
 * The user may delete an earlier import while this one runs. This reads `part` again for the
 * omitted conversations that are no longer stored.
 */
async function* readDeleted(
  part: ExportPart,
  omittedIdsByIndex: Map<number, string>,
  options: OmitOptions
): AsyncGenerator<ReadOutcome> {
  const hashesById = await fetchHashesById(options);
  const isDeleted = (id: string | undefined): boolean => id !== undefined && !hashesById.has(id);
  if (![...omittedIdsByIndex.values()].some(isDeleted)) return;

  let index = 0;
  for await (const outcome of part.read()) {
    if (!isDeleted(omittedIdsByIndex.get(index++))) continue;
    options.onOmittedCountChange(-1);
    yield outcome;
  }
}

/**
 * Reads `part` without the conversations that the server would skip as unchanged. A newer export
 * is mostly such conversations, and uploading is a phone's slowest step.
 */
export async function* omitUnchanged(
  part: ExportPart,
  options: OmitOptions
): AsyncGenerator<ReadOutcome> {
  const hashesById = await fetchHashesById(options);
  const isUnchanged = (conversation: ConversationInput): boolean =>
    hashesById.has(conversation.externalId) &&
    hashesById.get(conversation.externalId) === hashConversation(conversation);

  const omittedIdsByIndex = new Map<number, string>();
  let index = 0;
  for await (const outcome of part.read()) {
    if (outcome.type !== 'conversation') {
      yield outcome;
    } else if (isUnchanged(outcome.conversation)) {
      omittedIdsByIndex.set(index, outcome.conversation.externalId);
      options.onOmittedCountChange(1);
    } else {
      // This upload outdates the stored hash for any later record with the same id.
      hashesById.delete(outcome.conversation.externalId);
      yield outcome;
    }
    index++;
  }
  if (omittedIdsByIndex.size > 0) yield* readDeleted(part, omittedIdsByIndex, options);
}
