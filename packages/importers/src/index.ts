export * from './batches';
export type * from './export-file';
export * from './export-plan';
export * from './plan-import';
export { IMPORTER_IDS, type ImporterId } from './registry';

// For chats that come from a folder or a server one by one, and not as an export.
export { asFields, DamagedExport, failure, parseJson, readRecord, splitJson } from './core';
export type { JsonElement } from './core';
export { LM_STUDIO_SUFFIX, readLmStudioChat } from './lm-studio';
export { readOpenWebUiChat } from './open-webui';
