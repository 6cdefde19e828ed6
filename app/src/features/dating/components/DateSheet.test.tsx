import { partialDate, type PartialDate } from '@family/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DateSheet } from './DateSheet';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

async function open(initial: PartialDate | null = null) {
  const onDone = jest.fn();
  await render(<DateSheet title="When?" initial={initial} onDone={onDone} onClose={jest.fn()} />);
  return onDone;
}

async function tap(...testIds: string[]) {
  for (const id of testIds) await fireEvent.press(screen.getByTestId(id));
}

test.each([
  [['decade-1960', 'year-1965'], { year: 1965 }],
  [['decade-1960', 'year-1965', 'month-6'], { year: 1965, month: 6 }],
  [['decade-1850', 'year-1852', 'month-2', 'day-29'], { year: 1852, month: 2, day: 29 }],
])('tapping %j gives that much of a date', async (taps, parts) => {
  const onDone = await open();
  await tap(...taps, 'date-done');
  expect(onDone).toHaveBeenCalledWith(partialDate(parts));
});

test('another year does not inherit the old month and day', async () => {
  const onDone = await open(partialDate({ year: 2020, month: 2, day: 29 }));
  await tap('decade-1970', 'year-1971', 'date-done');
  expect(onDone).toHaveBeenCalledWith(partialDate({ year: 1971 }));
});

test('text that is no date cannot be kept in place of the earlier one', async () => {
  const onDone = await open(partialDate({ year: 2020 }));
  await fireEvent.changeText(screen.getByTestId('date-text'), 'the wedding');
  await tap('date-done');
  expect(onDone).not.toHaveBeenCalled();
});

test('the phone’s calendar gives an exact day', async () => {
  const onDone = await open(partialDate({ year: 1941, month: 8 }));
  await tap('step-day');
  await fireEvent.press(screen.getByText('Open the calendar'));
  const [picker] = jest.mocked(DateTimePicker).mock.lastCall!;
  expect(picker.minimumDate?.getFullYear()).toBe(1900);
  await act(() => picker.onValueChange?.({} as never, new Date(1941, 7, 7, 12)));
  await tap('date-done');
  expect(onDone).toHaveBeenCalledWith(partialDate({ year: 1941, month: 8, day: 7 }));
});

test('the calendar is not offered before 1900, where Android’s crashes', async () => {
  await open(partialDate({ year: 1890, month: 8 }));
  await tap('step-day');
  expect(screen.getByTestId('day-31')).toBeTruthy();
  expect(screen.queryByText('Open the calendar')).toBeNull();
});
