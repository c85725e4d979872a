import fc from 'fast-check';
import { expect, it } from 'vitest';
import { IMPORT_BATCHES, inBatches, PUSH_BATCHES, type BatchLimits, type ReadOutcome } from '..';
import { collect } from './support/read';

const MB = 1024 * 1024;
const bytesOf = (value: unknown) => Buffer.byteLength(JSON.stringify(value));

function chat(content: string) {
  const conversation = {
    externalId: 'a',
    title: 'T',
    messages: [{ role: 'user' as const, content }],
  };
  return { type: 'conversation' as const, conversation };
}
const chatOfBytes = (bytes: number) => chat('x'.repeat(bytes - bytesOf(chat('').conversation)));

async function shapeOf(outcomes: ReadOutcome[], limits: BatchLimits) {
  const steps = await collect(inBatches(outcomes, limits));
  return steps.map(step => (step.type === 'batch' ? step.conversations.length : step));
}

it('fills batches to 50 and pushes to 100, and passes the rest through', async () => {
  const chats = [{ type: 'blank' }, ...Array(120).fill(chat('hi'))];
  expect(await shapeOf(chats, IMPORT_BATCHES)).toEqual([{ type: 'blank' }, 50, 50, 20]);
  expect(await shapeOf(chats, PUSH_BATCHES)).toEqual([{ type: 'blank' }, 100, 20]);
});

it('sends a large conversation alone, up to exactly 32 MB, and reports a larger one', async () => {
  const chats = [chat('a'), chatOfBytes(32 * MB), chatOfBytes(32 * MB + 1), chat('b'), chat('c')];
  const reason = 'It is larger than the 32 MB limit for one conversation.';
  expect(await shapeOf(chats, IMPORT_BATCHES)).toEqual([
    1,
    1,
    { type: 'failed', title: 'T', reason },
    2,
  ]);
});

it('serializes the conversations of each batch as one JSON array', async () => {
  const [first, second, third] = ['a "b"', '数据\n😀', 'c'].map(chat);
  const steps = await collect(inBatches([first, second, third], { conversations: 2, bytes: MB }));
  expect(steps).toMatchObject([
    { conversationsJson: JSON.stringify([first.conversation, second.conversation]) },
    { conversationsJson: JSON.stringify([third.conversation]) },
  ]);
});

it('keeps every request within its size in UTF-8, in order, and loses nothing', async () => {
  const contents = fc.array(fc.string({ unit: 'binary', maxLength: 150, size: 'max' }));
  const property = fc.asyncProperty(contents, async texts => {
    const chats = texts.map(chat);
    const steps = await collect(inBatches(chats, { conversations: 3, bytes: 600 }));
    const batches = steps.filter(step => step.type === 'batch');
    for (const { conversations } of batches) {
      expect(bytesOf({ batchId: crypto.randomUUID(), conversations })).toBeLessThanOrEqual(600);
    }
    const fitting = chats.map(each => each.conversation).filter(each => bytesOf(each) <= 500);
    expect(batches.flatMap(batch => batch.conversations)).toEqual(fitting);
    expect(steps.length - batches.length).toBe(chats.length - fitting.length);
  });
  await fc.assert(property, { seed: 3 });
});
