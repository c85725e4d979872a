import { ApiError, UnreachableError } from '@aforesaid/contract';
import { z } from 'zod';
import { parseJson } from '../parse-json';

export interface Call<T> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  /** In place of `body`, if that is already serialized. */
  bodyJson?: string;
  reply: z.ZodType<T>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export const noReply: z.ZodType<void> = z.unknown().transform(() => undefined);

const DEFAULT_TIMEOUT_MS = 20_000;
/** A poor mobile uplink. Bodies get this much time on top of the call's own. */
const UPLOAD_CHARACTERS_PER_MS = 20;

const refusalSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() }),
});

/** Makes one request. Rejects with `ApiError` if our server refused, else `UnreachableError`. */
export async function send<T>(server: string, call: Call<T>, accessToken?: string): Promise<T> {
  const { status, text } = await exchange(server, call, accessToken);
  if (status < 200 || status >= 300) throw toError(status, text);

  const json = parseJson(text, z.unknown());
  // A captive portal answers every request with its own page.
  if (json === null && status !== 204) throw new UnreachableError();

  const reply = call.reply.safeParse(json);
  if (reply.success) return reply.data;
  throw new ApiError(
    status,
    'unexpected_reply',
    "The server's reply wasn't understood. The app or the server may need an update."
  );
}

function toError(status: number, text: string): Error {
  const refusal = parseJson(text, refusalSchema)?.error;
  // A server without its database is as good as down.
  if (refusal && refusal.code !== 'unavailable') {
    return new ApiError(status, refusal.code, refusal.message, refusal.details);
  }
  if (status === 413) {
    return new ApiError(
      status,
      'too_large',
      'A proxy before the server refused this as too large.'
    );
  }
  return new UnreachableError();
}

async function exchange(
  server: string,
  { method, path, body, bodyJson, signal, timeoutMs = DEFAULT_TIMEOUT_MS }: Call<unknown>,
  accessToken: string | undefined
): Promise<{ status: number; text: string }> {
  const json = body === undefined ? bodyJson : JSON.stringify(body);
  const headers: Record<string, string> = { Accept: 'application/json' };
  if (json) headers['Content-Type'] = 'application/json';
  if (accessToken) headers.Authorization = `Bearer ${accessToken}`;

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs + (json?.length ?? 0) / UPLOAD_CHARACTERS_PER_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  try {
    const init = { method, headers, body: json, signal: controller.signal };
    const response = await fetch(server + path, init);
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    throw signal?.aborted ? cause : new UnreachableError({ cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
