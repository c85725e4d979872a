import type { Tag } from './layout-tokens';

const CONTAINER_ATTRIBUTES = ['gap', 'align', 'justify', 'padding', 'radius', 'flex', 'columns'];

/**
 * Tags that identify ChatGPT's layout markup when they have one of the listed attributes, or
 * whatever their attributes if none is listed. Most of the names also occur in JSX, XML or SVG.
 */
const SIGNATURES = new Map<string, string[]>([
  ['AsyncImage', ['query']],
  ['AsyncImageGroup', ['query']],
  ['Chart', ['content']],
  ['Cite', ['ref', 'refs']],
  ['CodeBlock', ['language', 'editable']],
  ['Entity', ['category', 'disambig']],
  ['FileCite', []],
  ['Highlight', ['value']],
  ['Link', ['url']],
  ['List', ['marker']],
  ['Math', ['value']],
  ['MemoryCite', []],
  ['Table', ['columnSizing', 'rowDivider']],
  ['Title', ['value']],
  ['WritingBlock', []],
  ['box', CONTAINER_ATTRIBUTES],
  ['divider', ['color']],
  ['grid', CONTAINER_ATTRIBUTES],
  ['icon', ['name']],
  ['list-item', []],
  ['math', ['value']],
  ['row', CONTAINER_ATTRIBUTES],
  ['table-row', []],
  ['text', ['color', 'size', 'weight']],
  ['title', ['size']],
]);

const SIGNATURE_START = new RegExp(`<(?:${Array.from(SIGNATURES.keys()).join('|')})[\\s/>]`);

/** As `getComponentName` returns them. */
const COMPONENT_NAMES = new Set(
  `asyncimage badge blockquote bold box button caption card carousel cite codeblock col divider
  entity grid highlight icon italic list radiogroup row svg table text title writingblock`.split(
    /\s+/
  )
);

/** Two dialects write the same component as `<table-row>` and as `<Table.Row>`. */
export function getComponentName(tag: Tag): string {
  return tag.name.toLowerCase().replace(/[.-]/g, '');
}

/** A cheap check that rules out most answers before they are tokenized. */
export function mayHaveSignature(text: string): boolean {
  return text.includes('<') && SIGNATURE_START.test(text);
}

export function isSignatureTag({ type, name, attributes }: Tag): boolean {
  const keys = SIGNATURES.get(name);
  if (!keys || type === 'close') return false;
  const isPlainBox = name === 'box' && type === 'open' && attributes.size === 0;
  return isPlainBox || keys.length === 0 || keys.some(key => attributes.has(key));
}

export function isComponentTag(tag: Tag): boolean {
  return COMPONENT_NAMES.has(getComponentName(tag)) || isSignatureTag(tag);
}

/** Whether a signature tag occurs outside every element that isn't one of ChatGPT's components. */
export function hasLayoutSignature(elementTags: Tag[]): boolean {
  let foreignName: string | undefined;
  for (const tag of elementTags) {
    if (foreignName !== undefined) {
      if (tag.type === 'close' && tag.name === foreignName) foreignName = undefined;
    } else if (isSignatureTag(tag)) {
      return true;
    } else if (tag.type === 'open' && !isComponentTag(tag)) {
      foreignName = tag.name;
    }
  }
  return false;
}
