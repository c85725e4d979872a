import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildTurn, getTime, readBothFormats, readContents } from './support/takeout';

const UPLOAD_SUBTITLES = [
  { name: 'Attached 1 file.' },
  { name: '-  kiln shelf.jpg', url: 'kiln%20shelf-0123456789abcdef.jpg' },
];

function buildCanvas(title: string, document: string) {
  return {
    title: `Created Gemini Canvas titled ${title}`,
    time: getTime(0),
    subtitles: [{ name: document }],
  };
}

describe('turns', () => {
  it('reads a linked turn, with its time cut to seconds', async () => {
    const time = '2026-03-10T12:00:00.000Z';
    const turn = buildTurn('Which shelf? ', 0, {
      chats: ['a1'],
      answers: ['<p><em>This</em></p>'],
    });

    expect(await readBothFormats([turn])).toEqual([
      {
        externalId: 'a1',
        title: 'Which shelf?',
        model: null,
        createdAt: time,
        updatedAt: time,
        messages: [
          { role: 'user', content: 'Which shelf?', createdAt: time },
          { role: 'assistant', content: '*This*', createdAt: time },
        ],
      },
    ]);
  });

  it('keeps any prompt verbatim', async () => {
    const fragment = fc.constantFrom(
      ...['word', ' ', '\n', '<b>', '<br>', '&amp;', '"', '日本語', '😀', 'Prompted '],
      ...['<div class="outer-cell">', 'Attached 1 file.', 'Feb 3, 2025, 4:12:09 PM CET']
    );
    const property = fc.asyncProperty(fc.string({ unit: fragment }), async text => {
      const prompt = `Start ${text}`.trim();
      expect(await readContents([buildTurn(prompt, 0)])).toEqual([[prompt, 'Answer']]);
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it('normalizes CRLF and CR in a prompt', async () => {
    expect(await readContents([buildTurn('a\r\nb\rc', 0)])).toEqual([['a\nb\nc', 'Answer']]);
  });

  it('ignores chat links and dates that a turn quotes', async () => {
    const quotes = ['https://gemini.google.com/app/b2', 'Feb 3, 2025, 4:12:09 PM CET'];
    const answers = [`<p>See<br>${quotes.join('<br>')}<br></p>`];

    expect(
      await readBothFormats([buildTurn(quotes.join('\n'), 0, { chats: ['a1'], answers })])
    ).toMatchObject([{ externalId: 'a1', createdAt: '2026-03-10T12:00:00.000Z' }]);
  });

  it('keeps every regenerated answer', async () => {
    const turn = buildTurn('Hi', 0, { answers: ['<p>First</p>\n', '<p>Second</p>\n'] });
    expect(await readContents([turn])).toEqual([['Hi', 'First\n\nSecond']]);
  });

  it('represents a generated image by a placeholder', async () => {
    const turn = buildTurn('Draw', 0, {
      subtitles: [{ name: '1 generated image.' }],
      answers: ['<p><img alt="" src="1-0123456789abcdef.png"></p>\n'],
    });
    expect(await readContents([turn])).toEqual([['Draw', '[Image]']]);
  });

  it.each([
    {
      prompt: 'Look',
      overrides: { subtitles: UPLOAD_SUBTITLES },
      expected: 'Look\n\n[File: kiln shelf.jpg]',
    },
    { prompt: '', overrides: { subtitles: UPLOAD_SUBTITLES }, expected: '[File: kiln shelf.jpg]' },
    { prompt: '', overrides: { imageFile: 'my photo.png' }, expected: '[File: my photo.png]' },
    { prompt: '', overrides: {}, expected: '[Attachment]' },
  ])('describes an upload as $expected', async ({ prompt, overrides, expected }) => {
    expect(await readContents([buildTurn(prompt, 0, overrides)])).toEqual([[expected, 'Answer']]);
  });

  it('represents any other answer without text by a placeholder', async () => {
    const turn = buildTurn('Animate', 0, { answers: ['<p><video src="1.mp4"></video></p>'] });
    expect(await readContents([turn])).toEqual([['Animate', '[Generated media]']]);
  });

  it('leaves the Gem subtitle out of the prompt', async () => {
    const subtitles = [
      { name: 'Coach was used in this chat.', url: 'https://gemini.google.com/gems/view' },
    ];
    expect(await readContents([buildTurn('Hi', 0, { subtitles })])).toEqual([['Hi', 'Answer']]);
  });

  it('keeps the text of a turn whose date cannot be parsed', async () => {
    const turn = buildTurn('Hi', 0, { time: '9 Qqq 2026, 14:00:00 UTC' });
    expect(await readContents([turn], time => time)).toEqual([['Hi', 'Answer']]);
  });

  it("skips other products' records", async () => {
    const search = buildTurn('Pizza', 1, { product: 'Search' });
    expect(await readContents([buildTurn('Hi', 0), search])).toEqual([['Hi', 'Answer']]);
  });
});

describe('labels', () => {
  it.each([
    'Prompted Hi',
    'Branched Hi',
    'Live Prompt Hi',
    'Asked Hi',
    'Added chat from link: Hi',
    'Eingegebener Prompt: Hi',
    'Prompt\u00a0: Hi',
    'Pokyn Hi',
    'Wysłano zapytanie: Hi',
    'Запрос: Hi',
    '送信したメッセージ: Hi',
    'Hi と入力しました',
    'Hi 항목을 검색함',
    '분기된 Hi 항목을 검색함',
  ])('reads the unanswered prompt in %j', async title => {
    expect(await readContents([{ title, time: getTime(0) }])).toEqual([['Hi']]);
  });

  it.each([
    'Used an Assistant feature',
    'Used Gemini Apps',
    'Selected preferred draft',
    'Gave feedback: Good response',
    'Cleared previous feedback',
    'Answered survey question',
    'フィードバックを送信しました: 良い回答',
  ])('skips the event %j even with a chat link', async title => {
    const records = [
      buildTurn('Hi', 0, { chats: ['a1'] }),
      { title, time: getTime(1), chats: ['a1'] },
    ];
    expect(await readContents(records)).toEqual([['Hi', 'Answer']]);
  });

  it('keeps an unknown label in the text of a turn', async () => {
    const turn = buildTurn('', 0, { title: 'Swali: Habari', product: 'Programu za Gemini' });
    expect(await readContents([turn])).toEqual([['Swali: Habari', 'Answer']]);
  });

  it('tells unanswered prompts from events in an unknown language', async () => {
    const records = [
      buildTurn('', 0, { title: 'Swali: Moja' }),
      { title: 'Maoni: Jibu zuri', time: getTime(1) },
      { title: 'Swali: Mbili', time: getTime(2) },
    ];
    expect(await readContents(records)).toEqual([['Swali: Moja', 'Answer', 'Swali: Mbili']]);
  });

  it('keeps a Canvas document in an unknown language', async () => {
    const canvas = { ...buildCanvas('', '# Mpango'), title: 'Gemini Canvas iliundwa: Mpango' };
    expect(await readContents([canvas])).toEqual([['# Mpango']]);
  });
});

describe('Canvas', () => {
  it('reads a document as its own conversation', async () => {
    const content = '```js\nif (a < b) {\n\n  run();\n}\n```\nFeb 3, 2025, 4:12:09 PM CET';

    const [, canvas] = await readBothFormats([buildTurn('Hi', 0), buildCanvas('Script', content)]);

    expect(canvas).toMatchObject({
      title: 'Script',
      createdAt: '2026-03-10T12:00:00.000Z',
      messages: [{ role: 'assistant', content }],
    });
  });

  it('gives documents of the same second distinct ids', async () => {
    const [first, second] = await readBothFormats([
      buildCanvas('One', '1'),
      buildCanvas('Two', '2'),
    ]);
    expect(first!.externalId).not.toBe(second!.externalId);
  });

  it('keeps both documents that share a second and a title', async () => {
    expect(await readContents([buildCanvas('App', 'Old'), buildCanvas('App', 'New')])).toEqual([
      ['Old', 'New'],
    ]);
  });

  it('does not use source code as the title of an untitled document', async () => {
    const [canvas] = await readBothFormats([buildCanvas('', '```html\n<!doctype html>\n```')]);
    expect(canvas!.title).toBe('Untitled Canvas');
  });
});
