import { searchKey } from '../text/search-key';
import { dateKey, PAST_SHORT_YEAR } from './date-key';
import { dateMentions } from './date-mentions';
import { LETTER, MONTH_WORD } from './month-words';
import type { PartialDate } from './partial-date';

const FILLER_WORDS = [
  'about|around|approx(?:imately)?|maybe|probably|circa|ca?|ish|early|mid|late|in|on|the|year|ad|sh?al',
  '(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?',
  '(?:সাল|সন|তারিখ)ে?|(?:সালের |এর )?দিকে|ইং(?:রেজ[িী])?|খ(?:্র[িী]|ৃ)(?:[সষ]্টাব্দে?|ঃ)?|প্রায়|আনুমানিক|সম্ভবত',
  '(?:শনি|রবি|সোম|মঙ্গল|বুধ|বৃহস্পতি|শুক্র)বার',
];
const FILLER = new RegExp(
  `(?<!${LETTER})(?:${searchKey(FILLER_WORDS.join('|'))})(?!${LETTER})`,
  'g',
);
/** A date that is pasted from a file's details has a time. */
const TIME_AT_END = /(?:t|,? (?:at )?)\d\d?(?::\d\d){1,2}(?: ?[ap]m)?$/;
const WORD_OR_NUMBER = new RegExp(`${LETTER}|\\d`);
const SHORT_YEAR = new RegExp(
  `^((?:\\d\\d?[-./। ]){2}|\\d.*${LETTER}[ ,-]+|${LETTER}+\\.? \\d\\d?,? |.*['’])(\\d\\d)$`,
);
/** After a month alone, a lower number would be a day. */
const PAST_YEAR_ALONE = new RegExp(
  `^((?:(?:${MONTH_WORD}|\\d\\d?)[-./, ]+)?)(${PAST_SHORT_YEAR})$`,
);
const PAST_YEAR = new RegExp(PAST_SHORT_YEAR);

function withCentury(key: string): string[] {
  const [, dayAndMonth, shortYear] = SHORT_YEAR.exec(key) ?? PAST_YEAR_ALONE.exec(key) ?? [];
  if (!shortYear || /\d{4}/.test(key)) return [key];
  const centuries = PAST_YEAR.test(shortYear) ? ['19'] : ['20', '19'];
  return centuries.map((century) => `${dayAndMonth}${century}${shortYear}`);
}

/** Only a date field can assume that a lone number beside a year is its month. */
function withPaddedMonth(key: string): string {
  const monthAndYear = /^(\d\d?)[-./ ]+(\d{4})$/.exec(key)?.slice(1);
  const [month, year] =
    monthAndYear ?? /^(\d{4})[-./ ]+(\d\d?)$/.exec(key)?.slice(1).reverse() ?? [];
  return month ? `${year}-${month.padStart(2, '0')}` : key;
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
  const key = dateKey(text).replace(TIME_AT_END, '').replace(FILLER, '').replace(/ +/g, ' ').trim();
  return withCentury(key).map(withPaddedMonth).flatMap(wholeTextReadings).slice(0, 2);
}
