import { afterEach, expect, it, vi } from 'vitest';
import { countOf, formatBytes, formatShortDate } from '../format';

afterEach(() => vi.useRealTimers());

it('counts in the singular and the plural', () => {
  expect(countOf(1, 'match', 'matches')).toBe('1 match');
  expect(countOf(0, 'match', 'matches')).toBe('0 matches');
  expect(countOf(3148, 'conversation')).toBe('3,148 conversations');
});

it.each([
  [0, '0 bytes'],
  [1023, '1,023 bytes'],
  [1024, '1.0 KB'],
  [50_541_363, '48.2 MB'],
  [3 * 1024 ** 3, '3.0 GB'],
])('shows %d bytes as %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

it('leaves out only the current year', () => {
  vi.setSystemTime('2026-07-01T12:00:00');
  expect(formatShortDate('2026-03-12T12:00:00')).toBe('Mar 12');
  expect(formatShortDate('2025-12-30T12:00:00')).toBe('Dec 30, 2025');
});
