import { LIMITS, TIME_GROUP_ID_PREFIX, type MessageInput } from '@aforesaid/contract';
import { describe, expect, it } from 'vitest';
import {
  createAnswer,
  createPrompt,
  createTurns,
  getContents,
  getTimestamp,
} from '../../__tests__/support/conversations';
import { JSON_LIMITS } from '../../http/json-shape';
import { withDefaults } from '../archived';
import { toCopy, type Copy } from '../copy';
import { planChanges } from '../plan';

const NOW = getTimestamp(1000);
const GROUP_ID = `${TIME_GROUP_ID_PREFIX}1`;

function createCopy(externalId: string, messages: MessageInput[]) {
  return toCopy({ externalId, messages, updatedAt: messages.at(-1)?.createdAt });
}

function planBatch(stored: Copy[], incoming: Copy[]) {
  const archived = stored.map(copy => withDefaults(copy, NOW));
  const plan = planChanges(archived, incoming, { source: 'gemini', now: NOW });
  return { ...plan, outcomes: incoming.map(copy => plan.outcomes.get(copy)) };
}

describe('a batch', () => {
  it('writes an externalId that occurs twice once, with the newer messages', () => {
    const plan = planBatch(
      [],
      [createCopy('a', createTurns(1)), createCopy('a', createTurns(1, 2))]
    );

    expect(plan.outcomes).toEqual(['new', 'updated']);
    expect(plan.writes).toMatchObject([{ conversation: { messages: createTurns(1, 2) } }]);
  });

  it('fails a merge whose result would exceed LIMITS.conversationBytes', () => {
    const content = 'x'.repeat(LIMITS.conversationBytes / 2);
    const createLargeCopy = (minutes: number) =>
      createCopy('a', [createPrompt(`prompt ${minutes}`, minutes), createAnswer(content, minutes)]);

    const plan = planBatch([createLargeCopy(1)], [createLargeCopy(2)]);

    expect(plan.outcomes).toEqual(['failed']);
    expect(plan.writes.length).toBe(0);
  });

  it('fails a conversation whose restore would exceed JSON_LIMITS.values', () => {
    const valuesPerMessage = 3;
    const messageCount = Math.floor(JSON_LIMITS.values / valuesPerMessage);
    const copy = createCopy('a', Array(messageCount).fill(createAnswer('x')));

    expect(planBatch([], [copy]).outcomes).toEqual(['failed']);
  });
});

describe('linked Gemini chats', () => {
  const group = createCopy(GROUP_ID, createTurns(1, 2));

  it('replace a time group whose turns they all have', () => {
    const linked = [createCopy('a', createTurns(1)), createCopy('b', createTurns(2))];
    expect(planBatch([group], linked)).toMatchObject({
      outcomes: ['updated', 'updated'],
      writes: [{ firstKnownAs: GROUP_ID }, { firstKnownAs: GROUP_ID }],
      removals: [GROUP_ID],
    });
  });

  it('leave the other turns in the time group, titled by its new first prompt', () => {
    const plan = planBatch([group], [createCopy('a', createTurns(1))]);

    expect(plan.removals).toEqual([]);
    expect(plan.writes[1]?.conversation).toMatchObject({
      externalId: GROUP_ID,
      title: 'prompt 2',
      createdAt: getTimestamp(2),
      messages: createTurns(2),
    });
  });

  it('match a turn whose timestamp was truncated to seconds', () => {
    const createdAt = getTimestamp(1).replace('.000', '.750');
    const linked = createCopy(
      'a',
      createTurns(1).map(message => ({ ...message, createdAt }))
    );
    expect(planBatch([createCopy(GROUP_ID, createTurns(1))], [linked]).removals).toEqual([
      GROUP_ID,
    ]);
  });

  it('do not replace an answered turn with an unanswered one', () => {
    const linked = createCopy('a', [createPrompt('prompt 1', 1), createPrompt('prompt 2', 2)]);
    expect(planBatch([group], [linked])).toMatchObject({
      writes: [{ conversation: { externalId: 'a' } }],
      removals: [],
    });
  });

  it('cause a later import of the time group to be skipped', () => {
    expect(planBatch([createCopy('a', createTurns(1, 2))], [group])).toEqual({
      outcomes: ['skipped'],
      writes: [],
      removals: [],
    });
  });

  it('reduce a later import of the time group to the turns that they lack', () => {
    const [write] = planBatch([createCopy('a', createTurns(2))], [group]).writes;
    expect(getContents(write?.conversation.messages)).toEqual(['prompt 1', 'answer 1']);
  });
});
