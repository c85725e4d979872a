import { aforesaidImporter } from './aforesaid';
import { chatGptImporter } from './chatgpt';
import { claudeImporter } from './claude';
import type { Importer } from './core';
import { geminiImporter } from './gemini';
import { lmStudioImporter } from './lm-studio';
import { openWebUiImporter } from './open-webui';

/** To add one, see "Adding a source" in docs/architecture.md. */
export const IMPORTERS = {
  chatgpt: chatGptImporter,
  claude: claudeImporter,
  aforesaid: aforesaidImporter,
  gemini: geminiImporter,
  'lm-studio': lmStudioImporter,
  'open-webui': openWebUiImporter,
} satisfies Record<string, Importer>;

export type ImporterId = keyof typeof IMPORTERS;

export const IMPORTER_IDS = Object.keys(IMPORTERS) as ImporterId[];
