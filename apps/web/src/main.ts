import { createHttpServices } from '@aforesaid/mobile';
import { config } from 'zod';
import { applyWaitingUpdate } from './apply-update';
import { browserPlatform as platform } from './platform/browser-platform';
import { otherTabs } from './platform/other-tabs';
import { renderApp } from './render-app';

// The content security policy forbids the `new Function` that zod would otherwise try.
config({ jitless: true });

const { server, storage, locks } = platform;
const http = createHttpServices({ server, storage, locks, otherTabs, refreshTokens: 'cookie' });

renderApp({ platform, ...http });
void applyWaitingUpdate();
