import { describe, expect, it } from 'vitest';
import { CLAUDE_ROOT, buildClaudeRecord } from '../../__tests__/support/read';
import { readConversation } from '../conversation';

const read = (chat_messages: object[], rest = {}) =>
  readConversation({ uuid: 'c', chat_messages, ...rest }).conversation;

/** Prompts are named Q…, and each message's id is its text. */
const said = (text: string, minute: number, parent?: string | null) => ({
  uuid: text,
  text,
  sender: text.startsWith('Q') ? 'human' : 'assistant',
  created_at: `2026-03-01T10:0${minute}:00.123456+00:00`,
  parent_message_uuid: parent,
});
const order = (messages: object[], rest = {}) =>
  read(messages, rest)
    .messages.map(message => message.content)
    .join(' ');

it('keeps the id, title and times, and names a model only if the file does', () => {
  const chat = {
    id: 'c1',
    title: 'Glazes',
    createdAt: '2026-03-01T10:00:00.250Z',
    turns: ['Which?', 'Celadon.'],
  };
  expect(readConversation(buildClaudeRecord(chat)).conversation).toEqual({
    externalId: 'c1',
    title: 'Glazes',
    model: null,
    createdAt: '2026-03-01T10:00:00.250Z',
    updatedAt: '2026-03-01T10:02:00.250Z',
    messages: [
      { role: 'user', content: 'Which?', createdAt: '2026-03-01T10:00:00.250Z' },
      { role: 'assistant', content: 'Celadon.', createdAt: '2026-03-01T10:01:00.250Z' },
    ],
  });
  expect(read([said('Q', 0)], { model: 'claude-opus-4' }).model).toBe('claude-opus-4');
});

it('counts a chat with no messages, or with blanked ones, as blank', () => {
  expect(readConversation(buildClaudeRecord({ title: 'A', turns: [] }))).toEqual({ type: 'blank' });
  expect(readConversation(buildClaudeRecord({ title: '', turns: ['', ' '] }))).toEqual({
    type: 'blank',
  });
});

describe('without parent ids', () => {
  it('sorts by time, with a prompt before the answer that shares its time', () => {
    expect(order([said('Q2', 2), said('A1', 1, null), said('Q1', 1), said('A2', 2)])).toBe(
      'Q1 A1 Q2 A2'
    );
  });

  it('keeps turns apart when all share one time', () => {
    expect(order(['Q1', 'A1', 'Q2', 'A2'].map(text => said(text, 0, CLAUDE_ROOT)))).toBe(
      'Q1 A1 Q2 A2'
    );
  });

  it("keeps the file's order when there are no times", () => {
    const undated = ['A0', 'Q1', 'Q2', 'A2'].map(text => ({ ...said(text, 0), created_at: null }));
    expect(order(undated)).toBe('A0 Q1 Q2 A2');
  });
});

describe('with parent ids', () => {
  const tree = [
    said('Q1', 0, CLAUDE_ROOT),
    said('Q1-edited', 2, CLAUDE_ROOT),
    said('A2', 3, 'Q1-edited'),
    said('A2-retried', 3, 'Q1-edited'),
    said('A1', 1, 'Q1'),
  ];

  it('ends at the newest leaf, the later one on a tie', () => {
    expect(order(tree)).toBe('Q1-edited A2-retried');
  });

  it('ends at the current leaf where the file names it', () => {
    expect(order(tree, { current_leaf_message_uuid: 'A1' })).toBe('Q1 A1');
  });

  it('walks through empty messages', () => {
    const stopped = { ...said('A1', 1, 'Q1'), text: '' };
    expect(order([said('Q1', 0, CLAUDE_ROOT), stopped, said('Q2', 2, 'A1')])).toBe('Q1 Q2');
  });

  it('keeps the turns before a message that the export lacks', () => {
    const start = [said('Q1', 0, CLAUDE_ROOT), said('A1', 1, 'Q1')];
    const retries = [said('A2', 3, 'missing'), said('A2-retried', 4, 'missing')];
    expect(order([...start, ...retries])).toBe('Q1 A1 A2-retried');
  });

  it('keeps the turns from before parents were recorded, but no abandoned first prompt', () => {
    const old = [
      said('Q1', 0, null),
      said('A1', 0, null),
      said('Q2', 1, null),
      said('A2', 1, null),
    ];
    expect(order([...old, said('Q3', 2, 'A2'), said('A3', 3, 'Q3')])).toBe('Q1 A1 Q2 A2 Q3 A3');
    expect(
      order([said('Q1', 0, null), said('A1', 1, 'Q1'), said('Q2', 2, null), said('A2', 3, 'Q2')])
    ).toBe('Q2 A2');
  });
});

describe('a prompt', () => {
  it('leaves out notes that the user never saw, and keeps voice notes', () => {
    const content = [
      { type: 'text', text: 'Hello' },
      { type: 'injected_prompt_block', prompt: 'Memory', text: 'Memory' },
      { type: 'voice_note', title: 'Idea', text: 'A taller jug' },
    ];
    expect(order([{ sender: 'human', text: 'Hello Memory', content }])).toBe(
      'Hello\n\n**Idea**\n\nA taller jug'
    );
  });

  it("names each file once, and keeps an upload's text", () => {
    const attachments = [{ file_name: 'notes.md', extracted_content: 'Feldspar' }];
    const files = [{ file_name: 'notes.md' }, { file_name: 'pot.png' }, { file_name: null }];
    expect(read([{ sender: 'human', text: 'Look', attachments, files }]).messages).toEqual([
      { role: 'user', content: 'Look\n\n[File: notes.md]\n\n[File: pot.png]' },
      { role: 'user', kind: 'attachment', content: 'notes.md\n\nFeldspar' },
    ]);
  });

  it('falls back to `text` if every block is blank', () => {
    const content = [{ type: 'text', text: '' }, { type: 'token_budget' }];
    expect(order([{ sender: 'human', text: 'Hello', content }])).toBe('Hello');
  });

  it('names the file of a document block', () => {
    const content = [{ type: 'document', title: 'brief.pdf' }];
    expect(order([{ sender: 'human', content }])).toBe('[File: brief.pdf]');
  });

  it('can be nothing but a paste, which then gives the title', () => {
    const attachments = [{ file_name: '', extracted_content: 'Stock list' }];
    expect(read([{ sender: 'human', text: '', content: [], attachments }])).toMatchObject({
      title: 'Pasted text: Stock list',
      messages: [
        { content: '[Pasted text]' },
        { kind: 'attachment', content: 'Pasted text\n\nStock list' },
      ],
    });
  });
});
