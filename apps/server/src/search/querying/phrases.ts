import type { Query, Term } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { toTsquery } from '../format/passages';
import { ordinalOf, type SlotScores } from '../format/postings';
import type { Candidate } from './candidates';
import { slotsOf } from './ranking';

export const isPhrase = (term: Term): boolean => term.length > 1;

interface Check {
  id: string;
  term: Term;
  slots: SlotScores;
}

const CHECK_SQL = `
  SELECT ARRAY(
    SELECT at FROM unnest(ordinals::integer[]) AS at
    WHERE (SELECT search_vector @@ phrase FROM messages
           WHERE conversation_id = conversation AND ordinal = at)
       OR (SELECT true FROM search_passages
           WHERE conversation_id = conversation AND ordinal = at AND search_vector @@ phrase LIMIT 1)
    LIMIT $4
  ) AS ordinals
  FROM unnest($1::uuid[], $2::tsquery[], $3::text[])
    WITH ORDINALITY AS wanted (conversation, phrase, ordinals, place)
  ORDER BY place`;

/** Clears the slots whose text holds a phrase's words but not the phrase, and those past `enough`. */
async function check(tx: Transaction, all: Check[], enough: number | null): Promise<void> {
  const checks = all.filter(({ term, slots }) => isPhrase(term) && slots.some(Boolean));
  if (checks.length === 0) return;
  const ordinalsOf = (slots: SlotScores): number[] =>
    slots.flatMap((score, slot) => (score > 0 ? ordinalOf(slot) : []));
  const { rows } = await tx.query<{ ordinals: number[] }>(CHECK_SQL, [
    checks.map(({ id }) => id),
    checks.map(({ term }) => toTsquery(term)),
    checks.map(({ slots }) => `{${ordinalsOf(slots).join()}}`),
    enough,
  ]);
  checks.forEach((checked, index) => {
    const found = new Set(rows[index]?.ordinals);
    checked.slots = checked.slots.map((score, slot) => (found.has(ordinalOf(slot)) ? score : 0));
  });
}

/** For each candidate, the slots that truly hold each required term, or null if it is no match. */
export async function confirm(
  tx: Transaction,
  candidates: Candidate[],
  query: Query
): Promise<(SlotScores[] | null)[]> {
  const checks = candidates.map(candidate => {
    const toCheck = (term: Term): Check => ({
      id: candidate.id,
      term,
      slots: slotsOf(candidate, term),
    });
    return { required: query.required.map(toCheck), excluded: query.excluded.map(toCheck) };
  });
  const isHeld = ({ slots }: Check): boolean => slots.some(Boolean);

  await check(
    tx,
    checks.flatMap(({ excluded }) => excluded),
    1
  );
  const allowed = checks.map(({ required, excluded }) => (excluded.some(isHeld) ? null : required));
  await check(
    tx,
    allowed.flatMap(required => required ?? []),
    null
  );
  return allowed.map(required =>
    required?.every(isHeld) ? required.map(({ slots }) => slots) : null
  );
}
