/** What a character is to the tokenizer. Zero is left free to mean "not looked up yet". */
export const SEPARATOR = 1;
export const LOWER = 2;
export const UPPER = 3;
/** Digits, and letters of scripts that have no case. */
export const CASELESS = 4;
/** Belongs to the character before it, so it never starts a word. */
export const MARK = 5;
/** From a script that puts no spaces between words or, as Korean does, glues particles to them. */
export const UNSPACED = 6;

const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmr}\p{sc=Mymr}ーｰ〆]/u;
// Also: the soft hyphen, joiners, half-width voicing, and the tail of a decomposed Korean syllable.
const ATTACHED = /\p{M}|\u200d|[\u00ad\u200c\u2060\uff9e\uff9f\u1160-\u11ff]/u;
// Unicode counts these apostrophes as letters, but people type ' for them.
const LETTER_APOSTROPHE = /[\u02bb\u02bc]/;

function classify(character: string): number {
  if (ATTACHED.test(character)) return MARK;
  if (!/[\p{L}\p{N}]/u.test(character) || LETTER_APOSTROPHE.test(character)) return SEPARATOR;
  if (UNSPACED_SCRIPT.test(character)) return UNSPACED;
  if (/\p{Ll}/u.test(character)) return LOWER;
  return /\p{Lu}/u.test(character) ? UPPER : CASELESS;
}

const classes = new Uint8Array(0x110000);

/** The class of the character at `index`. Past the end of the text, that is `SEPARATOR`. */
export function classAt(text: string, index: number): number {
  if (index >= text.length) return SEPARATOR;
  const code = text.codePointAt(index) ?? 0;
  return (classes[code] ||= classify(String.fromCodePoint(code)));
}

/** Where the character after the one at `index` starts. */
export function nextIndex(text: string, index: number): number {
  return index + ((text.codePointAt(index) ?? 0) > 0xffff ? 2 : 1);
}

/** Where the character at `index` ends, along with its marks. */
export function clusterEnd(text: string, index: number): number {
  let end = nextIndex(text, index);
  while (classAt(text, end) === MARK) end = nextIndex(text, end);
  return end;
}

/** The first `count` characters, never ending in half a surrogate pair. */
export function leading(text: string, count: number): string {
  if (text.length <= count) return text;
  let end = 0;
  for (let taken = 0; taken < count && end < text.length; taken++) end = nextIndex(text, end);
  return text.slice(0, end);
}

/** Whether a token comes from a script that is indexed as pairs of characters. */
export function isUnspaced(word: string): boolean {
  return UNSPACED_SCRIPT.test(word);
}

/** Makes text fit for PostgreSQL, which refuses NUL and lone surrogates. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}
