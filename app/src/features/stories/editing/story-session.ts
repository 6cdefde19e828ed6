/**
 * One photo's story while it is open. The text lives here and in the field, outside React, so a
 * keystroke draws nothing. With nothing typed it follows the library; typed text is never replaced.
 */

import { isTooLong, limits, storableStory, textLength } from '@family/core';
import { createStore, type StoreApi } from 'zustand';

import {
  discardDrafts,
  keepDraft,
  saveStory,
  storyBaseOf,
  useLibrary,
  type Draft,
  type LibraryPhoto,
  type StoryBase,
} from '@/features/library';
import { newId } from '@/lib/ids';

export interface StoryView {
  /** Rises when the field has to be filled with other text. */
  fillCount: number;
  isDirty: boolean;
  /** A save is on its way to the device's storage. */
  isStoring: boolean;
  isTooLong: boolean;
  /** Null until the text nears the limit. */
  length: number | null;
}

export type Conflict = LibraryPhoto['storyConflicts'][number];
export type ConflictChoice = 'both' | 'current' | 'other';

export interface StorySession {
  view: StoreApi<StoryView>;
  text(): string;
  /** Follows the library until the returned function is called. */
  connect(): () => void;
  type(text: string): void;
  /** Resolves to whether the text is now saved and stored. */
  save(): Promise<boolean>;
  discard(): Promise<void>;
  restore(text: string): Promise<void>;
  settle(conflict: Conflict, choice: ConflictChoice): Promise<void>;
  /** Whether the field holds this draft. Any other was typed in another tab, or refused. */
  holds(draft: Draft): boolean;
  append(draft: Draft): void;
}

const COUNT_SHOWN_FROM = limits.storyLength * 0.9;
/** Counting a long text takes a cheap phone several milliseconds, so it trails the typing. */
const COUNT_PAUSE_MS = 200;

const joined = (...texts: (string | null)[]): string => texts.filter(storableStory).join('\n\n');

function measure(text: string): Pick<StoryView, 'isTooLong' | 'length'> {
  const length = text.length < COUNT_SHOWN_FROM ? 0 : textLength(text);
  return {
    isTooLong: isTooLong(text, limits.storyLength),
    length: length < COUNT_SHOWN_FROM ? null : length,
  };
}

export function createStorySession(photoId: string): StorySession {
  const draftId = newId();
  const view = createStore<StoryView>(() => ({
    fillCount: 0,
    isDirty: false,
    isStoring: false,
    ...measure(''),
  }));
  let text = '';
  let base: StoryBase = { story: null, revision: null };
  let photo: LibraryPhoto | undefined;
  let resumed: Draft | undefined;
  let countTimer: ReturnType<typeof setTimeout> | undefined;

  // A resumed draft that another tab has since added to is no longer ours to replace.
  const holds = ({ id, order }: Draft): boolean =>
    id === draftId || (id === resumed?.id && order === resumed.order);
  const heldIds = (): string[] =>
    useLibrary
      .getState()
      .drafts.filter(holds)
      .map(({ id }) => id);

  function fill(next: string, isDirty: boolean): void {
    const fillCount = view.getState().fillCount + (next === text ? 0 : 1);
    text = next;
    view.setState({ fillCount, isDirty, ...measure(text) });
  }

  function followStory(shown: LibraryPhoto): void {
    base = storyBaseOf(shown);
    fill(storableStory(text) === shown.story ? text : (shown.story ?? ''), false);
  }

  function resume(draft: Draft): void {
    resumed = draft;
    base = draft.base;
    fill(draft.text, true);
  }

  function onLibraryChange(): void {
    const { byId, drafts } = useLibrary.getState();
    const shown = byId.get(photoId);
    if (!shown || shown === photo) return;
    const waiting = photo ? undefined : drafts.find((draft) => draft.photoId === photoId);
    photo = shown;
    if (waiting) resume(waiting);
    if (!view.getState().isDirty || storableStory(text) === shown.story) followStory(shown);
  }

  function keep(alsoReplaces: string[] = []): void {
    const replaced = heldIds().filter((id) => id !== draftId);
    void keepDraft({ id: draftId, photoId, text, base }, [...replaced, ...alsoReplaces]);
  }

  async function store(story: string, from: StoryBase, settles?: string[]): Promise<boolean> {
    view.setState({ isStoring: true });
    const draftIds = heldIds();
    const isStored = await saveStory({ photoId, text: story, base: from, settles, draftIds });
    view.setState({ isStoring: false });
    return isStored;
  }

  async function discard(): Promise<void> {
    if (photo) followStory(photo);
    await discardDrafts(heldIds());
  }

  onLibraryChange();

  return {
    view,
    holds,
    discard,
    text: () => text,
    connect() {
      const dropSpentDraft = (): void => {
        if (!view.getState().isDirty && heldIds().length > 0) void discardDrafts(heldIds());
      };
      const follow = (): void => {
        onLibraryChange();
        dropSpentDraft();
      };
      follow();
      return useLibrary.subscribe(follow);
    },
    type(typed) {
      text = typed;
      if (photo && storableStory(text) === photo.story) return void discard();
      if (!view.getState().isDirty) view.setState({ isDirty: true });
      keep();
      clearTimeout(countTimer);
      countTimer = setTimeout(() => view.setState(measure(text)), COUNT_PAUSE_MS);
    },
    async save() {
      if (!view.getState().isDirty) return true;
      view.setState(measure(text));
      return !view.getState().isTooLong && store(text, base);
    },
    async restore(version) {
      if (!photo) return;
      followStory(photo);
      await store(version, base);
    },
    async settle(conflict, choice) {
      if (!photo) return;
      const current = photo.story ?? '';
      const chosen = { both: joined(current, conflict.text), current, other: conflict.text }[
        choice
      ];
      if (!isTooLong(chosen, limits.storyLength)) {
        await store(chosen, base, [conflict.id]);
        return;
      }
      // Too long to save: both texts become a draft, and the other also joins the earlier versions.
      fill(chosen, true);
      keep();
      await saveStory({ photoId, text: current, base, settles: [conflict.id] });
    },
    append(draft) {
      fill(joined(text, draft.text), true);
      keep([draft.id]);
    },
  };
}
