import { createHighlighterCoreSync, type GrammarState } from 'shiki/core';
import { createJavaScriptRegexEngine } from 'shiki/engine/javascript';
import githubDark from 'shiki/themes/github-dark.mjs';
import githubLight from 'shiki/themes/github-light.mjs';
import type { Scheme } from '../../../ui';
import type { CodeExcerpt } from '../markdown/blocks';
import type { Overlay } from '../markdown/spans';
import { runWhenScrollIdle } from '../scroll-idle';
import { GRAMMARS, type Grammar } from './grammars';

/** Longer lines are minified code or data, on which some grammars are very slow. */
const MAX_LINE_CHARACTERS = 300;
const PATTERN_FIELDS = new Set(['match', 'begin', 'end', 'while']);
const PLAIN = 'plain';

/** Ordinary text keeps the app's colour, and the rest is brought to a contrast of 4.5. */
const REPLACEMENTS: Record<Scheme, Record<string, string>> = {
  light: { '#24292e': PLAIN, '#fafbfc': PLAIN, '#f6f8fa': PLAIN, '#e36209': '#b44d07' },
  dark: { '#e1e4e8': PLAIN, '#24292e': PLAIN, '#2f363d': PLAIN, '#6a737d': '#959da5' },
};

// Hermes lacks the regular expression features of later targets.
const engine = createJavaScriptRegexEngine({ target: 'ES2018', forgiving: true });
const highlighter = createHighlighterCoreSync({
  engine,
  themes: [githubLight, githubDark],
  langs: [],
});
const loaded: Partial<Record<Grammar, Promise<void>>> = {};

/**
 * Returns colour ranges relative to `excerpt.start`. Pauses during scrolling, because the first use
 * of a large grammar pattern blocks the thread for several frames.
 */
export async function colorCode(
  excerpt: CodeExcerpt,
  grammar: Grammar,
  scheme: Scheme,
  signal?: AbortSignal
): Promise<Overlay[]> {
  const { default: registrations } = await GRAMMARS[grammar]();
  await (loaded[grammar] ??= compilePatterns(registrations).then(() =>
    highlighter.loadLanguage(registrations)
  ));

  const options = {
    lang: grammar,
    theme: `github-${scheme}`,
    colorReplacements: REPLACEMENTS[scheme],
    tokenizeMaxLineLength: MAX_LINE_CHARACTERS,
  };
  const overlays: Overlay[] = [];
  let grammarState: GrammarState | undefined;
  let lineStart = -excerpt.start;
  // The lines before the excerpt decide whether it starts inside a comment or a string.
  for (const line of excerpt.code.slice(0, excerpt.end).split('\n')) {
    const tokens = await runWhenScrollIdle(
      () => highlighter.codeToTokensBase(line, { ...options, grammarState }),
      signal
    );
    grammarState = highlighter.getLastGrammarState(tokens);
    for (const { offset, content, color } of lineStart < 0 ? [] : tokens.flat()) {
      const start = lineStart + offset;
      if (color !== PLAIN) overlays.push({ start, end: start + content.length, look: { color } });
    }
    lineStart += line.length + 1;
  }
  return overlays;
}

/** Fills the engine's cache a pattern at a time. Left to the first line, this is one long stall. */
async function compilePatterns(rules: object): Promise<void> {
  for (const [field, value] of Object.entries(rules)) {
    if (typeof value === 'object' && value !== null) await compilePatterns(value);
    else if (PATTERN_FIELDS.has(field))
      await runWhenScrollIdle(() => engine.createScanner([value]).findNextMatchSync(' ', 0, 0));
  }
}
