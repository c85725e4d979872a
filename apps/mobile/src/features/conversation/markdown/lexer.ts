import {
  Lexer,
  Marked,
  type Links,
  type MarkedExtension,
  type MarkedToken,
  type Token,
} from 'marked';
import { mathSyntax, type MathToken } from './math-syntax';

export type ChatToken = MarkedToken | MathToken;

const MAX_DEFINITIONS = 500;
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

export function lex(source: string, links: Links): ChatToken[] {
  const lexer = new Lexer(marked.defaults);
  Object.assign(lexer.tokens.links, links);
  return known(lexer.lex(source));
}

/** The `[label]: address` lines of a message, which a link in any of its pieces may refer to. */
export function linkDefinitions(message: string): Links {
  if (!message.includes(']: http')) return {};
  const definitions = Array.from(message.matchAll(LINK_DEFINITION)).slice(0, MAX_DEFINITIONS);
  return Object.fromEntries(
    definitions.map(([, label = '', href = '']) => [label.toLowerCase(), { href }])
  );
}

/** marked's types allow for any extension's tokens; here the set is closed. */
export function known(tokens: Token[] = []): ChatToken[] {
  return tokens as ChatToken[];
}
