import { dateKey } from '../dates/date-key';
import { dateMentions, surestReading } from '../dates/date-mentions';
import { leadingTime, type WallClock } from '../dates/wall-clock';

const LONGEST_DATE = 64;
/** EXIF leaves an unknown month or day blank, and IPTC writes it as 00. */
const PARTIAL = /^(\d{4})(?:[:-](0[1-9]|1[0-2]))?(?:[:-] ?(?:00(?!\d)|(?!\d| \d)).*)?$/;
/** C and Java put the year last: Mon Mar 04 05:06:07 GMT+06:00 2019. */
const YEAR_LAST = /^(.+ \d\d?)( \d\d:\d\d:\d\d)(?: \S+)?( \d{4})$/;

/** The wall-clock date as it is written. An offset after it is ignored. */
function tagDate(tag: string, today: string): WallClock | null {
  const key = dateKey(tag.slice(0, LONGEST_DATE))
    .replace(YEAR_LAST, '$1$3$2')
    .replace(PARTIAL, (_, year, month) => (month ? `${year}-${month}` : year));
  const [mention] = dateMentions(key);
  const date = mention && surestReading(mention, today);
  if (!date) return null;
  if (date.precision !== 'day')
    return mention.start === 0 && (mention.readings.length > 1 || mention.end === key.length)
      ? date
      : null;
  const time = leadingTime(key.slice(mention.end));
  return { ...date, ...(time && { time }) };
}

/** A zeroed, impossible, future or too early value gives way to the next. */
export function firstTagDate(tags: string[], today: string): WallClock | null {
  for (const tag of tags) {
    const date = tagDate(tag, today);
    if (date) return date;
  }
  return null;
}
