import { describe, expect, it } from 'vitest';
import { listRecentMonths } from '../summarize';

describe('listRecentMonths', () => {
  it('returns twelve consecutive months when today is the 31st', () => {
    const months = listRecentMonths('UTC', new Date('2026-12-31T12:00Z')).map(({ month }) => month);
    const expected = '01 02 03 04 05 06 07 08 09 10 11 12'.split(' ').map(month => `2026-${month}`);
    expect(months).toEqual(expected);
  });

  it.each([
    ['Pacific/Kiritimati', '2027-01'],
    ['America/Los_Angeles', '2026-12'],
  ])('ends with the current month in %s', (timeZone, expected) => {
    expect(listRecentMonths(timeZone, new Date('2026-12-31T12:00Z')).at(-1)?.month).toBe(expected);
  });

  it.each([
    ['DST starts', 'Europe/Berlin', '2026-03', '2026-02-28T23:00Z', '2026-03-31T22:00Z'],
    ['DST ends', 'America/New_York', '2026-11', '2026-11-01T04:00Z', '2026-12-01T05:00Z'],
    ['the offset is 5:45', 'Asia/Kathmandu', '2026-06', '2026-05-31T18:15Z', '2026-06-30T18:15Z'],
    ['midnight repeats', 'America/Havana', '2020-11', '2020-11-01T04:00Z', '2020-12-01T05:00Z'],
    [
      'midnight is skipped',
      'America/Asuncion',
      '2023-10',
      '2023-10-01T04:00Z',
      '2023-11-01T03:00Z',
    ],
  ])('returns exact bounds when %s (%s, %s)', (_, timeZone, month, start, end) => {
    expect(listRecentMonths(timeZone, new Date(`${month}-15`)).at(-1)).toEqual({
      month,
      start: new Date(start),
      end: new Date(end),
    });
  });
});
