import { runProgram } from '@aforesaid/connector/program';

export interface RunOptions {
  env?: Record<string, string | undefined>;
  /** Replace the connector's sleeps, in order. A `--watch` run is interrupted after the last. */
  onSleep?: (() => unknown)[];
}

class Interrupt extends Error {}

/** Runs the command in this process, where its sleeps are recorded and take no time. */
export async function runConnector(args: string[], homeDir: string, options: RunOptions) {
  const result = { stdout: '', stderr: '', sleepSeconds: [] as number[] };
  const exitCode = await runProgram(args, {
    env: options.env ?? {},
    homeDir,
    stdout: { write: text => (result.stdout += text) },
    stderr: { write: text => (result.stderr += text) },
    async wait(seconds) {
      const callback = options.onSleep?.[result.sleepSeconds.length];
      if (!callback && args.includes('--watch')) throw new Interrupt();
      result.sleepSeconds.push(seconds);
      await callback?.();
    },
  }).catch(error => {
    if (error instanceof Interrupt) return null;
    throw error;
  });
  return { ...result, exitCode };
}
