import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { exceededJsonLimit, JSON_LIMITS } from '../json-shape';

const nested = (depth: number, inside = '') => '['.repeat(depth) + inside + ']'.repeat(depth);

describe('exceededJsonLimit', () => {
  it('measures depth exactly, whatever the strings hold', () => {
    const tricky = fc.string({ unit: fc.constantFrom(...'"\\[]{},a') });
    fc.assert(
      fc.property(tricky, text => {
        const quoted = JSON.stringify(text);
        expect(exceededJsonLimit(nested(JSON_LIMITS.depth, quoted))).toBeNull();
        expect(exceededJsonLimit(nested(JSON_LIMITS.depth, `${quoted},{}`))).toBe('depth');
      }),
      { seed: 1 }
    );
  });

  it('counts values', () => {
    expect(exceededJsonLimit(JSON.stringify(Array(JSON_LIMITS.values).fill(0)))).toBeNull();
    expect(exceededJsonLimit(JSON.stringify(Array(JSON_LIMITS.values + 1).fill(0)))).toBe('values');
  });

  it('leaves an unfinished string to the parser', () => {
    expect(exceededJsonLimit(`["${nested(100)}`)).toBeNull();
  });
});
