import { SetupError } from '@aforesaid/server/setup-error';
import { config as loadDotEnv } from 'dotenv';

export type OnStop = (cleanUp: () => Promise<unknown>) => void;

/** Runs a command that serves until Ctrl-C, then undoes what it started, last first. */
export async function runUntilStopped(start: (onStop: OnStop) => Promise<void>): Promise<never> {
  loadDotEnv({ quiet: true });
  const cleanUps: Parameters<OnStop>[0][] = [];
  const stopped = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  try {
    await start(cleanUp => cleanUps.unshift(cleanUp));
    await stopped;
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
  for (const cleanUp of cleanUps) await cleanUp();
  process.exit();
}
