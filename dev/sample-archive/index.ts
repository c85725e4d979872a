import type { ConversationInput, Source } from '@aforesaid/contract';
import { chatgptScripts } from './chatgpt';
import { claudeScripts } from './claude';
import { geminiScripts } from './gemini';
import { localScripts } from './local';
import type { Script } from './script';

export interface SampleImport {
  source: Source;
  fileName: string;
  conversations: ConversationInput[];
}

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** A made-up archive that covers the year before `now`, as one import per source. */
export function sampleArchive(now: Date): SampleImport[] {
  const sample = (source: Source, fileName: string, scripts: Script[]): SampleImport => ({
    source,
    fileName,
    conversations: scripts.map((script, index) => dated(script, `sample-${index + 1}`, now)),
  });
  return [
    sample('chatgpt', 'chatgpt-export.zip', chatgptScripts),
    sample('claude', 'claude-data.zip', claudeScripts),
    sample('gemini', 'takeout.zip', geminiScripts),
    sample('local', 'Laptop', localScripts),
  ];
}

function dated(script: Script, externalId: string, now: Date): ConversationInput {
  const { title, model, daysAgo, messages } = script;
  const start = now.getTime() - daysAgo * DAY;
  const timeOf = (index: number) => new Date(start + index * MINUTE).toISOString();
  return {
    externalId,
    title,
    model,
    createdAt: timeOf(0),
    updatedAt: timeOf(messages.length - 1),
    messages: messages.map((message, index) => ({
      ...message,
      model: message.role === 'assistant' ? model : undefined,
      createdAt: timeOf(index),
    })),
  };
}
