import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { partialDate } from './partial-date';
import { newestFirst, placeOf, sectionsOf } from './sections';

function timeline(dates) {
  const photos = dates.map(({ time, ...parts }, pickOrder) => {
    const shown = { ...partialDate(parts), time, source: 'person' };
    return { id: `photo-${pickOrder}`, pickOrder, shown, place: placeOf(shown) };
  });
  return sectionsOf(photos.sort(newestFirst));
}

describe('sections', () => {
  it('case 10: puts a year-only photo in its own section, below that January', () => {
    const sections = timeline([
      { year: 1978 },
      { year: 1978, month: 1 },
      { year: 1978, month: 6 },
      { year: 1977, month: 12 },
    ]);
    expect(sections.map(({ key, date, count }) => [key, date.precision, count])).toEqual([
      ['1978-06', 'month', 1],
      ['1978-01', 'month', 1],
      ['1978-00', 'year', 1],
      ['1977-12', 'month', 1],
    ]);
  });

  it('orders a month by day and time, then month-only photos, with ties as picked', () => {
    const june = { year: 1985, month: 6 };
    const [section] = timeline([
      june,
      { ...june, day: 1 },
      june,
      { ...june, day: 9, time: '08:00:00' },
      { ...june, day: 9, time: '21:00:00' },
    ]);
    expect(section.photos.map(({ pickOrder }) => pickOrder)).toEqual([4, 3, 1, 0, 2]);
  });

  it('holds every photo once, in the section of its date, newest first', () => {
    const [year, month, day] = [
      [1969, 1971],
      [1, 12],
      [1, 28],
    ].map(([min, max]) => fc.integer({ min, max }));
    const date = fc.oneof(
      fc.record({ year }),
      fc.record({ year, month }),
      fc.record({ year, month, day }),
    );
    fc.assert(
      fc.property(fc.array(date, { maxLength: 80, size: 'max' }), (dates) => {
        const sections = timeline(dates);
        const keys = sections.map(({ key }) => key);
        expect(keys).toEqual([...new Set(keys)].sort().reverse());
        const placed = sections.flatMap(({ key, photos }) =>
          photos.map(({ pickOrder }) => [pickOrder, key]),
        );
        expect(placed.sort(([one], [other]) => one - other)).toEqual(
          dates.map((parts, index) => [
            index,
            `${parts.year}-${String(parts.month ?? 0).padStart(2, '0')}`,
          ]),
        );
      }),
      { seed: 1985 },
    );
  });
});
