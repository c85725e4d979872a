import { assert, describe, expect, it } from 'vitest';
import { readOpenWebUiChat } from '../chat';
import { buildHistory, buildOpenWebUiRecord, CREATED_AT_SECONDS } from './support/builders';

const RECORD = buildOpenWebUiRecord('Kiln');

function readChat(record: Record<string, unknown>) {
  const outcome = readOpenWebUiChat(record);
  assert(outcome?.type === 'conversation');
  return outcome.conversation;
}

function readTexts(record: Record<string, unknown>) {
  return readChat(record).messages.map(message => message.content);
}

describe('conversation fields', () => {
  it('reads the id, title, model and times of a record', () => {
    expect(readChat(RECORD)).toMatchObject({
      externalId: 'openwebui:id-Kiln',
      title: 'Kiln',
      model: 'llama3.1:8b',
      createdAt: '2026-03-10T12:00:00.000Z',
      updatedAt: '2026-03-10T12:00:02.000Z',
    });
  });

  it.each([1e3, 1e6, 1e9])('reads created_at in units of 1/%d second', unitsPerSecond => {
    const record = { ...RECORD, created_at: CREATED_AT_SECONDS * unitsPerSecond };
    expect(readChat(record).createdAt).toBe('2026-03-10T12:00:00.000Z');
  });

  it('replaces the title "New Chat" with the first prompt', () => {
    expect(readChat(buildOpenWebUiRecord('New Chat')).title).toBe('A prompt');
  });

  it('reads the system prompt from params.system', () => {
    const chat = { ...RECORD.chat, params: { system: 'Be brief' } };
    expect(readChat({ chat }).messages[0]).toEqual({ role: 'system', content: 'Be brief' });
  });

  it('reads a legacy element that is the chat object itself', () => {
    expect(readChat({ ...RECORD.chat, id: 'old', timestamp: Date.UTC(2024, 0) })).toMatchObject({
      externalId: 'openwebui:old',
      createdAt: '2024-01-01T00:00:00.000Z',
    });
  });

  it.each(['', 'local', 'local:socket-1'])('keeps two chats with the id %j distinct', id => {
    const first = readChat({ id, chat: buildOpenWebUiRecord('Chat', ['First']).chat });
    const second = readChat({ id, chat: buildOpenWebUiRecord('Chat', ['Second']).chat });
    expect(first.externalId).not.toBe(second.externalId);
  });

  it('treats a chat without messages as blank', () => {
    expect(readOpenWebUiChat(buildOpenWebUiRecord('Kiln', []))).toEqual({ type: 'blank' });
  });
});

describe('visible branch', () => {
  const TREE = {
    root: { role: 'user', content: 'Prompt', timestamp: 1 },
    newer: { role: 'assistant', content: 'Newer', parentId: 'root', timestamp: 3 },
    older: { role: 'assistant', content: 'Older', parentId: 'root', timestamp: 2 },
  };

  it.each([[undefined], [[]], [[{ role: 'user', content: 'Stub' }]]])(
    'reads history when chat.messages is %j',
    messages => {
      expect(readTexts({ chat: { ...RECORD.chat, messages } })).toEqual(['A prompt', 'An answer']);
    }
  );

  it('reads chat.messages when there is no history', () => {
    expect(readTexts({ chat: { messages: [{ role: 'user', content: 'Flat' }] } })).toEqual([
      'Flat',
    ]);
  });

  it.each([
    { recordPointer: undefined, currentId: 'older', expected: 'Older' },
    { recordPointer: 'older', currentId: 'newer', expected: 'Older' },
    { recordPointer: 'dangling', currentId: 'older', expected: 'Older' },
    { recordPointer: 'dangling', currentId: 'dangling', expected: 'Newer' },
  ])(
    'ends at $expected for current_message_id $recordPointer and currentId $currentId',
    ({ recordPointer, currentId, expected }) => {
      const chat = { history: { currentId, messages: TREE } };
      expect(readTexts({ current_message_id: recordPointer, chat })).toEqual(['Prompt', expected]);
    }
  );

  it('ignores a current node without role and parentId', () => {
    const history = { currentId: 'orphan', messages: { ...TREE, orphan: { done: true } } };
    expect(readTexts({ chat: { history } })).toEqual(['Prompt', 'Newer']);
  });

  it('terminates on a parentId cycle', () => {
    const history = buildHistory([{ content: 'First', parentId: 'm1' }, { content: 'Second' }]);
    expect(readTexts({ chat: { history } })).toEqual(['First', 'Second']);
  });

  it('orders by parentId, not by timestamp', () => {
    const history = buildHistory([
      { content: 'First', timestamp: 9 },
      { content: 'Second', timestamp: 1 },
    ]);
    expect(readTexts({ chat: { history } })).toEqual(['First', 'Second']);
  });
});
