/** Checks an uploaded JPEG and makes everything that is stored for it, decoding it once. */

import { limits } from '@family/core';
import sharp, { type Metadata } from 'sharp';

import { Refusal } from '../../infra/refusal';
import { damaged, withoutMetadata } from './jpeg-segments';
import { previewsOf, type Previews } from './thumbnail';

const REDRAWN_QUALITY = 90;
/** The X of sRGB's red and green primaries, as every ICC profile of it states them. */
const SRGB_PRIMARIES = { rXYZ: 0.436, gXYZ: 0.385 };

// Each upload is seen once, and uploads already run side by side.
sharp.cache(false);
sharp.concurrency(1);

export interface PreparedImage extends Previews {
  full: Buffer;
  width: number;
  height: number;
}

/** By its numbers: a profile's name can say "sRGB" of a wider gamut's tone curve. */
function isSrgb(profile: Buffer): boolean {
  return Object.entries(SRGB_PRIMARIES).every(([tag, expected]) => {
    const entry = profile.indexOf(tag);
    if (entry < 0 || entry + 8 > profile.length) return false;
    const at = profile.readUInt32BE(entry + 4) + 8;
    return (
      at + 4 <= profile.length && Math.abs(profile.readInt32BE(at) / 0x10000 - expected) < 0.005
    );
  });
}

/** Whether the image would be turned or tinted if its tags were simply removed. */
function dependsOnTags({ orientation = 1, space, icc }: Metadata): boolean {
  return orientation !== 1 || space === 'cmyk' || (icc !== undefined && !isSrgb(icc));
}

export async function prepareImage(upload: Buffer): Promise<PreparedImage> {
  const stripped = withoutMetadata(upload);
  try {
    const metadata = await sharp(upload, { limitInputPixels: false }).metadata();
    if (Math.max(metadata.width, metadata.height) > limits.uploadEdgePixels) {
      throw new Refusal(
        'image_too_large',
        `An image may be ${limits.uploadEdgePixels} px on its longest edge.`,
      );
    }
    const full = dependsOnTags(metadata)
      ? await sharp(upload, { failOn: 'warning' })
          .autoOrient()
          .jpeg({ quality: REDRAWN_QUALITY })
          .toBuffer()
      : stripped;
    return { full, ...metadata.autoOrient, ...(await previewsOf(full)) };
  } catch (error) {
    throw error instanceof Refusal ? error : damaged();
  }
}
