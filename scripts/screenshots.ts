// Draws the README's picture from the real app, with generated photos.
import sharp from 'sharp';

import { withBrowser } from '../bench/support/app';
import { phoneScreen, signIn } from '../e2e/support/browser';

const GAP = 16;
const { width, height } = phoneScreen.viewport;
const story = 'সেদিন খুব বৃষ্টি ছিল। আমরা সিলেটের বাড়ি থেকে হেঁটে নদীর ঘাটে গিয়েছিলাম।';

const shots = await withBrowser(async ({ page, account }) => {
  const { api } = account;
  for (const takenAt of [
    '1998-03-01',
    '1998-03-01',
    '1998-03-01',
    '1998-03-01',
    '1985-06-01',
    '1985-06-01',
    '1971-12-01',
  ]) {
    await api.addPhoto({ takenAt, takenAtPrecision: 'month' });
  }
  const { id } = await api.addPhoto({ takenAt: '1985-06-01', takenAtPrecision: 'month', story });
  await api.call('PATCH', '/me', { aiConsent: true });

  const taken: Buffer[] = [];
  async function shoot(): Promise<void> {
    // Long enough for pictures to load and a screen to slide in.
    await page.waitForTimeout(2500);
    taken.push(await page.screenshot());
  }
  await page.goto('/app/');
  await page.getByTestId('sign-in').waitFor();
  await shoot();
  await signIn(page, account);
  await shoot();
  await page
    .context()
    .addInitScript(
      "for (const [key, value] of Object.entries({ language: 'bn-BD', languages: ['bn-BD'] })) Object.defineProperty(navigator, key, { value })",
    );
  await page.reload();
  await page.getByTestId(`photo-tile-${id}`).click();
  await shoot();
  await page.getByTestId('back').click();
  await page.getByTestId('tab-insight').click();
  await page.getByTestId('generate').click();
  await shoot();
  return taken;
});

await sharp({
  create: {
    width: shots.length * (width + GAP) + GAP,
    height: height + 2 * GAP,
    channels: 3,
    background: '#E9E9EB',
  },
})
  .composite(shots.map((input, index) => ({ input, left: GAP + index * (width + GAP), top: GAP })))
  .png({ palette: true })
  .toFile('docs/screens.png');
