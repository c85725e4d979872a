import {
  Lexer,
  Marked,
  type Links,
  type MarkedExtension,
  type MarkedToken,
  type Token,
  type TokensList,
} from 'marked';
import { mathSyntax, type MathToken } from './math-syntax';

export type ChatToken = MarkedToken | MathToken;

const LIMITS = { depth: 16, delimiters: 250, inlineRuns: 1000, definitions: 500 };

const UNDERLINED_LINE = /^.+\n {0,3}(=+|-+) *(\n|$)/;
const BOLD_BESIDE_PUNCTUATION = /^\*\*([^\s*][^*\n]*[^\s*])\*\*/;
const LINK_DEFINITION = /^\[([^[\]\n]+)\]: (https?:\/\/\S+)/gm;
const CJK = /[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/;

// For marked, `undefined` means "not this syntax" and `false` means "use the built-in rule".
const chatSyntax: MarkedExtension = {
  breaks: true,
  tokenizer: {
    html: () => undefined,
    tag: () => undefined,
    // A single tilde means "about" or a range, as in 3~5.
    del: source => (source.startsWith('~~') ? false : undefined),
    // Over several lines, this rule would take the lone "=" of a formula for an underline.
    lheading: source => (UNDERLINED_LINE.test(source) ? false : undefined),
  },
  extensions: [
    {
      // CommonMark wants a space beside **bold with punctuation：**, which CJK text never has.
      name: 'cjkBold',
      level: 'inline',
      tokenizer(source) {
        const [raw, text] = BOLD_BESIDE_PUNCTUATION.exec(source) ?? [];
        if (!raw || !text || !CJK.test(source.slice(0, raw.length + 1))) return undefined;
        return { type: 'strong', raw, text, tokens: this.lexer.inlineTokens(text) };
      },
    },
  ],
};

const marked = new Marked(chatSyntax, mathSyntax);

/** Gives up where marked would overflow the stack or take quadratic time. */
class BoundedLexer extends Lexer {
  private depth = 0;
  private runs = 0;

  override blockTokens(source: string, tokens?: Token[], clipped?: boolean): TokensList {
    return this.nest(() => super.blockTokens(source, tokens, clipped) as TokensList);
  }

  override inlineTokens(source: string, tokens?: Token[]): Token[] {
    const delimiters = source.match(/\*+|_+|~+/g)?.length ?? 0;
    if (delimiters > LIMITS.delimiters || ++this.runs > LIMITS.inlineRuns)
      throw new RangeError('Too much markup');
    return this.nest(() => super.inlineTokens(source, tokens));
  }

  private nest<T>(read: () => T): T {
    if (this.depth >= LIMITS.depth) throw new RangeError('Nested too deeply');
    this.depth++;
    try {
      return read();
    } finally {
      this.depth--;
    }
  }
}

/** Null for markup too tangled to be meant for reading. */
export function lex(source: string, links: Links): ChatToken[] | null {
  const lexer = new BoundedLexer(marked.defaults);
  Object.assign(lexer.tokens.links, links);
  try {
    return known(lexer.lex(source));
  } catch {
    return null;
  }
}

/** The `[label]: address` lines of a message, which a link in any of its pieces may refer to. */
export function linkDefinitions(message: string): Links {
  if (!message.includes(']: http')) return {};
  const definitions = Array.from(message.matchAll(LINK_DEFINITION)).slice(0, LIMITS.definitions);
  return Object.fromEntries(
    definitions.map(([, label = '', href = '']) => [label.toLowerCase(), { href }])
  );
}

/** marked's types allow for any extension's tokens; here the set is closed. */
export function known(tokens: Token[] = []): ChatToken[] {
  return tokens as ChatToken[];
}
