import { describe, expect, it } from 'vitest';
import { safeFileName, toTranscript, type Transcribable } from '../transcript';

function formatMessages(...messages: Partial<Transcribable['messages'][number]>[]) {
  const defaults = {
    role: 'user',
    kind: 'text',
    content: '',
    model: null,
    createdAt: null,
  } as const;
  return toTranscript({
    title: 'Regex\nlookahead',
    source: 'claude',
    model: null,
    createdAt: '2026-03-01T11:00:00+01:00',
    messages: messages.map(message => ({ ...defaults, ...message })),
  });
}

describe('toTranscript', () => {
  it('writes a header and one section per message', () => {
    const transcript = formatMessages(
      { content: 'Why?' },
      { role: 'assistant', kind: 'reasoning', content: 'Because.', model: 'opus' }
    );
    expect(transcript.split('\n\n')).toEqual([
      '# Regex lookahead',
      'Claude · Unknown model · 2026-03-01 10:00 UTC',
      '## You',
      'Why?',
      '## Assistant (reasoning) · opus',
      'Because.\n',
    ]);
  });

  it.each([
    ['```js\ncode', '```js\ncode\n```'],
    ['````\n```\ncode\n```', '````\n```\ncode\n```\n````'],
    ['```\ncode\n```', '```\ncode\n```'],
    ['```inline```', '```inline```'],
  ])('leaves no code fence open after %j', (content, expected) => {
    expect(formatMessages({ content }).split('## You\n\n')[1]).toBe(`${expected}\n`);
  });
});

describe('safeFileName', () => {
  it.each([
    ['../../notes/todo', 'notes todo'],
    ['What is a: "monad"?', 'What is a monad'],
    ['CON', '_CON'],
    ['nul.txt', '_nul.txt'],
    ['-rf. ', 'rf'],
    ['???', 'Conversation'],
    ['数据库索引', '数据库索引'],
  ])('converts %j to %j', (title, expected) => {
    expect(safeFileName(title)).toBe(expected);
  });
});
