import { flattenLayout } from './layout';
import { removeOldMarkers, resolveAnswerMarkers, resolveMarkers } from './markers';
import { unwrapWritingBlocks } from './writing-blocks';

export { resolveMarkers };

/** Resolves the markers of any year in text that the model wrote. */
export function cleanMarkers(text: string): string {
  return removeOldMarkers(resolveAnswerMarkers(text));
}

/** Plain Markdown, from the markup of any year that only ChatGPT's own app can draw. */
export function cleanAnswer(text: string): string {
  return flattenLayout(unwrapWritingBlocks(cleanMarkers(text)));
}
