import { countGraphemes } from 'unicode-segmenter/grapheme';

import { limits } from '../limits';
import { withoutInvisible } from './invisible';

export type TextProblem = 'text_empty' | 'text_too_long';

const MOST_BYTES_PER_CODE_UNIT = 3;

/** Length as a reader counts it: মুক্তিযুদ্ধ is 4. */
export function textLength(text: string): number {
  return countGraphemes(text.normalize('NFC'));
}

/** `trim()` alone would leave a lone joiner. */
export function isBlank(text: string): boolean {
  return !/\S/.test(withoutInvisible(text));
}

export function isTooLong(text: string, maxLength: number): boolean {
  const isOverByteLimit =
    text.length * MOST_BYTES_PER_CODE_UNIT > limits.textBytes &&
    new TextEncoder().encode(text).length > limits.textBytes;
  return isOverByteLimit || (text.length > maxLength && textLength(text) > maxLength);
}

/** The rule for a name, a title or an entry, in forms and on the server. */
export function requiredTextProblem(text: string, maxLength: number): TextProblem | null {
  if (isBlank(text)) return 'text_empty';
  return isTooLong(text, maxLength) ? 'text_too_long' : null;
}
