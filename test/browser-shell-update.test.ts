import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startProduct, type Product } from './support/product';
import { webBuild } from './support/web-build';

let webDir: string;
let product: Product;

beforeAll(async () => {
  webDir = await mkdtemp(path.join(tmpdir(), 'aforesaid-release-'));
  await cp(await webBuild(), webDir, { recursive: true });
  product = await startProduct({ site: { webDir } });
});
afterEach(() => product.closePages());
afterAll(async () => {
  await product.close();
  await rm(webDir, { recursive: true });
});

async function replaceInBuild(fileName: string, pattern: RegExp, replacement: string) {
  const file = path.join(webDir, fileName);
  await writeFile(file, (await readFile(file, 'utf8')).replace(pattern, replacement));
}

function hasWaitingWorker(page: Page) {
  return page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
}

/** Changes index.html and its precache revision, and waits until `page` has downloaded them. */
async function deployRelease(page: Page) {
  const releaseId = randomUUID();
  await replaceInBuild('index.html', /<body.*>/, `<body data-testid="${releaseId}">`);
  await replaceInBuild('sw.js', /(?<=url:"index.html",revision:")[^"]+/, releaseId);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => hasWaitingWorker(page)).toBe(true);
  return releaseId;
}

test('reloading the only tab loads a new release', async () => {
  const page = await product.open({ offlineShell: true });
  const releaseId = await deployRelease(page);

  await page.reload({ waitUntil: 'commit' });

  await page.getByTestId(releaseId).getByRole('button', { name: 'Sign in' }).waitFor();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
});

test('a new release waits while another tab is open', async () => {
  const firstTab = await product.open({ offlineShell: true });
  const releaseId = await deployRelease(firstTab);

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/app/');
  await product.signInThroughScreen(secondTab, 'second-tab@example.com');

  expect(await secondTab.getByTestId(releaseId).count()).toBe(0);
});
