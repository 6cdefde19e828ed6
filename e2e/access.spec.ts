import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, signIn, test } from './support';

/** Polls, because a screen that is still fading in has too little contrast. */
async function expectAccessible(page: Page, screen: string) {
  await page.evaluate(axe.source);
  const violations = () =>
    page.evaluate(async () => {
      const results = await window.axe.run({
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      });
      return results.violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
    });
  await expect.poll(violations, { message: screen }).toEqual([]);
}

for (const language of ['en', 'bn']) {
  test.describe(`axe finds no WCAG AA violation in "${language}"`, () => {
    test.use({ locale: language });

    test('on Welcome and sign-up', async ({ page }) => {
      await page.goto('/app/');
      await expect(page.getByTestId('sign-in')).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      await expectAccessible(page, 'Welcome');

      await page.getByTestId('show-sign-up').click();
      await expect(page.getByTestId('name-input')).toBeVisible();
      await expectAccessible(page, 'Sign-up');
    });

    test('on Photos, a photo and its date control', async ({ page, account, api }) => {
      await api.addPhoto();
      const photo = await api.addPhoto({
        takenAt: '1998-03-01',
        takenAtPrecision: 'month',
        story: 'ঈদের সকাল',
      });
      await signIn(page, account);
      const tile = page.getByTestId(`photo-tile-${photo.id}`);
      await expect(tile).toBeVisible();
      await expectAccessible(page, 'Photos');

      await tile.click();
      await expect(page.getByTestId('story-input')).toBeVisible();
      await expectAccessible(page, 'A photo');

      await page.getByTestId('date-field').click();
      await expect(page.getByTestId('date-text')).toBeVisible();
      await expectAccessible(page, 'The date control');
    });
  });
}
