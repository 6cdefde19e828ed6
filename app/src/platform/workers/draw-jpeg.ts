import type { Shrunk } from '../picking.types';

export interface ShrinkJob {
  file: Blob;
  edge: number;
  quality: number;
  /** An EXIF orientation that the decoder does not apply. */
  orientation?: number;
}

const isSideways = (orientation: number): boolean => orientation >= 5;

/** Sets the pen so that the unit square, drawn as an EXIF orientation has it, fills the canvas upright. */
function turn(pen: OffscreenCanvasRenderingContext2D, orientation: number): void {
  const { width, height } = pen.canvas;
  const mirrorsX = [2, 3, 6, 7].includes(orientation);
  const mirrorsY = [3, 4, 7, 8].includes(orientation);
  pen.translate(mirrorsX ? width : 0, mirrorsY ? height : 0);
  pen.scale(mirrorsX ? -width : width, mirrorsY ? -height : height);
  if (isSideways(orientation)) pen.transform(0, 1, 1, 0, 0, 0);
}

/** Closes the bitmap. Transparent parts come out white. */
async function drawJpeg(
  bitmap: ImageBitmap,
  { edge, quality, orientation = 1 }: ShrinkJob,
): Promise<Shrunk> {
  const scale = Math.min(1, edge / Math.max(bitmap.width, bitmap.height));
  const fit = (side: number): number => Math.max(1, Math.round(side * scale));
  const width = fit(isSideways(orientation) ? bitmap.height : bitmap.width);
  const height = fit(isSideways(orientation) ? bitmap.width : bitmap.height);
  const canvas = new OffscreenCanvas(width, height);
  try {
    const pen = canvas.getContext('2d', { alpha: false })!;
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = 'high';
    turn(pen, orientation);
    pen.drawImage(bitmap, 0, 0, 1, 1);
    return { image: await canvas.convertToBlob({ type: 'image/jpeg', quality }), width, height };
  } finally {
    bitmap.close();
    // Frees the pixels now: the collector would let dozens of canvases pile up.
    canvas.width = 0;
  }
}

/** Makes this worker answer each job with its JPEG, or with why there is none. */
export function serveShrinkJobs(decode: (file: Blob) => Promise<ImageBitmap>): void {
  self.onmessage = ({ data: job }: MessageEvent<ShrinkJob>) =>
    decode(job.file)
      .then((bitmap) => drawJpeg(bitmap, job))
      .catch((error: unknown) => new Error(String(error)))
      .then((answer) => self.postMessage(answer));
}
