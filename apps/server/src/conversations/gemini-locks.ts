import type { Transaction } from '../db/database';
import type { Copy } from './copy';
import { lockNames } from './lock-names';
import { isTimeGroup } from './time-groups';

const STRIPE_COUNT = 8;
const STRIPE_NAMES = Array.from({ length: STRIPE_COUNT }, (_, index) => `time groups ${index}`);

let stripeIndex = 0;

/**
 * A batch of linked chats and a batch of time groups may hold the same turn, so one must see the
 * other's commit. Batches of one kind run concurrently: linked batches share all the lock stripes,
 * and each time-group batch has one to itself. A mixed batch runs alone.
 */
export function lockGeminiBatch(tx: Transaction, copies: Copy[]): Promise<void> {
  if (!copies.some(isTimeGroup)) return lockNames(tx, STRIPE_NAMES, 'shared');
  if (!copies.every(isTimeGroup)) return lockNames(tx, STRIPE_NAMES);
  stripeIndex = (stripeIndex + 1) % STRIPE_COUNT;
  return lockNames(tx, STRIPE_NAMES.slice(stripeIndex, stripeIndex + 1));
}
