import type { Tag } from './layout-tokens';

/** A tag matches if one of these attributes has a matching value, or if none is listed. */
type Signature = Record<string, RegExp>;

const ANY = /^/;
/** Excludes an expression, such as `{props.title}`. */
const LITERAL = /./;
const WEB_ADDRESS = /^https?:/;
const SIZE = /^(?:\d?x[sl]|sm|md|lg|full)$/;
const COLOR = /^(?:default|secondary|tertiary|subtle|success|warning|danger|info)$/;
/** A step of the spacing scale. An expression is the empty string. */
const STEP = /^\d?$/;
const SURFACE: Signature = { background: /^surface/ };
const CONTAINER: Signature = {
  ...SURFACE,
  gap: STEP,
  padding: STEP,
  columns: STEP,
  radius: SIZE,
  border: /^$/,
  align: /^(?:start|center|end)$/,
  justify: /^(?:start|center|end|between)$/,
};

/** Tags that only ChatGPT writes, so they are markup wherever they occur. */
const EXCLUSIVE_SIGNATURES = new Map<string, Signature>([
  ['AppBlock', { app_block_id: ANY }],
  ['AskUserDetails', { questions: ANY }],
  ['AsyncImage', { query: ANY }],
  ['AsyncImageGroup', { query: ANY }],
  ['Cite', { ref: ANY, refs: ANY }],
  ['Entity', { category: LITERAL, disambig: ANY, ref: /^turn/ }],
  ['FileCite', {}],
  ['LearningViz', { type_id: ANY }],
  ['MapWidgetV2', { points: ANY }],
  ['Math', { value: LITERAL }],
  ['MemoryCite', {}],
  ['StockChart', { asset_type: ANY }],
  ['WritingBlock', {}],
  ['math', { value: LITERAL }],
]);

/** Tags whose names also occur in JSX, XML or SVG, with the values of ChatGPT's design system. */
const SHARED_SIGNATURES = new Map<string, Signature>([
  ['Box', SURFACE],
  ['Card', SURFACE],
  ['Chart', { content: ANY }],
  ['CodeBlock', { language: LITERAL, editable: ANY }],
  ['Highlight', { value: LITERAL }],
  ['Link', { url: WEB_ADDRESS }],
  ['LinkCard', { url: WEB_ADDRESS }],
  ['List', { marker: LITERAL }],
  ['Table', { columnSizing: ANY, rowDivider: ANY }],
  ['Title', { value: LITERAL }],
  ['box', CONTAINER],
  ['divider', { color: COLOR }],
  ['grid', CONTAINER],
  ['icon', { color: COLOR, size: SIZE, inline: ANY }],
  ['list-item', {}],
  ['row', CONTAINER],
  ['table-row', {}],
  ['text', { color: COLOR, size: SIZE, weight: /^(?:medium|semibold|bold)$/ }],
  ['title', { size: SIZE }],
]);

const SIGNATURE_NAMES = [...EXCLUSIVE_SIGNATURES.keys(), ...SHARED_SIGNATURES.keys()];
const SIGNATURE_START = new RegExp(`<(?:${SIGNATURE_NAMES.join('|')})[\\s/>]`);

const createNameSet = (names: string): Set<string> => new Set(names.split(/\s+/));

// Component names are listed as `getComponentName` returns them.
const INLINE_COMPONENT_NAMES = createNameSet(
  `bold cite code entity filecite highlight icon italic link math memorycite strikethrough underline`
);
const BLOCK_COMPONENT_NAMES = createNameSet(
  `appblock asyncimage badge blockquote box button caption card carousel carouselitem checkbox
  codeblock col divider grid griditem input label list listitem pressable radio radiogroup row
  segmentedcontrol select slider spacer svg table tablecell tablerow text textarea title writingblock`
);

const HTML_BLOCK_NAMES = createNameSet(
  `article body div footer h1 h2 h3 h4 h5 h6 head header html li main nav ol option p pre script
  section style tbody td template th thead tr ul`
);
const HTML_INLINE_NAMES = createNameSet('a b em i img small span strong sub sup u');
/** HTML elements that have a component of the same name. */
const HTML_COMPONENT_NAMES = createNameSet(
  'blockquote button code input label link math select svg table textarea title'
);
/** Attributes of web and app code that no component has. */
const SOURCE_CODE_ATTRIBUTES = ['class', 'className', 'href', 'onPress', 'onclick', 'sx', 'to'];

/** Two dialects write the same component as `<table-row>` and as `<Table.Row>`. */
export function getComponentName(tag: Tag): string {
  return tag.name.toLowerCase().replace(/[.-]/g, '');
}

/** A cheap check that rules out most answers before they are tokenized. */
export function mayHaveSignature(text: string): boolean {
  return text.includes('<') && SIGNATURE_START.test(text);
}

function matchesSignature({ type, attributes }: Tag, signature: Signature | undefined): boolean {
  if (!signature || type === 'close') return false;
  const patterns = Object.entries(signature);
  return (
    patterns.length === 0 ||
    patterns.some(
      ([key, pattern]) => attributes.has(key) && pattern.test(attributes.get(key) ?? '')
    )
  );
}

export function isExclusiveTag(tag: Tag): boolean {
  return matchesSignature(tag, EXCLUSIVE_SIGNATURES.get(tag.name));
}

export function isSignatureTag(tag: Tag): boolean {
  return isExclusiveTag(tag) || matchesSignature(tag, SHARED_SIGNATURES.get(tag.name));
}

export function isComponentTag(tag: Tag): boolean {
  const name = getComponentName(tag);
  return BLOCK_COMPONENT_NAMES.has(name) || INLINE_COMPONENT_NAMES.has(name) || isSignatureTag(tag);
}

/** An inline element continues its sentence. Any other that starts a line is a paragraph. */
export function isInlineTag(tag: Tag): boolean {
  if (tag.attributes.has('block')) return false;
  return tag.attributes.has('inline') || INLINE_COMPONENT_NAMES.has(getComponentName(tag));
}

export function isHtmlTag({ name }: Tag): boolean {
  return (
    HTML_BLOCK_NAMES.has(name) || HTML_INLINE_NAMES.has(name) || HTML_COMPONENT_NAMES.has(name)
  );
}

/** Whether only a page or a program has such a tag. A JSX fragment's name is empty. */
export function isSourceCodeTag({ name, attributes }: Tag): boolean {
  return (
    name === '' ||
    HTML_BLOCK_NAMES.has(name) ||
    SOURCE_CODE_ATTRIBUTES.some(key => attributes.has(key))
  );
}
