import { expect, it, vi } from 'vitest';
import type { ExportFile } from '../..';
import {
  buildChatGptTree,
  conversationsOf,
  fileInPieces,
  outcomesOf,
} from '../../__tests__/support/read';
import { user } from './support/messages';

const MB = 1024 * 1024;
const PASTE = { id: 'file_1', name: 'Pasted text.txt', is_big_paste: true };
const PROMPT = { role: 'user', content: 'Sum up\n\n[File: Pasted text.txt]' };

const createEntry = (path: string, text: string, overrides: Partial<ExportFile> = {}) => ({
  ...fileInPieces(path, text, [65_536]),
  ...overrides,
});

/** An export with one conversation for each of `attachments`. */
function createExport(attachments: object[], ...entries: ExportFile[]) {
  const records = attachments.map(attachment =>
    buildChatGptTree([user('Sum up', { metadata: { attachments: [attachment] } })])
  );
  const shard = createEntry('conversations.json', JSON.stringify(records));
  return createEntry('export.zip', 'PK\x03\x04', { listZip: async () => [shard, ...entries] });
}

it('adds the text of a long paste after its prompt', async () => {
  const zip = createExport([PASTE], createEntry('file_1.dat', 'Feldspar 40%'));
  const [conversation] = await conversationsOf('chatgpt', zip);
  expect(conversation!.messages).toEqual([
    PROMPT,
    { role: 'user', kind: 'attachment', content: 'Pasted text.txt\n\nFeldspar 40%' },
  ]);
});

it("keeps only the paste's name if the export lacks its file", async () => {
  const [conversation] = await conversationsOf('chatgpt', createExport([PASTE]));
  expect(conversation!.messages).toEqual([PROMPT]);
});

it("doesn't read an upload that isn't a paste", async () => {
  const readText = vi.fn();
  const upload = { id: 'file_1', name: 'pot.jpg' };
  await outcomesOf('chatgpt', createExport([upload], createEntry('file_1.dat', '', { readText })));
  expect(readText).not.toHaveBeenCalled();
});

it.each([
  ['is longer than its declared size', 1, 'damaged'],
  ['exceeds the limit for one conversation', 33 * MB, '32 MB'],
])('fails only the conversation whose paste %s', async (_, size, expectedReason) => {
  const zip = createExport([PASTE, { name: 'a.pdf' }], createEntry('file_1.dat', 'Text', { size }));
  expect(await outcomesOf('chatgpt', zip)).toMatchObject([
    { type: 'failed', reason: expect.stringContaining(expectedReason) },
    { type: 'conversation' },
  ]);
});

it('stops when the pastes together unpack to more than 2 GB', async () => {
  const paste = createEntry('file_1.dat', 'Text', { size: 32 * MB });
  const zip = createExport(Array(65).fill(PASTE), paste);
  await expect(outcomesOf('chatgpt', zip)).rejects.toThrow('2 GB');
});
