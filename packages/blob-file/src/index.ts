export { blobFile } from './blob-file';
