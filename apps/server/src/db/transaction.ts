import { promisify } from 'node:util';
import pg from 'pg';
import { timedOut, unauthorized, unavailable } from '../http/errors';

/** Queries are pipelined: those started together, as with `Promise.all`, share a round trip. */
export interface Transaction {
  query<Row extends pg.QueryResultRow = pg.QueryResultRow>(
    query: string | pg.QueryConfig<unknown[]> | pg.QueryArrayConfig<unknown[]>,
    values?: unknown[]
  ): Promise<pg.QueryResult<Row>>;
}

export type Work<T> = (tx: Transaction) => Promise<T>;

const ACCOUNT_GONE = 'AF401';
const STATEMENT_TIMEOUT = '57014';
/** Lost connections, deadlocks, a full disk, a shutdown: the same request may well work later. */
const PASSING_TROUBLE = /^(08|40|53|57)/;

function explain(error: unknown): unknown {
  if (!(error instanceof pg.DatabaseError)) return error;
  if (error.code === ACCOUNT_GONE) return unauthorized();
  if (error.code === STATEMENT_TIMEOUT) return timedOut();
  return PASSING_TROUBLE.test(error.code ?? '') ? unavailable(error) : error;
}

// A lost connection also rejects its queries. Without a listener it would end the process.
const ignoreError = (): void => {};

/** Replaces a stack that leads to the socket with the async stack of the awaiting code. */
function rethrowWithCallerStack(error: Error): never {
  Error.captureStackTrace(error);
  throw error;
}

/** Runs `work` with a handle that throws afterwards, when `client` may serve another user. */
async function runWork<T>(client: pg.PoolClient, work: Work<T>): Promise<T> {
  // pg's promise API retains every query's parameters and rows until a full garbage collection,
  // because V8 allocates its internal callback in the old generation. The callback API does not.
  const sendQuery = promisify(client.query.bind(client)) as Transaction['query'];
  let isFinished = false;
  try {
    return await work({
      query<Row extends pg.QueryResultRow>(...parameters: Parameters<Transaction['query']>) {
        if (isFinished) throw new Error('query() was called after the transaction ended.');
        return sendQuery<Row>(...parameters).catch(rethrowWithCallerStack);
      },
    });
  } finally {
    isFinished = true;
  }
}

async function commit<T>(client: pg.PoolClient, opening: string, work: Work<T>): Promise<T> {
  // The work's first query follows the opening down the wire without waiting for its reply. If the
  // opening fails, the transaction is aborted and PostgreSQL refuses whatever follows.
  const [opened, worked] = await Promise.allSettled([client.query(opening), runWork(client, work)]);
  if (opened.status === 'rejected') throw opened.reason;
  if (worked.status === 'rejected') throw worked.reason;

  const { command } = await client.query('COMMIT');
  if (command !== 'COMMIT') throw new Error('A failed query was ignored inside a transaction.');
  return worked.value;
}

/** Runs `opening`, which starts with BEGIN, and then the work, as one transaction. */
export async function runTransaction<T>(pool: pg.Pool, opening: string, work: Work<T>): Promise<T> {
  const client = await pool.connect().catch((error: unknown) => {
    throw unavailable(error);
  });
  client.on('error', ignoreError);
  let isBroken = false;
  try {
    return await commit(client, opening, work);
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw isBroken ? unavailable(error) : explain(error);
  } finally {
    client.release(isBroken);
    client.off('error', ignoreError);
  }
}

/** The row of a query that always returns one. */
export function onlyRow<Row extends pg.QueryResultRow>({ rows: [row] }: pg.QueryResult<Row>): Row {
  if (!row) throw new Error('The query returned no row.');
  return row;
}
