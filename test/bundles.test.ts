import { mkdtemp, readdir, readFile, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleConnector } from '@aforesaid/connector/bundle';
import { expect, onTestFinished, test } from 'vitest';
import { bundleServer } from '../apps/server/scripts/bundle';
import { webBuild } from './support/web-build';

// Metro takes too long for this suite, so `npm run bundle:phone` checks the phone's bundles.

const REPOSITORY = path.resolve(import.meta.dirname, '..');
const PRODUCT_CODE =
  /^(apps|packages)\/[\w-]+\/(src\/(?!.*__tests__)|package\.json)|(^|\/)node_modules\//;

const inRepository = (from: string, source: string) =>
  path.relative(REPOSITORY, path.resolve(from, source)).replaceAll(path.sep, '/');

async function sourcesInMaps(folder: string) {
  const maps = (await readdir(folder)).filter(name => name.endsWith('.map'));
  const texts = await Promise.all(maps.map(name => readFile(path.join(folder, name), 'utf8')));
  return texts
    .flatMap<string>(text => JSON.parse(text).sources)
    .map(source => inRepository(folder, source));
}

function expectOnlyProductCode(sources: string[], entry: string) {
  expect(sources).toContain(entry);
  expect(sources.filter(source => !PRODUCT_CODE.test(source))).toEqual([]);
}

test('the browser app holds no stand-in or test login', async () => {
  const sources = await sourcesInMaps(path.join(await webBuild(), 'assets'));
  expectOnlyProductCode(sources, 'apps/web/src/main.ts');
});

test('the server holds no stand-in or test login', async () => {
  const folder = await realpath(await mkdtemp(path.join(tmpdir(), 'aforesaid-server-')));
  onTestFinished(() => rm(folder, { recursive: true }));
  await bundleServer(folder);
  expectOnlyProductCode(await sourcesInMaps(folder), 'apps/server/src/main.ts');
});

test('the connector holds no stand-in or test login', async () => {
  // esbuild starts each module with a comment that names its file.
  const comments = (await bundleConnector()).matchAll(/^\/\/ (\S+\.\w+)$/gm);
  const folder = path.join(REPOSITORY, 'apps/connector');
  const sources = [...comments].map(([, source]) => inRepository(folder, source!));
  expectOnlyProductCode(sources, 'apps/connector/src/main.ts');
});
