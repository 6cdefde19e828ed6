import { toAsciiDigits } from './digits';
import { withoutInvisible } from './invisible';

/**
 * Folds the different ways of typing one word into one string. Marks are never stripped:
 * in Bangla they are the vowels.
 */
export function searchKey(text: string): string {
  // The older khanda ta ends in a joiner, so it must be folded before joiners are dropped.
  const folded = withoutInvisible(text.normalize('NFC').replace(/\u09a4\u09cd\u200d/g, '\u09ce'))
    .replace(/\u0985\u09be/g, '\u0986')
    .normalize('NFC');
  return toAsciiDigits(folded).toLowerCase().replace(/\s+/g, ' ').trim();
}
