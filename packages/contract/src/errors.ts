/** The body of every refusal. */
export interface ErrorBody {
  error: { code: string; message: string; details?: unknown };
}

/** The server answered, and refused. `message` is fit to show to the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly details: unknown;

  constructor(status: number, code: string, message: string, details?: unknown) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** No answer came: the device is offline or the server is down. The request may have arrived. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';

  constructor(options?: ErrorOptions) {
    super("Can't reach the server.", options);
  }
}
