import { limits } from '@family/core';

import { createAccount, expect, signIn, test } from './support';
import { entries, light, openCampfire } from './support/campfires';
import { button, confirmed, keptInBrowser, press, type } from './support/screens';

test('the host renames, removes a member, closes and deletes', async ({
  page,
  account,
  server,
}) => {
  const { inviteCode } = await light(account.api, await createAccount(server.url, 'User B'));
  await openCampfire(page, account);
  await page.getByTestId('campfire-details').click();
  await button(page, 'Rename').click();
  await page.getByTestId('campfire-title').fill('Dadu');
  await page.getByTestId('save-campfire').click();
  await expect(page.getByRole('heading', { name: 'Dadu' })).toBeVisible();
  await confirmed(page, 'Remove User B');
  await expect(page.getByRole('heading', { name: '1 member' })).toBeVisible();
  await expect(page.getByText(inviteCode!)).toHaveCount(0);
  await confirmed(page, 'Close the campfire');
  await expect(page.getByTestId('close-campfire')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(page.getByText('This campfire is closed.')).toBeVisible();
  await page.getByTestId('campfire-details').click();
  await confirmed(page, 'Delete the campfire');
  await expect(page.getByText('No campfires yet')).toBeVisible();
});

test('a code is renewed, copied and pasted, and the one who joined by it leaves', async ({
  page,
  account,
  server,
  openBrowser,
}) => {
  const { id, inviteCode, post } = await light(account.api);
  await post('Family only');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, account);
  await page.goto(`/app/campfires/${id}/details`);
  await confirmed(page, 'New code');
  await expect(page.getByTestId('invite-code')).not.toHaveText(inviteCode!);
  const code = await page.getByTestId('invite-code').innerText();
  await button(page, 'Copy').click();
  await expect(page.getByTestId('notice')).toContainText('Copied.');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);

  const relative = await openBrowser({ permissions: ['clipboard-read', 'clipboard-write'] });
  const paste = async (text: string) => {
    await relative.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await button(relative, 'Paste').click();
  };
  await signIn(relative, await createAccount(server.url), 'campfires');
  await button(relative, 'Join').click();
  await paste('শুভ সকাল');
  await expect(relative.getByRole('alert')).toHaveText("Couldn't paste a code. Type it instead.");
  await paste(`Join “Grandfather” with this code: ${code}`);
  await press(relative, 'join-campfire');
  await expect(entries(relative)).toHaveText([/Family only/]);
  await type(relative, 'entry-input', 'Never mind');
  await expect.poll(() => keptInBrowser(relative)).toContain('Never mind');

  await press(relative, 'campfire-details');
  await confirmed(relative, 'Leave the campfire');
  await expect(relative.getByText('No campfires yet')).toBeVisible();
  await expect.poll(() => keptInBrowser(relative)).not.toMatch(/Family only|Never mind/);
});

test('a full campfire, a closed one and no connection each refuse in their own words', async ({
  page,
  account,
  server,
}) => {
  const [host, ...guests] = await Promise.all(
    Array.from({ length: limits.campfireMembers }, () => createAccount(server.url)),
  );
  const { id, inviteCode } = await light(host!.api, ...guests);
  await signIn(page, account, 'campfires');
  await button(page, 'Join').click();
  await type(page, 'code-input', inviteCode!);
  await press(page, 'join-campfire');
  await expect(page.getByRole('alert')).toHaveText('This campfire already has 200 members.');

  await host!.api.call('POST', `/campfires/${id}/close`, {});
  await press(page, 'join-campfire');
  await expect(page.getByRole('alert')).toHaveText('This campfire is closed.');

  await page.context().setOffline(true);
  await press(page, 'join-campfire');
  await expect(page.getByRole('alert')).toHaveText("You're offline.");
});
