/** What is being written: a new entry for each campfire, and any edits that are not yet sent. */

import type { EntryKind } from '@family/core';
import type { Entry } from '@family/core/contract';
import { create } from 'zustand';

import { newId } from '@/lib/ids';

import { campfiresApi } from '../api/campfires-api';
import { putEntry } from '../api/queries';

/** Where a draft goes: a new entry of the campfire, or an edit of `entry`. */
export interface DraftPlace {
  campfireId: string;
  entry?: Entry;
}

export interface Draft extends DraftPlace {
  kind: EntryKind;
  text: string;
  /** Undefined leaves an entry's photo as it is, and null takes it off. */
  photoId?: string | null;
  /** Set at the first send, and used again by every retry. */
  sentAs?: string;
}

type Drafts = Record<string, Draft | undefined>;

export const useDrafts = create<Drafts>(() => ({}));

const keyOf = ({ campfireId, entry }: DraftPlace): string => entry?.id ?? campfireId;

const listed = (drafts: Drafts): Draft[] => Object.values(drafts).filter((draft) => !!draft);

export function draftAt(place: DraftPlace, drafts: Drafts = useDrafts.getState()): Draft {
  const { campfireId, entry } = place;
  return (
    drafts[keyOf(place)] ?? {
      campfireId,
      entry,
      kind: entry?.kind ?? 'memory',
      text: entry?.text ?? '',
    }
  );
}

export function draftsIn(campfireId: string, drafts: Drafts = useDrafts.getState()): Draft[] {
  return listed(drafts).filter((draft) => draft.campfireId === campfireId);
}

export function useUnsentEntryCount(): number {
  return useDrafts((drafts) => listed(drafts).filter(({ text }) => text.trim()).length);
}

export function changeDraft(place: DraftPlace, change: Partial<Draft>): void {
  useDrafts.setState({ [keyOf(place)]: { ...draftAt(place), ...change } });
}

export function discardDraft(place: DraftPlace): void {
  useDrafts.setState({ [keyOf(place)]: undefined });
}

/** Once its entry is known to have arrived, a draft keeps only what that entry does not say. */
export function settleDraft({ id, campfireId, text: arrived }: Entry): void {
  const { kind, text, sentAs } = draftAt({ campfireId });
  if (sentAs !== id) return;
  const rest = text.trim().startsWith(arrived) ? text.replace(arrived, '').trimStart() : text;
  useDrafts.setState({ [campfireId]: { campfireId, kind, text: rest } });
}

export async function sendDraft(place: DraftPlace): Promise<void> {
  const { campfireId, entry } = place;
  const { sentAs, kind, text, photoId } = draftAt(place);
  const fields = { kind, text, photoId };
  if (entry) {
    putEntry(await campfiresApi.editEntry(entry.id, fields));
    return discardDraft(place);
  }
  const id = sentAs ?? newId();
  changeDraft(place, { sentAs: id });
  const posted = await campfiresApi.post({ ...fields, id, campfireId });
  // An earlier try may have arrived unanswered, and the text may have changed since.
  const sent = sentAs ? await campfiresApi.editEntry(id, fields) : posted;
  settleDraft(sent);
  putEntry(sent);
}
