import { expect, it } from 'vitest';
import { createLogger } from '../log';

it("logs an error's kind and place, and none of the text that it quotes", () => {
  const lines: string[] = [];
  const log = createLogger('info', { write: line => lines.push(line) });
  const cause = Object.assign(new TypeError('bad input "private\n    at private words"'), {
    code: '22P02',
    detail: 'Key (email)=(private@example.com)',
  });

  log.error({ err: new Error('private', { cause }) }, 'request failed');

  expect(lines.join()).not.toContain('private ');
  expect(lines.join()).not.toContain('private@');
  expect(JSON.parse(lines[0]!).err).toEqual({
    type: 'Error',
    stack: expect.arrayContaining([expect.stringContaining('log.test.ts')]),
    cause: { type: 'TypeError', code: '22P02', stack: expect.any(Array) },
  });
});
