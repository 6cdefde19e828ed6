import type { Locator, Page } from '@playwright/test';

export const press = (page: Page, testId: string): Promise<void> =>
  page.getByTestId(testId).click();

export const type = (page: Page, testId: string, text: string): Promise<void> =>
  page.getByTestId(testId).fill(text);

export const inFront = (page: Page, testId: string): Locator =>
  page.getByTestId(testId).filter({ visible: true }).first();

export const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });

/** Everything that the page's origin keeps, as one text. */
export async function keptInBrowser(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Resolves once the browser can open the app with no connection. */
export async function appIsKept(page: Page): Promise<void> {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  // A browser may empty its ordinary cache at any time.
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

/** Airplane mode, for later launches too. */
export async function launchOffline(page: Page): Promise<void> {
  await appIsKept(page);
  await page.context().setOffline(true);
  // Chromium's emulation cuts a reloaded page's network, but tells it that it is online.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
}

/** Presses the button of this name, and says yes to its question. */
export async function confirmed(page: Page, name: string): Promise<void> {
  await button(page, name).click();
  await press(page, 'confirm-action');
}
