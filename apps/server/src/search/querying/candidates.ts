import type { Query, QueryWord, Term } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { PostingReader, type PostingRange, type TextScores } from '../format/postings';
import { getSuccessorMask } from '../format/successors';
import {
  loadSegments,
  SEGMENT_ID_SQL,
  type Segment,
  type SegmentDocument,
} from '../storage/segment-cache';
import { filterDocuments, type Filters } from './filters';
import { scanWord } from './scan';

/** A conversation that contains every required word. Its phrases are not yet verified. */
export interface Candidate {
  document: SegmentDocument;
  /** For each term of the query, the texts that contain all its words. Shared by a segment. */
  required: TextScores[];
  excluded: TextScores[];
}

/** The documents of one segment that are still candidates. */
interface SegmentCandidates {
  segment: Segment;
  documents: SegmentDocument[];
  /** By index among the query's required terms, followed by its excluded terms. */
  scoresByTerm: (TextScores | undefined)[];
}

interface Lookup {
  termIndex: number;
  word: QueryWord;
  successorMask: number;
}

const NO_SCORES: TextScores = new Uint16Array(0);

const hasDocuments = ({ documents }: SegmentCandidates): boolean => documents.length > 0;

export const isPhrase = (term: Term): boolean => term.length > 1;

export function hasScore({ textStart, textEnd }: SegmentDocument, scores: TextScores): boolean {
  for (let index = textStart; index < Math.min(textEnd, scores.length); index++) {
    if (scores[index] !== 0) return true;
  }
  return false;
}

function listLookups(term: Term, termIndex: number): Lookup[] {
  return term.map((word, index) => {
    const next = term[index + 1];
    return { termIndex, word, successorMask: next ? getSuccessorMask(next) : 0 };
  });
}

/** The likely rarest word comes first, so that the others are looked up in few segments. */
function sortByRarity(lookups: Lookup[]): Lookup[] {
  const estimateRarity = ({ word, successorMask }: Lookup): number =>
    word.text.length + Number(successorMask !== 0) - Number(word.prefix);
  return lookups.toSorted((a, b) => estimateRarity(b) - estimateRarity(a));
}

/** Fills `scores` from the postings in `ranges`, and returns the documents that have any. */
function scoreSegment(
  { segment, documents, scoresByTerm }: SegmentCandidates,
  { termIndex, successorMask }: Lookup,
  ranges: PostingRange[],
  scores: TextScores
): SegmentDocument[] {
  const { documentIndexes } = segment;
  // A phrase scores the sum of its words, in the texts that contain all of them.
  const earlierScores = scoresByTerm[termIndex];
  const isMatched = new Uint8Array(segment.documents.length);
  for (const range of ranges) {
    const reader = new PostingReader(range);
    while (reader.readNext()) {
      const { textIndex } = reader;
      const earlierScore = earlierScores?.[textIndex] ?? 0;
      if (earlierScores && earlierScore === 0) continue;
      if (successorMask && (reader.readSuccessorFilter() & successorMask) !== successorMask)
        continue;
      scores[textIndex] = Math.max(scores[textIndex] ?? 0, earlierScore + reader.score);
      isMatched[documentIndexes[textIndex] ?? 0] = 1;
    }
  }
  // The first form reads no document, which for a rare word would be most of the work.
  return documents === segment.documents
    ? documents.filter((_, index) => isMatched[index])
    : documents.filter(({ index }) => isMatched[index]);
}

/** Records the lookup's scores in each `scoresByTerm`, and keeps the documents that have any. */
function applyLookup(
  groups: SegmentCandidates[],
  lookup: Lookup,
  rangesBySegment: Map<string, PostingRange[]>
): SegmentCandidates[] {
  // One allocation for all segments: each typed array of this size is a native allocation.
  const allScores = new Uint16Array(
    groups.reduce((sum, { segment }) => sum + segment.documentIndexes.length, 0)
  );
  let offset = 0;
  return groups
    .map(group => {
      const { segment, scoresByTerm } = group;
      const scores = allScores.subarray(offset, offset + segment.documentIndexes.length);
      offset += scores.length;
      const documents = scoreSegment(group, lookup, rangesBySegment.get(segment.id) ?? [], scores);
      scoresByTerm[lookup.termIndex] = scores;
      return { segment, documents, scoresByTerm };
    })
    .filter(hasDocuments);
}

async function loadFiltered(
  tx: Transaction,
  segmentIds: Iterable<string>,
  filters: Filters
): Promise<SegmentCandidates[]> {
  return (await loadSegments(tx, segmentIds))
    .map(segment => ({
      segment,
      documents: filterDocuments(segment, filters),
      scoresByTerm: [],
    }))
    .filter(hasDocuments);
}

/** The documents that match every one of `lookups`, from `scope` or else the whole archive. */
async function findContaining(
  tx: Transaction,
  lookups: Lookup[],
  filters: Filters,
  scope?: SegmentCandidates[]
): Promise<SegmentCandidates[]> {
  let groups = scope;
  for (const lookup of sortByRarity(lookups)) {
    if (groups?.length === 0) break;
    const ranges = await scanWord(tx, lookup.word, {
      includeSuccessors: lookup.successorMask !== 0,
      segmentIds: groups?.map(({ segment }) => segment.id),
    });
    groups = applyLookup(
      groups ?? (await loadFiltered(tx, ranges.keys(), filters)),
      lookup,
      ranges
    );
  }
  if (groups) return groups;

  const { rows } = await tx.query<{ id: string }>(`SELECT ${SEGMENT_ID_SQL} FROM search_segments`);
  return loadFiltered(
    tx,
    rows.map(({ id }) => id),
    filters
  );
}

/** Every match, and some conversations that only verifying their phrases can rule out. */
export async function findCandidates(
  tx: Transaction,
  query: Query,
  filters: Filters
): Promise<Candidate[]> {
  if (query.required.length + query.excluded.length === 0) return [];
  const groups = await findContaining(tx, query.required.flatMap(listLookups), filters);
  const firstExcludedIndex = query.required.length;
  for (const [index, term] of query.excluded.entries()) {
    // Each call records the term's scores in `scoresByTerm`.
    await findContaining(tx, listLookups(term, firstExcludedIndex + index), filters, groups);
  }

  const isExcludedWord = query.excluded.map(term => !isPhrase(term));
  const candidates: Candidate[] = [];
  for (const { documents, scoresByTerm } of groups) {
    const getScores = (termIndex: number): TextScores => scoresByTerm[termIndex] ?? NO_SCORES;
    const required = query.required.map((_, index) => getScores(index));
    const excluded = query.excluded.map((_, index) => getScores(firstExcludedIndex + index));
    let remaining = documents;
    for (const scores of excluded.filter((_, index) => isExcludedWord[index])) {
      remaining = remaining.filter(document => !hasScore(document, scores));
    }
    for (const document of remaining) candidates.push({ document, required, excluded });
  }
  return candidates;
}
