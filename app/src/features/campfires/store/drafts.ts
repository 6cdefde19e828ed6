/** What is being written, kept while the app runs so that leaving a screen loses nothing. */

import type { EntryKind } from '@family/core';
import type { Entry } from '@family/core/contract';
import { create } from 'zustand';

import { newId } from '@/lib/ids';

import { campfiresApi } from '../api/campfires-api';
import { putEntry } from '../api/queries';

export interface Draft {
  kind: EntryKind;
  text: string;
  /** Undefined leaves an entry's photo as it is, and null takes it off. */
  photoId?: string | null;
  /** Set at the first send, and used again by every retry. */
  sentAs?: string;
}

/** Where a draft goes: a new entry of the campfire, or an edit of `entry`. */
export interface DraftPlace {
  campfireId: string;
  entry?: Entry;
}

type Drafts = Record<string, Draft | undefined>;

export const useDrafts = create<Drafts>(() => ({}));

const keyOf = ({ campfireId, entry }: DraftPlace): string => entry?.id ?? campfireId;

export function draftAt(place: DraftPlace, drafts: Drafts = useDrafts.getState()): Draft {
  return (
    drafts[keyOf(place)] ?? { kind: place.entry?.kind ?? 'memory', text: place.entry?.text ?? '' }
  );
}

export function changeDraft(place: DraftPlace, change: Partial<Draft>): void {
  useDrafts.setState({ [keyOf(place)]: { ...draftAt(place), ...change } });
}

export function discardDraft(place: DraftPlace): void {
  useDrafts.setState({ [keyOf(place)]: undefined });
}

export async function sendDraft(place: DraftPlace): Promise<void> {
  const { campfireId, entry } = place;
  const { sentAs, ...fields } = draftAt(place);
  if (entry) {
    putEntry(await campfiresApi.editEntry(entry.id, fields));
    return discardDraft(place);
  }
  const id = sentAs ?? newId();
  changeDraft(place, { sentAs: id });
  const posted = await campfiresApi.post({ ...fields, id, campfireId });
  // An earlier try may have arrived unanswered, and the text may have changed since.
  putEntry(sentAs ? await campfiresApi.editEntry(id, fields) : posted);

  const { kind, text } = draftAt(place);
  const typedSince = text.startsWith(fields.text) ? text.slice(fields.text.length) : text;
  useDrafts.setState({ [campfireId]: { kind, text: typedSince } });
}
