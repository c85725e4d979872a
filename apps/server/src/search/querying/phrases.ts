import type { Query, Term } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { TITLE_ORDINAL, toTsquery } from '../format/passages';
import type { TextScores } from '../format/postings';
import { hasScore, isPhrase, type Candidate } from './candidates';

interface TextReference {
  conversationId: string;
  ordinal: number;
  scores: TextScores;
  textIndex: number;
}

const FIND_MISMATCHES = {
  name: 'search-phrase-mismatches',
  text: `
    SELECT position - 1 AS index
    FROM unnest($1::uuid[], $2::integer[]) WITH ORDINALITY AS target (id, ordinal, position)
    WHERE coalesce(
      (SELECT true FROM messages
       WHERE conversation_id = target.id AND ordinal = target.ordinal AND search_vector @@ $3::tsquery),
      (SELECT true FROM search_passages
       WHERE conversation_id = target.id AND ordinal = target.ordinal AND search_vector @@ $3 LIMIT 1)
    ) IS NULL`,
};

function listScoredTexts(
  candidates: Candidate[],
  kind: keyof Query,
  termIndex: number
): TextReference[] {
  const texts: TextReference[] = [];
  for (const candidate of candidates) {
    const { id: conversationId, textStart, textEnd } = candidate.document;
    const scores = candidate[kind][termIndex];
    for (let textIndex = textStart; textIndex < textEnd; textIndex++) {
      const ordinal = TITLE_ORDINAL + textIndex - textStart;
      if (scores?.[textIndex]) texts.push({ conversationId, ordinal, scores, textIndex });
    }
  }
  return texts;
}

/** Zeroes the score of each text that contains the words of `phrase` but not in sequence. */
async function clearMismatches(
  tx: Transaction,
  phrase: Term,
  texts: TextReference[]
): Promise<void> {
  if (texts.length === 0) return;
  const { rows } = await tx.query<{ index: number }>({
    ...FIND_MISMATCHES,
    values: [
      texts.map(text => text.conversationId),
      texts.map(text => text.ordinal),
      toTsquery(phrase),
    ],
  });
  for (const { index } of rows) {
    const text = texts[index];
    if (text) text.scores[text.textIndex] = 0;
  }
}

/** Makes the candidates' phrase scores exact, and returns the candidates that still match. */
export async function verifyPhrases(
  tx: Transaction,
  candidates: Candidate[],
  query: Query
): Promise<Set<Candidate>> {
  let remaining = candidates;
  for (const kind of ['required', 'excluded'] as const) {
    for (const [termIndex, term] of query[kind].entries()) {
      if (!isPhrase(term)) continue;
      await clearMismatches(tx, term, listScoredTexts(remaining, kind, termIndex));
      remaining = remaining.filter(candidate => {
        const scores = candidate[kind][termIndex];
        const hasPhrase = scores !== undefined && hasScore(candidate.document, scores);
        return kind === 'required' ? hasPhrase : !hasPhrase;
      });
    }
  }
  return new Set(remaining);
}
