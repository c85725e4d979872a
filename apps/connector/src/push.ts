import {
  pushResultSchema,
  type ConversationInput,
  type PushRequest,
  type StoreOutcome,
} from '@aforesaid/contract';
import { z } from 'zod';
import { ConnectorError } from './errors';
import { readJson, request } from './http';

const TIMEOUT_MS = 180_000;
const RATE_WINDOW_SECONDS = 60;

const refusalSchema = z.object({ error: z.object({ message: z.string() }) });

export interface Archive {
  server: string;
  key: string;
  waitForRateLimit(seconds: number): Promise<void>;
}

export type Delivery = { conversation: ConversationInput } & (
  { status: Exclude<StoreOutcome, 'failed'> } | { status: 'failed'; reason: string }
);

async function post(archive: Archive, body: PushRequest): Promise<Response> {
  for (;;) {
    const response = await request(`${archive.server}/push`, archive.key, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.status !== 429) return response;
    await response.body?.cancel();
    const asked = Number.parseInt(response.headers.get('Retry-After') ?? '', 10);
    await archive.waitForRateLimit(Number.isNaN(asked) ? RATE_WINDOW_SECONDS : Math.max(asked, 1));
  }
}

/** Sends one batch, and says what became of each conversation in it. */
export async function push(
  archive: Archive,
  conversations: ConversationInput[]
): Promise<Delivery[]> {
  const response = await post(archive, { conversations });
  const reply = await readJson(response);
  const { status } = response;
  if (status === 401) {
    throw new ConnectorError(
      'The archive refused AFORESAID_KEY: it is unknown or revoked. Make a new key under Local sources.'
    );
  }

  if (status === 413 || status === 422) {
    // A proxy can allow less than the archive does. Halving finds what fits, and what never will.
    const [only] = conversations;
    if (only && conversations.length === 1) {
      const reason = refusalSchema.safeParse(reply).data?.error.message;
      return [
        {
          conversation: only,
          status: 'failed',
          reason: reason ?? 'It is too large for the server.',
        },
      ];
    }
    const middle = Math.ceil(conversations.length / 2);
    const firstHalf = await push(archive, conversations.slice(0, middle));
    return [...firstHalf, ...(await push(archive, conversations.slice(middle)))];
  }

  const results = pushResultSchema.safeParse(reply).data?.results ?? [];
  return conversations.map((conversation, index) => {
    const result = results[index];
    if (result?.status === 'failed')
      return { conversation, status: 'failed', reason: "The archive couldn't store it." };
    if (result) return { conversation, status: result.status };
    throw new ConnectorError(
      `${archive.server} doesn't answer as an Aforesaid archive (status ${status}). Check --server.`
    );
  });
}
