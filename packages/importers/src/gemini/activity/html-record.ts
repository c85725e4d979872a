import { htmlAttribute } from '../../core';
import { looksLikeDate, readWrittenDate } from '../dates/written-date';
import { htmlToText } from '../html/scan-html';
import {
  chatIdsIn,
  namesGemini,
  withLineFeeds,
  type ActivityRecord,
  type Note,
} from './activity-record';

const CONTENT_CELL = /<div\s+class="content-cell[^<>]*>/;
const LINE_END = /<br\s*\/?>|$/g;
/** Prompts are escaped, so any tag but a link belongs to the answer. */
const ANSWER_MARKUP = /<(?!\/|a[\s>])/;
const LINK = /<a(\s[^<>]*)>/;
const NO_ANSWER = /^\s*(?:<(?:br\s*\/?|\/div)>\s*){0,8}$/;

/** "Attached 2 files." or "1 generated image.", in any language. */
const COUNT = /^[^\p{Nd}\n]{0,40}\p{Nd}{1,3}[^\p{Nd}\n]{0,40}$/u;
const GENERATED_COUNT = /^\d+ generated \w+\.$/;

interface Body {
  /** The markup of each line before the date. */
  lines: string[];
  writtenDate: string;
  answerHtml: string;
}

/** Prompts quote dates too. The record's own is the last line that is one, before the answer. */
function splitBody(body: string): Body {
  const lines: string[] = [];
  let date = { index: 0, text: '', end: 0 };
  let at = 0;
  for (const lineEnd of body.matchAll(LINE_END)) {
    const whole = body.slice(at, lineEnd.index);
    const answerAt = whole.search(ANSWER_MARKUP);
    const line = answerAt === -1 ? whole : whole.slice(0, answerAt);
    at += answerAt === -1 ? whole.length + lineEnd[0].length : answerAt;
    const text = lines.length > 0 ? htmlToText(line).trim() : '';
    if (text && looksLikeDate(text)) date = { index: lines.length, text, end: at };
    lines.push(line);
    if (answerAt !== -1) break;
  }
  const answer = body.slice(date.end || at);
  return {
    lines: date.text ? lines.slice(0, date.index) : lines,
    writtenDate: date.text,
    answerHtml: NO_ANSWER.test(answer) ? '' : answer,
  };
}

function toNote(line: string): Note {
  return { text: htmlToText(line), url: htmlAttribute(LINK.exec(line)?.[1] ?? '', 'href') };
}

/** Nothing marks where a prompt ends, so only lines that are surely Google's count as notes. */
function notesStart(lines: Note[], answerHtml: string): number {
  let start = lines.length;
  const previous = (): string => (start > 1 ? (lines[start - 1]?.text.trim() ?? '') : '');
  while (start > 1 && lines[start - 1]?.url) {
    start--;
    if (!lines[start - 1]?.url && COUNT.test(previous())) start--;
  }
  const isGenerated = answerHtml.includes('<img') ? COUNT : GENERATED_COUNT;
  return isGenerated.test(previous()) ? start - 1 : start;
}

export function readHtmlRecord(cell: string): ActivityRecord {
  const [header = '', body = '', ...others] = withLineFeeds(cell).split(CONTENT_CELL);
  const caption = others.at(-1) ?? '';
  const { lines, writtenDate, answerHtml } = splitBody(body);
  const notes = lines.map(toNote);
  const titleLines = notes.splice(0, notesStart(notes, answerHtml));
  const chatIds = chatIdsIn(caption);
  return {
    isGemini: chatIds.length > 0 || namesGemini(header) || namesGemini(caption),
    title: titleLines.map(line => line.text).join('\n'),
    notes,
    storedFiles: [],
    second: readWrittenDate(writtenDate),
    writtenDate,
    answerHtml,
    chatIds,
  };
}
