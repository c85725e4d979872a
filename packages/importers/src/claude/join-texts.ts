export interface TextPart {
  text: string;
  /** Whether a citation starts or ends between this part and the previous one. */
  isAtCitationBoundary: boolean;
}

function continuesParagraph(previous: string, { text, isAtCitationBoundary }: TextPart): boolean {
  const lastCharacter = previous.slice(-1);
  if (/[\s(“，、（「]/.test(lastCharacter) || /^[\s.,;:!?)”。，、]/.test(text)) return true;
  const startsSentence = /[.!?]/.test(lastCharacter) && /^(?:\p{Lu}|- )/u.test(text);
  const startsParagraph = startsSentence || /^#+ /.test(text);
  return isAtCitationBoundary && !startsParagraph;
}

/**
 * A citation can split a paragraph anywhere, even inside emphasis or a word, and those parts are
 * joined directly. Other parts are separated by one blank line.
 */
export function joinTexts(parts: TextPart[]): string {
  return parts
    .map((part, index) => {
      const previous = parts[index - 1]?.text;
      if (previous === undefined) return part.text;
      if (previous.endsWith('\n\n')) return part.text.replace(/^\n\n/, '');
      return continuesParagraph(previous, part) ? part.text : `\n\n${part.text}`;
    })
    .join('');
}
