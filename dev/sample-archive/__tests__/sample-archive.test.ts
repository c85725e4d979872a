import { conversationInputSchema, SOURCES } from '@aforesaid/contract';
import { expect, test } from 'vitest';
import { sampleArchive } from '..';

const now = new Date('2026-06-15T12:00:00Z');
const archive = sampleArchive(now);

test('has one import for each source, with ids that are unique in it', () => {
  expect(archive.map(({ source }) => source)).toEqual(SOURCES);
  for (const { conversations } of archive) {
    const ids = new Set(conversations.map(({ externalId }) => externalId));
    expect(ids.size).toBe(conversations.length);
  }
});

test('holds valid conversations from the year before now', () => {
  for (const input of archive.flatMap(({ conversations }) => conversations)) {
    const { createdAt, updatedAt } = conversationInputSchema.parse(input);
    expect(Date.parse(createdAt!)).toBeGreaterThan(Date.parse('2025-06-15T12:00:00Z'));
    expect(Date.parse(updatedAt!)).toBeLessThan(now.getTime());
  }
});
