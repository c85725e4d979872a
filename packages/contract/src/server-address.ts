import { z } from 'zod';

// React Native's URL class accepts any text, so addresses are taken apart by pattern.
const ADDRESS = /^(https?):\/\/([\p{L}\p{N}._-]+|\[[\da-f:]+\])(:\d{1,5})?$/u;
const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\]|::1)$/i;

export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST.test(host);
}

/** People leave out the scheme, and paste the address of whichever page they have open. */
function tidyAddress(typed: string): string {
  const address = typed.trim().toLowerCase();
  const withScheme = address.includes('://') ? address : `https://${address}`;
  return withScheme.replace(/^(\w+:\/\/[^/?#]+)\/(app([/?#].*)?)?$/, '$1');
}

function isEncryptedOrLocal(address: string): boolean {
  const [, scheme, host = ''] = ADDRESS.exec(address) ?? [];
  return scheme === 'https' || isLoopbackHost(host);
}

/** An archive's origin, with no trailing slash: https, or http on loopback. */
export const serverAddressSchema = z
  .string()
  .overwrite(tidyAddress)
  .regex(ADDRESS, { error: 'Enter an address like https://chats.example.com.', abort: true })
  .refine(isEncryptedOrLocal, 'The address must start with https://, unless it is localhost.');
