import { hashTexts } from '@aforesaid/contract';
import { oneLine, type Pace } from '../../core';
import type { ActivityRecord } from './activity-record';

/** Uses only the title's first line, because in HTML a Canvas document is part of the title. */
function getRecordKey({ second, chatIds, title }: ActivityRecord): string {
  const [firstLine = ''] = title.trim().split('\n', 1);
  return `${second} ${chatIds.join()} ${hashTexts([oneLine(firstLine)])}`;
}

/**
 * Merges the activity files of one zip, such as several Takeouts or the JSON and HTML of one.
 * A record that occurs in several files is kept once, preferring a copy that has an answer.
 */
export async function mergeLogs(logs: ActivityRecord[][], pace: Pace): Promise<ActivityRecord[]> {
  if (logs.length <= 1) return logs[0] ?? [];
  const mergedRecords = new Map<string, ActivityRecord>();
  for (const log of logs) {
    // Records with equal keys within one file are distinct, so they are numbered.
    const occurrenceCounts = new Map<string, number>();
    for (const record of log) {
      await pace();
      const key = getRecordKey(record);
      const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
      occurrenceCounts.set(key, occurrence);
      const uniqueKey = `${key} ${occurrence}`;
      if (!mergedRecords.get(uniqueKey)?.answer) mergedRecords.set(uniqueKey, record);
    }
  }
  return [...mergedRecords.values()];
}
