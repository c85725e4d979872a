import { adviseIfNoRecords, readObject, type OpenedExport } from '../core';

const OTHER_CATEGORY =
  /(^|\/)((artifacts|design_chats|projects|memories|reflections|channels)\/[^/]+(\/artifact)?|users|projects|memories|login_history|channel_session_transcripts)\.json$/;

/** The manifest's links are secrets, so nothing in it is ever quoted. */
export async function advise(opened: OpenedExport): Promise<string | undefined> {
  const [file] = opened.files;
  if (file && !opened.isZip && Array.isArray((await readObject(file)).data_files)) {
    return (
      "It is the export's index, which holds no chats. " +
      'Download conversations-000.zip from the link inside it, and pick that.'
    );
  }
  const advice = await adviseIfNoRecords(opened);
  if (advice || !opened.files.some(({ path }) => OTHER_CATEGORY.test(path))) return advice;
  return 'It is another part of the export. Pick conversations-000.zip, which holds the chats.';
}
