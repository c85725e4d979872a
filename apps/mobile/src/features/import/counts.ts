import type { ImportRecord } from '@aforesaid/contract';
import { formatCount } from '../../lib/format';

const OUTCOMES = ['new', 'updated', 'skipped', 'failed'] as const;

/** "41 new · 6 updated · 802 skipped · 0 failed", added up over the records. */
export function describeCounts(records: ImportRecord[]): string {
  return OUTCOMES.map(outcome => {
    const count = records.reduce((sum, record) => sum + record.counts[outcome], 0);
    return `${formatCount(count)} ${outcome}`;
  }).join(' · ');
}
