import type { ArchiveApi, AuthApi } from '@aforesaid/contract';
import { createRequiredContext } from './lib/required-context';
import type { Platform } from './platform/platform';

/** What an entry point hands to the app. */
export interface Services {
  platform: Platform;
  api: ArchiveApi;
  auth: AuthApi;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('Services');
