import { partialDate, type PartialDate } from './partial-date';

export interface WallClock extends PartialDate {
  time?: string;
}

const LEADING_TIME =
  /^(?:[ _t:-]| at |, )(\d\d?(?=[.:_-])|\d\d)[.:_-]?(\d\d)(?:[.:_-]?(\d\d)|(?<=[.:]\d\d))(?: ?([ap])m)?/;

/** `HH:MM:SS`, or nothing for a time that no clock shows. */
function clockTime(hour: number, minute: number, second: number): string | undefined {
  if (!(hour < 24 && minute < 60 && second < 60)) return undefined;
  return [hour, minute, second].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The time that opens the text after a date. */
export function leadingTime(afterDate: string): string | undefined {
  const [, hour, minute, second = 0, half] = LEADING_TIME.exec(afterDate) ?? [];
  const hourOfDay = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return clockTime(hourOfDay, Number(minute), Number(second));
}

/** An instant has no day of its own, so it takes the one that this device's clock showed. */
export function localWallClock(epochMs: number): WallClock {
  const at = new Date(epochMs);
  return {
    ...partialDate({ year: at.getFullYear(), month: at.getMonth() + 1, day: at.getDate() }),
    time: clockTime(at.getHours(), at.getMinutes(), at.getSeconds()),
  };
}
