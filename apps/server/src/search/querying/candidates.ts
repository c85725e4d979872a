import type { Query, QueryWord, Term } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { readPostings, type PostingRange, type TextScores } from '../format/postings';
import { getSuccessorMask } from '../format/successors';
import {
  loadSegments,
  SEGMENT_ID_SQL,
  type Segment,
  type SegmentDocument,
} from '../storage/segment-cache';
import { createFilterPredicate, isFiltered, type Filters } from './filters';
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
  scoresByTerm: Map<Term, TextScores>;
}

interface Lookup {
  term: Term;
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

/** The likely rarest word comes first, so that the others are looked up in few segments. */
function planLookups(terms: Term[]): Lookup[] {
  const estimateRarity = ({ word, successorMask }: Lookup): number =>
    word.text.length + Number(successorMask !== 0) - Number(word.prefix);
  return terms
    .flatMap(term =>
      term.map((word, index) => {
        const next = term[index + 1];
        return { term, word, successorMask: next ? getSuccessorMask(next) : 0 };
      })
    )
    .sort((a, b) => estimateRarity(b) - estimateRarity(a));
}

/** Records the lookup's scores in `scoresByTerm`, and keeps the documents that have any. */
function applyLookup(
  { segment, documents, scoresByTerm }: SegmentCandidates,
  { term, successorMask }: Lookup,
  ranges: PostingRange[]
): SegmentCandidates {
  const { documentIndexes } = segment;
  // A phrase scores the sum of its words, in the texts that contain all of them.
  const earlierScores = scoresByTerm.get(term);
  const scores = new Uint16Array(documentIndexes.length);
  const isMatched = new Uint8Array(segment.documents.length);
  for (const range of ranges) {
    const { bytes, start, end } = range;
    readPostings(range, (textIndex, score, offset) => {
      const earlierScore = earlierScores?.[textIndex] ?? 0;
      if (earlierScores && earlierScore === 0) return;
      const filter = successorMask === 0 ? 0 : bytes.readUInt16LE(end + offset - start);
      if ((filter & successorMask) !== successorMask) return;
      scores[textIndex] = Math.max(scores[textIndex] ?? 0, earlierScore + score);
      isMatched[documentIndexes[textIndex] ?? 0] = 1;
    });
  }
  scoresByTerm.set(term, scores);
  return { segment, documents: documents.filter(({ index }) => isMatched[index]), scoresByTerm };
}

async function loadFiltered(
  tx: Transaction,
  segmentIds: Iterable<string>,
  filters: Filters
): Promise<SegmentCandidates[]> {
  const passesFilters = createFilterPredicate(filters);
  return (await loadSegments(tx, segmentIds))
    .map(segment => ({
      segment,
      documents: isFiltered(filters) ? segment.documents.filter(passesFilters) : segment.documents,
      scoresByTerm: new Map(),
    }))
    .filter(hasDocuments);
}

/** The documents that contain every word of `terms`, from `scope` or else the whole archive. */
async function findContaining(
  tx: Transaction,
  terms: Term[],
  filters: Filters,
  scope?: SegmentCandidates[]
): Promise<SegmentCandidates[]> {
  let groups = scope;
  for (const lookup of planLookups(terms)) {
    if (groups?.length === 0) break;
    const ranges = await scanWord(tx, lookup.word, {
      includeSuccessors: lookup.successorMask !== 0,
      segmentIds: groups?.map(({ segment }) => segment.id),
    });
    groups ??= await loadFiltered(tx, ranges.keys(), filters);
    groups = groups
      .map(group => applyLookup(group, lookup, ranges.get(group.segment.id) ?? []))
      .filter(hasDocuments);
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
  const groups = await findContaining(tx, query.required, filters);
  // Each call records the term's scores in `scoresByTerm`.
  for (const term of query.excluded) await findContaining(tx, [term], filters, groups);

  const excludedWords = query.excluded.filter(term => !isPhrase(term));
  const candidates: Candidate[] = [];
  for (const { documents, scoresByTerm } of groups) {
    const getScores = (term: Term): TextScores => scoresByTerm.get(term) ?? NO_SCORES;
    const required = query.required.map(getScores);
    const excluded = query.excluded.map(getScores);
    let remaining = documents;
    for (const scores of excludedWords.map(getScores)) {
      remaining = remaining.filter(document => !hasScore(document, scores));
    }
    for (const document of remaining) candidates.push({ document, required, excluded });
  }
  return candidates;
}
