import { searchKey } from '../text/search-key';
import { dateMentions, LETTER } from './date-mentions';
import type { PartialDate } from './partial-date';

const FILLER = new RegExp(
  `(?<!${LETTER})(?:${searchKey(
    'about|around|circa|ca?|in|on|the|year|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|' +
      '(?:সাল|সন|তারিখ)ে?|ইং|খ্রি(?:স্টাব্দ|ঃ)?|প্রায়|আনুমানিক|(?:শনি|রবি|সোম|মঙ্গল|বুধ|বৃহস্পতি|শুক্র)বার',
  )})(?!${LETTER})`,
  'g',
);
const WORD_OR_NUMBER = new RegExp(`${LETTER}|\\d`);
const SHORT_YEAR = new RegExp(`^(\\d\\d?[-./]\\d\\d?[-./]|\\d.*${LETTER}[ ,-]+|.*['’])(\\d\\d)$`);
/** From here up, a two-digit year can only be of the 1900s. */
const FIRST_PAST_SHORT_YEAR = 50;

/** The text with what only a date field can assume: that every number in it is part of the date. */
function spelledOut(key: string): string[] {
  const [, dayAndMonth, shortYear] = SHORT_YEAR.exec(key) ?? [];
  if (shortYear && !/\d{4}/.test(key)) {
    const centuries = Number(shortYear) < FIRST_PAST_SHORT_YEAR ? ['20', '19'] : ['19'];
    return centuries.map((century) => `${dayAndMonth}${century}${shortYear}`);
  }
  const monthAndYear = /^(\d\d?)[-./ ]+(\d{4})$/.exec(key)?.slice(1);
  const [month, year] =
    monthAndYear ?? /^(\d{4})[-./ ]+(\d\d?)$/.exec(key)?.slice(1).reverse() ?? [];
  return [month ? `${year}-${month.padStart(2, '0')}` : key];
}

function wholeTextReadings(key: string): PartialDate[] {
  const [mention] = dateMentions(key);
  if (!mention) return [];
  const rest = key.slice(0, mention.start) + key.slice(mention.end);
  return WORD_OR_NUMBER.test(rest) ? [] : mention.readings;
}

/**
 * What a typed date can mean: nothing, one reading or, if it is ambiguous, two. A future or
 * impossible date is returned, for `dateProblem` to name. A misspelt month gives nothing, not a year.
 */
export function readTypedDate(text: string): PartialDate[] {
  const key = searchKey(text).replace(FILLER, '').replace(/ +/g, ' ').trim();
  return spelledOut(key).flatMap(wholeTextReadings).slice(0, 2);
}
