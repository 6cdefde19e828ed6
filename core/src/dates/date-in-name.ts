import { limits } from '../limits';
import { dateKey } from './date-key';
import { dateMentions, surestReading, type DateMention } from './date-mentions';
import { isCounter, withoutCameraCounters, withoutIds } from './name-noise';
import { isOtherNumber } from './other-numbers';
import { dateParts, dateProblem, partialDate, type PartialDate } from './partial-date';
import type { FileDate } from './photo-date';
import { couldBeStamp, stampSource } from './stamping-apps';
import { leadingTime, localWallClock } from './wall-clock';

const EXTENSION = /\.(?:jpe?g|jfif|png|webp|hei[cf])$/i;
/** A name that came through a web address. Left in, "Photo%2012" would hold a year. */
const ESCAPED_SPACE = /%20|\+/g;

/** Milliseconds since 1970, from 2008 on. Facebook adds four digits of its own. */
const EPOCH_MS = /(?<![\d]|\d{5}_)(?:(1[2-9]\d{11})(?!\d)|(?<=fb_img_)(1\d{12}))/;
/** Ten digits are as often an id or a phone number, so seconds count only after a picture's word. */
const EPOCH_SECONDS = /^(?:img|image|photo|screenshot|scan)[-_ ]?(1[2-9]\d{8})(?!\d)/;
const BOUND_BEFORE = /(?<![a-z])(?:before|after|pre|post)[ _-]$/;
const BOUND_AFTER = /^[ -]?(?:সালের|এর|র)? (?:আগে|পরে?)(?:র|কার)?(?: |$)/;
/** 2005-06 is a month where it leads a name, and elsewhere may be a school year. */
const TWO_YEARS = /^(\d{4})-(\d\d)(?!\d)/;
const ONLY_DIGITS = /^\d+$/;
const JOINED_TIME = /^\d{8}(\d{6})/;

function timeOf(key: string, { start, end }: DateMention): string | undefined {
  const joined = JOINED_TIME.exec(key.slice(start, end));
  return leadingTime(joined ? ` ${joined[1]}` : key.slice(end));
}

/** What a year or a month in a name really says about the photo, by the text around it. */
function certainPart(key: string, mention: DateMention, date: PartialDate): PartialDate | null {
  const [before, after] = [key.slice(0, mention.start), key.slice(mention.end)];
  if (BOUND_BEFORE.test(before) || BOUND_AFTER.test(after)) return null;
  if (/[^\d_./-]/.test(key.slice(mention.start, mention.end))) return date;
  if (isCounter(before, after) || isOtherNumber(key, mention)) return null;
  const { year } = dateParts(date);
  const yearsSpanned = Number(TWO_YEARS.exec(key.slice(mention.start))?.[2]) - (year % 100);
  if (date.precision === 'year') return yearsSpanned > 1 ? null : date;
  return before && yearsSpanned === 1 ? partialDate({ year }) : date;
}

function mentionedDate(key: string, mention: DateMention, today: string): FileDate | null {
  const date = surestReading(mention, today);
  if (!date) return null;
  if (mention.readings[0]?.precision !== 'day') {
    const certain = certainPart(key, mention, date);
    return certain && { ...certain, source: 'name' };
  }
  const time = date.precision === 'day' && timeOf(key, mention);
  // "Scan 16-12-1971" is a person's date, and IMG-19700101-WA0001 an unset clock's.
  const isStamp =
    time ||
    mention.readings.some(couldBeStamp) ||
    ONLY_DIGITS.test(key.slice(mention.start, mention.end));
  return { ...date, ...(time && { time }), source: (isStamp && stampSource(key)) || 'name' };
}

function epochDate(key: string, today: string): FileDate[] {
  const [, plain, facebook] = EPOCH_MS.exec(key) ?? [];
  const date = localWallClock(Number(plain ?? facebook ?? `${EPOCH_SECONDS.exec(key)?.[1]}000`));
  return dateProblem(date, today) ? [] : [{ ...date, source: stampSource(key) ?? 'received' }];
}

/** The date in the name of a file or an album. A counter, an id or a size gives none. */
export function dateInName(name: string, today: string): FileDate | null {
  const stem = name
    .slice(0, limits.fileNameLength)
    .replace(EXTENSION, '')
    .replace(ESCAPED_SPACE, ' ');
  const key = withoutIds(dateKey(withoutCameraCounters(stem)));
  const dates = dateMentions(key)
    .flatMap((mention) => mentionedDate(key, mention, today) ?? [])
    .concat(epochDate(key, today));
  const years = dates.map((date) => dateParts(date).year);
  const isListOfYears =
    new Set(years).size > 1 &&
    dates.every((date) => date.precision === 'year' && date.source === 'name');
  // A photo is copied after it is taken, so of a stamp and a date typed beside it the older is true.
  return isListOfYears ? null : (dates[years.indexOf(Math.min(...years))] ?? null);
}
