import {
  SOURCES,
  type ConversationInput,
  type MessageInput,
  type Source,
} from '@aforesaid/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createAnswer,
  createAttachment,
  createConversation,
  createPrompt,
  createReasoning,
  createToolOutput,
  createTurns,
  getContents,
  getTimestamp,
} from '../../__tests__/support/conversations';
import type { Archived } from '../archived';
import { toCopy } from '../copy';
import { mergeCopy } from '../merge';

type Version = Partial<ConversationInput>;

const OLDER = getTimestamp(50);
const NEWER = getTimestamp(200);
const NOW = getTimestamp(1000);
const SYSTEM_MESSAGE: MessageInput = { role: 'system', content: 'instructions' };

const createCopy = (version: Version) => toCopy(createConversation('a', version));

function storeVersion(version: Version) {
  return mergeCopy(undefined, createCopy(version), { source: 'chatgpt', now: NOW });
}

function mergeVersions(stored: Version, incoming: Version, source: Source = 'chatgpt') {
  return mergeCopy(storeVersion(stored)!, createCopy(incoming), { source, now: NOW });
}

/** The message contents after merging a copy whose `updatedAt` is later. */
function mergeNewer(stored: MessageInput[], incoming: MessageInput[], source?: Source) {
  const incomingVersion = { messages: incoming, updatedAt: NEWER };
  return getContents(mergeVersions({ messages: stored }, incomingVersion, source)?.messages);
}

describe('the first copy', () => {
  it('is skipped if all its messages are whitespace', () => {
    expect(storeVersion({ messages: [createPrompt(' \n'), createAnswer('')] })).toBeNull();
  });

  it('defaults its title to the first prompt', () => {
    const messages = [createAnswer('Hello'), createPrompt('  Explain\n\nlookahead ')];
    expect(storeVersion({ title: ' ', messages })?.title).toBe('Explain lookahead');
  });

  it('leaves attachments and image placeholders out of its default title', () => {
    const messages = [createAttachment('file text'), createPrompt('[Image]\nWhat is this?')];
    expect(storeVersion({ title: null, messages })?.title).toBe('What is this?');
  });

  it('defaults its timestamps to those of its messages', () => {
    expect(
      storeVersion({ createdAt: null, updatedAt: null, messages: createTurns(3, 7) })
    ).toMatchObject({ createdAt: getTimestamp(3), updatedAt: getTimestamp(7) });
  });

  it('defaults its model to that of the last message with one', () => {
    const messages = ['o3', 'gpt-5', null].map(model => ({ ...createAnswer('text'), model }));
    expect(storeVersion({ messages })?.model).toBe('gpt-5');
  });
});

describe('a stale copy is skipped when it', () => {
  const stored = { messages: createTurns(1, 2) };

  it('is identical', () => {
    expect(mergeVersions(stored, stored)).toBeNull();
  });

  it('has an earlier updatedAt', () => {
    expect(mergeVersions(stored, { messages: createTurns(8, 9), updatedAt: OLDER })).toBeNull();
  });

  it('has an earlier updatedAt written with a UTC offset', () => {
    const incoming = { messages: createTurns(9), updatedAt: '2026-03-01T19:00:00+09:00' };
    expect(mergeVersions(stored, incoming)).toBeNull();
  });

  it('has the same updatedAt and only omits messages', () => {
    expect(mergeVersions(stored, { messages: createTurns(2) })).toBeNull();
  });

  it('has no updatedAt and only omits messages', () => {
    expect(mergeVersions(stored, { messages: createTurns(1), updatedAt: null })).toBeNull();
  });
});

describe('a blanked Claude copy with a later updatedAt', () => {
  const attachment = createAttachment('notes.txt\n\nfile text');
  const placeholder = createPrompt('[File: notes.txt]');
  const firstPrompt = createPrompt('Summarize\n\n[File: notes.txt]');
  const secondPrompt = createPrompt('Shorter');
  const stored = {
    messages: [firstPrompt, attachment, createAnswer('Long'), secondPrompt, createAnswer('Short')],
  };

  it.each([
    ['no messages', []],
    ['empty messages', [createPrompt(''), createAnswer('')]],
    ['a file placeholder', [placeholder]],
    ['a file placeholder and the attachment', [placeholder, attachment]],
    ['every user message', [firstPrompt, attachment, secondPrompt]],
    ['a file placeholder and one prompt', [placeholder, secondPrompt]],
  ])('is skipped when it is left with %s', (_, messages) => {
    expect(mergeVersions(stored, { title: '', messages, updatedAt: NEWER }, 'claude')).toBeNull();
  });

  it('does not erase an unanswered prompt', () => {
    const incoming = { messages: [placeholder, attachment], updatedAt: NEWER };
    expect(mergeVersions({ messages: [firstPrompt, attachment] }, incoming, 'claude')).toBeNull();
  });

  it('does not erase the one answer that was blanked', () => {
    const incoming = createTurns(1, 2).with(1, createAnswer('', 1));
    expect(mergeNewer(createTurns(1, 2), incoming, 'claude')).toEqual(
      getContents(createTurns(1, 2))
    );
  });
});

