import { describe, expect, it } from 'vitest';
import { buildTurn, readBothFormats, readContents } from './support/takeout';

function buildPrompt(text: string, minute: number, chats?: string[]) {
  return buildTurn(text, minute, { chats, answers: undefined });
}

describe('with chat links', () => {
  it('groups interleaved, unsorted turns by link and orders them by time', async () => {
    const records = [
      buildPrompt('A1', 0, ['a1']),
      buildPrompt('A3', 9000, ['a1']),
      buildPrompt('B1', 1, ['b2']),
      buildPrompt('A2', 2, ['u/1/app/a1']),
    ];
    expect(await readContents(records)).toEqual([['A1', 'A2', 'A3'], ['B1']]);
  });

  it('keeps the order of turns within one second', async () => {
    const records = [buildPrompt('First', 0, ['a1']), buildPrompt('Second', 0, ['a1'])];
    expect(await readContents(records)).toEqual([['First', 'Second']]);
  });

  it('puts a turn with several links in each branch', async () => {
    const records = [
      buildPrompt('Shared', 0, ['a1', 'b2']),
      buildPrompt('A', 1, ['a1']),
      buildPrompt('B', 2, ['b2']),
    ];
    expect(await readContents(records)).toEqual([
      ['Shared', 'A'],
      ['Shared', 'B'],
    ]);
  });
});

describe('without chat links', () => {
  it('starts a conversation after a gap of more than 30 minutes', async () => {
    const records = [buildPrompt('One', 0), buildPrompt('Two', 30), buildPrompt('Three', 61)];
    expect(await readContents(records)).toEqual([['One', 'Two'], ['Three']]);
  });

  it('keeps the id of a group when later turns join it', async () => {
    const [before] = await readBothFormats([buildPrompt('One', 0)]);
    const [after] = await readBothFormats([buildPrompt('One', 0), buildPrompt('Two', 5)]);
    expect(after!.externalId).toBe(before!.externalId);
  });

  // Archives store these ids, so a different literal means duplicates on the next import.
  it.each([
    'Mar 2, 2026, 9:00:00\u202fAM CET',
    '02.03.2026, 10:00:00 MESZ',
    '2026. 3. 2. 오후 5:00:00 KST',
  ])('derives the same id from the HTML date %s', async date => {
    const record = { title: 'Prompted sketch a teapot', time: '2026-03-02T08:00:00.900Z' };
    const [conversation] = await readBothFormats([record], () => date);
    expect(conversation!.externalId).toBe('time-group:1772438400-9516845c411d1ad0');
  });
});
