export { createHttpServices } from './api/http-services';
export type { RefreshTokenStore, TabChannel } from './api/http-services';
export { App } from './app';
export type * from './platform/platform';
export type { Services } from './services';
