import { inTurn } from '../in-turn';
import { lex } from './lexer';

const SAMPLES = ['a\n\nb', '# a', '- a\n- b', '**a** b **c**', '`a` [b](c)', '```\na\n```'];

/**
 * Makes the engine compile marked's regular expressions, which would otherwise delay the first
 * conversation's paint. V8 compiles each one separately for Latin-1 and for other strings.
 */
export async function warmUpLexer(): Promise<void> {
  for (const sample of SAMPLES) {
    await inTurn(() => lex(sample, {}));
    await inTurn(() => lex(sample.replace('a', 'α'), {}));
  }
}
