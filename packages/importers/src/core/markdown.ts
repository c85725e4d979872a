import { hasText } from './fields';

export interface SourceLink {
  url: string;
  title?: string;
}

export const IMAGE_PLACEHOLDER = '[Image]';
export const FILE_PLACEHOLDER = '[File]';
/** The name of an attachment that has no file name. */
export const PASTED_TEXT = 'Pasted text';

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Drops blank lines and stray spaces at both ends, but keeps an indented first line of code. */
export function trimBlock(text: string): string {
  const trimmed = text.trim();
  if (trimmed.length === text.length || !trimmed.includes('\n')) return trimmed;
  const lead = text.slice(0, text.length - text.trimStart().length);
  const indent = lead.slice(lead.lastIndexOf('\n') + 1);
  return indent === ' ' ? trimmed : indent + trimmed;
}

/** The blocks that hold text, with a blank line between them. */
export function paragraphs(blocks: readonly string[]): string {
  return blocks.filter(hasText).map(trimBlock).join('\n\n');
}

/** A code block whose fence is longer than any inside it. Empty for blank code. */
export function fenced(code: string, language = ''): string {
  if (!hasText(code)) return '';
  let fence = '```';
  for (const run of code.match(/`{3,}/g) ?? []) {
    if (run.length >= fence.length) fence = `${run}\``;
  }
  const label = /^[\w+#.-]{1,30}$/.test(language) ? language : '';
  return `${fence}${label}\n${code.replace(/^[\r\n]+/, '').trimEnd()}\n${fence}`;
}

/** One line of plain text, such as a title, that Markdown will show as it is. */
export function inlineText(text: string): string {
  // An underscore inside a word is no emphasis, and file names are full of them.
  return oneLine(text).replace(/[\\`*]|(?<![\p{L}\p{N}])_|_(?![\p{L}\p{N}])/gu, '\\$&');
}

/** A body under its title in bold. Empty for a blank body. */
export function titled(title: string, body: string): string {
  if (!hasText(body)) return '';
  return paragraphs([hasText(title) ? `**${inlineText(title)}**` : '', body]);
}

/** A block quote. Empty for blank `text`. */
export function formatQuote(text: string): string {
  return hasText(text) ? `> ${text.trim().replaceAll('\n', '\n> ')}` : '';
}

export function isWebAddress(url: string): boolean {
  return /^https?:\/\/\S/i.test(url);
}

/** An address with the signs escaped that would end a Markdown link early. */
export function linkTarget(url: string): string {
  return oneLine(url).replace(/[ ()<>\\]/g, sign => `%${sign.charCodeAt(0).toString(16)}`);
}

/** A link, or only its title if the address isn't on the web. */
export function link({ url, title = '' }: SourceLink): string {
  if (!isWebAddress(url)) return inlineText(title);
  // Escaped square brackets would be read as display maths.
  const label = inlineText(title).replaceAll('[', '(').replaceAll(']', ')');
  return label ? `[${label}](${linkTarget(url)})` : `<${linkTarget(url)}>`;
}

/** A bulleted list of web links, each address once. */
export function linkList(links: readonly SourceLink[]): string {
  const byAddress = new Map<string, SourceLink>();
  for (const each of links) {
    if (isWebAddress(each.url) && !byAddress.get(each.url)?.title) byAddress.set(each.url, each);
  }
  return Array.from(byAddress.values(), each => `- ${link(each)}`).join('\n');
}

/** What an answer cites, to go after it. Empty if it cites nothing. */
export function sourceList(links: readonly SourceLink[]): string {
  return links.length === 0 ? '' : titled('Sources', linkList(links));
}

/** Names each file that came with a prompt, once. */
export function attachmentNames(names: readonly string[]): string {
  return Array.from(new Set(names.filter(hasText)), name => `[File: ${inlineText(name)}]`).join(
    '\n\n'
  );
}

/** The content of an `attachment` message: the file's name on a line of its own, then its text. */
export function attachmentText(name: string, text: string): string {
  return hasText(text) ? paragraphs([oneLine(name), text]) : '';
}
