import { describe, expect, it } from 'vitest';
import { conversationsOf, looseFile } from '../../__tests__/support/read';

const PROMPT_CHUNK = { role: 'user', text: 'Hi' };

async function readChat(chunks: object[], overrides: object = {}) {
  const chunkedPrompt = { chunks, pendingInputs: [{ role: 'user', text: 'Unsent' }] };
  const file = looseFile('Icy poem.json', { chunkedPrompt, ...overrides });
  const [conversation] = await conversationsOf('gemini', file);
  return conversation!;
}

it('takes the title from the file name', async () => {
  expect((await readChat([PROMPT_CHUNK])).title).toBe('Icy poem');
});

it('takes the model from runSettings, without its prefix', async () => {
  const runSettings = { model: 'models/gemini-2.5-pro' };
  expect((await readChat([PROMPT_CHUNK], { runSettings })).model).toBe('gemini-2.5-pro');
});

it('reads systemInstruction as a system message', async () => {
  const { messages } = await readChat([PROMPT_CHUNK], { systemInstruction: { text: 'Be brief' } });
  expect(messages[0]).toEqual({ role: 'system', content: 'Be brief' });
});

it.each([
  [
    { role: 'model', text: 'Hello', parts: [{ text: 'Hel' }, { text: 'lo' }] },
    { role: 'assistant', content: 'Hello' },
  ],
  [
    { role: 'model', text: 'Hmm', isThought: true },
    { role: 'assistant', kind: 'reasoning', content: 'Hmm' },
  ],
  [
    { executableCode: { language: 'PYTHON', code: '6*7' } },
    { role: 'tool', content: '```python\n6*7\n```' },
  ],
  [{ codeExecutionResult: { output: '42' } }, { role: 'tool', content: '```\n42\n```' }],
  [
    { role: 'user', driveDocument: { id: 'd1' } },
    { role: 'user', content: '[File]' },
  ],
  [
    { role: 'user', inlineImage: { data: 'iVBORw0KGgo=' } },
    { role: 'user', content: '[Image]' },
  ],
  [
    { role: 'user', youtubeVideo: { id: 'v1' } },
    { role: 'user', content: '[Video] https://youtu.be/v1' },
  ],
  [
    { role: 'model', errorMessage: 'Quota exceeded' },
    { role: 'system', content: 'Quota exceeded' },
  ],
])('reads the chunk %j', async (chunk, expected) => {
  expect((await readChat([PROMPT_CHUNK, chunk])).messages.slice(1)).toEqual([expected]);
});

it('keeps the order of thoughts, text and code runs within one chunk', async () => {
  const parts = [
    { text: 'Hmm', thought: true },
    { text: 'Let me ' },
    { text: 'see.' },
    { executableCode: { code: '6*7' } },
    { codeExecutionResult: { output: '42' } },
    { text: 'It is 42.' },
  ];

  const { messages } = await readChat([{ role: 'model', text: 'HmmLet me see.It is 42.', parts }]);

  expect(messages).toEqual([
    { role: 'assistant', kind: 'reasoning', content: 'Hmm' },
    { role: 'assistant', content: 'Let me see.' },
    { role: 'tool', content: '```\n6*7\n```' },
    { role: 'tool', content: '```\n42\n```' },
    { role: 'assistant', content: 'It is 42.' },
  ]);
});

it('keeps an answer whose parts hold only the thoughts', async () => {
  const chunk = { role: 'model', text: 'Answer', parts: [{ text: 'Hmm', thought: true }] };
  expect((await readChat([chunk])).messages).toEqual([
    { role: 'assistant', kind: 'reasoning', content: 'Hmm' },
    { role: 'assistant', content: 'Answer' },
  ]);
});

describe('externalId', () => {
  const buildChunk = (role: string, text: string, minute: number) => ({
    role,
    text,
    createTime: `2026-03-19T13:0${minute}:00.250Z`,
  });
  const prompt = buildChunk('user', 'Write a poem', 0);
  const answer = buildChunk('model', 'Ice', 1);
  const followUp = buildChunk('user', 'Longer', 2);
  const otherFollowUp = buildChunk('user', 'Shorter', 3);
  const branchStart = [prompt, { ...answer, branchParent: { promptId: 'prompts/p1' } }];
  type ChatFile = [name: string, chunks: object[]];

  async function readId([name, chunks]: ChatFile): Promise<string> {
    const file = looseFile(name, { chunkedPrompt: { chunks } });
    return (await conversationsOf('gemini', file))[0]!.externalId;
  }

  it('has the form that archives store', async () => {
    expect(await readId(['Poem', [prompt]])).toBe('ai-studio:1773925200250-bfe052015ccae542');
  });

  it.each<[string, ChatFile, ChatFile]>([
    ['a chat grows', ['Poem', [prompt]], ['Poem', [prompt, answer, followUp]]],
    ['the file gains an extension', ['Poem', [prompt]], ['Poem.json', [prompt, answer]]],
    [
      'a chat that starts with undated chunks grows',
      ['Poem', [PROMPT_CHUNK, prompt]],
      ['Poem', [PROMPT_CHUNK, prompt, answer]],
    ],
    [
      'a branch grows',
      ['Branch of Poem', [...branchStart, followUp]],
      ['Branch of Poem', [...branchStart, followUp, otherFollowUp]],
    ],
  ])('stays the same when %s', async (_, before, after) => {
    expect(await readId(after)).toBe(await readId(before));
  });

  it.each<[string, ChatFile, ChatFile]>([
    [
      'chats that start with the same prompt at different times',
      ['Poem', [prompt]],
      ['Poem', [buildChunk('user', prompt.text, 5)]],
    ],
    [
      'undated chats that start with the same prompt',
      ['Poem', [PROMPT_CHUNK, { role: 'model', text: 'Ice' }]],
      ['Poem', [PROMPT_CHUNK, { role: 'model', text: 'Snow' }]],
    ],
    ['a chat and its branch', ['Poem', [prompt, answer]], ['Poem', [...branchStart, followUp]]],
    ['a chat and its unused branch', ['Poem', [prompt, answer, followUp]], ['Poem', branchStart]],
    [
      'two branches',
      ['Branch of Poem', [...branchStart, followUp]],
      ['Branch of Poem', [...branchStart, otherFollowUp]],
    ],
    [
      'two branches whose branchParent chunk was deleted',
      ['Branch of Poem', [prompt, followUp]],
      ['Branch of Poem', [prompt, otherFollowUp]],
    ],
    ['a chat and its renamed copy', ['Poem', [prompt, answer]], ['Poem (2)', [prompt, followUp]]],
    [
      'two copies',
      ['Copy of Poem', [prompt, answer, followUp]],
      ['Copy of Poem', [prompt, answer, otherFollowUp]],
    ],
  ])('differs between %s', async (_, first, second) => {
    expect(await readId(second)).not.toBe(await readId(first));
  });
});
