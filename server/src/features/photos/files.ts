/** The two files that are stored for a photo. */

import type { Job } from '../../infra/jobs';
import type { MediaStore } from '../../infra/media/store';

export const imageSizes = ['full', 'thumb'] as const;
export type ImageSize = (typeof imageSizes)[number];

export const mediaKey = (storageFileId: string, size: ImageSize): string =>
  `${storageFileId}-${size}.jpg`;

export const fileRemoval = (storageFileId: string): Job => ({
  kind: 'remove_files',
  subject: storageFileId,
});

export function storeFiles(
  media: MediaStore,
  storageFileId: string,
  images: Record<ImageSize, Buffer>,
): Promise<void> {
  return media.put(
    imageSizes.map((size) => ({ key: mediaKey(storageFileId, size), bytes: images[size] })),
  );
}

export async function removeFiles(media: MediaStore, storageFileId: string): Promise<void> {
  await Promise.all(imageSizes.map((size) => media.remove(mediaKey(storageFileId, size))));
}
