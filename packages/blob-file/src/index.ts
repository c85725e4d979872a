export { blobFile, configureZipWorkers } from './blob-file';
