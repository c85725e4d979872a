import {
  asFields,
  asList,
  asText,
  baseName,
  fenced,
  firstText,
  hasText,
  oneLine,
  paragraphs,
  parseJson,
  titled,
  type Fields,
} from '../core';
import { artifactLanguage, fileBody } from './artifacts';

const INPUT_DEPTH = 6;

/** The model writes a tool's input, and sometimes writes a list as its JSON. */
function listIn(value: unknown): readonly unknown[] {
  if (typeof value !== 'string') return asList(value);
  const parsed = parseJson(value);
  return Array.isArray(parsed) ? parsed : [value];
}

function stringsIn(value: unknown, depth = INPUT_DEPTH): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null || depth === 0) return [];
  return Object.values(value).flatMap(each => stringsIn(each, depth - 1));
}

function draftText(variant: unknown): string {
  const { label, subject, body } = asFields(variant);
  const subjectLine = hasText(subject) ? `Subject: ${oneLine(subject)}` : '';
  return titled(asText(label), paragraphs([subjectLine, firstText(body, variant)]));
}

function questionText(entry: unknown): string {
  const { question, options } = asFields(entry);
  const choices = listIn(options).map(option => `- ${oneLine(stringsIn(option).join(': '))}`);
  return paragraphs([firstText(question, entry), choices.join('\n')]);
}

/** What a tool drew as part of the answer itself. Empty for the tools that Claude folds away. */
export function widgetText(block: Fields): string {
  const input = asFields(block.input);
  switch (asText(block.name).replace(/_v\d+$/, '')) {
    case 'message_compose':
      return paragraphs(listIn(input.variants).concat([input]).map(draftText));
    case 'ask_user_input':
      return paragraphs(listIn(input.questions).map(questionText));
    default:
      return '';
  }
}

function knownCallText(tool: string, input: Fields): string {
  const fileName = baseName(asText(input.path));
  const extension = /\.(\w+)$/.exec(fileName)?.[1] ?? '';
  switch (tool) {
    case 'artifacts': {
      const title = firstText(input.title, input.id);
      const language = artifactLanguage(asText(input.type), asText(input.language));
      return paragraphs([
        titled(title, fileBody(asText(input.content), language)),
        titled(`Edited ${title}`, fenced(asText(input.new_str), language)),
      ]);
    }
    case 'create_file':
      return titled(fileName, fileBody(asText(input.file_text), extension));
    case 'str_replace':
      return titled(`Edited ${fileName}`, fenced(asText(input.new_str), extension));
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

export function toolCallText(block: Fields): string {
  const tool = asText(block.name);
  return (
    knownCallText(tool, asFields(block.input)) || titled(tool, paragraphs(stringsIn(block.input)))
  );
}
