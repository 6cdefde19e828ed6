/** The one reader of dates in text. Typed dates, file names and stories each sift what it finds. */

import { LETTER, MONTH_WORD, monthOfWord } from './month-words';
import { dateParts, dateProblem, partialDate, type PartialDate } from './partial-date';

export interface DateMention {
  /** Day first, then month first, where both could be meant. They may be impossible or in the future. */
  readings: PartialDate[];
  start: number;
  end: number;
}

interface DateForm {
  pattern: RegExp;
  read: (...captured: string[]) => PartialDate[];
}

const YEAR = '([12]\\d{3})';
const RECENT_YEAR = '((?:1[89]|20)\\d\\d)';
const NUMBER = '(\\d\\d?)';
const MONTH_DIGITS = '(0[1-9]|1[0-2])';
const DAY = `${NUMBER}(?: ?(?:st|nd|rd|th|লা|রা|ঠা|শে|ই|এ|তারিখে?))?`;
const MONTH = `(?<!${LETTER})(${MONTH_WORD})(?:ের|ে|র)?(?!${LETTER})(?: মাস(?:ের|ে)?)?`;
const GAP = "[ _.,/'’-]{0,3}(?:of )?";
const OF_YEAR = '(?:[ -]?(?:সালের|সনের|সাল|এর|র))?';
const MARK = '(?: ?[-_./:।] ?| )';
const THROUGH = '(?:-| to | থেকে )';
/** In 25-11-2021_10-20, what follows the year is a time. */
const NOT_AFTER_DAY_AND_MONTH = '(?<!(?<!\\d)\\d\\d?[-_./]\\d\\d?[-_./])';

/** Each form is a run of whole numbers: none may start or end inside a longer one. */
function form(source: string, read: DateForm['read']): DateForm {
  return { pattern: new RegExp(`(?:(?<!\\d)|(?!\\d))${source}(?:(?<!\\d)|(?!\\d))`, 'g'), read };
}

function reading(year: string, month?: string, day?: string): PartialDate[] {
  return [
    partialDate({
      year: Number(year),
      month:
        month === undefined ? undefined : /\d/.test(month) ? Number(month) : monthOfWord(month),
      day: day === undefined ? undefined : Number(day),
    }),
  ];
}

function eitherOrder(first: string, second: string, year: string): PartialDate[] {
  const dayFirst = reading(year, second, first);
  const monthFirst = reading(year, first, second);
  if (Number(first) > 12 || Number(first) === Number(second)) return dayFirst;
  return Number(second) > 12 ? monthFirst : [...dayFirst, ...monthFirst];
}

/** The fuller forms come first, and what one has read is hidden from the rest. */
const FORMS = [
  form(
    `${NOT_AFTER_DAY_AND_MONTH}${YEAR}${MARK}${NUMBER}${MARK}${NUMBER}(?<!\\d{4} \\d\\d?[-_.:]\\d\\d?)`,
    reading,
  ),
  form(
    `(?!18\\d{7})${RECENT_YEAR}${MONTH_DIGITS}([0-3]\\d)(?=(?:[0-2]\\d[0-5]\\d(?:[0-5]\\d{1,4})?)?(?!\\d))\\d*`,
    reading,
  ),
  form(`${NUMBER}${MARK}${NUMBER}${MARK}${YEAR}`, eitherOrder),
  form(`([0-3]\\d)([0-3]\\d)${RECENT_YEAR}`, eitherOrder),
  // Older phones follow that with a counter, and scanners with the time. A mobile number starts 013 to 019.
  form(
    `(?!01[3-9]\\d{8}(?!\\d))([0-3]\\d)([0-3]\\d)(20[0-2]\\d)(?:\\d{3}|[0-2]\\d(?:[0-5]\\d){2})`,
    eitherOrder,
  ),
  // Of a span, only what both ends share is certain.
  form(`(?<!\\d[-_./:])\\d\\d?${THROUGH}${DAY}${GAP}${MONTH}${GAP}${YEAR}`, (_, month, year) =>
    reading(year, month),
  ),
  form(`${MONTH}${THROUGH}${MONTH}${GAP}${YEAR}`, (_, __, year) => reading(year)),
  form(`${DAY}${GAP}${MONTH}${GAP}${YEAR}`, (day, month, year) => reading(year, month, day)),
  form(`${MONTH}${GAP}${DAY}${GAP}(?<!\\d)${YEAR}`, (month, day, year) =>
    reading(year, month, day),
  ),
  form(`${YEAR}${OF_YEAR}${GAP}(?<!\\d)${DAY}${GAP}${MONTH}`, (year, day, month) =>
    reading(year, month, day),
  ),
  form(`${MONTH}${GAP}${YEAR}`, (month, year) => reading(year, month)),
  form(`${YEAR}${OF_YEAR}${GAP}${MONTH}(?:${GAP}${DAY})?`, reading),
  // Beside a year, a lone digit or a number after a space is more often a count than a month.
  form(`${YEAR}(?:[-./]|(?<=^\\d{4})_)${MONTH_DIGITS}`, reading),
  form(`${MONTH_DIGITS}[-./]${YEAR}`, (month, year) => reading(year, month)),
  form(YEAR, reading),
];

/** Keeps every position, so that what is found in the result can be looked up in the text. */
export function hidden(found: string): string {
  return '#'.repeat(found.length);
}

/** Every date in text that `dateKey` has folded, the fullest forms first. */
export function dateMentions(key: string): DateMention[] {
  const mentions: DateMention[] = [];
  let unread = key;
  for (const { pattern, read } of FORMS) {
    for (const match of unread.matchAll(pattern)) {
      const readings = read(...match.slice(1));
      mentions.push({ readings, start: match.index, end: match.index + match[0].length });
    }
    unread = unread.replace(pattern, hidden);
  }
  return mentions;
}

/** What is certain when nobody can be asked: of an ambiguous day and month, only the year. */
export function surestReading({ readings }: DateMention, today: string): PartialDate | null {
  const [date = null, other] = readings.filter((candidate) => !dateProblem(candidate, today));
  return other ? partialDate({ year: dateParts(other).year }) : date;
}
