/** Only Safari decodes HEIC itself. libheif is large, so it loads with the first such photo. */

import libheif from 'libheif-js/wasm-bundle';

import { serveShrinkJobs } from './draw-jpeg';

// One decoder frees its last file when given the next.
const decoder = new libheif.HeifDecoder();

async function decode(file: Blob): Promise<ImageBitmap> {
  const images = decoder.decode(new Uint8Array(await file.arrayBuffer()));
  try {
    const image = images.find((each) => each.is_primary()) ?? images[0];
    if (!image) throw new Error('The file holds no image');
    const blank = new ImageData(image.get_width(), image.get_height());
    const pixels = await new Promise<ImageData | null>((resolve) => image.display(blank, resolve));
    if (!pixels) throw new Error('The image is damaged');
    return await createImageBitmap(pixels);
  } finally {
    for (const image of images) image.free();
  }
}

serveShrinkJobs(decode);
