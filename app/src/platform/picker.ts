/** The system's photo picker, and the permission that comes before it. */

import { Directory, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Linking, Platform } from 'react-native';

import type { PhotoAccess, Picked } from './picking.types';

/** The image picker's own request is always granted on Android 13, so the library's is used. */
export async function photoAccess(mode: 'ask' | 'check'): Promise<PhotoAccess> {
  const check = await getPermissionsAsync(false, ['photo']);
  // Asking again under limited access would reopen Android's chooser on every Add.
  const isSettled = mode === 'check' || check.granted || check.accessPrivileges === 'limited';
  const answer = isSettled ? check : await requestPermissionsAsync(false, ['photo']);
  if (answer.accessPrivileges === 'limited') return 'limited';
  return answer.granted ? 'all' : 'denied';
}

export const openSettings = (): Promise<void> => Linking.openSettings();

/** Where the picker leaves its copies. */
export const pickersFolder = (): Directory => new Directory(Paths.cache, 'ImagePicker');

function pickersCopies(): ReturnType<Directory['list']> {
  const folder = pickersFolder();
  return folder.exists ? folder.list() : [];
}

function pickedFrom({ assets }: ImagePicker.ImagePickerResult): Picked[] {
  return (assets ?? []).map(({ uri, assetId, fileName, fileSize }) => ({
    fileName: fileName ?? null,
    albumName: null,
    source: {
      copyName: uri.slice(uri.lastIndexOf('/') + 1),
      byteCount: fileSize,
      // Android's picker gives no id that the library knows.
      assetId: Platform.OS === 'ios' && assetId ? `ph://${assetId}` : undefined,
    },
  }));
}

/** Empty when cancelled. Rejects as a whole when the system cannot copy one of the photos. */
export async function pickPhotos(): Promise<Picked[]> {
  const earlier = new Set(pickersCopies().map(({ name }) => name));
  // Any quality below 1 re-encodes every photo before returning, and drops its tags on iOS.
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: 0,
    quality: 1,
  }).catch((error: unknown) => {
    // It keeps the copies that it had made, though a full disk is the likeliest cause.
    for (const copy of pickersCopies()) if (!earlier.has(copy.name)) copy.delete();
    throw error;
  });
  return pickedFrom(result);
}

/** A selection that Android delivered after it had closed the app. It is given once. */
export async function takeLatePick(): Promise<Picked[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? pickedFrom(result) : [];
}

/** Null on a phone, which has albums instead. */
export const pickFolder: (() => Promise<Picked[]>) | null = null;

/** Reports files dropped on the app, until the returned function is called. A phone has no drops. */
export const watchDrops: (
  onDrop: (picked: Picked[]) => void,
  onHover: (isOver: boolean) => void,
) => () => void = () => () => undefined;
