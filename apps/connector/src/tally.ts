import type { StoreOutcome } from '@aforesaid/contract';
import { counted } from './terminal';

type Status = Exclude<StoreOutcome, 'failed'> | 'unchanged' | 'to-send';

/** What became of each chat. A chat that is met again after an outage still counts once. */
export class Tally {
  /** One line for each chat that wasn't sent. */
  problems: string[] = [];
  private readonly statuses = new Map<string, Status>();
  private readonly counts = { new: 0, updated: 0, skipped: 0, unchanged: 0, 'to-send': 0 };

  get changed(): number {
    return this.statuses.size - this.counts.unchanged;
  }

  note(externalId: string, status: Status): void {
    const earlier = this.statuses.get(externalId);
    if (earlier && status === 'unchanged') return;
    if (earlier) this.counts[earlier]--;
    this.statuses.set(externalId, status);
    this.counts[status]++;
  }

  fail(title: string, reason: string): void {
    this.problems.push(`Not sent: “${title}”. ${reason}`);
  }

  summary(isDryRun: boolean): string {
    const part = (count: number, label: string): string[] =>
      count > 0 ? [`${count.toLocaleString('en-US')} ${label}`] : [];
    const kinds = [
      ...part(this.counts.new, 'new'),
      ...part(this.counts.updated, 'updated'),
      ...part(this.counts.skipped, 'already there'),
    ].join(', ');
    const sentences = [
      `${isDryRun ? 'Would send' : 'Sent'} ${counted(this.changed, 'chat')}${kinds && `: ${kinds}`}`,
      ...part(this.counts.unchanged, 'unchanged'),
      ...part(this.problems.length, 'not sent'),
    ];
    return `${sentences.join('. ')}.`;
  }
}
