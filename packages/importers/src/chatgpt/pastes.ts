import { LIMITS, megabytes } from '@aforesaid/contract';
import {
  asFields,
  asFieldsList,
  asText,
  baseName,
  checkUnpacked,
  DamagedExport,
  readStart,
  unlessDamaged,
  type Fields,
} from '../core';
import type { ExportFile } from '../export-file';

/** The text of each long paste, by its attachment id. */
export type PasteTexts = ReadonlyMap<string, string>;

/** Rejects with `DamagedExport`, whose message is the reason why the conversation failed. */
export type PasteReader = (messages: Fields[]) => Promise<PasteTexts>;

const TOO_LARGE = `Its pasted text is larger than the ${megabytes(LIMITS.conversationBytes)} limit for one conversation.`;
const UNREADABLE = 'The file that holds its pasted text is damaged.';

/** ChatGPT turns a long paste into an attachment, which the export stores as `<id>.dat`. */
export function findPastes(message: Fields): Fields[] {
  const { attachments } = asFields(message.metadata);
  return asFieldsList(attachments).filter(attachment => attachment.is_big_paste === true);
}

/** Returns a reader for one pass over the export. It omits pastes that `allFiles` doesn't hold. */
export function createPasteReader(allFiles: ExportFile[]): PasteReader {
  const filesByName = new Map(allFiles.map(file => [baseName(file.path), file]));
  // The counting pass parses no record, so it can't count pastes toward the unpacked limit.
  let exportBytes = 0;

  return async messages => {
    const texts = new Map<string, string>();
    let conversationBytes = 0;
    for (const paste of messages.flatMap(findPastes)) {
      const id = asText(paste.id);
      const file = filesByName.get(`${id}.dat`);
      if (!file) continue;
      conversationBytes += file.size;
      if (conversationBytes > LIMITS.conversationBytes) throw new DamagedExport(TOO_LARGE);
      exportBytes += file.size;
      checkUnpacked(exportBytes);
      const text = await unlessDamaged(readStart(file, Infinity));
      if (text === undefined) throw new DamagedExport(UNREADABLE);
      texts.set(id, text);
    }
    return texts;
  };
}
