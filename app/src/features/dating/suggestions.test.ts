import { partialDate, type PartialDate } from '@family/core';

import { suggestDates } from './suggestions';

function suggested(photo: Record<string, string>, previous: PartialDate | null = null) {
  const blank = { fileName: null, albumName: null, story: null };
  return suggestDates({ ...blank, ...photo }, previous, '2024-06-01').map(
    ({ reason, date }) => `${reason} ${date.date} ${date.precision}`,
  );
}

test('offers the previous date first, then the names, then the story', () => {
  const photo = { fileName: 'Eid June 1985.jpg', albumName: 'Sylhet 1984', story: '১৯৮৩ সালে' };
  expect(suggested(photo, partialDate({ year: 1972 }))).toEqual([
    'previous 1972-01-01 year',
    'fileName 1985-06-01 month',
    'album 1984-01-01 year',
    'story 1983-01-01 year',
  ]);
});

test('offers each date once', () => {
  expect(suggested({ story: 'It was 1972.' }, partialDate({ year: 1972 }))).toHaveLength(1);
});

test('does not take the day of forwarding from a file name', () => {
  expect(suggested({ fileName: 'IMG-20230415-WA0012.jpg' })).toEqual([]);
});
