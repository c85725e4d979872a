import { asId, asText, holdsRecords, planRecords, toMillis, type Importer } from '../core';
import { isOpenWebUiChat, readOpenWebUiChat } from './chat';

export { readOpenWebUiChat };

export const openWebUiImporter: Importer = {
  exportName: 'an Open WebUI export',
  whereToImport: 'Send it with the connector, under Local sources.',
  unlimited: true,
  async locate({ isZip, files }) {
    const [file] = files;
    return !isZip && file && (await holdsRecords(file, isOpenWebUiChat)) ? files : [];
  },
  plan: files =>
    planRecords(files, {
      source: 'local',
      convert: readOpenWebUiChat,
      // An admin's export holds every user's chats.
      ownership: record => ({
        ownerId: asId(record.user_id),
        title: asText(record.title),
        time: toMillis(record.updated_at),
      }),
    }),
};
