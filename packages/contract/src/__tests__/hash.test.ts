import { describe, expect, it } from 'vitest';
import { hashConversation, hashTexts } from '../hash';

describe('hashTexts', () => {
  it('never changes, since stored ids are made of it', () => {
    expect(hashTexts(['user', 'Grüße 😀'])).toBe('3e3ec532dd7dd97a');
  });

  it('tells apart texts that differ little, or only in where they are split', () => {
    const texts = [['ab', 'c'], ['a', 'bc'], ['abc'], ['abc', ''], ['abc\0']];
    for (let number = 0; number < 100_000; number++) texts.push([`prompt ${number}`]);
    expect(new Set(texts.map(hashTexts)).size).toBe(texts.length);
  });
});

describe('hashConversation', () => {
  const TIME = '2026-03-01T10:00:00.000Z';
  const message = { role: 'user' as const, content: 'Hello' };
  const conversation = { externalId: 'a', messages: [message] };
  const originalHash = hashConversation(conversation);

  it.each([{ title: 'Title' }, { model: 'gpt-5' }, { createdAt: TIME }, { updatedAt: TIME }])(
    'changes with the field %j',
    change => expect(hashConversation({ ...conversation, ...change })).not.toBe(originalHash)
  );

  it.each([
    { role: 'assistant' },
    { kind: 'attachment' },
    { model: 'gpt-5' },
    { createdAt: TIME },
    { content: 'Hallo' },
  ] as const)('changes with the message field %j', change => {
    const messages = [{ ...message, ...change }];
    expect(hashConversation({ ...conversation, messages })).not.toBe(originalHash);
  });

  it('is the same for an absent field and for its default', () => {
    const messages = [{ ...message, kind: 'text' as const, model: null, createdAt: null }];
    expect(hashConversation({ ...conversation, title: null, messages })).toBe(originalHash);
  });
});
