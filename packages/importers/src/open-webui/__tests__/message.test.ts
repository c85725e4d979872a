import { assert, describe, expect, it } from 'vitest';
import { readOpenWebUiChat } from '../chat';
import { buildHistory } from './support/builders';

const DATA_URL = 'data:image/png;base64,iVBORw0KGgo=';
const WEATHER_TOOL_MESSAGES = [
  ['tool', '**weather**\n\n```json\n{"city":"Oslo"}\n```'],
  ['tool', '```\nRain\n```'],
];

function readMessages(...nodes: object[]) {
  const outcome = readOpenWebUiChat({ chat: { history: buildHistory(nodes) } });
  assert(outcome?.type === 'conversation');
  return outcome.conversation.messages;
}

/** Each message of `nodes` as `[kind or role, content]`. */
function readNodes(...nodes: object[]) {
  return readMessages(...nodes).map(({ role, kind, content }) => [kind ?? role, content]);
}

function readReply(node: object) {
  return readNodes({ content: 'Prompt' }, node).slice(1);
}

function buildOutputMessage(text: string) {
  return { type: 'message', content: [{ type: 'output_text', text }] };
}

function buildDetails(attributes: string, body = '') {
  return `<details ${attributes}>\n<summary>Summary</summary>\n${body}\n</details>\n`;
}

describe('output', () => {
  it.each(['', 'Answer', `${buildDetails('type="reasoning"', '> Hmm')}Answer`])(
    'is the only source of the answer when content is %j',
    content => {
      expect(readReply({ content, output: [buildOutputMessage('Answer')] })).toEqual([
        ['assistant', 'Answer'],
      ]);
    }
  );

  it('falls back to content when it has no answer', () => {
    const output = [{ type: 'reasoning', content: [{ text: 'Hmm' }] }, buildOutputMessage('')];
    expect(readReply({ content: 'Answer', output })).toEqual([
      ['reasoning', 'Hmm'],
      ['assistant', 'Answer'],
    ]);
  });

  it.each([
    [[{ text: 'Short' }], 'Short'],
    [[], 'Long'],
    [null, 'Long'],
  ])('reads reasoning with the summary %j as %j', (summary, expected) => {
    const output = [{ type: 'reasoning', summary, content: [{ text: 'Long' }] }];
    expect(readReply({ output })).toEqual([['reasoning', expected]]);
  });

  it('keeps answers and tool calls in order', () => {
    const output = [
      buildOutputMessage('Checking'),
      { type: 'web_search_call' },
      { type: 'function_call', name: 'weather', arguments: '{"city": "Oslo"}' },
      {
        type: 'function_call_output',
        output: [
          { type: 'input_text', text: 'Rain' },
          { type: 'input_image', image_url: DATA_URL },
        ],
      },
      buildOutputMessage('It rains'),
    ];
    expect(readReply({ output })).toEqual([
      ['assistant', 'Checking'],
      ...WEATHER_TOOL_MESSAGES,
      ['assistant', 'It rains'],
    ]);
  });

  it('reads a code interpreter run', () => {
    const output = [
      { type: 'open_webui:code_interpreter', lang: 'python', code: '6*7', output: '42' },
    ];
    expect(readReply({ output })).toEqual([
      ['tool', '```python\n6*7\n```'],
      ['tool', '```\n42\n```'],
    ]);
  });
});

describe('<details> blocks in content', () => {
  it('unquotes and unescapes reasoning', () => {
    const details = buildDetails('type="reasoning" done="true"', '&gt; a &lt; b\n> so yes');
    expect(readReply({ content: `${details}Yes` })).toEqual([
      ['reasoning', 'a < b\nso yes'],
      ['assistant', 'Yes'],
    ]);
  });

  it.each([
    { location: 'attribute', attribute: ' result="&quot;Rain&quot;"', body: '' },
    { location: 'body', attribute: '', body: '&quot;Rain&quot;' },
  ])('reads a tool call with its result in the $location', ({ attribute, body }) => {
    const call = 'name="weather" arguments="{&quot;city&quot;: &quot;Oslo&quot;}"';
    const content = buildDetails(`type="tool_calls" ${call}${attribute}`, body);
    expect(readReply({ content })).toEqual(WEATHER_TOOL_MESSAGES);
  });

  it('reads a code interpreter run', () => {
    const content = buildDetails('type="code_interpreter" output="42"', '```python\n6*7\n```');
    expect(readReply({ content })).toEqual([
      ['tool', '```python\n6*7\n```'],
      ['tool', '```\n42\n```'],
    ]);
  });

  it("keeps an untyped block as the model's own text", () => {
    const content = '<details open><summary>Spoiler</summary>Text</details>';
    expect(readReply({ content })).toEqual([['assistant', content]]);
  });
});

describe('assistant nodes', () => {
  it('prefers selectedModelId to an arena alias', () => {
    const node = { role: 'assistant', content: 'Hi', model: 'arena', selectedModelId: 'gemma3' };
    expect(readMessages(node)[0]?.model).toBe('gemma3');
  });

  it('infers a missing role from the model', () => {
    expect(readReply({ role: undefined, content: 'Hi' })).toEqual([['assistant', 'Hi']]);
  });

  it("keeps a failed reply's text but not the provider's error", () => {
    const node = { content: 'Partial', done: false, error: { content: 'Invalid key sk-123' } };
    expect(readReply(node)).toEqual([['assistant', 'Partial']]);
  });

  it('replaces an image embedded as a data URL', () => {
    expect(readReply({ content: `Here: ![cat](${DATA_URL})` })).toEqual([
      ['assistant', 'Here: [Image]'],
    ]);
  });

  it('keeps data URL syntax in code', () => {
    const content = 'Write `![alt](data:image/png;base64,...)`.';
    expect(readReply({ content })).toEqual([['assistant', content]]);
  });

  it('keeps reasoning markup in code', () => {
    const content = '```html\n<details type="reasoning">Example</details>\n```';
    expect(readReply({ content })).toEqual([['assistant', content]]);
  });

  it('reads the answer phase of content_list', () => {
    const parts = [
      { phase: 'web_search', content: 'Results' },
      { phase: 'answer', content: 'Answer' },
    ];
    expect(readReply({ content: '', content_list: parts })).toEqual([['assistant', 'Answer']]);
  });
});

describe('user nodes', () => {
  it('reads content as an array of parts', () => {
    const content = [
      { type: 'text', text: 'Look' },
      { type: 'image_url', image_url: { url: DATA_URL } },
    ];
    expect(readNodes({ content })).toEqual([['user', 'Look\n\n[Image]']]);
  });

  it('represents an image-only prompt by a placeholder', () => {
    expect(readNodes({ content: '', files: [{ type: 'image', url: DATA_URL }] })).toEqual([
      ['user', '[Image]'],
    ]);
  });

  it('names an uploaded document and keeps its text as an attachment', () => {
    const files = [{ type: 'file', name: 'q1.pdf', file: { data: { content: 'Revenue grew' } } }];
    expect(readNodes({ content: 'Summarise', files })).toEqual([
      ['user', 'Summarise\n\n[File: q1.pdf]'],
      ['attachment', 'q1.pdf\n\nRevenue grew'],
    ]);
  });
});
