import type { MessageInput, Role } from '@aforesaid/contract';
import {
  asFields,
  asFieldsList,
  asList,
  asRole,
  asText,
  attachmentNames,
  attachmentText,
  codeOr,
  createToolMessage,
  fenced,
  firstText,
  hasText,
  IMAGE_PLACEHOLDER,
  paragraphs,
  replaceOutsideCode,
  splitThinking,
  toIsoTime,
  type Fields,
} from '../core';
import { readDetailsBlocks } from './details-blocks';

const DATA_URL_IMAGE = codeOr(/!\[[^[\]]*\]\(data:[^()]*\)/);

function replaceEmbeddedImages(text: string): string {
  if (!text.includes('](data:')) return text;
  return replaceOutsideCode(text, DATA_URL_IMAGE, () => IMAGE_PLACEHOLDER);
}

/** `content` is a string or an array of parts. Embedded images, often megabytes, are replaced. */
function extractText(content: unknown): string {
  if (typeof content === 'string') return replaceEmbeddedImages(content);
  return paragraphs(
    asList(content).map(part => {
      const { type, text } = asFields(part);
      return type === 'image_url' ? IMAGE_PLACEHOLDER : firstText(part, text);
    })
  );
}

function readOutputItem(item: Fields): MessageInput[] {
  switch (item.type) {
    case 'message':
      return splitThinking(extractText(item.content));
    case 'reasoning':
      return [
        {
          role: 'assistant',
          kind: 'reasoning',
          content: extractText(item.summary) || extractText(item.content),
        },
      ];
    case 'function_call':
      return [createToolMessage(asText(item.name), item.arguments)];
    case 'function_call_output':
      return [createToolMessage('', extractText(item.output))];
    case 'open_webui:code_interpreter':
      return [
        { role: 'tool', content: fenced(asText(item.code), asText(item.lang)) },
        createToolMessage('', item.output),
      ];
    default:
      return [];
  }
}

function isAnswer({ role, kind, content }: MessageInput): boolean {
  return role === 'assistant' && !kind && hasText(content);
}

/** Qwen Chat, a fork with the same export format, stores the answer in `content_list`. */
function extractContentText(node: Fields): string {
  const answerParts = asFieldsList(node.content_list).filter(part => part.phase === 'answer');
  return extractText(node.content) || extractText(answerParts.map(part => part.content));
}

/** By version, the reply is in `content`, in `output` or in both. The two are never joined. */
function readReply(node: Fields): MessageInput[] {
  const output = asFieldsList(node.output)
    .flatMap(readOutputItem)
    .filter(({ content }) => hasText(content));
  if (output.some(isAnswer)) return output;
  const content = readDetailsBlocks(extractContentText(node));
  return output.length > 0 ? [...output, ...content.filter(isAnswer)] : content;
}

const fileName = (file: Fields): string => firstText(file.name, asFields(file.file).filename);

function fileList(files: Fields[]): string {
  const pictures = files.filter(file => file.type === 'image' && !fileName(file));
  return paragraphs([
    attachmentNames(files.map(fileName)),
    ...pictures.map(() => IMAGE_PLACEHOLDER),
  ]);
}

function uploadedText(file: Fields): MessageInput {
  const { data, content } = asFields(file.file);
  const text = firstText(asFields(data).content, content, file.content);
  return { role: 'user', kind: 'attachment', content: attachmentText(fileName(file), text) };
}

function readContent(node: Fields, role: Role): MessageInput[] {
  const files = asFieldsList(node.files);
  if (role !== 'assistant') {
    return [
      { role, content: paragraphs([extractText(node.content), fileList(files)]) },
      ...files.map(uploadedText),
    ];
  }
  const reply = readReply(node);
  return reply.some(isAnswer) ? reply : [...reply, { role, content: fileList(files) }];
}

export function readMessage(node: Fields): MessageInput[] {
  // An arena's alias hides the model that answered.
  const model = firstText(node.selectedModelId, node.model, node.modelName);
  const role = asRole(node.role) ?? (model || node.output || node.done ? 'assistant' : 'user');
  const createdAt = toIsoTime(node.timestamp);
  return readContent(node, role).map(message => ({
    ...message,
    model: message.role === 'assistant' ? model : undefined,
    createdAt,
  }));
}
