import { asFields, asId, asText, locateConversationsJson, planRecords, toMillis } from '../core';
import type { Fields, Importer, Ownership } from '../core';
import { advise } from './advice';
import { isClaudeRecord, readConversation } from './conversation';

function ownership(outline: Fields): Ownership {
  return {
    ownerId: asId(asFields(outline.account).uuid),
    title: asText(outline.name),
    time: toMillis(outline.updated_at),
  };
}

export const claudeImporter: Importer = {
  exportName: 'a Claude export',
  whereToImport: 'Use the Claude card in the Import tab.',
  locate: opened => locateConversationsJson(opened, isClaudeRecord),
  advise,
  plan: files => planRecords(files, { source: 'claude', convert: readConversation, ownership }),
};
