import type { Transaction } from '../db/database';
import type { Copy } from './copy';
import { isTimeGroup, promptSeconds } from './time-groups';

export async function storePromptTimes(
  tx: Transaction,
  conversations: (Copy & { id: string })[]
): Promise<void> {
  const times = conversations.flatMap(conversation =>
    promptSeconds(conversation).map(second => ({ conversation, second }))
  );
  await Promise.all([
    tx.query('DELETE FROM gemini_prompt_times WHERE conversation_id = ANY ($1)', [
      conversations.map(({ id }) => id),
    ]),
    tx.query(
      `INSERT INTO gemini_prompt_times (user_id, conversation_id, epoch_second, is_time_group)
       SELECT (SELECT current_subject()), * FROM unnest($1::uuid[], $2::bigint[], $3::boolean[])`,
      [
        times.map(({ conversation }) => conversation.id),
        times.map(({ second }) => second),
        times.map(({ conversation }) => isTimeGroup(conversation)),
      ]
    ),
  ]);
}

/** The time groups that may share turns with linked `copies`, and the other way round. */
export async function findOverlapping(tx: Transaction, copies: Copy[]): Promise<string[]> {
  const find = async (wantsGroups: boolean): Promise<string[]> => {
    const seconds = copies.filter(copy => isTimeGroup(copy) !== wantsGroups).flatMap(promptSeconds);
    const { rows } = await tx.query<{ id: string }>(
      `SELECT DISTINCT conversation_id AS id FROM gemini_prompt_times
       WHERE epoch_second = ANY ($1) AND is_time_group = $2`,
      [seconds, wantsGroups]
    );
    return rows.map(({ id }) => id);
  };
  return (await Promise.all([find(true), find(false)])).flat();
}
