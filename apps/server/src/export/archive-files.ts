import {
  ARCHIVE_FORMAT,
  ARCHIVE_MANIFEST,
  ARCHIVE_VERSION,
  archivePartPath,
  LIMITS,
  safeFileName,
  SOURCE_LABELS,
  toTranscript,
  type ArchiveManifest,
  type ArchivePart,
  type Source,
} from '@aforesaid/contract';
import { toArchiveLine, type Archived } from '../conversations/archived';

export interface ArchiveFile {
  path: string;
  modifiedAt: Date;
  /** Pieces must be read to their end before the next file is asked for. */
  content: string | AsyncIterable<string>;
}

type Conversations = AsyncIterable<Archived & { source: Source }>;
type PartLimits = Record<'importConversations' | 'importStoredBytes', number>;

interface Line {
  source: Source;
  text: string;
  bytes: number;
}

export function archiveFileName(now: Date): string {
  return `aforesaid-${now.toISOString().slice(0, 10)}.zip`;
}

async function* toLines(conversations: Conversations): AsyncGenerator<Line, undefined> {
  for await (const conversation of conversations) {
    const text = toArchiveLine(conversation);
    // Not Buffer.byteLength: this module also runs in a browser.
    yield { source: conversation.source, text, bytes: new TextEncoder().encode(text).length };
  }
}

/** Yields the JSON Lines files, and returns their entries for the manifest. */
async function* dataFiles(
  conversations: Conversations,
  now: Date,
  limits: PartLimits
): AsyncGenerator<ArchiveFile, ArchivePart[]> {
  const lines = toLines(conversations);
  let line = (await lines.next()).value;

  async function* fill(part: ArchivePart): AsyncGenerator<string> {
    let bytes = 0;
    while (line?.source === part.source && part.conversations < limits.importConversations) {
      bytes += line.bytes;
      if (part.conversations > 0 && bytes > limits.importStoredBytes) return;
      yield line.text;
      part.conversations += 1;
      line = (await lines.next()).value;
    }
  }

  const parts: ArchivePart[] = [];
  while (line) {
    const { source } = line;
    const number = parts.filter(part => part.source === source).length + 1;
    const part = { path: archivePartPath(source, number), source, conversations: 0 };
    parts.push(part);
    yield { path: part.path, modifiedAt: now, content: fill(part) };
  }
  return parts;
}

async function* markdownFiles(conversations: Conversations): AsyncGenerator<ArchiveFile> {
  const uses = new Map<string, number>();
  for await (const conversation of conversations) {
    const { source, title, createdAt, updatedAt } = conversation;
    // With tildes kept out of titles, a numbered name can't be another conversation's own.
    const name = safeFileName(title.normalize('NFKC').replaceAll('~', ' '));
    const stem = `markdown/${SOURCE_LABELS[source]}/${createdAt.slice(0, 10)} ${name}`;
    // Windows and macOS take names that differ only in case for the same file.
    const folded = stem.toLowerCase().toUpperCase();
    const use = (uses.get(folded) ?? 0) + 1;
    uses.set(folded, use);
    yield {
      path: use === 1 ? `${stem}.md` : `${stem}~${use}.md`,
      modifiedAt: new Date(updatedAt),
      content: toTranscript(conversation),
    };
  }
}

/** The files of a download. `conversations` come by source, and are walked twice. */
export async function* archiveFiles(
  conversations: Conversations,
  now: Date,
  limits: PartLimits = LIMITS
): AsyncGenerator<ArchiveFile> {
  const manifest: ArchiveManifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    exportedAt: now.toISOString(),
    parts: yield* dataFiles(conversations, now, limits),
  };
  const content = `${JSON.stringify(manifest, null, 2)}\n`;
  yield { path: ARCHIVE_MANIFEST, modifiedAt: now, content };
  yield* markdownFiles(conversations);
}
