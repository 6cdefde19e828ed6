import { test as base, type BrowserContextOptions, type Page } from '@playwright/test';

import { createAccount, type Account, type Api } from './api';
import { startServer, type Settings, type TestServer } from './server';

export { expect } from '@playwright/test';
export * from './api';
export * from './browser';
export * from './jpeg';

interface TestFixtures {
  /** A new account, made through the API. `signIn(page, account)` opens it in a browser. */
  account: Account;
  /** That account's API client. */
  api: Api;
  /** Opens a browser that shares no storage with `page`, as another device would. */
  openBrowser: (options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** Set with `test.use` at the top of a file. */
  serverSettings: Settings;
  server: TestServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverSettings }, use) => {
      const server = await startServer(serverSettings);
      await use(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],
  baseURL: async ({ server }, use) => {
    // An earlier test may have left it stopped.
    await server.start();
    await use(server.url);
  },
  account: async ({ baseURL }, use) => use(await createAccount(baseURL!)),
  api: async ({ account }, use) => use(account.api),
  openBrowser: async ({ browser, baseURL }, use) => {
    const pages: Page[] = [];
    await use(async (options) => {
      const page = await (await browser.newContext({ baseURL, ...options })).newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
