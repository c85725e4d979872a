import { asFieldsList, asList, asText, hasText, toMillis, type Fields } from '../../core';
import {
  convertAnswer,
  extractChatIds,
  namesGemini,
  normalizeNewlines,
  type ActivityRecord,
} from './activity-record';

/** V8 stores a concatenation as a tree of its parts, which would retain the answer's HTML. */
function flattenString(text: string): string {
  return ` ${text}`.slice(1);
}

export function readJsonRecord(fields: Fields): ActivityRecord {
  const products = [fields.header, ...asList(fields.products), ...asList(fields.activityControls)]
    .filter(hasText)
    .join();
  const details = asFieldsList(fields.details).map(
    ({ url, name }) => `${asText(url)} ${asText(name)}`
  );
  const chatIds = extractChatIds(details.join(' '));
  const answers = asFieldsList(fields.safeHtmlItem)
    .map(item => item.html)
    .filter(hasText);
  const answerHtml = normalizeNewlines(answers.join('<br>'));
  const fileNames = [fields.imageFile, ...asList(fields.attachedFiles)].filter(hasText);
  const millis = toMillis(fields.time);
  return {
    isGemini: chatIds.length > 0 || (products ? namesGemini(products) : answers.length > 0),
    title: normalizeNewlines(asText(fields.title)),
    notes: asFieldsList(fields.subtitles).map(({ name, url }) => ({
      text: normalizeNewlines(asText(name)),
      url: asText(url),
    })),
    // Generated media are listed with the uploads, but the answer refers to them.
    uploadNames: fileNames.filter(name => !answerHtml.includes(name)),
    second: millis === undefined ? null : Math.floor(millis / 1000),
    writtenDate: asText(fields.time),
    answer: flattenString(convertAnswer(answerHtml)),
    chatIds,
  };
}
