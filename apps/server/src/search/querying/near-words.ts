import { leading } from '@aforesaid/text';
import type { Transaction } from '../../db/database';
import { getShard, getWordRange, SHARD_KEY_LENGTH } from '../format/dictionary';
import { PARTITIONS } from '../format/partitions';
import { editDistance } from './edit-distance';
import { BY_WORD_SQL } from './scan';

const MIN_LENGTH_FOR_TWO_EDITS = 7;
/** The letters of one alphabet share an aligned range of this many code points. */
const ALPHABET_RANGE = 128;

/** Listing the partitions lets the conditions on words bound the index scan. */
const ALL_PARTITIONS_SQL = `partition IN (${PARTITIONS.join()}) AND ${BY_WORD_SQL}`;

const SAME_PREFIX_SQL = `
  SELECT word FROM (
    SELECT unnest(words[width_bucket($2, words) + 1:width_bucket($3, words)]) AS word
    FROM search_blocks
    WHERE shard = $1 AND last_word > $2 AND first_word <= $3 AND ${ALL_PARTITIONS_SQL}
  ) AS entry
  WHERE word LIKE ANY ($4) AND abs(length(word) - length($5)) <= $6
  GROUP BY word ORDER BY count(*) DESC, word`;

const EXISTING_WORDS_SQL = `
  SELECT word FROM unnest($1::text[], $2::smallint[]) AS variant (word, word_shard)
  WHERE (
    SELECT true FROM search_blocks
    WHERE shard = word_shard AND last_word >= word AND first_word <= word AND ${ALL_PARTITIONS_SQL}
      AND words[width_bucket(word, words)] = word
    LIMIT 1
  )`;

/**
 * LIKE patterns for `maxDistance + 1` substrings of `word` after its shard key. They are one
 * character apart, so no edit changes two, and every near word contains at least one.
 */
function buildSubstringPatterns(word: string, maxDistance: number): string[] {
  const characters = [...word].slice(SHARD_KEY_LENGTH);
  const stride = (characters.length + 1) / (maxDistance + 1);
  return Array.from({ length: maxDistance + 1 }, (_, index) => {
    const substring = characters.slice(
      Math.round(index * stride),
      Math.round((index + 1) * stride) - 1
    );
    return `%${substring.join('')}%`;
  });
}

function listAlphabet(word: string): string[] {
  const start = Math.floor((word.codePointAt(0) ?? 0) / ALPHABET_RANGE) * ALPHABET_RANGE;
  return Array.from({ length: ALPHABET_RANGE }, (_, offset) =>
    String.fromCodePoint(start + offset)
  ).filter(letter => /[\p{Ll}\p{Lo}]/u.test(letter) && letter === letter.normalize('NFKD'));
}

/** Every string that one edit within the shard key turns `word` into. */
function listPrefixEdits(word: string): string[] {
  const characters = [...word];
  const alphabet = listAlphabet(word);
  const edits = characters
    .slice(0, SHARD_KEY_LENGTH)
    .flatMap((character, index) => [
      characters.toSpliced(index, 2, characters[index + 1] ?? '', character),
      characters.toSpliced(index, 1),
      ...alphabet.map(letter => characters.toSpliced(index, 1, letter)),
      ...alphabet.map(letter => characters.toSpliced(index, 0, letter)),
    ]);
  return [...new Set(edits.map(edit => edit.join('')))];
}

/** The archive's words that `typed` may be a typo of: the nearest first, then the most used. */
export async function findNearWords(tx: Transaction, typed: string): Promise<string[]> {
  const maxDistance = typed.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const queryNearWords = async (sql: string, values: unknown[]) =>
    (await tx.query<{ word: string }>(sql, values)).rows
      .map(({ word }) => ({ word, distance: editDistance(typed, word) }))
      .filter(({ distance }) => distance > 0 && distance <= maxDistance);

  const prefixRange = getWordRange({ text: leading(typed, SHARD_KEY_LENGTH), prefix: true });
  const nearWords = await queryNearWords(SAME_PREFIX_SQL, [
    ...prefixRange,
    buildSubstringPatterns(typed, maxDistance),
    typed,
    maxDistance,
  ]);
  // A typo in the shard key moves a word to any shard, which takes one lookup per variant.
  if (!nearWords.some(({ distance }) => distance === 1)) {
    const variants = listPrefixEdits(typed);
    nearWords.push(
      ...(await queryNearWords(EXISTING_WORDS_SQL, [variants, variants.map(getShard)]))
    );
  }
  return nearWords.sort((a, b) => a.distance - b.distance).map(({ word }) => word);
}
