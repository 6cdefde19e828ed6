import type { Shrunk } from '../picking.types';

export interface ShrinkJob {
  file: Blob;
  edge: number;
  quality: number;
}

/** Closes the bitmap. Transparent parts come out white. */
export async function drawJpeg(bitmap: ImageBitmap, { edge, quality }: ShrinkJob): Promise<Shrunk> {
  const scale = Math.min(1, edge / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  try {
    const pen = canvas.getContext('2d', { alpha: false })!;
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(bitmap, 0, 0, width, height);
    return { image: await canvas.convertToBlob({ type: 'image/jpeg', quality }), width, height };
  } finally {
    bitmap.close();
    // Frees the pixels now: the collector would let dozens of canvases pile up.
    canvas.width = 0;
  }
}
