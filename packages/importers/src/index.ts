export * from './batches';
export type * from './export-file';
export * from './export-plan';
export * from './plan-import';
export { IMPORTER_IDS, type ImporterId } from './registry';
