/** The editor over the real library and the phone's storage, with no connection. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import {
  addUploads,
  closeLibrary,
  keepDraft,
  openLibrary,
  saveStory,
  updateUploads,
  useLibrary,
  usePhoto,
} from '@/features/library';
import { http } from '@/lib/http';

import { useStoryEditor } from '../hooks/useStoryEditor';
import { StoryEditor } from './StoryEditor';

jest.mock('@/platform/staged-files', () => ({
  openStagedFiles: () => ({ names: async () => [], remove: async () => undefined }),
}));
jest.mock('expo-crypto', () => require('node:crypto'));
http.defaults.adapter = () => Promise.reject(new Error('Network Error'));

const photoId = 'photo';
const noStory = { story: null, revision: null };
const onDraw = jest.fn();
let editor;

function Editor() {
  editor = useStoryEditor(photoId);
  const photo = usePhoto(photoId);
  return (
    <Profiler id="editor" onRender={onDraw}>
      {photo && <StoryEditor editor={editor} photo={photo} />}
    </Profiler>
  );
}

const field = () => screen.getByTestId('story-input');
const type = (text) => fireEvent.changeText(field(), text);
const status = () => screen.queryByTestId('story-status')?.props.children;
const story = () => useLibrary.getState().byId.get(photoId).story;
const draftTexts = () => useLibrary.getState().drafts.map(({ text }) => text);

async function relaunch() {
  await screen.unmount();
  await closeLibrary();
  openLibrary('account');
  await render(<Editor />);
  await screen.findByTestId('story-input');
}

beforeEach(async () => {
  await AsyncStorage.clear();
  openLibrary('account');
  await addUploads([{ photoId, batchId: 'b', fileName: 'a.jpg', albumName: null, source: null }]);
  const dates = { fileDate: null, needsDate: true, takenAt: null, takenAtPrecision: null };
  await updateUploads([{ photoId, facts: { ...dates, caption: null } }]);
  await render(<Editor />);
});

afterEach(() => act(closeLibrary));

test('a draft outlives a restart, and saves offline before its photo has uploaded', async () => {
  await type('দাদার বাড়ি');
  expect(status()).toBe('Draft');
  await relaunch();
  expect(field().props.defaultValue).toBe('দাদার বাড়ি');

  await act(async () => expect(await editor.save()).toBe(true));
  await relaunch();
  expect([story(), status(), draftTexts()]).toEqual(['দাদার বাড়ি', 'Saved on this phone', []]);
});

test('typing and saving never write into the field, and a keystroke draws nothing', async () => {
  await type('a');
  onDraw.mockClear();
  await type('ab');
  expect(onDraw).not.toHaveBeenCalled();
  await act(editor.save);
  expect(field().props).toMatchObject({ defaultValue: '' });
  expect(field().props.value).toBeUndefined();
});

test('text past the limit stays a whole draft and says how far over it is', async () => {
  const text = 'ক্তি'.repeat(5003);
  await type(text);
  await act(async () => expect(await editor.save()).toBe(false));
  expect(screen.getByText(/^3 over the limit of 5,000/)).toBeTruthy();
  expect([story(), draftTexts()]).toEqual([null, [text]]);

  await type('ক্তি'.repeat(5000));
  await act(async () => expect(await editor.save()).toBe(true));
  expect(screen.getByText('5,000 of 5,000')).toBeTruthy();
});

test('a story from elsewhere fills an untouched field, and never replaces typed text', async () => {
  await act(() => saveStory({ photoId, text: 'First', base: noStory }));
  expect(field().props.defaultValue).toBe('First');

  await type('First, and mine');
  await act(() => saveStory({ photoId, text: 'Second', base: noStory }));
  expect(editor.session.text()).toBe('First, and mine');
  expect(useLibrary.getState().drafts).toMatchObject([{ base: { story: 'First' } }]);
});

test('typing back to the saved story leaves no draft', async () => {
  await type('a');
  await type('');
  expect([status(), draftTexts()]).toEqual([undefined, []]);
});

test('a resumed draft that another tab went on typing is kept beside this one', async () => {
  const theirs = { id: 'theirs', photoId, base: noStory };
  await act(() => keepDraft({ ...theirs, text: 'Begun' }));
  await relaunch();
  await act(() => keepDraft({ ...theirs, text: 'Begun there' }));
  await type('Begun here');
  expect(draftTexts()).toEqual(['Begun here', 'Begun there']);

  await fireEvent.press(screen.getByText('Add to the story'));
  expect(draftTexts()).toEqual(['Begun here\n\nBegun there']);
  expect(field().props.defaultValue).toBe('Begun here\n\nBegun there');
});

test('a write that the phone refuses is shown, and is never called saved', async () => {
  const write = jest.mocked(AsyncStorage.multiSet);
  const working = write.getMockImplementation();
  write.mockRejectedValue(new Error('database or disk is full'));
  await type('Precious');
  await act(async () => expect(await editor.save()).toBe(false));
  write.mockImplementation(working);
  expect(screen.getByText(/could not store your text/)).toBeTruthy();
  expect(status()).toBe('Draft');

  await relaunch();
  expect(story()).toBe('Precious');
});
