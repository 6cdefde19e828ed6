/** Photos that are on screen with no picture yet. The importer shrinks these before the rest. */

/** Tiles that appear this close together keep their order. */
const TOGETHER_MS = 100;

const awaited = new Set<{ photoId: string; urgency: number }>();

/** An opened photo first, then the latest tiles: a list keeps some mounted that have scrolled away. */
export function awaitedPhotoIds(): string[] {
  return [...awaited]
    .sort((one, other) => other.urgency - one.urgency)
    .map(({ photoId }) => photoId);
}

/** Returns what ends the wait. */
export function awaitPicture(photoId: string, isOpened: boolean): () => void {
  const wait = {
    photoId,
    urgency: isOpened ? Number.MAX_SAFE_INTEGER : Math.floor(Date.now() / TOGETHER_MS),
  };
  awaited.add(wait);
  return () => void awaited.delete(wait);
}
