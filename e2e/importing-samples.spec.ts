/** Real photos, which are not ours to ship. This runs when SAMPLES_DIR names their folder. */

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, pickPhotos, signIn, test } from './support';

interface Sample {
  file: string;
  width: number;
  height: number;
  takenOn: string | null;
  caption: string | null;
}

const folder = process.env.SAMPLES_DIR && join(process.env.SAMPLES_DIR, 'photos');

if (folder) {
  test('every sample gives its date, shape and caption', async ({ page, account, api }) => {
    const samples: Sample[] = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));
    await signIn(page, account);
    await pickPhotos(
      page,
      samples.map(({ file }) => join(folder, file)),
    );
    await expect(page.getByTestId('import-summary')).toBeVisible({ timeout: 150_000 });
    const stored = await api.photos();
    for (const { file, width, height, takenOn, caption } of samples) {
      const scale = Math.min(1, 2048 / Math.max(width, height));
      expect
        .soft(
          stored.find(({ fileName }) => fileName === file),
          file,
        )
        .toMatchObject({
          width: Math.round(width * scale),
          height: Math.round(height * scale),
          fileDate: takenOn && { date: takenOn },
          story: caption?.replaceAll('\r', '\n') ?? null,
        });
    }
  });
}
