import type { MessageInput } from '@aforesaid/contract';
import {
  asFields,
  asFieldsList,
  asId,
  asText,
  baseName,
  fenced,
  finishConversation,
  firstText,
  hasText,
  IMAGE_PLACEHOLDER,
  paragraphs,
  sourceList,
  toIsoTime,
  type Fields,
} from '../core';
import type { ReadOutcome } from '../export-plan';
import { createAiStudioId } from './ai-studio-id';

/** Uploads are stored as Drive ids or as bytes, never with a name. */
const MEDIA_PLACEHOLDERS = Object.entries({
  driveImage: IMAGE_PLACEHOLDER,
  inlineImage: IMAGE_PLACEHOLDER,
  driveAudio: '[Audio]',
  inlineAudio: '[Audio]',
  driveVideo: '[Video]',
  driveDocument: '[File]',
  inlineFile: '[File]',
});

export function isAiStudioChat(record: Fields): boolean {
  return typeof record.chunkedPrompt === 'object' && record.chunkedPrompt !== null;
}

/** `parts` repeat the text in the pieces it was streamed in, so they only stand in for it. */
function textOf(chunk: Fields): string {
  return (
    asText(chunk.text) ||
    asFieldsList(chunk.parts)
      .map(part => asText(part.text))
      .join('')
  );
}

function contentOf(chunk: Fields): string {
  const videoId = asText(asFields(chunk.youtubeVideo).id);
  const sources = asFieldsList(asFields(chunk.grounding).groundingSources);
  return paragraphs([
    textOf(chunk),
    ...MEDIA_PLACEHOLDERS.map(([field, placeholder]) => (chunk[field] ? placeholder : '')),
    chunk.youtubeVideo ? `[Video] ${videoId && `https://youtu.be/${videoId}`}` : '',
    sourceList(sources.map(({ uri, title }) => ({ url: asText(uri), title: asText(title) }))),
  ]);
}

function formatCodeRun(chunk: Fields): string[] {
  const { code, language } = asFields(chunk.executableCode);
  const { output } = asFields(chunk.codeExecutionResult);
  return [fenced(asText(code), asText(language).toLowerCase()), fenced(asText(output))];
}

const hasCodeRun = (holder: Fields): boolean =>
  Boolean(holder.executableCode ?? holder.codeExecutionResult);

/** Splits a chunk whose `parts` mix text with thoughts or code runs, keeping their order. */
function splitChunk(chunk: Fields): Fields[] {
  const parts = asFieldsList(chunk.parts);
  const isMixed = parts.some(part => hasCodeRun(part) || (part.thought && !chunk.isThought));
  if (!isMixed || hasCodeRun(chunk)) return [chunk];

  const { role, createTime } = chunk;
  const chunks: Fields[] = [];
  for (const part of parts) {
    const isThought = part.thought === true || chunk.isThought === true;
    const previous = chunks.at(-1);
    const continuesText =
      previous?.isThought === isThought && !hasCodeRun(previous) && !hasCodeRun(part);
    const text = (continuesText ? asText(chunks.pop()?.text) : '') + asText(part.text);
    chunks.push({ ...part, role, createTime, isThought, text });
  }
  const hasAnswerPart = parts.some(part => !part.thought && hasText(part.text));
  const isTextInParts = hasAnswerPart || chunk.text === textOf({ parts });
  return [...chunks, { ...chunk, text: isTextInParts ? '' : chunk.text, parts: [] }];
}

function readChunk(chunk: Fields): MessageInput[] {
  const createdAt = toIsoTime(chunk.createTime);
  return [
    {
      role: chunk.role === 'user' ? 'user' : 'assistant',
      kind: chunk.isThought === true ? 'reasoning' : 'text',
      content: contentOf(chunk),
      createdAt,
    },
    ...formatCodeRun(chunk).map((content): MessageInput => ({ role: 'tool', content, createdAt })),
    { role: 'system', content: asText(chunk.errorMessage), createdAt },
  ];
}

/** A chat that AI Studio saved to Drive, under its title. */
export function readAiStudioChat(record: Fields, path: string): ReadOutcome {
  const { systemInstruction } = record;
  const chunks = asFieldsList(asFields(record.chunkedPrompt).chunks);
  const title = firstText(record.title, baseName(path).replace(/\.(json|txt)$/i, ''));
  return finishConversation({
    externalId: asId(record.id) || createAiStudioId(chunks, title),
    title,
    fallbackModel: asText(asFields(record.runSettings).model).replace(/^models\//, ''),
    createdAt: toIsoTime(record.createTime),
    updatedAt: toIsoTime(record.updateTime),
    messages: [
      { role: 'system', content: asText(systemInstruction) || textOf(asFields(systemInstruction)) },
      ...chunks.flatMap(splitChunk).flatMap(readChunk),
    ],
  });
}
