/** A stretch of a message: a fenced code block, or what lies between two. */
export interface Segment {
  source: string;
  fenced?: { language: string; code: string };
}

interface Fence {
  start: number;
  end: number;
  indent: number;
  run: string;
  info: string;
}

const FENCE_LINE = /^([ \t]*(?:(?:[-*+]|\d{1,9}[.)]) )?)(`{3,}|~{3,})(.*)/gm;

/** Joined together, the segments' sources are the text. An unclosed block runs to its end. */
export function splitAtFences(text: string): Segment[] {
  if (text && !text.includes('```') && !text.includes('~~~')) return [{ source: text }];
  const segments: Segment[] = [];
  let position = 0;
  let opening: Fence | null = null;

  function addBlock({ start, end, indent, info }: Fence, codeEnd: number, blockEnd: number): void {
    const code = dedent(text.slice(end + 1, codeEnd), indent);
    segments.push({ source: text.slice(position, start) });
    segments.push({
      source: text.slice(start, blockEnd),
      fenced: { language: languageOf(info), code },
    });
    position = blockEnd;
  }

  for (const match of text.matchAll(FENCE_LINE)) {
    const [line, indent = '', run = '', info = ''] = match;
    const fence = {
      start: match.index,
      end: match.index + line.length,
      indent: indent.length,
      run,
      info,
    };
    if (!opening) {
      if (!info.includes('`')) opening = fence;
    } else if (closes(opening, fence)) {
      addBlock(opening, fence.start - 1, fence.end);
      opening = null;
    }
  }
  if (opening) addBlock(opening, text.length, text.length);
  segments.push({ source: text.slice(position) });
  return segments.filter(segment => segment.source);
}

export function languageOf(fenceInfo: string): string {
  return /\S+/.exec(fenceInfo)?.[0] ?? '';
}

function closes(opening: Fence, { run, info, indent }: Fence): boolean {
  return run.startsWith(opening.run) && !info.trim() && indent < opening.indent + 4;
}

function dedent(code: string, indent: number): string {
  return indent === 0 ? code : code.replace(/^[ \t]+/gm, spaces => spaces.slice(indent));
}
