import type { Span } from './spans';

export interface TextBlock {
  type: 'text';
  spans: Span[];
  isRtl: boolean;
  /** From 1 to 6; absent in a paragraph. */
  headingLevel?: number;
}

/** A stretch of a code block: all of it, unless the block is too long for one row of the list. */
export interface CodeExcerpt {
  language: string;
  code: string;
  start: number;
  end: number;
}

export interface CodeBlock {
  type: 'code';
  excerpt: CodeExcerpt;
  languageSpans: Span[];
  spans: Span[];
}

export interface MathBlock {
  type: 'math';
  span: Span;
}

export interface QuoteBlock {
  type: 'quote';
  blocks: Block[];
  isRtl: boolean;
}

export interface ListBlock {
  type: 'list';
  items: { marker: string; isDone?: boolean; blocks: Block[] }[];
  isRtl: boolean;
}

export interface TableBlock {
  type: 'table';
  align: ('left' | 'center' | 'right' | null)[];
  /** The header comes first. */
  rows: TextBlock[][];
  isRtl: boolean;
}

/** What a message is drawn from. No markup is left in it, and its nesting is shallow. */
export type Block =
  TextBlock | CodeBlock | MathBlock | QuoteBlock | ListBlock | TableBlock | { type: 'rule' };
