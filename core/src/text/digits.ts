const BANGLA_ZERO = 0x09e6;

/** Bangla digits, and those of phones set to Arabic, Urdu or Hindi. */
const OTHER_DIGITS = /[০-৯\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const ZEROS = [BANGLA_ZERO, 0x0966, 0x06f0, 0x0660];

export function toAsciiDigits(text: string): string {
  return text.replace(OTHER_DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (ZEROS.find((zero) => zero <= code) ?? code));
  });
}

export function toBanglaDigits(text: string): string {
  return text.replace(/[0-9]/g, (digit) => String.fromCharCode(BANGLA_ZERO + Number(digit)));
}
