import { findMarks, type Query } from '@aforesaid/text';
import { inTurn } from '../in-turn';
import { readPiece, sourceOf } from '../messages/read-piece';
import type { PieceRow } from '../messages/rows';

export interface Match {
  ordinal: number;
  rowKey: string;
  /** Which of the row's matches. */
  mark: number;
}

export interface MatchingRow extends Omit<Match, 'mark'> {
  count: number;
  /** How many matches come before the row's first. */
  before: number;
}

/** Where to land in a message: the first piece with most of the query, at its longest term. */
export async function findLanding(
  pieces: PieceRow[],
  query: Query,
  signal?: AbortSignal
): Promise<Match | null> {
  const weights: number[] = [];
  for (const row of pieces) weights.push(await inTurn(() => weigh(sourceOf(row), query), signal));
  const row = pieces[indexOfLargest(weights)];
  if (!row) return null;
  const mark = indexOfLargest(readPiece(row, query).matches.map(text => weigh(text, query)));
  return { ordinal: row.message.ordinal, rowKey: row.key, mark };
}

export async function findMatchingRows(
  pieces: PieceRow[],
  query: Query,
  signal?: AbortSignal
): Promise<MatchingRow[]> {
  const rows: MatchingRow[] = [];
  for (const row of pieces) {
    const count = await inTurn(() => countMatches(row, query), signal);
    if (count > 0)
      rows.push({ ordinal: row.message.ordinal, rowKey: row.key, count, before: totalOf(rows) });
  }
  return rows;
}

export function totalOf(rows: MatchingRow[]): number {
  const last = rows.at(-1);
  return last ? last.before + last.count : 0;
}

/** A match's place among all of them, from 0. */
export function positionOf(rows: MatchingRow[], match: Match | null): number | null {
  const row = rows.find(({ rowKey }) => rowKey === match?.rowKey);
  return row && match ? row.before + match.mark : null;
}

/** The next or previous match, going round at the ends. */
export function neighbourOf(rows: MatchingRow[], match: Match | null, step: 1 | -1): Match | null {
  const from = positionOf(rows, match) ?? (step === 1 ? -1 : 0);
  const position = (from + step + totalOf(rows)) % totalOf(rows);
  const row = rows.findLast(({ before }) => before <= position);
  return row ? { ordinal: row.ordinal, rowKey: row.rowKey, mark: position - row.before } : null;
}

/** A match in markup, such as a code block's language, can't be highlighted but still counts. */
function countMatches(row: PieceRow, query: Query): number {
  if (findMarks(sourceOf(row), query).length === 0) return 0;
  return Math.max(1, readPiece(row, query).matches.length);
}

/** How many of the query's letters belong to terms that the text holds. */
function weigh(text: string, query: Query): number {
  return query.required
    .filter(term => findMarks(text, { required: [term], excluded: [] }).length > 0)
    .flat()
    .reduce((letters, word) => letters + word.text.length, 0);
}

function indexOfLargest(values: number[]): number {
  return values.reduce((best, value, index) => (value > (values[best] ?? 0) ? index : best), 0);
}
