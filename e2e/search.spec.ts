import { expect, signIn, test } from './support';
import { addMany } from './support/grid';

test('many results scroll to the last, and a new query starts at the top', async ({
  page,
  account,
  api,
}) => {
  await addMany(api, 60, (index) => ({
    takenAt: `${2000 - index}-01-01`,
    takenAtPrecision: 'year',
    story: `Harvest ${index % 2 ? 'rice' : 'jute'}`,
  }));
  await signIn(page, account);
  await page.getByTestId('show-stories').click();
  const results = page.getByTestId('search-result');
  await page.getByTestId('search-input').fill('harvest');
  await expect(page.getByTestId('search-count')).toContainText('60');
  await results.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(results.filter({ hasText: '1941' })).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await results.count()).toBeLessThan(40);

  await page.getByTestId('search-input').fill('harvest rice');
  await expect(results.filter({ hasText: '1999' })).toBeInViewport();
  await expect(results.filter({ hasText: 'jute' })).toHaveCount(0);
});
