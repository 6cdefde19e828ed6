import { useState } from 'react';

import { useLibrary, type LibraryPhoto } from '@/features/library';

export interface Neighbours {
  previousId?: string;
  nextId?: string;
  nextWithoutStoryId?: string;
}

/** In the order at the time of opening, so that re-dating a photo does not change what comes next. */
export function useNeighbours(photoId: string): Neighbours {
  const photos = useLibrary((state) => state.photos);
  const [order, setOrder] = useState(photos);
  const position = order.findIndex(({ id }) => id === photoId);
  if (position < 0 && order !== photos) setOrder(photos);

  const { byId } = useLibrary.getState();
  const exists = ({ id }: LibraryPhoto): boolean => byId.has(id);
  const lacksStory = ({ id }: LibraryPhoto): boolean => byId.has(id) && !byId.get(id)?.story;
  const before = order.slice(0, Math.max(position, 0));
  const after = order.slice(position + 1);
  return {
    previousId: before.findLast(exists)?.id,
    nextId: after.find(exists)?.id,
    nextWithoutStoryId: (after.find(lacksStory) ?? before.find(lacksStory))?.id,
  };
}
