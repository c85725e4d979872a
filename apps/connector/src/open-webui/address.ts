import { isLoopbackHost } from '@aforesaid/contract';
import { InvalidArgumentError } from 'commander';

/** People paste the address of the chat they have open, or of the API. */
const PAGE_PATH = /(\/(c\/[^/]+|auth|api(\/v1(\/.*)?)?))?\/*$/;

/** Open WebUI's base address. Plain http is common at home, but off this machine it must be asked for. */
export function parseWebUiAddress(typed: string): string {
  const hasScheme = typed.includes('://');
  const text = hasScheme ? typed.trim() : `http://${typed.trim()}`;
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) {
    throw new InvalidArgumentError('Enter an address like http://localhost:3000.');
  }
  if (!hasScheme && !isLoopbackHost(url.hostname)) {
    throw new InvalidArgumentError('Start the address with https:// or http://.');
  }
  return url.origin + url.pathname.replace(PAGE_PATH, '');
}
