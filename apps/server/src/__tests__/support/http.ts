import type { User } from '@aforesaid/contract';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else text. */
  body: ReturnType<typeof JSON.parse>;
}

/** A string body is sent as it is, anything else as JSON. */
export type Requester = (
  method: string,
  path: string,
  body?: unknown,
  headers?: Record<string, string>
) => Promise<Reply>;

export interface TestUser {
  user: User;
  accessToken: string;
  refreshToken: string;
  request: Requester;
}

export function requester(url: string, token?: string): Requester {
  return async (method, path, body, headers) => {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  };
}

/** Signs in by the real routes. */
export async function signInThrough(
  url: string,
  email: string,
  nextCode: (email: string) => Promise<string>
): Promise<TestUser> {
  async function post(path: string, body: object) {
    const reply = await requester(url)('POST', path, body);
    if (reply.status >= 400) throw new Error(`${path}: ${reply.body.error.message}`);
    return reply.body;
  }
  await post('/auth/code', { email });
  const tokens = await post('/auth/verify', { email, code: await nextCode(email) });
  return { ...tokens, request: requester(url, tokens.accessToken) };
}
