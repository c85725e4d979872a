import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { handleError } from '../error-handler';
import { siteRoutes } from '../site';

const FILES = [
  'secret.txt',
  'web/index.html',
  'web/sw.js',
  'web/assets/app.js',
  'web/assets/app.js.br',
  'web/assets/app.js.gz',
];

let dir: string;
beforeAll(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'aforesaid-site-'));
  await mkdir(path.join(dir, 'web/assets'), { recursive: true });
  for (const file of FILES) await writeFile(path.join(dir, file), file);
});
afterAll(() => rm(dir, { recursive: true }));

function get(address: string, encodings = 'identity') {
  const site = siteRoutes({ webDir: path.join(dir, 'web') }).onError(handleError);
  return site.request(address, { headers: { 'Accept-Encoding': encodings } });
}

describe('the site', () => {
  it.each([
    ['/app/', 'web/index.html', 'no-cache'],
    ['/app/import/local-sources?q=a.js', 'web/index.html', 'no-cache'],
    ['/app/..%2fsecret.txt', 'web/index.html', 'no-cache'],
    ['/app/sw.js', 'web/sw.js', 'no-cache'],
    ['/app/assets/app.js', 'web/assets/app.js', 'public, max-age=31536000, immutable'],
  ])('answers %s with %s', async (address, file, caching) => {
    const response = await get(address);
    expect([await response.text(), response.headers.get('Cache-Control')]).toEqual([file, caching]);
  });

  it.each([
    ['gzip, br', 'web/assets/app.js.br', 'br'],
    ['gzip', 'web/assets/app.js.gz', 'gzip'],
  ])('gives a browser that takes %s the file %s', async (encodings, file, encoding) => {
    const response = await get('/app/assets/app.js', encodings);
    expect([await response.text(), response.headers.get('Content-Encoding')]).toEqual([
      file,
      encoding,
    ]);
  });

  it("doesn't pass the page off as an asset of an earlier release", async () => {
    expect((await get('/app/assets/old.js')).status).toBe(404);
  });
});
