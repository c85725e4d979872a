import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ACCESS_TOKEN_SECONDS, readAccessToken, signAccessToken } from '../access-tokens';

const SECRET = 'a secret that is only ever used in tests';

describe('a token that was verified before', () => {
  let token: string;
  beforeEach(async () => {
    token = await signAccessToken(SECRET, 'user');
    await readAccessToken(SECRET, token);
  });
  afterEach(() => vi.useRealTimers());

  it('is accepted again', async () => {
    expect(await readAccessToken(SECRET, token)).toBe('user');
  });

  it('is rejected once it has expired', async () => {
    vi.setSystemTime(Date.now() + 1000 * ACCESS_TOKEN_SECONDS);
    expect(await readAccessToken(SECRET, token)).toBeUndefined();
  });

  it('is rejected under another secret', async () => {
    expect(await readAccessToken(`not ${SECRET}`, token)).toBeUndefined();
  });
});
