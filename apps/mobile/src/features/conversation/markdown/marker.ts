import { findMarks, type Query, type Range } from '@aforesaid/text';
import type { CodeBlock, CodeExcerpt, TextBlock } from './blocks';
import { isRightToLeft } from './direction';
import { overlay, textOf, type Span } from './spans';

/** Builds the blocks of one row that hold text, numbering the query's matches in reading order. */
export class Marker {
  /** The text of each match so far. */
  readonly matches: string[] = [];
  private readonly query: Query;
  /** Whether link URLs and code languages are matched too. */
  private readonly marksMarkup: boolean;

  constructor(query: Query, { marksMarkup = false } = {}) {
    this.query = query;
    this.marksMarkup = marksMarkup;
  }

  mark(spans: Span[]): Span[] {
    const text = textOf(spans);
    const ranges = mergeAdjacentRanges(text, findMarks(text, this.query));
    const marked = overlay(
      spans,
      ranges.map(([start, end], mark) => ({ start, end, look: { mark } }))
    );
    // Numbered afterwards, because all the matches in one formula become one.
    let previous: number | undefined;
    for (const span of marked.filter(({ mark }) => mark !== undefined)) {
      if (span.mark !== previous) this.matches.push('');
      previous = span.mark;
      span.mark = this.matches.length - 1;
      this.matches[span.mark] += span.text;
    }
    return marked;
  }

  text(spans: Span[]): TextBlock {
    const words = textOf(spans.filter(span => !span.isCode && !span.math));
    return { type: 'text', spans: this.mark(spans), isRtl: isRightToLeft(words) };
  }

  code(excerpt: CodeExcerpt): CodeBlock {
    const text = excerpt.code.slice(excerpt.start, excerpt.end);
    const language = [{ text: excerpt.language }];
    const languageSpans = this.marksMarkup ? this.mark(language) : language;
    return { type: 'code', excerpt, languageSpans, spans: this.mark([{ text }]) };
  }

  /** Whether a link should spell out its address, because that is where the match is. */
  reveals(address: string): boolean {
    return this.marksMarkup && findMarks(address, this.query).length > 0;
  }
}

/** Query words separated by a single space count as one match. */
function mergeAdjacentRanges(text: string, ranges: Range[]): Range[] {
  const merged: Range[] = [];
  for (const [start, end] of ranges) {
    const previous = merged.at(-1);
    if (previous && text.slice(previous[1], start) === ' ') previous[1] = end;
    else merged.push([start, end]);
  }
  return merged;
}
