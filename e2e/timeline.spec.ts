import type { Page } from '@playwright/test';

import { expect, jpegFile, newCredentials, pickPhotos, signIn, signUp, test } from './support';
import { addMany, anyTile, gridOrder, tile, typeDate } from './support/grid';

const camera = (date: string, time = '12:00:00') =>
  ({ fileDate: { date, time, precision: 'day', source: 'camera' } }) as const;

/** Twelve photos a year, from 2020 back. */
const twelveAYear = (index: number) => camera(`${2020 - Math.floor(index / 12)}-05-10`);

async function saveAndLeave(page: Page) {
  await page.getByTestId('save-photo').click();
  await expect(page.getByTestId('date-origin')).not.toHaveText('Not saved yet');
  await page.getByTestId('back').click();
}

test('check 1: a new account’s Photos shows the empty state', async ({ page }) => {
  await signUp(page, newCredentials());
  await expect(page.getByText('No photos yet')).toBeVisible();
  await expect(page.getByTestId('add-photos')).toBeVisible();
});

test('check 2: a photo dated June 1985 moves to that month, below the newer ones', async ({
  page,
  account,
  api,
}) => {
  await signIn(page, account);
  const days = ['2021-03-04', '2019-08-09', '2023-01-31'];
  await pickPhotos(
    page,
    await Promise.all(days.map((taken) => jpegFile(`${taken}.jpg`, { taken }))),
  );
  await expect.poll(async () => (await api.photos()).length).toBe(3);
  const stored = await api.photos();
  const [march, august, january] = days.map((day) => stored.find((p) => p.fileDate?.date === day)!);

  await tile(page, january!).click();
  await expect(page.getByTestId('date-origin')).toHaveText('From the camera');
  await typeDate(page, 'June 1985');
  await saveAndLeave(page);

  await expect
    .poll(() => gridOrder(page))
    .toEqual(['March 2021', march!.id, 'August 2019', august!.id, 'June 1985', january!.id]);
});

test('check 3: a year-only photo sits under "1970", directly below January 1970', async ({
  page,
  account,
  api,
}) => {
  const print = await api.addPhoto();
  const january = await api.addPhoto({ takenAt: '1970-01-01', takenAtPrecision: 'month' });
  await signIn(page, account);

  await tile(page, print).click();
  await expect(page.getByTestId('date-origin')).toContainText('No date yet');
  for (const id of ['date-field', 'decade-1970', 'year-1970', 'date-done'])
    await page.getByTestId(id).click();
  await saveAndLeave(page);

  await expect.poll(() => gridOrder(page)).toEqual(['January 1970', january.id, '1970', print.id]);
  await expect
    .poll(async () => (await api.photos()).find(({ id }) => id === print.id))
    .toMatchObject({ takenAt: '1970-01-01', takenAtPrecision: 'year' });
});

test('check 4: Save refuses tomorrow, and other bad dates by name', async ({
  page,
  account,
  api,
}) => {
  const photo = await api.addPhoto();
  // Late evening in Dhaka, so that the server's own rule would let tomorrow through.
  await page.clock.install({ time: new Date('2024-03-10T23:00:00+06:00') });
  await signIn(page, account);
  await tile(page, photo).click();

  for (const [text, refusal] of [
    ['11 March 2024', "Date can't be in the future."],
    ['1849', "Date can't be before 1850."],
    ['30 February 1990', "That date doesn't exist."],
  ] as const) {
    await typeDate(page, text);
    await page.getByTestId('save-photo').click();
    await expect(page.getByText(refusal)).toBeVisible();
  }
  expect(await api.photos()).toMatchObject([{ takenAt: null }]);

  await typeDate(page, '10 March 2024');
  await page.getByTestId('save-photo').click();
  await expect.poll(api.photos).toMatchObject([{ takenAt: '2024-03-10' }]);
});

test('a library that cannot be fetched says so, and is not called empty', async ({
  page,
  account,
  api,
}) => {
  const photo = await api.addPhoto();
  await page.route(/\/photos\?/, (route) => route.abort());
  await signIn(page, account);
  await expect(page.getByText('Couldn’t show your photos')).toBeVisible();
  await expect(page.getByText('No photos yet')).toBeHidden();

  await page.unrouteAll();
  await page.getByTestId('refresh-photos').click();
  await expect(tile(page, photo)).toBeVisible();
});

