import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';
import { IMPORTER_IDS } from '..';
import { MARKUP_FRAGMENTS } from './support/markup-fragments';
import { buildChatGptRecord, buildClaudeRecord, conversationsOf, looseFile } from './support/read';

const HEAP_LIMIT_MB = 160;
const SCRIPT = fileURLToPath(new URL('support/read-extreme-inputs.ts', import.meta.url));

describe(`with a heap of ${HEAP_LIMIT_MB} MB`, () => {
  let results;

  beforeAll(async () => {
    const args = [`--max-old-space-size=${HEAP_LIMIT_MB}`, '--import', 'tsx', SCRIPT];
    const { stdout } = await promisify(execFile)(process.execPath, args, { timeout: 55_000 });
    results = JSON.parse(stdout);
  });

  describe.each(IMPORTER_IDS)('the %s importer', importerId => {
    it('rejects a record nested 100,000 levels deep', () => {
      expect(results[importerId].deepNesting.explanation).toContain('nested too deeply');
    });

    it('rejects a record of 1.6 million objects', () => {
      expect(results[importerId].manyContainers.explanation).toContain('too many parts');
    });

    it('rejects a record of 70 MB', () => {
      expect(results[importerId].longString.explanation).toContain('more than 64 MB');
    });

    it('refuses a file of sixty million records', () => {
      expect(results[importerId].manyRecords.explanation).toContain('This export is too large');
    });
  });

  it.each(['chatgpt', 'claude', 'open-webui'])(
    'the %s importer reads each message of a parent cycle once',
    importerId => {
      expect(results[importerId].parentCycle.messageCount).toBe(50_000);
    }
  );
});

// A scan that is quadratic in an answer's length would exceed the test's timeout.
it.each([
  ['chatgpt', buildChatGptRecord, '<box gap={1}>\n:::writing\n\ue200a\ue201'],
  ['claude', buildClaudeRecord, '<ant'],
] as const)(
  'the %s importer reads answers that repeat one markup fragment',
  async (importerId, buildRecord, opening) => {
    const records = MARKUP_FRAGMENTS.map((fragment, index) => {
      const answer = opening + fragment.repeat(200_000 / fragment.length);
      return buildRecord({ title: String(index), turns: ['Prompt', answer] });
    });
    const conversations = await conversationsOf(importerId, looseFile('chats.json', records));
    expect(conversations).toHaveLength(MARKUP_FRAGMENTS.length);
  }
);
