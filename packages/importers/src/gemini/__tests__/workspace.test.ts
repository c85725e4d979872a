import { expect, it } from 'vitest';
import { conversationsOf, looseFile } from '../../__tests__/support/read';

async function readChat(record: object, fileName = 'conversation_17.txt') {
  const [conversation] = await conversationsOf('gemini', looseFile(fileName, record));
  return conversation!;
}

it('takes the id from the file name and the other fields from the record', async () => {
  const conversation = await readChat({
    title: 'Glaze order',
    creation_time: '2026-04-21T09:12:00.625400+00:00',
    last_modification_time: '2026-04-21T09:13:00Z',
    conversation_turns: [{ user_turn: { prompt: 'List the items' } }],
  });

  expect(conversation).toMatchObject({
    externalId: 'conversation_17',
    title: 'Glaze order',
    createdAt: '2026-04-21T09:12:00.625Z',
    updatedAt: '2026-04-21T09:13:00.000Z',
  });
});

it.each([
  ['conversation_17(1).txt', 'conversation_17(1)'],
  ['conversation_17 (1).txt', 'conversation_17'],
])('gives the file %s the id %s', async (fileName, expected) => {
  const record = { conversation_turns: [{ user_turn: { prompt: 'Prompt' } }] };
  expect((await readChat(record, fileName)).externalId).toBe(expected);
});

it('keeps array order regardless of turn_index', async () => {
  const { messages } = await readChat({
    conversation_turns: [
      { user_turn: { prompt: 'Prompt', turn_index: 1 } },
      { system_turn: { text: [{ data: 'Answer' }], turn_index: 0 } },
    ],
  });

  expect(messages).toEqual([
    { role: 'user', content: 'Prompt' },
    { role: 'assistant', content: 'Answer' },
  ]);
});

it('reads the thoughts, cards, images and citations of a system_turn', async () => {
  const systemTurn = {
    model_thoughts: [{ headline: 'Counting', description: 'Adding up the jars.' }],
    text: [{ data: 'Twelve.' }, { cards: [{ content: 'A draft' }] }],
    images: [{}],
    citations: [{ url: 'https://example.com/plan', display_text: 'Plan' }],
  };

  const { messages } = await readChat({ conversation_turns: [{ system_turn: systemTurn }] });

  expect(messages).toEqual([
    { role: 'assistant', kind: 'reasoning', content: '**Counting**\n\nAdding up the jars.' },
    {
      role: 'assistant',
      content: 'Twelve.\n\nA draft\n\n[Image]\n\n**Sources**\n\n- [Plan](https://example.com/plan)',
    },
  ]);
});
