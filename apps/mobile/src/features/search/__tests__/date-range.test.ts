import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { datePresets, describeDateRange, withEnd } from '../filters/date-range';

test.each([
  [undefined, undefined, null],
  ['2026-03-03', undefined, 'Since Mar 3, 2026'],
  [undefined, '2026-03-03', 'Until Mar 3, 2026'],
  ['2026-03-03', '2026-03-03', 'Mar 3, 2026'],
  ['2026-03-03', '2026-03-09', 'Mar 3 – 9, 2026'],
  ['2026-03-03', '2026-04-09', 'Mar 3 – Apr 9, 2026'],
  ['2025-03-03', '2026-03-09', 'Mar 3, 2025 – Mar 9, 2026'],
  ['2024-02-01', '2024-02-28', 'Feb 1 – 28, 2024'],
  ['2024-02-01', '2024-02-29', 'Feb 2024'],
  ['2026-01-01', '2026-12-31', 'Jan – Dec 2026'],
  ['2025-11-01', '2026-02-28', 'Nov 2025 – Feb 2026'],
])('%s to %s reads "%s"', (from, to, label) => {
  expect(describeDateRange({ from, to })).toBe(label);
});

test("presets count today, in plain digits whatever the device's language", () => {
  const today = DateTime.fromISO('2026-03-03T00:30', { zone: 'Asia/Tehran', locale: 'fa-IR' });
  expect(datePresets(today)).toEqual([
    { label: '7 days', from: '2026-02-25', to: '2026-03-03' },
    { label: '30 days', from: '2026-02-02', to: '2026-03-03' },
    { label: 'This year', from: '2026-01-01', to: '2026-12-31' },
  ]);
});

test('a range can never end before it starts', () => {
  const march = { from: '2026-03-01', to: '2026-03-31' };
  expect(withEnd(march, 'from', '2026-03-31')).toEqual({ from: '2026-03-31', to: '2026-03-31' });
  expect(withEnd(march, 'from', '2026-04-01')).toStrictEqual({ from: '2026-04-01', to: undefined });
  expect(withEnd(march, 'to', '2026-02-01')).toStrictEqual({ from: undefined, to: '2026-02-01' });
  expect(withEnd(march, 'to', undefined)).toStrictEqual({ from: '2026-03-01', to: undefined });
});
