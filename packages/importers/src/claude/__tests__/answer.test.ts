import { describe, expect, it } from 'vitest';
import { readAnswer } from '../answer';

const shown = (...blocks) =>
  readAnswer(blocks).map(({ role, kind, content }) => [kind ?? role, content]);
const text = (words: string, rest = {}) => ({ type: 'text', text: words, ...rest });
const use = (name: string, input: unknown) => ({ type: 'tool_use', id: null, name, input });
const result = (name: string, ...content: object[]) => ({ type: 'tool_result', name, content });

describe('text', () => {
  it('joins the pieces of a sentence, and sets paragraphs apart', () => {
    const pieces = [' It fires at', ' ', 'cone 6', '.', 'Next.'].map(each => text(each));
    const unknown = [
      { type: 'token_budget' },
      { type: 'hologram', text: 'Shown.' },
      { type: 'smell' },
    ];
    expect(shown(...pieces, ...unknown)).toEqual([
      ['assistant', 'It fires at cone 6.\n\nNext.\n\nShown.'],
    ]);
  });

  it('keeps thinking, or the summaries of hidden thinking', () => {
    const summaries = [{ summary: 'Chose a ramp.' }];
    expect(
      shown({ type: 'thinking', thinking: 'Hmm.', summaries }, text('A'), {
        type: 'thinking',
        thinking: '',
        thinking_hidden: true,
        summaries,
      })
    ).toEqual([
      ['reasoning', 'Hmm.'],
      ['assistant', 'A'],
      ['reasoning', 'Chose a ramp.'],
    ]);
  });

  it('drops the notices that stand for blocks in the plain copy', () => {
    const copy =
      'One.\n```\nThis block is not supported on your current device yet.\n```\n\nTwo.' +
      '\n```\nViewing artifacts created via the Analysis Tool isn’t yet supported on mobile.\n```\n';
    expect(shown(text(copy))).toEqual([['assistant', 'One.\n\nTwo.']]);
  });

  it('turns a 2024 artifact into a code block with its HTML intact, and drops the note', () => {
    const answer =
      'Sure.\n\n<antThinking>A good artifact.</antThinking>\n\n' +
      '<antArtifact identifier="a" type="text/html" title="Q&amp;A > FAQ">\n<p>`&lt;`</p>\n</antArtifact>\n\nDone.';
    expect(shown(text(answer))).toEqual([
      ['assistant', 'Sure.\n\n**Q&A > FAQ**\n\n```html\n<p>`&lt;`</p>\n```\n\nDone.'],
    ]);
  });

  it('keeps an artifact that was stopped, and a tag that is only talked about', () => {
    const answer = 'I use `<antThinking>` tags.\n<antArtifact language="python" title="T">\nx = 1';
    expect(shown(text(answer))).toEqual([
      ['assistant', 'I use `<antThinking>` tags.\n\n**T**\n\n```python\nx = 1\n```'],
    ]);
  });

  it('keeps the text after a tag that a sentence mentions without backticks', () => {
    const answer = 'The <antThinking> tag hides a note.\n\nIt was dropped later.';
    expect(shown(text(answer))).toEqual([['assistant', answer]]);
  });

  it('drops a note that was stopped', () => {
    expect(shown(text('Sure.\n\n<antThinking>A good'))).toEqual([['assistant', 'Sure.']]);
  });

  it('keeps a pair of tags that a sentence mentions', () => {
    const answer = 'Write it as <antThinking>a note</antThinking> to hide it.';
    expect(shown(text(answer))).toEqual([['assistant', answer]]);
  });

  it('continues a sentence after a full-width comma', () => {
    expect(shown(text('据报道，'), text('窑温很高。'))).toEqual([
      ['assistant', '据报道，窑温很高。'],
    ]);
  });
});

describe('citations', () => {
  const url = 'https://a.example';
  const SOURCES = `\n\n**Sources**\n\n- <${url}>`;
  const buildCitedText = (words: string) => text(words, { citations: [{ details: { url } }] });

  it.each([
    ['It fires at **', 'cone 6', '** in gas.'],
    ['It fires at ', '**cone 6', '** in gas.'],
    ['It fires at **cone 6', '', '** in gas.'],
    ['**Note: ', 'It is hot.', '** Take care.'],
    ['She said "', 'go slowly', '" twice.'],
    ['Run `', 'fire', '` now.'],
    ['|', 'Cone 6', '|'],
    ['It is hot—', 'Orton', "'s cones say so."],
    ['窑温', '很高', '而且稳定。'],
  ])('joins %j, the cited %j and %j directly', (before, cited, after) => {
    expect(shown(text(before), buildCitedText(cited), text(after))).toEqual([
      ['assistant', before + cited + after + SOURCES],
    ]);
  });

  it.each(['It is hot.', '很热。', 'Hot'])('separates a heading from the cited %j', cited => {
    expect(shown(buildCitedText(cited), text('## Next'))).toEqual([
      ['assistant', `${cited}\n\n## Next${SOURCES}`],
    ]);
  });

  it('separates cited text from the text before an empty tool call', () => {
    expect(shown(text('Results:'), use('web_search', {}), buildCitedText('Hot'))).toEqual([
      ['assistant', `Results:\n\nHot${SOURCES}`],
    ]);
  });

  it("lists a research report's sources", () => {
    const md_citations = [{ url, title: 'Site', metadata: { preview_title: 'Raku' } }];
    const input = { title: 'Report', type: 'text/markdown', content: 'Fast.', md_citations };
    expect(shown(use('artifacts', input))).toEqual([
      ['tool', `**Report**\n\nFast.\n\n**Sources**\n\n- [Raku](${url})`],
    ]);
  });
});

