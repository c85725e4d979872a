import { ARCHIVE_FORMAT, ARCHIVE_MANIFEST, ARCHIVE_VERSION } from '@aforesaid/contract';
import type { ExportFile, ImporterId } from '../..';
import { assistant, marker, tool, user } from '../../chatgpt/__tests__/support/messages';
import { buildTurn, serializeHtml, serializeJson } from '../../gemini/__tests__/support/takeout';
import { buildLmStudioChat } from '../../lm-studio/__tests__/support/builders';
import { buildOpenWebUiRecord } from '../../open-webui/__tests__/support/builders';
import { buildChatGptRecord, buildChatGptTree, buildClaudeRecord, fileInPieces } from './read';

/** A valid file of one format, for the tests that every importer must pass. */
export interface SampleExport {
  name: string;
  importerId: ImporterId;
  path: string;
  /** The parsed content of a JSON file, or the text of an HTML file. */
  content: object | string;
  conversationCount: number;
  /** Other entries. With them, the sample is read as a zip. */
  siblings?: Record<string, object>;
}

const PROMPT = 'Is "é数😀" fine in C:\\kiln\\ {or} [not]?\nSecond line';
const ANSWER = 'Yes: "conversations": [ is only text. \\';
const TURNS = [PROMPT, ANSWER];
const TITLES = ['First', 'Second', 'Third'];
const TIME = '2026-03-10T12:00:00.000Z';

const chatgptMessages = [
  user(PROMPT, { metadata: { attachments: [{ name: 'a.png', mime_type: 'image/png' }] } }),
  assistant({ content_type: 'thoughts', thoughts: [{ summary: 'Plan', content: 'Check.' }] }),
  assistant({ content_type: 'code', text: 'print(1)' }, { recipient: 'python' }),
  tool('python', { content_type: 'execution_output', text: '1' }),
  assistant('{"name":"Note","content":"Text"}', { recipient: 'canmore.create_textdoc' }),
  assistant(`${ANSWER} ${marker('cite', 'turn0search1')}`, {
    metadata: {
      model_slug: 'gpt-5',
      content_references: [{ items: [{ title: 'A', url: 'https://a.example' }] }],
    },
  }),
];

const claudeMessages = [
  { sender: 'human', text: PROMPT, attachments: [{ file_name: '', extracted_content: 'Paste' }] },
  {
    sender: 'assistant',
    content: [
      { type: 'thinking', thinking: 'Check.' },
      { type: 'tool_use', name: 'artifacts', input: { title: 'Note', content: 'Text' } },
      { type: 'tool_use', name: 'Drive:find', input: { query: 'kiln', folder: 'Plans' } },
      { type: 'tool_result', content: [{ type: 'knowledge', url: 'https://a.example' }] },
      { type: 'text', text: ANSWER, citations: [{ details: { url: 'https://a.example' } }] },
    ],
  },
];

const activity = TITLES.map((title, index) =>
  buildTurn(`${title}: ${PROMPT}`, index, {
    chats: [String(index).repeat(16)],
    answers: ['<p>é数😀 &amp; <b>more</b></p>\n<pre><code>a\n  b\n</code></pre>\n'],
  })
);

const archiveManifest = {
  format: ARCHIVE_FORMAT,
  version: ARCHIVE_VERSION,
  exportedAt: TIME,
  parts: [{ path: 'data/claude-001.jsonl', source: 'claude', conversations: 3 }],
};

