import type { Page } from '@playwright/test';

import { createAccount, expect, fillCredentials, newCredentials, signIn, test } from './support';
import { audit } from './support/audit';
import { light } from './support/campfires';
import { type } from './support/screens';

/** On the smallest phone. English has the longer words, so it gets the doubled text. */
const readers = [
  { locale: 'en', fontSize: 32 },
  { locale: 'bn', fontSize: 16 },
];

const inFront = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true }).first();

/** Presses each control in turn, and audits the screen that then shows `shown`. */
async function reach(page: Page, presses: string[], shown: string) {
  for (const testId of presses) await inFront(page, testId).click();
  await expect(inFront(page, shown)).toBeVisible();
  await audit(page, shown);
}

for (const { locale, fontSize } of readers) {
  test.describe(`the audit finds no fault in "${locale}" at text size ${fontSize}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });
    test.beforeEach(async ({ page }) => {
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    });

    test('from Welcome to deleting the account', async ({ page }) => {
      await page.goto('/app/');
      await reach(page, ['sign-in', 'google-sign-in'], 'welcome');
      await reach(page, ['forgot-password'], 'send-code');
      await reach(page, ['have-code', 'set-password'], 'code-input');
      await reach(page, ['back', 'back', 'show-sign-up'], 'name-input');
      await type(page, 'name-input', 'Mohammad Abdur Rahman Chowdhury');
      await fillCredentials(page, newCredentials());
      await reach(page, ['sign-up'], 'consent-allow');
      await reach(page, ['consent-not-now', 'tab-campfires'], 'no-campfires');
      await reach(page, ['tab-insight'], 'insight-allow');
      await reach(page, ['tab-settings'], 'sign-out');
      await reach(page, ['change-name'], 'save-name');
      await reach(page, ['close-sheet', 'sign-out'], 'confirm-action');
      await reach(page, ['confirm-cancel', 'delete-account'], 'delete-word');
    });

    test('in campfires and Insight', async ({ page, account, api, server }) => {
      const photo = await api.addPhoto({ story: 'ঈদের সকাল' });
      await api.call('PATCH', '/me', { aiConsent: true });
      const guest = await createAccount(server.url, 'মোহাম্মদ আব্দুর রহমান চৌধুরী');
      const { id, post } = await light(api, guest);
      await signIn(page, account);
      await reach(page, ['tab-insight'], 'generate');
      await api.call('POST', '/reflections', { timeZone: 'Asia/Dhaka', language: locale });
      await reach(page, ['generate'], 'earlier-reflections');

      await reach(page, ['tab-campfires'], 'campfire');
      await reach(page, ['start-campfire'], 'choose-light');
      await reach(page, ['choose-light', 'save-campfire'], 'campfire-title');
      await reach(page, ['close-sheet', 'start-campfire', 'choose-join'], 'code-input');
      await reach(page, ['close-sheet', 'campfire'], 'invite-code');
      await post('He flew pigeons from the roof.', api, photo.id);
      await reach(page, ['refresh-feed'], 'entry');
      await reach(page, ['entry-photo'], 'close-sheet');
      await reach(page, ['close-sheet', 'edit-entry', 'add-entry-photo'], `attach-${photo.id}`);
      await reach(page, [`attach-${photo.id}`], 'composer');
      await reach(page, ['campfire-details'], 'member');
      await reach(page, ['rename-campfire'], 'campfire-title');
      await reach(
        page,
        ['close-sheet', 'close-campfire', 'confirm-action', 'back'],
        'unsent-entry',
      );
      await api.call('DELETE', `/campfires/${id}`);
      await page.reload();
      await reach(page, [], 'campfire-gone');
      await page.goto(`/app/photos/${photo.id}/add-to-campfire`);
      await reach(page, [], 'no-campfires');
    });
  });
}
