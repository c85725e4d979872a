import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { recordScroll, runWhenScrollIdle } from '../scroll-idle';

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', (callback: () => void) => setTimeout(callback, 16));
  vi.stubGlobal('cancelAnimationFrame', clearTimeout);
});

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test('a step waits until the scroll events stop', async () => {
  const step = vi.fn(() => 'done');
  recordScroll();
  const result = runWhenScrollIdle(step);
  for (let eventCount = 0; eventCount < 10; eventCount++) {
    await vi.advanceTimersByTimeAsync(100);
    recordScroll();
  }
  expect(step).not.toHaveBeenCalled();

  await vi.runAllTimersAsync();
  expect(await result).toBe('done');
});
