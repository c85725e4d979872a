/** One entry of My Activity, to be written as JSON or as HTML. */
export interface Activity {
  title: string;
  time: string;
  answers?: string[];
  chats?: string[];
  notes?: { name: string; url?: string }[];
  product?: string;
}

const chatLinks = ({ chats = [] }: Activity): string[] =>
  chats.map(id => `https://gemini.google.com/${id.includes('/') ? id : `app/${id}`}`);

export function activityJson(records: Activity[]): string {
  const fields = records.map(record => ({
    header: record.product ?? 'Gemini Apps',
    title: record.title,
    subtitles: record.notes,
    time: record.time,
    products: [record.product ?? 'Gemini Apps'],
    details: record.chats && chatLinks(record).map(url => ({ name: url, url })),
    safeHtmlItem: record.answers?.map(html => ({ html })),
  }));
  return JSON.stringify(fields, null, 2).replaceAll('<', '\\u003c').replaceAll('>', '\\u003e');
}

export const escapeHtml = (text: string): string =>
  text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;')
    .replaceAll("'", '&#39;');

const US_DATE = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeStyle: 'medium',
  timeZone: 'Etc/GMT+7',
});

function cell(record: Activity, date: string): string {
  const product = record.product ?? 'Gemini Apps';
  const notes = (record.notes ?? []).map(({ name, url }) =>
    url ? escapeHtml(name).replace(/^(- {2})?(.*)/, `$1<a href="${url}">$2</a>`) : escapeHtml(name)
  );
  const title = escapeHtml(record.title).replace(/^Prompted /, 'Prompted\u00a0');
  const lines = [title, ...notes, date, ...(record.answers ?? [])];
  const links = chatLinks(record).map(url => `&emsp;${url}: <a href="${url}">${url}</a><br>`);
  const content = '<div class="content-cell mdl-cell mdl-cell--6-col mdl-typography--body-1';
  return (
    '<div class="outer-cell mdl-cell mdl-cell--12-col"><div class="mdl-grid">' +
    `<div class="header-cell mdl-cell"><p class="mdl-typography--title">${product}<br></p></div>` +
    `${content}">${lines.join('<br>')}<br></div>${content} mdl-typography--text-right"></div>` +
    '<div class="content-cell mdl-cell mdl-cell--12-col mdl-typography--caption">' +
    `<b>Products:</b><br>&emsp;${product}<br><b>Details:</b><br>${links.join('')}</div></div></div>`
  );
}

export function activityHtml(
  records: Activity[],
  writeDate = (time: string): string => `${US_DATE.format(new Date(time))} PDT`
): string {
  const style = '.outer-cell{margin:0}'.repeat(7000);
  const cells = records.map(record => cell(record, writeDate(record.time))).join('');
  return `<html><head><style>${style}</style></head><body><div class="mdl-grid">${cells}</div></body></html>`;
}
