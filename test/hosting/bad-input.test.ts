import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  startTestServer,
  type TestServer,
} from '../../apps/server/src/__tests__/support/test-server';
import { bodyOf, fillArchive, type Owner } from './support/owner';
import { sampleRequests, target, type SampleRequest } from './support/routes';

const AWKWARD_TEXTS = [
  ...['', 'a\0b', '\ud800', "'; --\\", '%zz&|!:*()', '__proto__', '😀'.repeat(300)],
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '0000-01-01', '9999-12-31'],
];
const AWKWARD_VALUES = [...AWKWARD_TEXTS, undefined, null, true, -1, 1e308, [[]], { toString: 1 }];
const BROKEN_JSON = ['', '{', '{"a":1}}', 'NaN', '\0', '['.repeat(8000) + ']'.repeat(8000)];

let server: TestServer;
let paths: Record<
  string,
  Record<
    string,
    {
      parameters?: { name: string; in: string }[];
      'x-limits': { bodyBytes: number; timeoutMs: number };
    }
  >
>;

beforeAll(async () => {
  server = await startTestServer();
  ({ paths } = await bodyOf(server.request('GET', '/openapi.json')));
});
afterAll(() => server.close());

const newOwner = async () => fillArchive(server.url, await server.signIn(), 'quokka');

function operationOf({ route }: SampleRequest) {
  const [method, path] = route.split(' ');
  return paths[path!.replace(':id', '{id}')]?.[method!.toLowerCase()];
}

function send(owner: Owner, sample: SampleRequest, body: unknown, headers = {}) {
  const token = sample.caller === 'key' ? owner.key : owner.accessToken;
  return server.requestWith(token)(...target(sample), body, headers);
}

/** Copies of `value`, with each of its parts in turn replaced by each of `replacements()`. */
function* variants(value: unknown, replacements: () => unknown[]): Generator<unknown> {
  yield* replacements();
  if (typeof value !== 'object' || value === null) return;
  for (const [key, part] of Object.entries(value)) {
    for (const variant of variants(part, replacements)) {
      yield Object.assign(structuredClone(value), { [key]: variant });
    }
  }
}

function* damage(sample: SampleRequest): Generator<[SampleRequest, unknown]> {
  let seed = 0;
  const random = <T>(values: fc.Arbitrary<T>) => fc.sample(values, { seed: ++seed, numRuns: 3 });
  const texts = () => [...AWKWARD_TEXTS, ...random(fc.string({ unit: 'binary' }))];
  const values = () => [...AWKWARD_VALUES, ...random(fc.jsonValue({ stringUnit: 'binary' }))];

  for (const parameter of operationOf(sample)?.parameters ?? []) {
    for (const text of texts()) {
      const id = encodeURIComponent(text.toWellFormed()).replace('%25', '%');
      const change =
        parameter.in === 'path' ? { id } : { query: { ...sample.query, [parameter.name]: text } };
      yield [{ ...sample, ...change }, sample.body];
    }
  }
  if (!sample.body) return;
  for (const text of BROKEN_JSON) yield [sample, text];
  for (const variant of variants(sample.body, values)) {
    // A repeated id would be answered from what is stored, without a look at the rest.
    yield [sample, JSON.stringify(variant)?.replaceAll('"first"', `"${randomUUID()}"`)];
  }
}

describe('every route', () => {
  it('answers damaged input with a result or a clear refusal', async () => {
    const owner = await newOwner();
    const faults = [];
    for (const [sample, body] of sampleRequests(owner).flatMap(sample => [...damage(sample)])) {
      let reply = await send(owner, sample, body);
      if (reply.status === 429) {
        await server.sql('DELETE FROM rate_counts');
        reply = await send(owner, sample, body);
      }
      const isClear = reply.status < 400 || (reply.status < 500 && reply.body.error?.message);
      if (!isClear) faults.push([reply.status, ...target(sample), body]);
    }
    expect(faults).toEqual([]);
  });

  it('of the API is described, with its limits', async () => {
    const withoutLimits = sampleRequests(await newOwner()).filter(sample => {
      const { bodyBytes, timeoutMs } = operationOf(sample)?.['x-limits'] ?? {};
      return !bodyBytes || !timeoutMs;
    });
    expect(withoutLimits.map(sample => sample.route)).toEqual(['GET /', 'GET /app']);
  });

  it('refuses a body past its limit', async () => {
    const owner = await newOwner();
    for (const sample of sampleRequests(owner).filter(({ route }) => !route.startsWith('GET'))) {
      const reply = await send(
        owner,
        sample,
        ' '.repeat(operationOf(sample)!['x-limits'].bodyBytes + 1)
      );
      expect(reply, sample.route).toMatchObject({
        status: 413,
        body: { error: { code: 'too_large' } },
      });
    }
  });

  it('names the missing header when JSON is sent as a form, as curl does by default', async () => {
    const owner = await newOwner();
    const asForm = { 'Content-Type': 'application/x-www-form-urlencoded' };
    for (const sample of sampleRequests(owner).filter(({ body }) => body)) {
      const { body } = await send(owner, sample, sample.body, asForm);
      expect(body.error.message, sample.route).toContain('Content-Type: application/json');
    }
  });

  it('reads JSON that was saved with a byte-order mark', async () => {
    const owner = await newOwner();
    for (const sample of sampleRequests(owner).filter(
      ({ body, caller }) => body && caller !== 'anyone'
    )) {
      const { status } = await send(owner, sample, `\ufeff${JSON.stringify(sample.body)}`);
      expect(status, sample.route).toBeLessThan(300);
    }
  });
});
