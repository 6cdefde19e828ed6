/** What in a file's name only looks like a date: ids, pixel sizes and counters. */

import { hidden } from './date-mentions';
import { monthOfWord } from './month-words';

const NOISE = [
  /[0-9a-f]{8}(?:[-_][0-9a-f]{4}){3}[-_][0-9a-f]{12}/g,
  // A hash, which unlike "16dec1971" has no month in it, and unlike "ccf20200325" no whole day.
  /(?<![a-z\d])(?![a-z\d]*(?:dec|feb)|[a-f]{1,4}\d{8}(?![a-z\d]))(?=\d*[a-f]+\d|\d+[a-f])[\da-f]{8,}(?![a-z\d])/g,
  // An opaque id goes back and forth between letters and digits.
  /(?<![a-z\d])[a-z]*(?:\d+[a-z]+){3}[a-z\d]*/g,
  // Facebook and Instagram join several ids.
  /\d{5,}_\d{15,}[\d_]*/g,
  // What follows a stamp's time is an id, even one that happens to have no letter.
  /(?<=\d\.\d\d\.\d\d_)\d{8}/g,
  /received_\d{10,}/g,
  // Two lone digits after a year are counts, as in "Eid 2001 1 2".
  /(?<=\d{4} )\d \d(?!\d)/g,
  /\d{3,} ?[x×*] ?\d{3,}/g,
];

/** The camera standard's four characters and four digits, such as GOPR1985 or SAM_1985. */
const CAMERA_COUNTER = /(?<![A-Za-z\d])(?!EID)[A-Z][A-Z\d_]{3}\d{4}(?![\d]|[-_.]\d\d[-_.]\d\d)/g;
const DEVICE_PREFIX =
  /(?:^|[^a-z])(?:[a-z]?img[a-z]?|dsc[a-z]?|dcim|hpim|cam|fullsizerender|\d[a-z]\d(?=_)|pict|pano|mvi|dji|gopr|sam(?=_)|no|[b-df-hj-np-tv-xz]+(?=_))[ _(#.-]*$/;
const GENERIC_WORD =
  '(?:images?|imag|photos?|foto|pictures?|pics?|scan(?:ned)?|screen ?shot|capture|snapshot|frame|page|file|document|doc|untitled|download|unnamed|copy|of|new|ছবি(?=[_(]| \\())';
const NUMBERED_THING = '(?:roll|slide|neg(?:ative)?|exposure|item|serial|sl|ref|ফ্রেম|পৃষ্ঠা|ক্রমিক)';
/** "Box 2" and "Roll 12" place a photo in an archive, where "Album 1985" names a year. */
const SHELF_MARK = `(?:${NUMBERED_THING}|album|box|film|folder|page|রোল|অ্যালবাম)[ _#.-]*\\d{1,3}`;
const ONLY_GENERIC_WORDS = new RegExp(
  `^(?:[ _(#.-]*${SHELF_MARK})*(?:[ _(#.-]*(?:${GENERIC_WORD}|${NUMBERED_THING}))+[ _(#.-]*$`,
);
const JOINED_TO_GENERIC_WORD = new RegExp(`(?:^|[^a-z])${GENERIC_WORD}$`);
const JOINED_TO_CODE = /(?:^|[^a-z])(?:[a-z]{1,2}|[b-df-hj-np-tv-xz]+)$|\d[a-z]+$/;
const AFTER_NUMBER = /(?:\d{3}|\d[-_.:]\d\d)[ _.-]$|[#@]$/;
const LIST_POSITION = /^0\d\d $/;
/** A unit, or the other half of a size or of a span of years. */
const NOT_A_YEAR_AFTER = /^(?:(?!ish\b)[a-z]|[ _.-]{1,3}[1-9]\d{3})/;

export function withoutCameraCounters(name: string): string {
  return name.replace(CAMERA_COUNTER, (counter) => {
    const prefix = counter.slice(0, 4);
    return monthOfWord(prefix.toLowerCase().replace('_', '')) ? counter : `${prefix}0000`;
  });
}

export function withoutIds(key: string): string {
  return NOISE.reduce((text, pattern) => text.replace(pattern, hidden), key);
}

/** Whether a number that could be a year is, by the text on either side, something else. */
export function isCounter(before: string, after: string): boolean {
  return (
    NOT_A_YEAR_AFTER.test(after) ||
    (AFTER_NUMBER.test(before) && !LIST_POSITION.test(before)) ||
    [DEVICE_PREFIX, ONLY_GENERIC_WORDS, JOINED_TO_GENERIC_WORD, JOINED_TO_CODE].some((pattern) =>
      pattern.test(before),
    )
  );
}
