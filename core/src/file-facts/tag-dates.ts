import { dateMentions, surestReading } from '../dates/date-mentions';
import { clockTime, type WallClock } from '../dates/wall-clock';
import { searchKey } from '../text/search-key';

const LONGEST_DATE = 64;
/** EXIF leaves an unknown month or day blank, and IPTC writes it as 00. */
const PARTIAL = /^(\d{4})(?:[:-](0[1-9]|1[0-2]))?(?:[:-] ?(?:00(?!\d)|(?!\d| \d)).*)?$/;
const TIME = /^[ t,]+(\d\d?):(\d\d)(?::(\d\d))?/;

/** The wall-clock date as it is written. An offset after it is ignored. */
function tagDate(tag: string, today: string): WallClock | null {
  const key = searchKey(tag.slice(0, LONGEST_DATE)).replace(PARTIAL, (_, year, month) =>
    month ? `${year}-${month}` : year,
  );
  const [mention] = dateMentions(key);
  const date = mention && surestReading(mention, today);
  if (!date) return null;
  if (date.precision !== 'day')
    return mention.start === 0 && (mention.readings.length > 1 || mention.end === key.length)
      ? date
      : null;
  const [, hour, minute, second = 0] = TIME.exec(key.slice(mention.end)) ?? [];
  const time = clockTime(Number(hour), Number(minute), Number(second));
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
