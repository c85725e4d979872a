import { asFieldsList, asList, asText, hasText, toMillis, type Fields } from '../../core';
import {
  convertAnswer,
  extractChatIds,
  namesGemini,
  normalizeNewlines,
  type ActivityRecord,
} from './activity-record';

/** A record that names no product counts if it has an answer. */
function isGeminiProduct(fields: Fields, hasAnswer: boolean): boolean {
  const products = [fields.header, ...asList(fields.products), ...asList(fields.activityControls)]
    .filter(hasText)
    .join();
  return products ? namesGemini(products) : hasAnswer;
}

/** Generated media are listed with the uploads, but `answerHtml` refers to them. */
function listUploadNames({ imageFile, attachedFiles }: Fields, answerHtml: string): string[] {
  if (!imageFile && !attachedFiles) return [];
  const fileNames = [imageFile, ...asList(attachedFiles)].filter(hasText);
  return fileNames.filter(name => !answerHtml.includes(name));
}

export function readJsonRecord(fields: Fields): ActivityRecord {
  const details = asFieldsList(fields.details).map(
    ({ url, name }) => `${asText(url)} ${asText(name)}`
  );
  const chatIds = extractChatIds(details.join(' '));
  const answers = asFieldsList(fields.safeHtmlItem)
    .map(item => item.html)
    .filter(hasText);
  const answerHtml = normalizeNewlines(answers.join('<br>'));
  const millis = toMillis(fields.time);
  return {
    isGemini: chatIds.length > 0 || isGeminiProduct(fields, answers.length > 0),
    title: normalizeNewlines(asText(fields.title)),
    notes: asFieldsList(fields.subtitles).map(({ name, url }) => ({
      text: normalizeNewlines(asText(name)),
      url: asText(url),
    })),
    uploadNames: listUploadNames(fields, answerHtml),
    second: millis === undefined ? null : Math.floor(millis / 1000),
    writtenDate: asText(fields.time),
    answer: convertAnswer(answerHtml),
    chatIds,
  };
}
