import { ConnectorError, Outage } from './errors';
import type { Host } from './host';
import { syncChanges, type Sync } from './sync';
import { Tally } from './tally';

const RETRY_SECONDS = [1, 2, 4, 8, 8];
const WATCH_RETRY_SECONDS = 30;

export interface Run extends Sync, Pick<Host, 'wait'> {
  isWatching: boolean;
}

/** A single run gives up on a long outage. A watcher outlasts it. */
async function syncThroughOutages(run: Run, tally: Tally): Promise<void> {
  for (let retries = 0; ; retries++) {
    const sentBefore = tally.changed;
    try {
      return await syncChanges(run, tally);
    } catch (error) {
      if (!(error instanceof Outage)) throw error;
      if (tally.changed > sentBefore) retries = 0;
      if (retries === RETRY_SECONDS.length && !run.isWatching) {
        throw new ConnectorError(`${error.message} Run the command again to send the rest.`);
      }
      const seconds = RETRY_SECONDS[retries] ?? WATCH_RETRY_SECONDS;
      run.terminal.warn(`${error.message} Trying again in ${seconds} s.`);
      await run.wait(seconds);
    }
  }
}

async function watch(run: Run, firstProblems: string[]): Promise<never> {
  const { terminal, source } = run;
  terminal.say('Watching for changes. Press Ctrl+C to stop.');
  for (let reported = new Set(firstProblems); ;) {
    await run.wait(source.watchSeconds);
    const tally = new Tally();
    await syncThroughOutages(run, tally);
    tally.problems.filter(problem => !reported.has(problem)).forEach(terminal.warn);
    reported = new Set(tally.problems);
    if (tally.changed > 0) terminal.say(tally.summary(run.isDryRun));
  }
}

/** Resolves to whether everything was sent. A watching run goes on until it is stopped. */
export async function runSync(run: Run): Promise<boolean> {
  const { terminal, source } = run;
  terminal.say(`Reading ${source.place}`);
  const tally = new Tally();
  const report = (): void => {
    tally.problems.forEach(terminal.warn);
    terminal.say(tally.summary(run.isDryRun));
  };
  try {
    await syncThroughOutages(run, tally);
  } catch (error) {
    if (tally.changed > 0) report();
    throw error;
  }
  report();
  return run.isWatching ? watch(run, tally.problems) : tally.problems.length === 0;
}
