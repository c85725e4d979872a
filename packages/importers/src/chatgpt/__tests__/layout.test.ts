import { describe, expect, it } from 'vitest';
import { flattenLayout } from '../text/layout';

const CITE = '<Cite refs={["turn0search1"]}/>';
const CARD = '<box gap={2}>\n  <text size="sm">Tip</text>\n</box>';

describe('code without a fence', () => {
  const SOURCE_CODE = [
    '<table><tr><td>Cell</td></tr></table>',
    '<button type="submit">Buy</button>',
    'Put <title>Shop</title> in the head.',
    'Write <Link to="/about">About</Link> in your router.',
    'Render <Button onClick={save}>Save</Button> last.',
    'Wrap it in <box gap={3}> to add space.',
    '<box gap={3}> adds space.',
    '- <Slider/> picks a value',
    '| <Input/> | Text |',
    'Write <row gap={2}>Hi</row> in the view.',
    'function App() {\n  return (\n    <box gap={1}>\n      <text>Hi</text>\n    </box>\n  );\n}',
    'const label = <text size="sm">Hi</text>;',
    'Like this:\n\n    <box gap={1}><text>Hi</text></box>',
    '<>\n  <Title value="A"/>\n  <Title value="B"/>\n</>',
    '<div>\n  <Title value="Hi"/>\n</div>',
    '<Card>\n  <Title value="Hi"/>\n  <div className="body">Text</div>\n</Card>',
    '<row align="center" class="top"><text>Hi</text></row>',
    '<svg xmlns="http://www.w3.org/2000/svg"><path d="M0 0"/></svg>',
    '<ul>\n{#each items as item}\n<li>{item}</li>\n{/each}\n</ul>',
    'Svelte has {#each items as item}, and half is \\frac{1}{2}.',
  ];

  it.each([
    ...SOURCE_CODE,
    '<icon name="home"/>',
    '<text color="red">Stop</text>',
    '<row align="left"><cell>1</cell></row>',
    '<box>\n  <item>Nail</item>\n</box>',
    '<Link url="/orders">Orders</Link>',
    '<Title value={props.title}/>',
    '<CodeBlock language="json" content={result}/>',
    '<Chart content={data}/>',
  ])('keeps %j', text => expect(flattenLayout(text)).toBe(text));

  it.each(SOURCE_CODE)('keeps %j in an answer that has components', text => {
    expect(flattenLayout(`${CARD}\n\n${text}\n\nSo. ${CITE}`)).toBe(`Tip\n\n${text}\n\nSo.`);
  });

  it.each([
    'Wrap it in <div class="a">this</div>.',
    'Add <Spinner/> or <input type="text"/> there.',
    '<span>About</span>',
  ])('keeps %j inside a component', text => {
    expect(flattenLayout(`<box gap={2}>\n  <text>${text}</text>\n</box>`)).toBe(text);
  });

  it('keeps template syntax inside a document', () => {
    const body = '{#if paid}\nThanks\n{/if}';
    expect(flattenLayout(`<WritingBlock id="1">${body}</WritingBlock>`)).toBe(body);
  });

  it('removes a citation from inside HTML', () => {
    expect(flattenLayout(`<p>So. ${CITE}</p>`)).toBe('<p>So.</p>');
  });
});

describe('components', () => {
  it.each([
    ['<CodeBlock language="sh" content="cd a\nls"/>', '```sh\ncd a\nls\n```'],
    ['<CodeBlock language="js" content={"f(\\"a\\")"}/>', '```js\nf("a")\n```'],
    ['<box gap=2><Badge label=New/></box>', 'New'],
    ['<Box background="surface"><Row><Text>One</Text></Row></Box>', 'One'],
    ['<text size="sm">Run <code>ls</code> now<br/>or later</text>', 'Run `ls` now or later'],
    ['<text size="xs" preserveWhitespace>{`a\n  b`}</text>', '```\na\n  b\n```'],
    ['<box><radio-group label="Fuel?"><radio>Gas</radio></radio-group></box>', 'Fuel?\n\n- Gas'],
    ['<box gap={2}>\n  <new-widget>Shown</new-widget>\n</box>', 'Shown'],
    ['<box gap={2}>\n  <text>Stopped he', 'Stopped he'],
    [`${CARD}\n</box>`, 'Tip'],
    [
      '<LinkCard url="https://a.example" title="Kilns" snippet="A guide."/>',
      '[Kilns](https://a.example)\n\nA guide.',
    ],
    [
      '<AskUserDetails invitation="Tell me." questions={[{"question":"Fuel?","options":["Gas"]}]}/>',
      'Tell me.\n\nFuel?\n\n- Gas',
    ],
    ['<MapWidgetV2 title="Shops" points={[{"id":"a","name":"Clay Ltd"}]}/>', 'Shops\n\n- Clay Ltd'],
    ['<StockChart ticker="CLAY" asset_type="equity"/>', 'CLAY'],
    [
      '<AppBlock title="Timer" app_block_id="t">\n<button>Go</button>\n</AppBlock>',
      '**Timer**\n\n```html\n<button>Go</button>\n```',
    ],
  ])('converts %j to Markdown', (text, expected) => expect(flattenLayout(text)).toBe(expected));

  it.each([
    ['[{name:"Jug",price:12.5,status:"Sold",width:80}]', '- Jug · 12.5 · Sold'],
    ["[{name:'Jo\\'s jug'}]", "- Jo's jug"],
  ])('lists the values that a loop over %s shows', (data, expected) => {
    const body = '<text>{pot.name} {pot.price} {pot.status}</text>';
    expect(flattenLayout(`<box>{#each ${data} as pot}${body}{/each}</box>`)).toBe(expected);
  });
});
