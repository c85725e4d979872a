import { expect, it } from 'vitest';
import { conversationsOf, looseFile } from '../../__tests__/support/read';

async function readChat(record: object) {
  const [conversation] = await conversationsOf('gemini', looseFile('conversation_17.txt', record));
  return conversation!;
}

it('takes the id from the file name and the other fields from the record', async () => {
  const conversation = await readChat({
    title: 'Thread summary',
    creation_time: '2026-08-09T17:34:00.153210+00:00',
    last_modification_time: '2026-08-09T17:35:00Z',
    conversation_turns: [{ user_turn: { prompt: 'Summarise' } }],
  });

  expect(conversation).toMatchObject({
    externalId: 'conversation_17',
    title: 'Thread summary',
    createdAt: '2026-08-09T17:34:00.153Z',
    updatedAt: '2026-08-09T17:35:00.000Z',
  });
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
    model_thoughts: [{ headline: 'Reading', description: 'Looking for the date.' }],
    text: [{ data: 'Friday.' }, { cards: [{ content: 'A draft' }] }],
    images: [{}],
    citations: [{ url: 'https://example.com/plan', display_text: 'Plan' }],
  };

  const { messages } = await readChat({ conversation_turns: [{ system_turn: systemTurn }] });

  expect(messages).toEqual([
    { role: 'assistant', kind: 'reasoning', content: '**Reading**\n\nLooking for the date.' },
    {
      role: 'assistant',
      content: 'Friday.\n\nA draft\n\n[Image]\n\n**Sources**\n\n- [Plan](https://example.com/plan)',
    },
  ]);
});
