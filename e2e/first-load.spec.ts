import type { Page } from '@playwright/test';

import { expect, signIn, test } from './support';
import { addMany, tile } from './support/grid';

const faces = (page: Page, status: FontFaceLoadStatus) =>
  page.evaluate(
    (wanted) =>
      [...document.fonts].filter((face) => face.status === wanted).map((face) => face.family),
    status,
  );

test('Welcome fetches only the faces that it draws', async ({ page }) => {
  await page.goto('/app/');
  await expect.poll(() => faces(page, 'loaded')).toContain('NotoSansBengali_700Bold');
  expect(await faces(page, 'unloaded')).toContain('TiroBangla_400Regular');
  await page.getByTestId('language-bn').click();
  await expect.poll(() => faces(page, 'loaded')).toContain('TiroBangla_400Regular');
});

test('a photo opens while zoom and the fonts cannot be fetched, and they come on reconnecting', async ({
  page,
  context,
  account,
  api,
}) => {
  const [photo] = await addMany(api, 1, () => ({}));
  const firstPage = await (await page.request.get('/app/')).text();
  await page.route(/TiroBangla|\.js$/, (route) =>
    firstPage.includes(new URL(route.request().url()).pathname) ? route.continue() : route.abort(),
  );
  await signIn(page, account);
  await tile(page, photo!).click();
  await expect(page.getByTestId('zoom-awaited').getByTestId('full-photo')).toBeVisible();
  await expect.poll(() => faces(page, 'error')).toContain('TiroBangla_400Regular');

  await context.setOffline(true);
  await page.unrouteAll();
  await context.setOffline(false);
  await expect(page.getByTestId('zoom-awaited')).toBeHidden({ timeout: 30_000 });
  await expect(page.getByTestId('full-photo')).toBeVisible();
  await expect.poll(() => faces(page, 'error'), { timeout: 30_000 }).toEqual([]);
  expect(await faces(page, 'unloaded')).toEqual([]);
});
