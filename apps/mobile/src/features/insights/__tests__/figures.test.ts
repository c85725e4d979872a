import { expect, test } from 'vitest';
import { donutSlices, findSliceIndex, formatShare } from '../donut';
import { describeMonth } from '../months';

test('a month runs to its last day, in a leap year too', () => {
  expect(describeMonth('2028-02')).toEqual({
    name: 'February 2028',
    shortName: 'Feb 2028',
    days: { from: '2028-02-01', to: '2028-02-29' },
  });
});

test('a share is never rounded to nothing or to everything', () => {
  expect([1, 270, 999, 1000].map(count => formatShare(count, 1000))).toEqual([
    '<1%',
    '27%',
    '>99%',
    '100%',
  ]);
});

test('each slice starts where the one before it ends', () => {
  const [quarter, rest] = donutSlices([1, 3]);
  expect(quarter).toMatch(/^M0.00 -56.00 .* 56.00 -?0.00 L/);
  expect(rest).toMatch(/^M56.00 -?0.00 .* -?0.00 -56.00 L/);
});

test('a lone slice goes round by the bottom of the ring', () => {
  expect(donutSlices([7])[0]).toContain('0.00 56.00');
});

test.each([
  [1, -40, 0],
  [40, 1, 1],
  [-1, 40, 2],
  [-1, -40, 2],
])('the point (%i, %i) is in slice %i', (x, y, expectedIndex) => {
  expect(findSliceIndex([1, 1, 2], x, y)).toBe(expectedIndex);
});
