import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import type { AppEnv } from './env';

/** One subscriber holds a whole IPv6 /64, so it counts as one client. */
function toNetwork(address: string): string {
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

/** Each proxy appends whom it heard from. Anything before our own proxies' entries is hearsay. */
function forwardedAddress(header: string | undefined, proxies: number): string | undefined {
  const entry = proxies > 0 ? header?.split(',').at(-proxies)?.trim() : undefined;
  return entry?.replace(/^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/, '$1$2');
}

/** Who is calling, as far as rate limits are concerned. */
export function clientNetwork(c: Context<AppEnv>): string {
  const address = [
    forwardedAddress(c.req.header('X-Forwarded-For'), c.var.services.config.trustedProxies),
    getConnInfo(c).remote.address,
  ].find(candidate => candidate && ipaddr.isValid(candidate));
  return address ? toNetwork(address) : 'unknown';
}
