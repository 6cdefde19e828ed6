import type { BrowserContextOptions, Page } from '@playwright/test';

import type { Credentials } from './api';
import type { PickedFile } from './jpeg';

export const phoneScreen = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Asia/Dhaka',
} satisfies BrowserContextOptions;

export async function fillCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('password-input').fill(password);
}

/** Declines AI features if asked, and waits for Photos. */
async function reachPhotos(page: Page): Promise<void> {
  const notNow = page.getByTestId('consent-not-now');
  const addButton = page.getByTestId('add-photos');
  await notNow.or(addButton).first().waitFor();
  if (await notNow.isVisible()) await notNow.click();
  await addButton.waitFor();
}

export async function signIn(
  page: Page,
  credentials: Credentials,
  tab?: 'campfires' | 'insight' | 'settings',
): Promise<void> {
  await page.goto('/app/');
  await fillCredentials(page, credentials);
  await page.getByTestId('sign-in').click();
  await reachPhotos(page);
  if (tab) await page.getByTestId(`tab-${tab}`).click();
}

export async function signUp(page: Page, credentials: Credentials): Promise<void> {
  await page.goto('/app/');
  await page.getByTestId('show-sign-up').click();
  await page.getByTestId('name-input').fill(credentials.displayName);
  await fillCredentials(page, credentials);
  await page.getByTestId('sign-up').click();
  await reachPhotos(page);
}

/** Presses Add and picks these generated files, or the files at these paths. */
export async function pickPhotos(page: Page, files: PickedFile[] | string[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('add-photos').click(),
  ]);
  await chooser.setFiles(files);
}
