import { describe, expect, it } from 'vitest';
import { htmlToMarkdown } from '../html-to-markdown';

describe('blocks', () => {
  it.each([
    ['paragraphs', '<p>One</p>\n<p>Two<br>Three</p>', 'One\n\nTwo\nThree'],
    ['headings and rules', '<h3>A <em>b</em></h3>\n<hr>\n<p>C</p>', '### A *b*\n\n---\n\nC'],
    ['a quote', '<blockquote>\n<p>A</p>\n<p>B</p>\n</blockquote>\n<p>C</p>', '> A\n>\n> B\n\nC'],
    [
      'nested lists',
      '<ol>\n<li>A\n<ul>\n<li>B</li>\n</ul>\n</li>\n<li>C</li>\n</ol>',
      '1. A\n   - B\n2. C',
    ],
    ['a list with a start number', '<ol start="9"><li>A</li><li>B</li></ol>', '9. A\n10. B'],
    ['a list that starts at 0', '<ol start="0"><li>A</li><li>B</li></ol>', '0. A\n1. B'],
    ['unclosed list items', '<ul><li>A<li>B</ul>', '- A\n- B'],
    [
      'code with its spacing',
      '<pre><code>if a &lt; b:\n\n    x_1 *= 2\n</code></pre>',
      '```\nif a < b:\n\n    x_1 *= 2\n```',
    ],
    ['code that contains a fence', '<pre><code>```\n</code></pre>', '````\n```\n````'],
    [
      'code in a list item',
      '<ul><li><p>Run:</p><pre><code>a\n b\n</code></pre></li></ul>',
      '- Run:\n\n  ```\n  a\n   b\n  ```',
    ],
    [
      'a table',
      '<table><thead><tr><th>A</th><th align="right">B</th></tr></thead><tbody><tr><td>x|y<br>z</td><td></td></tr></tbody></table>',
      '| A | B |\n| --- | --: |\n| x\\|y z | |',
    ],
    [
      'a header cell that spans two columns',
      '<table><tr><th colspan="2">Size</th></tr><tr><td>3</td><td>4</td></tr></table>',
      '| Size | |\n| --- | --- |\n| 3 | 4 |',
    ],
    ['an indented page', '<p>\n    One\n    two\n  </p>', 'One two'],
  ])('converts %s', (_name, html, expected) => {
    expect(htmlToMarkdown(html)).toBe(expected);
  });
});

describe('inline elements', () => {
  it.each([
    ['A<strong> b </strong>c', 'A **b** c'],
    ['A<em></em>b', 'Ab'],
    ['2<sup>10</sup>', '2^(10)'],
    ['<s>Monday</s> Friday', '~~Monday~~ Friday'],
    ['Split on <code> </code>', 'Split on ` `'],
    ['<code>a  b</code>', '`a  b`'],
    ['<code>a*b</code> <code>`c`</code>', '`a*b` `` `c` ``'],
    [
      '<a href="https://example.com/a(1)?b&amp;c">Docs</a>',
      '[Docs](https://example.com/a%281%29?b&c)',
    ],
    ['<a href="javascript:run()">Click</a>', 'Click'],
    ['<img alt="A pale shelf" src="image_1">', '[Image: A pale shelf]'],
    ['A<script>run()</script><style>p{}</style> <future-tag>b</future-tag>', 'A b'],
  ])('converts %s', (html, expected) => {
    expect(htmlToMarkdown(html)).toBe(expected);
  });
});

describe('text', () => {
  it('decodes entities exactly once', () => {
    expect(htmlToMarkdown('&lt;b&gt; &quot;a&quot; &#39;b&#39; &amp;lt;')).toBe(
      `<b> "a" 'b' \\&lt;`
    );
  });

  it.each([
    ['*a* _b_ `c`', '\\*a\\* \\_b\\_ \\`c\\`'],
    ['# a', '\\# a'],
    ['1. a', '1\\. a'],
    ['a\n- b', 'a\n\\- b'],
    ['<strong>\\</strong>', '**\\\\**'],
  ])('escapes the Markdown syntax in %j', (html, expected) => {
    expect(htmlToMarkdown(`<p>${html}</p>`)).toBe(expected);
  });

  it.each(['snake_case', '2 * 3', 'C:\\Users', '$a_{1} * b^*$', 'https://example.com/_a_'])(
    'leaves %j unescaped',
    text => {
      expect(htmlToMarkdown(`<p>${text}</p>`)).toBe(text);
    }
  );

  it('bounds the indentation of deeply nested elements', () => {
    expect(htmlToMarkdown(`${'<blockquote>'.repeat(10_000)}Deep`)).toBe(`${'> '.repeat(32)}Deep`);
  });
});
