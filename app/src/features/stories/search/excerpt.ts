import { searchKey } from '@family/core';

export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

const WORDS_BEFORE_MATCH = 8;
const MOST_WORDS = 32;
const SENTENCE = /[^\n]+?(?:[.!?]+["”’]?(?=\s)|[।॥]+["”’]?|$)/gm;

/**
 * The sentence that holds the most of `terms`, or null when none holds any. Whole words are
 * marked, since a change of style inside a Bangla word would break its conjuncts apart.
 */
export function excerptOf(text: string, terms: readonly string[]): ExcerptPart[] | null {
  const termsIn = (part: string): number => {
    const key = searchKey(part);
    return terms.filter((term) => key.includes(term)).length;
  };

  let best = { sentence: '', count: 0 };
  for (const sentence of text.match(SENTENCE) ?? []) {
    const count = termsIn(sentence);
    if (count > best.count) best = { sentence, count };
    if (count === terms.length) break;
  }
  if (best.count === 0) return null;

  const words = best.sentence
    .trim()
    .split(/[^\S\ufeff]+/)
    .map((word) => ({ text: word, isMatch: termsIn(word) > 0 }));
  const firstMatch = words.findIndex((word) => word.isMatch);
  const start = Math.max(0, firstMatch - WORDS_BEFORE_MATCH);
  const end = start + MOST_WORDS;
  const parts: ExcerptPart[] = [];
  let plain = start > 0 ? '…' : '';
  for (const [position, word] of words.slice(start, end).entries()) {
    if (position > 0) plain += ' ';
    if (word.isMatch) {
      parts.push({ text: plain, isMatch: false }, word);
      plain = '';
    } else plain += word.text;
  }
  return [...parts, { text: end < words.length ? `${plain}…` : plain, isMatch: false }];
}
