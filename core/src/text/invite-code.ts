import { limits } from '../limits';
import { toAsciiDigits } from './digits';
import { withoutInvisible } from './invisible';

/** Nothing that reads as another character: no 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B, G or U/V. */
export const inviteCodeAlphabet = '34679ACDEFHJKMNPRTWXY';

const WHOLE_CODE = new RegExp(`\\b[${inviteCodeAlphabet}]{${limits.inviteCodeLength}}\\b`, 'g');

/** The code in what was typed, or in a pasted invitation, which ends with it. */
export function readInviteCode(text: string): string {
  const plain = toAsciiDigits(withoutInvisible(text.normalize('NFKC'))).toUpperCase();
  return plain.match(WHOLE_CODE)?.at(-1) ?? plain.replace(/[^0-9A-Z]/g, '');
}
