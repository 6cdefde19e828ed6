// Draws the app's icons from its mark.
import sharp from 'sharp';

/** `share` is how much of the square the mark's own square takes. */
const icons = [
  { name: 'icon', size: 1024, share: 0.875, isOnBlack: true },
  { name: 'favicon', size: 48, share: 1, isOnBlack: true },
  // Android's launchers and splash may show only a circle of 61% of the width.
  { name: 'mark', size: 1024, share: 0.625, isOnBlack: false },
];

for (const { name, size, share, isOnBlack } of icons) {
  const margin = (size * (1 - share)) / 2;
  const drawn = await sharp('app/public/mark.svg', { density: 300 })
    .resize(size * share)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: '#0000' })
    .toBuffer();
  await sharp(drawn)
    .flatten(isOnBlack && { background: '#000' })
    .png({ compressionLevel: 9 })
    .toFile(`app/assets/${name}.png`);
}
