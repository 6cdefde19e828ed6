import type { Page } from '@playwright/test';

import { expect, jpegFile, pickPhotos, signIn, test } from './support';
import { batch, isUpload, summary, tiles } from './support/importing';

test('an import outlasts a lost reply, a cut network and a reload', async ({
  page,
  context,
  account,
  api,
}) => {
  let seen = 0;
  await page.route(isUpload, async (route) => {
    if (route.request().method() !== 'POST' || ++seen <= 3) return route.continue();
    if (seen === 4) await route.fetch();
    await route.abort();
  });
  await signIn(page, account);
  await pickPhotos(page, await batch(9));
  await expect(tiles(page)).toHaveCount(9);
  await expect.poll(async () => (await api.photos()).length).toBe(4);
  await page.reload();
  await page.getByTestId('import-progress').click();
  await expect(page.getByText('4 of 9 done')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  await expect(summary(page)).toContainText('9 added');
  expect(await api.photos()).toHaveLength(9);
});

/** Leaves one photo waiting, with uploads cut off until the page's routes are removed. */
async function startPaused(page: Page) {
  await page.route(isUpload, (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await pickPhotos(page, [await jpegFile('first.jpg', { taken: '1900-06-15' })]);
  await togglePause(page);
}

async function togglePause(page: Page) {
  await page.getByTestId('import-progress').click();
  await page.getByTestId('pause-import').click();
  await page.getByTestId('close-sheet').click();
}

test('photos on screen get their pictures before those picked ahead of them', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await startPaused(page);
  const years = Array.from({ length: 40 }, (_, index) => 1950 + index);
  await pickPhotos(
    page,
    await Promise.all(years.map((year) => jpegFile(`${year}.jpg`, { taken: `${year}-06-15` }))),
  );
  await expect(page.getByLabel('Photo, 15 June 1989')).toBeInViewport();
  const shrunkNames = await page.evaluateHandle(() => {
    const names: string[] = [];
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (job) {
      names.push(job.file.name);
      send.call(this, job);
    };
    return names;
  });
  await togglePause(page);
  await expect.poll(() => shrunkNames.jsonValue()).toHaveLength(40);
  const order = await shrunkNames.jsonValue();
  expect(order.indexOf('1989.jpg')).toBeLessThan(order.indexOf('1950.jpg'));
});

test('two tabs that pick overlapping photos store each once', async ({
  page,
  context,
  account,
  api,
}) => {
  await signIn(page, account);
  const other = await context.newPage();
  await other.goto('/app/');
  const files = await batch(9);
  await pickPhotos(page, files.slice(0, 6));
  await pickPhotos(other, files.slice(3));
  await expect(tiles(page)).toHaveCount(9);
  await expect.poll(async () => (await api.photos()).length).toBe(9);
  for (const tab of [page, other]) {
    await expect(tab.getByTestId('import-progress')).toBeHidden();
    await expect(tiles(tab)).toHaveCount(9);
  }
});

test('photos picked during a pause wait unshrunk, and carry on after a reload', async ({
  page,
  account,
  api,
}) => {
  await signIn(page, account);
  await startPaused(page);
  await pickPhotos(page, await batch(3));
  await expect(tiles(page)).toHaveCount(4);
  const keptFiles = () =>
    page.evaluate(
      () =>
        new Promise((resolve) => {
          const opening = indexedDB.open('staged-files');
          opening.onsuccess = () => {
            const counting = opening.result.transaction('files').objectStore('files').count();
            counting.onsuccess = () => resolve(counting.result);
          };
        }),
    );
  await expect.poll(keptFiles).toBe(4);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(summary(page)).toContainText('4 added');
  expect(await api.photos()).toHaveLength(4);
  await expect.poll(keptFiles).toBe(0);
});
