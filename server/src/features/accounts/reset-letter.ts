import { toBanglaDigits, type Language } from '@family/core';

import type { Letter } from '../../infra/mail';

type Wording = (code: string, minutes: number) => Omit<Letter, 'to'>;

export const resetLetter: Record<Language, Wording> = {
  en: (code, minutes) => ({
    subject: 'Your Family Memorial Photo code',
    text: [
      'To choose a new password, type this code into the app:',
      code,
      `It works once, for ${minutes} minutes. Do not tell it to anyone.`,
      'If you did not ask for it, you need do nothing. Your password has not changed.',
    ].join('\n\n'),
  }),
  bn: (code, minutes) => ({
    subject: 'আপনার Family Memorial Photo কোড',
    text: [
      'নতুন পাসওয়ার্ড দিতে অ্যাপে এই কোডটি লিখুন:',
      code,
      `কোডটি ${toBanglaDigits(String(minutes))} মিনিটের মধ্যে একবারই ব্যবহার করা যাবে। এটি কাউকে জানাবেন না।`,
      'আপনি কোড না চেয়ে থাকলে কিছু করতে হবে না। আপনার পাসওয়ার্ড বদলায়নি।',
    ].join('\n\n'),
  }),
};
