import { createAccount, expect, test } from './support';
import { entries, light, openCampfire, write } from './support/campfires';
import { button, confirmed, keptInBrowser, press, type } from './support/screens';

test('a draft and an unfinished edit outlast a restart, follow another tab, and go at sign-out', async ({
  page,
  account,
  api,
}) => {
  const photo = await api.addPhoto();
  const { post, texts } = await light(api);
  await post('He kept bees.');
  await openCampfire(page, account);
  await page.getByRole('radio', { name: 'Message' }).click();
  await press(page, 'add-entry-photo');
  await press(page, `attach-${photo.id}`);
  await type(page, 'entry-input', 'অর্ধেক স্মৃতি');
  await press(page, 'edit-entry');
  await type(page, 'entry-input', 'He kept pigeons.');
  await expect.poll(() => keptInBrowser(page)).toContain('He kept pigeons.');

  await page.reload();
  await expect(page.getByTestId('entry-input')).toHaveValue('He kept pigeons.');
  await press(page, 'send-entry');
  await expect(page.getByTestId('entry-input')).toHaveValue('অর্ধেক স্মৃতি');
  await expect(page.getByRole('radio', { name: 'Message' })).toBeChecked();
  await expect(button(page, 'Take the photo off')).toBeVisible();
  expect(await texts()).toEqual(['He kept pigeons.']);

  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await type(secondTab, 'entry-input', 'A private draft');
  await expect(page.getByTestId('entry-input')).toHaveValue('A private draft');
  await secondTab.close();

  await page.goto('/app/settings');
  await press(page, 'sign-out');
  await expect(page.getByText('Campfire drafts: 1')).toBeVisible();
  await press(page, 'confirm-action');
  await expect.poll(() => keptInBrowser(page)).not.toContain('A private draft');
});

test('a post whose answer was lost appears once, and no later post replaces it', async ({
  page,
  account,
  api,
}) => {
  const { texts } = await light(api);
  await openCampfire(page, account);
  await expect(page.getByText('Write the first memory.')).toBeVisible();
  const loseOneAnswer = () =>
    page.route('/entries', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await test.step('with no news of it, a retry corrects it', async () => {
    await page.route('/campfires/*/entries*', (route) => route.abort());
    await loseOneAnswer();
    await write(page, 'First try');
    await expect(page.getByTestId('composer')).toContainText("Can't reach the server.");
    await write(page, 'Second try');
    await expect(page.getByTestId('entry-input')).toHaveValue('');
    expect(await texts()).toEqual(['Second try']);
    await page.unrouteAll({ behavior: 'wait' });
  });

  await test.step('once the feed shows it, it has left the composer', async () => {
    await loseOneAnswer();
    await write(page, 'The mango tree');
    await expect(entries(page)).toHaveCount(2);
    await expect(page.getByTestId('entry-input')).toHaveValue('');
    await write(page, 'The pond');
    await expect.poll(texts).toEqual(['Second try', 'The mango tree', 'The pond']);
  });
});

test('words typed for a campfire that closes or goes can still be copied', async ({
  page,
  account,
  server,
}) => {
  const host = await createAccount(server.url);
  const { id, post } = await light(host.api, account);
  await post('Second thoughts', account.api);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openCampfire(page, account);
  await type(page, 'entry-input', 'We left by boat.');

  await host.api.call('POST', `/campfires/${id}/close`, {});
  await press(page, 'send-entry');
  await expect(page.getByTestId('unsent-entry')).toContainText('We left by boat.');
  await expect(page.getByTestId('edit-entry')).toHaveCount(0);
  await confirmed(page, 'Delete this entry');
  await expect(entries(page)).toHaveCount(0);

  await host.api.call('DELETE', `/campfires/${id}`);
  await page.reload();
  await page.getByTestId('campfire-gone').getByRole('button', { name: 'Copy' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('We left by boat.');
});
