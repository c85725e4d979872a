import { inTurn } from './in-turn';

/** The list counts as idle this long after its last scroll event. */
const IDLE_DELAY_MS = 200;

let isScrolling = false;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

export function recordScroll(): void {
  isScrolling = true;
  clearTimeout(idleTimer);
  idleTimer = setTimeout(() => {
    isScrolling = false;
  }, IDLE_DELAY_MS);
}

/** Defers a `step` that can take several frames until the message list stops scrolling. */
export async function runWhenScrollIdle<T>(
  step: () => T | Promise<T>,
  signal?: AbortSignal
): Promise<T> {
  while (isScrolling && !signal?.aborted) {
    await new Promise<void>(resolve => setTimeout(resolve, IDLE_DELAY_MS / 2));
  }
  return inTurn(step, signal);
}
