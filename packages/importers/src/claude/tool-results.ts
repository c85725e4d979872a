import {
  asFields,
  asFieldsList,
  asText,
  attachmentNames,
  baseName,
  fenced,
  firstText,
  linkList,
  paragraphs,
  parseJson,
  type Fields,
} from '../core';

/** Longer output is a fetched page or file, which would bury the chat's own words in search. */
const SHORT_OUTPUT_CHARACTERS = 4000;

/** Their output is a receipt, a page, or text from memory and from other chats. */
const NOT_THE_CHATS_OWN =
  /^(artifacts$|create_file$|str_replace$|view$|web_fetch$|visualize:|message_compose|ask_user_input|memory|conversation_search$|recent_chats$|project_knowledge_search$)/;

function outputText(tool: string, output: string): string {
  if (NOT_THE_CHATS_OWN.test(tool) || output.length > SHORT_OUTPUT_CHARACTERS) return '';
  const run = asFields(tool === 'bash_tool' && parseJson(output));
  return fenced('stdout' in run ? paragraphs([asText(run.stdout), asText(run.stderr)]) : output);
}

export function toolResultText(block: Fields): string {
  const items = asFieldsList(block.content);
  const ofType = (type: string): Fields[] => items.filter(item => item.type === type);
  const outputs = ofType('text').map(item => asText(item.text));
  return paragraphs([
    outputText(asText(block.name), asText(block.content) || outputs.join('\n')),
    linkList(
      ofType('knowledge').map(page => ({ url: asText(page.url), title: asText(page.title) }))
    ),
    attachmentNames(
      ofType('local_resource').map(file => baseName(firstText(file.file_path, file.name)))
    ),
  ]);
}
