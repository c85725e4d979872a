import type { QueryWord, Term } from '@aforesaid/text';
import { PostingReader, type PostingRange, type TextScores } from '../format/postings';
import { getSuccessorMask } from '../format/successors';
import type { Segment, SegmentDocument } from '../storage/segment-cache';
import { scoreDocument } from './ranking';

/** One term's scores in one segment. */
interface TermScores {
  byText: TextScores;
  byDocument: Uint16Array;
}

/** The documents of one segment that are still candidates. */
export interface SegmentCandidates {
  segment: Segment;
  documents: SegmentDocument[];
  /** By index among the query's required terms, followed by its excluded terms. */
  scoresByTerm: (TermScores | undefined)[];
}

export interface Lookup {
  termIndex: number;
  word: QueryWord;
  successorMask: number;
}

export const hasDocuments = ({ documents }: SegmentCandidates): boolean => documents.length > 0;

export function listLookups(term: Term, termIndex: number): Lookup[] {
  return term.map((word, index) => {
    const next = term[index + 1];
    return { termIndex, word, successorMask: next ? getSuccessorMask(next) : 0 };
  });
}

/** The likely rarest word comes first, so that the others are looked up in few segments. */
export function sortByRarity(lookups: Lookup[]): Lookup[] {
  const estimateRarity = ({ word, successorMask }: Lookup): number =>
    word.text.length + Number(successorMask !== 0) - Number(word.prefix);
  return lookups.toSorted((a, b) => estimateRarity(b) - estimateRarity(a));
}

/** 1 at the index of each of `documents`, and 0 for the segment's other documents. */
function buildDocumentMask(segment: Segment, documents: SegmentDocument[]): Uint8Array {
  const mask = new Uint8Array(segment.documents.length);
  if (documents.length === mask.length) return mask.fill(1);
  for (const { index } of documents) mask[index] = 1;
  return mask;
}

/** Fills the term's scores from the postings in `ranges`, and returns the documents that have any. */
function scoreSegment(
  { segment, documents, scoresByTerm }: SegmentCandidates,
  { termIndex, successorMask }: Lookup,
  ranges: PostingRange[],
  { byText, byDocument }: TermScores
): SegmentDocument[] {
  const { documentIndexes } = segment;
  // A phrase scores the sum of its words, in the texts that contain all of them.
  const earlierScores = scoresByTerm[termIndex]?.byText;
  const isCandidate = buildDocumentMask(segment, documents);
  const textCounts = new Array<number>(byDocument.length).fill(0);
  for (const range of ranges) {
    const reader = new PostingReader(range);
    while (reader.readNext()) {
      const { textIndex } = reader;
      const index = documentIndexes[textIndex] ?? 0;
      if (isCandidate[index] === 0) continue;
      const earlierScore = earlierScores?.[textIndex] ?? 0;
      if (earlierScores && earlierScore === 0) continue;
      if (successorMask && (reader.readSuccessorFilter() & successorMask) !== successorMask) {
        continue;
      }
      const score = earlierScore + reader.score;
      const previousScore = byText[textIndex] ?? 0;
      if (score <= previousScore) continue;

      byText[textIndex] = score;
      byDocument[index] = Math.max(byDocument[index] ?? 0, score);
      if (previousScore === 0) textCounts[index] = (textCounts[index] ?? 0) + 1;
    }
  }

  const matched: SegmentDocument[] = [];
  segment.documents.forEach((document, index) => {
    const textCount = textCounts[index];
    if (!textCount) return;
    const titleScore = byText[document.textStart] ?? 0;
    byDocument[index] = scoreDocument(byDocument[index] ?? 0, titleScore, textCount);
    matched.push(document);
  });
  return matched;
}

/** Records the lookup's scores in each `scoresByTerm`, and keeps the documents that have any. */
export function applyLookup(
  groups: SegmentCandidates[],
  lookup: Lookup,
  rangesBySegment: Map<string, PostingRange[]>
): SegmentCandidates[] {
  // One buffer for all segments, because each typed array of this size is a native allocation.
  const buffer = new Uint16Array(
    groups.reduce(
      (sum, { segment }) => sum + segment.documentIndexes.length + segment.documents.length,
      0
    )
  );
  let offset = 0;
  function allocateScores(length: number): Uint16Array {
    offset += length;
    return buffer.subarray(offset - length, offset);
  }

  return groups
    .map(group => {
      const { segment, scoresByTerm } = group;
      const scores = {
        byText: allocateScores(segment.documentIndexes.length),
        byDocument: allocateScores(segment.documents.length),
      };
      const documents = scoreSegment(group, lookup, rangesBySegment.get(segment.id) ?? [], scores);
      scoresByTerm[lookup.termIndex] = scores;
      return { segment, documents, scoresByTerm };
    })
    .filter(hasDocuments);
}
