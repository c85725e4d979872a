import {
  asFields,
  asFieldsList,
  asList,
  asText,
  attachmentNames,
  fenced,
  FILE_PLACEHOLDER,
  firstText,
  hasText,
  IMAGE_PLACEHOLDER,
  inlineText,
  isFields,
  paragraphs,
  titled,
  type Fields,
} from '../core';

export function isImage(part: unknown): part is Fields {
  return isFields(part) && part.content_type === 'image_asset_pointer';
}

export function imageText(image: Fields): string {
  const { prompt } = asFields(asFields(image.metadata).dalle);
  return hasText(prompt) ? `[Image: ${inlineText(prompt)}]` : IMAGE_PLACEHOLDER;
}

/** A voice transcript has a `text`; the recordings beside it have none. */
function partText(part: unknown): string {
  if (typeof part === 'string') return part;
  return isImage(part) ? imageText(part) : asText(asFields(part).text);
}

/** The strings of any type of content, known or not. */
export function rawText(content: Fields): string {
  return (
    paragraphs(asList(content.parts).map(partText)) ||
    firstText(content.parts, content.text, content.content, content.result, content.output_str)
  );
}

export function codeText(content: Fields, usualLanguage = ''): string {
  const language = content.language === 'unknown' ? '' : asText(content.language);
  return fenced(rawText(content), language || usualLanguage);
}

export function contentText(content: unknown): string {
  if (!isFields(content)) return asText(content);
  return content.content_type === 'code' ? codeText(content) : rawText(content);
}

export function thoughtsText(content: Fields): string {
  const thoughts = asFieldsList(content.thoughts).map(
    thought => titled(asText(thought.summary), asText(thought.content)) || asText(thought.summary)
  );
  return paragraphs(thoughts) || rawText(content);
}

/** What was typed or said, then the uploads. A picture can be both a part and an upload. */
export function promptText(message: Fields): string {
  const content = asFields(message.content);
  const parts = asList(content.parts);
  const uploads = asFieldsList(asFields(message.metadata).attachments);
  if (uploads.length === 0 && !parts.some(isImage)) return contentText(message.content);

  const namedImages = uploads.filter(
    upload =>
      hasText(upload.name) && asText(upload.mime_type ?? upload.mimeType).startsWith('image/')
  );
  const unnamedImages = parts.filter(isImage).slice(namedImages.length);
  return (
    paragraphs([
      rawText({ ...content, parts: parts.filter(part => !isImage(part)) }),
      paragraphs(unnamedImages.map(imageText)),
      attachmentNames(uploads.map(upload => asText(upload.name))),
    ]) || FILE_PLACEHOLDER
  );
}
