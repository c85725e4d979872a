import { assert, describe, expect, it } from 'vitest';
import { readLmStudioChat } from '../chat';
import {
  buildAssistantTurn,
  buildContentBlock,
  buildLmStudioChat,
  buildTextPart,
  buildUserTurn,
  CREATED_AT_MS,
} from './support/builders';

const FILE_NAME = '1767225600000.conversation.json';

function readChat(overrides: object, path = FILE_NAME) {
  const outcome = readLmStudioChat({ ...buildLmStudioChat('Kiln'), ...overrides }, path);
  assert(outcome?.type === 'conversation');
  return outcome.conversation;
}

/** Each message of `turns` as `[kind or role, content]`. */
function readTurns(...turns: object[]) {
  return readChat({ messages: turns }).messages.map(({ role, kind, content }) => [
    kind ?? role,
    content,
  ]);
}

function buildTextBlock(text: string, overrides: object = {}) {
  return buildContentBlock([buildTextPart(text)], overrides);
}

describe('conversation fields', () => {
  it('derives the id from the file name without its directory', () => {
    expect(readChat({}, `Work/${FILE_NAME}`).externalId).toBe('lmstudio:1767225600000');
  });

  it.each([
    ['Kiln', 'Kiln'],
    [' ', 'A prompt'],
    [undefined, 'A prompt'],
  ])('maps the name %j to the title %j', (name, expected) => {
    expect(readChat({ name }).title).toBe(expected);
  });

  it('prefers createdAt to the number in the file name', () => {
    expect(readChat({}).createdAt).toBe('2026-03-10T12:00:00.000Z');
    expect(readChat({ createdAt: undefined }).createdAt).toBe('2026-01-01T00:00:00.000Z');
  });

  it.each([
    [{}, '2026-03-10T12:00:05.000Z'],
    [{ userLastMessagedAt: CREATED_AT_MS + 7000 }, '2026-03-10T12:00:07.000Z'],
    [{ assistantLastMessagedAt: CREATED_AT_MS + 9000 }, '2026-03-10T12:00:09.000Z'],
  ])('takes updatedAt from the latest of the step times and %j', (overrides, expected) => {
    expect(readChat(overrides).updatedAt).toBe(expected);
  });

  it('takes the model of the last assistant turn', () => {
    const messages = ['first', 'last@q5_k_m'].map(identifier =>
      buildAssistantTurn([buildTextBlock('Answer', { genInfo: { identifier } })])
    );
    expect(readChat({ messages, lastUsedModel: { identifier: 'loaded' } }).model).toBe(
      'last@q5_k_m'
    );
  });

  it.each([
    { senderName: 'sender', identifier: 'loaded', expected: 'sender' },
    { senderName: undefined, identifier: 'loaded', expected: 'loaded' },
    { senderName: undefined, identifier: undefined, expected: null },
  ])(
    'falls back to the model $expected without genInfo',
    ({ senderName, identifier, expected }) => {
      const turn = buildAssistantTurn([buildTextBlock('Answer', { genInfo: undefined })], {
        senderInfo: { senderName },
      });
      expect(readChat({ messages: [turn], lastUsedModel: { identifier } }).model).toBe(expected);
    }
  );

  it.each([
    {
      perChatPredictionConfig: {
        fields: [{ key: 'llm.prediction.systemPrompt', value: 'Be brief' }],
      },
    },
    { systemPrompt: 'Be brief' },
  ])('reads the system prompt from %j', overrides => {
    expect(readChat(overrides).messages[0]).toEqual({ role: 'system', content: 'Be brief' });
  });

  it('treats a chat with only a system prompt and unsent input as blank', () => {
    const record = { messages: [], systemPrompt: 'Be brief', clientInput: 'A draft' };
    expect(readLmStudioChat(record, FILE_NAME)).toEqual({ type: 'blank' });
  });

  it('rejects a record without a messages array', () => {
    expect(readLmStudioChat({ name: 'Preset' }, FILE_NAME)).toBeUndefined();
  });
});

