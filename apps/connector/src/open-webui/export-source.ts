import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import {
  ExportRefusal,
  planImport,
  splitJson,
  type ExportFile,
  type ExportOwner,
  type ExportPart,
  type ReadOutcome,
} from '@aforesaid/importers';
import type { ChatSource } from '../chat-source';
import { ConnectorError, Outage, unlessMissing } from '../errors';
import { counted } from '../terminal';

const WATCH_SECONDS = 3;

function jsonFile(path: string, size: number): ExportFile {
  return {
    path,
    size,
    storedSize: size,
    readText: () => createReadStream(path, 'utf8'),
    listZip: () =>
      Promise.reject(new ExportRefusal('This is a zip', 'Give the .json file inside it.')),
  };
}

function describeOwner({ id, part, sampleTitles }: ExportOwner): string {
  const titles = sampleTitles.map(title => `“${title}”`).join(', ');
  return `  --user ${id}  ${counted(part.total, 'chat')}, such as ${titles}`;
}

async function holdsChatsOf(file: ExportFile, userId: string): Promise<boolean> {
  for await (const element of splitJson(file.readText())) {
    if (element.parseOutline().user_id === userId) return true;
  }
  return false;
}

async function chooseParts(file: ExportFile, userId: string | undefined): Promise<ExportPart[]> {
  const plan = await planImport('open-webui', file);
  if (plan.type === 'ready') {
    if (userId === undefined || (await holdsChatsOf(file, userId))) return plan.parts;
    throw new ConnectorError(`This export holds no chats of user ${userId}.`);
  }
  const owner = plan.owners.find(({ id }) => id === userId);
  if (owner) return [owner.part];
  throw new ConnectorError(
    `This export holds the chats of ${counted(plan.owners.length, 'user')}. Choose one:`,
    plan.owners.map(describeOwner)
  );
}

export function exportSource(path: string, userId: string | undefined): ChatSource {
  let settled = '';
  let stamp = '';

  async function* read(): AsyncGenerator<ReadOutcome> {
    // A file that was whole at the last look is probably being replaced by a newer export.
    const Fault = settled ? Outage : ConnectorError;
    const stats = await unlessMissing(stat(path));
    if (!stats?.isFile()) throw new Fault(`There is no file at ${path}.`);
    stamp = `${stats.size} ${stats.mtimeMs}`;
    if (stamp === settled) return;
    try {
      const file = jsonFile(path, stats.size);
      for (const part of await chooseParts(file, userId)) yield* part.read();
    } catch (error) {
      if (!(error instanceof ExportRefusal)) throw error;
      throw new Fault(`${error.message}. ${error.advice ?? ''}`.trim());
    }
  }

  return { place: path, watchSeconds: WATCH_SECONDS, read, settle: () => (settled = stamp) };
}