test('a photo leads to its neighbours, zooms, and is deleted after a question', async ({
  page,
  account,
  api,
}) => {
  const [first, , third] = await addMany(api, 3, (index) => ({
    ...camera(`2001-02-0${3 - index}`),
    story: index < 2 ? 'By the pond' : null,
  }));
  await signIn(page, account);
  await tile(page, first!).click();
  const date = page.getByTestId('date-field');
  const picture = page.getByTestId('full-photo');

  await expect(date).toContainText('3 February 2001');
  await page.keyboard.press('ArrowRight');
  await expect(date).toContainText('2 February 2001');

  await expect(page.getByTestId('zoom-awaited')).toHaveCount(0);
  await page.mouse.move(80, 200);
  await page.mouse.down();
  await page.mouse.move(300, 205, { steps: 8 });
  await page.mouse.up();
  await expect(date).toContainText('3 February 2001');

  await page.getByTestId('next-without-story').click();
  await expect(date).toContainText('1 February 2001');

  await expect(async () => {
    await page.mouse.dblclick(195, 200, { delay: 30 });
    await expect
      .poll(async () => (await picture.boundingBox())?.width, { timeout: 2000 })
      .toBeGreaterThan(800);
  }).toPass();

  await page.getByTestId('delete-photo').click();
  await expect(page.getByText('The photo and its story will be removed')).toBeVisible();
  await page.getByTestId('confirm-action').click();
  await expect(tile(page, first!)).toBeVisible();
  await expect(tile(page, third!)).toBeHidden();
  await expect.poll(async () => (await api.photos()).length).toBe(2);
});

test('a large library: years, scrubber, a steady position and few mounted tiles', async ({
  page,
  account,
  api,
}) => {
  const photos = await addMany(api, 360, twelveAYear);
  await signIn(page, account);
  const anchor = tile(page, photos[12 * 15 + 6]!);
  const anchorTop = async () => Math.round((await anchor.boundingBox())!.y);
  const mountedCount = () => page.locator(anyTile).count();

  await test.step('the list of years jumps to a year', async () => {
    await page.getByTestId('show-years').click();
    await expect(page.getByTestId('jump-to-1991')).toContainText('12 photos');
    await page.getByTestId('jump-to-2005').click();
    await expect(anchor).toBeInViewport();
    await page.mouse.move(150, 400);
    await page.mouse.wheel(0, 150);
    await expect(page.getByTestId('pinned-month')).toContainText('May 2005');
    await expect(tile(page, photos[12 * 15]!)).not.toBeInViewport({ ratio: 0.5 });
  });
  const top = await anchorTop();

  await test.step('photos that arrive above, also in the same month, move nothing', async () => {
    await addMany(api, 9, (index) => camera(index < 3 ? '2022-01-01' : '2005-05-20'));
    await page.getByTestId('refresh-photos').click();
    await expect(page.getByTestId('pinned-month')).toContainText('18 photos');
    await expect.poll(anchorTop).toBe(top);
  });

  await test.step('nor does a photo that is opened and re-dated', async () => {
    await tile(page, photos[12 * 15 + 11]!).click();
    await typeDate(page, '2019');
    expect(await mountedCount()).toBeLessThan(150);
    await saveAndLeave(page);
    await expect(page.getByTestId('pinned-month')).toContainText('17 photos');
    await expect.poll(anchorTop).toBe(top);
  });

  await test.step('nor another tab', async () => {
    await page.getByTestId('tab-settings').click();
    await expect(anchor).toBeHidden();
    expect(await mountedCount()).toBeLessThan(150);
    await page.getByTestId('tab-photos').click();
    await expect.poll(anchorTop).toBe(top);
  });

  await test.step('nor the stories', async () => {
    await page.getByTestId('show-stories').click();
    await expect(anchor).toBeHidden();
    await page.getByTestId('show-photos').click();
    await expect.poll(anchorTop).toBe(top);
  });

  await test.step('the scrubber reaches the oldest month', async () => {
    await expect(async () => {
      await page.mouse.up();
      await page.mouse.move(150, 400);
      await page.mouse.wheel(0, 10);
      await page.getByTestId('scrubber').hover({ timeout: 1500 });
      await page.mouse.down();
      await page.mouse.move(380, 843, { steps: 5 });
      await expect(page.getByTestId('scrubber-month')).toHaveText('May 1991', { timeout: 3000 });
    }).toPass();
    await page.mouse.up();
    await expect(tile(page, photos.at(-1)!)).toBeInViewport();
    expect(await mountedCount()).toBeLessThan(150);
  });
});
