import { randomInt } from 'node:crypto';

/**
 * Every segment belongs to one partition. A search queries the partitions concurrently, so that
 * PostgreSQL scans one while Node scores another. Stored rows depend on these values.
 */
export const PARTITIONS = [0, 1, 2];

export function choosePartition(): number {
  return randomInt(PARTITIONS.length);
}
