import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { lock } from 'proper-lockfile';

const WEB_APP = path.resolve(import.meta.dirname, '../../apps/web');
const NODE_MODULES = path.resolve(import.meta.dirname, '../../node_modules');
const VITE = path.join(NODE_MODULES, 'vite/bin/vite.js');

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
async function build(outDir: string): Promise<void> {
  const args = [VITE, 'build', '--outDir', outDir, '--emptyOutDir', '--sourcemap', 'hidden'];
  const env = { ...process.env, NODE_ENV: 'production' };
  try {
    await promisify(execFile)(process.execPath, args, { cwd: WEB_APP, env });
  } catch (error) {
    // Such as `npm run build`, which doesn't join the queue below.
    if (!String(error).includes('Found another Vite build process')) throw error;
    await pause(2000);
    await build(outDir);
  }
}

/** The folder of the browser app's production build, made when it is first asked for. */
export async function webBuild() {
  const finished = path.join(shareBuildFolder(), 'dist');
  if (existsSync(finished)) return finished;

  // Vite allows one build of a project at a time, so other runs in this checkout queue here too.
  const release = await lock(WEB_APP, {
    lockfilePath: path.join(NODE_MODULES, '.web-build.lock'),
    retries: { forever: true, minTimeout: 200, maxTimeout: 200 },
    stale: 30_000,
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
