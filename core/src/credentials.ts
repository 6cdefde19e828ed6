import { limits } from './limits';
import { toAsciiDigits } from './text/digits';
import { withoutInvisible } from './text/invisible';

const LONGEST_EMAIL = 254;
const EMAIL_SHAPE = /^[^\s@<>,;:"()\\\p{Cc}]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

/** As a contact card or a mail's header gives an address, or as it ends a sentence. */
const WRAPPING = /^[^@<]*<|^mailto:|>$|[.,।]$/g;

/** One address is one account, whichever keyboard typed it and wherever it was pasted from. */
export function normalizeEmail(email: string): string {
  const plain = toAsciiDigits(withoutInvisible(email.normalize('NFKC')));
  return plain.trim().toLowerCase().replace(WRAPPING, '');
}

export function emailProblem(email: string): 'invalid_email' | null {
  const address = normalizeEmail(email);
  return address.length <= LONGEST_EMAIL && EMAIL_SHAPE.test(address) ? null : 'invalid_email';
}

export function passwordProblem(password: string): 'password_too_short' | 'text_too_long' | null {
  if (password.length > limits.passwordMaxLength) return 'text_too_long';
  return [...password].length < limits.passwordMinLength ? 'password_too_short' : null;
}
