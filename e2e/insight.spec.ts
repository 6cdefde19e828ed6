import { startModelServer } from '../server/test/model-server';
import { expect, signIn, test as base } from './support';
import { button, keptInBrowser } from './support/screens';

const test = base.extend({
  model: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const model = await startModelServer();
      await use(model);
      model.stop();
    },
    { scope: 'worker' },
  ],
  serverSettings: [({ model }, use) => use(model.settings), { scope: 'worker' }],
});

test.beforeEach(
  ({ model }) => void Object.assign(model.standIn, { behaviour: 'answer', requests: [] }),
);

test('check 5: without consent, Insight asks for it and nothing reaches the model', async ({
  page,
  account,
  api,
  model,
}) => {
  await api.addPhoto();
  await signIn(page, account, 'insight');
  await expect(page.getByTestId('insight-allow')).toBeVisible();
  await expect(page.getByTestId('generate')).toHaveCount(0);
  expect((await api.request('POST', '/reflections', { timeZone: 'UTC' })).status).toBe(403);

  await page.getByTestId('insight-allow').click();
  await page.getByTestId('consent-allow').click();
  await page.getByTestId('tab-insight').click();
  await expect(page.getByText('3 of 3 left today')).toBeVisible();
  expect(model.standIn.requests).toHaveLength(0);
});

test('check 6: three reflections in one voice, then "Come back tomorrow."', async ({
  page,
  account,
  api,
}) => {
  await api.addPhoto();
  await api.call('PATCH', '/me', { aiConsent: true });
  await signIn(page, account, 'insight');
  for (const left of [2, 1, 0]) {
    await page.getByTestId('generate').click();
    await expect(page.getByText(`${left} of 3 left today`)).toBeVisible();
  }
  await expect(page.getByText('Written by AI. It may be inaccurate.')).toHaveCount(3);
  expect(new Set(await page.getByTestId('reflection-persona').allTextContents()).size).toBe(1);
  await expect(page.getByTestId('generate')).toHaveText('Come back tomorrow.');
  await expect(page.getByTestId('generate')).toBeDisabled();
});

test('check 7: a failed reflection says so and leaves the count alone', async ({
  page,
  account,
  api,
  model,
}) => {
  await api.addPhoto();
  await api.call('PATCH', '/me', { aiConsent: true });
  model.standIn.behaviour = 'fail';
  await signIn(page, account, 'insight');
  await page.getByTestId('generate').click();
  await expect(page.getByText("Couldn't write today's reflection; try again")).toBeVisible();
  await expect(page.getByText('3 of 3 left today')).toBeVisible();
  expect(model.standIn.requests).toHaveLength(1);
});

test('asks for a photo when there is none', async ({ page, account, api }) => {
  await api.call('PATCH', '/me', { aiConsent: true });
  await signIn(page, account, 'insight');
  await expect(page.getByText('Add a photo to get a reflection.')).toBeVisible();
});

test('turning AI off elsewhere stops new reflections and keeps the old, until their photo goes', async ({
  page,
  account,
  api,
  model,
}) => {
  await api.addPhoto();
  await api.call('PATCH', '/me', { aiConsent: true });
  await signIn(page, account, 'insight');
  await expect.poll(() => keptInBrowser(page)).toContain('thumbUrl');
  await api.addPhoto({ story: 'Added on another device' });
  await page.getByTestId('generate').click();
  await expect(page.getByText('2 of 3 left today')).toBeVisible();

  await api.call('PATCH', '/me', { aiConsent: false });
  await page.getByTestId('generate').click();
  await expect(page.getByTestId('insight-allow')).toBeVisible();
  await expect(page.getByTestId('reflection')).toHaveCount(1);
  expect(model.standIn.requests).toHaveLength(1);

  await button(page, 'Open this photo').click();
  await expect(page.getByTestId('story-input')).toHaveValue('Added on another device');
  await page.getByTestId('delete-photo').click();
  await page.getByTestId('confirm-action').click();
  await expect(page.getByTestId('insight-allow')).toBeVisible();
  await expect(page.getByTestId('reflection')).toHaveCount(0);
});
