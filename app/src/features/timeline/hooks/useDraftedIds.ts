import { useShallow } from 'zustand/react/shallow';

import { useLibrary } from '@/features/library';

/** The photos that have a draft, gone ones too. Typing on in a draft does not change it. */
export function useDraftedIds(): ReadonlySet<string> {
  return useLibrary(useShallow(({ drafts }) => new Set(drafts.map(({ photoId }) => photoId))));
}
