import { dateParts, readTypedDate, type DateParts } from '@family/core';

const ANY_YEAR = 2000;

/**
 * How one folded word can match a date: as its month's name, its day, or the start of its year
 * (so results don't blink away while "1985" is being typed). Null for any other word.
 */
export function dateTest(word: string): ((date: DateParts) => boolean) | null {
  if (/^\d{1,4}$/.test(word)) {
    const number = Number(word);
    const span = 10 ** (4 - word.length);
    return ({ year, day }) => day === number || Math.floor(year / span) === number;
  }
  if (/\d/.test(word)) return null;
  const [reading] = readTypedDate(`${word} ${ANY_YEAR}`);
  if (reading?.precision !== 'month') return null;
  const { month } = dateParts(reading);
  return (date) => date.month === month;
}

export function isWithin(date: DateParts, period: DateParts): boolean {
  return (
    date.year === period.year &&
    (period.month === undefined || date.month === period.month) &&
    (period.day === undefined || date.day === period.day)
  );
}
