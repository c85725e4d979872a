import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createProcessLocks } from '../process-locks';

it('runs holders of one name in turn, also after one fails', async () => {
  const locks = createProcessLocks();
  const events: string[] = [];
  const failing = locks.hold('a', async () => {
    await nextTurn();
    events.push('first');
    throw new Error('failed');
  });
  const waiting = locks.hold('a', async () => events.push('second'));
  await locks.hold('b', async () => events.push('other name'));

  await expect(failing).rejects.toThrow('failed');
  expect(await waiting).toBe(3);
  expect(events).toEqual(['other name', 'first', 'second']);
});

it('is held until the last holder has finished', async () => {
  const locks = createProcessLocks();
  const first = locks.hold('a', nextTurn);
  const second = locks.hold('a', nextTurn);

  await first;
  expect([await locks.isHeld('a'), await locks.isHeld('b')]).toEqual([true, false]);
  await second;
  expect(await locks.isHeld('a')).toBe(false);
});
