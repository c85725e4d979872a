import { expect, it } from 'vitest';
import {
  buildChatGptRecord,
  conversationsOf,
  looseFile,
  outcomesOf,
  partsOf,
  refusalOf,
  zipFile,
  type TestFile,
} from '../../__tests__/support/read';
import { assistant } from './support/messages';

const record = (id: string, turns = ['Ask', 'Answer']) =>
  buildChatGptRecord({ id, title: id, createdAt: '2026-03-01T10:00:00Z', turns });
const idsIn = async (file: TestFile) =>
  (await conversationsOf('chatgpt', file)).map(conversation => conversation.externalId);

it('reads a loose list, a wrapped list and a lone conversation', async () => {
  for (const content of [[record('a')], { conversations: [record('a')] }, record('a')]) {
    expect(await idsIn(looseFile('conversations (1).json', content))).toEqual(['a']);
  }
});

it('reads every shard of a re-zipped folder, and none of the look-alikes', async () => {
  const zip = await zipFile('export.zip', {
    '__MACOSX/export/._conversations-000.json': '\0\x05\x16\x07',
    'export/conversations-002.json': [record('c')],
    'export\\conversations-001.json': [record('a'), record('b')],
    'export/conversations-000.json': [],
    'export/shared_conversations.json': [record('shared')],
    'export/sectioned_conversations.json': [record('sectioned')],
  });
  expect(await idsIn(zip)).toEqual(['a', 'b', 'c']);
});

it.each([0, 6])("opens the privacy portal's inner zips, at compression level %i", async level => {
  const inner = async (id: string) =>
    (await zipFile('', { 'conversations.json': [record(id)] })).buffer;
  const entries = {
    'User Online Activity/Conversations__f00-chatgpt-0001-part-0001.zip': await inner('a'),
    'User Online Activity/Conversations_f00-chatgpt-0002.zip': await inner('b'),
    'User Online Activity/Files__f00-files-0001.zip': await inner('an upload'),
  };
  expect(await idsIn(await zipFile('portal.zip', entries, { level }))).toEqual(['a', 'b']);
});

it('warns when the manifest lists a shard that is absent', async () => {
  const files = ['conversations-000.json', 'conversations-001.json'];
  const half = {
    'export_manifest.json': { logical_files: { 'conversations.json': { files } } },
    'conversations-000.json': [record('a')],
  };
  const [partial] = await partsOf('chatgpt', await zipFile('a.zip', half));
  expect(partial!.warning).toContain("lacks 1 of the export's 2 conversation files");
  const [whole] = await partsOf('chatgpt', await zipFile('a.zip', { ...half, [files[1]!]: [] }));
  expect(whole!.warning).toBeUndefined();
});

it('puts research reports back in their chat, and warns of a missing one', async () => {
  const row = (file_id: string, library_artifact_type = 'deep_research_report') => ({
    file_id,
    library_artifact_type,
    origination_thread_id: 'a',
  });
  const report = (text: string, create_time?: string) => ({
    widget_state: { report_message: assistant(text, { create_time }) },
  });
  const zip = await zipFile('export.zip', {
    'conversations.json': [
      record('a', ['Research', 'Started', 'More', 'Started again']),
      record('b'),
    ],
    'library_files.json': [row('file_1'), row('file_2'), row('file_3', 'image'), row('file_4')],
    'file_1.dat': report('Undated report'),
    'file_2.dat': report('First report', '2026-03-01T10:01:30Z'),
    'file_3.dat': report('No report'),
  });
  const [a, b] = await conversationsOf('chatgpt', zip);
  expect(a!.messages.map(message => message.content)).toEqual([
    'Research',
    'Started',
    'First report',
    'More',
    'Started again',
    'Undated report',
  ]);
  expect(b!.messages).toHaveLength(2);
  expect((await partsOf('chatgpt', zip))[0]!.warning).toContain('research reports are missing');
});

it('counts an empty object in a shard as blank', async () => {
  const outcomes = await outcomesOf('chatgpt', looseFile('conversations.json', [{}, record('a')]));
  expect(outcomes.map(outcome => outcome.type)).toEqual(['blank', 'conversation']);
});

it('identifies a DeepSeek export, which has the same file name and tree', async () => {
  const mapping = { root: { message: null }, 1: { parent: 'root', message: { fragments: [] } } };
  const zip = await zipFile('export.zip', { 'conversations.json': [{ id: 'a', mapping }] });
  expect((await refusalOf('chatgpt', zip)).advice).toContain('DeepSeek');
});

it("asks for the zip when given the export's chat.html", async () => {
  const { advice } = await refusalOf('chatgpt', looseFile('chat.html', '<html>'));
  expect(advice).toContain('Pick the .zip that it came in');
});

it('asks for the zip of conversations when given the zip of uploads', async () => {
  const { advice } = await refusalOf('chatgpt', await zipFile('files.zip', { 'file_1.dat': 'a' }));
  expect(advice).toContain('Pick the .zip that has the conversations');
});
