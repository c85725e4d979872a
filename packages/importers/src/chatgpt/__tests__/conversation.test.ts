import { describe, expect, it } from 'vitest';
import { buildChatGptRecord, buildChatGptTree } from '../../__tests__/support/read';
import { findBranchMessages, readConversation } from '../conversation';
import { assistant, marker, multimodal, system, text, tool, user } from './support/messages';

const readRecord = (record: object) =>
  readConversation({ id: 'c', ...record }, findBranchMessages(record), new Map()).conversation;
const contents = (record: object) => readRecord(record).messages.map(message => message.content);

/** What follows an opening prompt, as `[role or kind, content]`. */
const shown = (...messages: object[]) =>
  readRecord(buildChatGptTree([user('Hello'), ...messages]))
    .messages.slice(1)
    .map(({ role, kind, content }) => [kind ?? role, content]);

describe('a conversation', () => {
  it('keeps its id, title, times and models', () => {
    const chat = { id: 'c1', title: 'Glazes', model: 'gpt-5', turns: ['Which?', 'Celadon.'] };
    expect(
      readRecord(buildChatGptRecord({ ...chat, createdAt: '2026-03-01T10:00:00.250Z' }))
    ).toEqual({
      externalId: 'c1',
      title: 'Glazes',
      model: 'gpt-5',
      createdAt: '2026-03-01T10:00:00.250Z',
      updatedAt: '2026-03-01T10:02:00.250Z',
      messages: [
        { role: 'user', content: 'Which?', createdAt: '2026-03-01T10:00:00.250Z' },
        {
          role: 'assistant',
          content: 'Celadon.',
          model: 'gpt-5',
          createdAt: '2026-03-01T10:01:00.250Z',
        },
      ],
    });
  });

  it('takes the last model that answered, and never `auto`', () => {
    const by = (model_slug: string) => assistant('A', { metadata: { model_slug } });
    const mixed = readRecord({
      ...buildChatGptTree([by('gpt-4'), by('o3'), by('auto')]),
      default_model_slug: 'gpt-4o',
    });
    expect(mixed.model).toBe('o3');
    expect(mixed.messages.map(message => message.model)).toEqual(['gpt-4', 'o3', undefined]);
    expect(
      readRecord({ ...buildChatGptTree([by('auto')]), default_model_slug: 'gpt-4o' }).model
    ).toBe('gpt-4o');
    expect(
      readRecord({ ...buildChatGptTree([by('auto')]), default_model_slug: 'auto' }).model
    ).toBeNull();
  });
});

describe('the current branch', () => {
  const mapping = {
    retried: { parent: 'prompt', message: assistant('Second try', { create_time: 1700000300 }) },
    first: { parent: 'prompt', message: assistant('First try', { create_time: 1700000100 }) },
    prompt: { parent: 'gone', message: user('Ask', { create_time: 1700000900 }) },
  };

  it('follows parents from the current node, whatever the times and the order of keys', () => {
    expect(contents({ mapping, current_node: 'first' })).toEqual(['Ask', 'First try']);
  });

  it.each([null, 'nowhere', 'constructor'])('ends at the newest leaf when that node is %s', id => {
    expect(contents({ mapping, current_node: id })).toEqual(['Ask', 'Second try']);
  });

  it('reads each message once where parents loop', () => {
    const looped = {
      a: { parent: 'b', message: user('A') },
      b: { parent: 'a', message: assistant('B') },
    };
    expect(contents({ mapping: looped })).toEqual(['A', 'B']);
  });
});

