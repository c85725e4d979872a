import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

const MAX_CAUSES = 3;

/** Leaves out the message: PostgreSQL, SMTP and JSON errors quote the text that caused them. */
function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, responseCode } = error as Error & Record<string, unknown>;
  const lines = error.stack?.split('\n').slice(error.message.split('\n').length) ?? [];
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    stack: lines.filter(line => line.startsWith('    at ')).map(line => line.trim()),
    cause: error.cause && depth < MAX_CAUSES ? describeError(error.cause, depth + 1) : undefined,
  };
}

/** JSON lines, on standard output by default. Log an error as `log.error({ err }, 'what')`. */
export function createLogger(level = 'info', destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: error => describeError(error) },
    },
    destination
  );
}
