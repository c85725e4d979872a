// Accents, and the optional vowel marks of Hebrew, Arabic and Syriac. Indic and Thai marks spell
// the word and have scripts of their own, so they stay, as kana voicing does. The exception is
// Devanagari's nukta, which people often omit.
const OPTIONAL_MARKS =
  /(?![\u3099-\u309a])(?=\p{M})[\p{sc=Inherited}\p{sc=Hebr}\p{sc=Arab}\p{sc=Syrc}]|\u0640|\u093c/gu;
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
  '\u0901': '\u0902', // candrabindu
  // Malayalam chillus, which are also written as a consonant and a virama.
  '\u0d7a': '\u0d23\u0d4d',
  '\u0d7b': '\u0d28\u0d4d',
  '\u0d7c': '\u0d30\u0d4d',
  '\u0d7d': '\u0d32\u0d4d',
  '\u0d7e': '\u0d33\u0d4d',
  '\u0d7f': '\u0d15\u0d4d',
};
const SPECIAL_LETTERS = new RegExp(Object.keys(PLAIN_LETTERS).join('|'), 'g');
/** Arabic-Indic and Persian digits. The low four bits of each code point are its value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Latin, Cyrillic and Hebrew words in which folding changes nothing but the case. */
const UNACCENTED_WORD = /^[a-zA-Z\dа-ик-яА-ИК-Я\u05d0-\u05ea]*$/;

const MAX_CACHE_SIZE = 5000;
/** Longer words rarely repeat, and in V8 a longer substring would retain its whole message. */
const MAX_CACHED_WORD_LENGTH = 12;

const foldedByWord = new Map<string, string>();

function computeFolded(word: string): string {
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(NOT_OF_A_WORD, '')
    .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) & 0xf))
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter] ?? letter);
}

/** The one spelling that stands for a word in every case, width and accentuation. */
export function fold(word: string): string {
  if (UNACCENTED_WORD.test(word)) return word.toLowerCase();
  const cached = foldedByWord.get(word);
  if (cached !== undefined) return cached;

  const folded = computeFolded(word);
  if (foldedByWord.size === MAX_CACHE_SIZE) foldedByWord.clear();
  if (word.length <= MAX_CACHED_WORD_LENGTH) foldedByWord.set(word, folded);
  return folded;
}
