import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Calendar } from './calendar';

// Only the dialog is replaced: the library's own component decides when to open it.
const mockOpen = jest.fn();
jest.mock('@react-native-community/datetimepicker', () =>
  require('@react-native-community/datetimepicker/src/datetimepicker.android'),
);
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () => ({
  DateTimePickerAndroid: { open: (options) => mockOpen(options), dismiss() {} },
}));
jest.mock('@react-native-community/datetimepicker/src/androidUtils', () => ({
  validateAndroidProps() {},
}));

test('a redraw behind the dialog does not reset it, and the pick reaches the newest handler', async () => {
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  const calendar = (props) => <Calendar value={{ year: 1971 }} language="bn" {...props} />;
  const { rerender } = await render(calendar({ onPick: jest.fn(), onClose: jest.fn() }));
  await rerender(calendar({ onPick, onClose }));
  expect(mockOpen).toHaveBeenCalledTimes(1);

  mockOpen.mock.lastCall[0].onValueChange({}, new Date(1971, 11, 16, 12));
  expect(onPick).toHaveBeenCalledWith({ year: 1971, month: 12, day: 16 });
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
