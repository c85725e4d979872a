import { expect } from 'vitest';
import { conversationsOf, looseFile } from '../../../__tests__/support/read';

/** One My Activity record, to be serialized as JSON or as HTML. */
export interface Activity {
  title: string;
  time: string;
  answers?: string[];
  /** Chat ids, or whole URL paths such as `u/1/app/<id>`. */
  chats?: string[];
  subtitles?: { name: string; url?: string }[];
  imageFile?: string;
  product?: string;
}

const DEFAULT_PRODUCT = 'Gemini Apps';
const START_MS = Date.UTC(2026, 2, 10, 12, 0, 0, 250);
const US_DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeStyle: 'medium',
  timeZone: 'Etc/GMT+7',
});

/** The ISO time `minute` minutes after 2026-03-10T12:00:00.250Z. */
export function getTime(minute: number): string {
  return new Date(START_MS + minute * 60_000).toISOString();
}

export function buildTurn(
  prompt: string,
  minute: number,
  overrides: Partial<Activity> = {}
): Activity {
  return {
    title: `Prompted ${prompt}`,
    time: getTime(minute),
    answers: ['<p>Answer</p>\n'],
    ...overrides,
  };
}

function getChatUrls({ chats = [] }: Activity): string[] {
  return chats.map(
    chat => `https://gemini.google.com/${chat.includes('/') ? chat : `app/${chat}`}`
  );
}

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;')
    .replaceAll("'", '&#39;');
}

function formatUsDate(time: string): string {
  return `${US_DATE_FORMAT.format(new Date(time))} PDT`;
}

/** Takes `records` oldest first and writes them newest first, as Takeout does. */
export function serializeJson(records: Activity[]): string {
  const objects = records.toReversed().map(record => ({
    header: record.product ?? DEFAULT_PRODUCT,
    title: record.title,
    subtitles: record.subtitles,
    time: record.time,
    products: [record.product ?? DEFAULT_PRODUCT],
    details: record.chats && getChatUrls(record).map(url => ({ name: url, url })),
    imageFile: record.imageFile,
    safeHtmlItem: record.answers?.map(html => ({ html })),
  }));
  return JSON.stringify(objects, null, 2).replaceAll('<', '\\u003c').replaceAll('>', '\\u003e');
}

function serializeCell(record: Activity, date: string): string {
  const product = record.product ?? DEFAULT_PRODUCT;
  const subtitles = (record.subtitles ?? []).map(({ name, url }) =>
    url
      ? escapeHtml(name).replace(/^(- {2})?(.*)/, `$1<a href="${url}">$2</a>`)
      : escapeHtml(name).replaceAll('\n', '<br>')
  );
  const title = escapeHtml(record.title).replace(/^(Prompted|\w+:) /, '$1\u00a0');
  const lines = [title, ...subtitles, date, ...(record.answers ?? [])];
  const preview = record.imageFile
    ? `<img src="${encodeURI(record.imageFile)}" class="image-preview">`
    : '';
  const links = getChatUrls(record).map(url => `&emsp;${url}: <a href="${url}">${url}</a><br>`);
  const bodyClasses = 'content-cell mdl-cell mdl-cell--6-col mdl-typography--body-1';
  return [
    '<div class="outer-cell mdl-cell mdl-cell--12-col"><div class="mdl-grid">',
    `<div class="header-cell mdl-cell"><p class="mdl-typography--title">${product}<br></p></div>`,
    `<div class="${bodyClasses}">${lines.join('<br>')}<br></div>`,
    `<div class="${bodyClasses} mdl-typography--text-right">${preview}</div>`,
    '<div class="content-cell mdl-cell mdl-cell--12-col mdl-typography--caption">',
    `<b>Products:</b><br>&emsp;${product}<br><b>Details:</b><br>${links.join('')}</div></div></div>`,
  ].join('');
}

/** Takes `records` oldest first and writes them newest first, as Takeout does. */
export function serializeHtml(records: Activity[], formatDate = formatUsDate): string {
  const style = '.outer-cell{margin:0}'.repeat(7000);
  const cells = records.toReversed().map(record => serializeCell(record, formatDate(record.time)));
  return `<html><head><style>${style}</style></head><body><div class="mdl-grid">${cells.join('')}</div></body></html>`;
}

/** Imports `records` as JSON and as HTML, asserts that the results are equal, and returns them. */
export async function readBothFormats(records: Activity[], formatDate = formatUsDate) {
  const jsonFile = looseFile('MyActivity.json', serializeJson(records));
  const htmlFile = looseFile('MyActivity.html', serializeHtml(records, formatDate));
  const conversations = await conversationsOf('gemini', jsonFile);
  expect(await conversationsOf('gemini', htmlFile)).toEqual(conversations);
  return conversations;
}

/** Like `readBothFormats`, with each conversation reduced to the contents of its messages. */
export async function readContents(records: Activity[], formatDate = formatUsDate) {
  const conversations = await readBothFormats(records, formatDate);
  return conversations.map(({ messages }) => messages.map(message => message.content));
}
