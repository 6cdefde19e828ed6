import { expect, jpegFile, pickPhotos, signIn, test } from './support';
import { visit } from './support/audit';
import { addMany, tile, typeDate } from './support/grid';
import { enlargeText } from './support/text-size';

const scanned = { fileDate: { date: '2020-09-05', precision: 'day', source: 'scanned' } } as const;
const story = 'মুক্তিযুদ্ধের স্মৃতি, চাঁদপুর, 1968';

for (const [language, textScale] of [
  ['en', 1],
  ['bn', 2],
] as const) {
  test.describe(`on a small phone in "${language}", with text at ${textScale * 100}%`, () => {
    test.use({
      locale: language,
      viewport: { width: 320, height: 568 },
      contextOptions: { reducedMotion: 'reduce' },
    });
    test.beforeEach(({ page }) => enlargeText(page, textScale));

    test('the grid, dating and stories pass the audit', async ({ page, account, api }) => {
      const [print] = await addMany(api, 2, () => ({ ...scanned, story: 'First telling' }));
      const path = `/photos/${print!.id}`;
      await api.call('PATCH', path, { story, storyRevision: print!.storyRevision });
      await api.request('PATCH', path, { story: 'Another telling', storyRevision: null });
      await signIn(page, account);

      await visit(page, [], `photo-tile-${print!.id}`);
      await visit(page, ['show-years'], 'jump-to-2020');
      await visit(page, ['close-sheet', 'select-month-2020-09'], 'set-date');
      await visit(page, ['delete-selected'], 'confirm-action');
      await visit(page, ['confirm-cancel', 'set-date'], 'decade-1970');
      await visit(page, ['decade-1970', 'year-1972'], 'month-9');
      await visit(page, ['month-9'], 'day-16');
      await visit(page, ['date-done'], 'undo-dates');

      await visit(page, ['undo-dates', 'needs-date'], 'start-run');
      await visit(page, ['start-run'], 'suggestion-story');
      await visit(page, ['skip-photo', 'skip-photo'], 'finish-run');

      await visit(page, ['finish-run', 'back', 'needs-attention'], 'story-conflict');
      await visit(page, ['story-versions'], 'story-version');
      await visit(page, ['close-sheet', 'back', 'show-stories'], 'story-page');
      await page.getByTestId('search-input').fill('1968');
      await visit(page, [], 'search-result');
    });

    test('an import passes the audit', async ({ page, account }) => {
      await signIn(page, account);
      await visit(page, [], 'no-photos');

      const files = [await jpegFile('one.jpg'), await jpegFile('two.jpg')];
      const cut = { ...files[0]!, name: 'cut.jpg', buffer: files[0]!.buffer.subarray(0, 60) };
      let allowUploads = () => {};
      const allowed = new Promise<void>((resolve) => (allowUploads = resolve));
      await page.route('**/photos', (route) => allowed.then(() => route.continue()));
      await pickPhotos(page, [...files, cut]);
      await visit(page, ['import-progress'], 'failed-upload');
      allowUploads();
      await visit(page, ['close-sheet'], 'set-one-date');
    });
  });
}

test('photos are selected and dated by keyboard alone', async ({ page, account, api }) => {
  const print = await api.addPhoto(scanned);
  await signIn(page, account);
  await page.getByTestId('select-photos').press('Enter');
  await tile(page, print).press('Space');
  await expect(tile(page, print)).toBeChecked();

  await page.getByTestId('set-date').press('Enter');
  await expect(page.getByTestId('close-sheet')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('date-control')).toBeHidden();
  await expect(page.getByTestId('set-date')).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(page.getByTestId('close-sheet')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.type('June 1985\n');
  await expect.poll(api.photos).toMatchObject([{ takenAt: '1985-06-01' }]);
});

test('Tab reaches every photo of a long grid, in order', async ({ page, account, api }) => {
  const photos = await addMany(api, 40, (index) => ({
    takenAt: `${2020 - index}-01-01`,
    takenAtPrecision: 'year',
  }));
  await signIn(page, account);
  await tile(page, photos[0]!).focus();
  for (const photo of photos.slice(1)) {
    await tile(page, photo).waitFor();
    // The first stop is the section's own button.
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(tile(page, photo)).toBeFocused();
  }
});

test('Back returns the keyboard to the photo that it opened', async ({ page, account, api }) => {
  const photos = await addMany(api, 5, () => scanned);
  await signIn(page, account);
  await tile(page, photos[3]!).press('Enter');
  await page.getByTestId('delete-photo').focus();
  await page.goBack();
  await expect(tile(page, photos[3]!)).toBeFocused();

  await test.step('but a control that is still in view keeps it', async () => {
    await page.getByTestId('show-stories').press('Enter');
    await expect(tile(page, photos[3]!)).toBeHidden();
    await page.getByTestId('show-photos').press('Enter');
    await expect(tile(page, photos[3]!)).toBeVisible();
    await expect(page.getByTestId('show-photos')).toBeFocused();
  });
});

test('the browser’s Back leaves no question behind, and asks before losing a date', async ({
  page,
  account,
  api,
}) => {
  const print = await api.addPhoto(scanned);
  await signIn(page, account);
  await tile(page, print).click();
  await page.getByTestId('delete-photo').click();
  await page.getByTestId('confirm-action').waitFor();
  await page.goBack();
  await expect(page.getByTestId('confirm-action')).toBeHidden();

  await page.goto('/app/photos');
  await tile(page, print).click();
  await typeDate(page, '1975');
  await page.evaluate(() => history.back());
  await expect(page.getByText('Leave without saving the date?')).toBeVisible();
  await page.getByTestId('confirm-cancel').click();
  await page.getByTestId('save-photo').click();
  await expect.poll(api.photos).toMatchObject([{ takenAt: '1975-01-01' }]);
});

for (const [reducedMotion, fades] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`with motion set to "${reducedMotion}", a sheet ${fades ? 'fades in' : 'just appears'}`, async ({
    page,
    account,
    api,
  }) => {
    await api.addPhoto();
    await page.emulateMedia({ reducedMotion });
    await signIn(page, account);
    const seen = await page.evaluateHandle(() => {
      const motion = { hasRun: false };
      addEventListener('animationstart', () => (motion.hasRun = true), true);
      return motion;
    });
    await page.getByTestId('show-years').click();
    await page.getByTestId('close-sheet').click();
    expect(await seen.jsonValue()).toEqual({ hasRun: fades });
  });
}
