/** A photo's date is a year, perhaps a month, perhaps a day. It never passes through a time zone. */

import { limits } from '../limits';

export const precisions = ['day', 'month', 'year'] as const;
export type Precision = (typeof precisions)[number];

export interface PartialDate {
  /** `YYYY-MM-DD`, padded with 01 below its precision. */
  date: string;
  precision: Precision;
}

export interface DateParts {
  year: number;
  month?: number;
  day?: number;
}

export type DateProblem = 'date_impossible' | 'date_too_early' | 'date_in_future';

const HOUR_MS = 3_600_000;
const EASTERNMOST_UTC_OFFSET_HOURS = 14;

const padded = (value: number, width: number): string => String(value).padStart(width, '0');

export function partialDate({ year, month, day }: DateParts): PartialDate {
  return {
    date: `${padded(year, 4)}-${padded(month ?? 1, 2)}-${padded(day ?? 1, 2)}`,
    precision: month === undefined ? 'year' : day === undefined ? 'month' : 'day',
  };
}

export function dateParts({ date, precision }: PartialDate): DateParts {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  if (precision === 'year') return { year };
  return precision === 'month' ? { year, month } : { year, month, day };
}

/** `1970`, `1985-06` or `1971-12-16`. */
export function isoDate({ date, precision }: PartialDate): string {
  return date.slice(0, { year: 4, month: 7, day: 10 }[precision]);
}

export function daysInMonth(year: number, month: number): number {
  if (month !== 2) return [4, 6, 9, 11].includes(month) ? 30 : 31;
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
}

/** A partial date lies in the future only when its first day does. `today` is `YYYY-MM-DD`. */
export function dateProblem(value: PartialDate, today: string): DateProblem | null {
  const { year, month = 1, day = 1 } = dateParts(value);
  const exists = month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month);
  if (!exists || !/^\d{4}-\d\d-\d\d$/.test(value.date)) return 'date_impossible';
  if (year < limits.earliestYear) return 'date_too_early';
  return partialDate({ year, month, day }).date > today ? 'date_in_future' : null;
}

export function isSameDate(first: PartialDate | null, second: PartialDate | null): boolean {
  return first?.date === second?.date && first?.precision === second?.precision;
}

/** The server does not know a person's zone, so it accepts any day that has begun somewhere. */
export function latestDayOnEarth(nowMs: number): string {
  return new Date(nowMs + EASTERNMOST_UTC_OFFSET_HOURS * HOUR_MS).toISOString().slice(0, 10);
}