describe('a newer copy', () => {
  it.each([
    ['appends a turn', createTurns(1, 2, 3)],
    ['switches to another branch', createTurns(1, 5)],
    ['deletes the last turn', createTurns(1)],
    ['deletes the first turn', createTurns(2)],
    ['is one edited, unanswered prompt', [createPrompt('edited', 5)]],
  ])('replaces the messages when it %s', (_, incoming) => {
    expect(mergeNewer(createTurns(1, 2), incoming)).toEqual(getContents(incoming));
  });

  it('removes an answer that preceded the first prompt', () => {
    expect(mergeNewer([createAnswer('orphan')], createTurns(1))).toEqual(['prompt 1', 'answer 1']);
  });

  it('keeps a system message that preceded the first prompt', () => {
    expect(mergeNewer([SYSTEM_MESSAGE, ...createTurns(1)], createTurns(1, 2))).toEqual(
      getContents([SYSTEM_MESSAGE, ...createTurns(1, 2)])
    );
  });

  it.each(['instructions', 'new instructions'])(
    'is skipped if only the system message %j is not blank',
    content => {
      const stored = { messages: [SYSTEM_MESSAGE, ...createTurns(1)] };
      const messages = [{ ...SYSTEM_MESSAGE, content }, createPrompt(''), createAnswer('')];
      expect(mergeVersions(stored, { messages, updatedAt: NEWER }, 'local')).toBeNull();
    }
  );

  it('renames the conversation', () => {
    expect(mergeVersions({}, { title: 'Renamed' })?.title).toBe('Renamed');
  });

  it('keeps the stored title, model and createdAt if it has none', () => {
    const incoming = { title: null, createdAt: null, messages: createTurns(1, 2) };
    expect(mergeVersions({ title: 'Stored', model: 'o3' }, incoming)).toMatchObject({
      title: 'Stored',
      model: 'o3',
      createdAt: getTimestamp(0),
    });
  });

  it('is not compared with a defaulted updatedAt', () => {
    const stored = { createdAt: null, updatedAt: null, messages: [createPrompt('prompt 1')] };
    expect(mergeVersions(stored, { updatedAt: OLDER })?.updatedAt).toBe(OLDER);
  });
});

describe('a slim copy', () => {
  const prompt = createPrompt('prompt', 1);
  const attachment = createAttachment('attachment', 1);
  const reasoning = createReasoning('reasoning', 2);
  const answer = createAnswer('answer', 4);
  const fullTurn = [prompt, attachment, reasoning, createToolOutput('tool', 3), answer];

  it('keeps the attachment, reasoning and tool messages of an existing turn', () => {
    expect(mergeNewer(fullTurn, [prompt, answer, ...createTurns(9)])).toEqual(
      getContents([...fullTurn, ...createTurns(9)])
    );
  });

  it('keeps them when it rewords the answer', () => {
    expect(mergeNewer(fullTurn, [prompt, createAnswer('reworded', 4)])).toEqual(
      getContents(fullTurn).with(-1, 'reworded')
    );
  });

  it('keeps tool messages when it has its own reasoning', () => {
    expect(mergeNewer(fullTurn, [prompt, createReasoning('summary', 2), answer])).toEqual(
      getContents(fullTurn).with(2, 'summary')
    );
  });

  it('keeps only the attachment when the answer was regenerated', () => {
    expect(mergeNewer(fullTurn, [prompt, createAnswer('regenerated', 9)])).toEqual([
      'prompt',
      'attachment',
      'regenerated',
    ]);
  });

  it('keeps the model and createdAt of an existing message', () => {
    const stored = { messages: [prompt, { ...answer, model: 'o3' }] };
    const incoming = { messages: [prompt, createAnswer('answer')], updatedAt: NEWER };
    expect(mergeVersions(stored, incoming)?.messages[1]).toMatchObject({
      model: 'o3',
      createdAt: answer.createdAt,
    });
  });

  it('keeps a tool message in its own turn when the prompt repeats', () => {
    const repeated = createPrompt('continue');
    const [first, second] = [createAnswer('first'), createAnswer('second')];
    const stored = [repeated, first, repeated, createToolOutput('tool'), second];
    expect(mergeNewer(stored, [repeated, first, repeated, second])).toEqual(getContents(stored));
  });

  it('does not attach a stored answer to a later prompt with the same text', () => {
    const stored = [...createTurns(1), createPrompt('continue', 2), createAnswer('old', 3)];
    const incoming = [...createTurns(5), createPrompt('continue', 6)];
    expect(mergeNewer(stored, incoming)).toEqual(getContents(incoming));
  });
});

