import { limits } from './limits';

const LONGEST_EMAIL = 254;
const EMAIL_SHAPE = /^[^\s@<>,;:"()\\\p{Cc}]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function emailProblem(email: string): 'invalid_email' | null {
  const address = normalizeEmail(email);
  return address.length <= LONGEST_EMAIL && EMAIL_SHAPE.test(address) ? null : 'invalid_email';
}

export function passwordProblem(password: string): 'password_too_short' | 'text_too_long' | null {
  if (password.length > limits.passwordMaxLength) return 'text_too_long';
  return [...password].length < limits.passwordMinLength ? 'password_too_short' : null;
}
