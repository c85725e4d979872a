import { parseQuery } from '@aforesaid/text';
import { expect, test } from 'vitest';
import { outline } from '../../markdown/__tests__/outline';
import { repeat, rowsOf } from '../../messages/__tests__/messages';
import { readPiece } from '../../messages/read-piece';
import {
  findInitialMatch,
  findMatchingRows,
  neighbourOf,
  positionOf,
  totalOf,
} from '../find-matches';

const fox = parseQuery('fox');
const piecesOf = (...contents: string[]) =>
  contents.flatMap((content, ordinal) => rowsOf(content, { ordinal }).pieces);

test('the initial match is where most of the query is, not at its first common word', () => {
  const pieces = piecesOf(`${repeat(200, () => 'to and fro', '\n\n')}\n\nhow to calibrate it`);
  const query = parseQuery('to calibrate');
  const match = findInitialMatch(pieces, query);
  expect(match?.rowKey).toBe(pieces.at(-1)!.key);
  expect(readPiece(pieces.at(-1)!, query).matches[match!.mark]).toBe('to calibrate');
});

test('a message without a match opens at its start', () => {
  expect(findInitialMatch(piecesOf('dog'), fox)).toEqual({ ordinal: 0, rowKey: '0:0', mark: 0 });
});

test('steps through every match and goes round at both ends', async () => {
  const rows = await findMatchingRows(piecesOf('fox, fox', 'dog', 'foxes'), fox);
  const first = neighbourOf(rows, null, 1);
  const last = neighbourOf(rows, null, -1);

  expect([first, neighbourOf(rows, first, 1), last]).toMatchObject([
    { ordinal: 0, mark: 0 },
    { ordinal: 0, mark: 1 },
    { ordinal: 2, mark: 0 },
  ]);
  expect([positionOf(rows, last), totalOf(rows)]).toEqual([2, 3]);
  expect(neighbourOf(rows, last, 1)).toEqual(first);
  expect(neighbourOf(rows, first, -1)).toEqual(last);
});

test("spells out a link's address when only that matches", () => {
  const [row] = piecesOf('[docs](https://fox.test)');
  expect(outline(readPiece(row!, fox).blocks)).toEqual([
    '‹https://fox.test|docs› (https://‹mark0|fox›.test)',
  ]);
});

test('counts a match that lies in markup once', async () => {
  expect(totalOf(await findMatchingRows(piecesOf('```fox\na\n```'), fox))).toBe(1);
});

test('stops counting when it is cancelled', async () => {
  await expect(findMatchingRows(piecesOf('fox'), fox, AbortSignal.abort())).rejects.toThrow(
    'cancelled'
  );
});