describe('messages', () => {
  it('leaves out whatever the user never saw', () => {
    const hidden = { metadata: { is_visually_hidden_from_conversation: true } };
    const unseen = [
      system(''),
      system('About me', { metadata: { is_user_system_message: true } }),
      user('Context', hidden),
      assistant('Draft', hidden),
      user({ content_type: 'user_editable_context', user_profile: 'A potter' }),
      assistant({ content_type: 'model_editable_context', model_set_context: 'Memory' }),
      assistant({ content_type: 'reasoning_recap', content: 'Thought for 4s' }),
      assistant({ content_type: 'code', text: 'search("kilns")' }, { recipient: 'browser' }),
      assistant('{"open":1}', { recipient: 'web.run' }),
      tool('browser', { content_type: 'tether_quote', text: 'A whole page' }),
      tool('web', { content_type: 'sonic_webpage', text: 'A whole page' }),
      tool('browser', { content_type: 'tether_browsing_display', result: 'Results' }),
      tool('python', { content_type: 'system_error', text: 'Timeout' }),
      tool('dalle.text2im', 'Do not describe the image.'),
      tool('file_search', multimodal('Page 1', { content_type: 'image_asset_pointer' })),
    ];
    expect(shown(...unseen, system('Answer in French.'))).toEqual([
      ['system', 'Answer in French.'],
    ]);
  });

  it('keeps the transcripts of a voice chat', () => {
    const spoken = (words: string) =>
      multimodal(
        { content_type: 'audio_transcription', text: words },
        { content_type: 'audio_asset_pointer' }
      );
    expect(shown(user(spoken('Hi there')), assistant(spoken('Hello')))).toEqual([
      ['user', 'Hi there'],
      ['assistant', 'Hello'],
    ]);
  });

  it('names uploads, and marks pictures that have no name', () => {
    const image = { content_type: 'image_asset_pointer' };
    const uploads = (...attachments: object[]) => ({ metadata: { attachments } });
    expect(
      shown(
        user('', uploads({ name: 'plan.pdf' })),
        user(
          multimodal(image, image, 'What is it?'),
          uploads({ name: 'pot.jpg', mime_type: 'image/jpeg' })
        ),
        user('', uploads({ name: null })),
        tool(
          'dalle.text2im',
          multimodal({ ...image, metadata: { dalle: { prompt: 'A blue vase' } } })
        )
      )
    ).toEqual([
      ['user', '[File: plan.pdf]'],
      ['user', 'What is it?\n\n[Image]\n\n[File: pot.jpg]'],
      ['user', '[File]'],
      ['tool', '[Image: A blue vase]'],
    ]);
  });

  it('leaves markup in a prompt as it was typed', () => {
    const typed = ':::writing\n<box gap={3}>【1†x】</box>\n:::';
    expect(shown(user(typed))).toEqual([['user', typed]]);
  });

  it('keeps code runs and other calls as tool messages', () => {
    expect(
      shown(
        assistant(
          { content_type: 'code', language: 'unknown', text: 'print(2)' },
          { recipient: 'python' }
        ),
        tool('python', { content_type: 'execution_output', text: '2' }),
        tool('python', { content_type: 'execution_output', text: '<<ImageDisplayed>>' }),
        tool('api_tool', { content_type: 'citable_code_output', output_str: 'ok' }),
        assistant('{"city":"Oslo"}', { recipient: 'weather.today' })
      )
    ).toEqual([
      ['tool', '```python\nprint(2)\n```'],
      ['tool', '```\n2\n```'],
      ['tool', '[Image]'],
      ['tool', '```\nok\n```'],
      ['tool', '**weather.today**\n\n```\n{"city":"Oslo"}\n```'],
    ]);
  });

  it.each([
    ['\n<<ImageDisplayed>>', '[Image]'],
    ['Mean: 2\n<<ImageDisplayed>>\nDone', '```\nMean: 2\n```\n\n[Image]\n\n```\nDone\n```'],
  ])('replaces the plot marker in the code output %j', (output, expected) => {
    const message = tool('python', { content_type: 'execution_output', text: output });
    expect(shown(message)).toEqual([['tool', expected]]);
  });

  it('keeps reasoning in both of its forms', () => {
    const thoughts = [
      { summary: 'Weighing', content: 'Cone 6 fits.' },
      { summary: 'Done', content: '' },
    ];
    expect(
      shown(
        assistant({ content_type: 'thoughts', thoughts }),
        assistant({ content_type: 'thoughts', thoughts: [] }),
        tool('a8km123', 'Looking at the data')
      )
    ).toEqual([
      ['reasoning', '**Weighing**\n\nCone 6 fits.\n\nDone'],
      ['reasoning', 'Looking at the data'],
    ]);
  });

  it('keeps canvas documents and their edits, even unfinished', () => {
    const call = (action: string, json: string) =>
      assistant(json, { recipient: `canmore.${action}_textdoc` });
    expect(
      shown(
        call('create', '{"name":"Essay","type":"document","content":"# Clay"}'),
        call('create', '{"name":"kiln","type":"code/python","content":"x = 1"}'),
        call(
          'update',
          '{"updates":[{"pattern":".*","replacement":"New words"},{"replacement":"f();"}]}'
        ),
        call('update', '{"updates":[{"replacement":"Caf\\u00e9\\nopen')
      )
    ).toEqual([
      ['tool', '**Essay**\n\n# Clay'],
      ['tool', '**kiln**\n\n```python\nx = 1\n```'],
      ['tool', '**Canvas edit**\n\nNew words\n\n```\nf();\n```'],
      ['tool', '```\n{"updates":[{"replacement":"Café\nopen\n```'],
    ]);
  });

  it('finds a research report on a hidden tool message', () => {
    const widget_state = JSON.stringify({ report_message: assistant('# Findings') });
    const metadata = { is_visually_hidden_from_conversation: true, chatgpt_sdk: { widget_state } };
    expect(shown(tool('api_tool', 'Started', { metadata }))).toEqual([['assistant', '# Findings']]);
  });

  it('lists the cited pages after the answer', () => {
    const page = (name: string) => ({ title: name, url: `https://${name}.example` });
    const metadata = {
      content_references: [
        { type: 'grouped_webpages', items: [page('a')] },
        { type: 'sources_footnote', matched_text: ' ', sources: [page('a'), page('b')] },
        { type: 'url', alt: '[c](https://c.example)' },
        { type: 'image_v2', ...page('picture') },
      ],
      citations: [{ metadata: page('d') }],
    };
    const list = [...'abcd'].map(name => `- [${name}](https://${name}.example)`).join('\n');
    expect(shown(assistant(`It is so. ${marker('cite', 'turn0search1')}`, { metadata }))).toEqual([
      ['assistant', `It is so.\n\n**Sources**\n\n${list}`],
    ]);
  });

  it('lists a page once, with or without the tracking parameter', () => {
    const urls = ['https://a.example/x?utm_source=chatgpt.com', 'https://a.example/x'];
    const metadata = { content_references: urls.map(url => ({ url, title: 'A' })) };
    expect(shown(assistant('So.', { metadata }))).toEqual([
      ['assistant', 'So.\n\n**Sources**\n\n- [A](https://a.example/x)'],
    ]);
  });

  it('quotes the passage that a prompt replies to', () => {
    const metadata = { targeted_reply: 'Fire it slowly.' };
    expect(shown(user('Why?', { metadata }))).toEqual([['user', '> Fire it slowly.\n\nWhy?']]);
  });

  it("appends the user's edit of a document, and no unedited copy", () => {
    const writing_blocks = {
      1: { content: 'Dear Joanna', edited: true },
      2: { content: 'Bye', edited: false },
    };
    expect(shown(assistant('Dear Jo. Bye', { metadata: { writing_blocks } }))).toEqual([
      ['assistant', 'Dear Jo. Bye\n\n**Edited version**\n\nDear Joanna'],
    ]);
  });

  it('keeps the strings of content that it has never met', () => {
    expect(
      shown(
        assistant({ content_type: 'hologram', result: 'Shown' }),
        assistant(text('One', { content_type: 'smell' }, null, 'Two'))
      )
    ).toEqual([
      ['assistant', 'Shown'],
      ['assistant', 'One\n\nTwo'],
    ]);
  });
});
