import type { ArchiveApi, ConversationInput, Source } from '@aforesaid/contract';
import { IMPORT_BATCHES, inBatches } from '@aforesaid/importers';
import type { Reply, Requester } from '../apps/server/src/__tests__/support/http';

export interface ReadyImport {
  source: Source;
  fileName?: string;
  conversations: ConversationInput[];
}

export type ImportCalls = Pick<ArchiveApi, 'createImport' | 'uploadBatch' | 'updateImport'>;

export function importCallsOver(request: Requester): ImportCalls {
  async function call(method: string, path: string, body: unknown): Promise<Reply['body']> {
    const reply = await request(method, path, body);
    if (reply.status >= 400) throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
  return {
    createImport: newImport => call('POST', '/imports', newImport),
    uploadBatch: (id, { batchId, conversationsJson }) =>
      call('POST', `/imports/${id}/batches`, {
        batchId,
        conversations: JSON.parse(conversationsJson),
      }),
    updateImport: (id, update) => call('PATCH', `/imports/${id}`, update),
  };
}

async function uploadImport(api: ImportCalls, ready: ReadyImport): Promise<void> {
  const { source, fileName = `${source}-export.zip`, conversations } = ready;
  const { id } = await api.createImport({ id: crypto.randomUUID(), source, fileName });

  const outcomes = conversations.map(conversation => ({
    type: 'conversation' as const,
    conversation,
  }));
  for await (const step of inBatches(outcomes, IMPORT_BATCHES)) {
    if (step.type !== 'batch')
      throw new Error(`${fileName} holds a conversation too large to send.`);
    const batch = { batchId: crypto.randomUUID(), conversationsJson: step.conversationsJson };
    const [failure] = (await api.uploadBatch(id, batch)).failures;
    if (failure) throw new Error(`A conversation of ${fileName} was refused: ${failure.reason}`);
  }
  await api.updateImport(id, { status: 'done', tally: { read: conversations.length, skipped: 0 } });
}

/** Fills an archive through the same calls as the Import screen. */
export async function uploadImports(api: ImportCalls, imports: ReadyImport[]): Promise<void> {
  for (const ready of imports) await uploadImport(api, ready);
}
