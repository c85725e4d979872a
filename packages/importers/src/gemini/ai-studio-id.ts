import { hashTexts } from '@aforesaid/contract';
import { hasText, toMillis, type Fields } from '../core';

/** AI Studio's default names, which every copy or branch of one chat shares. */
const COPY_NAME = /^Copy of /;
const BRANCH_NAME = /^Branch of /;

/**
 * An id that stays the same as the chat grows, or undefined if the file has nothing that only this
 * chat can have. Stored ids are made of it, so it must never change.
 *
 * Branches and copies inherit chunks together with their `createTime`. A branch is therefore
 * identified by a chunk after its `branchParent` marker, and a copy, which has no marker, by `name`.
 */
export function createAiStudioId(chunks: Fields[], name: string): string | undefined {
  const branchIndex = chunks.findLastIndex(chunk => chunk.branchParent);
  if (COPY_NAME.test(name) || (branchIndex === -1 && BRANCH_NAME.test(name))) return undefined;

  for (const chunk of chunks.slice(branchIndex + 1)) {
    const millis = toMillis(chunk.createTime);
    // Users often delete a thought chunk to shorten the context.
    if (millis !== undefined && hasText(chunk.text) && chunk.isThought !== true) {
      return `ai-studio:${millis}-${hashTexts([name.normalize(), chunk.text])}`;
    }
  }
  return undefined;
}
