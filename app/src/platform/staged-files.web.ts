import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type * as Phone from './staged-files';

const store = createStore('staged-files', 'files');

export const openStagedFiles: typeof Phone.openStagedFiles = (accountId) => {
  const prefix = `${accountId}/`;
  const blobNamed = async (name: string): Promise<Blob | null> =>
    (await get<Blob>(prefix + name, store)) ?? null;
  return {
    keep: (name, image) => set(prefix + name, image, store),
    formPart: blobNamed,
    async preview(name) {
      const blob = await blobNamed(name);
      const uri = blob && URL.createObjectURL(blob);
      return uri ? { uri, release: () => URL.revokeObjectURL(uri) } : null;
    },
    async names() {
      const own = (await keys<string>(store)).filter((key) => key.startsWith(prefix));
      return own.map((key) => key.slice(prefix.length));
    },
    remove: (names) =>
      delMany(
        names.map((name) => prefix + name),
        store,
      ),
  };
};
