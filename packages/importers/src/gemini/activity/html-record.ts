import { htmlAttribute } from '../../core';
import { looksLikeDate, readWrittenDate } from '../dates/written-date';
import { htmlToText } from '../html/scan-html';
import {
  convertAnswer,
  copyString,
  extractChatIds,
  namesGemini,
  normalizeNewlines,
  type ActivityRecord,
  type Note,
} from './activity-record';

const CONTENT_CELL = /<div\s+class="content-cell[^<>]*>/;
const LINE_BREAK = /<br\s*\/?>/;
/** Prompts are escaped, so any tag but a link or a line break belongs to the answer. */
const ANSWER_MARKUP = /<(?!\/|a[\s>]|br\s*\/?>)/;
const LINK = /<a(\s[^<>]*)>/;
const SOURCE_ATTRIBUTE = /\ssrc="[^"]*"/g;
const NO_ANSWER = /^\s*(?:<(?:br\s*\/?|\/div)>\s*){0,8}$/;

/** "Attached 2 files." or "1 generated image.", in any language. */
const COUNT = /^[^\p{Nd}\n]{0,40}\p{Nd}{1,3}[^\p{Nd}\n]{0,40}$/u;
const GENERATED_COUNT = /^\d+ generated \w+\.$/;

interface Body {
  /** The lines before the date: the title, then any subtitles. */
  lines: Note[];
  writtenDate: string;
  answerHtml: string;
}

function parseLine(html: string): Note {
  const linkAttributes = LINK.exec(html)?.[1];
  return {
    text: htmlToText(html),
    url: linkAttributes ? htmlAttribute(linkAttributes, 'href') : '',
  };
}

/** Prompts can quote dates, so the record's own is the last date line before the answer. */
function splitBody(body: string): Body {
  const markupIndex = ANSWER_MARKUP.exec(body)?.index ?? body.length;
  const htmlLines = body.slice(0, markupIndex).split(LINE_BREAK);
  const lines = htmlLines.map(parseLine);
  const dateIndex = lines.findLastIndex(
    (line, index) => index > 0 && looksLikeDate(line.text.trim())
  );
  const markup = body.slice(markupIndex);
  if (dateIndex === -1) return { lines, writtenDate: '', answerHtml: markup };

  const answerHtml = htmlLines.slice(dateIndex + 1).join('<br>') + markup;
  return {
    lines: lines.slice(0, dateIndex),
    writtenDate: lines[dateIndex]?.text.trim() ?? '',
    answerHtml: NO_ANSWER.test(answerHtml) ? '' : answerHtml,
  };
}

function decodeFileName(url: string): string {
  try {
    return decodeURIComponent(url);
  } catch {
    return url;
  }
}

function extractFileNames(previewCell: string): string[] {
  const attributes = previewCell.match(SOURCE_ATTRIBUTE) ?? [];
  return attributes.map(attribute => decodeFileName(htmlAttribute(attribute, 'src')));
}

/** Nothing marks where a prompt ends, so only lines that are surely Google's count as notes. */
function notesStart(lines: Note[], answerHtml: string): number {
  let start = lines.length;
  const previous = (): string => (start > 1 ? (lines[start - 1]?.text.trim() ?? '') : '');
  while (start > 1 && lines[start - 1]?.url) {
    start--;
    if (!lines[start - 1]?.url && COUNT.test(previous())) start--;
  }
  const isGeneratedCount =
    GENERATED_COUNT.test(previous()) || (COUNT.test(previous()) && answerHtml.includes('<img'));
  return isGeneratedCount ? start - 1 : start;
}

export function readHtmlRecord(cell: string): ActivityRecord {
  const [header = '', body = '', ...otherCells] = normalizeNewlines(cell).split(CONTENT_CELL);
  const caption = otherCells.pop() ?? '';
  const { lines, writtenDate, answerHtml } = splitBody(body);
  const titleLineCount = notesStart(lines, answerHtml);
  const chatIds = extractChatIds(caption);
  const titleLines = lines.slice(0, titleLineCount).map(line => line.text);
  return {
    isGemini: chatIds.length > 0 || namesGemini(header) || namesGemini(caption),
    title: copyString(titleLines.join('\n')),
    notes: lines
      .slice(titleLineCount)
      .map(({ text, url }) => ({ text: copyString(text), url: copyString(url) })),
    uploadNames: extractFileNames(otherCells.join('')).map(copyString),
    second: readWrittenDate(writtenDate),
    writtenDate: copyString(writtenDate),
    answer: convertAnswer(answerHtml),
    chatIds,
  };
}
