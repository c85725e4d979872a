import { DamagedExport, splitJson, type JsonElement } from '@aforesaid/importers';
import { z } from 'zod';
import { ConnectorError, Outage } from '../errors';
import { connectionFault, readJson, request } from '../http';

export interface WebUi {
  url: string;
  key: string;
}

/** Earlier versions can't be made to list pinned chats, nor those in folders. */
const FIRST_FULL_LISTS = '0.6.34';

const refusalSchema = z.object({ detail: z.string() });
const versionSchema = z.object({ version: z.string() });

export const chatRowSchema = z.object({
  id: z.string(),
  title: z.string().nullish(),
  updated_at: z.number().nullish(),
});
export type ChatRow = z.infer<typeof chatRowSchema>;

const get = ({ url, key }: WebUi, path: string): Promise<Response> =>
  request(`${url}/api${path}`, key);
const detailOf = (reply: unknown): string => refusalSchema.safeParse(reply).data?.detail ?? '';

function refusal({ url }: WebUi, status: number, reply: unknown): ConnectorError {
  const detail = detailOf(reply);
  if (status === 429) return new Outage('Open WebUI asks for fewer requests.');
  if (status === 401) {
    return new ConnectorError(
      `Open WebUI refused OPEN_WEBUI_KEY (“${detail}”). Copy the key from its Settings > Account.`
    );
  }
  if (status === 403) {
    const remedy = detail.startsWith('Use of API key is not enabled')
      ? 'turn API keys on, and allow them for your group'
      : 'allow API keys to use /api/v1/chats';
    return new ConnectorError(
      `Open WebUI refused the request (“${detail}”). Its admin must ${remedy}.`
    );
  }
  return new ConnectorError(
    `${url} doesn't answer as Open WebUI (status ${status}${detail && `, “${detail}”`}). Check --url.`
  );
}

/** All of the user's chats, pinned, in folders and archived too: a list up to 0.9.2, then JSON Lines. */
export async function* allChats(webUi: WebUi): AsyncGenerator<JsonElement> {
  const response = await get(webUi, '/v1/chats/all');
  // An unknown path is answered with the web app's page, and status 200.
  if (!response.ok || !response.headers.get('Content-Type')?.includes('json')) {
    throw refusal(webUi, response.status, await readJson(response));
  }
  try {
    if (response.body) yield* splitJson(response.body.pipeThrough(new TextDecoderStream()));
  } catch (error) {
    if (error instanceof DamagedExport) throw new Outage("Open WebUI's reply was cut short.");
    throw connectionFault(webUi.url, error);
  }
}

/** Null if it has been deleted, which is answered with 401, as a bad key is. */
export async function oneChat(webUi: WebUi, id: string): Promise<unknown> {
  const response = await get(webUi, `/v1/chats/${encodeURIComponent(id)}`);
  const reply = await readJson(response);
  if (response.ok) return reply;
  if (response.status === 404 || detailOf(reply).startsWith('We could not find')) return null;
  throw refusal(webUi, response.status, reply);
}

async function getRows(webUi: WebUi, path: string): Promise<ChatRow[] | undefined> {
  return chatRowSchema.array().safeParse(await readJson(await get(webUi, path))).data;
}

/** A short row for each of the user's chats, or undefined if this server can't list them all. */
export async function listChats(webUi: WebUi): Promise<ChatRow[] | undefined> {
  const about = versionSchema.safeParse(await readJson(await get(webUi, '/version'))).data;
  if (about && about.version.localeCompare(FIRST_FULL_LISTS, 'en', { numeric: true }) < 0)
    return undefined;

  const current = await getRows(webUi, '/v1/chats/list?include_pinned=true&include_folders=true');
  const archived = new Map<string, ChatRow>();
  for (let page = 1; current; page++) {
    const rows = await getRows(webUi, `/v1/chats/archived?page=${page}`);
    if (!rows) break;
    if (rows.every(({ id }) => archived.has(id))) return [...current, ...archived.values()];
    for (const row of rows) archived.set(row.id, row);
  }
  return undefined;
}
