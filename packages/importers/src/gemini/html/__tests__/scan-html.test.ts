import fc from 'fast-check';
import { Parser } from 'htmlparser2';
import { expect, it } from 'vitest';
import { htmlAttribute } from '../../../core';
import { htmlToText, scanHtml } from '../scan-html';

/** Serializes events so that it does not matter where either parser splits a run of text. */
function traceScanner(html: string) {
  let trace = '';
  scanHtml(html, {
    onOpenTag: (name, attributes) => (trace += `«${name} ${htmlAttribute(attributes, 'alt')}»`),
    onCloseTag: name => (trace += `«/${name}»`),
    onText: text => (trace += text),
  });
  return trace;
}

function traceHtmlparser2(html: string) {
  let trace = '';
  new Parser({
    onopentag: (name, attributes) => (trace += `«${name} ${attributes.alt ?? ''}»`),
    onclosetag: (name, isImplied) => (trace += isImplied ? '' : `«/${name}»`),
    ontext: text => (trace += text),
  }).end(html);
  return trace;
}

const text = fc.constantFrom(
  ...['word', ' ', '\n', '日本語', '😀', '"', "'", '>', 'a < b', '<3', 'AT&T '],
  ...['&lt;', '&amp;lt;', '&#39;', '&#x1F600;', '&nbsp;', '&copy ', '&unknown;']
);
const comment = fc.constantFrom('<!-- a -->', '<!-- <b> -->', '<!DOCTYPE html>');
const attributes = fc.constantFrom(
  ...['', ' ', ' hidden', ' alt=bare', ' alt=""', '\nalt="a &amp; b"'],
  ...[' alt="a > b < c"', ` alt='say "a > b"'`, ` class="x" alt="it's"`]
);
const voidElement = fc
  .tuple(fc.constantFrom('br', 'hr', 'IMG'), attributes, fc.constantFrom('>', ' />'))
  .map(parts => `<${parts.join('')}`);
const { fragment } = fc.letrec<{ fragment: string; element: string }>(tie => ({
  fragment: fc
    .array(fc.oneof({ maxDepth: 4 }, text, comment, voidElement, tie('element')), { maxLength: 5 })
    .map(nodes => nodes.join('')),
  element: fc
    .tuple(
      fc.constantFrom('div', 'em', 'emu', 'strong', 'STRONG', 'strike', 'pre', 'ul', 'x-tag1'),
      attributes,
      tie('fragment')
    )
    .map(([name, attributeText, children]) => `<${name}${attributeText}>${children}</${name}>`),
}));

it('reports the same events as htmlparser2 for serialized trees', () => {
  const property = fc.property(fragment, html => {
    expect(traceScanner(html)).toBe(traceHtmlparser2(html));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('keeps the text of unterminated tags', () => {
  const html = '<a b="c" '.repeat(10_000);
  expect(htmlToText(html)).toBe(html);
});
