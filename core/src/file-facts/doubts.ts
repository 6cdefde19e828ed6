/** Signs that a well-formed date is not the day that the picture was taken. */

import { isoDate, type PartialDate } from '../dates/partial-date';
import type { FileDate } from '../dates/photo-date';
import type { WallClock } from '../dates/wall-clock';
import type { EmbeddedTags } from './embedded-tags';

const SCANNER =
  /scan|noritsu|\bqss|frontier|\bsp-?[1-3]\d00\b|perfection|expression|pakon|plustek|opticfilm|silverfast|fastfoto|photomyne|(?:office|desk|laser)jet|\b(?:mfc|dcp)-|\blide\b|\bm[gpx]\d+ series/i;
/** A clock that starts in 1970 runs on from there. */
const FACTORY_DAYS = /^(?:1899-12-30|1969-12-31|1970-01-..|1980-01-01|2000-01-01)$/;
const FACTORY_TIMES = /^(?:\d{4}-01-01 (?:00:00:\d\d|12:00:00)|2002-12-08 12:00:00)$/;

export function isFromScanner({ make, model, software }: EmbeddedTags): boolean {
  return SCANNER.test(`${make} ${model} ${software}`);
}

/** A clock that was never set starts on a New Year's Day. Many Android cameras write one day in 2002. */
export function isUnsetClock({ date, time }: WallClock): boolean {
  return time !== undefined && (FACTORY_DAYS.test(date) || FACTORY_TIMES.test(`${date} ${time}`));
}

/** A camera's own stamp in a name has a time, and can be in UTC, so only a typed date counts. */
export function nameSaysOlder(named: FileDate | null, tagged: PartialDate): boolean {
  if (named?.source !== 'name' || named.time) return false;
  return isoDate(named) < isoDate({ ...tagged, precision: named.precision });
}
