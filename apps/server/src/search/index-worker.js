// A worker thread starts without a TypeScript loader. The build needs none: it compiles the module
// below to a file of this name, beside the server's own.
import { tsImport } from 'tsx/esm/api';

export default (await tsImport('./indexing/index-conversations.ts', import.meta.url)).default;
