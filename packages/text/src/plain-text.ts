// Every repetition is bounded or ends at the character that starts it, so no input is quadratic.
const FENCE = /^(?:```|~~~)[`~]{0,9}[\w+#. -]{0,40}$/;
const RULE = /^[-=*_|: ]{3,}$/;
const BLOCK_MARKERS = /^(?:> ?|#{1,6} |[-*+] (?:\[[ xX]\] )?){1,8}/;
const INLINE_CODE = /`{1,2}([^`]+)`{1,2}/;
const LINK = /!?\[([^[\]]*)\](\((?:[^()]|\([^()]{0,200}\)){0,2000}\))/g;
const EMPHASIS = /(?<![\w*\\])(\*{1,3}|~~)(?![\s*])([^*~]*[^\s*~\\])\1(?![a-z\d*])/gi;
const UNDERSCORED = /(?<!\S)_([^\s_][^_]*)_(?!\w)/g;
const ESCAPED = /\\([*_#|~$])/g;
// As in Pandoc, the dollar signs must touch the formula, so "$5 or $10" is not one.
const DOLLAR_MATH = /(?<![\w$\\])\$(?!\s)([^$]{0,200}[^\s$\\])\$(?![\w${(])/g;
const MATH_DELIMITER = /\$\$|\\[()[\]]/g;
const INLINE_MARKUP = /[`*_~$[\\]/;

/**
 * Markdown as one line of readable text. Code keeps its punctuation. `includeMetadata` also keeps
 * the language of each code fence and the URL of each link.
 */
export function toPlainText(markdown: string, { includeMetadata = false } = {}): string {
  const linkTemplate = includeMetadata ? '$1 $2' : '$1';
  let inCode = false;
  const lines = markdown.split('\n').map(untrimmed => {
    const line = untrimmed.trim();
    if (!FENCE.test(line)) return inCode ? line : stripLineMarkup(line, linkTemplate);
    inCode = !inCode;
    return includeMetadata ? line.replace(/^[`~]+/, '') : '';
  });
  return toOneLine(lines.filter(line => line !== '').join(' '));
}

export function toOneLine(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

function stripLineMarkup(line: string, linkTemplate: string): string {
  if (RULE.test(line)) return '';
  const isTableRow = line.startsWith('|') && line.endsWith('|');
  const body = isTableRow ? line.slice(1, -1).replaceAll('|', ' · ') : line;
  const inline = body.replace(BLOCK_MARKERS, '');
  if (!INLINE_MARKUP.test(inline)) return inline;
  return inline
    .replace(/\*\*(`[^`]+`)\*\*/g, '$1')
    .split(INLINE_CODE)
    .map((piece, index) => (index % 2 === 1 ? piece : stripInlineMarkup(piece, linkTemplate)))
    .join('');
}

function stripInlineMarkup(span: string, linkTemplate: string): string {
  return span
    .replace(DOLLAR_MATH, '$1')
    .replace(MATH_DELIMITER, '')
    .replace(LINK, linkTemplate)
    .replace(EMPHASIS, '$2')
    .replace(UNDERSCORED, '$1')
    .replace(ESCAPED, '$1');
}
