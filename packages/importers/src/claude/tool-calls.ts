import {
  asFields,
  asFieldsList,
  asList,
  asText,
  baseName,
  fenced,
  firstText,
  hasText,
  isFields,
  oneLine,
  paragraphs,
  parseJson,
  sourceList,
  titled,
  type Fields,
} from '../core';
import { artifactLanguage, fileBody } from './artifacts';

const MAX_INPUT_DEPTH = 6;
/** The result of `present_files` names the same files. `read_me` loads the model's instructions. */
const TOOLS_WITHOUT_TEXT = new Set(['present_files', 'visualize:read_me']);

/** The model writes a tool's input, and sometimes writes a list as its JSON. */
function listIn(value: unknown): readonly unknown[] {
  if (typeof value !== 'string') return asList(value);
  const parsed = parseJson(value);
  return Array.isArray(parsed) ? parsed : [value];
}

/** Objects are walked in sorted key order, so that the file's key order doesn't affect the result. */
function collectStrings(value: unknown, remainingDepth = MAX_INPUT_DEPTH): string[] {
  if (typeof value === 'string') return [value];
  if (remainingDepth === 0) return [];
  const children = isFields(value)
    ? Object.keys(value)
        .sort()
        .map(key => value[key])
    : asList(value);
  return children.flatMap(child => collectStrings(child, remainingDepth - 1));
}

function draftText(variant: unknown): string {
  const { label, subject, body } = asFields(variant);
  const subjectLine = hasText(subject) ? `Subject: ${oneLine(subject)}` : '';
  return titled(asText(label), paragraphs([subjectLine, firstText(body, variant)]));
}

function formatOption(option: unknown): string {
  const { label, ...details } = asFields(option);
  const texts = isFields(option) ? collectStrings([label, details]) : collectStrings(option);
  return `- ${oneLine(texts.join(': '))}`;
}

function formatQuestion(entry: unknown): string {
  const { question, options } = asFields(entry);
  return paragraphs([firstText(question, entry), listIn(options).map(formatOption).join('\n')]);
}

/** What a tool drew as part of the answer itself. Empty for the tools that Claude folds away. */
export function formatWidget(block: Fields): string {
  const input = asFields(block.input);
  switch (asText(block.name).replace(/_v\d+$/, '')) {
    case 'message_compose':
      return paragraphs(listIn(input.variants).concat([input]).map(draftText));
    case 'ask_user_input':
      return paragraphs(listIn(input.questions).map(formatQuestion));
    default:
      return '';
  }
}

/** A research report's citations. `title` is only the site's name. */
function formatArtifactSources(citations: unknown): string {
  return sourceList(
    asFieldsList(citations).map(({ url, title, metadata }) => ({
      url: asText(url),
      title: firstText(asFields(metadata).preview_title, title),
    }))
  );
}

function formatKnownCall(tool: string, input: Fields): string {
  const fileName = baseName(asText(input.path));
  const extension = /\.(\w+)$/.exec(fileName)?.[1] ?? '';
  switch (tool) {
    case 'artifacts': {
      const title = firstText(input.title, input.id);
      const language = artifactLanguage(asText(input.type), asText(input.language));
      return paragraphs([
        titled(title, fileBody(asText(input.content), language)),
        titled(`Edited ${title}`, fenced(asText(input.new_str), language)),
        formatArtifactSources(input.md_citations),
      ]);
    }
    case 'create_file':
      return titled(fileName, fileBody(asText(input.file_text), extension));
    case 'str_replace':
      return titled(`Edited ${fileName}`, fenced(asText(input.new_str), extension));
    case 'view':
      return titled(`Viewed ${fileName}`, asText(input.description));
    case 'visualize:show_widget':
      return titled(asText(input.title), fenced(asText(input.widget_code), 'html'));
    case 'bash_tool':
      return titled(asText(input.description), fenced(asText(input.command), 'bash'));
    case 'repl':
      return titled('Analysis', fenced(asText(input.code), 'javascript'));
    case 'web_search':
      return titled('Searched the web', asText(input.query));
    default:
      return '';
  }
}

/** Multi-line input is usually code or data, whose layout Markdown would otherwise collapse. */
function formatUnknownCall(tool: string, input: unknown): string {
  const blocks = collectStrings(input).map(text => (text.includes('\n') ? fenced(text) : text));
  return titled(tool, paragraphs(blocks));
}

export function formatToolCall(block: Fields): string {
  const tool = asText(block.name);
  if (TOOLS_WITHOUT_TEXT.has(tool)) return '';
  return formatKnownCall(tool, asFields(block.input)) || formatUnknownCall(tool, block.input);
}
