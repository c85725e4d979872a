import { expect, it } from 'vitest';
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
