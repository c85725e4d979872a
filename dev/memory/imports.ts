import {
  hashConversation,
  type ArchiveApi,
  type ImportRecord,
  type StoreOutcome,
} from '@aforesaid/contract';
import type { Copy } from '@aforesaid/server/conversations/copy';
import { planChanges } from '@aforesaid/server/conversations/plan';
import {
  afterBatch,
  afterUpdate,
  NO_PROGRESS,
  toImportRecord,
} from '@aforesaid/server/imports/progress';
import { batchSchema, readBatch, toBatchResult } from '@aforesaid/server/imports/read-batch';
import {
  checked,
  find,
  type MemoryArchive,
  type MemoryConversation,
  type MemoryImport,
} from './memory-archive';

type ImportCalls = Pick<
  ArchiveApi,
  | 'listImports'
  | 'createImport'
  | 'listContentHashes'
  | 'uploadBatch'
  | 'updateImport'
  | 'deleteImport'
>;

function storeCopies(archive: MemoryArchive, copies: Copy[], into: MemoryImport): StoreOutcome[] {
  const { conversations, imports } = archive;
  const { source } = into;
  const stored = [...conversations.values()].filter(conversation => conversation.source === source);
  const held = new Map(stored.map(conversation => [conversation.externalId, conversation]));

  const plan = planChanges(stored, copies, { source, now: new Date().toISOString() });
  for (const { conversation, cause, firstKnownAs } of plan.writes) {
    const id = held.get(conversation.externalId)?.id ?? crypto.randomUUID();
    const importId = held.get(firstKnownAs)?.importId ?? into.id;
    const written = { ...conversation, id, source, importId, contentHash: hashConversation(cause) };
    conversations.set(id, written);
    held.set(written.externalId, written);
  }
  for (const { externalId } of copies) {
    const met = held.get(externalId);
    if (met && imports.get(met.importId)?.progress.status === 'failed') met.importId = into.id;
  }
  for (const { id, externalId } of stored) {
    if (plan.removals.includes(externalId)) conversations.delete(id);
  }
  return copies.map(copy => plan.outcomes.get(copy) ?? 'skipped');
}

export function importCalls(archive: MemoryArchive): ImportCalls {
  const { conversations, imports } = archive;
  const broughtBy = (id: string): MemoryConversation[] =>
    [...conversations.values()].filter(({ importId }) => importId === id);
  const toRecord = ({ progress, answers, ...details }: MemoryImport): ImportRecord =>
    toImportRecord({
      ...details,
      ...progress,
      apiKeyId: null,
      conversationCount: broughtBy(details.id).length,
    });

  return {
    listImports: async () => [...imports.values()].map(toRecord).reverse(),

    async createImport(newImport) {
      const started = imports.get(newImport.id) ?? {
        ...newImport,
        createdAt: new Date().toISOString(),
        progress: NO_PROGRESS,
        answers: new Map(),
      };
      imports.set(started.id, started);
      return toRecord(started);
    },

    async listContentHashes(source) {
      return [...imports.values()]
        .filter(entry => entry.source === source && entry.progress.status === 'done')
        .flatMap(({ id }) => broughtBy(id))
        .map(({ externalId, contentHash }) => ({ externalId, contentHash }));
    },

    async uploadBatch(id, { batchId, conversationsJson }) {
      const body = { batchId, conversations: JSON.parse(conversationsJson) };
      const { conversations: inputs } = checked(batchSchema, body, 422);
      const target = find(imports, id, 'import');
      const previousResult = target.answers.get(batchId);
      if (previousResult) return previousResult;
      const batch = readBatch(inputs);
      const copies = batch.accepted.map(({ copy }) => copy);
      const result = toBatchResult(batch, storeCopies(archive, copies, target));
      target.answers.set(batchId, result);
      target.progress = afterBatch(target.progress, result.counts);
      return result;
    },

    async updateImport(id, update) {
      const updated = find(imports, id, 'import');
      updated.progress = afterUpdate(updated.progress, update);
      return toRecord(updated);
    },

    async deleteImport(id) {
      imports.delete(find(imports, id, 'import').id);
      for (const conversation of broughtBy(id)) conversations.delete(conversation.id);
    },
  };
}
