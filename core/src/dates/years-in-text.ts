import { dateKey } from './date-key';
import { dateMentions } from './date-mentions';
import { isOtherNumber } from './other-numbers';
import { dateParts, dateProblem } from './partial-date';

/** The years that a story names, each once, in the order that it names them. */
export function yearsInText(text: string, today: string): number[] {
  const key = dateKey(text);
  const years = dateMentions(key)
    .filter((mention) => !isOtherNumber(key, mention))
    .sort((first, second) => first.start - second.start)
    .flatMap(({ readings }) => readings.filter((date) => !dateProblem(date, today)))
    .map((date) => dateParts(date).year);
  return [...new Set(years)];
}
