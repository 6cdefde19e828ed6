/** Faces on a re-photographed print stay clean, at about half a megabyte a photo. */
export const JPEG_QUALITY = 0.82;
