import type { MessageInput } from '@aforesaid/contract';
import { decodeXML } from 'entities/decode';
import { codeOr, createToolMessage, htmlAttribute, splitThinking } from '../core';

/** A `<details>` of any other type is the model's own text, as is one quoted in its reasoning. */
const CODE_OR_BLOCK = codeOr(
  /<details(?=\s)(?=[^<>]*\stype="(?:reasoning|tool_calls|code_interpreter)")([^<>]*)>([^]*?)(?:(?<!\n> )<\/details>|(?![^]))/
);
const SUMMARY = /^\s*<summary>[^]*?<\/summary>/;

function readBlock(attributes: string, markup: string): MessageInput[] {
  const field = (name: string): string => htmlAttribute(attributes, name);
  const body = markup.replace(SUMMARY, '');
  switch (field('type')) {
    case 'reasoning':
      return [
        { role: 'assistant', kind: 'reasoning', content: decodeXML(body).replace(/^> ?/gm, '') },
      ];
    case 'code_interpreter':
      return [{ role: 'tool', content: body }, createToolMessage('', field('output'))];
    default:
      return [
        createToolMessage(field('name'), field('arguments')),
        createToolMessage('', field('result') || decodeXML(body)),
      ];
  }
}

/** A reply as versions up to 0.9 store it: text, with reasoning and tool use folded into it. */
export function readDetailsBlocks(content: string): MessageInput[] {
  const messages: MessageInput[] = [];
  let textStart = 0;
  for (const match of content.matchAll(CODE_OR_BLOCK)) {
    const [source, code, , attributes = '', markup = ''] = match;
    if (code !== undefined) continue;
    messages.push(
      ...splitThinking(content.slice(textStart, match.index)),
      ...readBlock(attributes, markup)
    );
    textStart = match.index + source.length;
  }
  return [...messages, ...splitThinking(content.slice(textStart))];
}
