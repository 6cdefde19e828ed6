import { createAccount, fillCredentials, newCredentials, signIn, test } from './support';
import { visit } from './support/audit';
import { light } from './support/campfires';
import { type } from './support/screens';
import { enlargeText } from './support/text-size';

/** On the smallest phone. English has the longer words, so it gets the doubled text. */
const readers = [
  { locale: 'en', textScale: 2 },
  { locale: 'bn', textScale: 1 },
];

for (const { locale, textScale } of readers) {
  test.describe(`the audit finds no fault in "${locale}" with text at ${textScale * 100}%`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });
    test.beforeEach(({ page }) => enlargeText(page, textScale));

    test('from Welcome to deleting the account', async ({ page }) => {
      await page.goto('/app/');
      await visit(page, ['sign-in', 'google-sign-in'], 'welcome');
      await visit(page, ['forgot-password'], 'send-code');
      await visit(page, ['have-code', 'set-password'], 'code-input');
      await visit(page, ['back', 'back', 'show-sign-up'], 'name-input');
      await type(page, 'name-input', 'Mohammad Abdur Rahman Chowdhury');
      await fillCredentials(page, newCredentials());
      await visit(page, ['sign-up'], 'consent-allow');
      await visit(page, ['consent-not-now', 'tab-campfires'], 'no-campfires');
      await visit(page, ['tab-insight'], 'insight-allow');
      await visit(page, ['tab-settings'], 'sign-out');
      await visit(page, ['change-name'], 'save-name');
      await visit(page, ['close-sheet', 'sign-out'], 'confirm-action');
      await visit(page, ['confirm-cancel', 'delete-account'], 'delete-word');
    });

    test('in campfires and Insight', async ({ page, account, api, server }) => {
      const photo = await api.addPhoto({ story: 'ঈদের সকাল' });
      await api.call('PATCH', '/me', { aiConsent: true, displayName: 'Mohammaduzzaman' });
      const guest = await createAccount(server.url, 'মোহাম্মদ আব্দুর রহমান চৌধুরী');
      const { id, post } = await light(api, guest);
      await signIn(page, account);
      await visit(page, ['tab-insight'], 'generate');
      await api.call('POST', '/reflections', { timeZone: 'Asia/Dhaka', language: locale });
      await visit(page, ['generate'], 'earlier-reflections');

      await visit(page, ['tab-campfires'], 'campfire');
      await visit(page, ['start-campfire'], 'choose-light');
      await visit(page, ['choose-light', 'save-campfire'], 'campfire-title');
      await visit(page, ['close-sheet', 'start-campfire', 'choose-join'], 'code-input');
      await visit(page, ['close-sheet', 'campfire'], 'invite-code');
      await post('He flew pigeons from the roof.', api, photo.id);
      await visit(page, ['refresh-feed'], 'entry');
      await visit(page, ['entry-photo'], 'close-sheet');
      await visit(page, ['close-sheet', 'edit-entry', 'add-entry-photo'], `attach-${photo.id}`);
      await visit(page, [`attach-${photo.id}`], 'composer');
      await visit(page, ['campfire-details'], 'member');
      await visit(page, ['rename-campfire'], 'campfire-title');
      await visit(
        page,
        ['close-sheet', 'close-campfire', 'confirm-action', 'back'],
        'unsent-entry',
      );
      await api.call('DELETE', `/campfires/${id}`);
      await page.reload();
      await visit(page, [], 'campfire-gone');
      await page.goto(`/app/photos/${photo.id}/add-to-campfire`);
      await visit(page, [], 'no-campfires');
    });
  });
}
