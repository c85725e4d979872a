import { holdsRecords, planRecords, type Importer } from '../core';
import { isLmStudioChat, LM_STUDIO_SUFFIX, readLmStudioChat } from './chat';

export { LM_STUDIO_SUFFIX, readLmStudioChat };

export const lmStudioImporter: Importer = {
  exportName: 'an LM Studio chat',
  whereToImport: 'Send it with the connector, under Local sources.',
  unlimited: true,
  async locate({ isZip, files }) {
    const [file] = files;
    if (isZip || !file) return files.filter(({ path }) => path.endsWith(LM_STUDIO_SUFFIX));
    return (await holdsRecords(file, record => isLmStudioChat(record, file.path))) ? files : [];
  },
  plan: files =>
    planRecords(files, {
      source: 'local',
      convert: (record, file) => readLmStudioChat(record, file.path),
    }),
};
