import type { Files, PickedFile } from '@aforesaid/mobile';
import zipWorkerUrl from '@zip.js/zip.js/dist/zip-web-worker-native.js?url';

/** Long enough for the user to answer a "Save as" dialog. */
const OBJECT_URL_LIFETIME_MS = 5 * 60_000;

/** The browser reads the user's own file in place, so there is no copy to remove. */
export async function toPickedFile(file: File): Promise<PickedFile> {
  const { blobFile, configureZipWorkers } = await import('@aforesaid/blob-file');
  configureZipWorkers(zipWorkerUrl);
  return { file: blobFile(file.name, file), release: () => Promise.resolve() };
}

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

function download(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** A computer's share sheet has no way to save the file, so only touch devices get theirs. */
function hasShareSheet(file: File): boolean {
  const isTouchDevice = window.matchMedia('(pointer: coarse)').matches;
  return isTouchDevice && 'canShare' in navigator && navigator.canShare({ files: [file] });
}

async function openShareSheet(file: File): Promise<void> {
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    const wasCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!wasCancelled) throw error;
  }
}

export const files: Files = {
  async pick() {
    const file = await chooseFile();
    return file ? toPickedFile(file) : null;
  },

  async shareText(fileName, text) {
    const file = new File([text], fileName, { type: 'text/plain' });
    if (hasShareSheet(file)) return openShareSheet(file);

    const url = URL.createObjectURL(file);
    download(url, fileName);
    setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  },

  async saveDownload({ url, fileName }) {
    download(url, fileName);
  },
};
