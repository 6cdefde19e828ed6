import { describe, expect, it } from 'vitest';

import { isTooLong, requiredTextProblem, textLength } from './length';
import { searchKey } from './search-key';
import { storableStory } from './storable';

describe('length', () => {
  it('counts as a reader does', () => {
    expect(textLength('মুক্তিযুদ্ধ')).toBe(4);
    expect(isTooLong('মুক্তিযুদ্ধ'.repeat(1250), 5000)).toBe(false);
    expect(isTooLong(`${'মুক্তিযুদ্ধ'.repeat(1250)}!`, 5000)).toBe(true);
  });

  it('refuses one character that hides 100 KB of marks', () => {
    expect(isTooLong(`a${'\u0301'.repeat(60_000)}`, 5000)).toBe(true);
  });

  it('takes a lone joiner as empty', () => {
    expect(requiredTextProblem(' \u200d\n', 40)).toBe('text_empty');
  });
});

describe('searchKey', () => {
  it.each([
    ['বি\u09dfে', 'বি\u09af\u09bcে'],
    ['হঠা\u09ce', 'হঠা\u09a4\u09cd\u200d'],
    ['\u0986ম', '\u0985\u09beম'],
    ['র\u200d্যাব', 'র\u200c্যাব'],
    ['DHAKA  ১৯৭১', 'dhaka 1971'],
  ])('gives %s and its other spelling one key', (one, other) => {
    expect(searchKey(one)).toBe(searchKey(other));
  });

  it('keeps vowels apart', () => {
    expect(searchKey('মা')).not.toBe(searchKey('মে'));
  });
});

it('keeps a story as typed, but for what no database holds', () => {
  expect(storableStory(' র\u200d্যাব 🙂\n')).toBe(' র\u200d্যাব 🙂\n');
  expect(storableStory('a\u0000b\ud83d')).toBe('ab\ufffd');
  expect(storableStory(' \n')).toBeNull();
});
