import type {
  Campfire,
  CampfireStake,
  Entry,
  EntryEdit,
  EntryPage,
  EntryQuery,
  Member,
  NewCampfire,
  NewEntry,
} from '@family/core/contract';

import { http } from '@/lib/http';

const body = async <Body>(call: Promise<{ data: Body }>): Promise<Body> => (await call).data;

export const campfiresApi = {
  list: (): Promise<{ campfires: Campfire[] }> => body(http.get('/campfires')),
  stake: (): Promise<CampfireStake> => body(http.get('/me/campfire-stake')),
  light: (campfire: NewCampfire): Promise<Campfire> => body(http.post('/campfires', campfire)),
  join: (code: string): Promise<Campfire> => body(http.post('/campfires/join', { code })),
  rename: (id: string, title: string): Promise<Campfire> =>
    body(http.patch(`/campfires/${id}`, { title })),
  regenerateCode: (id: string): Promise<Campfire> =>
    body(http.post(`/campfires/${id}/regenerate-code`, {})),
  close: (id: string): Promise<Campfire> => body(http.post(`/campfires/${id}/close`, {})),
  leave: (id: string): Promise<void> => body(http.post(`/campfires/${id}/leave`, {})),
  delete: (id: string): Promise<void> => body(http.delete(`/campfires/${id}`)),
  members: (id: string): Promise<{ members: Member[] }> =>
    body(http.get(`/campfires/${id}/members`)),
  removeMember: (id: string, userId: string): Promise<Campfire> =>
    body(http.delete(`/campfires/${id}/members/${userId}`)),
  entries: (id: string, params: EntryQuery = {}): Promise<EntryPage> =>
    body(http.get(`/campfires/${id}/entries`, { params })),
  post: (entry: NewEntry): Promise<Entry> => body(http.post('/entries', entry)),
  editEntry: (id: string, edit: EntryEdit): Promise<Entry> =>
    body(http.patch(`/entries/${id}`, edit)),
  deleteEntry: (id: string): Promise<void> => body(http.delete(`/entries/${id}`)),
};
