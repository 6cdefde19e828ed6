/** Numbers are written here, not by Intl, whose locale data varies from phone to phone. */

import { toBanglaDigits, type Language } from '@family/core';

export function localDigits(text: string, language: Language): string {
  return language === 'bn' ? toBanglaDigits(text) : text;
}

/** English groups by threes (1,234,567); Bangla by lakh and crore (১২,৩৪,৫৬৭). */
export function localCount(count: number, language: Language): string {
  const groupEnds = language === 'bn' ? /\B(?=(\d\d)*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  return localDigits(String(count).replace(groupEnds, ','), language);
}
