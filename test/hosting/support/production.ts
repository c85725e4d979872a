import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { bundleConnector } from '@aforesaid/connector/bundle';
import { bundleServer } from '@aforesaid/server/bundle';
import { vi } from 'vitest';
import { webBuild } from '../../support/web-build';

const CHECKOUT = path.resolve(import.meta.dirname, '../../..');
const HEAP_MB = 192;

export type Installation = Awaited<ReturnType<typeof install>>;
export type ServerProcess = ReturnType<typeof launch>;

/** What `npm run build` leaves, in a temporary folder that has none of the sources. */
export async function install() {
  const root = await mkdtemp(path.join(tmpdir(), 'aforesaid-production-'));
  const at = (relative: string) => path.join(root, relative);
  await bundleServer(at('apps/server/dist'));
  await mkdir(at('apps/connector/dist'), { recursive: true });
  await writeFile(at('apps/connector/dist/connector.mjs'), await bundleConnector());
  await mkdir(at('apps/web'));
  await symlink(await webBuild(), at('apps/web/dist'));
  for (const shared of ['node_modules', 'apps/server/node_modules', 'apps/server/migrations']) {
    await symlink(path.join(CHECKOUT, shared), at(shared));
  }
  return { at, remove: () => rm(root, { recursive: true }) };
}

/** Runs what `npm start` runs, with only these settings and a small heap. */
export function launch(installation: Installation, settings: Record<string, string>) {
  const postgres = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(
    process.execPath,
    [`--max-old-space-size=${HEAP_MB}`, 'apps/server/dist/main.js'],
    {
      cwd: installation.at('.'),
      env: { ...Object.fromEntries(postgres), ...settings },
    }
  );
  const lines: string[] = [];
  for (const output of [child.stdout, child.stderr]) {
    createInterface(output).on('line', line => lines.push(line));
  }

  /** The first log entry that holds this text, once it is written. */
  const logged = (text: string) =>
    vi.waitFor(() => {
      const line = lines.find(candidate => candidate.includes(text));
      if (!line) throw new Error(`No "${text}" in:\n${lines.join('\n')}`);
      return JSON.parse(line);
    }, 30_000);

  return { child, lines, logged, exitCode: once(child, 'close').then(([code]) => code) };
}
