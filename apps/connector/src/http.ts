import { ConnectorError, errorCode, Outage } from './errors';

const CERTIFICATE_FAULT = /CERT|SIGNATURE/;

/** Why a connection failed or broke off. `fetch` keeps that in the error's cause. */
export function connectionFault(origin: string, error: unknown): ConnectorError {
  const cause = error instanceof Error ? (error.cause ?? error) : error;
  const reason = errorCode(cause) || (cause instanceof Error ? cause.message : 'no reply');
  return CERTIFICATE_FAULT.test(reason)
    ? new ConnectorError(
        `The certificate of ${origin} isn't trusted (${reason}). ` +
          "If your own authority issued it, set NODE_EXTRA_CA_CERTS to that authority's file."
      )
    : new Outage(`Can't reach ${origin} (${reason}).`);
}

/** One request with a key. It follows no redirect, which could take the key or the chats elsewhere. */
export async function request(url: string, key: string, init: RequestInit = {}): Promise<Response> {
  const { origin } = new URL(url);
  const response = await fetch(url, {
    ...init,
    headers: { ...init.headers, Authorization: `Bearer ${key}` },
    redirect: 'manual',
  }).catch((error: unknown) => {
    throw connectionFault(origin, error);
  });

  const { status } = response;
  const isRedirect = status >= 300 && status < 400;
  if (!isRedirect && status < 500 && status !== 408) return response;
  await response.body?.cancel();
  if (!isRedirect) throw new Outage(`${origin} is in trouble (status ${status}).`);
  throw new ConnectorError(
    `${origin} redirects to ${response.headers.get('Location') ?? 'another address'}. ` +
      'Keys go only to the address you give, so give the final one.'
  );
}

/** The reply's JSON, or undefined if it holds something else. */
export async function readJson(response: Response): Promise<unknown> {
  try {
    return await response.json();
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw connectionFault(new URL(response.url).origin, error);
  }
}
