/** Dates and numbers as the reader's language writes them. */

import { dateParts, type Language, type PartialDate } from '@family/core';
import dayjs from 'dayjs';

import { i18n, useLanguage } from './i18n';
import { localCount, localDigits } from './numerals';

export interface Format {
  /** "1970", "March 1998" or "14 March 1998". */
  date: (value: PartialDate) => string;
  /** January is 1. */
  monthName: (month: number) => string;
  year: (year: number) => string;
  count: (count: number) => string;
  /** An ISO instant as the local day and time. */
  instant: (iso: string) => string;
}

function formatIn(language: Language): Format {
  const t = i18n.getFixedT(language);
  const digits = (value: number | string): string => localDigits(String(value), language);
  const months = t('calendar.months', { returnObjects: true });
  const monthName = (month: number): string => months[month - 1] ?? digits(month);
  const fullDate = (year: number, month: number, day: number): string =>
    t('calendar.day', { day: digits(day), month: monthName(month), year: digits(year) });

  return {
    monthName,
    year: digits,
    count: (count) => localCount(count, language),
    date(value) {
      const { year, month, day } = dateParts(value);
      if (month === undefined) return digits(year);
      return day === undefined ? `${monthName(month)} ${digits(year)}` : fullDate(year, month, day);
    },
    instant(iso) {
      const local = dayjs(iso);
      const day = fullDate(local.year(), local.month() + 1, local.date());
      return `${day}, ${digits(local.format('HH:mm'))}`;
    },
  };
}

const formats: Record<Language, Format> = { en: formatIn('en'), bn: formatIn('bn') };

export function useFormat(): Format {
  return formats[useLanguage()];
}
