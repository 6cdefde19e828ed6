import { expect, signIn, test } from './support';
import { tile } from './support/grid';

test('a picture that a weak signal dropped arrives by itself', async ({ page, account, api }) => {
  const photo = await api.addPhoto();
  let requestCount = 0;
  await page.route(`**${photo.thumbUrl}`, (route) =>
    requestCount++ < 2 ? route.abort('connectionreset') : route.continue(),
  );
  await signIn(page, account);
  await expect(tile(page, photo).locator('img[src^="blob:"]')).toHaveJSProperty(
    'naturalWidth',
    427,
  );
  expect(requestCount).toBeGreaterThan(2);
});
