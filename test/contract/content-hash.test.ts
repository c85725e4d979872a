import { hashConversation } from '@aforesaid/contract';
import { readBatch } from '@aforesaid/server/imports/read-batch';
import { expect, it } from 'vitest';
import { conversationsOf } from '../../packages/importers/src/__tests__/support/read';
import {
  createSampleFile,
  SAMPLE_EXPORTS,
} from '../../packages/importers/src/__tests__/support/sample-exports';

// If the server's normalization changed a hash, every re-import would upload that conversation.
it.each(SAMPLE_EXPORTS)('$name has the same hashes in the app and the server', async sample => {
  const conversations = await conversationsOf(sample.importerId, createSampleFile(sample));
  const serverHashes = readBatch(conversations).accepted.map(({ copy }) => hashConversation(copy));
  expect(serverHashes).toEqual(conversations.map(hashConversation));
});
