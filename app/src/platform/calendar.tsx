/** The phone's own calendar. Days cross as numbers, so no time zone can move one. */

import DateTimePicker from '@react-native-community/datetimepicker';
import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { CalendarProps } from './calendar.types';

/** Android's picker crashes on an earlier day. */
const EARLIEST_YEAR = 1900;
const NOON = 12;

export const calendarReaches = (year: number): boolean => year >= EARLIEST_YEAR;

export function Calendar({ value, language, onPick, onClose }: CalendarProps): ReactElement {
  const latest = useRef({ onPick, onClose });
  useLayoutEffect(() => {
    latest.current = { onPick, onClose };
  });
  // Given a new handler, Android's dialog jumps back to `value` under the person's finger.
  const handlers = useMemo(
    () => ({
      onDismiss: () => latest.current.onClose(),
      onValueChange(_: unknown, day: Date) {
        // Android's is a dialog, which has closed by now; iOS's stays in the page.
        if (Platform.OS === 'android') latest.current.onClose();
        latest.current.onPick({
          year: day.getFullYear(),
          month: day.getMonth() + 1,
          day: day.getDate(),
        });
      },
    }),
    [],
  );
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant="light"
      locale={language}
      value={new Date(value.year, (value.month ?? 1) - 1, value.day ?? 1, NOON)}
      minimumDate={new Date(EARLIEST_YEAR, 0, 1)}
      {...handlers}
    />
  );
}
