import { findMarks, type Query } from '@aforesaid/text';
import type { CodeBlock, CodeExcerpt, TextBlock } from './blocks';
import { isRightToLeft } from './direction';
import { overlay, textOf, type Span } from './spans';

/** Builds the blocks of one row that hold text, numbering the query's matches in reading order. */
export class Marker {
  /** The text of each match so far. */
  readonly matches: string[] = [];
  private readonly query: Query;
  private readonly revealsAddresses: boolean;

  constructor(query: Query, { revealsAddresses = false } = {}) {
    this.query = query;
    this.revealsAddresses = revealsAddresses;
  }

  mark(spans: Span[]): Span[] {
    const text = textOf(spans);
    const marks = findMarks(text, this.query).map(([start, end]) => {
      const mark = this.matches.push(text.slice(start, end)) - 1;
      return { start, end, look: { mark } };
    });
    return overlay(spans, marks);
  }

  text(spans: Span[]): TextBlock {
    const words = textOf(spans.filter(span => !span.isCode && !span.math));
    return { type: 'text', spans: this.mark(spans), isRtl: isRightToLeft(words) };
  }

  code(excerpt: CodeExcerpt): CodeBlock {
    const text = excerpt.code.slice(excerpt.start, excerpt.end);
    return { type: 'code', excerpt, spans: this.mark([{ text }]) };
  }

  /** Whether a link should spell out its address, because that is where the match is. */
  reveals(address: string): boolean {
    return this.revealsAddresses && findMarks(address, this.query).length > 0;
  }
}
