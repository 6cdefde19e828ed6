import { describe, expect, it } from 'vitest';

import { dateProblem, latestDayOnEarth, partialDate } from './partial-date';
import { applyDateEdit, asTakenAt, dateEditClashes, shownDate } from './photo-date';

const year = (value) => asTakenAt(partialDate({ year: value }));

describe('dateProblem', () => {
  it.each([
    [{ year: 1850 }, null],
    [{ year: 1849 }, 'date_too_early'],
    [{ year: 2000, month: 2, day: 29 }, null],
    [{ year: 1900, month: 2, day: 29 }, 'date_impossible'],
    [{ year: 1985, month: 13 }, 'date_impossible'],
    [{ year: 2024, month: 6 }, null],
    [{ year: 2024, month: 6, day: 15 }, null],
    [{ year: 2024, month: 6, day: 16 }, 'date_in_future'],
    [{ year: 2024, month: 7 }, 'date_in_future'],
  ])('judges %o on 15 June 2024 as %s', (parts, problem) => {
    expect(dateProblem(partialDate(parts), '2024-06-15')).toBe(problem);
  });

  it('lets the server accept a day that has begun only in UTC+14', () => {
    expect(latestDayOnEarth(Date.parse('2024-06-15T09:59:59Z'))).toBe('2024-06-15');
    expect(latestDayOnEarth(Date.parse('2024-06-15T10:00:00Z'))).toBe('2024-06-16');
  });
});

describe('a photo’s date', () => {
  it('is the person’s, else the file’s, else the day added', () => {
    const fileDate = { date: '2019-05-04', precision: 'day', source: 'library' };
    const photo = { ...year(1970), fileDate, addedOn: '2024-06-15' };
    expect(shownDate(photo)).toMatchObject({
      date: '1970-01-01',
      precision: 'year',
      source: 'person',
    });
    expect(shownDate({ ...photo, ...asTakenAt(null) })).toEqual(fileDate);
    expect(shownDate({ ...photo, ...asTakenAt(null), fileDate: null })).toMatchObject({
      date: '2024-06-15',
      source: 'added',
    });
  });

  it.each([true, false])('goes back to its earlier doubt (%s) when cleared', (doubted) => {
    const before = { ...asTakenAt(null), needsDate: doubted, fileDateDoubted: doubted };
    const dated = applyDateEdit(before, year(1972));
    expect(dated.needsDate).toBe(false);
    expect(applyDateEdit(dated, asTakenAt(null))).toEqual(before);
  });

  it('clashes only with a different date that the editor never saw', () => {
    const edit = { ...year(1972), replaces: year(1971) };
    expect([1971, 1972, 1973].map((stored) => dateEditClashes(year(stored), edit))).toEqual([
      false,
      false,
      true,
    ]);
  });
});
