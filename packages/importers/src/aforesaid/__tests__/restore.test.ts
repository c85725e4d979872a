import { ARCHIVE_FORMAT, ARCHIVE_MANIFEST, ARCHIVE_VERSION } from '@aforesaid/contract';
import { expect, it } from 'vitest';
import {
  conversationsOf,
  looseFile,
  outcomesOf,
  partsOf,
  refusalOf,
  zipFile,
} from '../../__tests__/support/read';

const chat = { externalId: 'a', messages: [{ role: 'user', content: 'Hi' }] };

function archive(parts: [source: string, conversations: object[]][], version = ARCHIVE_VERSION) {
  const listed = parts.map(([source, { length }], index) => ({
    path: `data/${index}.jsonl`,
    source,
    conversations: length,
  }));
  const files = parts.map(([, conversations], index) => [
    `data/${index}.jsonl`,
    conversations.map(each => `${JSON.stringify(each)}\n`).join(''),
  ]);
  const manifest = {
    format: ARCHIVE_FORMAT,
    version,
    exportedAt: '2026-03-01T00:00:00Z',
    parts: listed,
  };
  return { [ARCHIVE_MANIFEST]: manifest, ...Object.fromEntries(files) };
}
const zipped = (entries: Record<string, unknown>) => zipFile('archive.zip', entries);

it('restores every field to the character, also from a re-zipped folder', async () => {
  const conversation = {
    externalId: ' spaced id ',
    title: '  Two  spaces ',
    model: 'auto',
    createdAt: '2026-03-01T10:00:00.001Z',
    updatedAt: '2025-03-01T10:00:00.999Z',
    messages: [
      { role: 'system', content: '\n  indented\r\n\u2028 ' },
      { role: 'assistant', kind: 'reasoning', content: '\ue200cite\ue201 【1†x】', model: 'o3' },
      { role: 'tool', content: '{"conversations":[', createdAt: '2026-03-01T10:00:00.000Z' },
    ],
  };
  const entries = Object.entries(archive([['chatgpt', [conversation]]]));
  const inFolder = Object.fromEntries(
    entries.map(([path, content]) => [`my archive/${path}`, content])
  );
  expect(await conversationsOf('aforesaid', await zipped(inFolder))).toStrictEqual([conversation]);
});

it('makes one import of each part, so the whole may pass the limits of one', async () => {
  const zip = await zipped(
    archive([
      ['local', Array(20_000).fill(chat)],
      ['local', [chat]],
      ['claude', [chat, chat]],
    ])
  );
  expect(await partsOf('aforesaid', zip)).toMatchObject([
    { source: 'local', total: 20_000 },
    { source: 'local', total: 1 },
    { source: 'claude', total: 2 },
  ]);
});

it('fails a line that is no conversation, and restores the rest', async () => {
  const zip = await zipped(archive([['claude', [{ title: 'Edited', messages: 3 }, chat]]]));
  expect(await outcomesOf('aforesaid', zip)).toMatchObject([
    { type: 'failed', title: 'Edited' },
    { conversation: chat },
  ]);
});

it('refuses an archive that has lost a part or a line', async () => {
  const { 'data/0.jsonl': lines, ...withoutPart } = archive([['claude', [chat, chat]]]);
  for (const entries of [withoutPart, { ...withoutPart, 'data/0.jsonl': lines.split('\n')[0] }]) {
    expect((await refusalOf('aforesaid', await zipped(entries))).advice).toContain("don't match");
  }
});

it('refuses a manifest whose list of parts is invalid', async () => {
  const manifest = { format: ARCHIVE_FORMAT, version: ARCHIVE_VERSION, parts: 7 };
  const { advice } = await refusalOf('aforesaid', await zipped({ [ARCHIVE_MANIFEST]: manifest }));
  expect(advice).toContain('damaged');
});

it('explains a newer archive, an empty one, a loose part and the wrong card', async () => {
  const newer = await zipped(archive([], ARCHIVE_VERSION + 1));
  expect((await refusalOf('aforesaid', newer)).message).toContain('newer Aforesaid');
  expect((await refusalOf('aforesaid', await zipped(archive([])))).message).toContain(
    'no conversations'
  );
  expect((await refusalOf('aforesaid', looseFile('claude-001.jsonl', chat))).advice).toContain(
    'whole .zip'
  );
  expect((await refusalOf('chatgpt', newer)).advice).toContain('Restore an Aforesaid archive');
});
