import { availableParallelism } from 'node:os';
import type { Source } from '@aforesaid/contract';
import { Piscina } from 'piscina';
import type { IdentifiedText, SegmentIndex } from './indexing/index-conversations';

/**
 * Larger segments make a search read fewer rows, and an update or delete rewrite more.
 * A document's index in its segment must fit one byte.
 */
export const SEGMENT_LIMITS = { conversationCount: 50, textLength: 2_000_000 };

export interface IndexableConversation {
  id: string;
  importId: string;
  source: Source;
  model: string | null;
  createdAt: string;
  title: string;
  messages: { content: string }[];
}

interface SegmentPlan {
  importId: string;
  conversations: IndexableConversation[];
  textLength: number;
}

export interface BuiltSegment extends SegmentPlan, SegmentIndex {}

// Threads start when there is work, and idle ones don't keep the process alive.
const pool = new Piscina<IdentifiedText[], SegmentIndex>({
  filename: new URL('./index-worker.js', import.meta.url).href,
  minThreads: 0,
  // At least two, so that one huge conversation doesn't hold up everyone's imports.
  maxThreads: Math.max(2, Math.floor(availableParallelism() / 2)),
  idleTimeout: 60_000,
});

export function getTextLength({ messages }: IndexableConversation): number {
  return messages.reduce((sum, { content }) => sum + content.length, 0);
}

/** A segment never mixes imports, so deleting an import drops whole segments by cascade. */
function planSegments(conversations: IndexableConversation[]): SegmentPlan[] {
  const plans: SegmentPlan[] = [];
  for (const conversation of conversations) {
    const { importId } = conversation;
    const textLength = getTextLength(conversation);
    const openPlan = plans.find(
      plan =>
        plan.importId === importId &&
        plan.conversations.length < SEGMENT_LIMITS.conversationCount &&
        plan.textLength + textLength <= SEGMENT_LIMITS.textLength
    );
    if (openPlan) {
      openPlan.conversations.push(conversation);
      openPlan.textLength += textLength;
    } else {
      plans.push({ importId, conversations: [conversation], textLength });
    }
  }
  return plans;
}

async function buildSegment(plan: SegmentPlan): Promise<BuiltSegment> {
  const texts = plan.conversations.map(({ id, title, messages }) => ({
    id,
    title,
    contents: messages.map(({ content }) => content),
  }));
  return { ...plan, ...(await pool.run(texts)) };
}

/** Indexes conversations on worker threads, so that other requests are not blocked. */
export function buildSegments(conversations: IndexableConversation[]): Promise<BuiltSegment[]> {
  return Promise.all(planSegments(conversations).map(buildSegment));
}

/** The `search_vector` of every message of `conversations`, in their order. */
export function listVectors(
  conversations: { id: string }[],
  segments: BuiltSegment[]
): Uint8Array[] {
  const vectors = new Map(segments.flatMap(segment => [...segment.vectors]));
  return conversations.flatMap(({ id }) => vectors.get(id) ?? []);
}
