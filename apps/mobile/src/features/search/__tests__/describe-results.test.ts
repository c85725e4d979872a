import { expect, test } from 'vitest';
import { describeResults } from '../describe-results';

const page = {
  results: Array(30),
  total: 1204,
  nextCursor: null,
  suggestion: null,
  query: 'regex',
  origin: 'server',
};

test.each([
  [{}, '1,204 conversations'],
  [{ results: Array(1), total: 1 }, '1 conversation'],
  [{ total: null }, '30 conversations'],
  [{ total: null, nextCursor: 'next' }, '30+ conversations'],
  [{ query: '' }, '1,204 conversations · most recent first'],
  [{ origin: 'saved' }, '30 of 1,204 conversations · saved on this device'],
  [{ origin: 'saved', total: 30 }, '30 conversations · saved on this device'],
  [
    { origin: 'last-saved' },
    'This search needs a connection. Showing your last results, for “regex”.',
  ],
])('case %# reads as it should', (changes, line) => {
  expect(describeResults({ ...page, ...changes })).toBe(line);
});
