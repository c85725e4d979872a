import { asFields, asList, baseName, filesNamed, hasText, readObject } from '../core';
import type { ExportFile } from '../export-file';

/** A large export can come as several zips, and its manifest lists the shards of them all. */
export async function warnOfMissingShards(
  allFiles: ExportFile[],
  shards: ExportFile[]
): Promise<string | undefined> {
  const listed = new Set<string>();
  for (const manifest of filesNamed(allFiles, /^export_manifest\.json$/)) {
    const logicalFiles = asFields((await readObject(manifest)).logical_files);
    const paths = asList(asFields(logicalFiles['conversations.json']).files);
    for (const path of paths.filter(hasText)) listed.add(baseName(path));
  }
  const present = new Set(shards.map(shard => baseName(shard.path)));
  const missing = Array.from(listed).filter(name => !present.has(name)).length;
  if (missing === 0) return undefined;
  return (
    `This zip lacks ${missing} of the export's ${listed.size} conversation files. ` +
    'If the download came in several parts, import the others too.'
  );
}
