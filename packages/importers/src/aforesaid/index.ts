import {
  ARCHIVE_MANIFEST,
  ARCHIVE_VERSION,
  archiveHeaderSchema,
  archiveManifestSchema,
  conversationInputSchema,
  type ArchiveManifest,
  type ArchivePart,
} from '@aforesaid/contract';
import {
  baseName,
  checkSize,
  DAMAGED,
  DamagedExport,
  planPart,
  readObject,
  type Fields,
  type Importer,
  type OpenedExport,
} from '../core';
import type { ExportFile } from '../export-file';
import { ExportRefusal, type ExportPart, type ExportPlan, type ReadOutcome } from '../export-plan';

const INCOMPLETE = "Its contents don't match its own list of them. Download it again.";

async function locate({ files }: OpenedExport): Promise<ExportFile[]> {
  const manifests: ExportFile[] = [];
  for (const file of files.filter(({ path }) => baseName(path) === ARCHIVE_MANIFEST)) {
    if (archiveHeaderSchema.safeParse(await readObject(file)).success) manifests.push(file);
  }
  return manifests;
}

async function readManifest(file: ExportFile): Promise<ArchiveManifest> {
  const fields = await readObject(file);
  if (typeof fields.version === 'number' && fields.version > ARCHIVE_VERSION) {
    throw new ExportRefusal(
      'This archive was made by a newer Aforesaid',
      'Update the app and its server, then restore it.'
    );
  }
  const manifest = archiveManifestSchema.safeParse(fields);
  if (!manifest.success) throw new DamagedExport(DAMAGED);
  return manifest.data;
}

/** Nothing is trimmed, dropped or filled in: what was stored comes back to the character. */
function restoreConversation(record: Fields): ReadOutcome | undefined {
  const { data } = conversationInputSchema.safeParse(record);
  return data && { type: 'conversation', conversation: data };
}

/** Each part is one import, so the limits apply to it alone. */
async function planArchivePart(listed: ArchivePart, file: ExportFile): Promise<ExportPart> {
  checkSize([file]);
  const part = await planPart([file], { source: listed.source, convert: restoreConversation });
  if (part.total !== listed.conversations) throw new DamagedExport(INCOMPLETE);
  return part;
}

async function plan(manifests: ExportFile[], { files }: OpenedExport): Promise<ExportPlan> {
  const unread = new Map(files.map(file => [file.path, file]));
  const parts: ExportPart[] = [];
  for (const manifest of manifests) {
    const folder = manifest.path.slice(0, -ARCHIVE_MANIFEST.length);
    for (const listed of (await readManifest(manifest)).parts) {
      const file = unread.get(folder + listed.path);
      if (!file) throw new DamagedExport(INCOMPLETE);
      unread.delete(file.path);
      parts.push(await planArchivePart(listed, file));
    }
  }
  if (parts.length === 0) throw new ExportRefusal('This archive holds no conversations');
  return { type: 'ready', parts };
}

export const aforesaidImporter: Importer = {
  exportName: 'an Aforesaid archive',
  whereToImport: 'Use "Restore an Aforesaid archive".',
  unlimited: true,
  locate: opened => (opened.isZip ? locate(opened) : Promise.resolve([])),
  advise: () => Promise.resolve('Pick the whole .zip that "Download my archive" gave you.'),
  plan,
};
