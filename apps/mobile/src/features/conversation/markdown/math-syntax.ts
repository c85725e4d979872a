import type { MarkedExtension, Token } from 'marked';

export interface MathToken {
  type: 'math';
  raw: string;
  tex: string;
  mode: 'inline' | 'display';
}

const DISPLAY = String.raw`\$\$((?:\\[^]|[^\\$])+)\$\$(?!\$)|\\\[((?:\\[^[\]]|[^\\])+)\\\]`;
const PARENTHESES = String.raw`\\\(((?:\\[^()]|[^\\])+)\\\)`;
// A closing dollar never starts a price or a shell variable, but $n$th and H$_2$O are maths.
const DOLLARS = String.raw`\$((?:\\.|[^\\$\n\x60])+)\$(?:(?![\w{$(])|(?=th\b)|(?<=[_^]\d\$))`;

const BLOCK_FORMULA = new RegExp(String.raw`^ *(?:${DISPLAY})[ \t]*(?:\n|$)`);
const BLOCK_FORMULA_AHEAD = new RegExp(String.raw`\n *(?:${DISPLAY})[ \t]*(?:\n|$)`);
const FORMULA = new RegExp(`^(?:${DISPLAY}|${PARENTHESES}|${DOLLARS})`);
const EVERY_FORMULA = new RegExp(`${DISPLAY}|${PARENTHESES}|${DOLLARS}`, 'g');

const TEX_SIGN = /\\[a-zA-Z]|[=^]|(?<!\\)_/;
const SPACED_WORD = /\s([a-z]{3,}|to|or)(\s|$)|^[a-z]{3,}\s/i;
const NOT_ALGEBRA = /[^\P{L}a-zα-ω]|\*\*|^[^a-z\dα-ω]*$|[-/(,]$/iu;
/** The text between the dollar signs of "$5 in US$" or "$5 (US$)". */
const AMOUNT_THEN_CURRENCY = /^[\d.,]+\w?\s+[a-z]{2}|\([^)\]]*$/i;

/** Distinguishes TeX from prices (`$`) and from Markdown's escaped brackets (`\[`). */
function isFormula(raw: string, tex: string): boolean {
  if (raw.startsWith('\\(')) return true;
  if (raw.startsWith('\\[')) return TEX_SIGN.test(tex) || /^\s+\S/.test(tex);
  const isAlgebra = ![SPACED_WORD, NOT_ALGEBRA, AMOUNT_THEN_CURRENCY].some(pattern =>
    pattern.test(tex)
  );
  if (raw.startsWith('$$')) return TEX_SIGN.test(tex) || isAlgebra;

  const isPadded = tex.startsWith(' ');
  if (isPadded !== tex.endsWith(' ')) return false;
  return TEX_SIGN.test(tex) || (isPadded ? /^ [a-z](\(\w\))? $/i.test(tex) : isAlgebra);
}

function readFormula(pattern: RegExp, source: string): MathToken | undefined {
  const [raw, ...groups] = pattern.exec(source) ?? [];
  const tex = groups.find(Boolean);
  if (!raw || !tex || !isFormula(raw.trimStart(), tex)) return undefined;
  const mode = groups[0] || groups[1] ? 'display' : 'inline';
  return { type: 'math', raw, tex: tex.trim(), mode };
}

function tokenizeInlineFormula(source: string, previousTokens: Token[]): MathToken | undefined {
  const previousCharacter = previousTokens.at(-1)?.raw.at(-1) ?? '';
  const isCurrency = /^\$[^$\\^_]/.test(source) && /[A-Z\d]/.test(previousCharacter);
  return isCurrency ? undefined : readFormula(FORMULA, source);
}

/** A marked extension for `$…$`, `$$…$$`, `\(…\)` and `\[…\]`. */
export const mathSyntax: MarkedExtension = {
  extensions: [
    {
      name: 'math',
      level: 'block',
      start: source => source.search(BLOCK_FORMULA_AHEAD),
      tokenizer: source => readFormula(BLOCK_FORMULA, source),
    },
    {
      name: 'math',
      level: 'inline',
      start: source => source.search(/\$|\\[([]/),
      tokenizer: tokenizeInlineFormula,
    },
  ],
  hooks: {
    // Keeps the stars and underscores of a formula from closing the emphasis around it.
    emStrongMask: source =>
      source.replace(EVERY_FORMULA, raw =>
        readFormula(FORMULA, raw) ? `[${'a'.repeat(raw.length - 2)}]` : raw
      ),
  },
};
