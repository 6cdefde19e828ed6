/** Respells the many ways of writing a date as the few that `dateMentions` knows. */

import { searchKey } from '../text/search-key';
import { LETTER, MONTH_WORD } from './month-words';

/** A two-digit year from 40 up can only be of the 1900s. A lower one has no certain century. */
export const PAST_SHORT_YEAR = '[4-9]\\d';

const DAY_WORDS: [string, number][] = [
  ['পহেলা|পয়লা', 1],
  ['দোসরা', 2],
  ['তেসরা', 3],
  ['চৌঠা', 4],
  ['ষোলো?ই', 16],
  ['একুশে', 21],
  ['পঁচিশে', 25],
  ['ছাব্বিশে', 26],
];

const MONTH = `(?<!${LETTER})(?:${MONTH_WORD})(?!${LETTER})`;
const NUMBER_STARTS = '(?<!\\d[-_./:]?)';
/** Neither inside an id, nor the rest of a date that has its year already. */
const DAY_STARTS = '(?<![a-z\\d]|\\d{4}[-_. ](?:\\d\\d?[-_. ]){0,2})';
const NUMBER_ENDS = '(?![\\da-z]|[-./:]\\d)';

const RESPELLINGS = (
  [
    ['[\\u2010-\\u2015\\u2212]', '-'],
    ['(?<=\\d)\\\\(?=\\d)', '/'],
    [`${NUMBER_STARTS}(\\d\\d?),(\\d\\d?),(?=\\d{4})`, '$1/$2/'],
    ...DAY_WORDS.map(([word, day]) => [
      `(?<!${LETTER})(?:${searchKey(word)}) ?(?=${MONTH})`,
      `${day} `,
    ]),
    // Fujifilm's 2003_0412_101112. Without the time, 0412 could be a counter.
    ['(?<!\\d)(\\d{4})_([01]\\d[0-3]\\d)(?=_[0-2]\\d{5}(?!\\d))', '$1$2'],
    // Archivists write what they do not know as 00.
    [`(?<!\\d)(\\d{4})([-_.])00\\2(?:00)(?!\\d)`, '$1'],
    [`(?<!\\d)(\\d{4})([-_.])(\\d\\d)\\2(?:00)(?!\\d)`, '$1-$3'],
    // Below 60, the last of three numbers could be a clock's seconds.
    [
      `${DAY_STARTS}${NUMBER_STARTS}([0-3]?\\d([-./।])[0-3]?\\d\\2)(?=[6-9]\\d${NUMBER_ENDS})`,
      '$1 19',
    ],
    [
      `${DAY_STARTS}(\\d\\d?(?:st|nd|rd|th|শে|ই)?[ .-]?${MONTH}[ ,.-]{0,2})(?=${PAST_SHORT_YEAR}${NUMBER_ENDS})`,
      '$1 19',
    ],
    [`(?<![\\d'‘’])['‘’](?=${PAST_SHORT_YEAR}(?!['’])${NUMBER_ENDS})`, ' 19'],
    [`(?<![\\d-])(?=${PAST_SHORT_YEAR} ?সাল)`, '19'],
    [' {2,}', ' '],
  ] as const
).map(([source, replacement]) => [new RegExp(source, 'g'), replacement] as const);

export function dateKey(text: string): string {
  return RESPELLINGS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    searchKey(text.normalize('NFKC')),
  ).trim();
}
