import { expect, it } from 'vitest';
import { planImport } from '../..';
import {
  buildClaudeRecord,
  looseFile,
  readPart,
  refusalOf,
  toExportFile,
  zipFile,
} from '../../__tests__/support/read';

const chatOf = (owner: string, day: number) =>
  buildClaudeRecord({
    owner,
    title: `${owner} ${day}`,
    createdAt: `2026-03-0${day}`,
    turns: ['Q', 'A'],
  });
const plan = (records: unknown[]) =>
  planImport('claude', toExportFile(looseFile('team.json', records)));

it("asks whose chats to import from a team's export, and reads only theirs", async () => {
  const records = [chatOf('bo', 1), ...[2, 5, 3, 4].map(day => chatOf('al', day)), 'broken'];
  const { type, owners } = await plan(records);
  expect(type).toBe('choose-owner');
  expect(owners).toMatchObject([
    { id: 'al', sampleTitles: ['al 5', 'al 4', 'al 3'], part: { total: 5 } },
    { id: 'bo', sampleTitles: ['bo 1'], part: { total: 2 } },
  ]);
  expect(await readPart(owners[1].part)).toMatchObject([
    { conversation: { title: 'bo 1' } },
    { type: 'failed' },
  ]);
});

it('applies the limit on conversations to each person, not to the team', async () => {
  const records = Array.from({ length: 20_002 }, (_, index) => ({
    account: { uuid: `person ${index % 2}` },
    chat_messages: [],
  }));
  expect((await plan(records)).owners.map(owner => owner.part.total)).toEqual([10_001, 10_001]);
});

it('points from the manifest to the zip of conversations, without quoting its links', async () => {
  const data_files = [{ category: 'conversations', export_url: 'https://claude.example/secret' }];
  const { advice } = await refusalOf('claude', looseFile('manifest.json', { data_files }));
  expect(advice).toContain('conversations-000.zip');
  expect(advice).not.toContain('secret');
});

it.each([
  'users.json',
  'projects/1.json',
  'memories/1.json',
  'design_chats/1.json',
  'artifacts/1/artifact.json',
])('points there too from the zip that holds %s', async path => {
  const { advice } = await refusalOf('claude', await zipFile('other-000.zip', { [path]: {} }));
  expect(advice).toContain('Pick conversations-000.zip');
});
