import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  attachmentNames,
  fenced,
  finishConversation,
  sourceList,
  toIsoTime,
  trimBlock,
  type ConversationDraft,
} from '..';

function finished(draft: ConversationDraft) {
  const outcome = finishConversation(draft);
  if (outcome.type !== 'conversation') throw new Error(`It is ${outcome.type}.`);
  return outcome.conversation;
}
const prompt = (content: string, createdAt?: string) => ({
  role: 'user' as const,
  content,
  createdAt,
});

describe('toIsoTime', () => {
  it.each([
    1772366400.123,
    '1772366400.123',
    1772366400123,
    1772366400123000,
    1772366400123e6,
    '2026-03-01T12:00:00.123999Z',
    '2026-03-01T12:00:00.123456+00:00',
    '2026-03-01T17:30:00.123+0530',
    ' 2026-03-01 12:00:00.123 ',
  ])('reads %s', value => expect(toIsoTime(value)).toBe('2026-03-01T12:00:00.123Z'));

  it('formats like Date.prototype.toISOString', () => {
    const property = fc.property(fc.integer({ min: 1e11, max: 1e14 - 1 }), millis => {
      expect(toIsoTime(millis)).toBe(new Date(millis).toISOString());
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it.each([null, '', 0, -5, Infinity, 'soon', '2026-13-01T00:00:00Z', '9999-12-31', {}])(
    'finds no time in %s',
    value => expect(toIsoTime(value)).toBeUndefined()
  );
});

describe('Markdown', () => {
  it('fences code with more backticks than it holds', () => {
    expect(fenced('a\n````\nb\n', 'md')).toBe('`````md\na\n````\nb\n`````');
    expect(fenced('x', 'not a\nlanguage')).toBe('```\nx\n```');
  });

  it('trims a block but keeps its first line in step with the next', () => {
    expect(trimBlock('\n\n    if a:\n        b\n')).toBe('    if a:\n        b');
    expect(trimBlock(' Sure.\nHere.')).toBe('Sure.\nHere.');
  });

  it('lists each web source once, in a form that its title and address cannot break', () => {
    const links = [
      { url: 'https://a.example/x_(y)' },
      { url: 'https://a.example/x_(y)', title: '[PDF] *A*\nB' },
      { url: 'javascript:void 0', title: 'No' },
      { url: 'https://b.example' },
    ];
    expect(sourceList(links)).toBe(
      '**Sources**\n\n- [(PDF) \\*A\\* B](https://a.example/x_%28y%29)\n- <https://b.example>'
    );
  });

  it('names each attachment once', () => {
    expect(attachmentNames(['my_notes.txt', '', '__init__.py', 'my_notes.txt'])).toBe(
      '[File: my_notes.txt]\n\n[File: \\_\\_init\\_\\_.py]'
    );
  });
});

describe('finishConversation', () => {
  it('counts a chat as blank when nobody said anything', () => {
    const messages = [{ role: 'system' as const, content: 'Be brief.' }, prompt(' \n\0')];
    expect(finishConversation({ title: 'Named', messages })).toEqual({ type: 'blank' });
  });

  it('makes text fit to store', () => {
    expect(finished({ messages: [prompt('a\0b \ud83d')] }).messages[0]!.content).toBe('ab \ufffd');
  });

  it.each([
    ['What is this?\n\n[Image]\n\n[File: kiln.jpg]', 'What is this?'],
    ['[File: kiln.jpg]', '[File: kiln.jpg]'],
    ['word '.repeat(50), `${'word '.repeat(14)}word…`],
    ['😀'.repeat(100), `${'😀'.repeat(79)}…`],
  ])('titles a chat after its first prompt', (content, title) => {
    expect(finished({ title: ' ', messages: [prompt(content)] }).title).toBe(title);
  });

  it('takes missing times from the messages, and makes none up', () => {
    const [early, late] = ['2026-01-01T00:00:00.000Z', '2026-02-01T00:00:00.000Z'];
    const dated = finished({ messages: [prompt('a', late), prompt('b'), prompt('c', early)] });
    expect(dated).toMatchObject({ createdAt: early, updatedAt: late });
    expect(finished({ updatedAt: late, messages: [prompt('a')] }).createdAt).toBe(late);
    expect(finished({ messages: [prompt('a')] }).createdAt).toBeUndefined();
  });

  it('gives a chat with no id one made of all its messages, and not of its times', () => {
    const idOf = (...messages) => finished({ messages }).externalId;
    expect(idOf(prompt('a'))).toBe(idOf(prompt('a', '2026-01-01T00:00:00.000Z')));
    expect(idOf(prompt('a'), prompt('b'))).not.toBe(idOf(prompt('a'), prompt('c')));
  });
});
