/** The timeline's order and its month sections. */

import { dateParts, partialDate, type PartialDate } from './partial-date';
import type { ShownDate } from './photo-date';

export interface Placed {
  id: string;
  shown: ShownDate;
  pickOrder: number;
  /** From `placeOf`. */
  place: string;
}

export interface Section<Item> {
  /** `1985-06`, or `1970-00` for photos that have only a year. */
  key: string;
  date: PartialDate;
  count: number;
  photos: Item[];
}

const SECTION_KEY_LENGTH = 'YYYY-MM'.length;

/** Unknown parts become 00, so a vaguer date sorts just below the exact ones of its month or year. */
export function placeOf({ date, precision, time }: ShownDate): string {
  if (precision === 'year') return `${date.slice(0, 4)}-00`;
  return precision === 'month' ? `${date.slice(0, SECTION_KEY_LENGTH)}-00` : date + (time ?? '');
}

export function newestFirst(first: Placed, second: Placed): number {
  if (first.place !== second.place) return first.place > second.place ? -1 : 1;
  return first.pickOrder - second.pickOrder || (first.id < second.id ? -1 : 1);
}

/** `ordered` is sorted by `newestFirst`. */
export function sectionsOf<Item extends Placed>(ordered: readonly Item[]): Section<Item>[] {
  const sections: Section<Item>[] = [];
  let section: Section<Item> | undefined;
  for (const photo of ordered) {
    if (!section || !photo.place.startsWith(section.key)) {
      const { year, month } = dateParts(photo.shown);
      const key = photo.place.slice(0, SECTION_KEY_LENGTH);
      section = { key, date: partialDate({ year, month }), count: 0, photos: [] };
      sections.push(section);
    }
    section.count = section.photos.push(photo);
  }
  return sections;
}
