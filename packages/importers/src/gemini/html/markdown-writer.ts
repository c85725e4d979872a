/**
 * Lays out Markdown's lines. Breaks, spaces and markers are only owed until some text follows,
 * so empty elements leave nothing behind and spaces stay outside emphasis.
 */
export class MarkdownWriter {
  output = '';
  /** In a heading or a table cell, where breaks become spaces. */
  isSingleLine = false;
  private indent = '';
  private owedBreaks = 1;
  private owedLineStart = '';
  private blankLineStart = '';
  private owesSpace = false;
  private owedMarks = '';

  get isAtLineStart(): boolean {
    return this.owedBreaks > 0 && this.owedMarks === '';
  }

  get isIndented(): boolean {
    return this.indent !== '';
  }

  write(text: string): void {
    if (text === '') return;
    if (this.owedBreaks > 0) this.startLine();
    else if (this.owesSpace) this.output += ' ';
    this.output += this.owedMarks + text;
    this.owedMarks = '';
    this.owesSpace = false;
  }

  /** Text of several lines, such as code, with each indented to the current depth. */
  writeLines(text: string): void {
    this.write(this.indent ? text.replaceAll('\n', `\n${this.indent}`) : text);
  }

  space(): void {
    this.owesSpace = true;
  }

  endLine(): void {
    if (this.isSingleLine) this.space();
    else this.owedBreaks ||= 1;
  }

  endBlock(): void {
    if (this.isSingleLine) this.space();
    else this.owedBreaks = 2;
  }

  dropBlankLine(): void {
    this.owedBreaks &&= 1;
  }

  /** A list item or quote: `marker` starts its first line, and `indent`, as wide, the others. */
  openContainer(marker: string, indent: string): void {
    this.owedLineStart += marker;
    this.indent += indent;
  }

  closeContainer(marker: string): void {
    const width = this.indent.length - marker.length;
    this.indent = this.indent.slice(0, width);
    this.owedLineStart = this.owedLineStart.slice(0, width);
    this.blankLineStart = this.blankLineStart.slice(0, width);
  }

  openSpan(opening: string): void {
    this.owedMarks += opening;
  }

  closeSpan(opening: string, closing: string): void {
    if (this.owedMarks) this.owedMarks = this.owedMarks.slice(0, -opening.length);
    else this.output += closing;
  }

  private startLine(): void {
    if (this.output) {
      this.output += this.owedBreaks > 1 ? `\n${this.blankLineStart.trimEnd()}\n` : '\n';
    }
    this.output += this.owedLineStart;
    this.owedLineStart = this.blankLineStart = this.indent;
    this.owedBreaks = 0;
  }
}
