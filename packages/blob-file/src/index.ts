export { blobFile } from './blob-file';
export type { SlicedBytes } from './sliced-bytes';
