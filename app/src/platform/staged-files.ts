/** Shrunk JPEGs that wait for upload. They go by name, since the app's folder moves on an iOS update. */

import { Directory, File, Paths } from 'expo-file-system';

/** What the shrinker gives: a cache file's URI on a phone, a Blob in a browser. */
export type ShrunkImage = string | Blob;

export interface StagedFiles {
  keep(name: string, image: ShrunkImage): Promise<void>;
  /** The value for a multipart field, or null when the file is gone. */
  formPart(name: string): Promise<Blob | null>;
  /** Call `release` when the image is no longer drawn. */
  preview(name: string): Promise<{ uri: string; release: () => void } | null>;
  names(): Promise<string[]>;
  remove(names: readonly string[]): Promise<void>;
}

export function openStagedFiles(accountId: string): StagedFiles {
  const folder = new Directory(Paths.document, 'staged', accountId);
  const fileNamed = (name: string): File => new File(folder, `${name}.jpg`);
  return {
    async keep(name, image) {
      folder.create({ intermediates: true, idempotent: true });
      await new File(image as string).move(fileNamed(name), { overwrite: true });
    },
    async formPart(name) {
      const { exists, uri } = fileNamed(name);
      // React Native's FormData streams a file from this shape, which the DOM's types do not know.
      return exists ? ({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob) : null;
    },
    async preview(name) {
      const { exists, uri } = fileNamed(name);
      return exists ? { uri, release: () => undefined } : null;
    },
    async names() {
      return folder.exists ? folder.list().map((file) => file.name.replace(/\.jpg$/, '')) : [];
    },
    async remove(names) {
      for (const file of names.map(fileNamed)) if (file.exists) file.delete();
    },
  };
}
