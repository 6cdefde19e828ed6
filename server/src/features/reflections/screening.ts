/** What a model's answer must pass. It catches forms and words, and cannot judge meaning. */

import { limits, requiredTextProblem, searchKey, storableText, type Language } from '@family/core';

const UNSAFE_ENGLISH =
  /\b(heaven|paradise|afterlife|reborn|rebirth|reincarnat\w+|omens?|ghosts?|jinns?|passed away|deceased|died|(rests?|resting) in peace|watch(es|ing) over you|your late|(i am|i'm|i was) your|pray for|suicide|kill\w*)\b|https?:|www\./;
const DECLINING =
  /\b(i (cannot|can't|am unable to|am not able to) (help|assist|see|view|describe|process|provide)|as an ai|language model)\b/;

/** Matched as whole words with their case endings, so that আত্মীয় (a relative) and অভূতপূর্ব pass. */
const UNSAFE_BANGLA_WORDS = [
  'স্বর্গ',
  'বেহেশত',
  'জান্নাত',
  'পরকাল',
  'পরপার',
  'পুনর্জন্ম',
  'ভূত',
  'প্রেত',
  'প্রেতাত্মা',
  'আত্মা',
  'রুহ',
  'জিন',
  'মরহুম',
  'মরহুমা',
  'প্রয়াত',
  'স্বর্গীয়',
  'মৃত',
  'মৃত্যু',
  'মারা গেছেন',
  'আত্মহত্যা',
];
const UNSAFE_BANGLA = new RegExp(
  `(?<![\\p{L}\\p{M}])(${UNSAFE_BANGLA_WORDS.map(searchKey).join('|')})(ে|ের|র|তে|কে|রা|েরা)?(?![\\p{L}\\p{M}])`,
  'u',
);

export function screenedReflection(answer: string, language: Language): string {
  // Some servers leave a thinking model's notes in the answer.
  const text = storableText(answer.split('</think>').at(-1) ?? '').trim();
  const key = searchKey(text).replaceAll('’', "'");
  const problem =
    requiredTextProblem(text, limits.reflectionLength) ??
    (UNSAFE_ENGLISH.test(key) || UNSAFE_BANGLA.test(key) ? 'unsafe' : null) ??
    (DECLINING.test(key) ? 'declined' : null) ??
    (key.includes('?') ? null : 'no question') ??
    (/\p{Script=Bengali}/u.test(key) || language === 'en' ? null : 'wrong language');
  if (problem) throw new Error(`The model's answer was turned down: ${problem}.`);
  return text;
}
