import type { Importer } from './core';

export type ImporterId = 'chatgpt' | 'claude' | 'gemini' | 'lm-studio' | 'open-webui' | 'aforesaid';

/** A new source is one new folder and one line here. */
export const IMPORTERS = {} as Record<ImporterId, Importer>;

export const IMPORTER_IDS = Object.keys(IMPORTERS) as ImporterId[];
