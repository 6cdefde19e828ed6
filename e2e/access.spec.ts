import { expect, signIn, test } from './support';
import { audit } from './support/audit';

for (const language of ['en', 'bn']) {
  test.describe(`axe finds no WCAG AA violation in "${language}"`, () => {
    test.use({ locale: language });

    test('on Welcome and sign-up', async ({ page }) => {
      await page.goto('/app/');
      await expect(page.getByTestId('sign-in')).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      await audit(page, 'Welcome');

      await page.getByTestId('show-sign-up').click();
      await expect(page.getByTestId('name-input')).toBeVisible();
      await audit(page, 'Sign-up');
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
      await audit(page, 'Photos');

      await tile.click();
      await expect(page.getByTestId('story-input')).toBeVisible();
      await audit(page, 'A photo');

      await page.getByTestId('date-field').click();
      await expect(page.getByTestId('date-text')).toBeVisible();
      await audit(page, 'The date control');
    });
  });
}
