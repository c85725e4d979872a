const LEFT_AS_WRITTEN = [
  /\$\$[^$]+\$\$/, // display maths
  /\$(?=\S)[^$\n]+(?<=\S)\$/, // inline maths
  /https?:\/\/\S+/,
];

const TAKEN_FOR_MARKUP = [
  /`|(?<! )\*|\*(?! )|(?<=[^\s(])~/, // code, emphasis, strike-through
  /(?<![\p{L}\p{N}])_|_(?![\p{L}\p{N}])/u, // emphasis, unless inside a word
  /\\(?=[!-'*-/:-@\\^-`{-~]|$)|&(?=#?\w{1,32};)/, // escapes and entities
  /(?<=\n)(?:#(?=#{0,5}(?!\S))|>|[-+](?!\S)|[-=](?=[-=]*$))/m, // headings, quotes, bullets, rules
  /[.)](?<=\n\d{1,9}.)(?!\S)/, // numbered items
];

const either = (patterns: RegExp[]): string => patterns.map(({ source }) => source).join('|');
const SIGNS = new RegExp(`(${either(LEFT_AS_WRITTEN)})|${either(TAKEN_FOR_MARKUP)}`, 'gmu');

/**
 * Escapes only what Markdown would act on, so that the stored text stays readable. A line begins
 * after a line feed; the start of the text is taken for the middle of one.
 */
export function escapeProse(text: string): string {
  return text.replace(SIGNS, (sign, kept: string | undefined) => kept ?? `\\${sign}`);
}
