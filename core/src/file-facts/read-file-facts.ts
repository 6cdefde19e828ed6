import { dateInName } from '../dates/date-in-name';
import { dateProblem, isSameDate } from '../dates/partial-date';
import { asTakenAt, isTrusted, takenDate, type FileDate, type TakenAt } from '../dates/photo-date';
import { couldBeStamp } from '../dates/stamping-apps';
import { localWallClock, type WallClock } from '../dates/wall-clock';
import { limits } from '../limits';
import { isTooLong } from '../text/length';
import { storableStory } from '../text/storable';
import { realCaption } from './caption';
import { isFromScanner, isUnsetClock, nameSaysOlder } from './doubts';
import { embeddedTags, type EmbeddedTags } from './embedded-tags';
import { parseOwnRecord, standardDate, xmlSafe, type OwnRecord } from './own-record';
import { firstTagDate } from './tag-dates';

export interface PickedFile {
  /** The whole file or, of a JPEG, its first 256 KB. */
  bytes: Uint8Array;
  fileName: string | null;
  /** The phone library's date, in milliseconds since 1970. */
  libraryTime: number | null;
  today: string;
}

/** `takenAt` is set only for a file that this product exported with a person's date. */
export interface FileFacts extends TakenAt {
  fileDate: FileDate | null;
  /** Whether `fileDate` is missing or in doubt, whatever `takenAt` is: the upload's field of that name. */
  needsDate: boolean;
  caption: string | null;
}

/** Zero and -1 stand for "unknown", and seconds taken for milliseconds fall in January 1970. */
const NEAR_ZERO_MS = 31 * 24 * 3_600_000;

function libraryDate({ libraryTime, today }: PickedFile): FileDate | null {
  if (libraryTime === null || Math.abs(libraryTime) < NEAR_ZERO_MS) return null;
  const date = localWallClock(libraryTime);
  return dateProblem(date, today) ? null : { ...date, source: 'library' };
}

function dateAndDoubt(
  file: PickedFile,
  tags: EmbeddedTags,
  original: WallClock | null,
): Pick<FileFacts, 'fileDate' | 'needsDate'> {
  const named = dateInName(file.fileName ?? '', file.today);
  const isScan = isFromScanner(tags) || named?.source === 'scanned';
  const other = firstTagDate(tags.otherDates, file.today);
  const fileDate: FileDate | null =
    (original && {
      ...original,
      source: isScan && couldBeStamp(original) ? 'scanned' : 'camera',
    }) ??
    named ??
    (other && { ...other, source: isScan ? 'scanned' : 'edited' }) ??
    libraryDate(file);
  const needsDate =
    !fileDate || !isTrusted(fileDate) || isUnsetClock(fileDate) || nameSaysOlder(named, fileDate);
  return { fileDate, needsDate };
}

/** An exported story is a person's whatever it looks like, and is kept exactly. */
function ownStory(
  { story }: OwnRecord,
  { captions: [description = ''] }: EmbeddedTags,
): string | null {
  const text = story && xmlSafe(story) === description ? story : description;
  return isTooLong(text, limits.storyLength) ? null : storableStory(text);
}

/** The date and caption of a picked file. A damaged file gives what its name and the library know. */
export function readFileFacts(file: PickedFile): FileFacts {
  const tags = embeddedTags(file.bytes);
  const original = firstTagDate(tags.originalDates, file.today);
  const own = parseOwnRecord(tags.ownRecord, file.today);
  const caption = (own && ownStory(own, tags)) ?? realCaption(tags);
  // If the standard tags differ, the date was changed in another program after the export.
  if (own && isSameDate(standardDate(own), original)) {
    return {
      fileDate: own.fileDate,
      needsDate: own.fileDateDoubted,
      ...asTakenAt(takenDate(own)),
      caption,
    };
  }
  return { ...dateAndDoubt(file, tags, original), ...asTakenAt(null), caption };
}
