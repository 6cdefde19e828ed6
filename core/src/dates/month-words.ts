/** The ways that people spell a month, in English and Bangla. */

import { searchKey } from '../text/search-key';

/** `\b` does not know Bangla letters. */
export const LETTER = '[a-z\\u0980-\\u09e3]';

// In Bangla the long and short i, and the three s letters, are swapped freely.
const SPELLINGS = [
  'jan(?:u[ae]?r[yi])?|জানু(?:(?:য়া|আ)র[িী])?',
  'feb(?:r?u[ae]?r[yi])?|ফেব(?:্র[ুূ](?:(?:য়া|আ)র[িী])?)?',
  'mar(?:ch)?|মার্চ',
  'apr(?:il)?|এপ্র[িী]ল',
  'may|মে',
  'june?|জ[ুূ]ন',
  'july?|জ[ুূ]লাই',
  'aug|au?g[uea]st|[আঅ]গা?[সষশ]্ট',
  'sep(?:t(?:emb[ea]r)?)?|সেপ্টে(?:ম্বা?র)?',
  'oct(?:ob[ea]r)?|অক্টো(?:বা?র)?',
  'nov(?:emb[ea]r)?|নভে|ন[ভব]েম্বা?র',
  'dec|d[ei][cs]emb[ea]r|ডিসে(?:ম্বা?র)?',
].map(searchKey);

const WHOLE_WORDS = SPELLINGS.map((spelling) => new RegExp(`^(?:${spelling})$`));

/** The source of a pattern for any month's name, in text folded by `searchKey`. */
export const MONTH_WORD = SPELLINGS.join('|');

export function monthOfWord(word: string): number {
  return WHOLE_WORDS.findIndex((spelling) => spelling.test(word)) + 1;
}
