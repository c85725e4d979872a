// Accents, and the optional vowel marks of Hebrew, Arabic and Syriac. Indic and Thai marks spell
// the word and have scripts of their own, so they stay, as kana voicing does.
const OPTIONAL_MARKS =
  /(?![\u3099-\u309a])(?=\p{M})[\p{sc=Inherited}\p{sc=Hebr}\p{sc=Arab}\p{sc=Syrc}]|\u0640/gu;
// Decomposing a ligature can yield spaces and punctuation. The fraction slash keeps ½ apart from 12.
const NOT_OF_A_WORD = /[^\p{L}\p{N}\p{M}\u2044]/gu;

/** Letters that Unicode doesn't decompose, and what people type for them. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '\u0671': '\u0627', // alef wasla
  '\u0649': '\u064a', // alef maksura
  '\u06cc': '\u064a', // Persian yeh
  '\u06a9': '\u0643', // Persian kaf
  '\u0629': '\u0647', // teh marbuta
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** The one spelling that stands for a word in every case, width and accentuation. */
export function fold(word: string): string {
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(NOT_OF_A_WORD, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter] ?? letter);
}
