interface Storied {
  id: string;
  story: string | null;
}

/** The first photo after this one that has no story, going round to the start of the library. */
export function nextWithoutStory(photos: readonly Storied[], photoId: string): string | undefined {
  const position = photos.findIndex(({ id }) => id === photoId);
  const after = photos.find(({ story }, index) => index > position && story === null);
  return (after ?? photos.find(({ id, story }) => id !== photoId && story === null))?.id;
}