describe('turns', () => {
  it.each([
    [1, 'second'],
    [9, 'third'],
    [-1, 'first'],
    [undefined, 'first'],
  ])('maps currentlySelected %s to the %s version', (currentlySelected, expected) => {
    const versions = ['first', 'second', 'third'].flatMap(text => buildUserTurn(text).versions);
    expect(readTurns({ versions, currentlySelected })).toEqual([['user', expected]]);
  });

  it('ignores the preprocessed copy of a prompt', () => {
    const preprocessed = { role: 'user', content: [buildTextPart('Context. Hello')] };
    expect(readTurns(buildUserTurn('Hello', { preprocessed }))).toEqual([['user', 'Hello']]);
  });

  it('accepts a bare turn with string content', () => {
    expect(readTurns({ role: 'assistant', content: 'Hi' })).toEqual([['assistant', 'Hi']]);
  });

  it('names an attached file', () => {
    const content = [{ type: 'file', name: 'plan.pdf', fileIdentifier: '17 - 1.pdf' }];
    expect(readTurns(buildUserTurn('', { content }))).toEqual([['user', '[File: plan.pdf]']]);
  });

  it('dates an answer by its stepIdentifier and leaves a prompt undated', () => {
    expect(readChat({}).messages.map(message => message.createdAt)).toEqual([
      undefined,
      '2026-03-10T12:00:05.000Z',
    ]);
  });
});

describe('assistant steps', () => {
  const readSteps = (...steps: object[]) => readTurns(buildAssistantTurn(steps));

  it('joins parts directly and blocks with a blank line', () => {
    const splitBlock = buildContentBlock(['Cordi', 'erite'].map(buildTextPart));
    expect(readSteps(splitBlock, buildTextBlock('Done'))).toEqual([
      ['assistant', 'Cordierite\n\nDone'],
    ]);
  });

  it.each([
    { type: 'text', text: '<|channel|>', isStructural: true },
    { type: 'futurePart', text: 'Hidden' },
  ])('drops the part %j', part => {
    expect(readSteps(buildContentBlock([part, buildTextPart('Answer')]))).toEqual([
      ['assistant', 'Answer'],
    ]);
  });

  it.each([
    'debugInfoBlock',
    'toolStatus',
    'requestConfirmToolCall',
    'status',
    'citationBlock',
    'futureStep',
  ])('drops a %s step', type => {
    expect(readSteps(buildTextBlock('Hidden', { type }), buildTextBlock('Answer'))).toEqual([
      ['assistant', 'Answer'],
    ]);
  });

  it('reads a thinking block as reasoning', () => {
    const thinkingBlock = buildTextBlock('Hmm', { style: { type: 'thinking', ended: true } });
    expect(readSteps(thinkingBlock, buildTextBlock('Answer'))).toEqual([
      ['reasoning', 'Hmm'],
      ['assistant', 'Answer'],
    ]);
  });

  it('splits inline <think> text from the answer', () => {
    expect(readSteps(buildTextBlock('<think>Hmm</think>\n\nAnswer'))).toEqual([
      ['reasoning', 'Hmm'],
      ['assistant', 'Answer'],
    ]);
  });

  it.each([
    { name: 'search', parameters: { query: 'kiln' } },
    { toolCallRequest: { name: 'search', arguments: { query: 'kiln' } } },
  ])('reads the tool call %j', request => {
    expect(readSteps(buildContentBlock([{ type: 'toolCallRequest', ...request }]))).toEqual([
      ['tool', '**search**\n\n```json\n{"query":"kiln"}\n```'],
    ]);
  });

  it.each(['1200 °C', JSON.stringify([buildTextPart('1200 °C')])])(
    'reads the tool result %s',
    content => {
      expect(readSteps(buildContentBlock([{ type: 'toolCallResult', content }]))).toEqual([
        ['tool', '```\n1200 °C\n```'],
      ]);
    }
  );
});
