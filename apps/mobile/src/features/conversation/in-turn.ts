const TICK_MS = 8;

let tickStart = -Infinity;
let nextTick: Promise<void> | null = null;

/**
 * Runs one short step of a long job. All jobs share a few milliseconds of each tick, so the screen
 * keeps scrolling however many are under way.
 */
export async function inTurn<T>(step: () => T, signal?: AbortSignal): Promise<T> {
  while (Date.now() - tickStart >= TICK_MS) await (nextTick ??= waitForTick());
  if (signal?.aborted) throw new Error('The job was cancelled');
  return step();
}

async function waitForTick(): Promise<void> {
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  nextTick = null;
  tickStart = Date.now();
}
