/** A browser has no photo library: it imports folders instead. */

import type * as Phone from './albums';

export const listAlbums: typeof Phone.listAlbums = async () => [];
export const listAlbumPhotos: typeof Phone.listAlbumPhotos = async () => [];
export const allowMorePhotos: typeof Phone.allowMorePhotos = async () => undefined;
export const watchLibrary: typeof Phone.watchLibrary = () => () => undefined;
