export interface TextSize {
  characters: number;
  lines: number;
}

export function fits(text: string, size: TextSize): boolean {
  return reach(text, size) === text.length;
}

/** Where to end the first piece of a text: after a line or a word, if there is one nearby. */
export function firstCut(text: string, size: TextSize): number {
  const limit = reach(text, size);
  if (limit === text.length) return limit;
  const piece = text.slice(0, limit);
  for (const separator of ['\n', '。', ' ']) {
    const cut = piece.lastIndexOf(separator) + 1;
    if (cut > limit / 2) return cut;
  }
  const lastWord = /[\w\ud800-\udbff]*$/.exec(piece.slice(-40))?.[0] ?? '';
  return limit - lastWord.length;
}

/** Pieces that each fit `size` and, joined together, are the text. */
export function cutText(text: string, size: TextSize): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    const window = text.slice(start, start + size.characters + 1);
    const piece = window.slice(0, firstCut(window, size));
    pieces.push(piece);
    start += piece.length;
  }
  return pieces;
}

function reach(text: string, { characters, lines }: TextSize): number {
  const window = text.slice(0, characters);
  let end = 0;
  for (let line = 0; line < lines; line++) {
    end = window.indexOf('\n', end) + 1;
    if (end === 0) return window.length;
  }
  return end;
}
