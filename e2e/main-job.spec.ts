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
import { appIsKept } from './support/screens';
import { gridOrder, tile, typeDate } from './support/grid';

const story = 'নানার বাড়ির উঠোনে, বৃষ্টির পরে। We had just come home.';

const expectGrid = (page: Page, order: string[]) =>
  expect.poll(() => gridOrder(page)).toEqual(order);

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

  const { token } = await apiClient(server.url).call('POST', '/auth/login', credentials);
  const api = apiClient(server.url, token);
  const stored = async (name: string) =>
    (await api.photos()).find((photo) => photo.fileName === name);
  await expect.poll(() => stored('sideways.jpg')).toMatchObject({ width: 480, height: 640 });
  await expect.poll(() => stored('courtyard.jpg')).toBeDefined();
  const courtyard = await stored('courtyard.jpg');
  const sideways = await stored('sideways.jpg');
  await expectGrid(page, ['November 2009', courtyard.id, 'March 2004', sideways.id]);

  await tile(page, courtyard).click();
  await typeDate(page, 'June 1985');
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
    await expectGrid(browser, ['March 2004', sideways.id, 'June 1985', courtyard.id]);
    await expect(tile(browser, courtyard).locator('img[src^="blob:"]').last()).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
    await tile(browser, courtyard).click();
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

test('with the server down, the app opens, the library is readable and an edit waits for it', async ({
  page,
  server,
  account,
  api,
}) => {
  const photo = await api.addPhoto({ takenAt: '1998-03-01', takenAtPrecision: 'month', story });
  await signIn(page, account);
  await expectGrid(page, ['March 1998', photo.id]);

  await appIsKept(page);
  await server.stop();
  await page.reload();
  await tile(page, photo).click();
  await expect(page.getByTestId('story-input')).toHaveValue(story);
  await page.getByTestId('story-input').fill('Written while the server was down.');
  const refused = page.waitForEvent('requestfailed', (request) => request.method() === 'PATCH');
  await page.getByTestId('save-photo').click();
  await refused;

  await server.start();
  await page.goto('/app/');
  await expectGrid(page, ['March 1998', photo.id]);
  await expect
    .poll(() => api.photos())
    .toMatchObject([{ story: 'Written while the server was down.' }]);
});
