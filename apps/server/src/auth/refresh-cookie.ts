import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import type { CookieOptions } from 'hono/utils/cookie';
import type { AppEnv } from '../http/env';
import { SESSION_SECONDS } from './sessions';

const NAME = 'aforesaid_refresh';

function cookieOptions(c: Context<AppEnv>): CookieOptions {
  // The __Host- prefix makes it Secure, and stops a neighbouring subdomain from planting its own.
  const prefix = c.var.services.config.publicUrl.startsWith('https:') ? 'host' : undefined;
  return { httpOnly: true, sameSite: 'Strict', path: '/', prefix };
}

export function readRefreshCookie(c: Context<AppEnv>): string {
  // SameSite lets neighbouring subdomains and ports through, so the origin is checked as well.
  const isForeign = (c.req.header('Sec-Fetch-Site') ?? 'same-origin') !== 'same-origin';
  return isForeign ? '' : (getCookie(c, NAME, cookieOptions(c).prefix) ?? '');
}

export function writeRefreshCookie(c: Context<AppEnv>, refreshToken: string): void {
  setCookie(c, NAME, refreshToken, { ...cookieOptions(c), maxAge: SESSION_SECONDS });
}

export function clearRefreshCookie(c: Context<AppEnv>): void {
  if (readRefreshCookie(c)) deleteCookie(c, NAME, cookieOptions(c));
}
