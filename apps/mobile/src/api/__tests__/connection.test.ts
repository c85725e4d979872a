import { UnreachableError } from '@aforesaid/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createConnection } from '../connection';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function watchConnection() {
  const checkHealth = vi.fn().mockResolvedValue(undefined);
  let report: (isConnected: boolean) => void;
  const connection = createConnection(checkHealth, listener => {
    report = listener;
    listener(true);
    return () => {};
  });
  const stop = connection.watch();
  const isOnlineAfter = async (ms: number) => {
    await vi.advanceTimersByTimeAsync(ms);
    return connection.isOnline.get();
  };
  return { ...connection, checkHealth, stop, isOnlineAfter, setNetwork: report! };
}

test('one failed request to a healthy server is no outage', async () => {
  const { check, isOnline, isOnlineAfter } = watchConnection();
  const onChange = vi.fn();
  isOnline.subscribe(onChange);
  check();
  expect(await isOnlineAfter(60_000)).toBe(true);
  expect(onChange).not.toHaveBeenCalled();
});

test('an absent server is probed, ever less often, until it is back', async () => {
  const { check, checkHealth, isOnlineAfter } = watchConnection();
  checkHealth.mockRejectedValue(new UnreachableError());
  check();
  check();
  expect(await isOnlineAfter(23_000)).toBe(false);
  expect(checkHealth).toHaveBeenCalledTimes(6);

  checkHealth.mockResolvedValue(undefined);
  expect(await isOnlineAfter(8_000)).toBe(true);
  expect(vi.getTimerCount()).toBe(0);
});

test('without a network it is offline at once, and waits for one', async () => {
  const { setNetwork, checkHealth, isOnline, isOnlineAfter } = watchConnection();
  checkHealth.mockRejectedValueOnce(new UnreachableError());
  setNetwork(false);
  expect(isOnline.get()).toBe(false);
  expect(await isOnlineAfter(60_000)).toBe(false);

  setNetwork(true);
  expect(await isOnlineAfter(0)).toBe(true);
});

test('a server on the same computer works without a network', async () => {
  const { setNetwork, isOnlineAfter } = watchConnection();
  setNetwork(false);
  expect(await isOnlineAfter(0)).toBe(true);
});

test('an answer from before the network went changes nothing', async () => {
  const { check, setNetwork, checkHealth, isOnlineAfter } = watchConnection();
  checkHealth.mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 100)));
  checkHealth.mockRejectedValue(new UnreachableError());
  check();
  setNetwork(false);
  expect(await isOnlineAfter(200)).toBe(false);
});

test('probing ends with the watch', async () => {
  const { check, checkHealth, stop, isOnlineAfter } = watchConnection();
  checkHealth.mockRejectedValue(new UnreachableError());
  check();
  await isOnlineAfter(0);
  stop();
  expect(vi.getTimerCount()).toBe(0);
});
