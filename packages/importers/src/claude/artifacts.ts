import { codeOr, fenced, hasText, htmlAttribute, paragraphs, titled } from '../core';

const LANGUAGE_OF_TYPE = new Map([
  ['application/vnd.ant.mermaid', 'mermaid'],
  ['application/vnd.ant.react', 'jsx'],
  ['image/svg+xml', 'xml'],
  ['text/html', 'html'],
  ['text/markdown', 'markdown'],
]);

/** A stopped answer leaves its tag open. A tag that follows a word is only mentioned. */
const INLINE_TAG = codeOr(
  /<(?<![A-Za-z] <)(antThinking|antArtifact)((?:\s+[\w-]+="[^"\n]*"){0,20})\s*>([\s\S]*?)(?:<\/\3>|(?![\s\S]))/
);

/** A document reads best as the Markdown that it is. Anything else is code. */
export function fileBody(body: string, language: string): string {
  return language === 'markdown' || language === 'md' ? body : fenced(body, language);
}

export function artifactLanguage(type: string, language: string): string {
  return language || (LANGUAGE_OF_TYPE.get(type) ?? '');
}

function inlineArtifact(attributes: string, body: string): string {
  const attribute = (name: string): string => htmlAttribute(attributes, name);
  const language = artifactLanguage(attribute('type'), attribute('language'));
  return titled(attribute('title'), fileBody(body, language));
}

function isAtLineStart(text: string, index: number): boolean {
  return !hasText(text.slice(text.lastIndexOf('\n', index) + 1, index));
}

/** In 2024 an artifact stood in the answer between tags, after a note that the user never saw. */
export function convertInlineArtifacts(text: string): string {
  if (!text.includes('<ant')) return text;
  const blocks: string[] = [];
  let textStart = 0;
  for (const match of text.matchAll(INLINE_TAG)) {
    const [source, , , name, attributes = '', body = ''] = match;
    if (!name) continue;
    // A tag that a sentence only mentions would otherwise consume the rest of the answer.
    const isClosed = source.endsWith(`</${name}>`);
    if (!isClosed && attributes === '' && !isAtLineStart(text, match.index)) continue;

    blocks.push(text.slice(textStart, match.index));
    if (name === 'antArtifact') blocks.push(inlineArtifact(attributes, body));
    textStart = match.index + source.length;
  }
  return paragraphs(blocks.concat(text.slice(textStart)));
}
