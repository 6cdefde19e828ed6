import type { Page } from '@playwright/test';

import { expect, jpegFile, pickPhotos, signIn, test, type Api } from './support';
import { addMany, gridOrder, tile, typeDate } from './support/grid';

const scanned = { fileDate: { date: '2020-04-05', precision: 'day', source: 'scanned' } } as const;
const LONG_PRESS = { delay: 900 };

async function tapAll(page: Page, testIds: string[]) {
  for (const id of testIds) await page.getByTestId(id).click();
}

async function storedDates(api: Api) {
  const photos = (await api.photos()).sort((first, second) => first.pickOrder - second.pickOrder);
  return photos.map(({ takenAt, takenAtPrecision }) => takenAt && `${takenAt} ${takenAtPrecision}`);
}

/** Another device sets 1980, and this one hears of it on reconnecting. */
async function dateElsewhere(page: Page, api: Api, { id }: { id: string }) {
  await page.context().setOffline(true);
  await page.getByTestId('offline-banner').waitFor();
  await api.call('PATCH', `/photos/${id}`, { takenAt: '1980-01-01', takenAtPrecision: 'year' });
  await page.context().setOffline(false);
}

test('40 prints are dated in 5 taps, offline, and Undo restores each', async ({
  page,
  account,
  api,
  context,
}) => {
  const prints = await addMany(api, 40, (index) => ({
    ...scanned,
    story: index === 3 ? 'The new bridge' : null,
    ...(index === 0 && { takenAt: '2020-04-30', takenAtPrecision: 'day' }),
  }));
  const before = await storedDates(api);
  await signIn(page, account);
  await tile(page, prints[0]!).waitFor();
  await context.setOffline(true);

  await tapAll(page, ['select-month-2020-04', 'set-date', 'decade-1970', 'year-1972', 'date-done']);
  await expect(page.getByText('40 photos dated 1972')).toBeVisible();
  await expect
    .poll(async () => (await gridOrder(page)).slice(0, 7))
    .toEqual(['1972', ...prints.slice(0, 6).map(({ id }) => id)]);

  await context.setOffline(false);
  await expect.poll(() => storedDates(api)).toEqual(Array(40).fill('1972-01-01 year'));
  expect((await api.photos()).filter(({ story }) => story)).toMatchObject([{ id: prints[3]!.id }]);

  await page.getByTestId('undo-dates').click();
  await expect(page.getByTestId('needs-date')).toContainText('Needs a date (39)');
  await expect.poll(() => storedDates(api)).toEqual(before);
});

test('long presses select a range, which refuses a future date and can be deleted', async ({
  page,
  account,
  api,
}) => {
  const prints = await addMany(api, 8, () => scanned);
  await signIn(page, account);
  await tile(page, prints[1]!).click(LONG_PRESS);
  await tile(page, prints[5]!).click(LONG_PRESS);
  await tile(page, prints[2]!).click();
  await expect(page.getByTestId('selected-count')).toHaveText('4 selected');

  await page.getByTestId('set-date').click();
  await page.getByTestId('date-text').fill(`June ${new Date().getFullYear() + 2}`);
  await page.getByTestId('date-done').click();
  await expect(page.getByText("Date can't be in the future.")).toBeVisible();

  await tapAll(page, ['close-sheet', 'delete-selected', 'confirm-action']);
  await expect
    .poll(() => gridOrder(page))
    .toEqual(['April 2020', ...[0, 2, 6, 7].map((index) => prints[index]!.id)]);
  await expect.poll(() => storedDates(api)).toEqual(Array(4).fill(null));
});

test('a run dates the next print in one tap, and applies nothing unasked', async ({
  page,
  account,
  api,
}) => {
  await addMany(api, 4, (index) => ({ ...scanned, story: index > 1 ? '১৯৬৮ সালের ঈদ' : null }));
  await signIn(page, account);
  await tapAll(page, ['needs-date', 'start-run', 'choose-date', 'decade-1960', 'year-1965']);
  await tapAll(page, ['month-6', 'date-done']);

  await expect(page.getByText('2 of 4')).toBeVisible();
  await page.getByTestId('suggestion-previous').click();
  await expect(page.getByText('3 of 4')).toBeVisible();
  await page.getByTestId('skip-photo').click();
  await expect(page.getByText('4 of 4')).toBeVisible();
  await page.getByTestId('suggestion-story').click();

  await expect(page.getByText('1 photo still needs a date.')).toBeVisible();
  await expect
    .poll(() => storedDates(api))
    .toEqual(['1965-06-01 month', '1965-06-01 month', null, '1968-01-01 year']);

  await page.getByTestId('undo-dates').click();
  await expect(page.getByText('4 of 4')).toBeVisible();
  await expect(page.getByTestId('suggestion-previous')).toContainText('June 1965');
  await expect.poll(async () => (await storedDates(api))[3]).toBeNull();
});

