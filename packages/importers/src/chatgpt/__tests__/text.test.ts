import { describe, expect, it } from 'vitest';
import { cleanAnswer, resolveMarkers } from '../text';
import { marker } from './support/messages';

const lines = (...each: string[]) => each.join('\n');
const cite = marker('cite', 'turn0search3', 'turn0news1');

describe('markers', () => {
  it.each([
    [`It is so. ${cite}\nNext ${cite}${cite}, and ${cite} on.`, 'It is so.\nNext, and on.'],
    [`By ${marker('entity', '["people","Lucie Rie",0]')}.`, 'By Lucie Rie.'],
    [`By ${marker('entity', '["people","Lucie Rie",oops')}.`, 'By Lucie Rie.'],
    [marker('product_entity', '["turn0product1","Wheel X"]'), 'Wheel X'],
    [marker('product', '["turn0product1","Wheel X",{"render_as":"hero"}]'), 'Wheel X'],
    [`A${marker('entity_metadata', '["turn0business0","one-line","Clay Ltd"]')}`, 'A'],
    [marker('url', 'Docs', 'https://a.example'), '[Docs](https://a.example)'],
    [marker('url', 'Docs', 'turn0search2'), 'Docs'],
    [marker('video', 'Throwing a bowl', 'turn0search8'), 'Throwing a bowl'],
    [marker('navlist', 'News', 'turn0news1,turn0news2'), 'News'],
    [`A${marker('i', 'turn0image1')}${marker('image_group', '{"query":["pots"]}')}`, 'A'],
    [`A ${marker('filecite', 'turn0file0', 'L1-L9')}${marker('memcite')}`, 'A'],
    ['Said \ue203so\ue204 here\ue206.', 'Said so here.'],
    ['Stopped. \ue200cite\ue202turn0sea', 'Stopped.'],
    ['Stopped. \ue200genui\ue202{"list":{"items":["Clay","Sa', 'Stopped. - Clay'],
    ['So. \ue200cite\ue202turn0search4\ue202turn0search7\n- Next', 'So.\n- Next'],
    ['So \ue200cite\ue202turn0search4 and so on.\ue201', 'So and so on.'],
    ['| \ue200entity\ue202["software","GPT-2"] small |', '| GPT-2 small |'],
    ['Use \ue200entity\ue202["software","GPT-2" first, then more.', 'Use GPT-2 first, then more.'],
    ['Use \ue200entity\ue202["software","GPT-2"].\n\nNext.\ue201', 'Use GPT-2.\n\nNext.'],
    [marker('entity', '["book","The \\"Best\\" Pots",0]'), 'The "Best" Pots'],
    [`So. ${cite}\ue201\n\nNext`, 'So.\n\nNext'],
    [`So. ${marker('cite', 'turn0search?')}`, 'So.'],
    ['So. ([turn1search3]\ue202turn1search4\ue201)', 'So.'],
    ['1. Raku\ue206\n2. Ash\ue206', '1. Raku\n2. Ash'],
    [`\ue203So. ${cite}\ue206`, 'So.'],
    [`\`\`\`c\nrun(); // ${cite}\n\`\`\``, '```c\nrun(); //\n```'],
    ['It is so【6†source】【12:3†a.pdf†L1-L4】.', 'It is so.'],
    ['So. :contentReference[oaicite:0]{index=0}', 'So.'],
    ['【{"image_fetch": "blue vase"}】Vase', 'Vase'],
    ['【重要】締切', '【重要】締切'],
  ])('%j reads as %j', (text, clean) => expect(cleanAnswer(text)).toBe(clean));

  it.each(['Strip `【4:0†source】`.', '```py\nre.sub(r"【.*?†source】", "", reply)\n```'])(
    'keeps citation syntax in the code of %j',
    text => expect(cleanAnswer(text)).toBe(text)
  );

  it("keeps a widget's words, without its ids and settings", () => {
    const items = [
      { id: 'a', label: 'Clay', note: 'two "bags"' },
      { type: 'item', label: 'sponge' },
    ];
    const widget = JSON.stringify({ checklist: { list_id: 'x', mode: 'two_up', items } });
    expect(cleanAnswer(marker('genui', widget))).toBe('- Clay · two "bags"\n- sponge');
  });
});