describe('tools', () => {
  it.each([
    [
      'artifacts',
      { command: 'create', title: 'App', type: 'application/vnd.ant.react', content: '<A/>' },
      '**App**\n\n```jsx\n<A/>\n```',
    ],
    [
      'artifacts',
      { command: 'rewrite', id: 'essay', type: 'text/markdown', content: '# Clay' },
      '**essay**\n\n# Clay',
    ],
    [
      'artifacts',
      { command: 'update', id: 'app', old_str: 'a', new_str: 'b' },
      '**Edited app**\n\n```\nb\n```',
    ],
    [
      'create_file',
      { path: '/out/kiln.py', file_text: 'x = 1' },
      '**kiln.py**\n\n```py\nx = 1\n```',
    ],
    [
      'str_replace',
      { path: '/out/kiln.py', old_str: '1', new_str: '2' },
      '**Edited kiln.py**\n\n```py\n2\n```',
    ],
    [
      'visualize:show_widget',
      { title: 'Curve', widget_code: '<svg/>' },
      '**Curve**\n\n```html\n<svg/>\n```',
    ],
    ['view', { path: '/in/kiln.py', description: 'Read it' }, '**Viewed kiln.py**\n\nRead it'],
    ['conversation_search', { query: 'kilns' }, '**conversation_search**\n\nkilns'],
  ])('keeps what %s was given, without its receipt', (name, input, content) => {
    expect(shown(use(name, input), result(name, text('OK')))).toEqual([['tool', content]]);
  });

  it('names each presented file once', () => {
    const file_path = '/out/plan.docx';
    expect(
      shown(
        use('present_files', { filepaths: [file_path] }),
        result('present_files', { type: 'local_resource', file_path })
      )
    ).toEqual([['tool', '[File: plan.docx]']]);
  });

  it("puts an unknown tool's multi-line input in a code block", () => {
    expect(shown(use('Db:query', { sql: 'select *\n  from kilns' }))).toEqual([
      ['tool', '**Db:query**\n\n```\nselect *\n  from kilns\n```'],
    ]);
  });

  it('keeps a command with its short output, and leaves out long output', () => {
    const output = text(JSON.stringify({ returncode: 0, stdout: 'a\nb', stderr: '' }));
    expect(
      shown(
        use('bash_tool', { command: 'ls' }),
        result('bash_tool', output),
        use('Drive:read', { file: { name: 'Plan' } }),
        result('Drive:read', text('page '.repeat(5000)))
      )
    ).toEqual([
      ['tool', '```bash\nls\n```\n\n```\na\nb\n```'],
      ['tool', '**Drive:read**\n\nPlan'],
    ]);
  });

  it("keeps a search's titles and addresses but not its pages, and lists what is cited", () => {
    const url = 'https://a.example';
    expect(
      shown(
        use('web_search', { query: 'raku' }),
        result(
          'web_search',
          { type: 'knowledge', title: 'Raku', url, text: 'The whole page' },
          { type: 'image' }
        ),
        text('It is fast.', { citations: [{ details: { url } }] })
      )
    ).toEqual([
      ['tool', '**Searched the web**\n\nraku\n\n- [Raku](https://a.example)'],
      ['assistant', 'It is fast.\n\n**Sources**\n\n- [Raku](https://a.example)'],
    ]);
  });

  it('shows drafted messages and questions in the answer, however their lists are written', () => {
    const variants = [{ label: 'Warm', subject: 'Hello', body: 'Dear Jo' }];
    const questions = JSON.stringify([{ question: 'Which?', options: ['Red', { label: 'Blue' }] }]);
    expect(
      shown(
        text('Here:'),
        use('message_compose_v1', { variants }),
        use('message_compose_v1', { variants: null, body: 'Hi Jo' }),
        use('ask_user_input_v0', { questions }),
        use('artifacts', null)
      )
    ).toEqual([
      [
        'assistant',
        'Here:\n\n**Warm**\n\nSubject: Hello\n\nDear Jo\n\nHi Jo\n\nWhich?\n\n- Red\n- Blue',
      ],
    ]);
  });
});
