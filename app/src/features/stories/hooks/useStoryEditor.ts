import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { createStorySession, type StorySession } from '../editing/story-session';

export interface StoryEditing {
  session: StorySession;
  isDirty: boolean;
  /** The text differs from the story, and is within the limit. */
  canSave: boolean;
  /** Resolves to whether the text is now saved and stored. Otherwise it stays a draft. */
  save(): Promise<boolean>;
}

/** The caller draws again only when `isDirty` or `canSave` flips, not on each keystroke. */
export function useStoryEditor(photoId: string): StoryEditing {
  const session = useMemo(() => createStorySession(photoId), [photoId]);
  useEffect(() => session.connect(), [session]);
  const isDirty = useStore(session.view, (view) => view.isDirty);
  const canSave = useStore(session.view, (view) => view.isDirty && !view.isTooLong);
  return useMemo(
    () => ({ session, isDirty, canSave, save: session.save }),
    [session, isDirty, canSave],
  );
}
