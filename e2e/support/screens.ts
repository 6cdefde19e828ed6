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

/** From the next load on there is no network, but for the app's own files, which a phone has too. */
export async function launchOffline(page: Page): Promise<void> {
  await page.route(
    ({ protocol, pathname }) => protocol === 'http:' && !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
}

/** Presses the button of this name, and says yes to its question. */
export async function confirmed(page: Page, name: string): Promise<void> {
  await button(page, name).click();
  await press(page, 'confirm-action');
}
