/** Apps that stamp a file's name with the day they handled it, not the day it was taken. */

import { dateParts, type PartialDate } from './partial-date';
import type { FileDateSource } from './photo-date';

const FIRST_YEAR_OF_HOME_SCANNERS = 1990;

const STAMPING_APPS: [FileDateSource, RegExp][] = [
  [
    'scanned',
    /(?<![a-z])(?:cam|photo|tap|clear|genius)?scan(?!d)|scanner|new doc|office lens|photomyne|vflat|স্ক্যান|^doc(?:ument)?[-_ ]?\d/,
  ],
  // Flatbeds and copiers: their makers' names, or a stamp followed by a page number.
  [
    'scanned',
    /^(?:epson|xerox|cc[a-i])[-_ ]?\d|^img\d{8}_\d{8}(?!\d)|^(?:img_\d{8}|\d{17})_0\d{3}(?!\d)|^\d{13}-#{36}/,
  ],
  [
    'received',
    /whatsapp|[-_]wa\d{4}|viber|telegram|messenger|facebook|instagram|snapchat|wechat|mmexport|kakaotalk|skype/,
  ],
  [
    'received',
    /^(?:signal|imo|line|fb|received|save|download)[-_ ]|^(?:\d+-)?(?:photo|image)[-_](?:\d+@|\d{4}[-_]\d\d[-_]\d\d[-_ t]\d\d)/,
  ],
  [
    'received',
    /screen[ _-]?(?:shot|cap)|স্ক্রিনশট|bildschirm|schermata|écran|pantalla|لقطة|videocapture|vlcsnap|smartselect|pasted|clipboard|^annotation/,
  ],
  [
    'edited',
    /^edit(?:ed)?[-_ ]\d|editor|colori[sz]e|enhance|restored|collage|picsart|inshot|snapseed|remini(?!s)|photo(?:room|grid|leap)|faceapp|airbrush|chatgpt|lrm_export|^(?:polish|psx)_/,
  ],
];

/** A partial date, or one from before there were scanners, was put there by a person. */
export function couldBeStamp(date: PartialDate): boolean {
  return date.precision === 'day' && dateParts(date).year >= FIRST_YEAR_OF_HOME_SCANNERS;
}

export function stampSource(key: string): FileDateSource | undefined {
  return STAMPING_APPS.find(([, pattern]) => pattern.test(key))?.[0];
}
