import { act, renderHook } from '@testing-library/react-native';

import { useFormat } from './format';
import { i18n } from './i18n';

test.each([
  ['en', ['1970', 'March 1998', '16 December 1971', '1,234,567']],
  ['bn', ['১৯৭০', 'মার্চ ১৯৯৮', '১৬ ডিসেম্বর, ১৯৭১', '১২,৩৪,৫৬৭']],
])('writes dates and counts in %s', async (language, expected) => {
  const { result } = await renderHook(useFormat);
  await act(() => i18n.changeLanguage(language));
  expect([
    result.current.date({ date: '1970-01-01', precision: 'year' }),
    result.current.date({ date: '1998-03-01', precision: 'month' }),
    result.current.date({ date: '1971-12-16', precision: 'day' }),
    result.current.count(1234567),
  ]).toEqual(expected);
});

test('a number inside a sentence takes the digits of the language', () => {
  expect(i18n.t('errors.library_full', { lng: 'bn', photosPerAccount: 100000 })).toContain(
    '১,০০,০০০',
  );
});
