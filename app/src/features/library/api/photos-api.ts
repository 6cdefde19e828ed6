import type { DateEdit } from '@family/core';
import type {
  BatchResult,
  FeedPage,
  Photo,
  PhotoDeletion,
  PhotoEdit,
  UploadMeta,
} from '@family/core/contract';

import { http } from '@/lib/http';

export interface PhotosApi {
  feed(since: string | undefined, limit: number): Promise<FeedPage>;
  upload(meta: UploadMeta, file: Blob): Promise<Photo>;
  edit(id: string, edit: PhotoEdit): Promise<Photo>;
  editDates(edits: (DateEdit & { id: string })[]): Promise<BatchResult[]>;
  remove(deletions: PhotoDeletion[]): Promise<BatchResult[]>;
}

/** Long enough for a 2 MB photo at 8 KB a second. */
const UPLOAD_TIMEOUT_MS = 300_000;
const FEED_TIMEOUT_MS = 120_000;

/** `signal` ends every call when the account closes. */
export function photosApi(signal: AbortSignal): PhotosApi {
  const batch = async (path: string, body: object): Promise<BatchResult[]> =>
    (await http.post<{ results: BatchResult[] }>(path, body, { signal })).data.results;
  return {
    feed: async (since, limit) =>
      (
        await http.get<FeedPage>('/photos', {
          params: { since, limit },
          signal,
          timeout: FEED_TIMEOUT_MS,
        })
      ).data,
    async upload(meta, file) {
      const form = new FormData();
      form.append('meta', JSON.stringify(meta));
      form.append('file', file);
      return (await http.post<Photo>('/photos', form, { signal, timeout: UPLOAD_TIMEOUT_MS })).data;
    },
    edit: async (id, edit) => (await http.patch<Photo>(`/photos/${id}`, edit, { signal })).data,
    editDates: (edits) => batch('/photos/dates', { edits }),
    remove: (deletions) => batch('/photos/deletions', { deletions }),
  };
}
