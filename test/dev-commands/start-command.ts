import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { expect, vi } from 'vitest';

const REPOSITORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_TIMEOUT_MS = 60_000;

export type Command = ReturnType<typeof startCommand>;

/** Runs `entryFile` in a child process, on a free port unless `env` sets PORT. */
export function startCommand(entryFile: string, env: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryFile], {
    cwd: REPOSITORY,
    // Vitest's NODE_ENV would invalidate Vite's dependency cache, which `npm run dev` shares.
    env: { ...process.env, NODE_ENV: undefined, PORT: '0', ...env },
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  async function waitForExit() {
    const [exitCode] = await closed;
    return { exitCode, output };
  }

  return {
    waitForExit,

    /** Returns the first match of `pattern` in stdout or stderr. */
    async waitForOutput(pattern: RegExp) {
      await vi.waitFor(() => expect(output).toMatch(pattern), OUTPUT_TIMEOUT_MS);
      return pattern.exec(output)![0];
    },

    sendInterrupt() {
      child.kill('SIGINT');
      return waitForExit();
    },
  };
}
