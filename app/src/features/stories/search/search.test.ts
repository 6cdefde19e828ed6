import { partialDate } from '@family/core';

import { excerptOf } from './excerpt';
import { createSearch, searchTerms } from './search-index';

function photo(id, { story = null, fileName = null, date = { year: 2020, month: 1, day: 2 } }) {
  const { date: takenAt, precision: takenAtPrecision } = partialDate(date);
  return { id, story, fileName, takenAt, takenAtPrecision, fileDate: null, addedOn: '2024-01-01' };
}

const library = [
  photo('sylhet', { story: 'সিলেটের চা বাগানে, ১৯৭১ সালে।' }),
  photo('mother', { story: 'মা রান্না করছেন।' }),
  photo('may', { story: 'মে দিবস', date: { year: 1990, month: 5 } }),
  photo('march', { date: { year: 1998, month: 3, day: 14 } }),
  photo('wedding', { story: 'The Wedding in DHAKA', date: { year: 1985, month: 6, day: 14 } }),
  photo('june', { date: { year: 1985, month: 6 } }),
  photo('july', { date: { year: 1985, month: 7, day: 6 } }),
  photo('named', { fileName: 'বি\u09dfে.jpg' }),
  photo('sudden', { story: 'হঠা\u09a4\u09cd\u200d বৃষ্টি (a+b)' }),
];

test.each([
  ['সিলেট', ['sylhet']],
  ['1971', ['sylhet']],
  ['মা', ['mother']],
  ['মে', ['may']],
  ['dhaka wedding', ['wedding']],
  ['  WEDD ', ['wedding']],
  ['বি\u09af\u09bcে', ['named']],
  ['হঠা\u09ce', ['sudden']],
  ['(a+', ['sudden']],
  ['June 1985', ['wedding', 'june']],
  ['June 19', ['wedding', 'june']],
  ['জুন ১৯৮৫', ['wedding', 'june']],
  ['14 June, 1985', ['wedding']],
  ['14/06/1985', ['wedding']],
  ['1985', ['wedding', 'june', 'july']],
  ['wedding 1985', ['wedding']],
  ['wedding 1998', []],
  ['rain 1985', []],
  [' ', []],
])('%j finds %j', (query, ids) => {
  expect(createSearch(library)(query).map(({ id }) => id)).toEqual(ids);

  const search = createSearch(library);
  const typed = [...query].map((_, index) => query.slice(0, index + 1));
  for (const soFar of [...typed, ...typed.toReversed()])
    expect(search(soFar)).toEqual(createSearch(library)(soFar));
});

const marked = (text, query) =>
  excerptOf(text, searchTerms(query))
    ?.map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');

test('a match is shown in its sentence, as it was typed', () => {
  expect(marked('ঢাকায় ছিলাম। পরে সিলেটের বাড়িতে যাই। শেষ।', 'সিলেট')).toBe(
    'পরে [সিলেটের] বাড়িতে যাই।',
  );
  expect(marked('One.\nIt was ১৯৭১ then\nThree.', '1971')).toBe('It was [১৯৭১] then');
  expect(marked('A boat. A red boat! Red.', 'red boat')).toBe('A [red] [boat!]');
  expect(marked('Nothing here.', 'boat')).toBeUndefined();
});

test('a very long sentence is cut to the words around the match', () => {
  const filler = 'word '.repeat(500);
  expect(marked(`${filler}boat ${filler}`, 'boat')).toMatch(/^…(word ){8}\[boat\]( word){23}…$/);
});
