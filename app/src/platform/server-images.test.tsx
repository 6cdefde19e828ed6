import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { useConnectivity } from '@/lib/connectivity';

import { useServerImage } from './server-images';

const Picture = ({ path }) => <Image {...useServerImage(path)} testID="picture" />;
const fail = () =>
  fireEvent(screen.getByTestId('picture'), 'error', { nativeEvent: { error: 'timeout' } });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const reload = jest.spyOn(Image.prototype, 'reloadAsync').mockResolvedValue();

jest.useFakeTimers();
beforeEach(async () => {
  reload.mockClear();
  await render(<Picture path="/one" />);
  await fail();
});

test('a picture that failed is asked for again, later each time', async () => {
  await wait(1000);
  expect(reload).toHaveBeenCalledTimes(1);
  await fail();
  await wait(1000);
  expect(reload).toHaveBeenCalledTimes(1);
  await wait(60_000);
  expect(reload).toHaveBeenCalledTimes(2);
});

test('a connection that returns ends the wait', async () => {
  await act(() => useConnectivity.setState({ online: true }));
  expect(reload).toHaveBeenCalledTimes(1);
});

test('a tile that has moved on to another picture is left alone', async () => {
  await screen.rerender(<Picture path="/two" />);
  await wait(60_000);
  expect(reload).not.toHaveBeenCalled();
});
