import type { LanguageRegistration } from 'shiki/core';

/** Each is a separate download in a browser, and on a phone is evaluated only when first used. */
export const GRAMMARS = {
  bash: () => import('shiki/langs/bash.mjs'),
  c: () => import('shiki/langs/c.mjs'),
  csharp: () => import('shiki/langs/csharp.mjs'),
  css: () => import('shiki/langs/css.mjs'),
  dart: () => import('shiki/langs/dart.mjs'),
  diff: () => import('shiki/langs/diff.mjs'),
  docker: () => import('shiki/langs/docker.mjs'),
  go: () => import('shiki/langs/go.mjs'),
  html: () => import('shiki/langs/html.mjs'),
  ini: () => import('shiki/langs/ini.mjs'),
  java: () => import('shiki/langs/java.mjs'),
  javascript: () => import('shiki/langs/javascript.mjs'),
  json: () => import('shiki/langs/json.mjs'),
  kotlin: () => import('shiki/langs/kotlin.mjs'),
  latex: () => import('shiki/langs/latex.mjs'),
  lua: () => import('shiki/langs/lua.mjs'),
  make: () => import('shiki/langs/make.mjs'),
  markdown: () => import('shiki/langs/markdown.mjs'),
  php: () => import('shiki/langs/php.mjs'),
  powershell: () => import('shiki/langs/powershell.mjs'),
  python: () => import('shiki/langs/python.mjs'),
  r: () => import('shiki/langs/r.mjs'),
  rust: () => import('shiki/langs/rust.mjs'),
  sql: () => import('shiki/langs/sql.mjs'),
  swift: () => import('shiki/langs/swift.mjs'),
  toml: () => import('shiki/langs/toml.mjs'),
  tsx: () => import('shiki/langs/tsx.mjs'),
  typescript: () => import('shiki/langs/typescript.mjs'),
  xml: () => import('shiki/langs/xml.mjs'),
  yaml: () => import('shiki/langs/yaml.mjs'),
} satisfies Record<string, () => Promise<{ default: LanguageRegistration[] }>>;

export type Grammar = keyof typeof GRAMMARS;

const OTHER_NAMES: Partial<Record<Grammar, string[]>> = {
  bash: ['sh', 'shell', 'zsh', 'console'],
  // The C++ grammar can take a third of a second over one line.
  c: ['h', 'cpp', 'c++', 'arduino'],
  csharp: ['cs', 'c#'],
  css: ['scss', 'less'],
  docker: ['dockerfile'],
  go: ['golang'],
  html: ['vue', 'svelte'],
  ini: ['properties', 'env'],
  javascript: ['js', 'jsx', 'mjs'],
  json: ['jsonc', 'jsonl', 'json5'],
  kotlin: ['kt', 'kts'],
  latex: ['tex'],
  make: ['makefile'],
  markdown: ['md'],
  powershell: ['ps1', 'pwsh'],
  python: ['py', 'python3'],
  rust: ['rs'],
  sql: ['postgresql', 'mysql', 'sqlite', 'plsql'],
  typescript: ['ts'],
  xml: ['svg'],
  yaml: ['yml'],
};

export function grammarFor(language: string): Grammar | undefined {
  const name = language.toLowerCase();
  return (Object.keys(GRAMMARS) as Grammar[]).find(
    grammar => grammar === name || OTHER_NAMES[grammar]?.includes(name)
  );
}
