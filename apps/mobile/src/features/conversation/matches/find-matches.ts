import { findMarks, type Query, type Term } from '@aforesaid/text';
import { readPiece, sourceOf } from '../messages/read-piece';
import type { PieceRow } from '../messages/rows';
import { runWhenScrollIdle } from '../scroll-idle';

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

/** The match to open a message at: the longest term in the first piece with most of the query. */
export function findInitialMatch(pieces: PieceRow[], query: Query): Match | null {
  const row = pieces[findBestIndex(pieces.map(sourceOf), query)];
  if (!row) return null;
  const mark = findBestIndex(readPiece(row, query).matches, query);
  return { ordinal: row.message.ordinal, rowKey: row.key, mark };
}

export async function findMatchingRows(
  pieces: PieceRow[],
  query: Query,
  signal?: AbortSignal
): Promise<MatchingRow[]> {
  const rows: MatchingRow[] = [];
  for (const row of pieces) {
    const count = await runWhenScrollIdle(() => countMatches(row, query), signal);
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

/** A match in markup, such as a link's title, can't be highlighted but still counts. */
function countMatches(row: PieceRow, query: Query): number {
  if (findMarks(sourceOf(row), query).length === 0) return 0;
  return Math.max(1, readPiece(row, query).matches.length);
}

/** The index of the first text that lacks the fewest characters of the query's terms. */
function findBestIndex(texts: string[], query: Query): number {
  // Long terms are the rarest, so testing them first rejects most texts without tokenizing them.
  const terms = [...query.required].sort((a, b) => getTermLength(b) - getTermLength(a));
  let best = { index: 0, missingLength: Infinity };
  texts.forEach((text, index) => {
    let missingLength = 0;
    for (const term of terms) {
      if (missingLength >= best.missingLength) return;
      const isMissing = findMarks(text, { required: [term], excluded: [] }).length === 0;
      if (isMissing) missingLength += getTermLength(term);
    }
    if (missingLength < best.missingLength) best = { index, missingLength };
  });
  return best.index;
}

function getTermLength(term: Term): number {
  return term.reduce((length, word) => length + word.text.length, 0);
}
