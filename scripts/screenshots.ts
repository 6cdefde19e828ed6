// Draws the README's picture from the real app, with drawn photos.
import sharp from 'sharp';

import { withBrowser } from '../bench/support/app';
import { phoneScreen, signIn } from '../e2e/support/browser';
import { drawPhoto, type Light, type Scene } from './lib/drawn-photos';

const GAP = 16;
const { width, height } = phoneScreen.viewport;
const stories = {
  en: 'Every Eid we took the first boat to Nanu’s house. Abba paid the boatman in mangoes.',
  bn: 'সেদিন খুব বৃষ্টি ছিল। আমরা সিলেটের বাড়ি থেকে হেঁটে নদীর ঘাটে গিয়েছিলাম।',
};
const months: Record<string, [Scene, Light, story?: string][]> = {
  '1998-03-01': [
    ['river', 'dusk'],
    ['family', 'morning'],
    ['home', 'monsoon'],
    ['walk', 'morning'],
    ['home', 'dusk'],
    ['family', 'dusk', stories.bn],
  ],
  '1985-06-01': [
    ['family', 'sepia'],
    ['river', 'sepia', stories.en],
    ['home', 'sepia'],
  ],
  '1962-11-01': [
    ['walk', 'grey'],
    ['home', 'grey'],
    ['river', 'grey'],
  ],
};

const shots = await withBrowser(async ({ page, account }) => {
  let pickOrder = 0;
  for (const [takenAt, photos] of Object.entries(months)) {
    for (const [scene, light, story] of photos) {
      const meta = { takenAt, takenAtPrecision: 'month', story, pickOrder: pickOrder++ } as const;
      await account.api.addPhoto(meta, await drawPhoto(scene, light));
    }
  }

  const taken: Buffer[] = [];
  async function shoot(): Promise<void> {
    // Long enough for pictures to load and a screen to slide in.
    await page.waitForTimeout(2500);
    taken.push(await page.screenshot());
  }
  async function tap(...testIds: string[]): Promise<void> {
    for (const testId of testIds) await page.getByTestId(testId).first().click();
  }

  await signIn(page, account);
  await shoot();
  await account.api.addPhoto({ pickOrder: 0 }, await drawPhoto('walk', 'sepia'));
  await account.api.addPhoto(
    { pickOrder: 1, fileName: 'Eid 1974.jpg' },
    await drawPhoto('family', 'grey'),
  );
  await tap('refresh-photos', 'needs-date', 'start-run', 'decade-1970', 'year-1972');
  await shoot();
  await page.goto('/app/');
  await tap('show-stories');
  await shoot();
  await tap('tab-settings', 'language-bn', 'tab-photos');
  await page.getByTestId('story-page').filter({ hasText: stories.bn }).getByRole('button').click();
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
  .png({ compressionLevel: 9 })
  .toFile('docs/screens.png');
