import { LIMITS, megabytes } from '@aforesaid/contract';
import type { ExportFile } from '../export-file';
import { ExportRefusal } from '../export-plan';

const GB = 1024 ** 3;
const TOO_LARGE = 'This export is too large';

const withCommas = (count: number): string => count.toLocaleString('en-US');

export function checkUnpacked(bytes: number): void {
  if (bytes > LIMITS.importUnpackedBytes) {
    throw new ExportRefusal(
      `${TOO_LARGE}: the limit is ${LIMITS.importUnpackedBytes / GB} GB of unpacked conversation data`
    );
  }
}

export function checkSize(files: ExportFile[]): void {
  const stored = files.reduce((sum, file) => sum + file.storedSize, 0);
  if (stored > LIMITS.importStoredBytes) {
    throw new ExportRefusal(
      `${TOO_LARGE}: the limit is ${megabytes(LIMITS.importStoredBytes)} of conversation data`,
      "A zip's conversations count at their compressed size, and its pictures and audio don't count."
    );
  }
  checkUnpacked(files.reduce((sum, file) => sum + file.size, 0));
}

/** An inner zip may be any size, being mostly media, but media don't grow when unpacked. */
export function checkInnerZips(zips: ExportFile[]): void {
  checkUnpacked(zips.reduce((sum, zip) => sum + Math.max(0, zip.size - zip.storedSize), 0));
}

export function checkCount(
  itemCount: number,
  limit: number = LIMITS.importConversations,
  unitName = 'conversations'
): void {
  if (itemCount > limit) {
    throw new ExportRefusal(`${TOO_LARGE}: the limit is ${withCommas(limit)} ${unitName}`);
  }
}
