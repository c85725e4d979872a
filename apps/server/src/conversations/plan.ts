import type { ImportCounts, StoreOutcome } from '@aforesaid/contract';
import { exceedsSizeLimit, withDefaults, type Archived } from './archived';
import type { Copy } from './copy';
import { mergeCopy, type MergeContext } from './merge';
import { createTakeover, isTimeGroup, type Takeover } from './time-groups';

export interface Write {
  conversation: Archived;
  /** The copy that led to this write, and would change nothing if it came again. */
  cause: Copy;
  /**
   * The external id that the archive first had it under, which decides its import: its own, or
   * that of the time group it replaces.
   */
  firstKnownAs: string;
}

export interface Plan {
  /** `failed` means too large: the archive holds nothing that it couldn't restore. */
  outcomes: Map<Copy, StoreOutcome>;
  writes: Write[];
  /** External ids of time groups that have no turn left. */
  removals: string[];
}

export function countOutcomes(outcomes: StoreOutcome[]): ImportCounts {
  const counts = { new: 0, updated: 0, skipped: 0, failed: 0 };
  for (const outcome of outcomes) counts[outcome] += 1;
  return counts;
}

/** Decides what a batch of copies does to the `stored` conversations that it could touch. */
export function planChanges(stored: Archived[], copies: Copy[], context: MergeContext): Plan {
  const held = new Map(stored.map(conversation => [conversation.externalId, conversation]));
  const outcomes = new Map<Copy, StoreOutcome>();
  const writes = new Map<string, Write>();
  const isGroup = (copy: Copy): boolean => context.source === 'gemini' && isTimeGroup(copy);

  function write(conversation: Archived, cause: Copy): void {
    held.set(cause.externalId, conversation);
    writes.set(cause.externalId, { conversation, cause, firstKnownAs: cause.externalId });
  }

  function apply(copy: Copy): StoreOutcome {
    const before = held.get(copy.externalId);
    const after = mergeCopy(before, copy, context);
    if (!after) return 'skipped';
    if (exceedsSizeLimit(after)) return 'failed';
    write(after, copy);
    return before ? 'updated' : 'new';
  }

  function handOver(group: Archived, { rest, heirs }: Takeover): void {
    if (rest.messages.length === 0) held.delete(group.externalId);
    else if (rest !== group) write(withDefaults(rest, context.now), rest);
    for (const [copy, outcome] of outcomes) {
      const written = writes.get(copy.externalId);
      if (!written || outcome !== 'new' || !heirs.includes(copy.externalId)) continue;
      written.firstKnownAs = group.externalId;
      outcomes.set(copy, 'updated');
    }
  }

  // Time groups go last, so that they give way only to turns that really were stored.
  for (const copy of copies) {
    if (!isGroup(copy)) outcomes.set(copy, apply(copy));
  }
  if (stored.some(isGroup) || copies.some(isGroup)) {
    const takeOver = createTakeover([...held.values()].filter(other => !isGroup(other)));
    for (const group of stored.filter(isGroup)) handOver(group, takeOver(group));
    for (const group of copies.filter(isGroup)) outcomes.set(group, apply(takeOver(group).rest));
  }

  const removals = stored.map(({ externalId }) => externalId).filter(id => !held.has(id));
  return { outcomes, writes: [...writes.values()], removals };
}
