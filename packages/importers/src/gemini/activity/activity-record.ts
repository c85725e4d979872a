import { htmlToMarkdown } from '../html/html-to-markdown';

/** A line under a record's title: a file's name, a count, or a Canvas document. */
export interface Note {
  text: string;
  url: string;
}

/** One entry of My Activity, the same whether it was read from JSON or from HTML. */
export interface ActivityRecord {
  /** False in other Google products' activity, whose files have the same name and shape. */
  isGemini: boolean;
  /** A label in the account's language, and the whole prompt. */
  title: string;
  notes: Note[];
  /** The names that Takeout gave the user's uploaded files. */
  uploadNames: string[];
  /** Whole epoch seconds, since HTML has no finer time. Null if the date can't be read. */
  second: number | null;
  writtenDate: string;
  /** Markdown. Regenerated answers are concatenated, because HTML does not delimit them. */
  answer: string;
  chatIds: string[];
}

const CHAT_LINK =
  /(?:gemini|bard)\.google\.com\/(?:u\/\d+\/)?(?:app|chat|gem\/[\w-]+)\/(?:c\/)?([\w-]+)/g;

/** In V8 a substring or a concatenation retains its source, here a whole chunk of the file. */
export function copyString(text: string): string {
  return ` ${text}`.slice(1);
}

/** The distinct chat ids that `text` links to. */
export function extractChatIds(text: string): string[] {
  const chatIds = new Set<string>();
  // `matchAll` clones the pattern on every call, which is costly once per record.
  for (let match = CHAT_LINK.exec(text); match; match = CHAT_LINK.exec(text)) {
    chatIds.add(match[1] ?? '');
  }
  return [...chatIds].map(copyString);
}

/** Product names are translated, but keep this word. */
export function namesGemini(text: string): boolean {
  return /Gemini|\bBard\b/.test(text);
}

export function normalizeNewlines(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/** Converts `answerHtml` to Markdown, or to a placeholder if it has tags but no text. */
export function convertAnswer(answerHtml: string): string {
  if (answerHtml === '') return '';
  return copyString(htmlToMarkdown(answerHtml)) || '[Generated media]';
}