describe('icon font glyphs', () => {
  const ALL_GLYPHS = '\ue200\ue201\ue202\ue203\ue204\ue205\ue206';

  it.each([ALL_GLYPHS, '\ue200jo\ue202~/src\ue201 $ ls', '\ue203main\ue204 ok\ue206'])(
    'keeps the prompt %j',
    text => expect(resolveMarkers(text)).toBe(text)
  );

  it.each([
    ALL_GLYPHS,
    `Pick one of ${[...ALL_GLYPHS].join(' ')} for the bar.`,
    'A stray \ue200sign keeps the rest.',
    'Set `icon = "\ue203main\ue204"`.',
    '```sh\nPS1="\ue200jo\ue201 \ue206"\n```',
  ])('keeps the answer %j', text => expect(cleanAnswer(text)).toBe(text));

  it('keeps the glyphs of an answer that also has a citation', () => {
    const text = 'Use \ue204 or \ue205 as in `\ue203a\ue206`.';
    expect(cleanAnswer(`${text} ${cite}`)).toBe(text);
  });

  it('removes the markers of an answer that is pasted into a prompt', () => {
    expect(resolveMarkers(`Is \ue205 right? \ue203So.\ue204 ${cite}`)).toBe('Is \ue205 right? So.');
  });
});

describe('widgets', () => {
  const formatGenui = (widget: object) => cleanAnswer(marker('genui', JSON.stringify(widget)));
  const chart = {
    chartType: 'bar',
    meta: { title: 'Firing', description: 'Peak heat.' },
    xKey: 'cone',
    series: [{ dataKey: 'celsius', label: '°C' }],
    data: [{ cone: 'Cone 6', celsius: 1222 }],
  };

  it('converts a formula to display maths', () => {
    expect(formatGenui({ math_block_widget_v2: { content: 'x^2' } })).toBe('\\[\nx^2\n\\]');
  });

  it("converts an app's source to a code block", () => {
    const app_block = { title: 'Timer', language: 'html', content: '<p>\n  Go\n</p>' };
    expect(formatGenui({ app_block })).toBe('**Timer**\n\n```html\n<p>\n  Go\n</p>\n```');
  });

  it.each([
    ['marker', marker('genui', JSON.stringify({ charts_widget_v2: chart }))],
    ['tag', `<Chart content={${JSON.stringify(chart)}}/>`],
  ])('converts a chart %s to a table of its data', (_, text) => {
    expect(cleanAnswer(text)).toBe(
      '**Firing**\n\nPeak heat.\n\n| cone | °C |\n| --- | --- |\n| Cone 6 | 1222 |'
    );
  });
});

describe('writing blocks', () => {
  it("drops the fences and keeps an email's subject", () => {
    const text = lines(
      'Here:',
      '',
      ':::writing{variant="email" subject="Our \\"kiln\\""}',
      'Dear Jo',
      ':::',
      '',
      ':::contextList',
      '- a',
      ':::',
      ':::',
      'Bye'
    );
    expect(cleanAnswer(text)).toBe('Here:\n\n**Our "kiln"**\n\nDear Jo\n\n- a\nBye');
  });

  it("keeps text with braces on the opening fence's line", () => {
    expect(cleanAnswer(':::writing{id="1"} Dear {name}, hello\n:::')).toBe('Dear {name}, hello\n');
  });

  it.each([':::tip\nOther tools use these too.\n:::', '```md\n:::writing{id="1"}\nA\n:::\n```'])(
    'leaves %j alone',
    text => expect(cleanAnswer(text)).toBe(text)
  );
});

