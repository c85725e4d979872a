import type { Host, Output } from './host';

const CLEAR_LINE = '\r\x1b[K';

/** Titles and servers' replies are others' text, which must not move the cursor or fake a line. */
function printable(text: string): string {
  return text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu, ' ');
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export interface Terminal {
  say(line: string): void;
  warn(line: string): void;
  /** On a screen, the next line takes its place. */
  progress(line: string): void;
}

export function createTerminal({ stdout, stderr }: Host): Terminal {
  const print = (output: Output, line: string, end = '\n'): void => {
    if (stdout.isTTY) stdout.write(CLEAR_LINE);
    output.write(printable(line) + end);
  };
  return {
    say: line => print(stdout, line),
    warn: line => print(stderr, line),
    progress: line => print(stdout, line, stdout.isTTY ? '' : '\n'),
  };
}
