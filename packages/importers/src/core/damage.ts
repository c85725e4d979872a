export const CUT_SHORT = 'The file seems to have been cut short. Download it again.';
export const DAMAGED = 'The file is damaged. Download it again.';

/** A file can't be read through. The message becomes the second line of the refusal. */
export class DamagedExport extends Error {
  override readonly name = 'DamagedExport';
}

/** For a look into a file that may be none of ours, where damage only means "not this one". */
export async function unlessDamaged<T>(reading: Promise<T>): Promise<T | undefined> {
  try {
    return await reading;
  } catch (error) {
    if (error instanceof DamagedExport) return undefined;
    throw error;
  }
}
