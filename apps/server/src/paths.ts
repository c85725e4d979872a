import { fileURLToPath } from 'node:url';

// This file and the built dist/main.js lie at the same depth, so the paths hold for both.
const resolve = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = resolve('../migrations');
export const BUILT_WEB_DIR = resolve('../../web/dist');
export const BUILT_CONNECTOR_FILE = resolve('../../connector/dist/connector.mjs');
