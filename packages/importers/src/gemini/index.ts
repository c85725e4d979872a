import type { Importer, OpenedExport } from '../core';
import { locateGemini } from './locate';
import { planGemini } from './plan';

const GEMS_PATH = /gemini_(gems|scheduled_actions)_data/i;
const TAKEOUT_PATH = /(^|\/)takeout\/|my ?activity/i;

const STEPS =
  'In Google Takeout, choose “Deselect all”, tick “My Activity”, and under “All activity data ' +
  'included” keep only “Gemini Apps”.';

async function advise({ files }: OpenedExport): Promise<string | undefined> {
  const holds = (pattern: RegExp): boolean => files.some(({ path }) => pattern.test(path));
  if (holds(GEMS_PATH)) return `This Takeout holds your Gems, not your chats. ${STEPS}`;
  if (!holds(TAKEOUT_PATH)) return undefined;
  return `It holds no Gemini activity, which Google saves only while that setting is on. ${STEPS}`;
}

export const geminiImporter: Importer = {
  exportName: 'a Gemini export',
  whereToImport: 'Use the Gemini card in the Import tab.',
  locate: locateGemini,
  advise,
  plan: planGemini,
};
