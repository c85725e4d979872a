import { describe, expect, it } from 'vitest';
import { createPrompt, createTurns } from '../../__tests__/support/conversations';
import { readPush } from '../read-push';

function readConversation(fields: object) {
  return readPush([{ messages: [createPrompt('prompt')], ...fields }])[0]!;
}

const readMessage = (message: object) => readConversation({ messages: [message] }).messages;

describe('content', () => {
  it.each([
    ['a string', 'one', 'one'],
    ['text parts', ['one', 'two'].map(text => ({ type: 'text', text })), 'one\ntwo'],
    ['an input_text part', [{ type: 'input_text', text: 'one' }], 'one'],
    ['an image part', [{ type: 'image_url', image_url: { url: 'data:,' } }], '[Image]'],
  ])('is accepted as %s', (_, content, expected) => {
    expect(readMessage({ role: 'user', content })).toMatchObject([{ content: expected }]);
  });

  it.each([[undefined], [null], [42], [true], [{ text: 'one' }], [[42]], [[{ type: 'text' }]]])(
    'is rejected as %j',
    content => {
      const messages = [createPrompt('prompt'), { role: 'assistant', content }];
      expect(() => readConversation({ messages })).toThrow('messages[1].content');
    }
  );

  it.each([[''], [' \n'], ['\0'], [[]]])('is rejected as %j if no message has text', content => {
    expect(() => readMessage({ role: 'user', content })).toThrow('messages[0].content');
  });

  it('is dropped if it is blank and another message has text', () => {
    const messages = [createPrompt('prompt'), { role: 'assistant', content: '' }];
    expect(readConversation({ messages }).messages).toMatchObject([{ content: 'prompt' }]);
  });
});

describe('a role', () => {
  it.each([
    [' Assistant ', 'assistant'],
    ['developer', 'system'],
    ['function', 'tool'],
  ])('%j is stored as %s', (role, expected) => {
    expect(readMessage({ role, content: 'text' })).toMatchObject([{ role: expected }]);
  });

  it.each([undefined, '', 'narrator', 1])('is rejected as %j', role => {
    expect(() => readMessage({ role, content: 'text' })).toThrow('messages[0].role');
  });
});

describe('an OpenAI-style assistant message', () => {
  it.each(['reasoning_content', 'reasoning', 'thinking'])('stores %s as reasoning', field => {
    expect(readMessage({ role: 'assistant', content: '4', [field]: '2+2' })).toMatchObject([
      { kind: 'reasoning', content: '2+2' },
      { kind: 'text', content: '4' },
    ]);
  });

  it.each([
    ['a JSON string', '{"city":"Bern"}'],
    ['an object', { city: 'Bern' }],
  ])('stores a tool call whose arguments are %s', (_, toolArguments) => {
    const tool_calls = [{ function: { name: 'weather', arguments: toolArguments } }];
    expect(readMessage({ role: 'assistant', content: null, tool_calls })).toMatchObject([
      { role: 'tool', content: 'weather({"city":"Bern"})' },
    ]);
  });
});

describe('a timestamp', () => {
  it.each([
    '2026-03-01T10:00:00Z',
    '2026-03-01T11:00:00+01:00',
    '2026-03-01T10:00:00.000000',
    '2026-03-01 10:00:00',
    1772359200,
    1772359200.0001,
    1772359200000,
    '1772359200',
  ])('is accepted as %j', createdAt => {
    expect(readConversation({ createdAt }).createdAt).toBe('2026-03-01T10:00:00.000Z');
  });

  it.each(['yesterday', '03/01/2026', '10:00', '2026-02-30', 1772359200000000])(
    'is rejected as %j',
    createdAt => expect(() => readConversation({ createdAt })).toThrow('[0].createdAt')
  );
});

describe('externalId', () => {
  it('is accepted as an integer', () => {
    expect(readConversation({ externalId: 7 }).externalId).toBe('7');
  });

  it('defaults to the same value for the same messages, whatever the title', () => {
    expect(readConversation({ title: 'A' }).externalId).toBe(readConversation({}).externalId);
  });

  it('defaults to different values when only a later message differs', () => {
    expect(readConversation({ messages: createTurns(1, 2) }).externalId).not.toBe(
      readConversation({ messages: createTurns(1, 3) }).externalId
    );
  });
});
