import { act, renderHook } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { confirm } from '@/components/confirm';
import { notify } from '@/components/notify';
import { useLibrary } from '@/features/library';
import { http } from '@/lib/http';

import { useExport } from './useExport';

const mockDelete = jest.fn();
jest.mock('@/components/confirm');
jest.mock('@/components/notify');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: Object.assign(
    function (folder, name) {
      return { uri: `${folder}/${name}`, exists: true, delete: mockDelete };
    },
    { downloadFileAsync: jest.fn() },
  ),
}));

const download = jest.mocked(File.downloadFileAsync);

beforeEach(() => {
  jest.resetAllMocks();
  useLibrary.setState({ unsentEditCount: 0 });
  jest
    .spyOn(http, 'post')
    .mockResolvedValue({ data: { url: '/export?ticket=once', aboutBytes: 39.5 * 2 ** 20 } });
});

test('a phone shows the progress of the download, then shares the file', async () => {
  let finish;
  download.mockImplementation((_url, _file, { onProgress }) => {
    onProgress({ bytesWritten: 12.5 * 2 ** 20, totalBytes: -1 });
    return new Promise((resolve) => (finish = resolve));
  });
  const { result } = await renderHook(useExport);
  await act(async () => void result.current.start());
  expect(result.current.progress).toBe('12 of about 40 MB');
  expect(shareAsync).not.toHaveBeenCalled();

  await act(async () => finish());
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/family-photos.zip', expect.anything());
  expect(result.current.progress).toBeNull();
});

test('a download that breaks is reported and removed, never shared', async () => {
  download.mockRejectedValue(new Error('Connection reset'));
  const { result } = await renderHook(useExport);
  await act(result.current.start);
  expect(notify).toHaveBeenCalledWith(expect.objectContaining({ kind: 'error' }));
  expect(mockDelete).toHaveBeenCalled();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('unsent work is warned of before anything is downloaded', async () => {
  useLibrary.setState({ unsentEditCount: 1 });
  jest.mocked(confirm).mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  const { result } = await renderHook(useExport);
  await act(result.current.start);
  expect(download).not.toHaveBeenCalled();
  await act(result.current.start);
  expect(download).toHaveBeenCalledTimes(1);
});
