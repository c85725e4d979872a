import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { lock } from 'proper-lockfile';

const WEB_APP = path.resolve(import.meta.dirname, '../../apps/web');
const VITE = path.resolve(WEB_APP, '../../node_modules/vite/bin/vite.js');

/** Where this process, and every test file that it starts, keeps the build. */
export function shareBuildFolder() {
  if (!process.env.AFORESAID_BUILD_FOLDER) {
    const folder = mkdtempSync(path.join(realpathSync(tmpdir()), 'aforesaid-web-'));
    process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
    process.env.AFORESAID_BUILD_FOLDER = folder;
  }
  return process.env.AFORESAID_BUILD_FOLDER;
}

// A process of its own, because Vitest's NODE_ENV would give React's development build.
async function build(outDir: string) {
  const args = [VITE, 'build', '--outDir', outDir, '--emptyOutDir', '--sourcemap', 'hidden'];
  const env = { ...process.env, NODE_ENV: 'production' };
  await promisify(execFile)(process.execPath, args, { cwd: WEB_APP, env });
}

/** The folder of the browser app's production build, made when it is first asked for. */
export async function webBuild() {
  const folder = shareBuildFolder();
  const finished = path.join(folder, 'dist');
  const release = await lock(finished, {
    realpath: false,
    stale: 60_000,
    retries: { forever: true, minTimeout: 200, maxTimeout: 200 },
  });
  try {
    if (!existsSync(finished)) {
      await build(`${finished}.partial`);
      await rename(`${finished}.partial`, finished);
    }
    return finished;
  } finally {
    await release();
  }
}
