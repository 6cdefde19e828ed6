import type { Locator, Page } from '@playwright/test';

import { expect, signIn, test } from './support';
import { light } from './support/campfires';
import { button, confirmed, press } from './support/screens';

const inFront = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

test('every screen opens by its address, and its Back leads somewhere', async ({
  page,
  account,
  api,
}) => {
  async function visit(path: string, shows: string, behind?: string) {
    await page.goto(`/app/${path}`);
    await expect(inFront(page, shows), path).toBeVisible();
    if (!behind) return;
    await inFront(page, 'back').click();
    await expect(inFront(page, behind), `behind ${path}`).toBeVisible();
  }
  const photo = await api.addPhoto();
  const { id } = await light(api);

  await visit('settings', 'sign-in');
  await visit('sign-up', 'sign-up', 'sign-in');
  await visit('reset-password', 'send-code', 'sign-in');
  await visit('new-password', 'set-password', 'send-code');

  await signIn(page, account);
  await visit('welcome', 'add-photos');
  await visit('no-such-screen', 'add-photos');
  await visit('insight', 'insight-allow');
  await visit('campfires/no-such-campfire', 'campfire-gone', 'campfire');
  await visit(`campfires/${id}`, 'composer', 'campfire');
  await visit(`campfires/${id}/details`, 'delete-campfire', 'composer');
  await visit(`photos/${photo.id}/add-to-campfire`, 'campfire', 'story-input');
  await visit('ai-consent', 'consent-allow', 'sign-out');
  await visit('delete-account', 'delete-word', 'sign-out');
});

test("the browser's Back retraces the screens, closes what is open, and never undoes a sign-out", async ({
  page,
  account,
  api,
}) => {
  await light(api);
  await signIn(page, account, 'insight');
  await press(page, 'tab-campfires');
  await press(page, 'campfire');
  await press(page, 'campfire-details');
  await press(page, 'delete-campfire');
  await page.goBack();
  await expect(page.getByTestId('composer')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goBack();
  await press(page, 'start-campfire');
  await page.goBack();
  await expect(page.getByTestId('insight-allow')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goForward();
  await expect(page.getByTestId('campfire')).toBeVisible();

  await press(page, 'tab-settings');
  await confirmed(page, 'Sign out');
  await expect(page).toHaveURL(/welcome$/);
  await page.goBack();
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await expect(page.getByText('Grandfather')).toHaveCount(0);
});

test('the keyboard alone signs up, lights a campfire and writes in it', async ({ page }) => {
  async function tabTo(control: Locator, key: string) {
    await expect(control).toBeVisible();
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await control.evaluate((element) => element.matches(':focus'))).toBe(true);
    }).toPass({ intervals: [0], timeout: 30_000 });
    await page.keyboard.press(key);
  }

  await page.goto('/app/');
  await tabTo(page.getByTestId('show-sign-up'), 'Enter');
  await tabTo(page.getByTestId('name-input'), 'R');
  await tabTo(page.getByTestId('email-input'), 'r');
  await page.keyboard.type(`${Date.now()}@example.com\na long enough password\n`);
  await tabTo(page.getByTestId('consent-allow'), 'Space');
  await tabTo(page.getByTestId('tab-campfires'), 'Enter');
  await tabTo(button(page, 'Light a campfire'), 'Enter');
  await tabTo(page.getByTestId('campfire-title'), 'D');
  await tabTo(page.getByRole('radio', { name: 'A place' }), 'Space');
  await expect(page.getByRole('radio', { name: 'A place' })).toBeChecked();
  await tabTo(page.getByTestId('save-campfire'), 'Enter');
  await tabTo(page.getByTestId('entry-input'), 'X');
  await tabTo(page.getByTestId('send-entry'), 'Enter');
  await expect(page.getByTestId('entry')).toHaveText([/^RXMemory/]);
  await tabTo(page.getByTestId('back'), 'Enter');
  await tabTo(page.getByTestId('tab-settings'), 'Enter');
  await tabTo(page.getByRole('switch', { checked: true }), 'Space');
  await expect(page.getByRole('switch')).not.toBeChecked();
});
