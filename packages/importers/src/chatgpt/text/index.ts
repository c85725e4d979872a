import { flattenLayout } from './layout';
import { removeOldMarkers, resolveAnswerMarkers, resolveMarkers } from './markers';
import { unwrapWritingBlocks } from './writing-blocks';

export { resolveMarkers };

/** Plain Markdown, from the markup of any year that only ChatGPT's own app can draw. */
export function cleanAnswer(text: string): string {
  return flattenLayout(unwrapWritingBlocks(removeOldMarkers(resolveAnswerMarkers(text))));
}
