import { searchKey } from '../text/search-key';
import { dateMentions } from './date-mentions';
import { dateParts, dateProblem } from './partial-date';

const AMOUNT_BEFORE = /(?:[৳$£€#]|\b(?:tk|rs|bdt|no)\.?) ?$/;
const AMOUNT_AFTER =
  /^ ?(?:(?:taka|tk|rupees|dollars|pounds|people|guests|miles|km|feet)\b|টাকা|জন(?!্)|মাইল|\/-)/;
const CONTEXT_LENGTH = 10;

/** The years that a story names, each once, in the order that it names them. */
export function yearsInText(text: string, today: string): number[] {
  const key = searchKey(text);
  const years = dateMentions(key)
    .filter(
      ({ start, end }) =>
        !AMOUNT_BEFORE.test(key.slice(Math.max(0, start - CONTEXT_LENGTH), start)) &&
        !AMOUNT_AFTER.test(key.slice(end, end + CONTEXT_LENGTH)),
    )
    .sort((first, second) => first.start - second.start)
    .flatMap(({ readings }) => readings.filter((date) => !dateProblem(date, today)))
    .map((date) => dateParts(date).year);
  return [...new Set(years)];
}
