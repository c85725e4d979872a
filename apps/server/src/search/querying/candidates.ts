import type { Query, Term } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { PARTITIONS } from '../format/partitions';
import type { TextScores } from '../format/postings';
import { loadSegments, SEGMENT_ID_SQL, type SegmentDocument } from '../storage/segment-cache';
import { filterDocuments, type Filters } from './filters';
import {
  applyLookup,
  hasDocuments,
  listLookups,
  sortByRarity,
  type Lookup,
  type SegmentCandidates,
} from './lookups';
import { scanWord } from './scan';

/** A conversation that contains every required word. Its phrases are not yet verified. */
export interface Candidate {
  document: SegmentDocument;
  /** For each term of the query, the texts that contain all its words. Shared by a segment. */
  required: TextScores[];
  excluded: TextScores[];
  /** The sum of its scores for each required term alone. */
  scoreApart: number;
}

interface Selection {
  filters: Filters;
  partition: number;
}

const NO_SCORES: TextScores = new Uint16Array(0);

export const isPhrase = (term: Term): boolean => term.length > 1;

export function hasScore({ textStart, textEnd }: SegmentDocument, scores: TextScores): boolean {
  for (let index = textStart; index < Math.min(textEnd, scores.length); index++) {
    if (scores[index] !== 0) return true;
  }
  return false;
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

/** The documents that match every one of `lookups`, from `scope` or else the whole partition. */
async function findContaining(
  tx: Transaction,
  lookups: Lookup[],
  { filters, partition }: Selection,
  scope?: SegmentCandidates[]
): Promise<SegmentCandidates[]> {
  let groups = scope;
  for (const lookup of sortByRarity(lookups)) {
    if (groups?.length === 0) break;
    const ranges = await scanWord(tx, lookup.word, {
      includeSuccessors: lookup.successorMask !== 0,
      partition,
      segmentIds: groups?.map(({ segment }) => segment.id),
    });
    groups = applyLookup(
      groups ?? (await loadFiltered(tx, ranges.keys(), filters)),
      lookup,
      ranges
    );
  }
  if (groups) return groups;

  const { rows } = await tx.query<{ id: string }>(
    `SELECT ${SEGMENT_ID_SQL} FROM search_segments WHERE partition = $1`,
    [partition]
  );
  return loadFiltered(
    tx,
    rows.map(({ id }) => id),
    filters
  );
}

async function findInPartition(
  tx: Transaction,
  query: Query,
  selection: Selection
): Promise<Candidate[]> {
  const groups = await findContaining(tx, query.required.flatMap(listLookups), selection);
  const firstExcludedIndex = query.required.length;
  for (const [index, term] of query.excluded.entries()) {
    // Each call records the term's scores in `scoresByTerm`.
    await findContaining(tx, listLookups(term, firstExcludedIndex + index), selection, groups);
  }

  const isExcludedWord = query.excluded.map(term => !isPhrase(term));
  const candidates: Candidate[] = [];
  for (const { documents, scoresByTerm } of groups) {
    const getScores = (termIndex: number): TextScores =>
      scoresByTerm[termIndex]?.byText ?? NO_SCORES;
    const required = query.required.map((_, index) => getScores(index));
    const excluded = query.excluded.map((_, index) => getScores(firstExcludedIndex + index));
    let remaining = documents;
    for (const scores of excluded.filter((_, index) => isExcludedWord[index])) {
      remaining = remaining.filter(document => !hasScore(document, scores));
    }
    for (const document of remaining) {
      let scoreApart = 0;
      for (let termIndex = 0; termIndex < required.length; termIndex++) {
        scoreApart += scoresByTerm[termIndex]?.byDocument[document.index] ?? 0;
      }
      candidates.push({ document, required, excluded, scoreApart });
    }
  }
  return candidates;
}

/** Every match, and some conversations that only verifying their phrases can rule out. */
export async function findCandidates(
  tx: Transaction,
  query: Query,
  filters: Filters
): Promise<Candidate[]> {
  if (query.required.length + query.excluded.length === 0) return [];
  const byPartition = await Promise.all(
    PARTITIONS.map(partition => findInPartition(tx, query, { filters, partition }))
  );
  // Array.prototype.flat takes milliseconds for this many elements.
  return byPartition.reduce((all, candidates) => all.concat(candidates));
}