describe('layout tags', () => {
  it('keeps what cards say, with no indent that would read as code', () => {
    const text = lines(
      'Two ideas:',
      '',
      '<box border gap={3} background={n >= 8 ? "a" : "}"}>',
      '  <row align=start>',
      '    <icon name="star"/>',
      '    <title size="lg">1. <Entity category="x" value="Raku &amp; ash"/></title>',
      '    <badge>Easy</badge><text size="sm">Fast</text>',
      '    It is <text weight="bold">hot</text> <Cite refs={["turn0search1"]}/>. Use List<String>.',
      '',
      '    - one',
      '      - nested',
      '  </row>',
      '  <button onClick={() => open("x")}>See <Link url="https://a.example" title="more"/></button>',
      '</box>',
      '',
      'Done.'
    );
    expect(cleanAnswer(text).split('\n\n')).toEqual([
      'Two ideas:',
      '**1. Raku & ash**',
      'Easy',
      'Fast',
      'It is hot. Use List<String>.',
      '- one\n  - nested',
      'See [more](https://a.example)',
      'Done.',
    ]);
  });

  it('keeps a document whole, even one that was stopped', () => {
    const body = '# Plan\n\n- a\n    - b\n\n<b>Dear</b> <name>';
    expect(cleanAnswer(`<WritingBlock id="1" subject="Hi">${body}</WritingBlock>`)).toBe(
      `**Hi**\n\n${body}`
    );
    expect(cleanAnswer(`<WritingBlock id="1">${body}`)).toBe(body);
  });

  it('turns tables and code blocks into Markdown', () => {
    const row = (...cells: string[]) =>
      `  <table-row>${cells.map(cell => `<table-cell>${cell}</table-cell>`).join('')}</table-row>`;
    expect(
      cleanAnswer(lines('<table>', row('', 'Cone'), row('a | b', '<text>6</text>'), '</table>'))
    ).toBe('| | Cone |\n| --- | --- |\n| a \\| b | 6 |');
    expect(
      cleanAnswer('<CodeBlock language="xml">\n<row>\n  <text>a</text>\n</row>\n</CodeBlock>')
    ).toBe('```xml\n<row>\n  <text>a</text>\n</row>\n```');
  });

  it("lists the words in a loop's data", () => {
    const text = lines(
      '<box>',
      '  {#each [{name:"Bisque",icon:"fire",hint:"Go slow"},{name:"Glaze"}] as step}',
      '    <text>{step.name}</text>',
      '  {/each}',
      '</box>',
      'So \\frac{1}{2}.'
    );
    expect(cleanAnswer(text)).toBe('- Bisque · Go slow\n- Glaze\n\nSo \\frac{1}{2}.');
  });

  it('keeps code inside a card as it is', () => {
    const text = lines(
      '<box>',
      '  ```xml',
      '  <row>',
      '    <text>a</text>',
      '  </row>',
      '  ```',
      '</box>'
    );
    expect(cleanAnswer(text)).toBe('```xml\n<row>\n  <text>a</text>\n</row>\n```');
  });

  it.each([
    ['<Title value="Plan" size="xl"/><Text>One</Text><Text>Two</Text>', '**Plan**\n\nOne\n\nTwo'],
    [
      '<Text><Text inline value="Use"/> <Highlight value="ash"/>, <Italic>dry</Italic>.</Text>',
      'Use **ash**, *dry*.',
    ],
    ['<List marker="disc"><List.Item><Bold>Clay</Bold></List.Item></List>', '- **Clay**'],
    [
      '<Table columnSizing="equal"><Table.Row header><Table.Cell>Cone</Table.Cell></Table.Row></Table>',
      '| Cone |\n| --- |',
    ],
    ['<Title value="A"/><Blockquote><Text>Quoted</Text></Blockquote>', '**A**\n\n> Quoted'],
    ['<Title value="A"/><RadioGroup options={[{"label":"Gas","value":"g"}]}/>', '**A**\n\n- Gas'],
    [
      '{@body const [a,setA] = DIL.useState("g")}\n<box><radio value="g">Gas</radio></box>',
      '- Gas',
    ],
    ['Let <math value="n"/> be odd.', 'Let \\(n\\) be odd.'],
    ['<Math block value="a \\div b"/>', '\\[\na \\div b\n\\]'],
    ['<math block value="2\\\\pi"/>', '\\[\n2\\pi\n\\]'],
  ])('converts %j to Markdown', (text, expected) => expect(cleanAnswer(text)).toBe(expected));

  it("keeps code whose fences share a line with a document's tags", () => {
    const code = lines('```jsx', '<icon name="a"/>', '```');
    expect(cleanAnswer(`<WritingBlock id="1">${code}</WritingBlock>\n\nRun it.`)).toBe(
      `${code}\n\nRun it.`
    );
  });

  it('keeps the HTML inside a document', () => {
    const html = '<title>Shop</title>\n<table><tr><td><button>Buy</button></td></tr></table>';
    expect(cleanAnswer(`<WritingBlock id="1">${html}</WritingBlock>`)).toBe(html);
  });

  it.each([
    'Put your <text> here, in a <row>.',
    'Use `<box gap={3}>` and ``</box>``.',
    '1. ```svg\n   <text x="1">a</text>\n   ```',
    '<table><tr><td>HTML</td></tr></table> and <title>x</title>',
    'Write <Link to="/about">About</Link> in your router.',
    'A sheet has <row r="1"><c><v>5</v></c></row> in it.',
    '<svg><text x="1" y="2">Label</text></svg>',
    '<Box gap={2}>\n  <Text size="sm">Hello</Text>\n  <Divider/>\n</Box>',
    '<layout>\n  <row align="left"><icon name="a"/></row>\n</layout>',
    'A link needs <box size="1 1 1"/> as its geometry.',
  ])('leaves %j alone', text => expect(cleanAnswer(text)).toBe(text));
});
