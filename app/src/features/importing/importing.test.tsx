/** The phone's ways in, over the real library and platform modules. The device and server are fakes. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';

import { ConfirmHost } from '@/components/confirm';
import { closeLibrary, openLibrary, saveStory, useLibrary } from '@/features/library';
import { useConnectivity } from '@/lib/connectivity';

import { addAsset, phone, pickerResult, resetPhone } from '../../../test/fake-phone';
import { AddPhotosButton, ImportProgress, ImportSummary, runImports } from '.';
import { prefer } from './store/import-state';

const mockSent = [];

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('../../../test/fake-phone').fileSystem);
jest.mock('expo-media-library', () => require('../../../test/fake-phone').mediaLibrary);
jest.mock('expo-image-manipulator', () => require('../../../test/fake-phone').manipulator);
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: async () => undefined,
}));
jest.mock('../library/api/photos-api', () => ({
  photosApi: () => ({
    feed: async () => ({ photos: [], deletedIds: [], cursor: '1', more: false }),
    async upload(meta) {
      const version = mockSent.push(meta);
      return { ...meta, version, storyRevision: 0, storyConflicts: [], uploadState: 'done' };
    },
    edit: () => new Promise(() => undefined),
  }),
}));

const SLOW = { timeout: 20_000 };
const jpeg = (seed) => Buffer.from(`\xff\xd8\xff\xe0\0\x10JFIF\0${seed}`.padEnd(64), 'latin1');
const addPrints = (count, details) =>
  Array.from({ length: count }, (_, index) => addAsset(`print-${index}.jpg`, jpeg(index), details));
const see = (text) => screen.findByText(text, {}, SLOW);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, SLOW));
const until = (check) => waitFor(check, SLOW);
const leftovers = () => [...phone.files.keys()].filter((uri) => !uri.startsWith('file:///library'));
const uploads = () => useLibrary.getState().uploads;
const setNetwork = (state) => act(async () => useConnectivity.setState(state));
const launch = (accountId) => act(async () => openLibrary(accountId));

async function pick(assets) {
  launchImageLibraryAsync.mockResolvedValueOnce(pickerResult(assets));
  await press('Add');
}

async function pickOffline(assets) {
  await setNetwork({ online: false });
  await pick(assets);
  await until(() => expect(uploads().filter(({ staged }) => staged)).toHaveLength(assets.length));
}

let stopImports;

beforeEach(async () => {
  jest.clearAllMocks();
  resetPhone();
  mockSent.length = 0;
  prefer({ wifiOnly: false });
  await AsyncStorage.clear();
  useConnectivity.setState({ online: true, onWifi: true });
  stopImports = runImports();
  openLibrary('first');
  await render(
    <>
      <AddPhotosButton />
      <ImportProgress />
      <ImportSummary onSetOneDate={jest.fn()} onShowUndated={jest.fn()} />
      <ConfirmHost />
    </>,
  );
});

afterEach(async () => {
  stopImports();
  await closeLibrary();
});

test('check 12: denied access is explained, with a button that opens settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.answer = 'none';
  await press('Add');
  await see(/isn't allowed to see this phone's photos/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('limited access offers only the allowed photos, and a way to allow more', async () => {
  phone.answer = 'limited';
  addPrints(3)[0].isAllowed = true;
  await press('Add');
  expect(await screen.findAllByRole('checkbox', {}, SLOW)).toHaveLength(1);
  await press('Allow more photos');
  await until(() => expect(screen.getAllByRole('checkbox')).toHaveLength(3));
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('picked photos are shrunk and sent, and leave no copy behind', async () => {
  await pick(addPrints(2, { creationTime: Date.UTC(2019, 4, 4, 12) }));
  await see('2 added, 2 need a date');
  // Only iOS says which photo of the library a pick is.
  expect(mockSent[0].fileDate?.source).toBe(Platform.OS === 'ios' ? 'library' : undefined);
  expect(phone.shrunk).toEqual(Array(2).fill({ maxWidth: 2048, maxHeight: 2048 }));
  await until(() => expect(leftovers()).toEqual([]));
});

test('the albums are offered when the picker rejects a batch', async () => {
  const [copied] = addPrints(2);
  launchImageLibraryAsync.mockImplementationOnce(async () => {
    pickerResult([copied]);
    throw new Error('Failed to write a file');
  });
  await press('Add');
  await see(/couldn't hand over those photos/);
  await see('Camera');
  expect(leftovers()).toEqual([]);
});

test('an album keeps names and library dates, and marks what is imported', async () => {
  const album = 'WhatsApp Images';
  addAsset('IMG-20201018-WA0007.jpg', jpeg('a'), { album, creationTime: Date.UTC(2022, 0, 9) });
  addAsset('dated.jpg', jpeg('b'), { album, creationTime: Date.UTC(2019, 4, 14, 12) });
  addAsset('zero.jpg', jpeg('c'), { album, creationTime: 0 });
  addAsset('microseconds.jpg', jpeg('d'), { album, creationTime: 1691000000000000 });
  addPrints(1);
  await press('Import an album');
  await press(/WhatsApp Images.*4 photos/);
  await press('Select all');
  await press('Add 4');
  await see('4 added, 4 need a date');
  const dates = mockSent.map(({ fileName, fileDate }) => [fileName, fileDate?.date.slice(0, 7)]);
  expect(Object.fromEntries(dates)).toStrictEqual({
    'IMG-20201018-WA0007.jpg': '2020-10',
    'dated.jpg': '2019-05',
    'zero.jpg': undefined,
    'microseconds.jpg': undefined,
  });
  expect(mockSent[0].albumName).toBe(album);

  await press('Close');
  await press('Import an album');
  await press(/All photos/);
  expect(await screen.findAllByText('Already added', {}, SLOW)).toHaveLength(4);
  await press('Select all');
  await see('Add 1');
});

test('a photo that is gone fails with its reason, and picking it again keeps its story', async () => {
  const [, lost] = addPrints(3);
  phone.files.delete('file:///library/print-1.jpg');
  await press('Import an album');
  await press(/Camera/);
  await press('Select all');
  await press('Add 3');
  await see(/^2 added/);
  await press("1 photo couldn't be added");
  await see('The file is no longer available. Pick it again.');
  const base = { story: null, revision: null };
  await act(() => saveStory({ photoId: uploads()[0].photoId, text: 'Eid', base, draftIds: [] }));

  phone.files.set('file:///library/print-1.jpg', lost.bytes);
  await press('Import an album');
  await press(/Camera/);
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'print-1.jpg' }, SLOW));
  await press('Add 1');
  await see(/^1 added/);
  expect(uploads()).toEqual([]);
  expect(useLibrary.getState().photos.filter(({ story }) => story === 'Eid')).toHaveLength(1);
});

test('a full disk says so, and Retry finishes', async () => {
  phone.isDiskFull = true;
  await pick(addPrints(1));
  await press("1 photo couldn't be added");
  await see(/This device has run out of space/);
  phone.isDiskFull = false;
  await press('Retry');
  await see(/^1 added/);
});

test('each failed photo’s card retries or removes that photo alone', async () => {
  phone.isDiskFull = true;
  await pick(addPrints(3));
  await press("3 photos couldn't be added");
  phone.isDiskFull = false;
  const [retried, removed, left] = uploads().map(({ photoId }) => photoId);
  const cards = () => screen.getAllByTestId('failed-upload');

  await fireEvent.press(within(cards()[1]).getByRole('button', { name: 'Remove' }));
  await until(() => expect(cards()).toHaveLength(2));
  await fireEvent.press(within(cards()[0]).getByRole('button', { name: 'Retry' }));
  await until(() => expect(uploads()).toMatchObject([{ photoId: left, parked: 'device_full' }]));

  expect(mockSent.map(({ id }) => id)).toEqual([retried]);
  expect(useLibrary.getState().photos.map(({ id }) => id)).not.toContain(removed);
  await until(() => expect(leftovers()).toEqual([expect.stringContaining(left)]));
});

test('a selection that Android delivered after closing the app is imported at launch', async () => {
  getPendingResultAsync.mockResolvedValueOnce(pickerResult(addPrints(2)));
  await launch('first');
  await see(/^2 added/);
});

test('waiting photos outlast a cleared cache, and never go up under another account', async () => {
  await pickOffline(addPrints(2));
  expect(leftovers().filter((uri) => uri.includes('cache'))).toEqual([]);
  await launch('second');
  await setNetwork({ online: true });
  await pick([addAsset('own.jpg', jpeg('own'))]);
  await see(/^1 added/);
  expect(mockSent).toHaveLength(1);
  await launch('first');
  await see(/^2 added/);
  expect(phone.shrunk).toHaveLength(3);
});

test('"Wi-Fi only" and Pause hold the images back', async () => {
  await pickOffline(addPrints(2));
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await press('Adding photos: 2 left');
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Wi-Fi only' }));
  await setNetwork({ online: true, onWifi: false });
  await see('Waiting for Wi-Fi');
  await press('Pause');
  await setNetwork({ onWifi: true });
  await see('Paused');
  expect(mockSent).toEqual([]);
  await press('Resume');
  await see(/^2 added/);
});

test('cancelling removes the waiting photos and their files', async () => {
  await pickOffline(addPrints(2));
  await press('Adding photos: 2 left');
  await press('Cancel the rest');
  await press('Stop adding');
  await until(() => expect(leftovers()).toEqual([]));
  expect(useLibrary.getState().photos).toEqual([]);
});
