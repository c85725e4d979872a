// Run by extreme-inputs.test.ts in a process with a small heap. It prints, as one JSON object, the
// refusal or the outcome counts of each case. Inputs are generated chunk by chunk.
import { ARCHIVE_FORMAT, ARCHIVE_MANIFEST, ARCHIVE_VERSION } from '@aforesaid/contract';
import { ExportRefusal, IMPORTER_IDS, planImport, type ExportFile, type ImporterId } from '../..';

type Segment = [text: string, repeatCount: number];

const CHUNK_LENGTH = 1024 * 1024;
const CYCLE_LENGTH = 50_000;

function createFile(path: string, ...segments: Segment[]): ExportFile {
  const size = segments.reduce((sum, [text, repeatCount]) => sum + text.length * repeatCount, 0);
  async function* readText() {
    for (const [text, repeatCount] of segments) {
      const repeatsPerChunk = Math.ceil(CHUNK_LENGTH / text.length);
      for (let remaining = repeatCount; remaining > 0; remaining -= repeatsPerChunk) {
        yield text.repeat(Math.min(remaining, repeatsPerChunk));
      }
    }
  }
  return { path, size, storedSize: size, readText, listZip: async () => [] };
}

/** A loose file, or for our own importer an archive whose manifest lists one conversation. */
function createExport(importerId: ImporterId, segments: Segment[]): ExportFile {
  const file = createFile('data.json', ...segments);
  if (importerId !== 'aforesaid') return file;
  const parts = [{ path: file.path, source: 'local', conversations: 1 }];
  const manifest = { format: ARCHIVE_FORMAT, version: ARCHIVE_VERSION, exportedAt: '', parts };
  const entries = [createFile(ARCHIVE_MANIFEST, [JSON.stringify(manifest), 1]), file];
  return { ...createFile('archive.zip', ['PK\x03\x04', 1]), listZip: async () => entries };
}

async function summarizeImport(importerId: ImporterId, ...segments: Segment[]) {
  const summary = { messageCount: 0, explanation: '' };
  try {
    const plan = await planImport(importerId, createExport(importerId, segments));
    for await (const outcome of plan.parts[0].read()) {
      if (outcome.type === 'failed') summary.explanation = outcome.reason;
      summary.messageCount += outcome.conversation?.messages.length ?? 0;
    }
    return summary;
  } catch (error) {
    if (!(error instanceof ExportRefusal)) throw error;
    return { ...summary, explanation: `${error.message}. ${error.advice ?? ''}` };
  }
}

function buildCycle(buildNode: (id: string, parentId: string) => object) {
  const entries = Array.from({ length: CYCLE_LENGTH }, (_, index) => [
    `m${index}`,
    buildNode(`m${index}`, `m${(index + 1) % CYCLE_LENGTH}`),
  ]);
  return Object.fromEntries(entries);
}

const cyclicRecords = {
  chatgpt: {
    mapping: buildCycle((_, parent) => ({
      parent,
      message: { author: { role: 'user' }, content: { parts: ['a'] } },
    })),
  },
  claude: {
    chat_messages: Object.values(
      buildCycle((uuid, parent_message_uuid) => ({ uuid, parent_message_uuid, text: 'a' }))
    ),
  },
  'open-webui': {
    chat: {
      history: {
        messages: buildCycle((id, parentId) => ({ id, parentId, role: 'user', content: 'a' })),
      },
    },
  },
};

/** The smallest record by which each importer recognizes a file as its own. */
const firstRecords: Record<ImporterId, string> = {
  chatgpt: '{"mapping":{}}',
  claude: '{"chat_messages":[]}',
  gemini: '{"header":"Gemini Apps","title":"Prompted a","time":"2026-03-10T12:00:00Z"}',
  'lm-studio': '{"messages":[{"versions":[]}]}',
  'open-webui': '{"chat":{"history":{"messages":{}}}}',
  aforesaid: '{}',
};

const results = {};
for (const id of IMPORTER_IDS) {
  results[id] = {
    deepNesting: await summarizeImport(id, ['[', 100_000], [']', 100_000]),
    manyContainers: await summarizeImport(id, ['[{"a":[', 1], ['{},', 1_600_000], ['{}]}]', 1]),
    longString: await summarizeImport(id, ['[{"a":"', 1], ['a', 70_000_000], ['"}]', 1]),
    manyRecords: await summarizeImport(
      id,
      [`[${firstRecords[id]},`, 1],
      ['{},', 60_000_000],
      ['{}]', 1]
    ),
    parentCycle:
      id in cyclicRecords && (await summarizeImport(id, [JSON.stringify([cyclicRecords[id]]), 1])),
  };
}
console.log(JSON.stringify(results));
