import { z } from 'zod';
import { sourceSchema } from './conversation';
import { LIMITS } from './limits';
import type { Source } from './source';

export const ARCHIVE_FORMAT = 'aforesaid-archive';
export const ARCHIVE_VERSION = 1;

/** The manifest's name, at the top of the download. It says where everything else is. */
export const ARCHIVE_MANIFEST = 'aforesaid.json';

/**
 * One JSON Lines file, a `ConversationInput` a line. It holds one source's conversations and
 * keeps within every import limit even when unpacked, so that it restores as one import.
 */
export const archivePartSchema = z.object({
  /** Relative to the manifest. */
  path: z.string(),
  source: sourceSchema,
  conversations: z.int().min(1).max(LIMITS.importConversations),
});
export type ArchivePart = z.infer<typeof archivePartSchema>;

/** What the manifest of every version holds. Read it first, to tell a newer archive from junk. */
export const archiveHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().min(1),
});

export const archiveManifestSchema = archiveHeaderSchema.extend({
  version: z.literal(ARCHIVE_VERSION),
  exportedAt: z.string(),
  parts: z.array(archivePartSchema),
});
export type ArchiveManifest = z.infer<typeof archiveManifestSchema>;

/** `number` counts a source's parts from 1. */
export function archivePartPath(source: Source, number: number): string {
  return `data/${source}-${String(number).padStart(3, '0')}.jsonl`;
}
