import { afterEach, describe, expect, it, vi } from 'vitest';
import { createThrowawayDatabase, databaseUrlOf } from '../database';

afterEach(() => vi.unstubAllEnvs());

describe('the development database', () => {
  it.each([
    ['', 'postgres:///other'],
    ['postgres://app:p%2Fw@localhost:5433/live', 'postgres://app:p%2Fw@localhost:5433/other'],
    ['postgresql://localhost?sslmode=disable', 'postgresql://localhost/other?sslmode=disable'],
    ['postgres://app@/live?host=/tmp', 'postgres://app@/other?host=%2Ftmp'],
  ])('lies beside the one at "%s"', (address, expected) => {
    vi.stubEnv('DATABASE_URL', address);
    expect(databaseUrlOf('other')).toBe(expected);
  });

  it.each([
    [
      { DATABASE_URL: '', PGHOST: import.meta.dirname },
      /services? (postgresql start|start postgresql)/,
    ],
    [{ DATABASE_URL: `postgres:///live?host=${import.meta.dirname}` }, /export DATABASE_URL=/],
    [{ DATABASE_URL: 'live' }, /export DATABASE_URL=/],
  ])('gives the line to run when PostgreSQL is out of reach (%#)', async (env, remedy) => {
    for (const [name, value] of Object.entries(env)) vi.stubEnv(name, value);
    await expect(createThrowawayDatabase()).rejects.toThrow(remedy);
  });
});
