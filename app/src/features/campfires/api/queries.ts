/** The campfire queries, and how an answer from the server changes them. */

import type { Campfire, Entry, EntryPage, Member } from '@family/core/contract';
import { queryOptions, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import { stakeKey } from '@/lib/campfire-stake';
import { failureOf } from '@/lib/http';
import { queryClient } from '@/lib/query-client';

import { restore } from '../store/stored-queries';
import { campfiresApi } from './campfires-api';

type List = { campfires: Campfire[] };

const listKey = ['campfires', 'list'];
const feedKey = (id: string): QueryKey => ['campfires', id, 'feed'];
const membersKey = (id: string): QueryKey => ['campfires', id, 'members'];
const loadedFeed = (id: string): EntryPage | null | undefined =>
  queryClient.getQueryData(feedKey(id));

function storedQuery<Data>(
  queryKey: QueryKey,
  fetchData: () => Promise<Data>,
): UseQueryOptions<Data> {
  return queryOptions({ queryKey, queryFn: () => restore(queryKey).then(fetchData) });
}

function changeList(change: (campfires: Campfire[]) => Campfire[]): void {
  queryClient.setQueryData<List>(listKey, (list) => list && { campfires: change(list.campfires) });
}

function changeFeed(id: string, change: (entries: Entry[]) => Entry[]): void {
  queryClient.setQueryData<EntryPage | null>(
    feedKey(id),
    (feed) => feed && { ...feed, entries: change(feed.entries) },
  );
}

export function forgetCampfire(id: string): void {
  queryClient.setQueryData(feedKey(id), null);
  queryClient.setQueryData(membersKey(id), null);
  changeList((campfires) => campfires.filter((campfire) => campfire.id !== id));
}

async function nullIfGone<Data>(id: string, call: Promise<Data>): Promise<Data | null> {
  try {
    return await call;
  } catch (error) {
    const { code } = failureOf(error);
    if (code !== 'forbidden' && code !== 'not_found') throw error;
    forgetCampfire(id);
    return null;
  }
}

export const stakeQuery = storedQuery(stakeKey, campfiresApi.stake);

export const listQuery = storedQuery(listKey, async () => {
  const known = queryClient.getQueryData<List>(listKey)?.campfires ?? [];
  const list = await campfiresApi.list();
  for (const { id } of known) {
    if (!list.campfires.some((campfire) => campfire.id === id)) forgetCampfire(id);
  }
  return list;
});

/** Reads again as far back as the reader has got, so that edits and removals show there too. */
async function rereadFeed(id: string): Promise<EntryPage> {
  const from = loadedFeed(id)?.entries[0]?.position;
  const page = await campfiresApi.entries(id, { from });
  const isOvertaken = loadedFeed(id)?.entries[0]?.position !== from;
  if (isOvertaken) return rereadFeed(id);
  return page.entries.length === 0 && page.more ? campfiresApi.entries(id) : page;
}

export function feedQuery(id: string): UseQueryOptions<EntryPage | null> {
  return storedQuery(feedKey(id), () => nullIfGone(id, rereadFeed(id)));
}

export function membersQuery(id: string): UseQueryOptions<{ members: Member[] } | null> {
  return storedQuery(membersKey(id), () => nullIfGone(id, campfiresApi.members(id)));
}

export async function loadEarlier(id: string): Promise<void> {
  const before = loadedFeed(id)?.entries[0]?.position;
  const earlier = await nullIfGone(id, campfiresApi.entries(id, { before }));
  const feed = loadedFeed(id);
  if (!earlier || !feed || feed.entries[0]?.position !== before) return;
  queryClient.setQueryData(feedKey(id), {
    ...earlier,
    entries: [...earlier.entries, ...feed.entries],
  });
}

export function putCampfire(changed: Campfire): void {
  changeList((campfires) => [changed, ...campfires.filter(({ id }) => id !== changed.id)]);
}

export function putEntry(changed: Entry): void {
  changeFeed(changed.campfireId, (entries) =>
    [...entries.filter(({ id }) => id !== changed.id), changed].sort(
      (a, b) => a.position - b.position,
    ),
  );
}

export function dropEntry(dropped: Entry): void {
  changeFeed(dropped.campfireId, (entries) => entries.filter(({ id }) => id !== dropped.id));
}

export function refreshCampfires(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['campfires'] });
}
