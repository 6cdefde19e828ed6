/** The ways that people spell a month, in English and Bangla. */

import { searchKey } from '../text/search-key';

// In Bangla the long and short i, and the three s letters, are swapped freely.
const SPELLINGS = [
  'jan(?:uary)?|জানু(?:(?:য়া|আ)র[িী])?',
  'feb(?:r?uary)?|ফেব(?:্র[ুূ](?:(?:য়া|আ)র[িী])?)?',
  'mar(?:ch)?|মার্চ',
  'apr(?:il)?|এপ্র[িী]ল',
  'may|মে',
  'june?|জ[ুূ]ন',
  'july?|জ[ুূ]লাই',
  'aug(?:ust)?|[আঅ]গা?[সষশ]্ট',
  'sep(?:t(?:ember)?)?|সেপ্টে(?:ম্বর)?',
  'oct(?:ober)?|অক্টো(?:বর)?',
  'nov(?:ember)?|নভে(?:ম্বর)?',
  'dec(?:ember)?|ডিসে(?:ম্বর)?',
].map(searchKey);

const WHOLE_WORDS = SPELLINGS.map((spelling) => new RegExp(`^(?:${spelling})$`));

/** The source of a pattern for any month's name, in text folded by `searchKey`. */
export const MONTH_WORD = SPELLINGS.join('|');

export function monthOfWord(word: string): number {
  return WHOLE_WORDS.findIndex((spelling) => spelling.test(word)) + 1;
}