const samplesByImporter: Record<ImporterId, Omit<SampleExport, 'importerId'>[]> = {
  chatgpt: [
    {
      name: 'ChatGPT',
      path: 'conversations.json',
      content: [
        { id: 'a', title: 'First', ...buildChatGptTree(chatgptMessages) },
        buildChatGptRecord({ title: 'Second', turns: TURNS }),
        {
          id: 'branches without times',
          mapping: {
            prompt: { message: user(PROMPT) },
            first: { parent: 'prompt', message: assistant('First try') },
            second: { parent: 'prompt', message: assistant('Second try') },
          },
        },
      ],
      conversationCount: 3,
    },
  ],
  claude: [
    {
      name: 'Claude',
      path: 'conversations.json',
      content: [
        { ...buildClaudeRecord({ title: 'First', turns: [] }), chat_messages: claudeMessages },
        buildClaudeRecord({ title: 'Second', turns: TURNS }),
        buildClaudeRecord({ title: 'Third', turns: TURNS }),
      ],
      conversationCount: 3,
    },
  ],
  gemini: [
    {
      name: 'Gemini JSON',
      path: 'MyActivity.json',
      content: JSON.parse(serializeJson(activity)),
      conversationCount: 3,
    },
    {
      name: 'Gemini HTML',
      path: 'MyActivity.html',
      // Without the long style sheet, random edits and chunk boundaries fall in the records.
      content: serializeHtml(activity).replace(/<style>.*<\/style>/, ''),
      conversationCount: 3,
    },
    {
      name: 'Gemini in Workspace',
      path: 'conversation_1.txt',
      content: {
        conversation_turns: [
          { user_turn: { prompt: PROMPT, turn_last_modified: TIME } },
          { system_turn: { text: [{ data: ANSWER }], turn_last_modified: TIME } },
        ],
      },
      conversationCount: 1,
    },
    {
      name: 'AI Studio',
      path: 'First',
      content: {
        runSettings: { model: 'models/gemini-2.5-pro' },
        chunkedPrompt: {
          chunks: [
            { role: 'user', text: PROMPT },
            { role: 'model', text: ANSWER },
          ],
        },
      },
      conversationCount: 1,
    },
  ],
  'lm-studio': [
    {
      name: 'LM Studio',
      path: '1773144000000.conversation.json',
      content: buildLmStudioChat('First', TURNS),
      conversationCount: 1,
    },
  ],
  'open-webui': [
    {
      name: 'Open WebUI',
      path: 'chat-export.json',
      content: TITLES.map(title => buildOpenWebUiRecord(title, TURNS)),
      conversationCount: 3,
    },
  ],
  aforesaid: [
    {
      name: 'Aforesaid',
      path: 'data/claude-001.jsonl',
      content: TITLES.map(title => ({
        externalId: title,
        title,
        createdAt: TIME,
        messages: [{ role: 'user', content: PROMPT }],
      })),
      conversationCount: 3,
      siblings: { [ARCHIVE_MANIFEST]: archiveManifest },
    },
  ],
};

export const SAMPLE_EXPORTS: SampleExport[] = Object.entries(samplesByImporter).flatMap(
  ([importerId, samples]) =>
    samples.map(sample => ({ ...sample, importerId: importerId as ImporterId }))
);

export const JSON_SAMPLE_EXPORTS = SAMPLE_EXPORTS.filter(
  ({ content }) => typeof content !== 'string'
);

export function serializeSample(sample: SampleExport, content = sample.content, indent = '') {
  if (typeof content === 'string') return content;
  const values = sample.path.endsWith('.jsonl') ? (content as unknown[]) : [content];
  return values.map(value => `${JSON.stringify(value ?? null, null, indent)}\n`).join('');
}

/** The sample's file with `text` as its content, read in chunks of `chunkLengths`. */
export function createSampleFile(
  sample: SampleExport,
  text = serializeSample(sample),
  chunkLengths = [65_536]
): ExportFile {
  const file = fileInPieces(sample.path, text, chunkLengths);
  if (!sample.siblings) return file;
  const siblings = Object.entries(sample.siblings).map(([path, content]) =>
    fileInPieces(path, JSON.stringify(content), chunkLengths)
  );
  const zip = fileInPieces('export.zip', 'PK\x03\x04', chunkLengths);
  return { ...zip, listZip: async () => [...siblings, file] };
}
