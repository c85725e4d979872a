/** Ends the run. The message says what to do about it. */
export class ConnectorError extends Error {
  /** Further lines to print under the message. */
  readonly details: string[];

  constructor(message: string, details: string[] = []) {
    super(message);
    this.details = details;
  }
}

/** A server is down or out of reach, so trying again later may work. */
export class Outage extends ConnectorError {}

/** Node's code for a failed system call, such as `ENOENT`; empty for other errors. */
export function errorCode(error: unknown): string {
  return error instanceof Error && 'code' in error && typeof error.code === 'string'
    ? error.code
    : '';
}

/** Undefined in place of the error for a file that isn't there. */
export async function unlessMissing<T>(reading: Promise<T>): Promise<T | undefined> {
  try {
    return await reading;
  } catch (error) {
    if (errorCode(error) === 'ENOENT') return undefined;
    throw error;
  }
}
