import { asFieldsList, asList, asText, hasText, toMillis, type Fields } from '../../core';
import { extractChatIds, namesGemini, withLineFeeds, type ActivityRecord } from './activity-record';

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
  const millis = toMillis(fields.time);
  return {
    isGemini: chatIds.length > 0 || (products ? namesGemini(products) : answers.length > 0),
    title: withLineFeeds(asText(fields.title)),
    notes: asFieldsList(fields.subtitles).map(({ name, url }) => ({
      text: withLineFeeds(asText(name)),
      url: asText(url),
    })),
    storedFiles: [fields.imageFile, ...asList(fields.attachedFiles)].filter(hasText),
    second: millis === undefined ? null : Math.floor(millis / 1000),
    writtenDate: asText(fields.time),
    answerHtml: withLineFeeds(answers.join('<br>')),
    chatIds,
  };
}
