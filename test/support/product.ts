import type { Page } from 'playwright-core';
import {
  startTestServer,
  type TestServerOptions,
  type TestUser,
} from '../../apps/server/src/__tests__/support/test-server';
import { importCallsOver, uploadImports, type ReadyImport } from '../../dev/upload-imports';
import { launchChromium } from './chromium';
import { createProblemLog } from './problems';
import { signInThroughRoutes, signInThroughScreen } from './sign-in';
import { webBuild } from './web-build';

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, hasTouch: true, isMobile: true },
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
  wide: { viewport: { width: 1280, height: 800 } },
};

export interface OpenOptions {
  /** Signed out without one. */
  user?: Pick<TestUser, 'user'>;
  path?: string;
  size?: keyof typeof DEVICES;
  theme?: 'light' | 'dark';
  timeZone?: string;
  /** Pixels per point, for sharper screenshots. */
  scale?: number;
  /** Installs the service worker, which otherwise is blocked because it fetches the whole app. */
  offlineShell?: boolean;
}

export type Product = Awaited<ReturnType<typeof startProduct>>;

/** The real server on a throwaway database, the production browser app, and Chromium. */
export async function startProduct(serverOptions: TestServerOptions = {}) {
  const site = { webDir: await webBuild(), ...serverOptions.site };
  const browser = await launchChromium();
  const server = await startTestServer({ ...serverOptions, site }).catch(async error => {
    await browser.close();
    throw error;
  });
  const problems = createProblemLog();

  async function createUser(imports: ReadyImport[] = [], email?: string) {
    const user = await server.signIn(email);
    await uploadImports(importCallsOver(user.request), imports);
    return user;
  }

  /** A page in a browser profile of its own. */
  async function open({ user, path = '/app/', size = 'phone', ...options }: OpenOptions = {}) {
    const context = await browser.newContext({
      ...DEVICES[size],
      baseURL: server.url,
      colorScheme: options.theme ?? 'light',
      deviceScaleFactor: options.scale ?? 1,
      locale: 'en-US',
      timezoneId: options.timeZone ?? 'UTC',
      permissions: ['clipboard-read', 'clipboard-write'],
      serviceWorkers: options.offlineShell ? 'allow' : 'block',
    });
    const page = await context.newPage();
    if (user) await signInThroughRoutes(server, page, user.user.email);

    await problems.watch(context, server.url);
    await page.goto(path);
    if (options.offlineShell) await page.waitForFunction(() => navigator.serviceWorker.controller);
    return page;
  }

  /** Throws if a page reported a problem. */
  async function closePages() {
    try {
      await Promise.all(browser.contexts().map(context => context.close()));
    } finally {
      problems.check();
    }
  }

  return {
    server,
    createUser,
    open,
    signInThroughScreen: (page: Page, email: string) => signInThroughScreen(server, page, email),
    expectFailedRequests: problems.expectFailedRequests,
    closePages,
    close: () => closePages().finally(() => Promise.all([browser.close(), server.close()])),
  };
}
