import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { createAccount, expect, newCredentials, signIn, signUp, test } from './support';
import { entries, light, openCampfire, write } from './support/campfires';
import { button, confirmed, keptInBrowser, launchOffline } from './support/screens';

test('check 1: a new account has no photos, and both campfire actions', async ({ page }) => {
  await signUp(page, newCredentials());
  await expect(page.getByText('No photos yet')).toBeVisible();
  await page.getByTestId('tab-campfires').click();
  await expect(button(page, 'Light a campfire')).toBeVisible();
  await expect(button(page, 'Join')).toBeVisible();
});

test('check 8: a relative joins by code and posts, and the host sees it under their name', async ({
  page,
  account,
  openBrowser,
  server,
}) => {
  await signIn(page, account, 'campfires');
  await button(page, 'Light a campfire').click();
  await page.getByTestId('campfire-title').fill('Grandfather');
  await page.getByTestId('save-campfire').click();
  const code = await page.getByTestId('invite-code').innerText();

  const relative = await openBrowser();
  await signIn(relative, await createAccount(server.url, 'User B'), 'campfires');
  await button(relative, 'Join').click();
  await relative.getByTestId('code-input').fill('00000000');
  await relative.getByTestId('join-campfire').click();
  await expect(relative.getByText('Invite code not recognised.')).toBeVisible();
  await relative.getByTestId('code-input').fill([...code.toLowerCase()].join(' '));
  await relative.getByTestId('join-campfire').click();
  await write(relative, 'He kept bees.');
  await button(relative, 'Edit this entry').click();
  await write(relative, 'He kept pigeons.');
  await expect(entries(relative)).toHaveText([/He kept pigeons\..*edited/]);

  await page.getByTestId('refresh-feed').click();
  await expect(entries(page)).toHaveText([/User B.*He kept pigeons\./]);
  await confirmed(page, 'Delete this entry');
  await expect(page.getByTestId('invite-code')).toBeVisible();
});

test('check 9: a non-member is denied, and a removed member loses their copy', async ({
  page,
  api,
  server,
}) => {
  const stranger = await createAccount(server.url);
  const { id, inviteCode, post } = await light(api);
  await post('Family only');
  expect((await stranger.api.request('GET', `/campfires/${id}/entries`)).status).toBe(403);
  await signIn(page, stranger);
  await page.goto(`/app/campfires/${id}`);
  await expect(page.getByText("you aren't a member")).toBeVisible();

  await stranger.api.call('POST', '/campfires/join', { code: inviteCode });
  await page.reload();
  await expect.poll(() => keptInBrowser(page)).toContain('Family only');
  await api.call('DELETE', `/campfires/${id}/members/${stranger.user.id}`);
  await page.getByTestId('refresh-feed').click();
  await expect(page.getByText("you aren't a member")).toBeVisible();
  await expect.poll(() => keptInBrowser(page)).not.toMatch(/Family only|Grandfather/);
});

test('check 10: a campfire reads offline, launch after launch, and the composer says so', async ({
  page,
  account,
}) => {
  await (await light(account.api)).post('The mango tree');
  await openCampfire(page, account);
  await page.getByTestId('entry-input').fill('Half a thought');
  await expect.poll(() => keptInBrowser(page)).toContain('The mango tree');
  await launchOffline(page);
  await expect(page.getByTestId('composer')).toContainText("You're offline.");
  await expect(page.getByTestId('send-entry')).toBeDisabled();
  await expect(page.getByTestId('entry-input')).toHaveValue('Half a thought');

  for (let launch = 0; launch < 2; launch++) {
    await page.goto('/app/campfires');
    await page.getByTestId('campfire').click();
    await expect(entries(page)).toHaveText([/The mango tree/]);
    await expect(page.getByTestId('composer')).toContainText("You're offline.");
  }
});

test('check 11: deleting the host’s account warns, then takes the campfire and the files', async ({
  page,
  account,
  openBrowser,
  server,
}) => {
  const guest = await createAccount(server.url);
  const { storageFileId } = await account.api.addPhoto();
  const files = async () =>
    (await readdir(join(server.dataDir, 'media'), { recursive: true })).filter((name) =>
      name.includes(storageFileId),
    );
  await (await light(account.api, guest)).post('A guest’s memory', guest.api);
  const relative = await openBrowser();
  await openCampfire(relative, guest);
  await expect(entries(relative)).toHaveCount(1);
  expect(await files()).toHaveLength(2);

  await signIn(page, account);
  await page.goto('/app/campfires');
  await expect.poll(() => keptInBrowser(page)).toContain('Grandfather');
  await page.goto('/app/delete-account');
  await expect(page.getByText(/1 campfire that you host.*1 entry by another person/)).toBeVisible();
  await page.getByTestId('delete-word').fill('DELETE');
  await page.getByTestId('confirm-delete-account').click();
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await expect.poll(() => keptInBrowser(page)).not.toContain('Grandfather');
  expect(
    (
      await guest.api.request('POST', '/auth/login', {
        email: account.email,
        password: account.password,
      })
    ).status,
  ).toBe(401);
  await expect.poll(files).toEqual([]);

  await relative.getByTestId('back').click();
  await expect(relative.getByText('No campfires yet')).toBeVisible();
});

test('a photo is shared with its whole story on offer, and deleting it warns', async ({
  page,
  account,
  api,
}) => {
  const story = 'A long story. '.repeat(200).trim();
  const photo = await api.addPhoto({ story });
  const { id } = await light(api);
  await signIn(page, account);
  await page.getByTestId(`photo-tile-${photo.id}`).click();
  await page.getByTestId('add-to-campfire').click();
  await page.getByTestId('campfire').click();
  await button(page, 'Use its story').click();
  await expect(page.getByTestId('entry-input')).toHaveValue(story);
  await expect(page.getByText('2,799 of 2,000 characters.')).toBeVisible();
  await write(page, 'A short story.');
  await expect(entries(page).locator('img[src^="blob:"]').first()).toBeVisible();
  await expect.poll(() => keptInBrowser(page)).toMatch(new RegExp(`shownPhotoIds\\W+${photo.id}`));

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('delete-photo').click();
  await expect(page.getByText('its members will see “Photo removed.”')).toBeVisible();
  await page.getByTestId('confirm-action').click();
  await expect.poll(api.photos).toEqual([]);
  await page.goto(`/app/campfires/${id}`);
  await expect(entries(page)).toHaveText([/Photo removed\.A short story\./]);
});

test('a long feed opens at the newest entry and pages back to the first', async ({
  page,
  account,
}) => {
  const { post } = await light(account.api);
  for (let number = 1; number <= 70; number++) await post(`Entry ${number}.`);
  await openCampfire(page, account);
  await expect(page.getByText('Entry 70.')).toBeInViewport();
  await write(page, 'The latest');
  await expect(entries(page).getByText('The latest')).toBeInViewport();
  await page.getByTestId('feed').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('Entry 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});
