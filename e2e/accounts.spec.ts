import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { createAccount, expect, fillCredentials, newCredentials, signIn, test } from './support';
import { keptInBrowser, launchOffline, press, type } from './support/screens';

async function filesNaming(folder: string, id: string): Promise<string[]> {
  return (await readdir(folder, { recursive: true })).filter(
    (name) => name.endsWith('.jpg') && name.includes(id),
  );
}

async function writeDraft(page: Page, photoId: string, text: string): Promise<void> {
  await press(page, `photo-tile-${photoId}`);
  await type(page, 'story-input', text);
  await expect.poll(() => keptInBrowser(page)).toContain(text);
  await press(page, 'back');
}

test('sign-up names each mistake, then asks about AI until it is answered', async ({
  page,
  account,
}) => {
  await page.goto('/app/');
  await press(page, 'show-sign-up');
  await type(page, 'email-input', 'no address');
  await type(page, 'password-input', 'short');
  await press(page, 'sign-up');
  await expect(page.getByRole('alert')).toHaveText([/empty/, /email address/, /at least 8/]);

  await type(page, 'name-input', 'রহিমা');
  await fillCredentials(page, account);
  await press(page, 'sign-up');
  await expect(page.getByRole('alert')).toHaveText(/already has an account/);

  await type(page, 'email-input', newCredentials().email);
  await press(page, 'sign-up');
  await expect(page.getByText('Your stories are never sent.')).toBeVisible();
  await page.reload();
  await press(page, 'consent-not-now');
  await press(page, 'tab-settings');
  await expect(page.getByText('রহিমা')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('Welcome explains a wrong password, a missing Google set-up and no connection', async ({
  page,
  account,
}) => {
  await page.goto('/app/');
  await fillCredentials(page, { ...account, password: 'not the password' });
  await press(page, 'sign-in');
  await expect(page.getByText('Email or password is incorrect.')).toBeVisible();
  await press(page, 'google-sign-in');
  await expect(page.getByText("This server hasn't set up Google sign-in.")).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'sign-in');
  await expect(page.getByText("Can't reach the server.")).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
});

test("the language starts as the device's, and a choice outlasts a reload", async ({
  openBrowser,
}) => {
  const page = await openBrowser({ locale: 'bn-BD' });
  await page.goto('/app/');
  await expect(page.getByTestId('sign-in')).toHaveText('সাইন ইন করুন');
  await press(page, 'language-en');
  await expect.poll(() => keptInBrowser(page)).toContain('"language"');
  await page.reload();
  await expect(page.getByTestId('sign-in')).toHaveText('Sign in');
});

test("Settings changes the name and the AI choice, and follows the browser's Back", async ({
  page,
  account,
  api,
}) => {
  await signIn(page, account, 'settings');
  await press(page, 'change-name');
  await type(page, 'name-input', 'নানু');
  await press(page, 'save-name');
  await expect(page.getByTestId('change-name')).toContainText('নানু');

  await page.getByRole('switch').click();
  await expect(page).toHaveURL(/\/app\/ai-consent$/);
  await page.goBack();
  await expect(page.getByRole('switch')).not.toBeChecked();

  await page.getByRole('switch').click();
  await press(page, 'consent-allow');
  await expect(page.getByTestId('add-photos')).toBeVisible();
  expect(await api.call('GET', '/me')).toMatchObject({ displayName: 'নানু', aiConsent: true });

  await press(page, 'tab-settings');
  await page.getByRole('switch').click();
  await expect.poll(() => api.call('GET', '/me')).toMatchObject({ aiConsent: false });
});

test('a password reset signs another device out, which keeps its draft', async ({
  page,
  account,
  api,
  server,
  openBrowser,
}) => {
  const photo = await api.addPhoto();
  const other = await openBrowser();
  await signIn(other, account);
  await writeDraft(other, photo.id, 'Half a memory');

  await page.goto('/app/');
  await type(page, 'email-input', account.email);
  await press(page, 'forgot-password');
  await press(page, 'send-code');
  const letter = () =>
    readFile(join(server.dataDir, 'mail', `${account.user.id}.txt`), 'utf8').catch(() => '');
  await expect.poll(letter).toMatch(/^[\d ]{11}$/m);
  // A phone may close the page while the mail is read.
  await expect(page.getByTestId('code-input')).toBeVisible();
  await page.reload();
  await type(page, 'code-input', /^[\d ]{11}$/m.exec(await letter())![0]);
  await fillCredentials(page, { ...account, password: 'a brand new password' });
  await press(page, 'set-password');
  await expect(page.getByTestId(`photo-tile-${photo.id}`)).toBeVisible();

  await other.reload();
  await expect(other.getByTestId('welcome')).toBeVisible();
  await signIn(other, { ...account, password: 'a brand new password' });
  await press(other, `photo-tile-${photo.id}`);
  await expect(other.getByTestId('story-input')).toHaveValue('Half a memory');
});

test('an unreachable server signs nobody out', async ({ page, account }) => {
  await signIn(page, account);
  await launchOffline(page);
  await page.goto('/app/settings');
  await expect(page.getByText(account.email)).toBeVisible();
  await page.reload();
  await expect(page.getByText(account.email)).toBeVisible();
});

test('sign-out counts unsent work, then leaves nothing in any tab for the next person', async ({
  page,
  account,
  api,
  server,
}) => {
  const photo = await api.addPhoto({ story: 'A private story' });
  await signIn(page, account);
  await writeDraft(page, photo.id, 'A private draft');
  const secondTab = await page.context().newPage();
  await secondTab.goto('/app/');
  await expect(secondTab.getByTestId(`photo-tile-${photo.id}`)).toBeVisible();

  await press(page, 'tab-settings');
  await press(page, 'sign-out');
  await expect(page.getByText('Story drafts: 1')).toBeVisible();
  await press(page, 'confirm-action');
  await expect(page.getByTestId('email-input')).toHaveValue('');
  await expect(secondTab.getByTestId('welcome')).toBeVisible();
  await expect
    .poll(() => keptInBrowser(page))
    .not.toMatch(new RegExp(`A private|${photo.id}|${account.email}|session-token`));
  expect(await page.evaluate(async (url) => (await fetch(url)).status, photo.thumbUrl)).toBe(401);

  await signIn(page, await createAccount(server.url));
  await expect(page.getByText('No photos yet')).toBeVisible();
});

test('check 11: deleting the account returns to Welcome, and leaves no way in and no copy', async ({
  page,
  account,
  api,
  server,
  openBrowser,
}) => {
  const photo = await api.addPhoto({ story: 'A private story' });
  const other = await openBrowser();
  await signIn(other, account);
  await expect.poll(() => keptInBrowser(other)).toContain('A private story');
  await signIn(page, account);
  expect(await filesNaming(server.dataDir, photo.storageFileId)).not.toEqual([]);

  await press(page, 'tab-settings');
  await press(page, 'delete-account');
  await expect(page.getByRole('button', { name: /Export/ })).toBeVisible();
  await type(page, 'delete-word', 'delet');
  await expect(page.getByTestId('confirm-delete-account')).toBeDisabled();
  await type(page, 'delete-word', 'মুছুন ');
  await press(page, 'confirm-delete-account');
  await expect(page.getByText('This account has been deleted.')).toBeVisible();

  await fillCredentials(page, account);
  await press(page, 'sign-in');
  await expect(page.getByText('Email or password is incorrect.')).toBeVisible();
  await expect.poll(() => filesNaming(server.dataDir, photo.storageFileId)).toEqual([]);

  await other.reload();
  await expect(other.getByTestId('welcome')).toBeVisible();
  for (const device of [page, other]) {
    await expect.poll(() => keptInBrowser(device)).not.toContain('A private story');
  }
});
