import type { MessageInput, Role } from '@aforesaid/contract';
import {
  asFields,
  asFieldsList,
  asId,
  asList,
  asRole,
  asText,
  attachmentNames,
  createToolMessage,
  firstText,
  hasText,
  paragraphs,
  parseJson,
  splitThinking,
  toIsoTime,
  type Fields,
} from '../core';

/** The version on screen; the others are edits and regenerations. */
function getSelectedVersion(turn: Fields): Fields {
  const versions = asList(turn.versions);
  if (versions.length === 0) return turn;
  const index = Math.trunc(Number(asId(turn.currentlySelected))) || 0;
  return asFields(versions[Math.max(0, Math.min(index, versions.length - 1))]);
}

function textOf(parts: Fields[]): string {
  return parts
    .filter(part => part.type === 'text' && part.isStructural !== true)
    .map(part => asText(part.text))
    .join('');
}

function toolMessages(part: Fields): MessageInput[] {
  if (part.type === 'toolCallRequest') {
    const request = { ...part, ...asFields(part.toolCallRequest) };
    return [createToolMessage(asText(request.name), request.parameters ?? request.arguments)];
  }
  if (part.type !== 'toolCallResult') return [];
  const encodedParts = asFieldsList(parseJson(asText(part.content)));
  const text = paragraphs(encodedParts.map(encoded => textOf([encoded])));
  return [createToolMessage(asText(part.name), text || part.content)];
}

/** A whole prompt, or one step of a reply. */
function readBlock(block: Fields, turnRole: Role): MessageInput[] {
  const role = asRole(block.roleOverride) ?? turnRole;
  const parts = asFieldsList(block.content);
  const files = parts.filter(part => part.type === 'file');
  const content = paragraphs([
    asText(block.content) || textOf(parts),
    attachmentNames(
      files.map(file => firstText(file.name, file.fileIdentifier, file.identifier, file.fileType))
    ),
  ]);
  const tools = parts.flatMap(toolMessages);
  if (asFields(block.style).type === 'thinking')
    return [{ role, kind: 'reasoning', content }, ...tools];
  return [...(role === 'assistant' ? splitThinking(content) : [{ role, content }]), ...tools];
}

function joinNeighbours(messages: MessageInput[]): MessageInput[] {
  const joined: MessageInput[] = [];
  for (const message of messages.filter(({ content }) => hasText(content))) {
    const last = joined.at(-1);
    const continues = last?.role === message.role && last.kind === message.kind;
    if (continues && message.role !== 'tool') last.content += `\n\n${message.content}`;
    else joined.push(message);
  }
  return joined;
}

/** A step's id begins with the only time that a message has. */
const stepTime = (step: Fields): string | undefined =>
  toIsoTime(asText(step.stepIdentifier).split('-')[0]);

/** Of every version, so that going back to an earlier one doesn't make the chat look older. */
export function stepTimes(turn: Fields): (string | undefined)[] {
  return asFieldsList(turn.versions).flatMap(({ steps }) => asFieldsList(steps).map(stepTime));
}

export function readTurn(turn: Fields): MessageInput[] {
  const version = getSelectedVersion(turn);
  const hasSteps = Array.isArray(version.steps);
  const role = asRole(version.role) ?? (hasSteps ? 'assistant' : 'user');
  const blocks = hasSteps
    ? asFieldsList(version.steps).filter(step => step.type === 'contentBlock')
    : [version];
  const model =
    blocks.map(block => asFields(block.genInfo).identifier).findLast(hasText) ??
    asText(asFields(version.senderInfo).senderName);

  return joinNeighbours(
    blocks.flatMap(block =>
      readBlock(block, role).map(message => ({
        ...message,
        model: message.role === 'assistant' ? model : undefined,
        createdAt: stepTime(block),
      }))
    )
  );
}
