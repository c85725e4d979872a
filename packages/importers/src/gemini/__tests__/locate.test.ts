import { expect, it, vi } from 'vitest';
import { createPace } from '../../core';
import { locateGemini } from '../locate';

it.each([
  ['conversations.json', 'users.json'],
  ['conversations (1).json', 'users (1).json'],
  ['conversations.jsonl', 'invoice.csv'],
  ['Conversations.zip', 'Financial/payments.json'],
])("reads nothing in another service's export with %s and %s", async (...paths) => {
  const readText = vi.fn(async function* () {});
  const files = paths.map(path => ({ path, size: 1, storedSize: 1, readText, listZip: vi.fn() }));
  await locateGemini({ isZip: true, files, pace: createPace() });
  expect(readText).not.toHaveBeenCalled();
});
