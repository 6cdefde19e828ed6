import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { toBanglaDigits } from '../text/digits';
import { dateProblem, isoDate, partialDate } from './partial-date';
import { readTypedDate } from './read-typed-date';

const read = (text) => readTypedDate(text).map(isoDate);

describe('readTypedDate', () => {
  it.each([
    ['1970', ['1970']],
    [' around 1970 ', ['1970']],
    ['১৯৭১ সাল', ['1971']],
    ['June 1985', ['1985-06']],
    ["Jun '85", ['1985-06']],
    ['1985-06', ['1985-06']],
    ['1985/6', ['1985-06']],
    ['6/1985', ['1985-06']],
    ['1 Jan 1970', ['1970-01-01']],
    ['16/12/1971', ['1971-12-16']],
    ['12/16/1971', ['1971-12-16']],
    ['16 12 1971', ['1971-12-16']],
    ['16121971', ['1971-12-16']],
    ['16/12/71', ['1971-12-16']],
    ['16 Dec 71', ['1971-12-16']],
    ['1971-12-16', ['1971-12-16']],
    ['Thursday, December 16th, 1971', ['1971-12-16']],
    ['১৬ ডিসেম্বর ১৯৭১', ['1971-12-16']],
    ['১৬ই ডিসেম্বর, ১৯৭১ ইং', ['1971-12-16']],
    ['১৬।১২।১৯৭১', ['1971-12-16']],
    ['05/06/1992', ['1992-06-05', '1992-05-06']],
    ['25/12/21', ['2021-12-25', '1921-12-25']],
    ['৭১', ['1971']],
    ['June 85', ['1985-06']],
    ['6/85', ['1985-06']],
    ['December 16, 47', ['1947-12-16']],
    ['১৬।১২।৭১', ['1971-12-16']],
    ['পহেলা জানুয়ারি ১৯৯০ খ্রিষ্টাব্দ', ['1990-01-01']],
    ['সম্ভবত ১৯৭১ সালের দিকে', ['1971']],
    ['\u200e16 \u200eDecember \u200e1971, \u200f\u200e10:30:00 AM', ['1971-12-16']],
    ['١٦/١٢/١٩٧١', ['1971-12-16']],
    ['19', []],
    ['1970s', []],
    ['', []],
    ['June', []],
    ['June 16', []],
    ['Jnue 1985', []],
    ['19855', []],
    ['1971 1972', []],
  ])('reads %j as %j', (text, expected) => {
    expect(read(text)).toEqual(expected);
  });

  it.each([
    ['30 February 1990', 'date_impossible'],
    ['13/13/1990', 'date_impossible'],
    ['1849', 'date_too_early'],
    ['১৩৭৮', 'date_too_early'],
    ['16 June 2026', 'date_in_future'],
    ['June 2026', null],
    ['1850', null],
  ])('leaves %s for dateProblem to call %s', (text, problem) => {
    expect(readTypedDate(text).map((date) => dateProblem(date, '2026-06-15'))).toEqual([problem]);
  });

  it('reads back any day as Intl writes it in either language, or in digits', () => {
    const formats = ['en-GB', 'en-US', 'bn-BD'].map(
      (locale) => new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' }),
    );
    const days = fc.date({
      min: new Date('1850-01-01'),
      max: new Date('2026-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(days, (at) => {
        const [year, month, day] = [at.getUTCFullYear(), at.getUTCMonth() + 1, at.getUTCDate()];
        const expected = partialDate({ year, month, day });
        for (const format of formats) expect(readTypedDate(format.format(at))).toEqual([expected]);
        expect(readTypedDate(toBanglaDigits(`${day}/${month}/${year}`))[0]).toEqual(expected);
      }),
      { seed: 1971, numRuns: 300 },
    );
  });
});
