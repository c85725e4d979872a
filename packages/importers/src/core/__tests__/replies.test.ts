import { describe, expect, it } from 'vitest';
import { createToolMessage, splitThinking } from '../replies';

describe('splitThinking', () => {
  it('reads the text before a lone closing tag as reasoning', () => {
    expect(splitThinking('Hmm\n</think>Answer')).toEqual([
      { role: 'assistant', kind: 'reasoning', content: 'Hmm\n' },
      { role: 'assistant', content: 'Answer' },
    ]);
  });

  it('ignores a lone closing tag in a code block', () => {
    const reply = 'Split at:\n```\n</think>\n```';
    expect(splitThinking(reply)).toEqual([{ role: 'assistant', content: reply }]);
  });
});

describe('createToolMessage', () => {
  it.each([
    [
      'keeps the digits of a 64-bit id',
      '{"id": 1234567890123456789}',
      '{"id":1234567890123456789}',
    ],
    ['keeps the trailing zeros of a decimal', '[3.10]', '[3.10]'],
    ['decodes Unicode escapes', '["\\u65e5\\u672c"]', '["日本"]'],
    ['keeps the spaces in a string', '[ "a \\" b" ]', '["a \\" b"]'],
  ])('%s', (_name, payload, expected) => {
    expect(createToolMessage('', payload).content).toBe(`\`\`\`json\n${expected}\n\`\`\``);
  });
});
