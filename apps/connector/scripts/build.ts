import { mkdir, writeFile } from 'node:fs/promises';
import { bundleConnector } from './bundle';

const dist = new URL('../dist/', import.meta.url);
await mkdir(dist, { recursive: true });
await writeFile(new URL('connector.mjs', dist), await bundleConnector());
