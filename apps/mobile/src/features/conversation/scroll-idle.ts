import { inTurn } from './in-turn';

/** The list counts as idle this long after its last scroll event. */
const IDLE_DELAY_MS = 200;
const POLL_INTERVAL_MS = 50;

let isScrolling = false;
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let idleFrame: number | undefined;

export function recordScroll(): void {
  isScrolling = true;
  clearTimeout(idleTimer);
  if (idleFrame !== undefined) cancelAnimationFrame(idleFrame);
  idleTimer = setTimeout(() => {
    // After a long task this timer can fire before a scroll event that is waiting for a frame.
    idleFrame = requestAnimationFrame(() => {
      isScrolling = false;
    });
  }, IDLE_DELAY_MS);
}

/** Runs `step` like `inTurn`, but never while the message list is scrolling. */
export async function runWhenScrollIdle<T>(
  step: () => T | Promise<T>,
  signal?: AbortSignal
): Promise<T> {
  while (isScrolling && !signal?.aborted) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  // Scrolling can resume while `inTurn` waits for a time slice.
  return inTurn(() => (isScrolling ? runWhenScrollIdle(step, signal) : step()), signal);
}
