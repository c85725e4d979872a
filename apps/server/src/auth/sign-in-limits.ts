import type { Transaction } from '../db/database';
import { countUse, refundUse, type RateRule } from '../db/rate-counts';

/** Keyed hashes of the address that is signing in, and of the network it comes from. */
export interface Visitor {
  address: string;
  client: string;
}

type Step = 'request' | 'guess';

const HOUR = 60 * 60;
const codes = { refusal: 'Too many codes were requested.', windowSeconds: HOUR / 4 };
const guesses = { refusal: 'Too many wrong codes were entered.', windowSeconds: HOUR };

const RULES: Record<Step, (RateRule & { per: keyof Visitor })[]> = {
  request: [
    { ...codes, name: 'codes', per: 'client', limit: 30 },
    { ...codes, name: 'codes', per: 'address', limit: 5 },
  ],
  guess: [
    { ...guesses, name: 'guesses', per: 'client', limit: 50 },
    { ...guesses, name: 'guesses', per: 'address', limit: 10 },
    { ...guesses, name: 'daily-guesses', per: 'address', limit: 25, windowSeconds: 24 * HOUR },
  ],
};

/** Throws 429 if the address or the client has had its share. */
export async function countStep(tx: Transaction, step: Step, visitor: Visitor): Promise<void> {
  for (const rule of RULES[step]) await countUse(tx, rule, visitor[rule.per]);
}

export async function refundStep(tx: Transaction, step: Step, visitor: Visitor): Promise<void> {
  await Promise.all(RULES[step].map(rule => refundUse(tx, rule, visitor[rule.per])));
}
