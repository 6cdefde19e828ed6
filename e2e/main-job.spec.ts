import type { Page } from '@playwright/test';

import {
  apiClient,
  expect,
  jpegFile,
  newCredentials,
  pickPhotos,
  signIn,
  signUp,
  test,
} from './support';

const story = 'নানার বাড়ির উঠোনে, বৃষ্টির পরে। We had just come home.';

const tiles = (page: Page) => page.getByTestId(/^photo-tile-/).filter({ visible: true });

/** The section labels from the top of the screen down, which a recycling list's DOM order is not. */
function sections(page: Page) {
  return page
    .getByTestId('month-header')
    .filter({ visible: true })
    .evaluateAll((headers) =>
      headers
        .map((header) => ({
          top: header.getBoundingClientRect().top,
          text: (header as HTMLElement).innerText,
        }))
        .sort((a, b) => a.top - b.top)
        .map(({ text }) => text.split('\n')[0]),
    );
}

async function expectSections(page: Page, labels: string[]) {
  await expect.poll(async () => [...new Set(await sections(page))]).toEqual(labels);
}

test('photos, a corrected date and a story outlast a restart and reach a second browser', async ({
  page,
  server,
  openBrowser,
}) => {
  const credentials = newCredentials();
  await signUp(page, credentials);
  await expect(page.getByText('No photos yet')).toBeVisible();

  await pickPhotos(page, [
    await jpegFile('courtyard.jpg', { taken: '2009-11-20' }),
    await jpegFile('sideways.jpg', { taken: '2004-03-14', orientation: 6 }),
  ]);
  await expectSections(page, ['November 2009', 'March 2004']);

  const { token } = await apiClient(server.url).call('POST', '/auth/login', credentials);
  const api = apiClient(server.url, token);
  const stored = async (name: string) =>
    (await api.photos()).find((photo) => photo.fileName === name);
  await expect.poll(() => stored('sideways.jpg')).toMatchObject({ width: 480, height: 640 });
  await expect.poll(() => stored('courtyard.jpg')).toBeDefined();
  const tile = `photo-tile-${(await stored('courtyard.jpg')).id}`;

  await page.getByTestId(tile).click();
  await page.getByTestId('date-field').click();
  await page.getByTestId('date-text').fill('June 1985');
  await page.getByTestId('date-done').click();
  await page.getByTestId('story-input').fill(story);
  await page.getByTestId('save-photo').click();
  await expect
    .poll(() => stored('courtyard.jpg'))
    .toMatchObject({ takenAt: '1985-06-01', takenAtPrecision: 'month', story });

  await server.restart();
  await page.goto('/app/');
  const secondBrowser = await openBrowser();
  await signIn(secondBrowser, credentials);

  for (const browser of [page, secondBrowser]) {
    await expectSections(browser, ['March 2004', 'June 1985']);
    await expect(tiles(browser)).toHaveCount(2);
    await expect(
      browser.getByTestId(tile).locator('img[src^="blob:"]').last(),
    ).not.toHaveJSProperty('naturalWidth', 0);
    await browser.getByTestId(tile).click();
    await expect(browser.getByTestId('story-input')).toHaveValue(story);
  }
});

test('signing in to an unreachable server says so, and works once it is back', async ({
  page,
  server,
  account,
}) => {
  await page.goto('/app/');
  await page.getByTestId('email-input').fill(account.email);
  await page.getByTestId('password-input').fill(account.password);
  await server.stop();
  await page.getByTestId('sign-in').click();
  await expect(page.getByText("Can't reach the server.")).toBeVisible();

  await server.start();
  await page.getByTestId('sign-in').click();
  await expect(page.getByTestId('add-photos')).toBeVisible();
});

test('with the server down, the library stays readable and an edit waits for it', async ({
  page,
  server,
  account,
  api,
}) => {
  const photo = await api.addPhoto({ takenAt: '1998-03-01', takenAtPrecision: 'month', story });
  await signIn(page, account);
  await expectSections(page, ['March 1998']);

  await server.stop();
  await page.getByTestId(`photo-tile-${photo.id}`).click();
  await expect(page.getByTestId('story-input')).toHaveValue(story);
  await page.getByTestId('story-input').fill('Written while the server was down.');
  const refused = page.waitForEvent('requestfailed', (request) => request.method() === 'PATCH');
  await page.getByTestId('save-photo').click();
  await refused;

  await server.start();
  await page.goto('/app/');
  await expectSections(page, ['March 1998']);
  await expect
    .poll(() => api.photos())
    .toMatchObject([{ story: 'Written while the server was down.' }]);
});
