import { expect, it } from 'vitest';

import { yearsInText } from './years-in-text';

it.each([
  ['We left Barisal in 1974 and came back on 3 May 1981, not in 1974.', [1974, 1981]],
  ['১৯৭১ সালে আব্বা ফিরলেন। ১৯৭৩-এ আমার জন্ম।', [1971, 1973]],
  ['৭১ সালে যুদ্ধ। We moved in ’84, in the 1980s.', [1971, 1984]],
  ['The sari cost 2000 taka, or ৳1900. ২০০০ জন এসেছিল।', []],
  ['Call 01719851234 before 2031, about 1757.', []],
])('finds the years in %j', (text, years) => {
  expect(yearsInText(text, '2026-06-15')).toEqual(years);
});
