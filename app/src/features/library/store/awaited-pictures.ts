/** Photos that are on screen with no picture yet. The importer shrinks these before the rest. */

const awaited: string[] = [];

export const awaitedPhotoIds = (): readonly string[] => awaited;

/** Returns what ends the wait. An opened photo goes ahead of the tiles behind it. */
export function awaitPicture(photoId: string, isOpened: boolean): () => void {
  awaited[isOpened ? 'unshift' : 'push'](photoId);
  return () => void awaited.splice(awaited.indexOf(photoId), 1);
}
