import { limits } from '../limits';
import { searchKey } from '../text/search-key';
import { dateMentions, surestReading, type DateMention } from './date-mentions';
import { isCounter, withoutCameraCounters, withoutIds } from './name-noise';
import { dateParts, dateProblem } from './partial-date';
import type { FileDate, FileDateSource } from './photo-date';
import { clockTime, localWallClock } from './wall-clock';

const EXTENSION = /\.(?:jpe?g|jfif|png|webp|hei[cf])$/i;

/** Apps that stamp a file with the day they handled it, not the day it was taken. */
const STAMPING_APPS: [FileDateSource, RegExp][] = [
  [
    'scanned',
    /(?<![a-z])(?:cam|photo|tap|clear|genius)?scan(?!d)|new doc|office lens|photomyne|স্ক্যান|^\d{13}-#{36}/,
  ],
  [
    'received',
    /whatsapp|[-_]wa\d{4}|viber|telegram|messenger|facebook|instagram|snapchat|wechat|mmexport|kakaotalk|skype/,
  ],
  [
    'received',
    /^(?:signal|imo|line|fb|received|save|download)[-_ ]|^(?:\d+-)?(?:photo|image)[-_](?:\d+@|\d{4}-\d\d-\d\d[-_]\d\d)/,
  ],
  ['received', /screen[ _-]?(?:shot|cap)|স্ক্রিনশট/],
  [
    'edited',
    /picsart|inshot|snapseed|remini|photoroom|photogrid|collage|faceapp|lrm_export|^polish_/,
  ],
];

/** Milliseconds since 1970, from 2008 on. Facebook adds four digits of its own. */
const EPOCH_MS = /(?<![\d]|\d{5}_)(?:(1[2-9]\d{11})(?!\d)|(?<=fb_img_)(1\d{12}))/;
const TIME_AFTER =
  /^(?:[ _t-]| at |, )(\d\d?(?=[.:_-])|\d\d)[.:_-]?(\d\d)(?:[.:_-]?(\d\d)|(?<=[.:]\d\d))(?: ?([ap])m)?/;
const JOINED_TIME = /^\d{8}(\d\d)(\d\d)(\d\d)/;

function stampSource(key: string): FileDateSource | undefined {
  return STAMPING_APPS.find(([, pattern]) => pattern.test(key))?.[0];
}

function timeOf(key: string, { start, end }: DateMention): string | undefined {
  const match = JOINED_TIME.exec(key.slice(start, end)) ?? TIME_AFTER.exec(key.slice(end));
  if (!match) return undefined;
  const [, hour, minute, second = 0, half] = match;
  const hourOfDay = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return clockTime(hourOfDay, Number(minute), Number(second));
}

function mentionedDate(key: string, mention: DateMention, today: string): FileDate | null {
  const date = surestReading(mention, today);
  if (!date) return null;
  if (mention.readings[0]?.precision !== 'day') {
    const isInWords = /[^\d_./–-]/.test(key.slice(mention.start, mention.end));
    const isDoubtful = !isInWords && isCounter(key.slice(0, mention.start), key.slice(mention.end));
    return isDoubtful ? null : { ...date, source: 'name' };
  }
  const source = stampSource(key) ?? 'name';
  const time = date.precision === 'day' && timeOf(key, mention);
  return { ...date, ...(time && { time }), source };
}

function epochDate(key: string, today: string): FileDate[] {
  const [, plain, facebook] = EPOCH_MS.exec(key) ?? [];
  const date = localWallClock(Number(plain ?? facebook));
  return dateProblem(date, today) ? [] : [{ ...date, source: stampSource(key) ?? 'received' }];
}

/** The date in the name of a file or an album. A counter, an id or a size gives none. */
export function dateInName(name: string, today: string): FileDate | null {
  const stem = name.slice(0, limits.fileNameLength).replace(EXTENSION, '');
  const key = withoutIds(searchKey(withoutCameraCounters(stem)));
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
