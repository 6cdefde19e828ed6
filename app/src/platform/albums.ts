/** The phone's photo library. Under limited access it lists only the allowed photos. */

import {
  addListener,
  Album,
  AssetField,
  MediaType,
  presentPermissionsPicker,
  Query,
} from 'expo-media-library';

import type { AlbumPhoto, PhoneAlbum } from './picking.types';

function photosIn(albumId: string | null): Query {
  const photos = new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE);
  return albumId === null ? photos : photos.album(new Album(albumId));
}

/** The whole library first, then the albums that hold photos, largest first. */
export async function listAlbums(): Promise<PhoneAlbum[]> {
  const albums: PhoneAlbum[] = [];
  for (const { id, title } of [{ id: null, title: null }, ...(await Album.getAlbumsMetadata())]) {
    // An album's own count includes its videos.
    const photos = await listAlbumPhotos(id);
    if (photos[0]) albums.push({ id, title, count: photos.length, coverId: photos[0].assetId });
  }
  return albums.sort((one, other) => other.count - one.count);
}

/** Newest first, by the time that the file arrived: chat apps' photos have no creation time. */
export async function listAlbumPhotos(
  albumId: string | null,
  limit?: number,
): Promise<AlbumPhoto[]> {
  const all = photosIn(albumId).orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false });
  const found = await (limit ? all.limit(limit) : all).exeForMetadata();
  return found.map(({ id, filename }) => ({ assetId: id, fileName: filename }));
}

export const allowMorePhotos = (): Promise<void> => presentPermissionsPicker(['photo']);

export function watchLibrary(onChange: () => void): () => void {
  const subscription = addListener(onChange);
  return () => subscription.remove();
}