describe('a Gemini copy', () => {
  it.each([
    ['some', createTurns(2, 3)],
    ['all', createTurns(3)],
  ])('keeps the stored turns when %s of them have expired', (_, incoming) => {
    expect(mergeNewer(createTurns(1, 2), incoming, 'gemini')).toEqual(
      getContents(createTurns(1, 2, 3))
    );
  });

  it('keeps the title and createdAt of an expired first turn', () => {
    const incoming = { title: 'prompt 2', createdAt: getTimestamp(2), messages: createTurns(2) };
    expect(
      mergeVersions({ title: 'prompt 1' }, { ...incoming, updatedAt: NEWER }, 'gemini')
    ).toMatchObject({ title: 'prompt 1', createdAt: getTimestamp(0) });
  });

  it('is skipped if expiry is its only change', () => {
    const stored = { title: 'prompt 1', messages: createTurns(1, 2) };
    const incoming = { title: 'prompt 2', messages: createTurns(2) };
    expect(mergeVersions(stored, incoming, 'gemini')).toBeNull();
  });

  it('keeps an expired turn whose prompt is repeated by its first turn', () => {
    const expired = [createPrompt('continue', 1), createAnswer('first', 1)];
    const incoming = [createPrompt('continue', 2), createAnswer('second', 2)];
    expect(mergeNewer(expired, incoming, 'gemini')).toEqual(getContents([...expired, ...incoming]));
  });

  it('does not duplicate turns whose timestamps are shifted by a time zone', () => {
    const shifted = [createPrompt('prompt 1', 61), createAnswer('answer 1', 61)];
    expect(mergeNewer(createTurns(1), shifted, 'gemini')).toEqual(['prompt 1', 'answer 1']);
  });
});

describe('an older Gemini copy', () => {
  const createExport = (...turnNumbers: number[]) => ({
    title: `prompt ${turnNumbers[0]}`,
    createdAt: getTimestamp(turnNumbers[0]!),
    updatedAt: getTimestamp(turnNumbers.at(-1)!),
    messages: createTurns(...turnNumbers),
  });

  it.each(['012', '021', '102', '120', '201', '210'])('loses no turn in import order %s', order => {
    const exports = [createExport(1, 2), createExport(2, 3, 4), createExport(4, 5)];
    let stored: Archived | undefined;
    for (const index of order) {
      const copy = createCopy(exports[Number(index)]!);
      stored = mergeCopy(stored, copy, { source: 'gemini', now: NOW }) ?? stored;
    }
    expect(stored).toMatchObject(createExport(1, 2, 3, 4, 5));
  });

  it('is skipped if all its turns are stored', () => {
    expect(mergeVersions(createExport(1, 2, 3), createExport(1, 2), 'gemini')).toBeNull();
  });

  it('is skipped if its timestamps are only shifted by a time zone', () => {
    const messages = [createPrompt('prompt 61', 1), createAnswer('answer 61', 1)];
    expect(mergeVersions(createExport(61), { ...createExport(1), messages }, 'gemini')).toBeNull();
  });

  it('adds a turn whose prompt repeats a stored one', () => {
    const first = [createPrompt('continue', 1), createAnswer('first', 1)];
    const second = [createPrompt('continue', 2), createAnswer('second', 2)];
    const older = { messages: first, updatedAt: OLDER };

    const merged = mergeVersions({ messages: second }, older, 'gemini');

    expect(merged?.messages).toMatchObject([...first, ...second]);
  });
});

describe('for generated conversations', () => {
  const PARAMETERS = { seed: 1, numRuns: 500 };
  const anySource = fc.constantFrom(...SOURCES);
  const anyMessages = fc
    .array(fc.subarray([createAttachment, createReasoning, createToolOutput]), { minLength: 1 })
    .map(turns =>
      turns.flatMap((factories, turnIndex) =>
        [createPrompt, ...factories, createAnswer].map((createMessage, index) =>
          createMessage(`message ${turnIndex}.${index}`, turnIndex)
        )
      )
    );
  const anySubset = anyMessages.chain(messages =>
    fc.record({ messages: fc.constant(messages), subset: fc.subarray(messages) })
  );

  it('a newer copy that still has every prompt erases nothing', () => {
    const property = fc.property(anySubset, anySource, ({ messages, subset }, source) => {
      const slim = messages.filter(
        message => subset.includes(message) || (message.role === 'user' && !message.kind)
      );
      expect(mergeNewer([...messages], [...slim, ...createTurns(99)], source)).toEqual(
        getContents([...messages, ...createTurns(99)])
      );
    });
    fc.assert(property, PARAMETERS);
  });

  it('merging is idempotent', () => {
    const property = fc.property(
      anyMessages,
      anySubset,
      anySource,
      (stored, { subset }, source) => {
        const incoming = { messages: subset, updatedAt: NEWER };
        const merged = mergeVersions({ messages: stored }, incoming, source);
        fc.pre(merged !== null);
        expect(mergeCopy(merged, createCopy(incoming), { source, now: NOW })).toBeNull();
      }
    );
    fc.assert(property, PARAMETERS);
  });
});