test('a run offers the years beside the picture, from the last print’s decade', async ({
  page,
  account,
  api,
}) => {
  await addMany(api, 2, () => scanned);
  await signIn(page, account);
  await tapAll(page, ['needs-date', 'start-run', 'decade-1970', 'year-1972', 'year-1978']);
  await expect.poll(() => storedDates(api)).toEqual(['1972-01-01 year', '1978-01-01 year']);
});

test('a guess is confirmed in one tap, retyped, and cleared back to the file’s', async ({
  page,
  account,
  api,
}) => {
  const print = await api.addPhoto(scanned);
  await signIn(page, account);
  await tile(page, print).click();
  const origin = page.getByTestId('date-origin');

  await expect(origin).toHaveText('The day it was scanned');
  await page.getByTestId('confirm-date').click();
  await expect.poll(() => storedDates(api)).toEqual(['2020-04-05 day']);

  await page.getByTestId('date-field').click();
  await page.getByTestId('date-text').fill('১৬ ডিসেম্বর ১৯৭১');
  await expect(page.getByTestId('date-understood')).toHaveText('16 December 1971');
  await page.getByTestId('date-text').fill('3/4/1890');
  await expect(page.getByTestId('date-done')).toBeDisabled();
  await expect(page.getByRole('button', { name: '4 March 1890' })).toBeVisible();
  await page.getByRole('button', { name: '3 April 1890' }).click();
  await tapAll(page, ['date-done', 'back']);

  await expect(page.getByText('Leave without saving the date?')).toBeVisible();
  await tapAll(page, ['confirm-cancel', 'save-photo']);
  await expect.poll(() => storedDates(api)).toEqual(['1890-04-03 day']);

  await tapAll(page, ['date-field', 'date-clear', 'save-photo']);
  await expect(origin).toHaveText('The day it was scanned');
  await expect.poll(() => storedDates(api)).toEqual([null]);
});

test('a date set on another device stays until the person chooses theirs', async ({
  page,
  account,
  api,
}) => {
  const print = await api.addPhoto(scanned);
  await signIn(page, account);
  await tile(page, print).click();
  await page.getByTestId('date-field').click();
  await dateElsewhere(page, api, print);
  await expect(page.getByTestId('date-field')).toContainText('1980');
  await tapAll(page, ['decade-1970', 'year-1974', 'date-done']);
  await typeDate(page, '1975');
  await page.getByTestId('save-photo').click();

  await expect(page.getByRole('button', { name: 'Keep 1980' })).toBeVisible();
  expect(await storedDates(api)).toEqual(['1980-01-01 year']);
  await tapAll(page, ['back', 'needs-attention']);
  await page.getByRole('button', { name: 'Change to 1975' }).click();
  await expect.poll(() => storedDates(api)).toEqual(['1975-01-01 year']);
  await expect(page.getByTestId('date-conflict')).toBeHidden();
});

test('one date for many says what it replaces, and spares a date that arrives meanwhile', async ({
  page,
  account,
  api,
}) => {
  const prints = await addMany(api, 3, (index) => ({
    ...scanned,
    ...(index === 0 && { takenAt: '2020-04-30', takenAtPrecision: 'day' }),
  }));
  await signIn(page, account);
  await tapAll(page, ['select-month-2020-04', 'set-date']);
  await expect(page.getByText('This replaces a date that you set on 1 photo.')).toBeVisible();

  await dateElsewhere(page, api, prints[2]!);
  await expect.poll(() => gridOrder(page)).toContain('1980');

  await tapAll(page, ['decade-1970', 'year-1972', 'date-done']);
  await expect(page.getByTestId('needs-attention')).toBeVisible();
  await expect
    .poll(() => storedDates(api))
    .toEqual(['1972-01-01 year', '1972-01-01 year', '1980-01-01 year']);
});

test('the import’s summary gives one date to the photos that need one', async ({
  page,
  account,
  api,
}) => {
  await signIn(page, account);
  await pickPhotos(page, [
    await jpegFile('print-a.jpg'),
    await jpegFile('print-b.jpg'),
    await jpegFile('camera.jpg', { taken: '2015-03-02' }),
  ]);
  await tapAll(page, ['set-one-date', 'decade-1960', 'year-1965', 'date-done']);
  await expect(page.getByTestId('import-summary').getByRole('status')).toHaveText('3 added');
  await expect.poll(() => storedDates(api)).toEqual(['1965-01-01 year', '1965-01-01 year', null]);
});
